"""Rate selection. The phone has the same rule, and both run rate-selection-vectors.json."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple, TypeVar
from uuid import UUID

from yieldband.models import Rate


class RateRow(NamedTuple):
    """The columns of a `Rate` that pricing reads. It is much cheaper to load than the model."""

    id: UUID
    active: bool
    task_id: UUID
    contractor_id: UUID | None
    field_id: UUID | None
    valid_from: date
    valid_to: date | None
    price_per_unit: Decimal
    currency: str


RateT = TypeVar("RateT", Rate, RateRow)


def get_specificity(rate: Rate | RateRow) -> tuple[bool, bool]:
    return rate.contractor_id is not None, rate.field_id is not None


def list_applicable_rates(
    rates: Iterable[RateT],
    *,
    task_id: UUID,
    contractor_id: UUID | None,
    field_id: UUID | None,
    work_date: date,
) -> list[RateT]:
    """Return the rates that apply to the work, most specific first."""
    applicable = (
        rate
        for rate in rates
        if rate.active
        and rate.task_id == task_id
        and rate.contractor_id in (None, contractor_id)
        and rate.field_id in (None, field_id)
        and rate.valid_from <= work_date <= (rate.valid_to or date.max)
    )
    return sorted(applicable, key=get_specificity, reverse=True)


def select_rate(
    rates: Iterable[RateT],
    *,
    task_id: UUID,
    contractor_id: UUID | None,
    field_id: UUID | None,
    work_date: date,
) -> RateT | None:
    applicable = list_applicable_rates(
        rates, task_id=task_id, contractor_id=contractor_id, field_id=field_id, work_date=work_date
    )
    return applicable[0] if applicable else None
