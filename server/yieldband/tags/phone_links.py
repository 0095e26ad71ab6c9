"""Links that a supervisor made on a phone, possibly offline and long before they arrive."""

from uuid import UUID

from sqlmodel import Session

from yieldband.auth.supervisors import PhoneIdentity
from yieldband.companies.records import get_company_record
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Device, Supervisor, TagLink, Worker
from yieldband.pricing.prices import load_paid_workers
from yieldband.tags.linking import TagAuthor, link_tag
from yieldband.tags.schemas import TagLinkRequest


def check_linking_permission(session: Session, phone: PhoneIdentity, linker_id: UUID) -> None:
    """A phone may only name a linker who has signed in on it."""
    device = session.get_one(Device, (phone.company_id, phone.device_id))
    if (
        linker_id not in device.supervisor_ids
        or not session.get_one(Supervisor, linker_id).can_link_tags
    ):
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"Supervisor {linker_id} may not link tags")


def store_phone_link(session: Session, phone: PhoneIdentity, request: TagLinkRequest) -> TagLink:
    """The caller holds the exclusive company lock."""
    stored_link = session.get(TagLink, request.id)
    if stored_link is not None:
        if stored_link.company_id != phone.company_id:
            raise ApiError(ErrorCode.DUPLICATE_ID, f"The id {request.id} is already in use")
        return stored_link

    linker_id = request.linked_by or phone.supervisor_id
    check_linking_permission(session, phone, linker_id)

    # Either worker may have been merged since the phone last downloaded.
    worker_id, holder_id = request.worker_id, request.expected_holder_id
    workers = load_paid_workers(session, phone.company_id, [worker_id, holder_id or worker_id])
    if worker_id in workers:
        worker_id = workers[worker_id].id
    if holder_id in workers:
        holder_id = workers[holder_id].id
    return link_tag(
        session,
        get_company_record(session, Worker, phone.company_id, worker_id),
        request.kind,
        request.value,
        expected_holder_id=holder_id,
        author=TagAuthor(supervisor_id=linker_id, linked_at=request.linked_at),
        link_id=request.id,
    )
