"""Checks, prices and stores uploaded entries, with a fixed number of queries per batch."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from yieldband.errors import ErrorCode
from yieldband.pricing.prices import Work, find_prices, load_paid_workers, serialize_prices
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, EntryOwner, Refusal, Refusals
from yieldband.sync.entry_statements import DELETE_EMPTY_SUMMARY_ROWS, UPSERT_ENTRIES
from yieldband.sync.references import build_unknown_refusal
from yieldband.sync.schemas import EntryUpload

READ_SESSIONS = text("""
    SELECT work_session.id, task_id, unit_id, field_id, date
    FROM work_session JOIN task ON task.id = task_id
    WHERE work_session.id = ANY(:session_ids) AND work_session.company_id = :company_id
""")
UNKNOWN_SESSION_REFUSAL = Refusal(
    ErrorCode.UNKNOWN_SESSION, "sessionId is neither stored nor in the batch"
)

entries_adapter = TypeAdapter(list[EntryUpload])


class StoredSession(NamedTuple):
    id: UUID
    task_id: UUID
    unit_id: UUID
    field_id: UUID
    work_date: date


def load_sessions(
    session: Session, company_id: UUID, session_ids: set[UUID]
) -> dict[UUID, StoredSession]:
    parameters = {"company_id": company_id, "session_ids": list(session_ids)}
    rows = session.connection().execute(READ_SESSIONS, parameters)
    return {row.id: StoredSession(*row) for row in rows}


def check_task(entry: EntryUpload, work_session: StoredSession) -> Refusal | None:
    if entry.task_id != work_session.task_id:
        return Refusal(ErrorCode.TASK_MISMATCH, f"taskId {entry.task_id} is not the session's task")
    if entry.unit_id != work_session.unit_id:
        return Refusal(ErrorCode.UNKNOWN_UNIT, f"unitId {entry.unit_id} is not the task's unit")
    return None


def write_entries(
    session: Session, owner: EntryOwner, entries: list[EntryUpload], works: set[Work]
) -> Refusals:
    connection = session.connection()
    foreign_entry_ids, emptied_session_ids = connection.execute(
        UPSERT_ENTRIES,
        {
            "company_id": owner.company_id,
            "device_id": owner.device_id,
            "entries": entries_adapter.dump_json(
                entries, by_alias=False, exclude_none=True
            ).decode(),
            "prices": serialize_prices(find_prices(session, works)),
        },
    ).one()
    if emptied_session_ids:
        connection.execute(DELETE_EMPTY_SUMMARY_ROWS, {"session_ids": emptied_session_ids})
    return dict.fromkeys(foreign_entry_ids, OTHER_DEVICE_REFUSAL)


def store_entries(
    session: Session, owner: EntryOwner, entries: Sequence[EntryUpload], session_refusals: Refusals
) -> Refusals:
    """An entry whose session was refused, and is not stored, is refused for the same reason."""
    company_id = owner.company_id
    work_sessions = load_sessions(session, company_id, {entry.session_id for entry in entries})
    workers = load_paid_workers(session, company_id, {entry.worker_id for entry in entries})

    refusals: Refusals = {}
    accepted: list[EntryUpload] = []
    works: set[Work] = set()
    for entry in entries:
        work_session = work_sessions.get(entry.session_id)
        worker = workers.get(entry.worker_id)
        if work_session is None:
            refusals[entry.id] = session_refusals.get(entry.session_id, UNKNOWN_SESSION_REFUSAL)
        elif worker is None:
            refusals[entry.id] = build_unknown_refusal("worker", entry.worker_id)
        elif refusal := check_task(entry, work_session):
            refusals[entry.id] = refusal
        else:
            is_merged = worker.id != entry.worker_id
            accepted.append(
                entry.model_copy(update={"worker_id": worker.id}) if is_merged else entry
            )
            session_id, task_id, _, field_id, work_date = work_session
            contractor_id = worker.get_contractor_id(work_date)
            works.add(Work(session_id, worker.id, task_id, field_id, work_date, contractor_id))
    if accepted:
        refusals |= write_entries(session, owner, accepted, works)
    return refusals
