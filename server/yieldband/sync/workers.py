"""Stores workers that were added in the field. From then on the office owns them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, exists, select

from yieldband.companies.locking import begin_master_write
from yieldband.errors import ErrorCode
from yieldband.models import AuditLog, Contractor, Supervisor, Worker
from yieldband.sync.batches import Refusal, Refusals, Uploader
from yieldband.sync.references import find_known_ids
from yieldband.sync.schemas import WorkerUpload


def find_permitted_supervisor_ids(session: Session, company_id: UUID) -> set[UUID]:
    """Include those who lost `can_link_tags`: a phone that was offline could not know."""
    had_permission = exists().where(
        col(AuditLog.record_id) == Supervisor.id,
        col(AuditLog.changes).contains({"canLinkTags": {"before": True}}),
    )
    statement = select(Supervisor.id).where(
        Supervisor.company_id == company_id, col(Supervisor.can_link_tags) | had_permission
    )
    return set(session.exec(statement))


def store_workers(
    session: Session, uploader: Uploader, uploads: Sequence[WorkerUpload]
) -> Refusals:
    if not uploads:
        return {}
    company_id = uploader.company_id
    updated_at = begin_master_write(session, company_id)
    is_uploaded = col(Worker.id).in_([upload.id for upload in uploads])
    company_by_id = dict(
        session.exec(select(Worker.id, Worker.company_id).where(is_uploaded)).all()
    )
    contractor_ids = find_known_ids(
        session, Contractor, company_id, {upload.contractor_id for upload in uploads}
    )
    permitted_ids = find_permitted_supervisor_ids(session, company_id)

    refusals: Refusals = {}
    for upload in uploads:
        if company_by_id.get(upload.id) == company_id:
            continue
        if upload.id in company_by_id:
            refusals[upload.id] = Refusal(ErrorCode.DUPLICATE_ID, "The id is already in use")
        elif upload.supervisor_id not in permitted_ids:
            message = f"Supervisor {upload.supervisor_id} may not add workers"
            refusals[upload.id] = Refusal(ErrorCode.PERMISSION_DENIED, message)
        elif upload.contractor_id is not None and upload.contractor_id not in contractor_ids:
            message = f"contractorId {upload.contractor_id} is not a record of this company"
            refusals[upload.id] = Refusal(ErrorCode.UNKNOWN_REFERENCE, message)
        else:
            session.add(
                Worker(
                    id=upload.id,
                    company_id=company_id,
                    full_name=upload.full_name,
                    national_id=upload.national_id,
                    contractor_id=upload.contractor_id,
                    provisional=True,
                    added_by=upload.supervisor_id,
                    added_at=upload.created_at or updated_at,
                    updated_at=updated_at,
                )
            )
    session.flush()
    return refusals
