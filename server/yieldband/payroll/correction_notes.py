"""The office's corrections to entries and hours, as a statement lists them."""

from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.field_types import ApiModel

# A closed period's statement keeps the corrections that were in force when it closed.
IS_BEFORE_CLOSING = "created_at <= coalesce(CAST(:closed_at AS timestamptz), 'infinity')"

# The differences between what the phones recorded and what is paid: a phone's entries that are
# excluded, and the office's entries that are not.
SELECT_ENTRY_NOTES = text(f"""
    WITH latest AS (
        SELECT DISTINCT ON (entry_id) entry_id, correction_id, action = 'excluded' AS excludes
        FROM correction_item AS item JOIN correction ON correction.id = correction_id
        WHERE item.company_id = :company_id AND {IS_BEFORE_CLOSING}
        ORDER BY entry_id, created_at DESC
    )
    SELECT entry.worker_id, date AS work_date, entry.task_id, sum(quantity) AS quantity,
        CASE WHEN excludes THEN 'entriesExcluded' ELSE 'entriesAdded' END AS kind,
        reason, administrator.name AS administrator_name, correction.created_at
    FROM latest
    JOIN yield_entry AS entry ON entry.id = entry_id
    JOIN correction ON correction.id = latest.correction_id
    JOIN administrator ON administrator.id = administrator_id
    JOIN work_session ON work_session.id = session_id
    WHERE date BETWEEN :date_from AND :date_to
        AND entry.status = 'active' AND excludes = (entry.device_id IS NOT NULL)
    GROUP BY entry.worker_id, date, entry.task_id, excludes, correction.id, administrator.id
    ORDER BY date, correction.created_at, excludes DESC
""")

SELECT_HOURS_NOTES = text(f"""
    WITH latest AS (
        SELECT DISTINCT ON (worker_id, work_date) * FROM hours_correction
        WHERE company_id = :company_id AND work_date BETWEEN :date_from AND :date_to
            AND {IS_BEFORE_CLOSING}
        ORDER BY worker_id, work_date, created_at DESC, id
    )
    SELECT worker_id, work_date, 'hoursCorrected' AS kind,
        reason, administrator.name AS administrator_name, latest.created_at
    FROM latest JOIN administrator ON administrator.id = administrator_id
    WHERE paid_seconds IS NOT NULL
""")


class CorrectionNote(ApiModel):
    """One correction's effect on one worker's work date."""

    worker_id: UUID
    work_date: date
    kind: Literal["entriesExcluded", "entriesAdded", "hoursCorrected"]
    task_id: UUID | None = None
    quantity: Decimal | None = None
    reason: str
    administrator_name: str
    created_at: datetime


def list_correction_notes(
    session: Session,
    company_id: UUID,
    date_from: date,
    date_to: date,
    closed_at: datetime | None = None,
) -> list[CorrectionNote]:
    """List the corrections to these inclusive dates that are in force, or were at `closed_at`."""
    parameters = {
        "company_id": company_id,
        "date_from": date_from,
        "date_to": date_to,
        "closed_at": closed_at,
    }
    return [
        CorrectionNote.model_validate(row)
        for statement in (SELECT_ENTRY_NOTES, SELECT_HOURS_NOTES)
        for row in session.connection().execute(statement, parameters)
    ]
