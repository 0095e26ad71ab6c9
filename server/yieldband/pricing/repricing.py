"""Brings stored entries in line with the current rates and contractor history.

The caller holds the exclusive company lock (`begin_master_write`).
"""

from collections.abc import Collection
from datetime import date
from typing import TypedDict, Unpack
from uuid import UUID

from sqlalchemy import inspect, select, text
from sqlmodel import Session, col

from yieldband.field_types import ApiModel, DecimalString
from yieldband.models import YieldSummary
from yieldband.pricing.prices import (
    IS_COUNTED,
    PRICE_ROWS,
    Work,
    WorkPrice,
    find_prices,
    load_paid_workers,
    serialize_prices,
)

# The keys of WorkPrice, in order, and then what selects the rate.
SELECT_STORED_PRICES = select(
    *inspect(YieldSummary, raiseerr=True).local_table.c[
        *WorkPrice.__annotations__, "task_id", "field_id", "work_date"
    ]
)

MEASURE_CHANGES = text(f"""
    WITH price AS ({PRICE_ROWS}),
    comparison AS (
        SELECT entry.currency AS old_currency, entry.payable_amount AS old_amount,
            price.currency AS new_currency,
            round(entry.quantity * price.price_per_unit, 2) AS new_amount
        FROM price JOIN yield_entry AS entry USING (session_id, worker_id)
        WHERE {IS_COUNTED}
    ),
    change AS (
        SELECT old_currency, new_currency, count(*) AS entry_count,
            sum(old_amount) AS old_amount, sum(new_amount) AS new_amount
        FROM comparison
        WHERE (old_currency, old_amount) IS DISTINCT FROM (new_currency, new_amount)
        GROUP BY old_currency, new_currency
    )
    SELECT currency, sum(entry_count) AS entry_count,
        coalesce(sum(amount_before), 0.00) AS amount_before,
        coalesce(sum(amount_after), 0.00) AS amount_after
    FROM (
        SELECT old_currency, entry_count, old_amount, NULL FROM change
        UNION ALL
        SELECT new_currency, 0, NULL, new_amount FROM change
    ) AS side(currency, entry_count, amount_before, amount_after)
    GROUP BY currency
    ORDER BY currency
""")

APPLY_PRICES = text(f"""
    WITH price AS ({PRICE_ROWS}),
    repriced AS (
        UPDATE yield_entry AS entry
        SET contractor_id = price.contractor_id,
            payable_rate_id = price.rate_id,
            payable_amount = round(entry.quantity * price.price_per_unit, 2),
            currency = price.currency
        FROM price
        WHERE entry.session_id = price.session_id AND entry.worker_id = price.worker_id
        RETURNING price.*, entry.payable_amount, {IS_COUNTED} AS is_counted
    ),
    total AS (
        SELECT session_id, worker_id, contractor_id, rate_id, price_per_unit, currency,
            coalesce(sum(payable_amount) FILTER (WHERE is_counted), 0) AS amount
        FROM repriced
        GROUP BY session_id, worker_id, contractor_id, rate_id, price_per_unit, currency
    )
    UPDATE yield_summary AS summary
    SET contractor_id = total.contractor_id,
        rate_id = total.rate_id,
        price_per_unit = total.price_per_unit,
        currency = total.currency,
        amount = total.amount,
        unpriced_entry_count = CASE WHEN total.rate_id IS NULL THEN entry_count ELSE 0 END
    FROM total
    WHERE summary.session_id = total.session_id AND summary.worker_id = total.worker_id
""")


class AmountChange(ApiModel):
    currency: str
    amount_before: DecimalString
    amount_after: DecimalString


class RepricingResult(ApiModel):
    """Covers only the counted entries whose amount or currency changes."""

    changed_entry_count: int
    amounts: list[AmountChange]


class RepricingFilters(TypedDict, total=False):
    """An entry must match every given filter. The dates are inclusive work dates."""

    task_id: UUID
    worker_ids: Collection[UUID]
    date_from: date
    date_to: date


def find_changed_prices(
    session: Session, company_id: UUID, filters: RepricingFilters
) -> list[WorkPrice]:
    dates = filters.get("date_from", date.min), filters.get("date_to", date.max)
    statement = SELECT_STORED_PRICES.where(
        col(YieldSummary.company_id) == company_id, col(YieldSummary.work_date).between(*dates)
    )
    if "task_id" in filters:
        statement = statement.where(col(YieldSummary.task_id) == filters["task_id"])
    if "worker_ids" in filters:
        statement = statement.where(col(YieldSummary.worker_id).in_(filters["worker_ids"]))
    session.flush()
    rows = session.connection().execute(statement).all()
    workers = load_paid_workers(session, company_id, {worker_id for _, worker_id, *_ in rows})
    works = [
        Work(session_id, worker_id, task, field, day, workers[worker_id].get_contractor_id(day))
        for session_id, worker_id, *_, task, field, day in rows
    ]
    # Rows are unpacked and sliced, since reading a season of them by name takes twice as long.
    return [
        price
        for row, price in zip(rows, find_prices(session, works), strict=True)
        if row[: len(price)] != tuple(price.values())
    ]


def preview_repricing(
    session: Session, company_id: UUID, **filters: Unpack[RepricingFilters]
) -> RepricingResult:
    """Return what `reprice_entries` would change, without writing an entry."""
    prices = find_changed_prices(session, company_id, filters)
    rows = session.connection().execute(MEASURE_CHANGES, {"prices": serialize_prices(prices)}).all()
    return RepricingResult(
        changed_entry_count=sum(row.entry_count for row in rows),
        amounts=[row for row in rows if row.currency is not None],
    )


def reprice_entries(
    session: Session, company_id: UUID, **filters: Unpack[RepricingFilters]
) -> None:
    prices = find_changed_prices(session, company_id, filters)
    session.connection().execute(APPLY_PRICES, {"prices": serialize_prices(prices)})
