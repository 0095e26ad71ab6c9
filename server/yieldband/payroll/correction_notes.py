"""The office's corrections to entries and hours, as a statement lists them."""

from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from yieldband.field_types import ApiModel
from yieldband.hours.queries import list_hours_corrections

# The differences between what the phones recorded and what is paid: a phone's entries that are
# excluded, and the office's entries that are not.
SELECT_ENTRY_NOTES = text("""
    SELECT entry.worker_id, date AS work_date, entry.task_id, sum(quantity) AS quantity,
        CASE WHEN is_excluded THEN 'entriesExcluded' ELSE 'entriesAdded' END AS kind,
        reason, administrator.name AS administrator_name, correction.created_at
    FROM correction_item AS item
    JOIN yield_entry AS entry ON (entry.id, entry.correction_id) = (entry_id, item.correction_id)
    JOIN correction ON correction.id = item.correction_id
    JOIN administrator ON administrator.id = administrator_id
    JOIN work_session ON work_session.id = session_id
    WHERE item.company_id = :company_id AND date BETWEEN :date_from AND :date_to
        AND entry.status = 'active' AND is_excluded = (entry.device_id IS NOT NULL)
    GROUP BY entry.worker_id, date, entry.task_id, is_excluded, correction.id, administrator.id
    ORDER BY date, correction.created_at, is_excluded DESC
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
    session: Session, company_id: UUID, date_from: date, date_to: date
) -> list[CorrectionNote]:
    """List the corrections in force whose work date is within the inclusive dates."""
    parameters = {"company_id": company_id, "date_from": date_from, "date_to": date_to}
    rows = session.connection().execute(SELECT_ENTRY_NOTES, parameters)
    entry_notes = [CorrectionNote.model_validate(row) for row in rows]
    hours_corrections = list_hours_corrections(session, company_id, date_from, date_to)
    return entry_notes + [CorrectionNote(**row, kind="hoursCorrected") for row in hours_corrections]
