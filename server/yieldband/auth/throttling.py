"""Limits password guessing per account name, known or not, across all API processes."""

from datetime import timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete

from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import SignInAttempt

MAXIMUM_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


def hash_account_name(account_name: str) -> str:
    return sha256(account_name.encode()).hexdigest()


def count_attempt(session: Session, account_name: str) -> None:
    """Count an attempt before its password is checked, and refuse it past the limit.

    This commits, so that the attempt still counts when the sign-in fails and rolls back.
    """
    now = get_current_time()
    session.exec(delete(SignInAttempt).where(col(SignInAttempt.expires_at) <= now))
    attempt_count, expires_at = session.exec(
        insert(SignInAttempt)
        .values(
            account_hash=hash_account_name(account_name),
            attempt_count=1,
            expires_at=now + ATTEMPT_WINDOW,
        )
        .on_conflict_do_update(
            index_elements=["account_hash"],
            set_={"attempt_count": SignInAttempt.attempt_count + 1},
        )
        .returning(col(SignInAttempt.attempt_count), col(SignInAttempt.expires_at))
    ).one()
    session.commit()
    if attempt_count > MAXIMUM_ATTEMPT_COUNT:
        wait_seconds = ceil((expires_at - now).total_seconds())
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"More than {MAXIMUM_ATTEMPT_COUNT} failed sign-ins; retry in {wait_seconds} s",
            headers={"Retry-After": str(wait_seconds)},
        )


def clear_attempts(session: Session, account_name: str) -> None:
    account_hash = hash_account_name(account_name)
    session.exec(delete(SignInAttempt).where(col(SignInAttempt.account_hash) == account_hash))
