"""Maps a record that the server lacks to an existing one, and stores the entries that name it."""

import json
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlmodel import Session, select

from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import RefusedRecordKind
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import ReferenceMapping, RefusedEntry, Task, Unit
from yieldband.refused_entries.payloads import (
    find_unknown_reference,
    parse_payload,
)
from yieldband.refused_entries.schemas import (
    ReferenceMappingResult,
    UnknownReference,
)
from yieldband.refused_entries.service import count_refused_entries, get_refused_entry
from yieldband.sync.batches import Uploader
from yieldband.sync.references import REFERENCES, find_known_ids
from yieldband.sync.schemas import (
    MAXIMUM_BATCH_SIZE,
    EntryUpload,
    UploadRequest,
)
from yieldband.sync.upload import store_records


def load_payloads(rows: Sequence[RefusedEntry], record_kind: RefusedRecordKind) -> list[Any]:
    return [json.loads(row.entry_payload) for row in rows if row.record_kind == record_kind]


def retry_entries(session: Session, refused_entries: Sequence[RefusedEntry]) -> None:
    """Upload the kept payloads again, each as the device that sent it."""
    by_uploader: dict[Uploader, list[RefusedEntry]] = {}
    for refused in refused_entries:
        uploader = Uploader(refused.company_id, refused.device_id, refused.uploaded_by)
        by_uploader.setdefault(uploader, []).append(refused)
    for uploader, rows in by_uploader.items():
        for start in range(0, len(rows), MAXIMUM_BATCH_SIZE):
            batch = rows[start : start + MAXIMUM_BATCH_SIZE]
            session_payloads = dict.fromkeys(row.session_payload for row in batch)
            request = UploadRequest(
                sessions=[json.loads(payload) for payload in session_payloads if payload],
                entries=load_payloads(batch, "entry"),
                clock_events=load_payloads(batch, "clockEvent"),
            )
            store_records(session, uploader, request)


def check_mapping(write: MasterWrite, reference: UnknownReference, target_id: UUID) -> None:
    model = REFERENCES[reference.kind].model
    known_ids = find_known_ids(write.session, model, write.company_id, {reference.id, target_id})
    if reference.id in known_ids:
        # A mapping would redirect every later entry of a record that exists.
        message = f"The {reference.kind} {reference.id} exists, so it cannot be mapped"
        raise ApiError(ErrorCode.STALE_RECORD, message)
    if target_id not in known_ids:
        code = ErrorCode.UNKNOWN_REFERENCE
        raise build_field_error("target_id", code, f"No {reference.kind} has this id", code)


def check_task_unit(write: MasterWrite, refused: RefusedEntry, task_id: UUID) -> None:
    """A mapping is permanent, and a task in another unit could never take the entries."""
    entry = parse_payload(EntryUpload, refused.entry_payload)
    if entry is None or entry.unit_id == write.session.get_one(Task, task_id).unit_id:
        return
    if find_known_ids(write.session, Unit, write.company_id, {entry.unit_id}):
        message = f"The unit of task {task_id} is not the entry's unit {entry.unit_id}"
        raise ApiError(ErrorCode.TASK_UNIT_DIFFERS, message)


def map_reference(write: MasterWrite, entry_id: UUID, target_id: UUID) -> ReferenceMappingResult:
    """Map the entry's unknown record to the target, for every entry that refers to it."""
    session, company_id = write.session, write.company_id
    refused = get_refused_entry(session, company_id, entry_id)
    reference = find_unknown_reference(refused)
    if reference is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Mapping cannot resolve {refused.code}")
    check_mapping(write, reference, target_id)
    if reference.kind == "task":
        check_task_unit(write, refused, target_id)
    session.merge(
        ReferenceMapping(
            company_id=company_id, kind=reference.kind, source_id=reference.id, target_id=target_id
        )
    )
    target = session.get_one(REFERENCES[reference.kind].model, target_id)
    write.log(target, "updated", {"mappedFrom": {"before": None, "after": str(reference.id)}})

    initial_count = count_refused_entries(session, company_id)
    same_reason = select(RefusedEntry).where(
        RefusedEntry.company_id == company_id, RefusedEntry.code == refused.code
    )
    retry_entries(session, session.exec(same_reason).all())
    remaining_count = count_refused_entries(session, company_id)
    return ReferenceMappingResult(
        stored_count=initial_count - remaining_count, remaining_count=remaining_count
    )
