from http import HTTPStatus
from typing import Annotated, get_args

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import RecordList
from yieldband.payroll_exceptions import service
from yieldband.payroll_exceptions.schemas import (
    AcceptanceRequest,
    ExceptionCount,
    ExceptionKind,
    ExceptionQuery,
    PayrollException,
    ReopeningRequest,
    ReviewedDates,
)

router = APIRouter(prefix="/admin/payroll-exceptions", tags=["corrections"])


@router.get("")
def list_payroll_exceptions(
    query: Annotated[ExceptionQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[PayrollException]:
    return service.list_exceptions(session, administrator.company_id, query)


@router.get("/counts")
def count_payroll_exceptions(
    dates: Annotated[ReviewedDates, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> list[ExceptionCount]:
    return [
        service.count_exceptions(session, administrator.company_id, dates, kind)
        for kind in get_args(ExceptionKind)
    ]


@router.post("/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_payroll_exceptions(
    request: AcceptanceRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    service.accept_exceptions(session, administrator, request)
    session.commit()


@router.post("/reopen", status_code=HTTPStatus.NO_CONTENT)
def reopen_payroll_exceptions(
    request: ReopeningRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    service.reopen_exceptions(session, administrator.company_id, request.keys)
    session.commit()
