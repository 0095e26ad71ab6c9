"""Reads the audit log, which `MasterWrite` fills."""

from typing import Annotated

from fastapi import APIRouter, Query
from sqlmodel import col, func

from yieldband.audit_log.schemas import AuditParameters, AuditRecord
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import ListParameters, RecordList, RecordView, select_columns
from yieldband.models import Administrator, AuditLog, Supervisor

router = APIRouter(prefix="/admin/audit-log", tags=["company"])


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
