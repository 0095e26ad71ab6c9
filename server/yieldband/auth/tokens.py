"""The bearer tokens of phones."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import BaseModel

from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Device, Supervisor
from yieldband.settings import get_settings

ALGORITHM = "HS256"
AUDIENCE = "phone"
TOKEN_LIFETIME = timedelta(days=7)


class TokenClaims(BaseModel):
    sub: UUID
    device_id: str
    supervisor_version: int
    device_version: int


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def sign_claims(claims: TokenClaims) -> tuple[str, datetime]:
    """Return a token and the time at which it expires."""
    expires_at = get_current_time().replace(microsecond=0) + TOKEN_LIFETIME
    payload = {**claims.model_dump(mode="json"), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(payload, get_signing_key(), ALGORITHM), expires_at


def issue_token(supervisor: Supervisor, device: Device) -> tuple[str, datetime]:
    claims = TokenClaims(
        sub=supervisor.id,
        device_id=device.id,
        supervisor_version=supervisor.token_version,
        device_version=device.token_version,
    )
    return sign_claims(claims)


def decode_token(token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token is invalid or expired") from error
    return TokenClaims.model_validate(payload)
