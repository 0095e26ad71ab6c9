"""A file as people save it gives the workers of the clean one, or an error naming the cause."""

import unicodedata
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.worker_imports.importer import build_workbook, list_outcomes
from yieldband.worker_imports.layout import MAXIMUM_ROW_COUNT
from yieldband.worker_imports.sheets import MAXIMUM_EXPANDED_BYTES
from yieldband.worker_imports.uploads import MAXIMUM_FILE_BYTES

WORKERS = [("João Conceição", "00123456"), ("José Muñoz", "12345678")]
BODY = "João Conceição,00123456\nJosé Muñoz,12345678\n"
CSV = "Name,National ID\n" + BODY
SPLIT_NAMES = "João,Conceição,00123456\nJosé,Muñoz,12345678\n"

FORMS = {
    "clean": CSV,
    "semicolons": CSV.replace(",", ";"),
    "tabs": CSV.replace(",", "\t"),
    "byte order mark": CSV.encode("utf-8-sig"),
    "Windows-1252": CSV.replace(",", ";").replace("\n", "\r\n").encode("cp1252"),
    "UTF-16": CSV.replace(",", "\t").encode("utf-16"),
    "decomposed accents": unicodedata.normalize("NFD", CSV),
    "spaces": CSV.replace(",", " , ").replace("o C", "o \xa0C"),
    "Spanish capitals": "NOMBRE COMPLETO,N° DE CÉDULA\n" + BODY,
    "Portuguese": "Nome do funcionário,CPF\n" + BODY,
    "title": "Crew list, north block\n\n" + CSV.replace(",", ";"),
    "empty rows": CSV.replace("\n", "\n,\n\n"),
    "repeated headings": CSV.replace("José", "Name,National ID\nJosé"),
    "first and last names": "First name,Last name,National ID\n" + SPLIT_NAMES,
    "nombre and apellido": "Nombre,Apellido,RUT\n" + SPLIT_NAMES,
    "ids marked as text": CSV.replace("00123456", '="00123456"').replace(",123", ",'123"),
    "workbook": build_workbook([["Name", "RUT"], *WORKERS]),
    "workbook with a title": build_workbook(
        [[], ["Crew"], [], ["", "Name", "RUT"], *[("", *worker) for worker in WORKERS]]
    ),
    "workbook after a cover sheet": build_workbook([["Notes"]], [["Name", "RUT"], *WORKERS]),
    "padded numbers": build_workbook(
        [["Name", "RUT"], *[(name, int(national_id)) for name, national_id in WORKERS]],
        number_format="00000000",
    ),
}


@pytest.mark.parametrize("form", FORMS)
def test_form_gives_the_same_workers(importer, form):
    importer.import_file(FORMS[form])

    assert importer.list_workers("fullName", "nationalId") == WORKERS


def test_check_digit_column_completes_the_national_id(importer):
    importer.import_file("Nombre;RUT;DV\nAna Soto;12345678;0\n")

    assert importer.list_workers("nationalId") == [("12345678-0",)]


def test_typographic_apostrophe_is_stored_as_a_plain_one(importer):
    importer.import_file("Name\nAnne O\u2019Brien\n")

    assert importer.list_workers("fullName") == [("Anne O'Brien",)]


@pytest.mark.parametrize(
    "content",
    [
        "Nombre;RUT\nNÚÑEZ, ANA;1-9\n",
        "Cuadrilla norte, 2026\nNombre;RUT\nNÚÑEZ, ANA;1-9\n",
        "Nombre\nNÚÑEZ, ANA\n",
    ],
)
def test_comma_in_a_name_is_no_delimiter(importer, content):
    importer.import_file(content)

    assert importer.list_workers("fullName") == [("NÚÑEZ, ANA",)]


def test_row_numbers_count_titles_and_empty_rows(importer):
    preview = importer.preview(build_workbook([[], ["Crew"], ["Name"], [], ["Ana Soto"]]))

    assert [row["rowNumber"] for row in preview["rows"]] == [5]


@pytest.mark.parametrize(
    ("row", "code"),
    [
        ("JosÃ© MuÃ±oz,1,,", "garbled_text"),
        ("Jos\ufffd,1,,", "garbled_text"),
        ("Jos? Mu?oz,1,,", "garbled_text"),
        ("Mar\u2019a Garc\u2019a,1,,", "garbled_text"),
        ("Total,25,,", "invalid_name"),
        (",1,,", "missing_name"),
        ("A" * 201 + ",1,,", "too_long"),
        ("Ana Soto,1.23457E+11,,", "converted_value"),
        ("Ana Soto,1,0012345678,", "ambiguous_tag"),
        ("Ana Soto,1,wristband,", "invalid_tag"),
        ("Ana Soto,1,,maybe", "invalid_active"),
        ("Soto, Ana,1,04A1B2C3,yes", "extra_cells"),
    ],
)
def test_bad_row_is_refused_with_its_cause(importer, row, code):
    preview = importer.preview(f"Name,National ID,Wristband,Active\nLuis Paz,2,,\n{row}\n")

    assert [(error["rowNumber"], error["code"]) for error in preview["errors"]] == [(3, code)]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "empty_file"),
        (b"Name,RUT\n", "empty_file"),
        (b"Who,Which\nAna,1\n", "missing_columns"),
        (b'Name,RUT\n"Ana,1\nLuis,2\n', "malformed_csv"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), "unreadable_file"),
    ],
)
def test_bad_file_fails_with_its_cause(importer, content, code):
    preview = importer.preview(content)

    assert (preview["status"], preview["errors"][0]["code"]) == ("failed", code)


def test_columns_can_be_chosen_by_hand(importer):
    failed = importer.preview("Who,Which\nAna Soto,1\n")

    response = importer.set_options(failed, headerRowNumber=1, fields=["fullName", "nationalId"])

    assert list_outcomes(importer.run_job(response)) == ["new"]


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_over_the_size_limit_gets_413(importer, excess_bytes):
    assert importer.upload(b"a" * (MAXIMUM_FILE_BYTES + excess_bytes)).status_code == 413


def test_file_over_the_row_limit_fails(importer):
    preview = importer.preview("Name\n" + "Ana\n" * (MAXIMUM_ROW_COUNT + 1))

    assert preview["errors"][0]["code"] == "too_many_rows"


def test_workbook_that_expands_past_the_limit_fails(importer):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAXIMUM_EXPANDED_BYTES + 1))

    assert importer.preview(content.getvalue())["errors"][0]["code"] == "workbook_too_large"
