"""Creating, changing and closing pay periods."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import Session

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.clock import get_current_time
from yieldband.companies.locking import lock_company
from yieldband.companies.records import get_company_record
from yieldband.database import DatabaseSession, begin_snapshot
from yieldband.models import Administrator, PayPeriod
from yieldband.payroll.finalization import close_period
from yieldband.payroll.period_lines import has_waiting_adjustments
from yieldband.payroll.periods import (
    list_periods,
    list_uncovered_dates,
    lock_open_period,
    validate_dates,
)
from yieldband.payroll.schemas import PayPeriodDates, PayPeriodList, PayPeriodPublic

router = APIRouter(prefix="/admin/pay-periods", tags=["payroll"])


def describe_period(session: Session, period: PayPeriod) -> PayPeriodPublic:
    closed_by = session.get(Administrator, period.closed_by) if period.closed_by else None
    totals = [{"currency": key, "amount": value} for key, value in (period.totals or {}).items()]
    return PayPeriodPublic(
        **period.model_dump(exclude={"totals"}),
        closed_by_name=closed_by.name if closed_by else None,
        totals=totals if period.closed_at else None,
    )


@router.get("")
def list_pay_periods(
    administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriodList:
    begin_snapshot(session)
    company_id = administrator.company_id
    periods = list_periods(session, company_id)
    return PayPeriodList(
        items=[describe_period(session, period) for period in periods],
        uncovered_dates=list_uncovered_dates(session, company_id),
        has_waiting_adjustments=has_waiting_adjustments(session, company_id),
    )


@router.post("", status_code=HTTPStatus.CREATED)
def create_pay_period(
    request: PayPeriodDates, administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriodPublic:
    company_id = administrator.company_id
    lock_company(session, company_id)
    period = PayPeriod(**dict(request), company_id=company_id, updated_at=get_current_time())
    validate_dates(session, period, request.date_from, request.date_to)
    session.add(period)
    session.commit()
    return describe_period(session, period)


@router.get("/{id}")
def read_pay_period(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriodPublic:
    period = get_company_record(session, PayPeriod, administrator.company_id, id)
    return describe_period(session, period)


@router.put("/{id}")
def update_pay_period(
    id: UUID, request: PayPeriodDates, administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriodPublic:
    period = lock_open_period(session, administrator.company_id, id)
    validate_dates(session, period, request.date_from, request.date_to)
    period.sqlmodel_update({**dict(request), "updated_at": get_current_time()})
    session.commit()
    return describe_period(session, period)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_pay_period(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """An open period stores nothing but its dates."""
    session.delete(lock_open_period(session, administrator.company_id, id))
    session.commit()


@router.post("/{id}/close")
def close_pay_period(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriodPublic:
    period = close_period(session, administrator, id)
    session.commit()
    return describe_period(session, period)
