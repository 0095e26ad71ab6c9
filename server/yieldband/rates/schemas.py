from typing import Literal
from uuid import UUID

from pydantic import Field

from yieldband.errors import ErrorResponse
from yieldband.field_types import ApiModel, CalendarDate, Currency, Price, Timestamp
from yieldband.master_data.public_schemas import RatePublic
from yieldband.master_data.requests import RecordUpdate, make_fields_optional
from yieldband.pricing.repricing import RepricingResult

RatePeriod = Literal["current", "future", "expired"]


class RateCreate(ApiModel):
    task_id: UUID
    contractor_id: UUID | None = None
    field_id: UUID | None = None
    price_per_unit: Price
    currency: Currency | None = Field(default=None, description="Null is the company's currency.")
    valid_from: CalendarDate
    valid_to: CalendarDate | None = None
    active: bool = True


@make_fields_optional
class RateUpdate(RateCreate, RecordUpdate):
    """`taskId` cannot change."""


class PriceChange(ApiModel):
    """Ends a rate the day before `validFrom`, and continues it at `pricePerUnit`."""

    updated_at: Timestamp
    price_per_unit: Price
    valid_from: CalendarDate


class RateDetail(RatePublic):
    task_name: str
    unit_name: str
    contractor_name: str | None
    field_name: str | None


class RateFilters(ApiModel):
    task_id: UUID | None = None
    period: RatePeriod | None = Field(default=None, description="Relative to the company's date.")


class RateCheck(ApiModel):
    task_id: UUID
    contractor_id: UUID | None = Field(default=None, description="Null is the own workers.")
    field_id: UUID | None = None
    date: CalendarDate


class RatePreview(RepricingResult):
    """`overridingRates` are more specific, and win for part of the work that the rate covers."""

    overriding_rates: list[RateDetail]


class RateOverlapResponse(ErrorResponse):
    other_rate: RateDetail
