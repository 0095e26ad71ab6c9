"""Pay periods, and the dates between them."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from yieldband.companies.locking import lock_company
from yieldband.companies.records import get_company_record
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.writing import build_field_error
from yieldband.models import PayPeriod
from yieldband.payroll.schemas import UncoveredDates

MAXIMUM_PERIOD_DAYS = 93

# Reads only the gaps between periods, and so none of the work that a period covers.
READ_UNCOVERED_DATES = text("""
    WITH gap AS (
        SELECT unnest(
            datemultirange(daterange('0001-01-01', '9999-01-01'))
            - coalesce(range_agg(daterange(date_from, date_to, '[]')), '{}')
        ) AS dates
        FROM pay_period WHERE company_id = :company_id
    )
    SELECT work.* FROM gap, LATERAL (
        SELECT min(work_date) AS date_from, max(work_date) AS date_to, count(*) AS day_count
        FROM (
            SELECT DISTINCT work_date FROM (
                SELECT company_id, work_date FROM yield_summary WHERE entry_count > 0
                UNION ALL SELECT company_id, work_date FROM worked_time
                UNION ALL SELECT company_id, work_date FROM extra_pay WHERE active
            ) AS source
            WHERE company_id = :company_id
                AND work_date >= lower(dates) AND work_date < upper(dates)
        ) AS day
    ) AS work
    WHERE day_count > 0
    ORDER BY date_from
""")


def list_periods(session: Session, company_id: UUID) -> Sequence[PayPeriod]:
    """Newest first."""
    statement = select(PayPeriod).where(PayPeriod.company_id == company_id)
    return session.exec(statement.order_by(col(PayPeriod.date_from).desc())).all()


def lock_open_period(session: Session, company_id: UUID, period_id: UUID) -> PayPeriod:
    """Take the exclusive company lock, and refuse a period that is closed."""
    lock_company(session, company_id)
    period = get_company_record(session, PayPeriod, company_id, period_id)
    if period.closed_at:
        raise ApiError(ErrorCode.PERIOD_CLOSED, f"Pay period {period.id} is closed")
    return period


def validate_dates(session: Session, period: PayPeriod, date_from: date, date_to: date) -> None:
    """Check the dates that `period` is to have. The caller holds the exclusive company lock."""
    if date_to < date_from:
        raise build_field_error("date_to", "before_start", "dateTo must not be before dateFrom")
    if (date_to - date_from).days >= MAXIMUM_PERIOD_DAYS:
        message = f"dateFrom to dateTo must span at most {MAXIMUM_PERIOD_DAYS} days"
        raise build_field_error("date_to", "period_too_long", message)
    for other in list_periods(session, period.company_id):
        if other.id != period.id and other.date_from <= date_to and date_from <= other.date_to:
            code = ErrorCode.PERIOD_OVERLAP
            field = "date_from" if other.date_from <= date_from else "date_to"
            message = f"The dates overlap the period from {other.date_from} to {other.date_to}"
            raise build_field_error(field, code, message, code)


def list_uncovered_dates(session: Session, company_id: UUID) -> list[UncoveredDates]:
    """List the work that no period pays, as one range for each gap around the periods."""
    rows = session.connection().execute(READ_UNCOVERED_DATES, {"company_id": company_id})
    return [UncoveredDates.model_validate(row) for row in rows]
