import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from yieldband.field_types import ApiModel, CalendarDate, Code, DecimalString, Note, Timestamp
from yieldband.master_data.listing import MAXIMUM_PAGE_SIZE, PageParameters

# In the order of the review list.
ExceptionKind = Literal[
    "handEnteredDuplicate",
    "changedAfterCorrection",
    "unsyncedDevice",
    "noRate",
    "missingClockOut",
    "longBreak",
    "longShift",
    "mergedHours",
    "yieldWithoutHours",
    "twoDevices",
    "movedTag",
    "editedWeight",
    "wrongClock",
]
ExceptionKeys = Annotated[list[Code], Field(min_length=1, max_length=MAXIMUM_PAGE_SIZE)]


class ReviewedDates(ApiModel):
    """Inclusive work dates."""

    date_from: CalendarDate
    date_to: CalendarDate


class ExceptionQuery(ReviewedDates, PageParameters):
    kind: ExceptionKind
    accepted: bool = False


class AcceptanceRequest(ReviewedDates):
    """Without `keys`, it accepts every open exception of `kind`.

    It is refused unless it accepts exactly `expectedCount`, so none is accepted unseen.
    """

    kind: ExceptionKind
    keys: ExceptionKeys | None = None
    expected_count: int
    note: Note | None = None


class ReopeningRequest(ApiModel):
    keys: ExceptionKeys


class ExceptionCount(ApiModel):
    kind: ExceptionKind
    open_count: int
    accepted_count: int
    blocks_closing: bool


class PayrollException(ApiModel):
    """A field that says nothing about the exception's kind is null."""

    key: str
    kind: ExceptionKind
    date: dt.date | None
    worker_id: UUID | None
    worker_name: str | None
    task_id: UUID | None
    task_name: str | None
    unit_name: str | None
    unit_decimals: int | None
    device_id: str | None
    device_short_id: str | None
    supervisor_name: str | None
    entry_id: UUID | None
    entry_count: int | None
    lacks_clock_in: bool | None
    is_voided: bool | None
    occurred_at: Timestamp | None
    quantity: DecimalString | None
    # What `quantity` conflicts with: the office's quantity, or the weight before its edit.
    other_quantity: DecimalString | None
    # The holder of a moved tag.
    other_worker_name: str | None
    # The interval between two entries, the length of a break, shift or day, or a clock's offset.
    seconds: int | None
    accepted_by: str | None
    accepted_at: Timestamp | None
    note: str | None
