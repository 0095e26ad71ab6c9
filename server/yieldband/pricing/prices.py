"""Finds the price of a worker's work in a session. SQL then multiplies and rounds."""

from collections.abc import Collection
from datetime import date
from decimal import Decimal
from functools import cache, partial
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session
from typing_extensions import TypedDict

from yieldband.pricing.selection import RateRow, select_rate

# The columns of a `WorkPrice`.
PRICE_COLUMNS = """
    session_id uuid, worker_id uuid, contractor_id uuid,
    rate_id uuid, price_per_unit numeric, currency text
"""
PRICE_ROWS = f"SELECT * FROM json_to_recordset(CAST(:prices AS json)) AS price({PRICE_COLUMNS})"
# The condition for a row of yield_entry to be paid and to count in totals.
IS_COUNTED = "(status = 'active' AND NOT is_excluded)"

READ_WORKERS = text("""
    SELECT requested.id, worker.id, assignment.valid_from,
        CASE WHEN assignment.worker_id IS NULL
            THEN worker.contractor_id ELSE assignment.contractor_id END
    FROM worker AS requested
    JOIN worker ON worker.id = coalesce(requested.merged_into_id, requested.id)
    LEFT JOIN contractor_assignment AS assignment ON assignment.worker_id = worker.id
    WHERE requested.id = ANY(:worker_ids) AND requested.company_id = :company_id
    ORDER BY assignment.valid_from DESC
""")

# Narrows the candidates; `select_rate` decides.
READ_RATES = text(f"""
    SELECT {", ".join(RateRow._fields)} FROM rate
    WHERE task_id = ANY(:task_ids)
        AND (field_id = ANY(:field_ids) OR field_id IS NULL)
        AND (valid_to >= :earliest_date OR valid_to IS NULL)
""")


class PaidWorker(NamedTuple):
    """Who is paid for a worker's entries: that worker, or the one they were merged into."""

    id: UUID
    # (valid_from, contractor_id), newest first.
    assignments: list[tuple[date, UUID | None]]

    def get_contractor_id(self, work_date: date) -> UUID | None:
        return next(contractor for start, contractor in self.assignments if start <= work_date)


class Work(NamedTuple):
    """One worker in one session."""

    session_id: UUID
    worker_id: UUID
    task_id: UUID
    field_id: UUID
    work_date: date
    contractor_id: UUID | None


class WorkPrice(TypedDict):
    session_id: UUID
    worker_id: UUID
    contractor_id: UUID | None
    rate_id: UUID | None
    price_per_unit: Decimal | None
    currency: str | None


prices_adapter = TypeAdapter(list[WorkPrice])


def serialize_prices(prices: list[WorkPrice]) -> str:
    return prices_adapter.dump_json(prices).decode()


def load_paid_workers(
    session: Session, company_id: UUID, worker_ids: Collection[UUID]
) -> dict[UUID, PaidWorker]:
    """An id that is not one of the company's workers is left out."""
    parameters = {"company_id": company_id, "worker_ids": list(worker_ids)}
    rows = session.connection().execute(READ_WORKERS, parameters).all()
    workers: dict[UUID, PaidWorker] = {}
    for requested_id, paid_id, valid_from, contractor_id in rows:
        worker = workers.setdefault(requested_id, PaidWorker(paid_id, []))
        worker.assignments.append((valid_from or date.min, contractor_id))
    return workers


def load_rates(session: Session, works: Collection[Work]) -> list[RateRow]:
    parameters = {
        "task_ids": list({work.task_id for work in works}),
        "field_ids": list({work.field_id for work in works}),
        "earliest_date": min(work.work_date for work in works),
    }
    # A rate that the caller has just added or changed must be read too.
    session.flush()
    return [RateRow(*row) for row in session.connection().execute(READ_RATES, parameters)]


def find_prices(session: Session, works: Collection[Work]) -> list[WorkPrice]:
    """Return one price per work, in order. The caller holds the company lock."""
    if not works:
        return []
    select_cached_rate = cache(partial(select_rate, load_rates(session, works)))
    prices: list[WorkPrice] = []
    for work in works:
        rate = select_cached_rate(
            task_id=work.task_id,
            contractor_id=work.contractor_id,
            field_id=work.field_id,
            work_date=work.work_date,
        )
        prices.append(
            {
                "session_id": work.session_id,
                "worker_id": work.worker_id,
                "contractor_id": work.contractor_id,
                "rate_id": rate.id if rate else None,
                "price_per_unit": rate.price_per_unit if rate else None,
                "currency": rate.currency if rate else None,
            }
        )
    return prices
