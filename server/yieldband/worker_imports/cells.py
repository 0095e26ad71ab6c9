"""Validates the cells of one row, without reference to the company's records."""

import re
from typing import NamedTuple, cast

from yieldband.errors import ApiError
from yieldband.worker_imports.problems import ImportProblemError, ProblemCode
from yieldband.worker_imports.text import fold_text
from yieldband.workers.tags import parse_typed_tag

# The non-empty cells of a row, by ImportField.
Cells = dict[str, str]
# The key of the text that a row has beyond the last heading.
EXTRA_CELLS = "extraCells"

MAXIMUM_NAME_LENGTH = 200
MAXIMUM_CODE_LENGTH = 64
MAXIMUM_TAG_LENGTH = 512

TRUE_WORDS = "yes y true 1 x active si s verdadero activo activa vigente sim verdadeiro ativo ativa"
FALSE_WORDS = "no n false 0 inactive falso inactivo inactiva baja nao inativo inativa"
ACTIVE_BY_WORD = dict.fromkeys(TRUE_WORDS.split(), True) | dict.fromkeys(FALSE_WORDS.split(), False)

# What people type, and programs write, in a cell that has no value.
PLACEHOLDER = re.compile(r"[-\u2013\u2014.?]+|n/?a|s/[ni]|n/d|none|null|nan", re.IGNORECASE)
# Control characters, the replacement character, and UTF-8 that was decoded as Windows-1252.
GARBLED_TEXT = re.compile(
    "[\x00-\x1f\x7f-\x9f\ufffd]|ï¿½|â€|[ÃÂ][\xa1-\xbf\u0152-\u0192\u02c6\u02dc\u2013-\u2122]"
)
# What accented letters become in ASCII, or in Mac OS Roman decoded as Windows-1252.
GARBLED_NAME = re.compile(
    "[?‡†‰¤¢£\u2039\u203a]|[a-z][Ž\u2013\u2014][a-z]|[a-z][ŽÃ]|[a-z]{3}\u2019[a-z]"
)
# The totals and notes under a table, and formulas.
INVALID_NAME = re.compile(r"^[\W\d_]*$|^(sub|grand )?tota(l|les|is|ls)\b|^[=+@#]|:", re.IGNORECASE)
# '00123 and ="00123" make a spreadsheet keep the zeros.
TEXT_MARKER = re.compile(r"""^'(.+)$|^="(.+)"$|^(\d+)\.0$""")
# A rounded number, a date or an error that a spreadsheet put in place of the typed value.
CONVERTED_VALUE = re.compile(r"\d([.,]\d+)?E\+\d+|\d{4}-\d\d-\d\d \d\d:\d\d:\d\d|#.*[!?A#]", re.I)


class RowValues(NamedTuple):
    """None stands for an empty cell, which changes nothing."""

    full_name: str | None
    national_id: str | None
    employee_code: str | None
    contractor: str | None
    nfc_uid: str | None
    qr_code: str | None
    active: bool | None


def build_cell_error(code: ProblemCode, field: str, value: str) -> ImportProblemError:
    return ImportProblemError(code, field=field, value=value)


def join_name(cells: Cells) -> str:
    parts = (cells.get("firstName"), cells.get("lastName"))
    return cells.get("fullName") or " ".join(filter(None, parts))


def parse_text(field: str, text: str | None, maximum_length: int) -> str | None:
    if not text or PLACEHOLDER.fullmatch(text):
        return None
    if GARBLED_TEXT.search(text):
        raise build_cell_error("garbled_text", field, text)
    if len(text) > maximum_length:
        raise ImportProblemError("too_long", field=field)
    return text


def parse_name(cells: Cells) -> str | None:
    name = parse_text("fullName", join_name(cells), MAXIMUM_NAME_LENGTH)
    if name and GARBLED_NAME.search(name):
        raise build_cell_error("garbled_text", "fullName", name)
    if name and INVALID_NAME.search(name):
        raise build_cell_error("invalid_name", "fullName", name)
    # A phone's search finds only the apostrophe that its keyboard types.
    return name and name.replace("\u2019", "'")


def parse_code(field: str, text: str | None, maximum_length: int) -> str | None:
    code = parse_text(field, text, maximum_length)
    if code is None or not code.strip("0.-"):
        return None
    if CONVERTED_VALUE.fullmatch(code):
        raise build_cell_error("converted_value", field, code)
    return TEXT_MARKER.sub(r"\1\2\3", code)


def parse_national_id(cells: Cells) -> str | None:
    national_id = parse_code("nationalId", cells.get("nationalId"), MAXIMUM_CODE_LENGTH)
    if national_id and "checkDigit" in cells:
        return parse_text("nationalId", f"{national_id}-{cells['checkDigit']}", MAXIMUM_CODE_LENGTH)
    return national_id


def parse_wristband(cells: Cells) -> str | None:
    text = parse_code("nfcUid", cells.get("nfcUid"), MAXIMUM_TAG_LENGTH)
    try:
        return text and parse_typed_tag("nfc", text)
    except ApiError as error:
        code = cast(ProblemCode, error.body.code.value)
        raise build_cell_error(code, "nfcUid", cells["nfcUid"]) from error


def parse_active(cells: Cells) -> bool | None:
    text = parse_text("active", cells.get("active"), MAXIMUM_CODE_LENGTH)
    if text is None:
        return None
    if (active := ACTIVE_BY_WORD.get(fold_text(text))) is None:
        raise build_cell_error("invalid_active", "active", text)
    return active


def parse_cells(cells: Cells) -> RowValues:
    if EXTRA_CELLS in cells:
        raise ImportProblemError("extra_cells")
    return RowValues(
        full_name=parse_name(cells),
        national_id=parse_national_id(cells),
        employee_code=parse_code("employeeCode", cells.get("employeeCode"), MAXIMUM_CODE_LENGTH),
        contractor=parse_text("contractor", cells.get("contractor"), MAXIMUM_NAME_LENGTH),
        nfc_uid=parse_wristband(cells),
        qr_code=parse_code("qrCode", cells.get("qrCode"), MAXIMUM_TAG_LENGTH),
        active=parse_active(cells),
    )
