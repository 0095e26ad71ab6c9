"""Checks, prices and stores uploaded entries, with a fixed number of queries per batch."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from yieldband.errors import ErrorCode
from yieldband.grouping import group_by
from yieldband.pricing.prices import PaidWorker, Work, find_prices, load_paid_workers
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, EntryOwner, Refusal, Refusals
from yieldband.sync.entry_statements import (
    DELETE_EMPTY_SUMMARY_ROWS,
    ENTRY_COLUMN_TYPES,
    UPSERT_ENTRIES,
)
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

get_column_values = itemgetter(*ENTRY_COLUMN_TYPES)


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


def get_reference_key(entry: EntryUpload) -> tuple[int, ...]:
    """Use integers, since hashing or comparing a UUID is a Python call."""
    return entry.session_id.int, entry.worker_id.int, entry.task_id.int, entry.unit_id.int


def resolve_work(
    entry: EntryUpload,
    work_session: StoredSession | None,
    worker: PaidWorker | None,
    session_refusals: Refusals,
) -> Work | Refusal:
    """An entry whose session was refused, and is not stored, is refused for the same reason."""
    if work_session is None:
        return session_refusals.get(entry.session_id, UNKNOWN_SESSION_REFUSAL)
    if worker is None:
        return build_unknown_refusal("worker", entry.worker_id)
    session_id, task_id, unit_id, field_id, work_date = work_session
    if entry.task_id != task_id:
        return Refusal(ErrorCode.TASK_MISMATCH, f"taskId {entry.task_id} is not the session's task")
    if entry.unit_id != unit_id:
        return Refusal(ErrorCode.UNKNOWN_UNIT, f"unitId {entry.unit_id} is not the task's unit")
    contractor_id = worker.get_contractor_id(work_date)
    return Work(session_id, worker.id, task_id, field_id, work_date, contractor_id)


def resolve_works(
    session: Session, company_id: UUID, entries: Collection[EntryUpload], session_refusals: Refusals
) -> list[Work | Refusal]:
    """Return one outcome per entry, in order."""
    work_sessions = load_sessions(session, company_id, {entry.session_id for entry in entries})
    workers = load_paid_workers(session, company_id, {entry.worker_id for entry in entries})
    return [
        resolve_work(
            entry,
            work_sessions.get(entry.session_id),
            workers.get(entry.worker_id),
            session_refusals,
        )
        for entry in entries
    ]


def write_entries(
    session: Session, owner: EntryOwner, entries_by_work: dict[Work, list[EntryUpload]]
) -> Refusals:
    prices = find_prices(session, entries_by_work.keys())
    works = [
        {
            **price,
            "task_id": entries[0].task_id,
            "unit_id": entries[0].unit_id,
            "entries": [get_column_values(vars(entry)) for entry in entries],
        }
        for price, entries in zip(prices, entries_by_work.values(), strict=True)
    ]
    connection = session.connection()
    foreign_entry_ids, emptied_session_ids = connection.execute(
        UPSERT_ENTRIES,
        {
            "company_id": owner.company_id,
            "device_id": owner.device_id,
            "works": to_json(works).decode(),
        },
    ).one()
    if emptied_session_ids:
        connection.execute(DELETE_EMPTY_SUMMARY_ROWS, {"session_ids": emptied_session_ids})
    return dict.fromkeys(foreign_entry_ids, OTHER_DEVICE_REFUSAL)


def store_entries(
    session: Session, owner: EntryOwner, entries: Sequence[EntryUpload], session_refusals: Refusals
) -> Refusals:
    # Most entries share their references with others, so each combination is resolved once.
    groups = group_by(entries, get_reference_key).values()
    first_entries = [group[0] for group in groups]
    outcomes = resolve_works(session, owner.company_id, first_entries, session_refusals)

    refusals: Refusals = {}
    entries_by_work: dict[Work, list[EntryUpload]] = defaultdict(list)
    for group, outcome in zip(groups, outcomes, strict=True):
        if isinstance(outcome, Refusal):
            refusals |= {entry.id: outcome for entry in group}
        else:
            # Two groups share a work when one's worker was merged into the other's.
            entries_by_work[outcome] += group
    if entries_by_work:
        refusals |= write_entries(session, owner, entries_by_work)
    return refusals
