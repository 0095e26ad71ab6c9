from datetime import date
from uuid import UUID

from yieldband.errors import ErrorCode
from yieldband.field_types import (
    ApiModel,
    DecimalString,
    ReferenceKind,
    RefusedRecordKind,
    Timestamp,
)
from yieldband.sync.schemas import KnownNames


class UnknownReference(ApiModel):
    kind: ReferenceKind
    id: UUID


class RefusedEntryPublic(ApiModel):
    """`quantity`, `workDate` and the names are null where the payload is not valid."""

    id: UUID
    record_kind: RefusedRecordKind
    device_id: str
    uploaded_by_name: str
    code: ErrorCode
    message: str
    refused_at: Timestamp
    quantity: DecimalString | None
    work_date: date | None
    known_names: KnownNames
    unknown_reference: UnknownReference | None
    entry_payload: str
    session_payload: str | None


class ReferenceMappingRequest(ApiModel):
    target_id: UUID


class ReferenceMappingResult(ApiModel):
    """An entry stays refused when it has a second unknown reference."""

    stored_count: int
    remaining_count: int
