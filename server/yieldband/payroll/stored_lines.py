"""Writes and reads the lines of closed periods."""

from collections.abc import Iterable
from contextlib import closing
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.models import PayPeriod
from yieldband.payroll.lines import Payee, PayLine

# PayLine's fields between `worker_id` and `source_period_id`.
DETAIL_COLUMNS = ", ".join(f"line.{field}" for field in PayLine._fields[2:-1])

COPY_LINES = f"COPY pay_line (period_id, {', '.join(PayLine._fields)}) FROM STDIN"

READ_PAID_LINES = text(f"""
    SELECT kind, worker_id, {DETAIL_COLUMNS}, nullif(source_period_id, period_id)
    FROM pay_line AS line
    WHERE period_id = :period_id
        AND (CAST(:worker_ids AS uuid[]) IS NULL OR worker_id = ANY(:worker_ids))
""")
READ_PAYEES = text(
    "SELECT DISTINCT worker_id, contractor_id FROM pay_line WHERE period_id = :period_id"
)

READ_SOURCE_LINES = text(f"""
    SELECT kind, coalesce(worker.merged_into_id, worker.id), {DETAIL_COLUMNS}
    FROM pay_line AS line LEFT JOIN worker ON worker.id = line.worker_id
    WHERE source_period_id = :period_id AND (
        CAST(:worker_ids AS uuid[]) IS NULL
        OR coalesce(worker.merged_into_id, worker.id) = ANY(:worker_ids)
    )
""")


def store_lines(session: Session, period: PayPeriod, lines: Iterable[PayLine]) -> None:
    cursor = session.connection().connection.cursor()
    with closing(cursor), cursor.copy(COPY_LINES) as copy:
        for *values, source_period_id in lines:
            copy.write_row((period.id, *values, source_period_id or period.id))


def list_paid_payees(session: Session, period: PayPeriod) -> list[Payee]:
    rows = session.connection().execute(READ_PAYEES, {"period_id": period.id})
    return [Payee(*row) for row in rows]


def load_paid_lines(
    session: Session, period: PayPeriod, worker_ids: list[UUID] | None
) -> list[PayLine]:
    """Return the lines that `period` paid, as they were when it closed."""
    parameters = {"period_id": period.id, "worker_ids": worker_ids}
    rows = session.connection().execute(READ_PAID_LINES, parameters).all()
    return [PayLine(*row) for row in rows]


def load_source_lines(
    session: Session, period: PayPeriod, worker_ids: list[UUID] | None
) -> list[PayLine]:
    """Return what any period has paid for the dates of `period`.

    What a merged worker was paid counts as paid to the worker they turned out to be.
    """
    parameters = {"period_id": period.id, "worker_ids": worker_ids}
    rows = session.connection().execute(READ_SOURCE_LINES, parameters).all()
    return [PayLine(*row) for row in rows]
