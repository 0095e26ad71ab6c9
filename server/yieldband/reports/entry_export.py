"""The report's entries as CSV. The quantity and amount columns add up to the report's totals."""

from typing import IO, Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, FromClause, Select, case, cast, func, select, true
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlmodel import Session

from yieldband.master_data.listing import TEXT_COLLATION
from yieldband.models import Company
from yieldband.reports import tables
from yieldband.reports.filters import (
    ENTRY_CONDITIONS,
    IS_COUNTED,
    EntryFilters,
    build_entry_condition,
    build_entry_summary_condition,
)
from yieldband.reports.labels import get_labels
from yieldband.reports.tables import administrator, correction, entry, rate, summary, work_session
from yieldband.spreadsheets import CsvFormat, escape_formulas, write_csv

# Each is the label of a selected column, and a key of `LABELS`.
COLUMN_NAMES = (
    *("day", "worker", "employee_code", "contractor", "field", "costCenter", "task"),
    *("quantity", "unit", "price", "amount", "currency"),
    *("status", "voided_quantity", "void_reason", "source", "gross_weight", "tare"),
    *("excluded_quantity", "correction_reason", "corrected_by"),
    *("supervisor", "captured_at", "group_id", "entry_id"),
)
SORT_COLUMN_NAMES = ("day", "worker", "worker_id", "session_start", "session_id")


def select_escaped(table: FromClause, company_id: UUID, *column_names: str) -> CTE:
    """Materialising escapes each name once, instead of once for every row that refers to it."""
    return (
        select(table.c.id, *(escape_formulas(table.c[name]).label(name) for name in column_names))
        .where(table.c.company_id == company_id)
        .cte()
        .prefix_with("MATERIALIZED")
    )


def select_shared_columns(company_id: UUID, csv_format: CsvFormat) -> Select[*tuple[Any, ...]]:
    """Select, per summary row, the columns that are equal for all its entries."""
    own_workers = get_labels(csv_format.language)["own_workers"]
    worker = select_escaped(tables.worker, company_id, "full_name", "employee_code")
    contractor = select_escaped(tables.contractor, company_id, "name")
    field = select_escaped(tables.field, company_id, "name")
    cost_center = select_escaped(tables.cost_center, company_id, "name")
    task = select_escaped(tables.task, company_id, "name")
    unit = select_escaped(tables.unit, company_id, "name")
    supervisor = select_escaped(tables.supervisor, company_id, "name")
    return (
        select(
            *summary.c["session_id", "worker_id", "currency"],
            summary.c.work_date.label("day"),
            work_session.c.created_at.label("session_start"),
            worker.c.full_name.collate(TEXT_COLLATION).label("worker"),
            worker.c.employee_code,
            func.coalesce(contractor.c.name, own_workers).label("contractor"),
            supervisor.c.name.label("supervisor"),
            field.c.name.label("field"),
            cost_center.c.name.label("costCenter"),
            task.c.name.label("task"),
            unit.c.name.label("unit"),
            csv_format.format_quantity(rate.c.price_per_unit).label("price"),
        )
        .join_from(summary, work_session, work_session.c.id == summary.c.session_id)
        .join(worker, worker.c.id == summary.c.worker_id)
        .outerjoin(supervisor, supervisor.c.id == work_session.c.supervisor_id)
        .join(field, field.c.id == summary.c.field_id)
        .join(cost_center, cost_center.c.id == summary.c.cost_center_id)
        .join(task, task.c.id == summary.c.task_id)
        .join(unit, unit.c.id == summary.c.unit_id)
        .outerjoin(contractor, contractor.c.id == summary.c.contractor_id)
        .outerjoin(rate, rate.c.id == summary.c.rate_id)
    )


def select_correction_text(column: ColumnElement[str]) -> ColumnElement[str]:
    """Few entries have a correction, so the lookup runs for those alone."""
    lookup = (
        select(escape_formulas(column))
        .join_from(correction, administrator)
        .where(correction.c.id == entry.c.correction_id)
    )
    return case((entry.c.correction_id.is_not(None), lookup.scalar_subquery()))


def select_entry_columns(csv_format: CsvFormat) -> Select[*tuple[Any, ...]]:
    labels = get_labels(csv_format.language)
    is_voided = ENTRY_CONDITIONS["voided"]
    columns: dict[str, ColumnElement[Any]] = {
        "quantity": csv_format.format_quantity(case((IS_COUNTED, entry.c.quantity))),
        "amount": csv_format.format_decimal(case((IS_COUNTED, entry.c.payable_amount))),
        "status": case(
            (entry.c.is_excluded, labels["excluded"]),
            (is_voided, labels["voided"]),
            (entry.c.payable_amount.is_(None), labels["unpriced"]),
            else_=labels["active"],
        ),
        "voided_quantity": csv_format.format_quantity(case((is_voided, entry.c.quantity))),
        "void_reason": escape_formulas(entry.c.void_reason),
        "source": case(
            (entry.c.device_id.is_(None), labels["office"]),
            (entry.c.source == "scale", labels["scale"]),
            else_=labels["manual"],
        ),
        "excluded_quantity": csv_format.format_quantity(
            case((entry.c.is_excluded, entry.c.quantity))
        ),
        "correction_reason": select_correction_text(correction.c.reason),
        "corrected_by": select_correction_text(administrator.c.name),
        "gross_weight": csv_format.format_quantity(entry.c.gross_weight),
        "tare": csv_format.format_quantity(entry.c.tare),
        # The cast converts to the transaction's time zone.
        "captured_at": cast(entry.c.captured_at, TIMESTAMP(precision=0)),
        "group_id": entry.c.group_id,
        "entry_id": entry.c.id,
    }
    return select(*(column.label(name) for name, column in columns.items()))


def select_entries(
    company_id: UUID, filters: EntryFilters, csv_format: CsvFormat
) -> Select[*tuple[Any, ...]]:
    """Join and sort the summary rows, then look up each one's entries: no step sorts them all."""
    shared = (
        select_shared_columns(company_id, csv_format)
        .where(build_entry_summary_condition(company_id, filters))
        .order_by(*SORT_COLUMN_NAMES)
        .subquery()
    )
    entries = (
        select_entry_columns(csv_format)
        .where(build_entry_condition(shared, filters))
        .order_by(entry.c.captured_at)
        .lateral()
    )
    columns = {**shared.c, **entries.c}
    return (
        select(*(columns[name] for name in COLUMN_NAMES))
        .join_from(shared, entries, true())
        .order_by(*shared.c[SORT_COLUMN_NAMES])
    )


def write_entries(
    session: Session,
    file: IO[bytes],
    company: Company,
    filters: EntryFilters,
    csv_format: CsvFormat,
) -> None:
    rows = select_entries(company.id, filters, csv_format)
    labels = get_labels(csv_format.language)
    session.connection().execute(select(func.set_config("TimeZone", company.time_zone, True)))
    # Each summary row's entries are looked up once, so caching the lookups would only cost time.
    session.connection().execute(select(func.set_config("enable_memoize", "off", True)))
    write_csv(session, file, [labels[name] for name in COLUMN_NAMES], rows, csv_format)
