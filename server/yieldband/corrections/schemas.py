from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from yieldband.field_types import (
    ApiModel,
    CalendarDate,
    CorrectionKind,
    Quantity,
    Timestamp,
    constrain_text,
)

MAXIMUM_ENTRY_COUNT = 10_000
MAXIMUM_TALLY_ROW_COUNT = 1_000


class CorrectionRequest(ApiModel):
    """The client chooses `requestId`. Repeating a request with the same one changes nothing."""

    request_id: UUID
    reason: Annotated[str, constrain_text(max_length=200)]


class SelectionRequest(CorrectionRequest):
    entry_ids: list[UUID] = Field(min_length=1, max_length=MAXIMUM_ENTRY_COUNT)


class OfficeEntry(ApiModel):
    worker_id: UUID
    date: CalendarDate
    field_id: UUID
    cost_center_id: UUID
    task_id: UUID
    quantity: Quantity


class AdditionRequest(CorrectionRequest):
    entries: list[OfficeEntry] = Field(min_length=1, max_length=MAXIMUM_TALLY_ROW_COUNT)


class EntryChanges(ApiModel):
    """Each replacement keeps its entry's value of a field that is left out."""

    worker_id: UUID | None = None
    date: CalendarDate | None = None
    field_id: UUID | None = None
    cost_center_id: UUID | None = None
    task_id: UUID | None = None
    quantity: Quantity | None = None

    def get_values(self) -> dict[str, object]:
        return self.model_dump(by_alias=False, exclude_none=True)

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if not self.get_values():
            raise ValueError("expected at least one change")
        return self


class ReplacementRequest(SelectionRequest):
    changes: EntryChanges


class SavedCorrection(ApiModel):
    id: UUID


class CorrectionDetail(ApiModel):
    kind: CorrectionKind
    reason: str
    administrator_name: str
    created_at: Timestamp
    entry_count: int
    # Its entries that no later correction has changed.
    counted_entry_ids: list[UUID]
    excluded_entry_ids: list[UUID]
