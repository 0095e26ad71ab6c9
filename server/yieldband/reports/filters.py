from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import ColumnElement, FromClause, and_, exists, select, true, tuple_

from yieldband.field_types import ApiModel, CalendarDate, Name
from yieldband.reports.tables import correction_item, entry, summary, work_session

OWN_WORKERS = "own"
IS_COUNTED = (entry.c.status == "active") & ~entry.c.is_excluded

Grouping = Literal["worker", "contractor", "field", "costCenter", "task", "day"]
EntryKind = Literal["all", "unpriced", "voided", "counted", "corrected"]

SUMMARY_CONDITIONS: dict[EntryKind, ColumnElement[bool]] = {
    "all": true(),
    "unpriced": summary.c.unpriced_entry_count > 0,
    "voided": summary.c.voided_entry_count > 0,
    "counted": summary.c.entry_count > 0,
    "corrected": (summary.c.excluded_entry_count > 0) | summary.c.is_office_session,
}
# The entries of one summary row share their rate, so all its counted entries are unpriced or none.
ENTRY_CONDITIONS: dict[EntryKind, ColumnElement[bool]] = {
    "all": true(),
    "unpriced": IS_COUNTED,
    "voided": (entry.c.status == "voided") & ~entry.c.is_excluded,
    "counted": IS_COUNTED,
    "corrected": entry.c.is_excluded | entry.c.device_id.is_(None),
}


class YieldFilters(ApiModel):
    """Dates are inclusive work dates. `contractorId=own` selects the company's own workers."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    field_id: UUID | None = None
    cost_center_id: UUID | None = None
    task_id: UUID | None = None
    contractor_id: UUID | Literal["own"] | None = None
    worker_id: UUID | None = None
    device_id: Name | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.date_from and self.date_to and self.date_from > self.date_to:
            raise ValueError("dateFrom must not be after dateTo")
        return self


class EntryFilters(YieldFilters):
    kind: EntryKind = "all"
    correction_id: UUID | None = None


def build_summary_condition(
    company_id: UUID, filters: YieldFilters, kind: EntryKind = "all"
) -> ColumnElement[bool]:
    """Select the summary rows that match `filters` and have an entry of `kind`."""
    conditions = [summary.c.company_id == company_id, SUMMARY_CONDITIONS[kind]]
    if filters.date_from:
        conditions.append(summary.c.work_date >= filters.date_from)
    if filters.date_to:
        conditions.append(summary.c.work_date <= filters.date_to)
    for name in ("field_id", "cost_center_id", "task_id", "contractor_id", "worker_id"):
        if value := getattr(filters, name):
            conditions.append(summary.c[name] == (None if value == OWN_WORKERS else value))
    if filters.device_id:
        device_sessions = select(work_session.c.id).where(
            work_session.c.company_id == company_id, work_session.c.device_id == filters.device_id
        )
        conditions.append(summary.c.session_id.in_(device_sessions.correlate(None)))
    return and_(*conditions)


def build_entry_summary_condition(company_id: UUID, filters: EntryFilters) -> ColumnElement[bool]:
    """Select the summary rows that hold an entry which matches `filters`."""
    condition = build_summary_condition(company_id, filters, filters.kind)
    if filters.correction_id:
        condition &= tuple_(summary.c.session_id, summary.c.worker_id).in_(
            select(entry.c.session_id, entry.c.worker_id)
            .join_from(correction_item, entry, entry.c.id == correction_item.c.entry_id)
            .where(
                correction_item.c.company_id == company_id,
                correction_item.c.correction_id == filters.correction_id,
            )
            .correlate(None)
        )
    return condition


def build_entry_condition(summary_rows: FromClause, filters: EntryFilters) -> ColumnElement[bool]:
    """Select the entries that match `filters` and belong to a row of `summary_rows`."""
    condition = and_(
        entry.c.session_id == summary_rows.c.session_id,
        entry.c.worker_id == summary_rows.c.worker_id,
        ENTRY_CONDITIONS[filters.kind],
    )
    if filters.correction_id:
        condition &= exists().where(
            correction_item.c.entry_id == entry.c.id,
            correction_item.c.correction_id == filters.correction_id,
        )
    return condition
