"""Bonuses and other amounts. One is cancelled and entered again, never edited."""

from datetime import date
from decimal import Decimal
from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4, uuid5

from fastapi import APIRouter, Query
from pydantic import Field
from sqlmodel import col

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import (
    AMOUNT_STEP,
    DECIMAL_SCHEMA,
    ApiModel,
    CalendarDate,
    Currency,
    DecimalString,
    Name,
    Timestamp,
    round_to,
)
from yieldband.master_data.listing import ListParameters, RecordList, RecordView, select_columns
from yieldband.master_data.requests import RecordUpdate
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Administrator, ExtraPay, Worker
from yieldband.models.payroll import ExtraPayKind

router = APIRouter(prefix="/admin/extra-pay", tags=["payroll"])

SignedAmount = Annotated[
    Decimal, Field(gt=-(10**9), lt=10**9, decimal_places=2), round_to(AMOUNT_STEP), DECIMAL_SCHEMA
]


class ExtraPayCreate(ApiModel):
    """A bonus is positive. An amount of the kind `other` may be negative."""

    request_id: UUID = Field(
        default_factory=uuid4, description="Repeating a request with the same one adds nothing."
    )
    worker_id: UUID
    work_date: CalendarDate
    kind: ExtraPayKind
    amount: SignedAmount
    currency: Currency
    reason: Name


class ExtraPayUpdate(RecordUpdate):
    active: bool


class ExtraPayPublic(ApiModel):
    id: UUID
    worker_id: UUID
    worker_name: str
    work_date: date
    kind: ExtraPayKind
    amount: DecimalString
    currency: str
    reason: str
    administrator_name: str
    active: bool
    updated_at: Timestamp


class ExtraPayQuery(ListParameters):
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None


EXTRA_PAY = RecordView(
    ExtraPayPublic,
    select_columns(
        ExtraPay,
        col(Worker.full_name).label("worker_name"),
        col(Administrator.name).label("administrator_name"),
    )
    .join_from(ExtraPay, Worker)
    .join_from(ExtraPay, Administrator),
    ("worker_name", "reason"),
    ("work_date", "worker_name"),
)


def store_extra_pay(write: MasterWrite, request: ExtraPayCreate) -> ExtraPay:
    """A retry after a lost response returns the stored record, so the amount is paid once."""
    record_id = uuid5(write.company_id, str(request.request_id))
    values = request.model_dump(by_alias=False, exclude={"request_id"})
    stored = write.session.get(ExtraPay, record_id)
    if stored is None:
        return write.create(ExtraPay, values, id=record_id, created_by=write.administrator.id)
    if stored.model_dump(include=set(values)) != values:
        message = f"requestId {request.request_id} was used for a different amount"
        raise ApiError(ErrorCode.CORRECTION_EXISTS, message)
    return stored


@router.get("")
def list_extra_pay(
    query: Annotated[ExtraPayQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[ExtraPayPublic]:
    dates = col(ExtraPay.work_date).between(query.date_from or date.min, query.date_to or date.max)
    return EXTRA_PAY.list_records(session, administrator.company_id, query, dates)


@router.post("", status_code=HTTPStatus.CREATED)
def create_extra_pay(
    request: ExtraPayCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> ExtraPayPublic:
    if request.amount == 0:
        raise build_field_error("amount", "zero", "amount must not be 0")
    if request.kind == "bonus" and request.amount < 0:
        raise build_field_error("amount", "negative_bonus", "amount of a bonus must be positive")
    record = store_extra_pay(MasterWrite(session, administrator), request)
    session.commit()
    return EXTRA_PAY.get_record(session, record.company_id, record.id)


@router.patch("/{id}")
def update_extra_pay(
    id: UUID, request: ExtraPayUpdate, administrator: CurrentAdministrator, session: DatabaseSession
) -> ExtraPayPublic:
    record = MasterWrite(session, administrator).apply(ExtraPay, id, request)
    session.commit()
    return EXTRA_PAY.get_record(session, record.company_id, record.id)
