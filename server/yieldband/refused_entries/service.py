"""Shows the office what uploads refused, and stores it once an unknown record is mapped."""

import json
from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from pydantic import ValidationError
from sqlmodel import Session, col, func, select

from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import ApiModel, RefusedRecordKind
from yieldband.master_data.listing import RecordList
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import ReferenceMapping, RefusedEntry, Supervisor, Task, Unit
from yieldband.refused_entries.schemas import (
    ReferenceMappingResult,
    RefusedEntryPublic,
    UnknownReference,
)
from yieldband.sync.batches import Uploader
from yieldband.sync.references import REFERENCES, find_known_ids
from yieldband.sync.schemas import (
    MAXIMUM_BATCH_SIZE,
    ClockEventUpload,
    EntryUpload,
    KnownNames,
    SessionUpload,
    UploadRequest,
)
from yieldband.sync.upload import store_records

SchemaT = TypeVar("SchemaT", bound=ApiModel)

KIND_BY_CODE = {reference.error_code.value: kind for kind, reference in REFERENCES.items()}


class NamedPayload(ApiModel):
    """Reads the names from a payload that may be invalid otherwise."""

    known_names: KnownNames


def parse_payload(schema: type[SchemaT], payload: str | None) -> SchemaT | None:
    try:
        return schema.model_validate_json(payload or "null")
    except ValidationError:
        return None


def find_unknown_reference(refused: RefusedEntry) -> UnknownReference | None:
    kind = KIND_BY_CODE.get(refused.code)
    if kind is None:
        return None
    record: ApiModel | None
    if refused.record_kind == "clockEvent":
        record = parse_payload(ClockEventUpload, refused.entry_payload)
    elif kind in ("worker", "unit"):
        record = parse_payload(EntryUpload, refused.entry_payload)
    else:
        record = parse_payload(SessionUpload, refused.session_payload)
    return UnknownReference(kind=kind, id=getattr(record, REFERENCES[kind].attribute))


def describe_refused_entry(refused: RefusedEntry, uploaded_by_name: str) -> RefusedEntryPublic:
    entry = parse_payload(EntryUpload, refused.entry_payload)
    work_session = parse_payload(SessionUpload, refused.session_payload)
    clock_event = parse_payload(ClockEventUpload, refused.entry_payload)
    event_date = clock_event.work_date if clock_event else None
    named = parse_payload(NamedPayload, refused.entry_payload)
    return RefusedEntryPublic(
        **refused.model_dump(),
        uploaded_by_name=uploaded_by_name,
        quantity=entry.quantity if entry else None,
        work_date=work_session.date if work_session else event_date,
        known_names=named.known_names if named else KnownNames(),
        unknown_reference=find_unknown_reference(refused),
    )


def count_refused_entries(session: Session, company_id: UUID) -> int:
    return session.exec(select(func.count()).where(RefusedEntry.company_id == company_id)).one()


def list_refused_entries(
    session: Session, company_id: UUID, limit: int, offset: int
) -> RecordList[RefusedEntryPublic]:
    rows = session.exec(
        select(RefusedEntry, Supervisor.name)
        .join(Supervisor)
        .where(RefusedEntry.company_id == company_id)
        .order_by(col(RefusedEntry.refused_at).desc(), col(RefusedEntry.id))
        .limit(limit)
        .offset(offset)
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


def dismiss_entry(write: MasterWrite, entry_id: UUID) -> None:
    """The work stays unpaid, so the audit log keeps who decided that, under the uploader's name."""
    refused = get_refused_entry(write.session, write.company_id, entry_id)
    named = parse_payload(NamedPayload, refused.entry_payload)
    worker_name = named.known_names.worker if named else None
    description = f"{worker_name} ({entry_id})" if worker_name else str(entry_id)
    uploader = write.session.get_one(Supervisor, refused.uploaded_by)
    write.log(uploader, "updated", {"dismissedRecord": {"before": None, "after": description}})
    write.session.delete(refused)
