"""The payroll export: one row per worker, contractor and currency."""

from collections.abc import Sequence
from decimal import Decimal
from typing import IO

from sqlalchemy import ARRAY, Text, cast, func, select
from sqlmodel import Session

from yieldband.field_types import Language
from yieldband.models import PayPeriod
from yieldband.payroll.lines import SECONDS_PER_HOUR, round_amount
from yieldband.payroll.schemas import WorkerPay
from yieldband.reports.labels import get_labels
from yieldband.spreadsheets import CsvFormat, escape_formulas, write_csv
from yieldband.workbooks import (
    DATE_FORMAT,
    DECIMAL_FORMAT,
    TEXT_FORMAT,
    CellValue,
    WorkbookColumn,
    WorkbookResponse,
    build_workbook_response,
)

HOUR_COLUMNS = {
    "paid_hours": "paid_seconds",
    "rest_hours": "rest_seconds",
    "retroactive_hours": "retroactive_seconds",
}
AMOUNT_COLUMNS = (
    "piece_pay",
    "minimum_wage_adjustment",
    "rest_pay",
    "extra_pay",
    "retroactive_adjustment",
    "pay",
)
FORMAT_BY_COLUMN = {
    **dict.fromkeys(("employee_code", "worker", "national_id", "contractor"), TEXT_FORMAT),
    **dict.fromkeys(("date_from", "date_to"), DATE_FORMAT),
    **dict.fromkeys((*HOUR_COLUMNS, *AMOUNT_COLUMNS), DECIMAL_FORMAT),
    "currency": TEXT_FORMAT,
}
NAME_COLUMN_WIDTH = 30
MINIMUM_COLUMN_WIDTH = 14


def build_cells(row: WorkerPay, period: PayPeriod, labels: dict[str, str]) -> list[CellValue]:
    """Return the values in the order of FORMAT_BY_COLUMN."""
    return [
        row.employee_code,
        row.worker_name,
        row.national_id,
        row.contractor_name or labels["own_workers"],
        period.date_from,
        period.date_to,
        *(
            round_amount(Decimal(getattr(row, name)) / SECONDS_PER_HOUR)
            for name in HOUR_COLUMNS.values()
        ),
        *(getattr(row, name) for name in AMOUNT_COLUMNS),
        row.currency,
    ]


def get_file_stem(period: PayPeriod) -> str:
    """An open period's file is marked, because its amounts can still change."""
    suffix = "" if period.closed_at else "_draft"
    return f"payroll_{period.date_from}_{period.date_to}{suffix}"


def write_payroll_csv(
    session: Session,
    file: IO[bytes],
    period: PayPeriod,
    rows: Sequence[WorkerPay],
    csv_format: CsvFormat,
) -> None:
    """The rows pass through PostgreSQL, which escapes and formats every other CSV export too."""
    labels = get_labels(csv_format.language)
    cells = [build_cells(row, period, labels) for row in rows]
    columns = []
    for index, cell_format in enumerate(FORMAT_BY_COLUMN.values()):
        texts = [None if row[index] is None else str(row[index]) for row in cells]
        column = func.unnest(cast(texts, ARRAY(Text)))
        is_number = cell_format == DECIMAL_FORMAT
        columns.append(csv_format.format_decimal(column) if is_number else escape_formulas(column))
    headings = [labels[name] for name in FORMAT_BY_COLUMN]
    write_csv(session, file, headings, select(*columns), csv_format)


def build_payroll_workbook(
    period: PayPeriod, rows: Sequence[WorkerPay], language: Language
) -> WorkbookResponse:
    labels = get_labels(language)
    columns = [
        WorkbookColumn(
            labels[name],
            NAME_COLUMN_WIDTH
            if name in ("worker", "contractor")
            else max(len(labels[name]) + 2, MINIMUM_COLUMN_WIDTH),
            cell_format,
        )
        for name, cell_format in FORMAT_BY_COLUMN.items()
    ]
    cells = (build_cells(row, period, labels) for row in rows)
    file_name = f"{get_file_stem(period)}.xlsx"
    return build_workbook_response(labels["payroll"], columns, cells, file_name)
