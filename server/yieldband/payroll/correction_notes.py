"""The office's corrections to entries and hours, as a statement lists them."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import text
from sqlmodel import Session

from yieldband.models import PayPeriod
from yieldband.payroll.lines import PayLine
from yieldband.payroll.periods import list_periods
from yieldband.payroll.schemas import CorrectionNote

# A closed period's statement keeps the corrections that were in force when it closed.
IS_BEFORE_CLOSING = "created_at <= coalesce(CAST(:closed_at AS timestamptz), 'infinity')"
# Undoing a correction needs a note only if an earlier period has paid that correction.
WAS_PAID_BEFORE = "first_created_at <= CAST(:previous_closed_at AS timestamptz)"

# The differences between what the phones recorded and what is paid: a phone's entries that are
# excluded, and the office's entries that are not.
SELECT_ENTRY_NOTES = text(f"""
    WITH latest AS (
        SELECT DISTINCT ON (entry_id) entry_id, correction_id, action = 'excluded' AS excludes,
            min(created_at) OVER (PARTITION BY entry_id) AS first_created_at
        FROM correction_item AS item JOIN correction ON correction.id = correction_id
        WHERE item.company_id = :company_id AND {IS_BEFORE_CLOSING}
        ORDER BY entry_id, created_at DESC
    ),
    change AS (
        SELECT entry.worker_id, date, entry.task_id, quantity, latest.correction_id, excludes,
            first_created_at, excludes <> (entry.device_id IS NOT NULL) AS is_undo
        FROM latest
        JOIN yield_entry AS entry ON entry.id = entry_id
        JOIN work_session ON work_session.id = session_id
        WHERE date BETWEEN :date_from AND :date_to AND entry.status = 'active'
    )
    SELECT worker_id, date AS work_date, task_id, sum(quantity) AS quantity,
        CASE WHEN excludes THEN 'entriesExcluded'
            WHEN is_undo THEN 'entriesRestored' ELSE 'entriesAdded' END AS kind,
        reason, administrator.name AS administrator_name, correction.created_at
    FROM change
    JOIN correction ON correction.id = correction_id
    JOIN administrator ON administrator.id = administrator_id
    WHERE NOT is_undo OR {WAS_PAID_BEFORE}
    GROUP BY worker_id, date, task_id, excludes, is_undo, correction.id, administrator.id
    ORDER BY date, correction.created_at, excludes DESC
""")

SELECT_HOURS_NOTES = text(f"""
    WITH latest AS (
        SELECT DISTINCT ON (worker_id, work_date) *, paid_seconds IS NULL AS is_undo,
            min(created_at) OVER (PARTITION BY worker_id, work_date) AS first_created_at
        FROM hours_correction
        WHERE company_id = :company_id AND work_date BETWEEN :date_from AND :date_to
            AND {IS_BEFORE_CLOSING}
        ORDER BY worker_id, work_date, created_at DESC, id
    )
    SELECT worker_id, work_date,
        CASE WHEN is_undo THEN 'hoursRestored' ELSE 'hoursCorrected' END AS kind,
        reason, administrator.name AS administrator_name, latest.created_at
    FROM latest JOIN administrator ON administrator.id = administrator_id
    WHERE NOT is_undo OR {WAS_PAID_BEFORE}
""")


def read_notes(
    session: Session,
    period: PayPeriod,
    dates: tuple[date, date],
    previous_closed_at: datetime | None = None,
) -> list[CorrectionNote]:
    parameters = {
        "company_id": period.company_id,
        "date_from": dates[0],
        "date_to": dates[1],
        "closed_at": period.closed_at,
        "previous_closed_at": previous_closed_at,
    }
    return [
        CorrectionNote.model_validate(row)
        for statement in (SELECT_ENTRY_NOTES, SELECT_HOURS_NOTES)
        for row in session.connection().execute(statement, parameters)
    ]


def get_previous_closing_time(session: Session, period: PayPeriod) -> datetime:
    """Skip a period that was added to a gap, and closed, after `period` had closed."""
    return next(
        other.closed_at
        for other in list_periods(session, period.company_id)
        if other.date_to < period.date_from
        and other.closed_at
        and (period.closed_at is None or other.closed_at <= period.closed_at)
    )


def list_adjustment_notes(
    session: Session, period: PayPeriod, lines: Sequence[PayLine]
) -> list[CorrectionNote]:
    """List the corrections to the adjusted days that were made since the previous closing."""
    adjusted_days = {
        (line.worker_id, line.work_date)
        for line in lines
        if line.source_period_id and line.work_date
    }
    if not adjusted_days:
        return []
    work_dates = [work_date for _, work_date in adjusted_days]
    previous_closed_at = get_previous_closing_time(session, period)
    return [
        note
        for note in read_notes(
            session, period, (min(work_dates), max(work_dates)), previous_closed_at
        )
        if note.created_at > previous_closed_at
        and (note.worker_id, note.work_date) in adjusted_days
    ]


def list_correction_notes(
    session: Session, period: PayPeriod, lines: Sequence[PayLine]
) -> list[CorrectionNote]:
    """List the corrections behind the `lines` of `period`, in order of work date."""
    notes = [
        *list_adjustment_notes(session, period, lines),
        *read_notes(session, period, (period.date_from, period.date_to)),
    ]
    return sorted(notes, key=lambda note: (note.work_date, note.created_at))
