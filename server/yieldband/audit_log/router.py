"""Reads the audit log, which `MasterWrite` fills."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from pydantic import Field
from sqlmodel import col, func

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.field_types import ApiModel, Code, SearchText, Timestamp
from yieldband.master_data.listing import (
    MAXIMUM_PAGE_SIZE,
    ListParameters,
    RecordList,
    RecordView,
    select_columns,
)
from yieldband.models import Administrator, AuditAction, AuditLog, Supervisor

router = APIRouter(prefix="/admin/audit-log", tags=["company"])


class AuditParameters(ApiModel):
    search: SearchText = Field(default="", description="Matches the record's and actor's names.")
    record_type: Code | None = None
    record_id: UUID | None = None
    limit: int = Field(default=50, ge=1, le=MAXIMUM_PAGE_SIZE)
    offset: int = Field(default=0, ge=0, le=10**9)


class ValueChange(ApiModel):
    """Both are null for a secret, such as a password."""

    before: bool | int | str | None
    after: bool | int | str | None


class AuditRecord(ApiModel):
    id: UUID
    created_at: Timestamp
    actor_name: str | None
    action: AuditAction
    record_type: str
    record_id: UUID
    record_name: str
    changes: dict[str, ValueChange]


ACTOR_NAME = func.coalesce(Administrator.name, Supervisor.name).label("actor_name")
AUDIT_RECORDS = RecordView(
    AuditRecord,
    select_columns(AuditLog, ACTOR_NAME)
    .outerjoin_from(AuditLog, Administrator)
    .outerjoin_from(AuditLog, Supervisor),
    search_fields=("record_name", "actor_name"),
    order_fields=("record_name",),
)


@router.get("")
def list_audit_records(
    parameters: Annotated[AuditParameters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[AuditRecord]:
    """Newest first."""
    conditions = []
    if parameters.record_type:
        conditions.append(col(AuditLog.record_type) == parameters.record_type)
    if parameters.record_id:
        conditions.append(col(AuditLog.record_id) == parameters.record_id)
    page = ListParameters(
        search=parameters.search,
        sort="createdAt",
        direction="desc",
        limit=parameters.limit,
        offset=parameters.offset,
    )
    return AUDIT_RECORDS.list_records(session, administrator.company_id, page, *conditions)
