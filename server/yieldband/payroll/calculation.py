"""The pay calculation. It reads no database and no clock; docs/pay.md explains the rules."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from functools import cache, partial
from typing import NamedTuple, TypeVar
from uuid import UUID

from yieldband.field_types import PRICE_STEP
from yieldband.grouping import group_by
from yieldband.models.payroll import WageTestBasis
from yieldband.payroll.lines import (
    SECONDS_PER_HOUR,
    ZERO,
    PayLine,
    merge_lines,
    round_amount,
    sum_amounts,
)


class WageTerms(NamedTuple):
    valid_from: date
    hourly_minimum: Decimal
    currency: str
    test_basis: WageTestBasis = "day"
    pays_rest_breaks: bool = False


class CommissionTerms(NamedTuple):
    valid_from: date
    contractor_id: UUID
    percentage: Decimal


TermsT = TypeVar("TermsT", WageTerms, CommissionTerms)


@dataclass(frozen=True)
class WorkedDay:
    hours: PayLine
    # In the wage rule's currency.
    piece_pay: Decimal
    # The time that piece pay must cover: without rest breaks where those are paid separately.
    tested_seconds: int


def find_terms(terms: Iterable[TermsT], day: date) -> TermsT | None:
    """Return the terms in force on `day`: those that began last."""
    started = (item for item in terms if item.valid_from <= day)
    return max(started, key=lambda item: item.valid_from, default=None)


def price_seconds(seconds: int, hourly_rate: Decimal) -> Decimal:
    return round_amount(hourly_rate * seconds / SECONDS_PER_HOUR)


def calculate_minimum_wage_adjustments(
    days: Sequence[WorkedDay], terms: WageTerms
) -> Iterator[PayLine]:
    is_daily = terms.test_basis == "day"
    for tested_days in [[day] for day in days] if is_daily else [list(days)]:
        seconds = sum(day.tested_seconds for day in tested_days)
        piece_pay = sum(day.piece_pay for day in tested_days)
        shortfall = price_seconds(seconds, terms.hourly_minimum) - piece_pay
        if shortfall > 0:
            hours = tested_days[0].hours
            yield PayLine(
                "minimumWageAdjustment",
                hours.worker_id,
                hours.contractor_id,
                hours.work_date if is_daily else None,
                terms.currency,
                shortfall,
                rate=terms.hourly_minimum,
                paid_seconds=seconds,
            )


def calculate_rest_pay(
    days: Sequence[WorkedDay], terms: WageTerms, adjustment: Decimal
) -> Iterator[PayLine]:
    """Pay rest breaks at the greater of the minimum and the average earnings outside them."""
    rest_seconds = sum(day.hours.rest_seconds for day in days)
    if not terms.pays_rest_breaks or rest_seconds == 0:
        return
    seconds = sum(day.tested_seconds for day in days)
    earnings = sum(day.piece_pay for day in days) + adjustment
    rate, amount = terms.hourly_minimum, price_seconds(rest_seconds, terms.hourly_minimum)
    if seconds and (average_pay := round_amount(earnings * rest_seconds / seconds)) > amount:
        rate = (earnings * SECONDS_PER_HOUR / seconds).quantize(PRICE_STEP, ROUND_HALF_UP)
        amount = average_pay
    hours = days[0].hours
    yield PayLine(
        "restPay",
        hours.worker_id,
        hours.contractor_id,
        None,
        terms.currency,
        amount,
        rate=rate,
        rest_seconds=rest_seconds,
    )


def calculate_hourly_lines(
    work_lines: Sequence[PayLine], wage_terms: Sequence[WageTerms]
) -> Iterator[PayLine]:
    """Each worker's days under one contractor and one wage rule are tested together.

    A day without hours takes no part, so its piece pay never offsets another day's shortfall.
    """
    piece_pay: dict[tuple[object, ...], Decimal] = defaultdict(Decimal)
    for line in work_lines:
        if line.kind == "piece":
            piece_pay[line.worker_id, line.work_date, line.currency] += line.amount

    find_wage_terms = cache(partial(find_terms, wage_terms))
    groups = group_by(
        (line for line in work_lines if line.kind == "hours" and line.paid_seconds),
        lambda line: (line.worker_id, line.contractor_id, find_wage_terms(line.work_date)),
    )
    for (worker_id, _, terms), hours_lines in groups.items():
        if terms is None:
            continue
        days = [
            WorkedDay(
                hours,
                piece_pay.get((worker_id, hours.work_date, terms.currency), ZERO),
                hours.paid_seconds - (hours.rest_seconds if terms.pays_rest_breaks else 0),
            )
            for hours in hours_lines
        ]
        adjustments = list(calculate_minimum_wage_adjustments(days, terms))
        yield from adjustments
        yield from calculate_rest_pay(days, terms, sum_amounts(adjustments))


def calculate_commissions(
    lines: Sequence[PayLine], commission_terms: Sequence[CommissionTerms], last_date: date
) -> Iterator[PayLine]:
    """A line that covers several days takes the percentage of `last_date`."""

    @cache
    def find_percentage(contractor_id: UUID | None, day: date) -> Decimal:
        candidates = [item for item in commission_terms if item.contractor_id == contractor_id]
        terms = find_terms(candidates, day)
        return terms.percentage if terms else ZERO

    groups = group_by(
        (line for line in lines if line.amount),
        lambda line: (
            line.contractor_id,
            line.currency,
            find_percentage(line.contractor_id, line.work_date or last_date),
        ),
    )
    for (contractor_id, currency, percentage), group in groups.items():
        if percentage:
            pay = sum_amounts(group)
            amount = round_amount(pay * percentage / 100)
            yield PayLine(
                "commission", None, contractor_id, None, currency, amount, percentage, pay
            )


def calculate_pay(
    work_lines: Sequence[PayLine],
    wage_terms: Sequence[WageTerms],
    commission_terms: Sequence[CommissionTerms],
    last_date: date,
) -> list[PayLine]:
    """Return one period's piece, hours, bonus and other lines, and the lines that follow from them.

    `work_lines` has at most one hours line per worker and date.
    """
    lines = [*work_lines, *calculate_hourly_lines(work_lines, wage_terms)]
    return [*lines, *calculate_commissions(lines, commission_terms, last_date)]


def remove_hourly_details(line: PayLine) -> PayLine:
    """An hourly line's rate and time move with any change, so only its amount is compared."""
    if line.kind in ("minimumWageAdjustment", "restPay"):
        return line._replace(rate=None, paid_seconds=0, rest_seconds=0)
    return line


def negate_line(line: PayLine) -> PayLine:
    return line._replace(
        amount=-line.amount,
        quantity=-line.quantity,
        paid_seconds=-line.paid_seconds,
        rest_seconds=-line.rest_seconds,
    )


def subtract_lines(
    fresh_lines: Iterable[PayLine], stored_lines: Iterable[PayLine]
) -> list[PayLine]:
    """Return the lines that, added to `stored_lines`, make them equal `fresh_lines`."""
    # Nearly all lines are unchanged, and cancelling those first is much faster than merging them.
    counts = Counter(fresh_lines)
    counts.subtract(stored_lines)
    changes = [*(+counts).elements(), *map(negate_line, (-counts).elements())]
    return merge_lines(map(remove_hourly_details, changes))
