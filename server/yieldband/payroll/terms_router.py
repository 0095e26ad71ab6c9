"""Wage rules and commissions."""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlmodel import col

from yieldband.field_types import (
    DECIMAL_SCHEMA,
    ApiModel,
    CalendarDate,
    Currency,
    DecimalString,
    Price,
    Timestamp,
)
from yieldband.master_data.listing import RecordView, select_columns
from yieldband.master_data.record_router import create_record_router
from yieldband.master_data.requests import RecordUpdate, make_fields_optional
from yieldband.models import Commission, Contractor, WageRule
from yieldband.models.payroll import WageTestBasis

Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), DECIMAL_SCHEMA]


class WageRuleCreate(ApiModel):
    """Applies until the next rule. An `hourlyMinimum` of 0 ends the guarantee."""

    valid_from: CalendarDate
    hourly_minimum: Price
    currency: Currency
    test_basis: WageTestBasis = "day"
    pays_rest_breaks: bool = False
    active: bool = True


@make_fields_optional
class WageRuleUpdate(WageRuleCreate, RecordUpdate):
    pass


class WageRulePublic(ApiModel):
    id: UUID
    valid_from: date
    hourly_minimum: DecimalString
    currency: str
    test_basis: WageTestBasis
    pays_rest_breaks: bool
    active: bool
    updated_at: Timestamp


class CommissionCreate(ApiModel):
    """Applies until the contractor's next commission. A `percentage` of 0 ends it."""

    contractor_id: UUID
    valid_from: CalendarDate
    percentage: Percentage
    active: bool = True


@make_fields_optional
class CommissionUpdate(CommissionCreate, RecordUpdate):
    pass


class CommissionPublic(ApiModel):
    id: UUID
    contractor_id: UUID
    contractor_name: str
    valid_from: date
    percentage: DecimalString
    active: bool
    updated_at: Timestamp


WAGE_RULES = RecordView(WageRulePublic, select_columns(WageRule), ("currency",), ("valid_from",))
COMMISSIONS = RecordView(
    CommissionPublic,
    select_columns(Commission, col(Contractor.name).label("contractor_name")).join_from(
        Commission, Contractor
    ),
    ("contractor_name",),
    ("contractor_name", "valid_from"),
)

router = APIRouter(prefix="/admin")
router.include_router(
    create_record_router("/wage-rules", WageRule, WAGE_RULES, WageRuleCreate, WageRuleUpdate)
)
router.include_router(
    create_record_router(
        "/commissions", Commission, COMMISSIONS, CommissionCreate, CommissionUpdate
    )
)
