import secrets
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request
from sqlmodel import Session, select

from yieldband.access.passwords import change_own_password, replace_password_with_hash
from yieldband.access.schemas import (
    AdministratorCreate,
    AdministratorDetail,
    AdministratorUpdate,
    PasswordChange,
)
from yieldband.auth.administrators import end_other_administrator_sessions
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.companies.locking import lock_company
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.jobs import enqueue_job
from yieldband.mail.availability import require_mail_service
from yieldband.mail.outbox import replace_invitation, select_invitation_status
from yieldband.master_data.listing import (
    ListQuery,
    RecordList,
    RecordView,
    select_columns,
)
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Administrator

ADMINISTRATORS = RecordView(
    AdministratorDetail,
    select_columns(Administrator, select_invitation_status().label("invitation_status")),
    ("name", "email"),
)

router = APIRouter(prefix="/admin", tags=["access"])


def require_active_administrator(session: Session, company_id: UUID) -> None:
    """Needs the company lock, or two administrators could deactivate each other at once."""
    statement = select(Administrator.id).where(
        Administrator.company_id == company_id, Administrator.active
    )
    if session.exec(statement).first() is None:
        raise ApiError(ErrorCode.LAST_ADMINISTRATOR, "A company needs one active administrator")


def commit_invitation(session: Session, invited: Administrator) -> None:
    message = replace_invitation(session, invited)
    session.commit()
    enqueue_job("send_mail", message.id)


@router.get("/administrators")
def list_administrators(
    parameters: ListQuery, administrator: CurrentAdministrator, session: DatabaseSession
) -> RecordList[AdministratorDetail]:
    return ADMINISTRATORS.list_records(session, administrator.company_id, parameters)


@router.get("/administrators/{id}")
def read_administrator(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> AdministratorDetail:
    return ADMINISTRATORS.get_record(session, administrator.company_id, id)


@router.post("/administrators", status_code=HTTPStatus.CREATED)
def create_administrator(
    request: AdministratorCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> AdministratorDetail:
    if request.password is None:
        require_mail_service()
    # Nobody knows the password of an invited administrator.
    password = request.password or secrets.token_urlsafe()
    values = replace_password_with_hash({**dict(request), "password": password})
    created = MasterWrite(session, administrator).create(Administrator, values)
    if request.password is None:
        commit_invitation(session, created)
    else:
        session.commit()
    return ADMINISTRATORS.get_record(session, created.company_id, created.id)


@router.post("/administrators/{id}/invitation", status_code=HTTPStatus.NO_CONTENT)
def resend_invitation(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """The link of the earlier invitation stops working."""
    require_mail_service()
    lock_company(session, administrator.company_id)
    invited = ADMINISTRATORS.get_record(session, administrator.company_id, id)
    if invited.invitation_status is None:
        raise ApiError(ErrorCode.STALE_RECORD, f"Administrator {id} has no open invitation")
    commit_invitation(session, session.get_one(Administrator, id))


@router.patch("/administrators/{id}")
def update_administrator(
    id: UUID,
    request: AdministratorUpdate,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    connection: Request,
) -> AdministratorDetail:
    updated = MasterWrite(session, administrator).apply(Administrator, id, request)
    if not updated.active:
        require_active_administrator(session, updated.company_id)
        # Otherwise reactivating the account would also revive its old cookies.
        end_other_administrator_sessions(session, updated.id, connection)
    session.commit()
    return ADMINISTRATORS.get_record(session, updated.company_id, id)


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
