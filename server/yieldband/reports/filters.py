from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import ColumnElement, and_

from yieldband.field_types import ApiModel, CalendarDate
from yieldband.reports.tables import entry, summary

OWN_WORKERS = "own"

Grouping = Literal["worker", "contractor", "field", "costCenter", "task", "day"]
EntryKind = Literal["all", "unpriced", "voided"]

IS_SUMMARY_ENTRY = and_(
    entry.c.session_id == summary.c.session_id, entry.c.worker_id == summary.c.worker_id
)


class YieldFilters(ApiModel):
    """Dates are inclusive work dates. `contractorId=own` selects the company's own workers."""

    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    field_id: UUID | None = None
    cost_center_id: UUID | None = None
    task_id: UUID | None = None
    contractor_id: UUID | Literal["own"] | None = None
    worker_id: UUID | None = None

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.date_from and self.date_to and self.date_from > self.date_to:
            raise ValueError("dateFrom must not be after dateTo")
        return self


class EntryFilters(YieldFilters):
    kind: EntryKind = "all"


def build_summary_condition(company_id: UUID, filters: YieldFilters) -> ColumnElement[bool]:
    conditions = [summary.c.company_id == company_id]
    if filters.date_from:
        conditions.append(summary.c.work_date >= filters.date_from)
    if filters.date_to:
        conditions.append(summary.c.work_date <= filters.date_to)
    for name in ("field_id", "cost_center_id", "task_id", "contractor_id", "worker_id"):
        if value := getattr(filters, name):
            conditions.append(summary.c[name] == (None if value == OWN_WORKERS else value))
    return and_(*conditions)


def build_entry_condition(company_id: UUID, filters: EntryFilters) -> ColumnElement[bool]:
    """For entries joined to the summary, whose counts skip the rows with no entry of `kind`."""
    condition = build_summary_condition(company_id, filters)
    match filters.kind:
        case "unpriced":
            return and_(condition, summary.c.unpriced_entry_count > 0, entry.c.status == "active")
        case "voided":
            return and_(condition, summary.c.voided_entry_count > 0, entry.c.status == "voided")
        case "all":
            return condition
