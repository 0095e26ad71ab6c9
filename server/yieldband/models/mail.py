from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import AutoString, Field, SQLModel

from yieldband.clock import get_current_time
from yieldband.field_types import Language
from yieldband.models.base import build_choice_constraint

MailKind = Literal["invitation", "passwordReset", "dailySummary"]
MailStatus = Literal["queued", "sent", "failed"]


class MailMessage(SQLModel, table=True):
    """A message to an administrator. Its text is composed when it is sent, and never stored."""

    __tablename__ = "mail_message"
    __table_args__ = (
        UniqueConstraint("administrator_id", "summary_date"),
        build_choice_constraint("kind", MailKind),
        build_choice_constraint("status", MailStatus),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    administrator_id: UUID = Field(foreign_key="administrator.id")
    kind: MailKind = Field(sa_type=AutoString)
    language: Language = Field(sa_type=AutoString)
    summary_date: date | None = None
    # "failed" describes the latest attempt; a retry may still follow.
    status: MailStatus = Field(default="queued", sa_type=AutoString)
    created_at: datetime = Field(default_factory=get_current_time)
