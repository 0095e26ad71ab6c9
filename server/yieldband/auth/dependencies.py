"""Who is calling. The company always comes from here, never from the request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from yieldband.auth.administrators import COOKIE_NAME, authenticate_administrator
from yieldband.auth.supervisors import (
    PhoneIdentity,
    PhoneIds,
    authenticate_phone_ids,
    authenticate_supervisor,
)
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator

bearer_scheme = HTTPBearer(scheme_name="supervisorToken", auto_error=False)
cookie_scheme = APIKeyCookie(name=COOKIE_NAME, scheme_name="administratorCookie", auto_error=False)

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    return credentials.credentials


def get_current_supervisor(
    session: DatabaseSession, credentials: BearerCredentials
) -> PhoneIdentity:
    return authenticate_supervisor(session, require_token(credentials))


def get_current_phone_ids(session: DatabaseSession, credentials: BearerCredentials) -> PhoneIds:
    return authenticate_phone_ids(session, require_token(credentials))


def get_current_administrator(
    session: DatabaseSession,
    request: Request,
    _cookie: Annotated[str | None, Depends(cookie_scheme)],  # Declares the scheme in OpenAPI.
) -> Administrator:
    return authenticate_administrator(session, request)


CurrentSupervisor = Annotated[PhoneIdentity, Depends(get_current_supervisor)]
CurrentPhoneIds = Annotated[PhoneIds, Depends(get_current_phone_ids)]
CurrentAdministrator = Annotated[Administrator, Depends(get_current_administrator)]
