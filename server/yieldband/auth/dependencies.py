"""Who is calling. The company always comes from here, never from the request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from yieldband.auth.administrators import COOKIE_NAME, authenticate_administrator
from yieldband.auth.supervisors import PhoneIdentity, authenticate_supervisor
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator

bearer_scheme = HTTPBearer(scheme_name="supervisorToken", auto_error=False)
cookie_scheme = APIKeyCookie(name=COOKIE_NAME, scheme_name="administratorCookie", auto_error=False)


def get_current_supervisor(
    session: DatabaseSession,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> PhoneIdentity:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    return authenticate_supervisor(session, credentials.credentials)


def get_current_administrator(
    session: DatabaseSession,
    request: Request,
    _cookie: Annotated[str | None, Depends(cookie_scheme)],  # Declares the scheme in OpenAPI.
) -> Administrator:
    return authenticate_administrator(session, request)


CurrentSupervisor = Annotated[PhoneIdentity, Depends(get_current_supervisor)]
CurrentAdministrator = Annotated[Administrator, Depends(get_current_administrator)]
