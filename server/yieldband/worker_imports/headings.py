"""Recognises column headings in English, Spanish and Portuguese."""

import re
from collections.abc import Sequence

from yieldband.worker_imports.schemas import HEADER_SEARCH_ROW_COUNT, ImportField
from yieldband.worker_imports.text import fold_text

# When several columns match a field, the one whose heading comes first here is used.
HEADINGS_BY_FIELD: dict[ImportField, str] = {
    "fullName": """full name, nombre completo, nome completo, nombre y apellido,
        nombres y apellidos, nombre y apellidos, apellido y nombre, apellidos y nombres,
        apellidos y nombre, apellido nombre, apellidos nombre, nome e sobrenome,
        name and surname, name, names, nombre, nome, worker,
        employee, picker, trabajador, empleado, cosechero, trabalhador, funcionário, colaborador""",
    "firstName": """first name, first names, given name, given names, forename, nombres,
        primer nombre, nombre de pila, primeiro nome, prenome, nome próprio, middle name,
        segundo nombre, nome do meio""",
    "lastName": """last name, last names, surname, surnames, family name, second surname,
        apellido, apellidos, apellido paterno, apellido materno, ap. paterno, ap. materno,
        paterno, materno, primer apellido, segundo apellido, apellido 1, apellido 2, sobrenome,
        apelido, último nome""",
    "nationalId": """national id, RUT, RUN, CPF, DNI, CURP, NIF, NIE, DNI/NIE, CUIL, SSN,
        id nacional, documento de identidad, documento de identidade, cédula de identidad,
        cédula, CI, identificación, identificação, identidad, identidade, documento, document,
        identity, id card, RG, passport, pasaporte, passaporte, id number""",
    "checkDigit": "DV, dígito verificador, check digit",
    "employeeCode": """employee code, código de empleado, matrícula, employee id, employee number,
        employee no, worker id, worker number, staff number, payroll number, payroll id,
        número de empleado, no. de empleado, legajo, ficha, code, código, cód""",
    "contractor": """contractor, labour contractor, labor contractor, contratista, empreiteiro,
        empreiteira, agency, empresa contratista, prestador""",
    "nfcUid": "wristband, wristband uid, pulsera, pulseira, brazalete, NFC, NFC UID, UID",
    "qrCode": "card, QR card, QR code, QR, tarjeta, tarjeta QR, código QR, cartão, cartão QR",
    "active": "active, activo, activa, ativo, ativa, vigente, status, estado, situação",
}
# A name may be spread over several columns, which are joined in their order.
REPEATABLE_FIELDS = {"firstName", "lastName"}
# Beside a column of surnames, these head the first names.
SHORT_NAME_HEADINGS = {"name", "names", "nombre", "nome"}

NOTE = re.compile(r"\(.*?\)")
PREFIX = re.compile("^(numero|nro|no|n)(de|do)?")
SUFFIX = re.compile(
    "(de|del|do)?(trabajador|trabalhador|empleado|funcionario|colaborador)$|(number|no)$"
)
OWNER_PREFIX = re.compile("^(worker|employee)s?")

MATCH_BY_HEADING = {
    fold_text(heading): (rank, field)
    for field, headings in HEADINGS_BY_FIELD.items()
    for rank, heading in enumerate(headings.split(","))
}


def find_known_heading(heading: str) -> str | None:
    """Also recognise a known heading with a qualifier, such as "N° de documento"."""
    key = fold_text(NOTE.sub("", heading))
    candidates = (key, *(pattern.sub("", key) for pattern in (PREFIX, SUFFIX, OWNER_PREFIX)))
    return next((candidate for candidate in candidates if candidate in MATCH_BY_HEADING), None)


def match_headings(headings: Sequence[str]) -> list[ImportField | None]:
    """Return the field of each column, or None for a column to ignore."""
    keys = [find_known_heading(heading) for heading in headings]
    has_surnames = any(key and MATCH_BY_HEADING[key][1] == "lastName" for key in keys)
    if has_surnames and not {"firstname", "nombres"} & set(keys):
        keys = ["firstname" if key in SHORT_NAME_HEADINGS else key for key in keys]

    fields: list[ImportField | None] = [None] * len(headings)
    matches = sorted((MATCH_BY_HEADING[key], index) for index, key in enumerate(keys) if key)
    for (_, field), index in matches:
        if field in REPEATABLE_FIELDS or field not in fields:
            fields[index] = field
    return fields


def count_known_headings(row: Sequence[str]) -> int:
    return sum(field is not None for field in match_headings(row))


def find_header_row_number(rows: Sequence[Sequence[str]]) -> int:
    """Return the first row with the most known headings, or 0 when no row has any."""
    counts = [0, *map(count_known_headings, rows[:HEADER_SEARCH_ROW_COUNT])]
    return counts.index(max(counts))
