from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.corrections.schemas import CorrectionDetail
from yieldband.errors import ApiError, ErrorCode
from yieldband.reports.schemas import EntryCorrection

SELECT_ENTRY_CORRECTIONS = text("""
    SELECT kind, action, reason, administrator.name AS administrator_name, created_at
    FROM correction_item
    JOIN correction ON correction.id = correction_id
    JOIN administrator ON administrator.id = administrator_id
    WHERE entry_id = :entry_id
    ORDER BY created_at
""")

SELECT_CORRECTION = text("""
    SELECT kind, reason, administrator.name AS administrator_name, created_at, items.*
    FROM correction JOIN administrator ON administrator.id = administrator_id,
    LATERAL (
        SELECT count(*) AS entry_count,
            coalesce(array_agg(entry_id) FILTER (
                WHERE entry.correction_id = correction.id AND NOT is_excluded AND status = 'active'
            ), '{}') AS counted_entry_ids,
            coalesce(array_agg(entry_id) FILTER (
                WHERE entry.correction_id = correction.id AND is_excluded
            ), '{}') AS excluded_entry_ids
        FROM correction_item AS item JOIN yield_entry AS entry ON entry.id = entry_id
        WHERE item.company_id = :company_id AND item.correction_id = correction.id
    ) AS items
    WHERE correction.id = :correction_id AND correction.company_id = :company_id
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


def read_correction(session: Session, company_id: UUID, correction_id: UUID) -> CorrectionDetail:
    parameters = {"company_id": company_id, "correction_id": correction_id}
    row = session.connection().execute(SELECT_CORRECTION, parameters).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No Correction has the id {correction_id}")
    return CorrectionDetail.model_validate(row)


def list_entry_corrections(session: Session, entry_id: UUID) -> list[EntryCorrection]:
    rows = session.connection().execute(SELECT_ENTRY_CORRECTIONS, {"entry_id": entry_id})
    return [EntryCorrection.model_validate(row) for row in rows]
