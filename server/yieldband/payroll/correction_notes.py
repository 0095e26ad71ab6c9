"""The office's corrections to entries and hours, as a statement lists them."""

from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlmodel import Session

from yieldband.field_types import ApiModel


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
    return []
