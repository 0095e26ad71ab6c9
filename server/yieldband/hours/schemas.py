from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from yieldband.field_types import (
    ApiModel,
    CalendarDate,
    ClockEventKind,
    EntryStatus,
    SearchText,
    Timestamp,
    constrain_text,
)
from yieldband.master_data.listing import MAXIMUM_PAGE_SIZE, PageParameters, RecordList

SECONDS_PER_DAY = 24 * 60 * 60


class HoursFilter(PageParameters):
    date_from: CalendarDate
    date_to: CalendarDate
    worker_id: UUID | None = None
    search: SearchText = ""
    incomplete: bool = Field(default=False, description="Only days with `isIncomplete`.")


class ShiftPublic(ApiModel):
    started_at: Timestamp | None
    ended_at: Timestamp | None
    paid_seconds: int
    rest_seconds: int
    meal_seconds: int


class HoursCorrectionPublic(ApiModel):
    paid_seconds: int | None
    rest_seconds: int
    reason: str
    administrator_name: str
    created_at: Timestamp


class WorkedDay(ApiModel):
    """`paidSeconds` and `restSeconds` are what pay uses: the correction's, or else the shifts'."""

    worker_id: UUID
    worker_name: str
    employee_code: str | None
    work_date: date
    paid_seconds: int
    rest_seconds: int
    is_corrected: bool
    is_incomplete: bool
    shifts: list[ShiftPublic]


class WorkedDayList(RecordList[WorkedDay]):
    paid_seconds: int
    worker_count: int
    incomplete_count: int


class ClockEventPublic(ApiModel):
    id: UUID
    kind: ClockEventKind
    occurred_at: Timestamp
    status: EntryStatus
    supervisor_name: str


class WorkedDayHistory(ApiModel):
    events: list[ClockEventPublic]
    # Newest first.
    corrections: list[HoursCorrectionPublic]


class CorrectedDay(ApiModel):
    """`paidSeconds` includes `restSeconds`. Null returns the date to its clocked time."""

    worker_id: UUID
    work_date: CalendarDate
    paid_seconds: int | None = Field(ge=0, le=SECONDS_PER_DAY)
    rest_seconds: int = Field(default=0, ge=0)

    @model_validator(mode="after")
    def check_rest(self) -> Self:
        if self.rest_seconds > (self.paid_seconds or 0):
            raise ValueError("restSeconds must not exceed paidSeconds")
        return self


class HoursCorrectionRequest(ApiModel):
    days: list[CorrectedDay] = Field(min_length=1, max_length=MAXIMUM_PAGE_SIZE)
    reason: Annotated[str, constrain_text(max_length=200)]
