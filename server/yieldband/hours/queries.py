"""Reads hours for the Hours page and the review list."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, func, select

from yieldband.hours.schemas import (
    ClockEventPublic,
    HoursCorrectionPublic,
    HoursFilter,
    WorkedDay,
    WorkedDayHistory,
    WorkedDayList,
)
from yieldband.hours.worked_time import DAY_ROWS, WorkerDay, build_day_parameters
from yieldband.master_data.listing import TEXT_COLLATION, build_search_conditions
from yieldband.models import Administrator, ClockEvent, HoursCorrection, Shift, Supervisor, Worker

# Has a row for each corrected worker and date. A null `paid_seconds` undoes earlier corrections.
CORRECTIONS_IN_FORCE = """
    SELECT * FROM (
        SELECT DISTINCT ON (company_id, worker_id, work_date) * FROM hours_correction
        ORDER BY company_id, worker_id, work_date, created_at DESC, id
    ) AS latest
    WHERE company_id = :company_id AND paid_seconds IS NOT NULL
"""
IS_IN_RANGE = "company_id = :company_id AND work_date BETWEEN :date_from AND :date_to"
IS_INCOMPLETE = "(started_at IS NULL OR ended_at IS NULL)"

MATCHING_DAYS = f"""
    SELECT * FROM (
        SELECT worker_id, work_date,
            coalesce(corrected.paid_seconds, clocked.paid_seconds) AS paid_seconds,
            coalesce(corrected.rest_seconds, clocked.rest_seconds) AS rest_seconds,
            corrected.id IS NOT NULL AS is_corrected,
            corrected.id IS NULL AND clocked.is_incomplete AS is_incomplete
        FROM (
            SELECT worker_id, work_date, sum(paid_seconds) AS paid_seconds,
                sum(rest_seconds) AS rest_seconds, bool_or({IS_INCOMPLETE}) AS is_incomplete
            FROM shift WHERE {IS_IN_RANGE} GROUP BY worker_id, work_date
        ) AS clocked
        FULL JOIN ({CORRECTIONS_IN_FORCE} AND {IS_IN_RANGE}) AS corrected
            USING (worker_id, work_date)
    ) AS day
    WHERE worker_id = ANY(:matching_worker_ids) AND (is_incomplete OR NOT :incomplete)
"""
READ_DAYS = text(f"""
    SELECT day.*, full_name AS worker_name, employee_code
    FROM ({MATCHING_DAYS}) AS day JOIN worker ON worker.id = worker_id
    ORDER BY work_date DESC, full_name COLLATE {TEXT_COLLATION}, worker_id
    LIMIT :limit OFFSET :offset
""")
READ_TOTALS = text(f"""
    SELECT count(*) AS total_count, coalesce(sum(paid_seconds), 0) AS paid_seconds,
        count(DISTINCT worker_id) AS worker_count,
        count(*) FILTER (WHERE is_incomplete) AS incomplete_count
    FROM ({MATCHING_DAYS}) AS day
""")
READ_SHIFTS = text(f"""
    SELECT * FROM ({DAY_ROWS}) AS day JOIN shift USING (worker_id, work_date)
    ORDER BY coalesce(started_at, ended_at)
""")


def find_matching_worker_ids(
    session: Session, company_id: UUID, hours_filter: HoursFilter
) -> list[UUID]:
    names = func.concat_ws(" ", Worker.full_name, Worker.employee_code)
    statement = select(Worker.id).where(
        Worker.company_id == company_id, *build_search_conditions(names, hours_filter.search)
    )
    if hours_filter.worker_id:
        statement = statement.where(Worker.id == hours_filter.worker_id)
    return list(session.exec(statement))


def list_worked_days(
    session: Session, company_id: UUID, hours_filter: HoursFilter
) -> WorkedDayList:
    connection = session.connection()
    parameters = dict(hours_filter) | {
        "company_id": company_id,
        "matching_worker_ids": find_matching_worker_ids(session, company_id, hours_filter),
    }
    rows = {
        WorkerDay(row.worker_id, row.work_date): row._asdict()
        for row in connection.execute(READ_DAYS, parameters)
    }
    shifts_by_day = defaultdict(list)
    for shift in connection.execute(READ_SHIFTS, build_day_parameters(rows)):
        shifts_by_day[shift.worker_id, shift.work_date].append(shift)
    return WorkedDayList(
        items=[WorkedDay(**row, shifts=shifts_by_day[day]) for day, row in rows.items()],
        **connection.execute(READ_TOTALS, parameters).one()._asdict(),
    )


def list_day_events(session: Session, day: WorkerDay) -> list[ClockEventPublic]:
    """List the events of the date, and the later ones of a shift that crosses midnight."""
    last_clock_out = select(func.max(Shift.ended_at)).where(
        Shift.worker_id == day.worker_id, Shift.work_date == day.work_date
    )
    rows = session.exec(
        select(ClockEvent, Supervisor.name)
        .join(Supervisor)
        .where(
            ClockEvent.worker_id == day.worker_id,
            col(ClockEvent.work_date).between(day.work_date, day.work_date + timedelta(days=1)),
            (col(ClockEvent.work_date) == day.work_date)
            | (col(ClockEvent.occurred_at) <= last_clock_out.scalar_subquery()),
        )
        .order_by(col(ClockEvent.occurred_at))
    )
    return [ClockEventPublic(**dict(event), supervisor_name=name) for event, name in rows]


def get_day_history(session: Session, day: WorkerDay) -> WorkedDayHistory:
    rows = session.exec(
        select(HoursCorrection, Administrator.name)
        .join(Administrator)
        .where(
            HoursCorrection.worker_id == day.worker_id, HoursCorrection.work_date == day.work_date
        )
        .order_by(col(HoursCorrection.created_at).desc())
    )
    corrections = [
        HoursCorrectionPublic(**dict(correction), administrator_name=name)
        for correction, name in rows
    ]
    return WorkedDayHistory(events=list_day_events(session, day), corrections=corrections)
