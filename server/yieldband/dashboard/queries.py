from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.clock import get_start_of_day
from yieldband.dashboard.schemas import DashboardSession, HourlyYield, SetupProgress
from yieldband.models import Company

SELECT_SETUP_PROGRESS = text("""
    SELECT
        EXISTS (SELECT FROM field WHERE company_id = :company_id AND active) AS field,
        EXISTS (SELECT FROM cost_center WHERE company_id = :company_id AND active) AS cost_center,
        EXISTS (SELECT FROM task WHERE company_id = :company_id AND active) AS task,
        EXISTS (SELECT FROM rate WHERE company_id = :company_id AND active) AS rate,
        EXISTS (SELECT FROM worker WHERE company_id = :company_id AND active) AS worker,
        EXISTS (SELECT FROM supervisor WHERE company_id = :company_id AND active) AS supervisor,
        EXISTS (SELECT FROM device WHERE company_id = :company_id) AS device,
        EXISTS (SELECT FROM yield_summary WHERE company_id = :company_id) AS entry
""")

SELECT_SESSIONS = text("""
    SELECT
        work_session.id, work_session.date, work_session.status, work_session.created_at,
        work_session.task_id, task.name AS task_name,
        work_session.field_id, field.name AS field_name,
        supervisor.name AS supervisor_name,
        unit.name AS unit_name, unit.decimals AS unit_decimals,
        device.last_contact_at,
        totals.*
    FROM work_session
    JOIN task ON task.id = work_session.task_id
    JOIN unit ON unit.id = task.unit_id
    JOIN field ON field.id = work_session.field_id
    JOIN supervisor ON supervisor.id = work_session.supervisor_id
    LEFT JOIN device
        ON device.company_id = work_session.company_id AND device.id = work_session.device_id
    CROSS JOIN LATERAL (
        SELECT
            count(*) AS worker_count,
            coalesce(sum(entry_count), 0) AS entry_count,
            coalesce(sum(quantity), 0) AS quantity
        FROM yield_summary
        WHERE session_id = work_session.id AND entry_count > 0
    ) AS totals
    WHERE work_session.company_id = :company_id
        AND work_session.date IN (:today, :yesterday)
        AND (work_session.date = :today OR work_session.status = 'open')
    ORDER BY work_session.status = 'open' DESC, work_session.created_at DESC, work_session.id
""")

# Counting hours from the local midnight also suits time zones with a half-hour offset.
SELECT_HOURS = text("""
    SELECT
        date_bin('1 hour', captured_at, :day_start) AS starts_at,
        unit_id,
        count(*) AS entry_count,
        sum(quantity) AS quantity
    FROM work_session
    JOIN yield_entry ON yield_entry.session_id = work_session.id
    WHERE work_session.company_id = :company_id
        AND work_session.date = :today
        AND yield_entry.status = 'active' AND NOT is_excluded
        AND captured_at >= :day_start AND captured_at < :day_end
    GROUP BY starts_at, unit_id
    ORDER BY starts_at, unit_id
""")


def read_setup_progress(session: Session, company_id: UUID) -> SetupProgress:
    result = session.connection().execute(SELECT_SETUP_PROGRESS, {"company_id": company_id})
    return SetupProgress.model_validate(result.one())


def read_sessions(session: Session, company_id: UUID, today: date) -> list[DashboardSession]:
    """Return the sessions of `today`, and those of the day before that are still open."""
    parameters = {"company_id": company_id, "today": today, "yesterday": today - timedelta(days=1)}
    rows = session.connection().execute(SELECT_SESSIONS, parameters)
    return [DashboardSession.model_validate(row) for row in rows]


def read_hours(session: Session, company: Company, today: date) -> list[HourlyYield]:
    """An entry of `today` that was captured on another day belongs to none of its hours."""
    parameters = {
        "company_id": company.id,
        "today": today,
        "day_start": get_start_of_day(today, company.time_zone),
        "day_end": get_start_of_day(today + timedelta(days=1), company.time_zone),
    }
    rows = session.connection().execute(SELECT_HOURS, parameters)
    return [HourlyYield.model_validate(row) for row in rows]
