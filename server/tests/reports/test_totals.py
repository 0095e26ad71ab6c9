from datetime import date
from decimal import Decimal

import pytest


def get_quantities_by_name(report):
    return {
        group["name"]: Decimal(group["quantities"][0]["quantity"]) for group in report["groups"]
    }


def test_a_report_without_entries_has_zero_totals(get_report):
    totals = {
        "entryCount": 0,
        "unpricedEntryCount": 0,
        "voidedEntryCount": 0,
        "excludedEntryCount": 0,
        "amounts": [],
        "quantities": [],
    }
    assert get_report() == {"totals": totals, "groups": [], "units": []}


def test_amounts_come_from_the_rates_and_not_from_the_phone(factory, record_entry, get_report):
    factory.create_rate("1.20")
    record_entry("10", amount="99.00")
    record_entry("5")

    assert get_report()["totals"]["amounts"] == [{"currency": "USD", "amount": "18.00"}]


def test_currencies_are_totalled_separately(factory, record_entry, get_report):
    pruning = factory.create_task()
    factory.create_rate("1.00")
    factory.create_rate("500", task_id=pruning.id, currency="CLP")
    record_entry("2")
    record_entry("3", taskId=pruning.id)

    assert get_report()["totals"]["amounts"] == [
        {"currency": "CLP", "amount": "1500.00"},
        {"currency": "USD", "amount": "2.00"},
    ]


def test_units_are_totalled_separately(factory, record_entry, get_report):
    kilogram = factory.create_unit(name="kg", decimals=2)
    record_entry("2")
    record_entry("3.25", taskId=factory.create_task(unit_id=kilogram.id).id)

    quantities = get_report()["totals"]["quantities"]

    assert {item["unitId"]: item["quantity"] for item in quantities} == {
        str(factory.unit.id): "2.000",
        str(kilogram.id): "3.250",
    }


def test_a_voided_entry_counts_only_as_voided(factory, record_entry, get_report):
    factory.create_rate()
    record_entry("7", status="voided", voidReason="Counted twice")

    assert get_report()["totals"] == {
        "entryCount": 0,
        "unpricedEntryCount": 0,
        "voidedEntryCount": 1,
        "excludedEntryCount": 0,
        "amounts": [],
        "quantities": [],
    }


def test_an_entry_without_a_rate_has_a_quantity_but_no_amount(factory, record_entry, get_report):
    record_entry("7")

    assert get_report()["totals"] == {
        "entryCount": 1,
        "unpricedEntryCount": 1,
        "voidedEntryCount": 0,
        "excludedEntryCount": 0,
        "amounts": [],
        "quantities": [{"unitId": str(factory.unit.id), "quantity": "7.000"}],
    }


def test_the_date_range_includes_both_ends(record_entry, get_report):
    for day in (9, 10, 11, 12):
        record_entry(str(day), date=date(2026, 3, day))

    report = get_report(dateFrom="2026-03-10", dateTo="2026-03-11", groupBy="day")

    assert get_quantities_by_name(report) == {"2026-03-10": 10, "2026-03-11": 11}


def test_a_reversed_date_range_is_refused(admin_client):
    response = admin_client.get("/admin/reports/yield?dateFrom=2026-03-11&dateTo=2026-03-10")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("grouping", "model_name"),
    [("field", "field"), ("costCenter", "cost_center"), ("task", "task"), ("worker", "worker")],
)
class TestByRecord:
    @pytest.fixture
    def second_record(self, factory, record_entry, grouping, model_name):
        record = getattr(factory, f"create_{model_name}")()
        record_entry("2")
        record_entry("3")
        record_entry("7", **{f"{grouping}Id": record.id})
        return record

    def test_a_filter_keeps_the_entries_of_its_record(self, get_report, grouping, second_record):
        totals = get_report(**{f"{grouping}Id": str(second_record.id)})["totals"]

        assert totals["quantities"][0]["quantity"] == "7.000"

    def test_each_record_has_a_group(
        self, factory, get_report, grouping, model_name, second_record
    ):
        groups = get_report(groupBy=grouping)["groups"]

        assert {group["key"]: group["quantities"][0]["quantity"] for group in groups} == {
            str(getattr(factory, model_name).id): "5.000",
            str(second_record.id): "7.000",
        }


class TestByContractor:
    @pytest.fixture(autouse=True)
    def contractor(self, factory, record_entry):
        contractor = factory.create_contractor(name="Valle Verde")
        record_entry("2")
        record_entry("7", workerId=factory.create_worker(contractor_id=contractor.id).id)
        return contractor

    def test_own_workers_form_a_group_without_a_name(self, get_report):
        assert get_quantities_by_name(get_report(groupBy="contractor")) == {
            "Valle Verde": 7,
            None: 2,
        }

    def test_the_filter_selects_a_contractor(self, get_report, contractor):
        report = get_report(groupBy="contractor", contractorId=str(contractor.id))

        assert get_quantities_by_name(report) == {"Valle Verde": 7}

    def test_the_filter_selects_own_workers(self, get_report):
        report = get_report(groupBy="contractor", contractorId="own")

        assert get_quantities_by_name(report) == {None: 2}

    def test_a_worker_group_names_the_contractor(self, get_report, contractor):
        [group] = get_report(groupBy="worker", contractorId=str(contractor.id))["groups"]

        assert group["contractorNames"] == ["Valle Verde"]


def test_workers_with_the_same_name_stay_apart(factory, record_entry, get_report):
    for _ in range(2):
        record_entry(workerId=factory.create_worker(full_name="Rosa Quispe").id)

    assert [group["entryCount"] for group in get_report()["groups"]] == [1, 1]


def test_groups_are_in_alphabetical_order_despite_accents(factory, record_entry, get_report):
    for name in ("Zoe", "Ángel", "Bruno"):
        record_entry(workerId=factory.create_worker(full_name=name).id)

    assert [group["name"] for group in get_report()["groups"]] == ["Ángel", "Bruno", "Zoe"]


def test_another_company_sees_no_totals(record_entry, factory, other_factory):
    record_entry()

    response = other_factory.create_admin_client().get(
        f"/admin/reports/yield?workerId={factory.worker.id}"
    )

    assert response.json()["groups"] == []
