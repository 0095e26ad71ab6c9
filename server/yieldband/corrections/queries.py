from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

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
