from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from yieldband.field_types import ApiModel, CalendarDate, Name, TagKind, TagValue, Timestamp
from yieldband.master_data.listing import RecordList
from yieldband.master_data.public_schemas import WorkerPublic
from yieldband.master_data.requests import (
    OptionalCode,
    RecordUpdate,
    convert_blank_to_none,
    make_fields_optional,
)

OptionalTagValue = Annotated[TagValue | None, BeforeValidator(convert_blank_to_none)]


ContractorFilter = UUID | Literal["own"]

MAXIMUM_SELECTION_SIZE = 20_000


class WorkerCreate(ApiModel):
    """A tag that another worker has is moved only when `expectedHolderId` names that worker."""

    full_name: Name
    national_id: OptionalCode = None
    employee_code: OptionalCode = None
    contractor_id: UUID | None = None
    nfc_uid: OptionalTagValue = None
    qr_code: OptionalTagValue = None
    expected_holder_id: UUID | None = None
    active: bool = True


@make_fields_optional
class WorkerUpdate(WorkerCreate, RecordUpdate):
    """A change of `contractorId` applies from `contractorValidFrom`, today by default."""

    contractor_valid_from: CalendarDate | None = None


class WorkerDetail(WorkerPublic):
    """`addedByName` and `addedAt` are set for a worker who was added in the field."""

    contractor_name: str | None
    added_by_name: str | None
    added_at: Timestamp | None


class WorkerFilters(ApiModel):
    contractor_id: ContractorFilter | None = None
    missing_tag: Literal["nfc", "qr", "both"] | None = None
    provisional: bool | None = Field(default=None, description="Added in the field, unreviewed.")


class ContractorPeriod(ApiModel):
    valid_from: date | None = Field(description="Null for the first contractor.")
    contractor_name: str | None


class TagEvent(ApiModel):
    """A null `workerId` is a retired tag, and a null `previousWorkerId` a free one."""

    id: UUID
    kind: TagKind
    value: str
    worker_id: UUID | None
    worker_name: str | None
    previous_worker_id: UUID | None
    previous_worker_name: str | None
    author_name: str | None
    linked_at: Timestamp


class WorkerHistory(ApiModel):
    """Both lists are newest first."""

    contractors: list[ContractorPeriod]
    tags: list[TagEvent]


class CardSelection(ApiModel):
    """The active workers that match every given filter."""

    worker_ids: list[UUID] | None = Field(default=None, max_length=MAXIMUM_SELECTION_SIZE)
    import_id: UUID | None = Field(default=None, description="The workers that this import added.")
    contractor_id: ContractorFilter | None = None


class CardBatch(RecordList[WorkerDetail]):
    """`items` and `totalCount` cover the selected workers who have a card."""

    missing_card_count: int


class IssuedCards(ApiModel):
    issued_count: int


class CardReplacement(ApiModel):
    updated_at: Timestamp
