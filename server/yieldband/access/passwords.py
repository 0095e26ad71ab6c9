from typing import Any

from sqlmodel import Session

from yieldband.access.schemas import PasswordChange
from yieldband.auth.passwords import hash_password, verify_password
from yieldband.auth.throttling import clear_attempts, count_attempt
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Administrator


def replace_password_with_hash(values: dict[str, Any]) -> dict[str, Any]:
    """Call this before taking the company lock: hashing is slow, and the lock blocks uploads."""
    columns = dict(values)
    if "password" in columns:
        columns["password_hash"] = hash_password(columns.pop("password"))
    return columns


def change_own_password(
    session: Session, administrator: Administrator, request: PasswordChange
) -> None:
    account_name = f"password-change:{administrator.id}"
    count_attempt(session, account_name)
    if not verify_password(request.current_password, administrator.password_hash):
        raise build_field_error("current_password", "wrong_password", "currentPassword is wrong")
    values = {"password_hash": hash_password(request.new_password)}
    MasterWrite(session, administrator).update(administrator, values)
    clear_attempts(session, account_name)
