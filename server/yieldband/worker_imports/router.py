from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import from_thread
from fastapi import APIRouter, Query, UploadFile
from sqlmodel import Session, col, select

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.companies.records import get_company_record
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import Language, SearchText
from yieldband.jobs import enqueue_job, require_job_queue
from yieldband.master_data.listing import ListParameters
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Administrator, Contractor, WorkerImport
from yieldband.workbooks import WorkbookResponse
from yieldband.worker_imports.committing import commit_import
from yieldband.worker_imports.export import build_worker_workbook
from yieldband.worker_imports.previews import build_detail
from yieldband.worker_imports.schemas import (
    CommitRequest,
    ImportDetail,
    ImportOptions,
    ImportSummary,
    RowQuery,
)
from yieldband.worker_imports.text import clean_text
from yieldband.worker_imports.uploads import MAXIMUM_FILE_BYTES, store_upload
from yieldband.workers.queries import WORKERS, build_filter_conditions
from yieldband.workers.schemas import WorkerFilters

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAXIMUM_FILE_NAME_LENGTH = 200
RECENT_IMPORT_COUNT = 10

router = APIRouter(prefix="/admin", tags=["imports"])


class WorkerExportQuery(WorkerFilters):
    search: SearchText = ""
    active: bool | None = None
    language: Language = "en"


def lock_import(session: Session, administrator: Administrator, import_id: UUID) -> WorkerImport:
    worker_import = get_company_record(session, WorkerImport, administrator.company_id, import_id)
    session.refresh(worker_import, with_for_update=True)
    return worker_import


@router.get("/exports/workers.xlsx", response_class=WorkbookResponse)
def export_workers(
    query: Annotated[WorkerExportQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkbookResponse:
    conditions = WORKERS.build_conditions(ListParameters(search=query.search, active=query.active))
    conditions += build_filter_conditions(query)
    workers = WORKERS.find_records(session, administrator.company_id, *conditions)
    return build_worker_workbook(workers, query.language, "workers.xlsx")


@router.get("/imports/workers/template.xlsx", response_class=WorkbookResponse)
def download_import_template(
    _: CurrentAdministrator, language: Language = "en"
) -> WorkbookResponse:
    return build_worker_workbook([], language, "workers-template.xlsx")


@router.get("/imports/workers")
def list_recent_imports(
    administrator: CurrentAdministrator, session: DatabaseSession
) -> list[ImportSummary]:
    statement = select(WorkerImport).filter_by(company_id=administrator.company_id)
    newest = statement.order_by(col(WorkerImport.created_at).desc()).limit(RECENT_IMPORT_COUNT)
    return [ImportSummary.model_validate(record) for record in session.exec(newest)]


@router.post(
    "/imports/workers",
    status_code=HTTPStatus.ACCEPTED,
    max_body_size=MAXIMUM_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def upload_worker_file(
    file: UploadFile, administrator: CurrentAdministrator, session: DatabaseSession
) -> ImportSummary:
    """Store a CSV or XLSX file and start its preview. No worker changes before the commit."""
    require_job_queue()
    file_name = clean_text(file.filename or "")[:MAXIMUM_FILE_NAME_LENGTH]
    worker_import = WorkerImport(company_id=administrator.company_id, file_name=file_name)
    from_thread.run(store_upload, worker_import.id, file)
    session.add(worker_import)
    session.commit()
    enqueue_job("prepare_import", worker_import.id, worker_import.revision)
    return ImportSummary.model_validate(worker_import)


@router.get("/imports/workers/{id}")
def read_import(
    id: UUID,
    query: Annotated[RowQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> ImportDetail:
    worker_import = get_company_record(session, WorkerImport, administrator.company_id, id)
    return build_detail(session, worker_import, query)


@router.put("/imports/workers/{id}/options", status_code=HTTPStatus.ACCEPTED)
def replace_import_options(
    id: UUID, options: ImportOptions, administrator: CurrentAdministrator, session: DatabaseSession
) -> ImportSummary:
    """Read the file again with these options."""
    worker_import = lock_import(session, administrator, id)
    if worker_import.status == "committed":
        raise ApiError(ErrorCode.IMPORT_NOT_READY, "The import is already committed")
    if isinstance(options.contractor_id, UUID):
        get_company_record(session, Contractor, administrator.company_id, options.contractor_id)
    require_job_queue()
    worker_import.options = options.model_dump(mode="json")
    worker_import.status = "processing"
    worker_import.read_row_count = None
    worker_import.revision += 1
    session.commit()
    enqueue_job("prepare_import", worker_import.id, worker_import.revision)
    return ImportSummary.model_validate(worker_import)


@router.post("/imports/workers/{id}/commit")
def commit_worker_import(
    id: UUID,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    request: CommitRequest | None = None,
) -> ImportSummary:
    """Apply the new and changed rows in one transaction. A repeated request changes nothing."""
    worker_import = lock_import(session, administrator, id)
    if request and request.revision not in (None, worker_import.revision):
        message = f"revision must be that of the current preview, {worker_import.revision}"
        raise ApiError(ErrorCode.STALE_PREVIEW, message)
    if worker_import.status == "ready":
        commit_import(MasterWrite(session, administrator), worker_import)
        session.commit()
    if worker_import.status != "committed":
        raise ApiError(ErrorCode.IMPORT_NOT_READY, f"The import is {worker_import.status}")
    return ImportSummary.model_validate(worker_import)
