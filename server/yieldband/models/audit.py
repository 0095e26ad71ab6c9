from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import AutoString, Field

from yieldband.clock import get_current_time
from yieldband.field_types import TagKind
from yieldband.models.base import CompanyRecord, build_choice_constraint

AuditAction = Literal["created", "updated"]


class TagLink(CompanyRecord, table=True):
    """One change of a tag's holder, made by a supervisor (`linked_by`) or an administrator."""

    __tablename__ = "tag_link"
    __table_args__ = (Index(None, "company_id", "value"), build_choice_constraint("kind", TagKind))

    kind: TagKind = Field(sa_type=AutoString)
    value: str
    # Null when the tag was retired.
    worker_id: UUID | None = Field(foreign_key="worker.id", index=True)
    # Null when the tag was free.
    previous_worker_id: UUID | None = Field(foreign_key="worker.id", index=True)
    linked_by: UUID | None = Field(default=None, foreign_key="supervisor.id")
    administrator_id: UUID | None = Field(default=None, foreign_key="administrator.id")
    linked_at: datetime


class AuditLog(CompanyRecord, table=True):
    __tablename__ = "audit_log"
    __table_args__ = (
        Index(None, "company_id", "created_at"),
        build_choice_constraint("action", AuditAction),
    )

    administrator_id: UUID | None = Field(default=None, foreign_key="administrator.id")
    supervisor_id: UUID | None = Field(default=None, foreign_key="supervisor.id")
    record_type: str
    record_id: UUID = Field(index=True)
    record_name: str
    action: AuditAction = Field(sa_type=AutoString)
    # {camelCaseField: {"before": value, "after": value}}
    changes: dict[str, dict[str, JsonValue]] = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
