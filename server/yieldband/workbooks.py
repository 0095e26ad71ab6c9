"""XLSX downloads."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import NamedTuple

from fastapi import Response

TEXT_FORMAT = "@"
DECIMAL_FORMAT = "#,##0.00"
DATE_FORMAT = "yyyy-mm-dd"

CellValue = str | Decimal | date | None


class WorkbookColumn(NamedTuple):
    heading: str
    width: int
    number_format: str = TEXT_FORMAT


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def build_workbook_response(
    sheet_name: str,
    columns: Sequence[WorkbookColumn],
    rows: Iterable[Sequence[CellValue]],
    file_name: str,
) -> WorkbookResponse:
    """A `str` is written as text, so that ids keep their zeros and nothing runs as a formula."""
    # Imported here to keep it out of the API's start-up.
    from xlsxwriter import Workbook

    content = BytesIO()
    with Workbook(content, {"constant_memory": True}) as workbook:
        sheet = workbook.add_worksheet(sheet_name)
        heading_format = workbook.add_format({"bold": True, "bottom": 1})
        sheet.freeze_panes(1, 0)
        for index, column in enumerate(columns):
            cell_format = workbook.add_format({"num_format": column.number_format})
            sheet.set_column(index, index, column.width, cell_format)
            sheet.write_string(0, index, column.heading, heading_format)
        for row_index, row in enumerate(rows, start=1):
            for index, value in enumerate(row):
                if isinstance(value, Decimal):
                    sheet.write_number(row_index, index, value)
                elif isinstance(value, date):
                    sheet.write_datetime(row_index, index, value, None)
                elif value:
                    sheet.write_string(row_index, index, value)
    disposition = f'attachment; filename="{file_name}"'
    return WorkbookResponse(content.getvalue(), headers={"Content-Disposition": disposition})
