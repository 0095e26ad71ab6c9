"""The office's corrections to entries, and what it has accepted in the review list."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import AutoString, Field, SQLModel

from yieldband.field_types import CorrectionAction, CorrectionKind
from yieldband.models.base import CompanyRecord, build_choice_constraint


class Correction(CompanyRecord, table=True):
    """One step by an administrator. It never changes; a later correction undoes it."""

    __table_args__ = (build_choice_constraint("kind", CorrectionKind),)

    kind: CorrectionKind = Field(sa_type=AutoString)
    reason: str
    administrator_id: UUID = Field(foreign_key="administrator.id")
    created_at: datetime
    # Distinguishes a repeated request from a different one with the same request id.
    request_hash: str


class CorrectionItem(SQLModel, table=True):
    """What a correction did to one entry.

    An original entry and its replacements are alternatives: all but at most one are excluded.
    """

    __tablename__ = "correction_item"
    __table_args__ = (build_choice_constraint("action", CorrectionAction),)

    entry_id: UUID = Field(foreign_key="yield_entry.id", primary_key=True)
    correction_id: UUID = Field(foreign_key="correction.id", primary_key=True)
    company_id: UUID = Field(foreign_key="company.id", index=True)
    action: CorrectionAction = Field(sa_type=AutoString)
    # The version of the entry that was corrected.
    entry_updated_at: datetime
    # For an added replacement: the first of its alternatives, which is never a replacement.
    original_entry_id: UUID | None = Field(default=None, foreign_key="yield_entry.id", index=True)


class PayrollExceptionAcceptance(SQLModel, table=True):
    """`key` covers the exception's facts, so the acceptance lapses when they change."""

    __tablename__ = "payroll_exception_acceptance"

    company_id: UUID = Field(foreign_key="company.id", primary_key=True)
    key: str = Field(primary_key=True)
    note: str | None
    administrator_id: UUID = Field(foreign_key="administrator.id")
    accepted_at: datetime


class DeviceClockOffset(SQLModel, table=True):
    """A day on which a phone reported a wrong time."""

    __tablename__ = "device_clock_offset"

    company_id: UUID = Field(foreign_key="company.id", primary_key=True)
    device_id: str = Field(primary_key=True)
    reported_on: date = Field(primary_key=True)
    # Positive when the phone was ahead.
    offset_seconds: int = Field(sa_type=BigInteger)
