"""Uploaded worker lists and their previews."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import AutoString, Field, SQLModel

from yieldband.clock import get_current_time
from yieldband.models.base import CompanyRecord, build_choice_constraint

ImportStatus = Literal["processing", "ready", "failed", "committed"]
RowOutcome = Literal["new", "changed", "unchanged", "refused"]


class WorkerImport(CompanyRecord, table=True):
    """The JSON columns hold the schemas of `yieldband.worker_imports.schemas`."""

    __tablename__ = "worker_import"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        build_choice_constraint("status", ImportStatus),
    )

    # As the user named it. The stored file is named after `id`.
    file_name: str
    status: ImportStatus = Field(default="processing", sa_type=AutoString)
    # Incremented with each new preview. A job or a commit for an earlier one has no effect.
    revision: int = 1
    # Null until a worker process has started the job.
    read_row_count: int | None = None
    options: dict[str, Any] = Field(default_factory=dict, sa_type=JSONB)
    layout: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    failure: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    counts: dict[str, int] = Field(default_factory=dict, sa_type=JSONB)
    # The company's `master_updated_at` when the preview was planned.
    planned_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_current_time)


class WorkerImportRow(SQLModel, table=True):
    """The columns after `import_id` are those of `worker_imports.planning.PlannedRow`."""

    __tablename__ = "worker_import_row"
    __table_args__ = (build_choice_constraint("outcome", RowOutcome),)

    import_id: UUID = Field(foreign_key="worker_import.id", primary_key=True, ondelete="CASCADE")
    row_number: int = Field(primary_key=True)
    cells: dict[str, str] = Field(sa_type=JSONB)
    outcome: RowOutcome = Field(sa_type=AutoString)
    worker_id: UUID | None
    full_name: str
    assignments: dict[str, Any] = Field(sa_type=JSONB)
    changes: dict[str, Any] = Field(sa_type=JSONB)
    problem: dict[str, Any] | None = Field(sa_type=JSONB)
