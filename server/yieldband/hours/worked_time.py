"""Keeps `shift` and `worked_time` equal to what the events and corrections give.

The caller holds the exclusive company lock, or the shared one and `lock_hours`.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import date, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from yieldband.hours.pairing import Event, pair_events

# An event can change the shifts of dates up to this many days from its own.
AFFECTED_DAY_COUNT = 2

LOCK_HOURS = text("SELECT pg_advisory_xact_lock(hashtextextended(:company_id, 1))")
DAY_ROWS = """
    SELECT * FROM unnest(CAST(:worker_ids AS uuid[]), CAST(:work_dates AS date[]))
        AS day(worker_id, work_date)
"""
READ_EVENTS = text(f"""
    SELECT worker_id, id, device_id, kind, occurred_at, work_date
    FROM ({DAY_ROWS}) AS day JOIN clock_event USING (worker_id, work_date)
    WHERE status = 'active'
""")
DELETE_DAYS = text(f"""
    WITH day AS ({DAY_ROWS}),
    deleted_shift AS (DELETE FROM shift WHERE (worker_id, work_date) IN (TABLE day))
    DELETE FROM worked_time WHERE (worker_id, work_date) IN (TABLE day)
""")
INSERT_SHIFTS = text("""
    INSERT INTO shift SELECT * FROM json_populate_recordset(NULL::shift, CAST(:shifts AS json))
""")
INSERT_WORKED_TIME = text(f"""
    INSERT INTO worked_time (worker_id, work_date, company_id, paid_seconds, rest_seconds)
    SELECT day.worker_id, day.work_date, :company_id,
        coalesce(corrected.paid_seconds, clocked.paid_seconds),
        CASE WHEN corrected.paid_seconds IS NULL
            THEN clocked.rest_seconds ELSE corrected.rest_seconds END
    FROM ({DAY_ROWS}) AS day
    CROSS JOIN LATERAL (
        SELECT sum(paid_seconds) AS paid_seconds, sum(rest_seconds) AS rest_seconds FROM shift
        WHERE worker_id = day.worker_id AND work_date = day.work_date
    ) AS clocked
    LEFT JOIN LATERAL (
        SELECT paid_seconds, rest_seconds FROM hours_correction
        WHERE worker_id = day.worker_id AND work_date = day.work_date
        ORDER BY created_at DESC, id LIMIT 1
    ) AS corrected ON true
    WHERE coalesce(corrected.paid_seconds, clocked.paid_seconds) > 0
""")


class WorkerDay(NamedTuple):
    worker_id: UUID
    work_date: date


def lock_hours(session: Session, company_id: UUID) -> None:
    """Serialize changes to hours: two phones can upload events of one worker at the same time."""
    session.connection().execute(LOCK_HOURS, {"company_id": str(company_id)})


def add_adjacent_days(days: Iterable[WorkerDay]) -> set[WorkerDay]:
    offsets = range(-AFFECTED_DAY_COUNT, AFFECTED_DAY_COUNT + 1)
    return {
        WorkerDay(worker_id, work_date + timedelta(days=offset))
        for worker_id, work_date in days
        for offset in offsets
    }


def build_day_parameters(days: Collection[WorkerDay]) -> dict[str, Any]:
    return {
        "worker_ids": [day.worker_id for day in days],
        "work_dates": [day.work_date for day in days],
    }


def load_events(session: Session, days: set[WorkerDay]) -> dict[UUID, list[Event]]:
    events_by_worker = defaultdict(list)
    for worker_id, *values in session.connection().execute(READ_EVENTS, build_day_parameters(days)):
        events_by_worker[worker_id].append(Event(*values))
    return events_by_worker


def refresh_worked_time(
    session: Session, company_id: UUID, changed_days: Iterable[WorkerDay]
) -> None:
    """Rewrite the dates that a change on `changed_days` can affect, whatever the season's size."""
    days = add_adjacent_days(changed_days)
    if not days:
        return
    shifts = [
        {"company_id": company_id, "worker_id": worker_id, **shift._asdict()}
        for worker_id, events in load_events(session, add_adjacent_days(days)).items()
        for shift in pair_events(events)
        if (worker_id, shift.work_date) in days
    ]
    connection, parameters = session.connection(), build_day_parameters(days)
    connection.execute(DELETE_DAYS, parameters)
    connection.execute(INSERT_SHIFTS, {"shifts": to_json(shifts).decode()})
    connection.execute(INSERT_WORKED_TIME, parameters | {"company_id": company_id})
