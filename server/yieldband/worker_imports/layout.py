"""Finds the table in a file, and turns its rows into cells by field."""

from collections.abc import Iterator, Sequence
from itertools import islice, zip_longest

from yieldband.worker_imports.cells import EXTRA_CELLS, Cells
from yieldband.worker_imports.headings import (
    count_known_headings,
    find_header_row_number,
    match_headings,
)
from yieldband.worker_imports.problems import ImportProblemError
from yieldband.worker_imports.schemas import (
    HEADER_SEARCH_ROW_COUNT,
    ImportColumn,
    ImportLayout,
    ImportOptions,
)
from yieldband.worker_imports.sheets import Sheet

MAXIMUM_ROW_COUNT = 50_000
# Excel's own limit. Past it, even empty rows are not read.
MAXIMUM_ROW_NUMBER = 1_048_576
MAXIMUM_STORED_CELL_LENGTH = 600
IDENTIFYING_FIELDS = {"fullName", "firstName", "lastName", "nationalId", "employeeCode"}

Rows = Sequence[list[str]]


def read_top_rows(sheet: Sheet) -> Rows:
    return list(islice(sheet.read_rows(), 2 * HEADER_SEARCH_ROW_COUNT))


def find_sheet_index(sheets: Sequence[Sheet]) -> int:
    """Return the first sheet with the most known headings in one row."""
    counts = [max(map(count_known_headings, read_top_rows(sheet)), default=0) for sheet in sheets]
    return counts.index(max(counts))


def find_layout(sheets: Sequence[Sheet], options: ImportOptions) -> ImportLayout:
    if not sheets:
        raise ImportProblemError("empty_file")
    sheet_index = options.sheet_index
    if sheet_index is None or sheet_index >= len(sheets):
        sheet_index = find_sheet_index(sheets)
    rows = read_top_rows(sheets[sheet_index])
    header_row_number = options.header_row_number
    if header_row_number is None:
        header_row_number = find_header_row_number(rows)

    headings = rows[header_row_number - 1] if 0 < header_row_number <= len(rows) else []
    samples = [
        next(filter(None, cells), "")
        for cells in zip_longest(*rows[header_row_number:], fillvalue="")
    ]
    fields = match_headings(headings) if options.fields is None else options.fields
    return ImportLayout(
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
        sheet_index=sheet_index,
        header_row_number=header_row_number,
        columns=[
            ImportColumn(heading=heading or "", sample=sample or "", field=field)
            for heading, sample, field in zip_longest(headings, samples, fields)
        ],
    )


def select_cells(row: list[str], layout: ImportLayout) -> Cells:
    """Leave out empty cells, and join the columns that share a field."""
    cells: Cells = {}
    for column, text in zip(layout.columns, row, strict=False):
        if column.field and text:
            joined_text = f"{cells[column.field]} {text}" if column.field in cells else text
            cells[column.field] = joined_text[:MAXIMUM_STORED_CELL_LENGTH]
    return cells


def read_table(sheet: Sheet, layout: ImportLayout) -> Iterator[tuple[int, Cells]]:
    """Yield the number and the cells of each row that is neither empty nor the headings again."""
    if not any(column.heading or column.sample for column in layout.columns):
        raise ImportProblemError("empty_file")
    if not IDENTIFYING_FIELDS & {column.field for column in layout.columns}:
        raise ImportProblemError("missing_columns")

    header: list[str] = []
    row_count = 0
    for row_number, row in enumerate(sheet.read_rows(), start=1):
        if row_number == layout.header_row_number:
            header = row
        is_data = row_number > layout.header_row_number and row != header
        cells = select_cells(row, layout) if is_data else {}
        row_count += bool(cells)
        if row_count > MAXIMUM_ROW_COUNT or row_number > MAXIMUM_ROW_NUMBER:
            raise ImportProblemError("too_many_rows")
        if not cells:
            continue
        # In a CSV file, an unquoted delimiter moves the following cells to the wrong columns.
        if sheet.name is None and header and any(row[len(header) :]):
            cells[EXTRA_CELLS] = " ".join(row[len(header) :])[:MAXIMUM_STORED_CELL_LENGTH]
        yield row_number, cells
    if row_count == 0:
        raise ImportProblemError("empty_file")
