"""Writing a rate. Each write returns a RateChange, which is then previewed or committed."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session

from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Company, Rate
from yieldband.pricing.repricing import RepricingFilters, preview_repricing, reprice_entries
from yieldband.rates.queries import RATES, find_concurrent_rates, find_overriding_rates
from yieldband.rates.schemas import (
    PriceChange,
    RateCreate,
    RateDetail,
    RateOverlapResponse,
    RatePreview,
    RateUpdate,
)


class RateOverlapError(ApiError):
    def __init__(self, other_rate: RateDetail) -> None:
        message = f"Rate {other_rate.id} has the same task, contractor and field on these dates"
        super().__init__(ErrorCode.RATE_OVERLAP, message)
        self.body = RateOverlapResponse(**dict(self.body), other_rate=other_rate)


@dataclass(frozen=True)
class RateChange:
    """An uncommitted rate, and the ends of the validity that it had before."""

    rate: Rate
    previous_dates: tuple[date, ...] = ()

    def get_repricing_filters(self) -> RepricingFilters:
        dates = (*get_validity(self.rate), *self.previous_dates)
        return {"task_id": self.rate.task_id, "date_from": min(dates), "date_to": max(dates)}


def get_validity(rate: Rate) -> tuple[date, date]:
    return rate.valid_from, rate.valid_to or date.max


def refuse_overlap(session: Session, rate: Rate) -> None:
    for other in find_concurrent_rates(session, rate):
        if (other.contractor_id, other.field_id) == (rate.contractor_id, rate.field_id):
            raise RateOverlapError(RATES.get_record(session, other.company_id, other.id))


def complete_values(write: MasterWrite, values: dict[str, Any]) -> dict[str, Any]:
    """Check the order of the dates, and default the currency to the company's."""
    if values["valid_to"] is not None and values["valid_to"] < values["valid_from"]:
        raise build_field_error("valid_to", "before_start", "validTo must not precede validFrom")
    currency = values["currency"] or write.session.get_one(Company, write.company_id).currency
    return {**values, "currency": currency}


def create_rate(write: MasterWrite, request: RateCreate) -> RateChange:
    rate = write.create(Rate, complete_values(write, dict(request)))
    refuse_overlap(write.session, rate)
    return RateChange(rate)


def update_rate(write: MasterWrite, rate_id: UUID, request: RateUpdate) -> RateChange:
    rate = write.get_current(Rate, rate_id, request.updated_at)
    change = RateChange(rate, get_validity(rate))
    write.update(rate, complete_values(write, rate.model_dump() | request.get_values()))
    refuse_overlap(write.session, rate)
    return change


def change_price(write: MasterWrite, rate_id: UUID, request: PriceChange) -> RateChange:
    """From the rate's own first day there is nothing to end, so its price is replaced."""
    rate = write.get_current(Rate, rate_id, request.updated_at)
    first_day, last_day = get_validity(rate)
    if not first_day <= request.valid_from <= last_day:
        message = "validFrom must be a day on which the rate is valid"
        raise build_field_error("valid_from", "outside_rate", message)

    changed_values = {"price_per_unit": request.price_per_unit, "valid_from": request.valid_from}
    if request.valid_from == first_day:
        write.update(rate, changed_values)
        return RateChange(rate)
    next_rate = RateCreate.model_validate(rate).model_copy(update=changed_values)
    write.update(rate, {"valid_to": request.valid_from - timedelta(days=1)})
    return create_rate(write, next_rate)


def preview_change(session: Session, change: RateChange) -> RatePreview:
    rate = change.rate
    repricing = preview_repricing(session, rate.company_id, **change.get_repricing_filters())
    preview = RatePreview(**dict(repricing), overriding_rates=find_overriding_rates(session, rate))
    session.rollback()
    return preview


def commit_change(session: Session, change: RateChange) -> RateDetail:
    rate = change.rate
    reprice_entries(session, rate.company_id, **change.get_repricing_filters())
    session.commit()
    return RATES.get_record(session, rate.company_id, rate.id)
