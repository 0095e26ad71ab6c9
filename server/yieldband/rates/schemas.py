from typing import Literal
from uuid import UUID

from pydantic import Field

from yieldband.errors import ErrorResponse
from yieldband.field_types import ApiModel, CalendarDate, Currency, Price
from yieldband.master_data.public_schemas import RatePublic
from yieldband.master_data.requests import RecordUpdate, make_fields_optional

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


class RateDetail(RatePublic):
    task_name: str
    unit_name: str
    contractor_name: str | None
    field_name: str | None


class RateFilters(ApiModel):
    task_id: UUID | None = None
    period: RatePeriod | None = Field(default=None, description="Relative to the company's date.")


class RateOverlapResponse(ErrorResponse):
    other_rate: RateDetail
