"""Entries that an upload refused, and the office's corrections to their references."""

from datetime import datetime
from uuid import UUID

from sqlmodel import AutoString, Field, SQLModel

from yieldband.field_types import ReferenceKind, RefusedRecordKind


class RefusedEntry(SQLModel, table=True):
    """An entry or a clock event. Deleted once a version of it is stored."""

    __tablename__ = "refused_entry"

    company_id: UUID = Field(foreign_key="company.id", primary_key=True)
    id: UUID = Field(primary_key=True)
    record_kind: RefusedRecordKind = Field(
        sa_type=AutoString, sa_column_kwargs={"server_default": "entry"}
    )
    device_id: str
    uploaded_by: UUID = Field(foreign_key="supervisor.id")
    code: str
    message: str
    # JSON as text, since jsonb cannot hold the NUL or NaN that may have caused the refusal.
    entry_payload: str
    session_payload: str | None
    refused_at: datetime


class ReferenceMapping(SQLModel, table=True):
    """Uploads that refer to the unknown `source_id` are stored under `target_id`."""

    __tablename__ = "reference_mapping"

    company_id: UUID = Field(foreign_key="company.id", primary_key=True)
    kind: ReferenceKind = Field(sa_type=AutoString, primary_key=True)
    source_id: UUID = Field(primary_key=True)
    target_id: UUID
