"""Keeps refused entries, so that the office sees them and can have them stored."""

import json

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.models import RefusedEntry
from yieldband.sync.batches import RecordBatch, Uploader, parse_id
from yieldband.sync.schemas import EntryUpload, InvalidRecord, RecordUpload, SessionUpload

REPLACED_COLUMNS = ("device_id", "code", "message", "entry_payload", "session_payload")


def serialize_payload(item: RecordUpload | InvalidRecord) -> str:
    if isinstance(item, InvalidRecord):
        return json.dumps(item.payload)
    return item.model_dump_json(exclude_none=True)


def serialize_session_payload(
    entry: EntryUpload | InvalidRecord, sessions: RecordBatch[SessionUpload]
) -> str | None:
    session_id = (
        parse_id(entry.payload, "sessionId")
        if isinstance(entry, InvalidRecord)
        else entry.session_id
    )
    item = sessions.items_by_id.get(session_id) if session_id else None
    return serialize_payload(item) if item else None


def keep_refused_entries(
    session: Session,
    uploader: Uploader,
    entries: RecordBatch[EntryUpload],
    sessions: RecordBatch[SessionUpload],
) -> None:
    if not entries.refusals:
        return
    statement = insert(RefusedEntry).values(
        [
            {
                "company_id": uploader.company_id,
                "id": entry_id,
                "device_id": uploader.device_id,
                "uploaded_by": uploader.supervisor_id,
                "code": refusal.code.value,
                "message": refusal.message,
                "entry_payload": serialize_payload(entries.items_by_id[entry_id]),
                "session_payload": serialize_session_payload(
                    entries.items_by_id[entry_id], sessions
                ),
                "refused_at": get_current_time(),
            }
            for entry_id, refusal in entries.refusals.items()
        ]
    )
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["company_id", "id"],
            set_={column: statement.excluded[column] for column in REPLACED_COLUMNS},
        )
    )
