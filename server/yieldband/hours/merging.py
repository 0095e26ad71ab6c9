"""Gives a merged worker's hours to the remaining worker."""

from datetime import date
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, update

from yieldband.hours.queries import IS_INCOMPLETE
from yieldband.hours.schemas import SECONDS_PER_DAY
from yieldband.hours.worked_time import WorkerDay, refresh_worked_time
from yieldband.master_data.writing import MasterWrite
from yieldband.models import ClockEvent, HoursCorrection

# The dates on which either worker has a correction in force, and on which the newest correction
# of the two would not give their total time, or would hide the other's incomplete shift.
READ_CONFLICTING_DATES = text(f"""
    WITH latest AS (
        SELECT DISTINCT ON (worker_id, work_date) * FROM hours_correction
        WHERE worker_id = ANY(:worker_ids)
        ORDER BY worker_id, work_date, created_at DESC, id
    ),
    corrected AS (
        SELECT work_date,
            (array_agg(paid_seconds ORDER BY created_at DESC, id))[1] AS newest_seconds,
            string_agg(DISTINCT reason, '; ') FILTER (WHERE paid_seconds IS NOT NULL) AS reason,
            array_agg(worker_id) FILTER (WHERE paid_seconds IS NOT NULL) AS corrected_ids,
            bool_or(is_merged_sum) AS is_merged_sum
        FROM latest
        GROUP BY work_date
        HAVING count(paid_seconds) > 0
    )
    SELECT work_date, reason, is_merged_sum, total.*, hides_shift
    FROM corrected, LATERAL (
        SELECT coalesce(sum(paid_seconds), 0) AS paid_seconds,
            coalesce(sum(rest_seconds), 0) AS rest_seconds, count(*) AS worker_count
        FROM worked_time
        WHERE worker_id = ANY(:worker_ids) AND work_date = corrected.work_date
    ) AS total, LATERAL (
        SELECT count(*) > 0 AS hides_shift FROM shift
        WHERE worker_id = ANY(:worker_ids) AND worker_id <> ALL(corrected_ids)
            AND work_date = corrected.work_date AND {IS_INCOMPLETE}
    ) AS incomplete
    WHERE newest_seconds IS DISTINCT FROM total.paid_seconds OR hides_shift
""")


def add_corrected_days(write: MasterWrite, source_id: UUID, target_id: UUID) -> None:
    """Correct the target's day to the time of both, since one correction sets a whole day.

    A correction has no start or end, so an overlap is unknown. The review list shows the sum.
    """
    parameters = {"worker_ids": [source_id, target_id]}
    write.session.add_all(
        HoursCorrection(
            company_id=write.company_id,
            worker_id=target_id,
            work_date=day.work_date,
            paid_seconds=min(day.paid_seconds, SECONDS_PER_DAY),
            rest_seconds=min(day.rest_seconds, SECONDS_PER_DAY),
            reason=day.reason,
            is_merged_sum=day.is_merged_sum or day.worker_count > 1 or day.hides_shift,
            administrator_id=write.administrator.id,
            created_at=write.timestamp,
        )
        for day in write.session.connection().execute(READ_CONFLICTING_DATES, parameters)
    )
    write.session.flush()


def merge_hours(write: MasterWrite, source_id: UUID, target_id: UUID) -> None:
    add_corrected_days(write, source_id, target_id)
    work_dates: set[date] = set()
    for model in (ClockEvent, HoursCorrection):
        statement = update(model).filter_by(worker_id=source_id).values(worker_id=target_id)
        work_dates.update(write.session.scalars(statement.returning(col(model.work_date))))
    days = (WorkerDay(id, work_date) for id in (source_id, target_id) for work_date in work_dates)
    refresh_worked_time(write.session, write.company_id, days)
