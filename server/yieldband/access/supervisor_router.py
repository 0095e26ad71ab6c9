from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import func, select

from yieldband.access.passwords import replace_password_with_hash
from yieldband.access.schemas import SupervisorCreate, SupervisorDetail, SupervisorUpdate
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.auth.supervisors import get_account_name
from yieldband.auth.throttling import clear_attempts
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import (
    ListQuery,
    RecordList,
    RecordView,
    select_columns,
)
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Company, Device, Supervisor

LAST_CONTACT_AT = (
    select(func.max(Device.last_contact_at))
    .where(Device.company_id == Supervisor.company_id, Device.last_supervisor_id == Supervisor.id)
    .label("last_contact_at")
)
SUPERVISORS = RecordView(
    SupervisorDetail, select_columns(Supervisor, LAST_CONTACT_AT), ("name", "username")
)

router = APIRouter(prefix="/admin/supervisors", tags=["access"])


@router.get("")
def list_supervisors(
    parameters: ListQuery, administrator: CurrentAdministrator, session: DatabaseSession
) -> RecordList[SupervisorDetail]:
    return SUPERVISORS.list_records(session, administrator.company_id, parameters)


@router.get("/{id}")
def read_supervisor(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> SupervisorDetail:
    return SUPERVISORS.get_record(session, administrator.company_id, id)


@router.post("", status_code=HTTPStatus.CREATED)
def create_supervisor(
    request: SupervisorCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> SupervisorDetail:
    values = replace_password_with_hash(dict(request))
    supervisor = MasterWrite(session, administrator).create(Supervisor, values)
    session.commit()
    return SUPERVISORS.get_record(session, supervisor.company_id, supervisor.id)


@router.patch("/{id}")
def update_supervisor(
    id: UUID,
    request: SupervisorUpdate,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> SupervisorDetail:
    values = replace_password_with_hash(request.get_values())
    write = MasterWrite(session, administrator)
    supervisor = write.get_current(Supervisor, id, request.updated_at)
    write.update(supervisor, values)
    if "password_hash" in values:
        supervisor.token_version += 1
        company = session.get_one(Company, supervisor.company_id)
        clear_attempts(session, get_account_name(company.code, supervisor.username))
    session.commit()
    return SUPERVISORS.get_record(session, supervisor.company_id, supervisor.id)
