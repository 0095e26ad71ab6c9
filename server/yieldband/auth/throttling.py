"""Limits password guessing per account name, known or not, across all API processes.

The lower limit applies to each client address, so one client cannot lock the account's owner out.
The higher one bounds the guesses of many addresses together.
"""

from datetime import timedelta
from hashlib import sha256
from math import ceil
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, func, select

from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import SignInAttempt

MAXIMUM_ATTEMPT_COUNT = 10
MAXIMUM_ACCOUNT_ATTEMPT_COUNT = 100
ATTEMPT_WINDOW = timedelta(minutes=15)


def get_client_address(request: Request) -> str:
    """Behind a proxy that it trusts, uvicorn takes the address from X-Forwarded-For."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]


def hash_account_name(account_name: str) -> str:
    return sha256(account_name.encode()).hexdigest()


def count_account_attempts(session: Session, account_hash: str) -> int:
    """Leave out the attempts past an address's limit, which checked no password."""
    checked_count = func.least(SignInAttempt.attempt_count, MAXIMUM_ATTEMPT_COUNT)
    total = select(func.sum(checked_count)).where(SignInAttempt.account_hash == account_hash)
    return int(session.exec(total).one())


def count_attempt(session: Session, account_name: str, client_address: str = "") -> None:
    """Count an attempt before its password is checked, and refuse it past either limit.

    Without `client_address`, the lower limit applies to all clients together. This commits, so
    that the attempt still counts when the sign-in fails and rolls back.
    """
    now = get_current_time()
    account_hash = hash_account_name(account_name)
    session.exec(delete(SignInAttempt).where(col(SignInAttempt.expires_at) <= now))
    attempt_count, expires_at = session.exec(
        insert(SignInAttempt)
        .values(
            account_hash=account_hash,
            client_address=client_address,
            attempt_count=1,
            expires_at=now + ATTEMPT_WINDOW,
        )
        .on_conflict_do_update(
            index_elements=["account_hash", "client_address"],
            set_={"attempt_count": SignInAttempt.attempt_count + 1},
        )
        .returning(col(SignInAttempt.attempt_count), col(SignInAttempt.expires_at))
    ).one()
    account_attempt_count = count_account_attempts(session, account_hash)
    session.commit()
    if (
        attempt_count > MAXIMUM_ATTEMPT_COUNT
        or account_attempt_count > MAXIMUM_ACCOUNT_ATTEMPT_COUNT
    ):
        wait_seconds = ceil((expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"Too many failed attempts; retry in {wait_seconds} s",
            headers={"Retry-After": str(wait_seconds)},
        )


def clear_attempts(session: Session, account_name: str) -> None:
    account_hash = hash_account_name(account_name)
    session.exec(delete(SignInAttempt).where(col(SignInAttempt.account_hash) == account_hash))
