"""Takes entries out of the totals and puts them back, without changing what the phone sent."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.models import Correction

SET_EXCLUDED = text("""
    WITH changed AS (
        UPDATE yield_entry SET is_excluded = :is_excluded, correction_id = :correction_id
        WHERE id = ANY(:entry_ids) AND company_id = :company_id AND is_excluded <> :is_excluded
        RETURNING *, status = 'active' AS is_active,
            CASE WHEN is_excluded THEN -1 ELSE 1 END AS sign
    ),
    item AS (
        INSERT INTO correction_item (entry_id, correction_id, company_id, action, entry_updated_at)
        SELECT id, correction_id, company_id,
            CASE WHEN is_excluded THEN 'excluded' ELSE 'restored' END, updated_at
        FROM changed
    ),
    difference AS (
        SELECT session_id, worker_id,
            sum(sign * is_active::int) AS entry_count,
            sum(sign * (is_active AND payable_amount IS NULL)::int) AS unpriced_entry_count,
            sum(sign * (NOT is_active)::int) AS voided_entry_count,
            sum(-sign) AS excluded_entry_count,
            sum(sign * is_active::int * quantity) AS quantity,
            sum(sign * is_active::int * coalesce(payable_amount, 0)) AS amount
        FROM changed
        GROUP BY session_id, worker_id
    ),
    total AS (
        UPDATE yield_summary AS summary
        SET entry_count = summary.entry_count + difference.entry_count,
            unpriced_entry_count = summary.unpriced_entry_count + difference.unpriced_entry_count,
            voided_entry_count = summary.voided_entry_count + difference.voided_entry_count,
            excluded_entry_count = summary.excluded_entry_count + difference.excluded_entry_count,
            quantity = summary.quantity + difference.quantity,
            amount = summary.amount + difference.amount
        FROM difference
        WHERE summary.session_id = difference.session_id
            AND summary.worker_id = difference.worker_id
    )
    SELECT count(*) FROM changed
""")


def set_excluded(
    session: Session, correction: Correction, entry_ids: Collection[UUID], *, is_excluded: bool
) -> int:
    """Return how many entries changed. The caller holds the exclusive company lock."""
    parameters = {
        "company_id": correction.company_id,
        "correction_id": correction.id,
        "entry_ids": list(entry_ids),
        "is_excluded": is_excluded,
    }
    changed_count: int = session.connection().execute(SET_EXCLUDED, parameters).scalar_one()
    return changed_count
