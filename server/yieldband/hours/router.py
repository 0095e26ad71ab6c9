from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.companies.records import get_company_record
from yieldband.database import DatabaseSession
from yieldband.field_types import CalendarDate
from yieldband.hours import corrections, queries
from yieldband.hours.schemas import (
    HoursCorrectionRequest,
    HoursFilter,
    WorkedDayHistory,
    WorkedDayList,
)
from yieldband.hours.worked_time import WorkerDay
from yieldband.live.publisher import publish_change
from yieldband.models import Worker

router = APIRouter(prefix="/admin/hours", tags=["hours"])


@router.get("")
def list_worked_days(
    hours_filter: Annotated[HoursFilter, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkedDayList:
    """One item per worker and date, newest first. A shift belongs to the date of its clock-in."""
    return queries.list_worked_days(session, administrator.company_id, hours_filter)


@router.get("/history")
def get_worked_day_history(
    worker_id: Annotated[UUID, Query(alias="workerId")],
    work_date: Annotated[CalendarDate, Query(alias="workDate")],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkedDayHistory:
    worker = get_company_record(session, Worker, administrator.company_id, worker_id)
    return queries.get_day_history(session, WorkerDay(worker.id, work_date))


@router.post("/corrections", status_code=HTTPStatus.NO_CONTENT)
def correct_hours(
    request: HoursCorrectionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """Set each day's paid time, whatever phones have clocked or later clock for it."""
    corrections.correct_hours(session, administrator, request)
    session.commit()
    publish_change(administrator.company_id)
