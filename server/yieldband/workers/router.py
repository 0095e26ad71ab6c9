from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.companies.records import get_company_record
from yieldband.database import DatabaseSession
from yieldband.errors import TagInUseResponse
from yieldband.master_data.listing import ListQuery, RecordList
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Worker
from yieldband.pricing.repricing import RepricingResult
from yieldband.workers import service
from yieldband.workers.history import load_history
from yieldband.workers.queries import WORKERS, build_filter_conditions
from yieldband.workers.schemas import (
    WorkerCreate,
    WorkerDetail,
    WorkerFilters,
    WorkerHistory,
    WorkerUpdate,
)

router = APIRouter(prefix="/admin/workers", tags=["workers"])

TAG_RESPONSES: dict[int | str, dict[str, Any]] = {HTTPStatus.CONFLICT: {"model": TagInUseResponse}}


@router.get("")
def list_workers(
    parameters: ListQuery,
    filters: Annotated[WorkerFilters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[WorkerDetail]:
    conditions = build_filter_conditions(filters)
    return WORKERS.list_records(session, administrator.company_id, parameters, *conditions)


@router.get("/{id}")
def read_worker(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerDetail:
    return WORKERS.get_record(session, administrator.company_id, id)


@router.post("", status_code=HTTPStatus.CREATED, responses=TAG_RESPONSES)
def create_worker(
    request: WorkerCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerDetail:
    worker = service.create_worker(MasterWrite(session, administrator), request)
    session.commit()
    return WORKERS.get_record(session, worker.company_id, worker.id)


@router.patch("/{id}", responses=TAG_RESPONSES)
def update_worker(
    id: UUID,
    request: WorkerUpdate,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkerDetail:
    worker = service.update_worker(MasterWrite(session, administrator), id, request)
    session.commit()
    return WORKERS.get_record(session, worker.company_id, worker.id)


@router.post("/{id}/preview")
def preview_worker_update(
    id: UUID, request: WorkerUpdate, administrator: CurrentAdministrator, session: DatabaseSession
) -> RepricingResult:
    """Report how the request's change of contractor would reprice entries, and save nothing."""
    write = MasterWrite(session, administrator)
    worker = service.get_editable_worker(write, id, request.updated_at)
    result = service.update_contractor(write, worker, request.get_values())
    session.rollback()
    return result


@router.get("/{id}/history")
def read_worker_history(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerHistory:
    return load_history(session, get_company_record(session, Worker, administrator.company_id, id))
