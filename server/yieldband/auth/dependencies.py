"""Who is calling. The company always comes from here, never from the request."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer

from yieldband.auth.administrators import COOKIE_NAME, authenticate_administrator
from yieldband.auth.supervisors import PhoneIdentity, authenticate_phone
from yieldband.auth.tokens import TokenClaims, decode_token
from yieldband.database import DatabaseSession
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator

bearer_scheme = HTTPBearer(scheme_name="supervisorToken", auto_error=False)
cookie_scheme = APIKeyCookie(name=COOKIE_NAME, scheme_name="administratorCookie", auto_error=False)


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token")
    return decode_token(credentials.credentials)


# Signed and unexpired, but possibly revoked: only `CurrentPhone` authenticates a request.
SignedClaims = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_phone(claims: SignedClaims, session: DatabaseSession) -> PhoneIdentity:
    return authenticate_phone(session, claims)


def get_current_administrator(
    session: DatabaseSession,
    request: Request,
    _cookie: Annotated[str | None, Depends(cookie_scheme)],  # Declares the scheme in OpenAPI.
) -> Administrator:
    return authenticate_administrator(session, request)


CurrentPhone = Annotated[PhoneIdentity, Depends(get_current_phone)]
CurrentAdministrator = Annotated[Administrator, Depends(get_current_administrator)]
