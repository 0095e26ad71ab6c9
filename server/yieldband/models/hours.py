"""What the crew clock records, the shifts paired from it, and the office's corrections."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, false
from sqlmodel import AutoString, Field, SQLModel

from yieldband.field_types import ClockEventKind, EntryStatus
from yieldband.models.base import CompanyRecord, build_choice_constraint


class ClockEvent(CompanyRecord, table=True):
    __tablename__ = "clock_event"
    __table_args__ = (
        Index(None, "worker_id", "work_date"),
        # Finds the events that arrived after their pay period had closed.
        Index(None, "company_id", "received_at"),
        build_choice_constraint("kind", ClockEventKind),
        build_choice_constraint("status", EntryStatus),
    )

    device_id: str
    supervisor_id: UUID = Field(foreign_key="supervisor.id")
    worker_id: UUID = Field(foreign_key="worker.id")
    kind: ClockEventKind = Field(sa_type=AutoString)
    occurred_at: datetime
    # The date of `occurred_at` on the phone, which also dates the phone's sessions.
    work_date: date
    status: EntryStatus = Field(sa_type=AutoString)
    updated_at: datetime
    received_at: datetime


class Shift(SQLModel, table=True):
    """A `hours.pairing.PairedShift`, rewritten whenever nearby events of its worker change."""

    __table_args__ = (Index(None, "company_id", "work_date"), Index(None, "worker_id", "work_date"))

    # The id of its first event.
    id: UUID = Field(primary_key=True)
    company_id: UUID
    worker_id: UUID
    work_date: date
    # A shift that lacks either time has no paid time.
    started_at: datetime | None
    ended_at: datetime | None
    paid_seconds: int
    rest_seconds: int
    meal_seconds: int


class HoursCorrection(CompanyRecord, table=True):
    """The newest correction of a worker's date replaces the time of that date's shifts."""

    __tablename__ = "hours_correction"
    __table_args__ = (Index(None, "company_id", "work_date"), Index(None, "worker_id", "work_date"))

    worker_id: UUID = Field(foreign_key="worker.id")
    work_date: date
    # Null returns the date to the time of its shifts.
    paid_seconds: int | None
    rest_seconds: int
    reason: str
    # True if a merge added up two workers' time, which may overlap or lack an incomplete shift.
    is_merged_sum: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    administrator_id: UUID = Field(foreign_key="administrator.id")
    created_at: datetime
