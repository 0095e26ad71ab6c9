"""Totals, from the summary table alone. Units and currencies are never added together."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func, select
from sqlmodel import Session

from yieldband.master_data.listing import TEXT_COLLATION
from yieldband.reports.filters import Grouping, YieldFilters, build_summary_condition
from yieldband.reports.schemas import ReportGroup, ReportUnit, YieldReport, YieldTotals
from yieldband.reports.tables import contractor, cost_center, field, summary, task, unit, worker

KEY_COLUMNS: dict[Grouping, ColumnElement[Any]] = {
    "worker": summary.c.worker_id,
    "contractor": summary.c.contractor_id,
    "field": summary.c.field_id,
    "costCenter": summary.c.cost_center_id,
    "task": summary.c.task_id,
    "day": summary.c.work_date,
}
NAME_COLUMNS = {
    "worker": worker.c.full_name,
    "contractor": contractor.c.name,
    "field": field.c.name,
    "costCenter": cost_center.c.name,
    "task": task.c.name,
}
SUMMED_COLUMNS = (
    *("entry_count", "unpriced_entry_count", "voided_entry_count", "excluded_entry_count"),
    *("quantity", "amount"),
)
ZERO = Decimal(0)


class Subtotal(NamedTuple):
    """A row of `select_subtotals`. Its attributes are read ten times faster than a Row's."""

    key: str | None
    unit_id: str
    currency: str | None
    entry_count: int
    unpriced_entry_count: int
    voided_entry_count: int
    excluded_entry_count: int
    quantity: Decimal
    amount: Decimal
    name: str | None
    contractor_name: str | None = None


def select_subtotals(
    company_id: UUID, filters: YieldFilters, grouping: Grouping
) -> Select[*tuple[Any, ...]]:
    """Select one row per group, unit and currency, and for a worker also per contractor."""
    dimensions = [KEY_COLUMNS[grouping].label("key"), summary.c.unit_id, summary.c.currency]
    if grouping == "worker":
        dimensions.append(summary.c.contractor_id)
    sums = (
        select(*dimensions, *(func.sum(summary.c[name]).label(name) for name in SUMMED_COLUMNS))
        .where(build_summary_condition(company_id, filters))
        .group_by(*dimensions)
        .subquery()
    )
    ids = (cast(sums.c[name], Text).label(name) for name in ("key", "unit_id"))
    subtotals = select(*ids, *sums.c["currency", *SUMMED_COLUMNS])
    if grouping == "day":
        return subtotals.add_columns(cast(sums.c.key, Text).label("name"))

    name = NAME_COLUMNS[grouping]
    subtotals = subtotals.add_columns(name.collate(TEXT_COLLATION).label("name")).outerjoin_from(
        sums, name.table, name.table.c.id == sums.c.key
    )
    if grouping == "worker":
        subtotals = subtotals.add_columns(contractor.c.name.label("contractor_name")).outerjoin(
            contractor, contractor.c.id == sums.c.contractor_id
        )
    return subtotals


def add_subtotals(rows: Sequence[Subtotal]) -> YieldTotals:
    entry_count = unpriced_entry_count = voided_entry_count = excluded_entry_count = 0
    amounts: dict[str, Decimal] = {}
    quantities: dict[str, Decimal] = {}
    for row in rows:
        entry_count += row.entry_count
        unpriced_entry_count += row.unpriced_entry_count
        voided_entry_count += row.voided_entry_count
        excluded_entry_count += row.excluded_entry_count
        if row.entry_count > 0:
            quantities[row.unit_id] = quantities.get(row.unit_id, ZERO) + row.quantity
            if row.currency is not None:
                amounts[row.currency] = amounts.get(row.currency, ZERO) + row.amount
    return {
        "entry_count": entry_count,
        "unpriced_entry_count": unpriced_entry_count,
        "voided_entry_count": voided_entry_count,
        "excluded_entry_count": excluded_entry_count,
        "amounts": [{"currency": key, "amount": amounts[key]} for key in sorted(amounts)],
        "quantities": [{"unit_id": key, "quantity": total} for key, total in quantities.items()],
    }


def build_group(rows: Sequence[Subtotal], grouping: Grouping) -> ReportGroup:
    contractor_names = [row.contractor_name for row in rows] if grouping == "worker" else []
    return {
        "key": rows[0].key,
        "name": rows[0].name,
        "contractor_names": list(dict.fromkeys(contractor_names)),
        **add_subtotals(rows),
    }


def list_units(session: Session, unit_ids: list[str]) -> list[ReportUnit]:
    statement = select(unit).where(unit.c.id.in_(map(UUID, unit_ids))).order_by(unit.c.name)
    return [ReportUnit.model_validate(row) for row in session.connection().execute(statement)]


def build_report(
    session: Session, company_id: UUID, filters: YieldFilters, grouping: Grouping
) -> YieldReport:
    statement = select_subtotals(company_id, filters, grouping).order_by("name", "key")
    rows = [Subtotal(*row) for row in session.connection().execute(statement).all()]
    totals = add_subtotals(rows)
    return YieldReport.model_construct(
        totals=totals,
        groups=[
            build_group(list(group), grouping) for _, group in groupby(rows, attrgetter("key"))
        ],
        units=list_units(session, [item["unit_id"] for item in totals["quantities"]]),
    )
