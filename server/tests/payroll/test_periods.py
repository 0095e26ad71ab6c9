from concurrent.futures import ThreadPoolExecutor
from datetime import date
from uuid import uuid4

import pytest

from tests.payroll.office import FIRST_WEEK, MONDAY, SECOND_WEEK, THIRD_WEEK, TUESDAY


@pytest.mark.parametrize(
    ("date_from", "date_to", "fields"),
    [
        ("2026-03-15", "2026-03-20", {"dateFrom": "period_overlap"}),
        ("2026-03-01", "2026-03-09", {"dateTo": "period_overlap"}),
        ("2026-04-02", "2026-04-01", {"dateTo": "before_start"}),
        ("2026-04-01", "2026-07-03", {"dateTo": "period_too_long"}),
    ],
)
def test_invalid_dates_are_refused(office, date_from, date_to, fields):
    office.create_period(FIRST_WEEK)

    response = office.post("pay-periods", dateFrom=date_from, dateTo=date_to)

    assert response.json()["fields"] == fields


def test_dates_of_an_open_period_can_change(office):
    path = f"/admin/pay-periods/{office.create_period(FIRST_WEEK)['id']}"

    response = office.client.put(path, json={"dateFrom": "2026-03-09", "dateTo": "2026-03-22"})

    assert response.json()["dateTo"] == "2026-03-22"


def test_open_period_can_be_deleted(office):
    office.client.delete(f"/admin/pay-periods/{office.create_period(FIRST_WEEK)['id']}")

    assert office.read("pay-periods")["items"] == []


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/close")])
def test_closed_period_cannot_change(office, method, suffix):
    period = office.close(office.create_period(FIRST_WEEK))

    response = office.client.request(
        method, f"/admin/pay-periods/{period['id']}{suffix}", json=period
    )

    assert (response.status_code, response.json()["code"]) == (409, "period_closed")


def test_periods_close_in_order(office):
    office.create_period(FIRST_WEEK)
    second = office.create_period(SECOND_WEEK)

    assert office.post(f"pay-periods/{second['id']}/close").json()["code"] == "earlier_period_open"


def test_closing_records_the_total_and_who_closed(office, factory):
    office.create_rate("7")
    office.record_yield("5")

    period = office.close(office.create_period(FIRST_WEEK))

    assert period["totals"] == [{"currency": "USD", "amount": "35.00"}]
    assert period["closedByName"] == factory.administrator.name


def test_simultaneous_closings_store_the_lines_once(office):
    office.create_rate("7")
    office.record_yield("5")
    period = office.create_period(FIRST_WEEK)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(office.post, [f"pay-periods/{period['id']}/close"] * 2))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert office.read_summary(period)["totals"][0]["pay"] == "35.00"


def test_work_outside_every_period_is_listed_per_gap(office):
    office.create_period(SECOND_WEEK)
    office.record_yield("1", MONDAY)
    office.record_hours(1, TUESDAY)
    office.record_yield("1", SECOND_WEEK[0])
    office.add_bonus("5", workDate=THIRD_WEEK[0])

    assert office.read("pay-periods")["uncoveredDates"] == [
        {"dateFrom": "2026-03-09", "dateTo": "2026-03-10", "dayCount": 2},
        {"dateFrom": "2026-03-23", "dateTo": "2026-03-23", "dayCount": 1},
    ]


def test_two_wage_rules_cannot_begin_on_one_day(office):
    office.create_wage_rule(validFrom=date(2026, 1, 1))

    response = office.post("wage-rules", hourlyMinimum="9", currency="USD", validFrom="2026-01-01")

    assert response.json()["fields"] == {"validFrom": "duplicate_value"}


@pytest.mark.parametrize(("amount", "reason"), [("0", "zero"), ("-5", "negative_bonus")])
def test_bonus_must_be_positive(office, amount, reason):
    assert office.post_extra_pay(amount).json()["fields"] == {"amount": reason}


def test_repeated_bonus_request_is_paid_once(office):
    request_id = uuid4()

    for _ in range(2):
        office.add_bonus("20", requestId=request_id)

    assert office.read("extra-pay")["totalCount"] == 1


def test_request_id_of_another_bonus_is_refused(office):
    request_id = uuid4()
    office.add_bonus("20", requestId=request_id)

    assert office.post_extra_pay("25", requestId=request_id).json()["code"] == "correction_exists"
