import csv
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.payroll.office import FIRST_WEEK, MONDAY, TUESDAY, sum_field
from yieldband.pricing.contractor_history import change_worker_contractor


@pytest.fixture
def period(office):
    office.create_rate("7")
    return office.create_period(FIRST_WEEK)


def export_csv(office, period, **params):
    path = f"/admin/pay-periods/{period['id']}/export.csv"
    text = office.client.get(path, params=params).raise_for_status().content.decode("utf-8-sig")
    delimiter = ";" if params.get("decimalSeparator") == "comma" else ","
    return list(csv.DictReader(text.splitlines(), delimiter=delimiter))


def export_workbook(office, period):
    response = office.client.get(f"/admin/pay-periods/{period['id']}/export.xlsx")
    headings, *rows = load_workbook(BytesIO(response.raise_for_status().content)).active.rows
    return [{head.value: cell for head, cell in zip(headings, row, strict=True)} for row in rows]


@pytest.mark.parametrize("is_closed", [False, True], ids=["open", "closed"])
def test_report_statements_settlement_costs_and_exports_agree(office, factory, period, is_closed):
    contractor = factory.create_contractor()
    hired = factory.create_worker(contractor_id=contractor.id)
    office.create_commission(contractor, "10")
    office.create_wage_rule(paysRestBreaks=True)
    for worker in (factory.worker, hired):
        office.record_yield("3.333", MONDAY, worker)
        office.record_yield("1.111", MONDAY, worker, fieldId=factory.create_field().id)
        office.record_yield("20", TUESDAY, worker)
        office.record_hours(8, MONDAY, worker, rest_seconds=1200)
        office.add_bonus("10.01", workerId=worker.id)
    if is_closed:
        office.close(period)

    summary = office.read_summary(period)
    [total], [settlement] = summary["totals"], summary["settlements"]
    statements = office.read_statements(period)
    report = office.read("reports/yield", dateFrom=period["dateFrom"], dateTo=period["dateTo"])
    workbook_rows = export_workbook(office, period)

    # Each worker: 171.11 of piece pay, 45.56 of top-up, 3.33 of rest pay and the bonus.
    pay = Decimal("230.01") * 2
    assert report["totals"]["amounts"][0]["amount"] == total["piecePay"] == "342.22"
    assert Decimal(total["pay"]) == pay
    assert sum(sum_field(statement["lines"], "amount") for statement in statements) == pay
    assert sum(sum_field(statement["totals"], "pay") for statement in statements) == pay
    assert sum_field(export_csv(office, period), "Gross pay") == pay
    assert sum(Decimal(str(row["Gross pay"].value)) for row in workbook_rows) == pay
    assert (settlement["pay"], settlement["commission"]) == ("230.01", "23.00")
    assert sum_field(summary["costs"], "cost") == Decimal(total["cost"]) == pay + 23


def test_statements_never_show_a_commission(office, factory, period):
    contractor = factory.create_contractor()
    office.create_commission(contractor, "10")
    office.record_yield("10", worker=factory.create_worker(contractor_id=contractor.id))

    assert "commission" not in str(office.read_statements(period, contractorId=contractor.id))


def test_statement_attributes_a_bonus(office, factory, period):
    office.add_bonus("20", reason="Cleanest bins")

    [line] = office.read_statements(period, workerId=factory.worker.id)[0]["lines"]

    assert line["reason"] == "Cleanest bins"
    assert line["administratorName"] == factory.administrator.name


def test_change_of_contractor_splits_a_workers_pay(office, factory, session, period):
    contractor = factory.create_contractor()
    office.create_wage_rule()
    office.record_yield("1", MONDAY)
    office.record_hours(2, TUESDAY)

    change_worker_contractor(session, factory.worker, contractor.id, TUESDAY)
    session.commit()

    rows = office.read_summary(period)["workers"]
    assert {row["contractorName"]: row["pay"] for row in rows} == {
        None: "7.00",
        contractor.name: "20.00",
    }


def test_currencies_have_separate_rows_and_hours_count_once(office, period):
    office.record_yield("1")
    office.record_hours(8)
    office.add_bonus("5", currency="EUR")

    rows = [(row["Currency"], row["Gross pay"], row["Hours"]) for row in export_csv(office, period)]

    assert rows == [("USD", "7.00", "8.00"), ("EUR", "5.00", "0.00")]


def test_piece_pay_in_another_currency_than_the_minimum_is_reported(office, period):
    office.create_wage_rule(currency="EUR")
    office.record_yield("1")

    assert office.read_summary(period)["otherCurrencyWorkerCount"] == 1


def test_top_up_is_charged_to_the_fields_of_its_day(office, factory, period):
    other_field = factory.create_field()
    office.create_wage_rule()
    office.record_hours(4)
    office.record_yield("1")
    office.record_yield("3", fieldId=other_field.id)

    costs = office.read_summary(period)["costs"]

    assert {cost["fieldName"]: cost["otherPay"] for cost in costs} == {
        factory.field.name: "3.00",
        other_field.name: "9.00",
    }


def test_csv_escapes_formulas_but_not_negative_amounts(office, factory, period):
    worker = factory.create_worker(full_name="=1+1")
    office.add_bonus("-2.50", kind="other", workerId=worker.id)

    [row] = export_csv(office, period, decimalSeparator="comma")

    assert (row["Worker"], row["Gross pay"]) == ("'=1+1", "-2,50")


def test_workbook_keeps_codes_and_names_as_text(office, factory, period):
    office.record_yield("1", worker=factory.create_worker(full_name="=1+1", employee_code="007"))

    [row] = export_workbook(office, period)

    cells = [(row[name].value, row[name].data_type) for name in ("Employee code", "Worker")]
    assert cells == [("007", "s"), ("=1+1", "s")]


def test_period_without_work_exports_only_headings(office, period):
    assert export_csv(office, period) == []


@pytest.mark.parametrize("is_closed", [False, True])
def test_a_page_of_statements_continues_the_previous_one(office, factory, period, is_closed):
    for name, quantity in (("Carla", "3"), ("Ana", "1"), ("Bruno", "2")):
        office.record_yield(quantity, worker=factory.create_worker(full_name=name))
    if is_closed:
        office.close(period)

    [statement] = office.read_statements(period, limit=1, offset=1)

    assert statement["workerName"] == "Bruno"
    assert [line["quantity"] for line in statement["lines"]] == ["2.000"]


def test_only_the_export_of_an_open_period_is_named_a_draft(office, period):
    path = f"/admin/pay-periods/{period['id']}/export.csv"
    open_response = office.client.get(path)
    office.close(period)

    closed_response = office.client.get(path)

    assert open_response.headers["Content-Disposition"].endswith('2026-03-15_draft.csv"')
    assert closed_response.headers["Content-Disposition"].endswith('2026-03-15.csv"')
