"""CSV downloads for Excel. PostgreSQL formats the rows, which is several times faster."""

import codecs
from collections.abc import Iterator, Sequence
from contextlib import closing
from functools import partial
from io import BufferedWriter
from tempfile import TemporaryFile
from typing import IO, Annotated, Any, Literal

from fastapi import Depends, Request
from fastapi.responses import StreamingResponse
from isal.igzip import IGzipFile
from sqlalchemy import ColumnElement, Select, Text, cast, func, literal, select
from sqlmodel import Session

from yieldband.field_types import ApiModel, Language

CHUNK_BYTES = 1024 * 1024

# Where a cell can start: a spreadsheet set to another delimiter also splits inside the text.
FORMULA_PATTERN = r'(?<=^|[,;\t\r\n])(?=[\s"]*[-=+@])'


class CsvFormat(ApiModel):
    """Excel expects semicolons between cells wherever the decimal separator is a comma."""

    language: Language = "en"
    decimal_separator: Literal["point", "comma"] = "point"

    @property
    def delimiter(self) -> str:
        return ";" if self.decimal_separator == "comma" else ","

    def format_decimal(self, number: ColumnElement[Any]) -> ColumnElement[Any]:
        if self.decimal_separator == "point":
            return number
        return func.replace(cast(number, Text), ".", ",")

    def format_quantity(self, number: ColumnElement[Any]) -> ColumnElement[Any]:
        """Drop trailing zeros: a spreadsheet set to the other separator reads 12.000 as 12000."""
        return self.format_decimal(func.trim_scale(number))


def escape_formulas(text: ColumnElement[Any]) -> ColumnElement[str]:
    """Put an apostrophe before a formula. Every export applies this to all text from users."""
    return func.regexp_replace(text, FORMULA_PATTERN, "'", "g")


def open_export_file() -> Iterator[IO[bytes]]:
    with TemporaryFile(buffering=CHUNK_BYTES) as file:
        yield file


# Outlives the database session, so a slow or cancelled download holds no connection.
ExportFile = Annotated[IO[bytes], Depends(open_export_file)]


def copy_rows(
    session: Session, rows: Select[*tuple[Any, ...]], file: IO[bytes], delimiter: str
) -> None:
    connection = session.connection()
    query = rows.compile(connection, compile_kwargs={"render_postcompile": True})
    statement = f"COPY ({query}) TO STDOUT (FORMAT csv, DELIMITER '{delimiter}')"
    cursor = connection.connection.cursor()
    with closing(cursor), cursor.copy(statement, query.params) as copy:
        file.writelines(copy)


def write_csv(
    session: Session,
    file: IO[bytes],
    headings: Sequence[str],
    rows: Select[*tuple[Any, ...]],
    csv_format: CsvFormat,
) -> None:
    """Write gzip. ISA-L compresses faster than PostgreSQL produces rows; zlib does not."""
    heading_row = select(*(escape_formulas(literal(heading)) for heading in headings))
    with BufferedWriter(IGzipFile(fileobj=file, mode="wb", compresslevel=1), CHUNK_BYTES) as output:
        # Without the byte order mark, Excel decodes the file as Windows-1252.
        output.write(codecs.BOM_UTF8)
        copy_rows(session, heading_row, output, csv_format.delimiter)
        copy_rows(session, rows, output, csv_format.delimiter)


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def build_csv_response(request: Request, file: IO[bytes], file_name: str) -> CsvResponse:
    """Send what `write_csv` wrote, decompressed only for a client that does not accept gzip."""
    file.seek(0)
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        read_chunk = partial(file.read, CHUNK_BYTES)
    else:
        read_chunk = partial(IGzipFile(fileobj=file, mode="rb").read, CHUNK_BYTES)
    return CsvResponse(iter(read_chunk, b""), headers=headers)
