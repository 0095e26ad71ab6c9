"""The pay line, from which every statement, settlement and export is added up."""

from collections.abc import Iterable
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from uuid import UUID

from yieldband.field_types import AMOUNT_STEP
from yieldband.grouping import group_by
from yieldband.models.payroll import PayLineKind

ZERO = Decimal("0.00")
SECONDS_PER_HOUR = 3600


class PayLine(NamedTuple):
    """One amount, or one day's hours. Its `kind` decides which of the other fields are set.

    piece: `quantity` of the task's unit at the price `rate`; with no rate it has no currency.
    hours: the day's `paid_seconds`, of which `rest_seconds`; no currency.
    minimumWageAdjustment: what `paid_seconds` at the hourly `rate` exceeds the piece pay by.
    restPay: `rest_seconds` at the hourly `rate`.
    bonus, other: the amount of `extra_pay_id`.
    commission: `rate` percent of the pay in `quantity`; no worker.
    """

    kind: PayLineKind
    worker_id: UUID | None
    # Null for the company's own workers.
    contractor_id: UUID | None
    # Null for a line that covers several days.
    work_date: date | None
    currency: str | None = None
    amount: Decimal = ZERO
    rate: Decimal | None = None
    quantity: Decimal = ZERO
    paid_seconds: int = 0
    rest_seconds: int = 0
    task_id: UUID | None = None
    field_id: UUID | None = None
    cost_center_id: UUID | None = None
    extra_pay_id: UUID | None = None
    # Set on a retroactive adjustment: the closed period that it corrects.
    source_period_id: UUID | None = None


class Payee(NamedTuple):
    """The fields of a `PayLine` that say whom it pays."""

    worker_id: UUID | None
    contractor_id: UUID | None


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(AMOUNT_STEP, ROUND_HALF_UP)


def sum_amounts(lines: Iterable[PayLine]) -> Decimal:
    """The caller passes lines of one currency."""
    return sum((line.amount for line in lines), ZERO)


def sum_by_currency(lines: Iterable[PayLine]) -> dict[str, Decimal]:
    groups = group_by(lines, lambda line: line.currency or "")
    return {currency: sum_amounts(groups[currency]) for currency in sorted(groups) if currency}


def merge_lines(lines: Iterable[PayLine]) -> list[PayLine]:
    """Add up the lines that differ only in amount, quantity and seconds. Drop those that cancel."""
    groups = group_by(
        lines,
        lambda line: line._replace(amount=ZERO, quantity=ZERO, paid_seconds=0, rest_seconds=0),
    )
    merged = (
        key._replace(
            amount=sum_amounts(group),
            quantity=sum((line.quantity for line in group), ZERO),
            paid_seconds=sum(line.paid_seconds for line in group),
            rest_seconds=sum(line.rest_seconds for line in group),
        )
        for key, group in groups.items()
    )
    return [
        line
        for line in merged
        if line.amount or line.quantity or line.paid_seconds or line.rest_seconds
    ]
