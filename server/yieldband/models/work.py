"""What phones record, and the totals kept from it."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, false, text
from sqlmodel import AutoString, Field, SQLModel

from yieldband.field_types import EntrySource, EntryStatus, IdentificationMethod, SessionStatus
from yieldband.models.base import CompanyRecord, build_choice_constraint


class WorkSession(CompanyRecord, table=True):
    """Its supervisor, field, cost centre, task and date never change; entries move instead."""

    __tablename__ = "work_session"
    __table_args__ = (
        Index(None, "company_id", "date"),
        build_choice_constraint("status", SessionStatus),
    )

    # Both are null in a session that holds the office's own entries.
    device_id: str | None
    supervisor_id: UUID | None = Field(foreign_key="supervisor.id")
    field_id: UUID = Field(foreign_key="field.id")
    cost_center_id: UUID = Field(foreign_key="cost_center.id")
    task_id: UUID = Field(foreign_key="task.id")
    contractor_filter: UUID | None = Field(default=None, foreign_key="contractor.id")
    all_crews: bool = False
    date: dt.date
    status: SessionStatus = Field(sa_type=AutoString)
    created_at: dt.datetime
    closed_at: dt.datetime | None = None
    updated_at: dt.datetime


class EntryContent(SQLModel):
    """The columns that an edit on the phone can change, and that the history therefore keeps."""

    session_id: UUID = Field(foreign_key="work_session.id")
    worker_id: UUID = Field(foreign_key="worker.id")
    task_id: UUID
    quantity: Decimal = Field(max_digits=8, decimal_places=3)
    status: EntryStatus = Field(sa_type=AutoString)
    void_reason: str | None = None
    # The phone's price, stored as sent. No total uses it.
    rate_id: UUID | None = None
    amount: Decimal | None = Field(default=None, max_digits=15, decimal_places=2)
    received_at: dt.datetime


class YieldEntry(EntryContent, table=True):
    """Only session and worker have foreign keys, for speed; the upload checks the other ids."""

    __tablename__ = "yield_entry"
    __table_args__ = (
        Index(None, "session_id", "worker_id"),
        Index(None, "group_id", postgresql_where=text("group_id IS NOT NULL")),
        # Finds the few edited entries of a pay period for the review list.
        Index(None, "session_id", postgresql_where=text("original_quantity IS NOT NULL")),
        build_choice_constraint("status", EntryStatus),
        build_choice_constraint("source", EntrySource),
    )

    id: UUID = Field(primary_key=True)
    company_id: UUID
    # Null for the office's own entries, which no upload can therefore change.
    device_id: str | None
    unit_id: UUID
    source: EntrySource = Field(sa_type=AutoString)
    gross_weight: Decimal | None = Field(default=None, max_digits=12, decimal_places=3)
    tare: Decimal | None = Field(default=None, max_digits=12, decimal_places=3)
    scale_device_id: str | None = None
    group_id: UUID | None = None
    original_quantity: Decimal | None = Field(default=None, max_digits=8, decimal_places=3)
    identification_method: IdentificationMethod | None = Field(default=None, sa_type=AutoString)
    tag_value: str | None = None
    captured_at: dt.datetime
    updated_at: dt.datetime
    # The server's price, from the worker's contractor and the rates of the work date.
    contractor_id: UUID | None = None
    payable_rate_id: UUID | None = None
    payable_amount: Decimal | None = Field(default=None, max_digits=15, decimal_places=2)
    currency: str | None = None
    # The office's columns, which an upload leaves as they are. An excluded entry is in no total.
    is_excluded: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # The latest correction that added, excluded or restored the entry.
    correction_id: UUID | None = None


class YieldEntryVersion(EntryContent, table=True):
    """A version of an entry that a newer upload replaced."""

    __tablename__ = "yield_entry_version"

    entry_id: UUID = Field(foreign_key="yield_entry.id", primary_key=True)
    updated_at: dt.datetime = Field(primary_key=True)


def build_partial_date_index(kind: str, condition: str) -> Index:
    """Lets a page of a rare kind of entry skip the summary rows that have none."""
    return Index(
        f"yield_summary_{kind}_idx", "company_id", "work_date", postgresql_where=text(condition)
    )


class YieldSummary(SQLModel, table=True):
    """The totals of one worker in one session, with every column that a report filters by.

    Those entries share a task, field, date and contractor, hence one rate and one currency.
    Excluded entries count in `excluded_entry_count` alone, and other voided entries in
    `voided_entry_count` alone. A row whose entries all moved elsewhere is deleted.
    """

    __tablename__ = "yield_summary"
    __table_args__ = (
        Index(None, "company_id", "work_date"),
        Index(None, "worker_id"),
        build_partial_date_index("unpriced", "unpriced_entry_count > 0"),
        build_partial_date_index("voided", "voided_entry_count > 0"),
        build_partial_date_index("corrected", "excluded_entry_count > 0 OR is_office_session"),
    )

    session_id: UUID = Field(primary_key=True)
    worker_id: UUID = Field(primary_key=True)
    company_id: UUID
    work_date: dt.date
    field_id: UUID
    cost_center_id: UUID
    task_id: UUID
    unit_id: UUID
    contractor_id: UUID | None
    is_office_session: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    # These three are null, and `amount` is 0, when no rate applies.
    rate_id: UUID | None
    price_per_unit: Decimal | None = Field(max_digits=12, decimal_places=4)
    currency: str | None
    entry_count: int
    unpriced_entry_count: int
    voided_entry_count: int
    excluded_entry_count: int = Field(default=0, sa_column_kwargs={"server_default": "0"})
    quantity: Decimal = Field(max_digits=18, decimal_places=3)
    amount: Decimal = Field(max_digits=24, decimal_places=2)
