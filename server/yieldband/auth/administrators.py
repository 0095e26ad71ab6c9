"""Back-office sign-in. The cookie holds a random token, of which the database keeps a hash."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from fastapi.requests import HTTPConnection
from sqlmodel import Session, col, delete, select

from yieldband.auth.passwords import verify_password
from yieldband.auth.schemas import AdministratorLogin
from yieldband.auth.throttling import clear_attempts, count_attempt
from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator, AdministratorSession

COOKIE_NAME = "yieldband_session"
SESSION_LIFETIME = timedelta(days=14)


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def get_token_hash(connection: HTTPConnection) -> str:
    return hash_token(connection.cookies.get(COOKIE_NAME, ""))


def check_origin(connection: HTTPConnection) -> None:
    """Refuse a request that a page of another origin made the browser send."""
    headers = connection.headers
    origin = headers.get("origin")
    if origin is None or headers.get("sec-fetch-site") == "same-origin":
        return
    if origin.partition("://")[2] != headers.get("host"):
        raise ApiError(ErrorCode.CROSS_ORIGIN_REQUEST, "The Origin header does not match Host")


def sign_in_administrator(
    session: Session, login: AdministratorLogin, client_address: str
) -> Administrator:
    account_name = f"administrator:{login.email}"
    count_attempt(session, account_name, client_address)
    administrator = session.exec(
        select(Administrator).where(Administrator.email == login.email, Administrator.active)
    ).first()
    password_hash = administrator.password_hash if administrator else None
    if not verify_password(login.password, password_hash) or administrator is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is wrong")
    clear_attempts(session, account_name)
    return administrator


def start_administrator_session(session: Session, administrator: Administrator) -> str:
    """Return the token for the cookie."""
    now = get_current_time()
    token = secrets.token_urlsafe(32)
    session.exec(delete(AdministratorSession).where(col(AdministratorSession.expires_at) <= now))
    session.add(
        AdministratorSession(
            token_hash=hash_token(token),
            administrator_id=administrator.id,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    return token


def end_administrator_session(session: Session, connection: HTTPConnection) -> None:
    is_current = col(AdministratorSession.token_hash) == get_token_hash(connection)
    session.exec(delete(AdministratorSession).where(is_current))


def end_other_administrator_sessions(
    session: Session, administrator_id: UUID, connection: HTTPConnection
) -> None:
    """Sign the administrator out everywhere except in the browser that sent `connection`."""
    session.exec(
        delete(AdministratorSession).where(
            col(AdministratorSession.administrator_id) == administrator_id,
            col(AdministratorSession.token_hash) != get_token_hash(connection),
        )
    )


def authenticate_administrator(session: Session, connection: HTTPConnection) -> Administrator:
    """Check the origin and the cookie of a request or a WebSocket."""
    check_origin(connection)
    administrator = session.exec(
        select(Administrator)
        .join(AdministratorSession)
        .where(
            AdministratorSession.token_hash == get_token_hash(connection),
            AdministratorSession.expires_at > get_current_time(),
            Administrator.active,
        )
    ).first()
    if administrator is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session cookie is missing or expired")
    return administrator
