from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response
from sqlmodel import Session

from yieldband.auth.administrators import (
    COOKIE_NAME,
    SESSION_LIFETIME,
    check_origin,
    end_administrator_session,
    sign_in_administrator,
    start_administrator_session,
)
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.auth.schemas import AdministratorLogin, AdministratorProfile
from yieldband.auth.throttling import ClientAddress
from yieldband.database import DatabaseSession
from yieldband.models import Administrator, Company

router = APIRouter(prefix="/admin", tags=["sign-in"])


def build_profile(session: Session, administrator: Administrator) -> AdministratorProfile:
    company = session.get_one(Company, administrator.company_id)
    return AdministratorProfile(administrator=administrator, company=company)


@router.post("/login", dependencies=[Depends(check_origin)])
def log_in_administrator(
    login: AdministratorLogin,
    client_address: ClientAddress,
    session: DatabaseSession,
    request: Request,
    response: Response,
) -> AdministratorProfile:
    administrator = sign_in_administrator(session, login, client_address)
    token = start_administrator_session(session, administrator)
    session.commit()
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        secure=request.url.scheme == "https",
        httponly=True,
        samesite="strict",
    )
    return build_profile(session, administrator)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(check_origin)])
def log_out_administrator(session: DatabaseSession, request: Request, response: Response) -> None:
    end_administrator_session(session, request)
    session.commit()
    response.delete_cookie(COOKIE_NAME)


@router.get("/me")
def get_profile(
    administrator: CurrentAdministrator, session: DatabaseSession
) -> AdministratorProfile:
    return build_profile(session, administrator)
