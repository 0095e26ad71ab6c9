"""Stores the office's own entries. They are priced and totalled by the code of uploads."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import Session, col, select

from yieldband.corrections.schemas import OfficeEntry
from yieldband.errors import ErrorCode
from yieldband.field_types import ReferenceKind
from yieldband.master_data.writing import build_field_error
from yieldband.models import Correction, Task, WorkSession
from yieldband.sync.batches import EntryOwner
from yieldband.sync.entries import store_entries
from yieldband.sync.references import REFERENCES, build_unknown_refusal, find_known_ids
from yieldband.sync.schemas import EntryUpload

REFERENCE_KINDS: tuple[ReferenceKind, ...] = ("worker", "field", "costCenter", "task")

RECORD_ADDITIONS = text("""
    WITH added AS (
        UPDATE yield_entry SET correction_id = :correction_id
        FROM unnest(CAST(:entry_ids AS uuid[]), CAST(:original_ids AS uuid[]))
            AS addition(entry_id, original_entry_id)
        WHERE id = entry_id
        RETURNING entry_id, correction_id, company_id, updated_at, original_entry_id
    )
    INSERT INTO correction_item
        (entry_id, correction_id, company_id, entry_updated_at, original_entry_id, action)
    SELECT *, 'added' FROM added
""")


class Addition(NamedTuple):
    entry: OfficeEntry
    captured_at: datetime
    original_entry_id: UUID | None = None


class SessionKey(NamedTuple):
    date: date
    field_id: UUID
    cost_center_id: UUID
    task_id: UUID


def get_session_key(entry: OfficeEntry) -> SessionKey:
    return SessionKey(entry.date, entry.field_id, entry.cost_center_id, entry.task_id)


def check_references(session: Session, company_id: UUID, entries: Sequence[OfficeEntry]) -> None:
    for kind in REFERENCE_KINDS:
        model, attribute, _ = REFERENCES[kind]
        ids = {getattr(entry, attribute) for entry in entries}
        if unknown_ids := ids - find_known_ids(session, model, company_id, ids):
            code = ErrorCode.UNKNOWN_REFERENCE
            message = build_unknown_refusal(kind, unknown_ids.pop()).message
            raise build_field_error(attribute, code, message, code)


def create_sessions(
    session: Session, correction: Correction, entries: Sequence[OfficeEntry]
) -> dict[SessionKey, UUID]:
    session_ids = {key: uuid4() for key in set(map(get_session_key, entries))}
    session.add_all(
        WorkSession(
            **key._asdict(),
            id=session_id,
            company_id=correction.company_id,
            device_id=None,
            supervisor_id=None,
            status="closed",
            created_at=correction.created_at,
            updated_at=correction.created_at,
        )
        for key, session_id in session_ids.items()
    )
    session.flush()
    return session_ids


def add_entries(session: Session, correction: Correction, additions: Sequence[Addition]) -> None:
    """The caller holds the exclusive company lock."""
    entries = [addition.entry for addition in additions]
    check_references(session, correction.company_id, entries)
    session_ids = create_sessions(session, correction, entries)
    is_used_task = col(Task.id).in_({key.task_id for key in session_ids})
    unit_ids = dict(session.exec(select(Task.id, Task.unit_id).where(is_used_task)).all())
    uploads = [
        EntryUpload(
            id=uuid4(),
            session_id=session_ids[get_session_key(entry)],
            worker_id=entry.worker_id,
            task_id=entry.task_id,
            unit_id=unit_ids[entry.task_id],
            quantity=entry.quantity,
            source="manual",
            status="active",
            captured_at=captured_at,
            updated_at=correction.created_at,
        )
        for entry, captured_at, _ in additions
    ]
    store_entries(session, EntryOwner(correction.company_id, device_id=None), uploads, {})
    parameters = {
        "correction_id": correction.id,
        "entry_ids": [upload.id for upload in uploads],
        "original_ids": [addition.original_entry_id for addition in additions],
    }
    session.connection().execute(RECORD_ADDITIONS, parameters)
