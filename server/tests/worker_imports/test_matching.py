import pytest

from tests.worker_imports.importer import list_outcomes

HEADINGS = "Name,National ID,Employee code,Contractor,Wristband,Card,Active\n"


@pytest.fixture(autouse=True)
def ana(factory):
    return factory.create_worker(
        full_name="Ana Muñoz",
        national_id="01.234.567-K",
        employee_code="007",
        contractor_id=factory.create_contractor(name="Valle Verde").id,
        nfc_uid="04A1B2C3",
        qr_code="card-of-ana",
        card_code="ABC234",
    )


@pytest.mark.parametrize(
    ("row", "outcome"),
    [
        ("Ana Muñoz,1234567k,,,,,", "unchanged"),
        ("Ana Muñoz,,7,,,,", "unchanged"),
        ("MUNOZ ANA,,007,VALLE VERDE,04:a1:b2:c3,card-of-ana,Sí", "unchanged"),
        (",,007,,,ABC234,", "unchanged"),
        ("Ana Muñoz Soto,,007,,,,", "changed"),
        ("Ana Muñoz,99,,,,,", "new"),
        ("Ana Muñoz,,,,,,", "same_name"),
        ("Luis Paz,99,007,,,,", "conflicting_identity"),
        ("Luis Paz,,007,,,,", "different_name"),
        ("Luis Paz,1234567k,,,,,", "different_name"),
        ("Luis Paz,99,,Valle Azul,,,", "unknown_contractor"),
        ("Luis Paz,99,,,04A1B2C3,,", "tag_in_use"),
        ("Luis Paz,99,,,,card-of-ana,", "tag_in_use"),
    ],
)
def test_row_is_compared_with_the_stored_worker(importer, row, outcome):
    assert list_outcomes(importer.preview(HEADINGS + row)) == [outcome]


@pytest.mark.parametrize(
    "rows",
    [
        "Luis Paz,9.9,,,,,\nEva Paz,99,,,,,",
        "Luis Paz,,A1,,,,\nEva Paz,,a1,,,,",
        "Luis Paz,1,,,04FFFFFF,,\nEva Paz,2,,,04:ff:ff:ff,,",
        "Luis Paz,,,,,,\nLUIS PAZ,,,,,,",
        "Ana Muñoz,01.234.567-K,,,,,\nAna Muñoz,,007,,,,",
    ],
)
def test_row_that_repeats_an_earlier_one_is_refused(importer, rows):
    (error,) = importer.preview(HEADINGS + rows)["errors"]

    assert (error["code"], error["rowNumber"], error["otherRowNumber"]) == ("duplicate_row", 3, 2)


def test_namesake_without_identifiers_gives_a_warning(importer, factory):
    factory.create_worker(full_name="Luis Paz")

    (row,) = importer.preview(HEADINGS + "Luis Paz,99,,,,,")["rows"]

    assert (row["outcome"], row["problem"]["code"]) == ("new", "possible_duplicate")


def test_empty_cells_erase_nothing(importer):
    fields = ("fullName", "nationalId", "contractorName", "nfcUid", "qrCode", "cardCode")
    values_before = importer.list_workers(*fields)

    importer.import_file(HEADINGS + ",,007,,,,no")

    assert importer.list_workers(*fields, "active") == [(*values_before[0], False)]


def test_contractor_of_the_file_applies_to_every_row(importer, factory):
    contractor = factory.create_contractor(name="Agro Andes")
    preview = importer.preview(HEADINGS + ",,007,,,,\nLuis Paz,99,,Unknown,,,")

    importer.commit(
        importer.run_job(importer.set_options(preview, contractorId=str(contractor.id)))
    )

    assert importer.list_workers("contractorName") == [("Agro Andes",), ("Agro Andes",)]


@pytest.mark.parametrize("language", ["en", "es", "pt"])
def test_exported_list_imports_as_unchanged(importer, factory, language):
    factory.create_worker(
        full_name="Luis Paz", employee_code="=1+1", nfc_uid="04112233", active=False
    )
    export = importer.client.get("/admin/exports/workers.xlsx", params={"language": language})

    preview = importer.preview(export.content)

    assert list_outcomes(preview) == ["unchanged", "unchanged"]
    assert len(preview["rows"][0]["cells"]) == 7


def test_exported_namesakes_without_identifiers_import_as_unchanged(importer, factory):
    for values in ({"nfc_uid": "04112233"}, {}, {}):
        factory.create_worker(full_name="Luis Paz", **values)

    preview = importer.preview(importer.client.get("/admin/exports/workers.xlsx").content)

    assert [row["outcome"] for row in preview["rows"]] == ["unchanged"] * 4


def test_match_without_an_identifier_gives_a_warning(importer, factory):
    factory.create_worker(full_name="Luis Paz")

    (row,) = importer.preview(HEADINGS + "Luis Paz,,,Own workers,,,Yes")["rows"]

    assert (row["outcome"], row["problem"]["code"]) == ("unchanged", "matched_by_name")


@pytest.mark.parametrize("name", ["Personal propio", "Trabajadores propios", "Equipe própria"])
def test_own_workers_are_recognised_in_each_language(importer, factory, name):
    factory.create_worker(full_name="Luis Paz")

    (row,) = importer.preview(HEADINGS + f"Luis Paz,,,{name},,,Yes")["rows"]

    assert row["outcome"] == "unchanged"


@pytest.mark.parametrize("row", ["Luis Paz,,,,,,", "Luis Paz,,,Valle Verde,,,Yes"])
def test_row_without_an_identifier_must_repeat_the_worker_in_full(importer, factory, row):
    factory.create_worker(full_name="Luis Paz")

    assert list_outcomes(importer.preview(HEADINGS + row)) == ["same_name"]


def test_template_has_every_column(importer):
    template = importer.client.get("/admin/imports/workers/template.xlsx")

    columns = importer.preview(template.content)["layout"]["columns"]

    assert [column["field"] for column in columns] == [
        "fullName",
        "nationalId",
        "employeeCode",
        "contractor",
        "nfcUid",
        "qrCode",
        "active",
    ]
