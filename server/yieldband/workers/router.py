from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import ListQuery, RecordList
from yieldband.master_data.writing import MasterWrite
from yieldband.workers import service
from yieldband.workers.queries import WORKERS, build_filter_conditions
from yieldband.workers.schemas import WorkerCreate, WorkerDetail, WorkerFilters, WorkerUpdate

router = APIRouter(prefix="/admin/workers", tags=["workers"])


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


@router.post("", status_code=HTTPStatus.CREATED)
def create_worker(
    request: WorkerCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerDetail:
    worker = service.create_worker(MasterWrite(session, administrator), request)
    session.commit()
    return WORKERS.get_record(session, worker.company_id, worker.id)


@router.patch("/{id}")
def update_worker(
    id: UUID,
    request: WorkerUpdate,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkerDetail:
    worker = service.update_worker(MasterWrite(session, administrator), id, request)
    session.commit()
    return WORKERS.get_record(session, worker.company_id, worker.id)
