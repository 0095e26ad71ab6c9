from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from sqlmodel import Session, select

from yieldband.access.passwords import change_own_password, replace_password_with_hash
from yieldband.access.schemas import AdministratorCreate, AdministratorUpdate, PasswordChange
from yieldband.auth.administrators import end_other_administrator_sessions
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.auth.schemas import AdministratorPublic
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.listing import (
    ListQuery,
    RecordList,
    RecordView,
    select_columns,
)
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Administrator

ADMINISTRATORS = RecordView(AdministratorPublic, select_columns(Administrator), ("name", "email"))

router = APIRouter(prefix="/admin", tags=["access"])


def require_active_administrator(session: Session, company_id: UUID) -> None:
    """Needs the company lock, or two administrators could deactivate each other at once."""
    statement = select(Administrator.id).where(
        Administrator.company_id == company_id, Administrator.active
    )
    if session.exec(statement).first() is None:
        raise ApiError(ErrorCode.LAST_ADMINISTRATOR, "A company needs one active administrator")


@router.get("/administrators")
def list_administrators(
    parameters: ListQuery, administrator: CurrentAdministrator, session: DatabaseSession
) -> RecordList[AdministratorPublic]:
    return ADMINISTRATORS.list_records(session, administrator.company_id, parameters)


@router.get("/administrators/{id}")
def read_administrator(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> AdministratorPublic:
    return ADMINISTRATORS.get_record(session, administrator.company_id, id)


@router.post("/administrators", status_code=HTTPStatus.CREATED)
def create_administrator(
    request: AdministratorCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> AdministratorPublic:
    values = replace_password_with_hash(dict(request))
    created = MasterWrite(session, administrator).create(Administrator, values)
    session.commit()
    return AdministratorPublic.model_validate(created)


@router.patch("/administrators/{id}")
def update_administrator(
    id: UUID,
    request: AdministratorUpdate,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    connection: Request,
) -> AdministratorPublic:
    updated = MasterWrite(session, administrator).apply(Administrator, id, request)
    if not updated.active:
        require_active_administrator(session, updated.company_id)
        # Otherwise reactivating the account would also revive its old cookies.
        end_other_administrator_sessions(session, updated.id, connection)
    session.commit()
    return AdministratorPublic.model_validate(updated)


@router.post("/me/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    request: PasswordChange,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    connection: Request,
) -> None:
    """Also signs the administrator out in every other browser."""
    change_own_password(session, administrator, request)
    end_other_administrator_sessions(session, administrator.id, connection)
    session.commit()
