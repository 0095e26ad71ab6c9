from http import HTTPStatus
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends
from pydantic import StringConstraints
from sqlmodel import delete

from yieldband.auth.administrators import check_origin
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.auth.passwords import hash_password
from yieldband.auth.throttling import clear_attempts, count_attempt
from yieldband.database import DatabaseSession
from yieldband.field_types import ApiModel, Email, Language, NewPassword
from yieldband.jobs import enqueue_job
from yieldband.mail.availability import require_mail_service
from yieldband.mail.links import TOKEN_PATTERN, verify_token
from yieldband.mail.outbox import delete_invitation
from yieldband.master_data.writing import MasterWrite
from yieldband.models import AdministratorSession, Company

router = APIRouter(prefix="/admin", tags=["mail"], dependencies=[Depends(check_origin)])


class PasswordResetRequest(ApiModel):
    email: Email
    language: Language | None = None


class LinkToken(ApiModel):
    token: Annotated[str, StringConstraints(pattern=TOKEN_PATTERN)]


class PasswordChoice(LinkToken):
    password: NewPassword


class LinkOwner(ApiModel):
    email: str
    company_name: str
    is_invitation: bool


class DailySummaryChoice(ApiModel):
    receives_daily_summary: bool


# As a dependency, the check waits for the mail server before a database session is taken.
@router.post(
    "/password-resets",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(require_mail_service)],
)
def request_password_reset(request: PasswordResetRequest, session: DatabaseSession) -> None:
    """Only the job looks the address up, so neither the answer nor its timing depends on it."""
    count_attempt(session, f"password-reset:{request.email}")
    enqueue_job("queue_password_reset", uuid4(), request.email, request.language)


@router.post("/password-links/check")
def check_password_link(request: LinkToken, session: DatabaseSession) -> LinkOwner:
    """Changes nothing. It is a POST to keep the token out of the URL."""
    message, administrator = verify_token(session, request.token)
    return LinkOwner(
        email=administrator.email,
        company_name=session.get_one(Company, administrator.company_id).name,
        is_invitation=message.kind == "invitation",
    )


@router.post("/password-links/use", status_code=HTTPStatus.NO_CONTENT)
def use_password_link(request: PasswordChoice, session: DatabaseSession) -> None:
    """Set the password, and sign the administrator out everywhere."""
    _, administrator = verify_token(session, request.token)
    password_hash = hash_password(request.password)
    write = MasterWrite(session, administrator)
    # Again under the lock, so that only one of two concurrent requests succeeds.
    verify_token(session, request.token)
    write.update(administrator, {"password_hash": password_hash})
    delete_invitation(session, administrator.id)
    session.exec(delete(AdministratorSession).filter_by(administrator_id=administrator.id))
    clear_attempts(session, f"administrator:{administrator.email}")
    session.commit()


@router.put("/me/daily-summary", status_code=HTTPStatus.NO_CONTENT)
def choose_daily_summary(
    request: DailySummaryChoice, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    if request.receives_daily_summary:
        require_mail_service()
    administrator.receives_daily_summary = request.receives_daily_summary
    session.commit()
