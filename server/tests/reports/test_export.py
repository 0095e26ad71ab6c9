import codecs
from decimal import Decimal

import pytest

EXPORT_PATH = "/admin/reports/yield/export.csv"


def test_a_row_describes_its_entry(factory, record_entry, export_rows):
    factory.create_rate("1.25")
    entry = record_entry("20", source="scale", grossWeight="20.5", tare="0.5")

    assert export_rows() == [
        {
            "Date": "2026-03-10",
            "Worker": factory.worker.full_name,
            "Employee code": "",
            "Contractor": "Own workers",
            "Supervisor": factory.supervisor.name,
            "Field": factory.field.name,
            "Cost centre": factory.cost_center.name,
            "Task": factory.task.name,
            "Unit": "box",
            "Quantity": "20",
            "Price": "1.25",
            "Amount": "25.00",
            "Currency": "USD",
            "Status": "Counted",
            "Voided quantity": "",
            "Void reason": "",
            "Excluded quantity": "",
            "Correction reason": "",
            "Corrected by": "",
            "Source": "Scale",
            "Gross": "20.5",
            "Tare": "0.5",
            "Recorded at": "2026-03-10 12:00:00",
            "Shared bin": "",
            "Entry id": entry["id"],
        }
    ]


def test_a_workers_sessions_follow_each_other_in_time(factory, export_rows):
    for hour in (14, 11, 15, 12, 13):
        work_session = factory.build_session(createdAt=f"2026-03-10T{hour}:00:00Z")
        factory.upload([work_session], [factory.build_entry(work_session, quantity=str(hour))])

    assert [row["Quantity"] for row in export_rows()] == ["11", "12", "13", "14", "15"]


def test_the_columns_add_up_to_the_report(factory, record_entry, export_rows, get_report):
    factory.create_rate("0.335")
    record_entry("3")
    record_entry("9", status="voided", voidReason="Spilled")
    record_entry("5", taskId=factory.create_task().id)

    rows = export_rows()

    totals = get_report()["totals"]
    assert sum(Decimal(row["Amount"] or 0) for row in rows) == Decimal(
        totals["amounts"][0]["amount"]
    )
    assert sum(Decimal(row["Quantity"] or 0) for row in rows) == Decimal(
        totals["quantities"][0]["quantity"]
    )


def test_a_voided_entry_shows_its_quantity_and_reason(record_entry, export_rows):
    record_entry("9", status="voided", voidReason="Spilled")

    [row] = export_rows()

    assert (row["Status"], row["Voided quantity"], row["Void reason"]) == ("Voided", "9", "Spilled")


def test_filters_apply(factory, record_entry, export_rows):
    entry = record_entry()
    record_entry(fieldId=factory.create_field().id)

    assert [row["Entry id"] for row in export_rows(fieldId=str(factory.field.id))] == [entry["id"]]


def test_times_are_in_the_company_time_zone(factory, record_entry, export_rows):
    factory.save(factory.company.sqlmodel_update({"time_zone": "America/Santiago"}))
    record_entry()

    assert export_rows()[0]["Recorded at"] == "2026-03-10 09:00:00"


def test_a_decimal_comma_comes_with_semicolons(factory, record_entry, export_rows):
    factory.create_rate("2.00")
    record_entry("1.125")

    [row] = export_rows(delimiter=";", language="es", decimalSeparator="comma")

    assert (row["Cantidad"], row["Monto"]) == ("1,125", "2,25")


def test_the_file_starts_with_a_byte_order_mark(admin_client):
    assert admin_client.get(EXPORT_PATH).content.startswith(codecs.BOM_UTF8 + b"Date,")


def test_the_file_is_named_after_its_dates(admin_client):
    response = admin_client.get(f"{EXPORT_PATH}?dateFrom=2026-03-01&dateTo=2026-03-31")

    assert 'filename="yield_2026-03-01_2026-03-31.csv"' in response.headers["Content-Disposition"]


@pytest.mark.parametrize("parameters", [{}, {"groupBy": "worker"}])
@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+56 9", "'+56 9"),
        ("-Ana", "'-Ana"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t'=1+1"),
        ("Ana;=1+1", "Ana;'=1+1"),
        ('Muñoz-Díaz, "Toño"\n100%', 'Muñoz-Díaz, "Toño"\n100%'),
    ],
)
def test_a_name_stays_text(factory, record_entry, export_rows, parameters, name, expected):
    record_entry(workerId=factory.create_worker(full_name=name).id)

    assert export_rows(**parameters)[0]["Worker"] == expected


def test_every_text_column_escapes_formulas(factory, record_entry, export_rows):
    contractor = factory.create_contractor(name="=1")
    factory.update(factory.worker, full_name="=1", employee_code="=1", contractor_id=contractor.id)
    for record in (
        factory.supervisor,
        factory.field,
        factory.cost_center,
        factory.task,
        factory.unit,
    ):
        factory.update(record, name="=1")
    record_entry(status="voided", voidReason="=1")

    [row] = export_rows()

    assert [value for value in row.values() if "=" in value] == ["'=1"] * 9


def test_groups_have_a_column_per_unit_and_currency(factory, record_entry, export_rows):
    factory.create_rate("1.50")
    record_entry("2")
    record_entry("4")
    record_entry("3.25", taskId=factory.create_task(unit_id=factory.create_unit(name="kg").id).id)

    assert export_rows(groupBy="contractor") == [
        {
            "Contractor": "Own workers",
            "Entries": "3",
            "Entries with no rate": "1",
            "Yield (box)": "6",
            "Yield (kg)": "3.25",
            "Amount (USD)": "9.00",
        }
    ]


@pytest.mark.parametrize("grouping", ["worker", "field", "costCenter", "task", "day"])
def test_groups_match_the_report(factory, record_entry, export_rows, get_report, grouping):
    factory.create_rate()
    record_entry("2")
    record_entry("3", workerId=factory.create_worker().id, fieldId=factory.create_field().id)

    rows = export_rows(groupBy=grouping)

    assert [(next(iter(row.values())), row["Amount (USD)"]) for row in rows] == [
        (group["name"], group["amounts"][0]["amount"])
        for group in get_report(groupBy=grouping)["groups"]
    ]


def test_a_client_without_gzip_receives_the_same_file(admin_client, record_entry):
    record_entry("3")

    compressed = admin_client.get(EXPORT_PATH, headers={"Accept-Encoding": "gzip"})
    plain = admin_client.get(EXPORT_PATH, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert plain.content == compressed.content
