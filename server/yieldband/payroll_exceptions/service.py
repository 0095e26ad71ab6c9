"""The review list. Exceptions are found on each request; only their acceptance is stored."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session, col, delete

from yieldband.access.devices import SHORT_ID_LENGTH
from yieldband.auth.tokens import TOKEN_LIFETIME
from yieldband.clock import get_start_of_day
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.listing import TEXT_COLLATION, RecordList
from yieldband.models import Administrator, Company, PayPeriod, PayrollExceptionAcceptance
from yieldband.payroll_exceptions.detection import FACT_COLUMNS, QUERY_BY_KIND, READ_LAST_CLOSING
from yieldband.payroll_exceptions.schemas import (
    AcceptanceRequest,
    ExceptionCount,
    ExceptionKind,
    ExceptionQuery,
    PayrollException,
    ReviewedDates,
)

BLOCKING_KIND: ExceptionKind = "handEnteredDuplicate"
TWO_DEVICES_WINDOW = timedelta(seconds=30)
LONG_BREAK_SECONDS = 2 * 3600
LONG_SHIFT_SECONDS = 14 * 3600

# The statements below follow this one, and read `exception`.
WITH_EXCEPTION = """
    WITH found AS MATERIALIZED (SELECT to_jsonb(facts) AS facts FROM ({query}) AS facts),
    exception AS (
        SELECT key, facts, accepted_at, administrator_id, note
        FROM (SELECT md5(:kind || facts::text) AS key, facts FROM found) AS keyed
        LEFT JOIN (
            SELECT * FROM payroll_exception_acceptance WHERE company_id = :company_id
        ) AS acceptance USING (key)
    )
"""

COUNT_EXCEPTIONS = """
    SELECT count(*) - count(accepted_at) AS open_count, count(accepted_at) AS accepted_count
    FROM exception
"""

LIST_EXCEPTIONS = f"""
    SELECT key, CAST(:kind AS text) AS kind, fact.*, accepted_at, note,
        administrator.name AS accepted_by, supervisor.name AS supervisor_name,
        worker.full_name AS worker_name, other_worker.full_name AS other_worker_name,
        task.name AS task_name, unit.name AS unit_name, unit.decimals AS unit_decimals,
        upper(right(fact.device_id, {SHORT_ID_LENGTH})) AS device_short_id,
        count(*) OVER () AS total_count
    FROM exception
    CROSS JOIN jsonb_to_record(facts) AS fact({FACT_COLUMNS})
    LEFT JOIN worker ON worker.id = fact.worker_id
    LEFT JOIN worker AS other_worker ON other_worker.id = fact.other_worker_id
    LEFT JOIN task ON task.id = fact.task_id
    LEFT JOIN unit ON unit.id = task.unit_id
    LEFT JOIN device ON device.company_id = :company_id AND device.id = fact.device_id
    LEFT JOIN supervisor ON supervisor.id = device.last_supervisor_id
    LEFT JOIN administrator ON administrator.id = administrator_id
    WHERE (accepted_at IS NOT NULL) = :accepted
    ORDER BY fact.date, worker.full_name COLLATE {TEXT_COLLATION}, occurred_at, key
    LIMIT :limit OFFSET :offset
"""

ACCEPT_EXCEPTIONS = """
    INSERT INTO payroll_exception_acceptance (company_id, key, note, administrator_id, accepted_at)
    SELECT :company_id, key, :note, :administrator_id, now() FROM exception
    WHERE CAST(:keys AS text[]) IS NULL OR key = ANY(:keys)
    ON CONFLICT DO NOTHING
    RETURNING key
"""


def run_statement(
    session: Session,
    company_id: UUID,
    dates: ReviewedDates,
    kind: ExceptionKind,
    statement: str,
    **values: object,
) -> Sequence[Row[*tuple[Any, ...]]]:
    time_zone = session.get_one(Company, company_id).time_zone
    parameters = {
        "company_id": company_id,
        "kind": kind,
        "date_from": dates.date_from,
        "date_to": dates.date_to,
        "period_start": get_start_of_day(dates.date_from, time_zone),
        "period_end": get_start_of_day(dates.date_to + timedelta(days=1), time_zone),
        "token_lifetime": TOKEN_LIFETIME,
        "two_devices_window": TWO_DEVICES_WINDOW,
        "long_break_seconds": LONG_BREAK_SECONDS,
        "long_shift_seconds": LONG_SHIFT_SECONDS,
        **values,
    }
    connection = session.connection()
    parameters |= connection.execute(text(READ_LAST_CLOSING), parameters).one()._asdict()
    sql = WITH_EXCEPTION.format(query=QUERY_BY_KIND[kind]) + statement
    return connection.execute(text(sql), parameters).all()


def count_exceptions(
    session: Session, company_id: UUID, dates: ReviewedDates, kind: ExceptionKind
) -> ExceptionCount:
    (row,) = run_statement(session, company_id, dates, kind, COUNT_EXCEPTIONS)
    return ExceptionCount(kind=kind, blocks_closing=kind == BLOCKING_KIND, **row._asdict())


def list_exceptions(
    session: Session, company_id: UUID, query: ExceptionQuery
) -> RecordList[PayrollException]:
    page = {"accepted": query.accepted, "limit": query.limit, "offset": query.offset}
    rows = run_statement(session, company_id, query, query.kind, LIST_EXCEPTIONS, **page)
    return RecordList[PayrollException](items=rows, total_count=rows[0].total_count if rows else 0)


def accept_exceptions(
    session: Session, administrator: Administrator, request: AcceptanceRequest
) -> None:
    values = {"keys": request.keys, "note": request.note, "administrator_id": administrator.id}
    rows = run_statement(
        session, administrator.company_id, request, request.kind, ACCEPT_EXCEPTIONS, **values
    )
    if len(rows) != request.expected_count:
        message = f"expectedCount is {request.expected_count}, but {len(rows)} are open"
        raise ApiError(ErrorCode.STALE_RECORD, message)


def reopen_exceptions(session: Session, company_id: UUID, keys: Collection[str]) -> None:
    session.exec(
        delete(PayrollExceptionAcceptance).where(
            col(PayrollExceptionAcceptance.company_id) == company_id,
            col(PayrollExceptionAcceptance.key).in_(keys),
        )
    )


def require_reviewed(session: Session, period: PayPeriod) -> None:
    """Raise `review_required` while the period could pay the same work twice."""
    dates = ReviewedDates.model_validate(period)
    if open_count := count_exceptions(session, period.company_id, dates, BLOCKING_KIND).open_count:
        message = f"The period has {open_count} open exceptions of kind {BLOCKING_KIND}"
        raise ApiError(ErrorCode.REVIEW_REQUIRED, message)
