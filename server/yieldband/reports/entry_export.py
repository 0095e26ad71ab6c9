"""The report's entries as CSV. The quantity and amount columns add up to the report's totals."""

from typing import IO, Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, FromClause, case, cast, func, select
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlmodel import Session

from yieldband.models import Company
from yieldband.reports import tables
from yieldband.reports.filters import IS_SUMMARY_ENTRY, EntryFilters, build_entry_condition
from yieldband.reports.labels import get_labels
from yieldband.reports.tables import entry, rate, summary, work_session
from yieldband.spreadsheets import CsvFormat, escape_formulas, write_csv


def select_escaped(table: FromClause, company_id: UUID, *column_names: str) -> CTE:
    """Materialising escapes each name once, instead of once for every exported row."""
    return (
        select(table.c.id, *(escape_formulas(table.c[name]).label(name) for name in column_names))
        .where(table.c.company_id == company_id)
        .cte()
        .prefix_with("MATERIALIZED")
    )


def build_entry_columns(csv_format: CsvFormat) -> dict[str, ColumnElement[Any]]:
    labels = get_labels(csv_format.language)
    is_voided = entry.c.status == "voided"

    def format_weight(number: ColumnElement[Any]) -> ColumnElement[Any]:
        return csv_format.format_decimal(func.trim_scale(number))

    return {
        "quantity": format_weight(case((~is_voided, entry.c.quantity))),
        "price": format_weight(rate.c.price_per_unit),
        "amount": csv_format.format_decimal(case((~is_voided, entry.c.payable_amount))),
        "currency": entry.c.currency,
        "status": case(
            (is_voided, labels["voided"]),
            (entry.c.payable_amount.is_(None), labels["unpriced"]),
            else_=labels["active"],
        ),
        "voided_quantity": format_weight(case((is_voided, entry.c.quantity))),
        "void_reason": escape_formulas(entry.c.void_reason),
        "source": case((entry.c.source == "scale", labels["scale"]), else_=labels["manual"]),
        "gross_weight": format_weight(entry.c.gross_weight),
        "tare": format_weight(entry.c.tare),
        # The cast converts to the transaction's time zone.
        "captured_at": cast(entry.c.captured_at, TIMESTAMP(precision=0)),
        "group_id": entry.c.group_id,
        "entry_id": entry.c.id,
    }


def write_entries(
    session: Session,
    file: IO[bytes],
    company: Company,
    filters: EntryFilters,
    csv_format: CsvFormat,
) -> None:
    labels = get_labels(csv_format.language)
    worker = select_escaped(tables.worker, company.id, "full_name", "employee_code")
    contractor = select_escaped(tables.contractor, company.id, "name")
    field = select_escaped(tables.field, company.id, "name")
    cost_center = select_escaped(tables.cost_center, company.id, "name")
    task = select_escaped(tables.task, company.id, "name")
    unit = select_escaped(tables.unit, company.id, "name")
    supervisor = select_escaped(tables.supervisor, company.id, "name")
    columns = {
        "day": summary.c.work_date,
        "worker": worker.c.full_name,
        "employee_code": worker.c.employee_code,
        "contractor": func.coalesce(contractor.c.name, labels["own_workers"]),
        "supervisor": supervisor.c.name,
        "field": field.c.name,
        "costCenter": cost_center.c.name,
        "task": task.c.name,
        "unit": unit.c.name,
        **build_entry_columns(csv_format),
    }
    rows = (
        select(*columns.values())
        .join_from(summary, entry, IS_SUMMARY_ENTRY)
        .join(work_session, work_session.c.id == summary.c.session_id)
        .join(worker, worker.c.id == summary.c.worker_id)
        .join(supervisor, supervisor.c.id == work_session.c.supervisor_id)
        .join(field, field.c.id == summary.c.field_id)
        .join(cost_center, cost_center.c.id == summary.c.cost_center_id)
        .join(task, task.c.id == summary.c.task_id)
        .join(unit, unit.c.id == summary.c.unit_id)
        .outerjoin(contractor, contractor.c.id == summary.c.contractor_id)
        .outerjoin(rate, rate.c.id == summary.c.rate_id)
        .where(build_entry_condition(company.id, filters))
        .order_by(summary.c.work_date, entry.c.captured_at)
    )
    session.connection().execute(select(func.set_config("TimeZone", company.time_zone, True)))
    write_csv(session, file, [labels[key] for key in columns], rows, csv_format)
