from datetime import timedelta

import pytest

from yieldband.clock import get_current_date


def check_rates(client, task, **parameters):
    query = {"taskId": str(task.id), "date": "2026-03-10", **parameters}
    rates = client.get("/admin/rates/applicable", params=query).raise_for_status().json()
    return [rate["pricePerUnit"] for rate in rates]


@pytest.mark.parametrize(
    ("period", "expected_price"),
    [("expired", "1.0000"), ("current", "2.0000"), ("future", "3.0000")],
)
def test_rates_are_filtered_by_period(factory, admin_client, period, expected_price):
    today = get_current_date(factory.company.time_zone)
    for price, day_offset in [("1", -1), ("2", 0), ("3", 1)]:
        day = today + timedelta(days=day_offset)
        factory.create_rate(price, valid_from=day, valid_to=day)

    rates = admin_client.get("/admin/rates", params={"period": period}).json()["items"]

    assert [rate["pricePerUnit"] for rate in rates] == [expected_price]


def test_the_checker_lists_the_winning_rate_first(factory, admin_client):
    contractor = factory.create_contractor()
    factory.create_rate("1.00")
    factory.create_rate("1.10", field_id=factory.field.id)
    factory.create_rate("1.20", contractor_id=contractor.id)

    prices = check_rates(
        admin_client, factory.task, contractorId=str(contractor.id), fieldId=str(factory.field.id)
    )

    assert prices == ["1.2000", "1.1000", "1.0000"]


def test_the_checker_finds_nothing_on_a_day_without_a_rate(factory, admin_client):
    factory.create_rate()

    assert check_rates(admin_client, factory.task, date="2025-12-31") == []


def test_the_checker_ignores_the_rates_of_another_company(admin_client, other_factory):
    other_factory.create_rate()

    assert check_rates(admin_client, other_factory.task) == []
