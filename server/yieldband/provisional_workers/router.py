from uuid import UUID

from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.field_types import ApiModel
from yieldband.master_data.writing import MasterWrite
from yieldband.provisional_workers import service
from yieldband.workers.queries import WORKERS
from yieldband.workers.schemas import WorkerDetail

router = APIRouter(prefix="/admin/workers", tags=["workers"])


class WorkerMerge(ApiModel):
    target_id: UUID


@router.post("/{id}/approve")
def approve_worker(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerDetail:
    """Answers 409 `duplicate_value` when another worker has the same national id."""
    service.approve_worker(MasterWrite(session, administrator), id)
    session.commit()
    return WORKERS.get_record(session, administrator.company_id, id)


@router.post("/{id}/merge")
def merge_worker(
    id: UUID, request: WorkerMerge, administrator: CurrentAdministrator, session: DatabaseSession
) -> WorkerDetail:
    """Returns the target, who now has the entries and tags of both."""
    service.merge_worker(MasterWrite(session, administrator), id, request.target_id)
    session.commit()
    return WORKERS.get_record(session, administrator.company_id, request.target_id)
