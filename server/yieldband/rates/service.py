from typing import Any
from uuid import UUID

from sqlmodel import Session, col

from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Company, Rate
from yieldband.rates.queries import RATES, build_validity_condition
from yieldband.rates.schemas import RateCreate, RateDetail, RateOverlapResponse, RateUpdate


class RateOverlapError(ApiError):
    def __init__(self, other_rate: RateDetail) -> None:
        message = f"Rate {other_rate.id} has the same task, contractor and field on these dates"
        super().__init__(ErrorCode.RATE_OVERLAP, message)
        self.body = RateOverlapResponse(**dict(self.body), other_rate=other_rate)


def refuse_overlap(session: Session, rate: Rate) -> None:
    if not rate.active:
        return
    overlapping_rates = RATES.find_records(
        session,
        rate.company_id,
        col(Rate.id) != rate.id,
        col(Rate.active).is_(True),
        col(Rate.task_id) == rate.task_id,
        col(Rate.contractor_id).is_not_distinct_from(rate.contractor_id),
        col(Rate.field_id).is_not_distinct_from(rate.field_id),
        build_validity_condition(rate.valid_from, rate.valid_to),
    )
    if overlapping_rates:
        raise RateOverlapError(overlapping_rates[0])


def complete_values(write: MasterWrite, values: dict[str, Any]) -> dict[str, Any]:
    """Check the order of the dates, and default the currency to the company's."""
    if values["valid_to"] is not None and values["valid_to"] < values["valid_from"]:
        raise build_field_error("valid_to", "before_start", "validTo must not precede validFrom")
    currency = values["currency"] or write.session.get_one(Company, write.company_id).currency
    return {**values, "currency": currency}


def create_rate(write: MasterWrite, request: RateCreate) -> Rate:
    rate = write.create(Rate, complete_values(write, dict(request)))
    refuse_overlap(write.session, rate)
    return rate


def update_rate(write: MasterWrite, rate_id: UUID, request: RateUpdate) -> Rate:
    rate = write.get_current(Rate, rate_id, request.updated_at)
    write.update(rate, complete_values(write, rate.model_dump() | request.get_values()))
    refuse_overlap(write.session, rate)
    return rate
