"""Keeps refused entries and clock events, so that the office sees them and can have them stored."""

import json

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.field_types import RefusedRecordKind
from yieldband.models import RefusedEntry
from yieldband.sync.batches import RecordBatch, Uploader, parse_id
from yieldband.sync.schemas import EntryUpload, InvalidRecord, RecordUpload, SessionUpload, UploadT

REPLACED_COLUMNS = (
    "record_kind",
    "device_id",
    "code",
    "message",
    "entry_payload",
    "session_payload",
)


def serialize_payload(item: RecordUpload | InvalidRecord) -> str:
    if isinstance(item, InvalidRecord):
        return json.dumps(item.payload)
    return item.model_dump_json(exclude_none=True)


def serialize_session_payload(
    record: RecordUpload | InvalidRecord, sessions: RecordBatch[SessionUpload]
) -> str | None:
    if isinstance(record, InvalidRecord):
        session_id = parse_id(record.payload, "sessionId")
    else:
        session_id = record.session_id if isinstance(record, EntryUpload) else None
    item = sessions.items_by_id.get(session_id) if session_id else None
    return serialize_payload(item) if item else None


def keep_refused_records(
    session: Session,
    uploader: Uploader,
    record_kind: RefusedRecordKind,
    records: RecordBatch[UploadT],
    sessions: RecordBatch[SessionUpload],
) -> None:
    if not records.refusals:
        return
    statement = insert(RefusedEntry).values(
        [
            {
                "company_id": uploader.company_id,
                "id": record_id,
                "record_kind": record_kind,
                "device_id": uploader.device_id,
                "uploaded_by": uploader.supervisor_id,
                "code": refusal.code.value,
                "message": refusal.message,
                "entry_payload": serialize_payload(records.items_by_id[record_id]),
                "session_payload": serialize_session_payload(
                    records.items_by_id[record_id], sessions
                ),
                "refused_at": get_current_time(),
            }
            for record_id, refusal in records.refusals.items()
        ]
    )
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["company_id", "id"],
            set_={column: statement.excluded[column] for column in REPLACED_COLUMNS},
        )
    )
