from collections import defaultdict
from collections.abc import Collection
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.corrections.schemas import WorkerCorrection
from yieldband.reports.schemas import EntryCorrection

SELECT_ENTRY_CORRECTIONS = text("""
    SELECT kind, action, reason, administrator.name AS administrator_name, created_at
    FROM correction_item
    JOIN correction ON correction.id = correction_id
    JOIN administrator ON administrator.id = administrator_id
    WHERE entry_id = :entry_id
    ORDER BY created_at
""")

SELECT_ALTERNATIVES = text("""
    WITH requested AS (
        SELECT id, coalesce(original_entry_id, id) AS original_id
        FROM unnest(CAST(:entry_ids AS uuid[])) AS id
        LEFT JOIN correction_item ON entry_id = id AND action = 'added'
    )
    SELECT id, original_id FROM requested WHERE id <> original_id
    UNION ALL
    SELECT id, entry_id FROM requested JOIN correction_item ON original_entry_id = original_id
    WHERE id <> entry_id
""")

# A phone's entry that is excluded and an office's entry that is not: the differences between
# what the phones recorded and what is paid.
SELECT_WORKER_CORRECTIONS = text("""
    SELECT entry.worker_id, work_session.date,
        CASE WHEN is_excluded THEN 'excluded' ELSE 'added' END AS action,
        task.name AS task_name, field.name AS field_name,
        unit.name AS unit_name, unit.decimals AS unit_decimals,
        count(*) AS entry_count, sum(quantity) AS quantity,
        sum(payable_amount) AS amount, currency,
        reason, administrator.name AS administrator_name, correction.created_at
    FROM correction_item AS item
    JOIN yield_entry AS entry ON (entry.id, entry.correction_id) = (entry_id, item.correction_id)
    JOIN correction ON correction.id = item.correction_id
    JOIN administrator ON administrator.id = administrator_id
    JOIN work_session ON work_session.id = session_id
    JOIN task ON task.id = entry.task_id
    JOIN field ON field.id = field_id
    JOIN unit ON unit.id = entry.unit_id
    WHERE item.company_id = :company_id
        AND work_session.date BETWEEN :date_from AND :date_to
        AND entry.status = 'active'
        AND is_excluded = (entry.device_id IS NOT NULL)
    GROUP BY entry.worker_id, work_session.date, is_excluded, task.id, field.id, unit.id,
        currency, correction.id, administrator.id
    ORDER BY work_session.date, correction.created_at, is_excluded DESC, task.name, field.name
""")


class Alternative(NamedTuple):
    entry_id: UUID
    alternative_id: UUID


def find_alternatives(session: Session, entry_ids: Collection[UUID]) -> list[Alternative]:
    """Pair each entry with its original and with every other replacement of that original."""
    rows = session.connection().execute(SELECT_ALTERNATIVES, {"entry_ids": list(entry_ids)})
    return [Alternative(*row) for row in rows]


def list_entry_corrections(session: Session, entry_id: UUID) -> list[EntryCorrection]:
    rows = session.connection().execute(SELECT_ENTRY_CORRECTIONS, {"entry_id": entry_id})
    return [EntryCorrection.model_validate(row) for row in rows]


def list_worker_corrections(
    session: Session, company_id: UUID, date_from: date, date_to: date
) -> dict[UUID, list[WorkerCorrection]]:
    """Return the corrections in effect, by worker id. `yield_summary` already includes them."""
    parameters = {"company_id": company_id, "date_from": date_from, "date_to": date_to}
    corrections: dict[UUID, list[WorkerCorrection]] = defaultdict(list)
    for row in session.connection().execute(SELECT_WORKER_CORRECTIONS, parameters):
        corrections[row.worker_id].append(WorkerCorrection.model_validate(row))
    return dict(corrections)
