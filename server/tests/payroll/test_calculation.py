from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from yieldband.payroll.calculation import CommissionTerms, WageTerms, calculate_pay
from yieldband.payroll.lines import PayLine, sum_amounts, sum_by_currency

WORKER, CONTRACTOR = uuid4(), uuid4()
MONDAY, TUESDAY, *_, SUNDAY = WEEK = [date(2026, 3, 9) + timedelta(days) for days in range(7)]


def build_day(day, *, hours=0, pay=0, rest_minutes=0, contractor=None, currency="USD"):
    worked = PayLine("hours", WORKER, contractor, day)
    return [
        worked._replace(paid_seconds=round(hours * 3600), rest_seconds=rest_minutes * 60),
        PayLine("piece", WORKER, contractor, day, currency, Decimal(pay)),
    ]


def build_terms(minimum="10", valid_from=MONDAY, **values):
    return WageTerms(valid_from, Decimal(minimum), "USD", **values)


def calculate_lines(work_lines, *wage_terms, commissions=()):
    return calculate_pay(work_lines, wage_terms, commissions, SUNDAY)


def list_amounts(lines, kind):
    return [str(line.amount) for line in lines if line.kind == kind]


class TestPublishedExamples:
    @pytest.mark.parametrize(("test_basis", "expected"), [("day", 105), ("period", 100)])
    def test_ten_an_hour_and_seven_a_piece(self, test_basis, expected):
        work = build_day(MONDAY, hours=3, pay=5 * 7) + build_day(TUESDAY, hours=7, pay=9 * 7)

        assert sum_amounts(calculate_lines(work, build_terms(test_basis=test_basis))) == expected

    def test_guarantee_is_rounded_half_up_to_the_cent(self):
        lines = calculate_lines(build_day(MONDAY, hours=7.6, pay=100), build_terms("25.41"))

        assert sum_amounts(lines) == Decimal("193.12")

    @pytest.mark.parametrize("test_basis", ["day", "period"])
    def test_california_rest_pay(self, test_basis):
        daily_pay = [150, 170, 180, 200, 220]
        work = [
            line
            for day, pay in zip(WEEK, daily_pay, strict=False)
            for line in build_day(day, hours=8, pay=pay, rest_minutes=20)
        ]

        lines = calculate_lines(work, build_terms(test_basis=test_basis, pays_rest_breaks=True))

        assert list_amounts(lines, "restPay") == ["40.00"]
        assert sum_amounts(lines) == 960


def test_without_a_wage_rule_hours_add_nothing():
    assert sum_amounts(calculate_lines(build_day(MONDAY, hours=8, pay=20))) == 20


def test_hours_without_yield_are_paid_the_minimum():
    assert sum_amounts(calculate_lines(build_day(MONDAY, hours=8), build_terms())) == 80


def test_yield_without_hours_does_not_offset_another_day():
    work = build_day(MONDAY, pay=500) + build_day(TUESDAY, hours=8, pay=50)

    lines = calculate_lines(work, build_terms(test_basis="period"))

    assert list_amounts(lines, "minimumWageAdjustment") == ["30.00"]


def test_bonus_is_paid_on_top_of_the_minimum():
    bonus = PayLine("bonus", WORKER, None, MONDAY, "USD", Decimal(25))

    assert sum_amounts(calculate_lines([*build_day(MONDAY, hours=8), bonus], build_terms())) == 105


def test_each_day_takes_the_rule_in_force():
    work = build_day(MONDAY, hours=1) + build_day(TUESDAY, hours=1)

    lines = calculate_lines(work, build_terms("10"), build_terms("12", TUESDAY))

    assert list_amounts(lines, "minimumWageAdjustment") == ["10.00", "12.00"]


def test_pay_in_another_currency_does_not_count_towards_the_minimum():
    lines = calculate_lines(build_day(MONDAY, hours=8, pay=900, currency="EUR"), build_terms())

    assert sum_by_currency(lines) == {"EUR": 900, "USD": 80}


def test_each_contractor_owes_the_minimum_for_its_own_days():
    work = build_day(MONDAY, hours=8, pay=500)
    work += build_day(TUESDAY, hours=8, pay=50, contractor=CONTRACTOR)

    *_, adjustment = calculate_lines(work, build_terms(test_basis="period"))

    assert (adjustment.contractor_id, adjustment.amount) == (CONTRACTOR, 30)


def test_rest_breaks_paid_separately_are_not_topped_up_too():
    work = build_day(MONDAY, hours=8, pay=20, rest_minutes=30)

    lines = calculate_lines(work, build_terms(pays_rest_breaks=True))

    assert list_amounts(lines, "minimumWageAdjustment") == ["55.00"]
    assert list_amounts(lines, "restPay") == ["5.00"]


def test_a_day_of_rest_alone_is_paid_the_minimum():
    work = build_day(MONDAY, hours=0.5, rest_minutes=30)

    assert sum_amounts(calculate_lines(work, build_terms(pays_rest_breaks=True))) == 5


def test_commission_takes_each_days_percentage_of_all_pay():
    work = build_day(MONDAY, hours=8, pay=50, contractor=CONTRACTOR)
    work += build_day(TUESDAY, pay=100, contractor=CONTRACTOR)
    commissions = [
        CommissionTerms(MONDAY, CONTRACTOR, Decimal(10)),
        CommissionTerms(TUESDAY, CONTRACTOR, Decimal("12.5")),
    ]

    lines = calculate_lines(work, build_terms(), commissions=commissions)

    assert list_amounts(lines, "commission") == ["8.00", "12.50"]
