"""The wire format of sync. Phones update late, so a request field added later is optional."""

from dataclasses import dataclass
from datetime import UTC
from typing import Annotated, Any, Literal, Self, TypeVar
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)
from typing_extensions import TypedDict

from yieldband.error_handlers import describe_validation_errors
from yieldband.errors import ErrorCode
from yieldband.field_types import (
    Amount,
    ApiModel,
    BoundedDatetime,
    CalendarDate,
    ClockEventKind,
    Code,
    EntrySource,
    EntryStatus,
    IdentificationMethod,
    Name,
    Note,
    Quantity,
    SessionStatus,
    TagValue,
    Timestamp,
    Weight,
)
from yieldband.master_data.public_schemas import (
    CompanyPublic,
    ContractorPublic,
    CostCenterPublic,
    FieldPublic,
    RatePublic,
    SupervisorPublic,
    TaskPublic,
    UnitPublic,
    WorkerPublic,
)

MAXIMUM_BATCH_SIZE = 200


class MasterData(ApiModel):
    next_since: Timestamp
    company: CompanyPublic
    fields: list[FieldPublic]
    cost_centers: list[CostCenterPublic]
    contractors: list[ContractorPublic]
    workers: list[WorkerPublic]
    units: list[UnitPublic]
    tasks: list[TaskPublic]
    rates: list[RatePublic]
    supervisors: list[SupervisorPublic]


class RecordUpload(ApiModel):
    id: UUID


class WorkerUpload(RecordUpload):
    """A worker added in the field. Their tag follows through `POST /tags/link`."""

    full_name: Name
    national_id: Code | None = None
    contractor_id: UUID | None = None
    supervisor_id: UUID
    created_at: BoundedDatetime | None = None


class SessionUpload(RecordUpload):
    """Only `status`, `closedAt`, `contractorFilter` and `allCrews` may change later."""

    supervisor_id: UUID
    field_id: UUID
    cost_center_id: UUID
    task_id: UUID
    contractor_filter: UUID | None = None
    all_crews: bool = False
    date: CalendarDate
    status: SessionStatus
    created_at: BoundedDatetime
    closed_at: BoundedDatetime | None = None
    updated_at: BoundedDatetime


class KnownNames(ApiModel):
    """What the phone calls the records that an entry refers to, for the office's refused list."""

    worker: Note | None = None
    field: Note | None = None
    cost_center: Note | None = None
    task: Note | None = None
    unit: Note | None = None
    supervisor: Note | None = None


class EntryUpload(RecordUpload):
    """The entry belongs to the device of the token that first uploads it."""

    session_id: UUID
    worker_id: UUID
    task_id: UUID
    unit_id: UUID
    quantity: Quantity
    source: EntrySource
    gross_weight: Weight | None = None
    tare: Weight | None = None
    scale_device_id: Note | None = None
    rate_id: UUID | None = None
    amount: Amount | None = None
    captured_at: BoundedDatetime
    status: EntryStatus
    void_reason: Note | None = None
    updated_at: BoundedDatetime
    group_id: UUID | None = None
    original_quantity: Quantity | None = None
    identification_method: IdentificationMethod | None = None
    tag_value: TagValue | None = None
    known_names: KnownNames | None = None


class ClockEventUpload(RecordUpload):
    """`workDate` is the date of `occurredAt` on the phone."""

    supervisor_id: UUID
    worker_id: UUID
    kind: ClockEventKind
    occurred_at: BoundedDatetime
    work_date: CalendarDate
    status: EntryStatus
    updated_at: BoundedDatetime
    known_names: KnownNames | None = None

    @model_validator(mode="after")
    def check_work_date(self) -> Self:
        if abs((self.occurred_at.astimezone(UTC).date() - self.work_date).days) > 1:
            raise ValueError("workDate must be the date of occurredAt in some time zone")
        return self


@dataclass(frozen=True)
class InvalidRecord:
    """Stands in a batch for an item that failed validation."""

    payload: Any
    message: str


def validate_alone(payload: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(payload)
    except ValidationError as error:
        # A message can quote the offending character, and PostgreSQL cannot store NUL.
        message = describe_validation_errors(error.errors()).replace("\x00", "\\0")
        return InvalidRecord(payload, message)


UploadT = TypeVar("UploadT", bound=RecordUpload)
# An item that fails validation becomes an InvalidRecord instead of refusing the whole request.
Batch = Annotated[
    list[Annotated[UploadT, WrapValidator(validate_alone)]], Field(max_length=MAXIMUM_BATCH_SIZE)
]


class UploadRequest(ApiModel):
    workers: Batch[WorkerUpload] = Field(default_factory=list)
    sessions: Batch[SessionUpload] = Field(default_factory=list)
    entries: Batch[EntryUpload] = Field(default_factory=list)
    clock_events: Batch[ClockEventUpload] = Field(default_factory=list)


ValidBatch = Annotated[list[UploadT], Field(max_length=MAXIMUM_BATCH_SIZE)]


class ValidUploadRequest(UploadRequest):
    """A request without an invalid item. It needs no `validate_alone`, and so is faster."""

    workers: ValidBatch[WorkerUpload] = Field(default_factory=list)
    sessions: ValidBatch[SessionUpload] = Field(default_factory=list)
    entries: ValidBatch[EntryUpload] = Field(default_factory=list)
    clock_events: ValidBatch[ClockEventUpload] = Field(default_factory=list)


class UploadResult(TypedDict):
    """`id` is null when the item had no valid id."""

    id: UUID | None
    status: Literal["ok", "error"]
    code: ErrorCode | None
    message: str | None


class UploadResponse(ApiModel):
    """Results are in request order."""

    worker_results: list[UploadResult]
    session_results: list[UploadResult]
    entry_results: list[UploadResult]
    clock_event_results: list[UploadResult]
