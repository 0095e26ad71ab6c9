"""The report's groups as CSV, with a column for each unit and currency as on the screen."""

from typing import IO, Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlmodel import Session

from yieldband.reports.filters import Grouping, YieldFilters
from yieldband.reports.labels import get_labels
from yieldband.reports.totals import build_report, select_subtotals
from yieldband.spreadsheets import CsvFormat, escape_formulas, write_csv


def write_groups(
    session: Session,
    file: IO[bytes],
    company_id: UUID,
    filters: YieldFilters,
    grouping: Grouping,
    csv_format: CsvFormat,
) -> None:
    labels = get_labels(csv_format.language)
    report = build_report(session, company_id, filters, grouping)
    subtotals = select_subtotals(company_id, filters, grouping).subquery().c

    name = func.coalesce(subtotals.name, labels["own_workers"])
    columns: list[tuple[str, ColumnElement[Any]]] = [(labels[grouping], escape_formulas(name))]
    if grouping == "worker":
        contractor_name = func.coalesce(subtotals.contractor_name, labels["own_workers"])
        contractor_names = func.string_agg(contractor_name.distinct(), ", ")
        columns.append((labels["contractor"], escape_formulas(contractor_names)))
    for key in ("entry_count", "unpriced_entry_count"):
        columns.append((labels[key], func.sum(subtotals[key])))
    for unit in report.units:
        quantity = func.sum(subtotals.quantity).filter(subtotals.unit_id == str(unit.id))
        columns.append((f"{labels['yield']} ({unit.name})", csv_format.format_quantity(quantity)))
    for currency in (total["currency"] for total in report.totals["amounts"]):
        amount = func.sum(subtotals.amount).filter(subtotals.currency == currency)
        columns.append((f"{labels['amount']} ({currency})", csv_format.format_decimal(amount)))

    rows = (
        select(*(column for _, column in columns))
        .group_by(subtotals.name, subtotals["key"])
        .order_by(subtotals.name, subtotals["key"])
    )
    write_csv(session, file, [heading for heading, _ in columns], rows, csv_format)
