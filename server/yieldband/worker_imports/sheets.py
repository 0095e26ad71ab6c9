"""Reads a CSV or XLSX file as rows of text. Only the worker process imports this module."""

import csv
import re
from collections.abc import Callable, Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import partial
from io import StringIO
from pathlib import Path
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile, is_zipfile

import charset_normalizer
import clevercsv
from openpyxl import load_workbook

from yieldband.worker_imports.headings import find_header_row_number
from yieldband.worker_imports.problems import ImportProblemError
from yieldband.worker_imports.schemas import HEADER_SEARCH_ROW_COUNT, MAXIMUM_COLUMN_COUNT
from yieldband.worker_imports.text import clean_text

MAXIMUM_EXPANDED_BYTES = 100 * 1024 * 1024
# In order of preference. With all encodings allowed, short files are often decoded wrongly.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
SNIFFED_LINE_LENGTH = 2000
# Excel keeps 15 digits of a number and replaces the rest with zeros.
SMALLEST_ROUNDED_NUMBER = 10**15
# Such as 00000000 or 000\.000\.000\-00, which show an id with its leading zeros.
PADDED_NUMBER_FORMAT = re.compile(r'0(?:0|\\.|"[^"0]*"|[- ])+')


@dataclass(frozen=True)
class Sheet:
    """`read_rows` yields every row from the first, empty ones included."""

    name: str | None
    read_rows: Callable[[], Iterator[list[str]]]


def read_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            if any(row[MAXIMUM_COLUMN_COUNT:]):
                raise ImportProblemError("too_many_columns")
            yield [clean_text(cell) for cell in row[:MAXIMUM_COLUMN_COUNT]]
    except csv.Error as error:
        raise ImportProblemError("malformed_csv", row_number=row_count + 1) from error


def decode_text(path: Path) -> str:
    # Garbled text is refused row by row, so the library's own threshold is lifted.
    matches = charset_normalizer.from_path(path, cp_isolation=ENCODINGS, threshold=1)
    match = min(matches, key=lambda candidate: ENCODINGS.index(candidate.encoding), default=None)
    if match is None or "\x00" in str(match):
        raise ImportProblemError("unreadable_file")
    return str(match)


def sniff_delimiter(text: str) -> str:
    """Go by the headings alone: a title and names such as "Soto, Ana" can outvote them."""
    lines = [line[:SNIFFED_LINE_LENGTH] for line in text.splitlines()[:HEADER_SEARCH_ROW_COUNT]]
    line_number = find_header_row_number([re.split(f"[{DELIMITERS}]", line) for line in lines])
    sample = lines[line_number - 1] if line_number else "\n".join(lines)
    dialect = clevercsv.Sniffer().sniff(sample, delimiters=list(DELIMITERS))
    # A file of one column has no delimiter.
    return dialect.delimiter if dialect and dialect.delimiter else "\t"


def open_csv(path: Path) -> Sheet:
    text = decode_text(path)
    return Sheet(None, partial(read_csv_rows, text, sniff_delimiter(text)))


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool) or not isinstance(value, int | float):
        return clean_text(str(value))
    if abs(value) >= SMALLEST_ROUNDED_NUMBER:
        return f"{value:E}"
    if value != int(value):
        return str(value)
    is_padded = PADDED_NUMBER_FORMAT.fullmatch(cell.number_format)
    return str(int(value)).zfill(cell.number_format.count("0") if is_padded else 0)


def read_worksheet_rows(worksheet: Any) -> Iterator[list[str]]:
    # Some programs write a wrong size, at which openpyxl would stop.
    worksheet.reset_dimensions()
    for cells in worksheet.iter_rows():
        yield [format_cell(cell) for cell in cells[:MAXIMUM_COLUMN_COUNT]]


@contextmanager
def open_sheets(path: Path) -> Iterator[list[Sheet]]:
    """Yield the visible sheets. The content decides the format, whatever the file's name."""
    if not is_zipfile(path):
        yield [open_csv(path)]
        return
    try:
        with ZipFile(path) as archive:
            # ZipFile never returns more of a member than this declared size.
            if sum(member.file_size for member in archive.infolist()) > MAXIMUM_EXPANDED_BYTES:
                raise ImportProblemError("workbook_too_large")
        with (
            path.open("rb") as file,
            closing(load_workbook(file, read_only=True, data_only=True)) as workbook,
        ):
            yield [
                Sheet(worksheet.title, partial(read_worksheet_rows, worksheet))
                for worksheet in workbook.worksheets
                if worksheet.sheet_state == "visible"
            ]
    except (BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        raise ImportProblemError("unreadable_file") from error
