"""The links that let an administrator choose a password.

A token is a message's id and a signature. The signature covers the administrator's email and
password hash, so using one link, or changing either, invalidates all their links.
"""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator, MailKind, MailMessage
from yieldband.settings import get_settings

LIFETIME_BY_KIND: dict[MailKind, timedelta] = {
    "invitation": timedelta(days=7),
    "passwordReset": timedelta(hours=1),
}
TOKEN_PATTERN = r"^[0-9a-f]{96}$"
MESSAGE_ID_LENGTH = 32


def build_token(message: MailMessage, administrator: Administrator) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    claims = f"password-link {message.id} {administrator.email} {administrator.password_hash}"
    return message.id.hex + hmac.digest(key, claims.encode(), "sha256").hex()


def verify_token(session: Session, token: str) -> tuple[MailMessage, Administrator]:
    """Raise `invalid_link` unless the token is unused, unexpired and of an active account."""
    message = session.get(MailMessage, UUID(token[:MESSAGE_ID_LENGTH]))
    if message and message.kind in LIFETIME_BY_KIND:
        owner = session.get_one(Administrator, message.administrator_id, populate_existing=True)
        is_current = get_current_time() < message.created_at + LIFETIME_BY_KIND[message.kind]
        if hmac.compare_digest(token, build_token(message, owner)) and is_current and owner.active:
            return message, owner
    raise ApiError(ErrorCode.INVALID_LINK, "token is unknown, expired or already used")
