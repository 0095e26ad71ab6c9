"""Lists and dismisses what uploads refused."""

from uuid import UUID

from sqlmodel import Session, col, func, select

from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.listing import PageParameters, RecordList
from yieldband.master_data.writing import MasterWrite
from yieldband.models import RefusedEntry, Supervisor
from yieldband.refused_entries.payloads import (
    find_unknown_reference,
    parse_known_names,
    parse_payload,
)
from yieldband.refused_entries.schemas import (
    RefusedEntryPublic,
)
from yieldband.sync.schemas import (
    ClockEventUpload,
    EntryUpload,
    SessionUpload,
)


def describe_refused_entry(refused: RefusedEntry, uploaded_by_name: str) -> RefusedEntryPublic:
    entry = parse_payload(EntryUpload, refused.entry_payload)
    work_session = parse_payload(SessionUpload, refused.session_payload)
    clock_event = parse_payload(ClockEventUpload, refused.entry_payload)
    event_date = clock_event.work_date if clock_event else None
    return RefusedEntryPublic(
        **refused.model_dump(),
        uploaded_by_name=uploaded_by_name,
        quantity=entry.quantity if entry else None,
        work_date=work_session.date if work_session else event_date,
        known_names=parse_known_names(refused),
        unknown_reference=find_unknown_reference(refused),
    )


def count_refused_entries(session: Session, company_id: UUID) -> int:
    return session.exec(select(func.count()).where(RefusedEntry.company_id == company_id)).one()


def list_refused_entries(
    session: Session, company_id: UUID, page: PageParameters
) -> RecordList[RefusedEntryPublic]:
    rows = session.exec(
        select(RefusedEntry, Supervisor.name)
        .join(Supervisor)
        .where(RefusedEntry.company_id == company_id)
        .order_by(col(RefusedEntry.refused_at).desc(), col(RefusedEntry.id))
        .limit(page.limit)
        .offset(page.offset)
    )
    return RecordList(
        items=[describe_refused_entry(refused, name) for refused, name in rows],
        total_count=count_refused_entries(session, company_id),
    )


def get_refused_entry(session: Session, company_id: UUID, entry_id: UUID) -> RefusedEntry:
    refused = session.get(RefusedEntry, (company_id, entry_id))
    if refused is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No refused entry has the id {entry_id}")
    return refused


def dismiss_entry(write: MasterWrite, entry_id: UUID) -> None:
    """The work stays unpaid, so the audit log keeps who decided that, under the uploader's name."""
    refused = get_refused_entry(write.session, write.company_id, entry_id)
    worker_name = parse_known_names(refused).worker
    description = f"{worker_name} ({entry_id})" if worker_name else str(entry_id)
    uploader = write.session.get_one(Supervisor, refused.uploaded_by)
    write.log(uploader, "updated", {"dismissedRecord": {"before": None, "after": description}})
    write.session.delete(refused)
