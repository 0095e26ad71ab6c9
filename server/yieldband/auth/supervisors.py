"""Signing in on a phone, and checking the token of each later request."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from yieldband.auth.passwords import verify_password
from yieldband.auth.schemas import DeviceReport, SupervisorLogin
from yieldband.auth.throttling import clear_attempts, count_attempt
from yieldband.auth.tokens import decode_token
from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Company, Device, Supervisor

NOT_AUTHORIZED_MESSAGE = "Not authorised for this company"

# Its parameters are the token's claims.
FIND_TOKEN_HOLDER = (
    select(Supervisor, Device)
    .join(Device, col(Device.company_id) == Supervisor.company_id)
    .where(
        col(Supervisor.id) == bindparam("sub"),
        col(Supervisor.token_version) == bindparam("supervisor_version"),
        col(Device.id) == bindparam("device_id"),
        col(Device.token_version) == bindparam("device_version"),
    )
)
FIND_TOKEN_HOLDER_IDS = FIND_TOKEN_HOLDER.with_only_columns(
    col(Supervisor.active), col(Supervisor.company_id), col(Device.id), col(Supervisor.id)
)

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class PhoneIds:
    company_id: UUID
    device_id: str
    supervisor_id: UUID


@dataclass(frozen=True)
class PhoneIdentity:
    supervisor: Supervisor
    device: Device

    @property
    def company_id(self) -> UUID:
        return self.supervisor.company_id

    @property
    def ids(self) -> PhoneIds:
        return PhoneIds(self.company_id, self.device.id, self.supervisor.id)


def record_contact(session: Session, supervisor: Supervisor, device_id: str) -> Device:
    """Note that the phone is in contact, and lock its row until the transaction ends."""
    device = session.get_one(
        Device, (supervisor.company_id, device_id), with_for_update=True, populate_existing=True
    )
    device.last_contact_at = get_current_time()
    device.last_supervisor_id = supervisor.id
    if supervisor.id not in device.supervisor_ids:
        device.supervisor_ids = [*device.supervisor_ids, supervisor.id]
    return device


def record_report(device: Device, report: DeviceReport) -> None:
    device.app_version = report.app_version
    device.pending_count = report.pending_count
    device.device_time = report.device_time
    device.reported_at = device.last_contact_at


def register_device(session: Session, supervisor: Supervisor, device_id: str) -> Device:
    device = Device(
        company_id=supervisor.company_id, id=device_id, last_supervisor_id=supervisor.id
    )
    session.exec(insert(Device).values(device.model_dump()).on_conflict_do_nothing())
    return record_contact(session, supervisor, device_id)


def get_account_name(company_code: str, username: str) -> str:
    """Return the name under which a supervisor's sign-in attempts are counted."""
    return f"supervisor:{company_code}:{username}"


def sign_in_supervisor(
    session: Session, login: SupervisorLogin, client_address: str
) -> PhoneIdentity:
    account_name = get_account_name(login.company_code, login.username)
    count_attempt(session, account_name, client_address)
    supervisor = session.exec(
        select(Supervisor)
        .join(Company)
        .where(Company.code == login.company_code, Supervisor.username == login.username)
    ).first()
    is_verified = verify_password(login.password, supervisor.password_hash if supervisor else None)
    if supervisor is None or not is_verified or not supervisor.active:
        raise ApiError(ErrorCode.NOT_AUTHORIZED, NOT_AUTHORIZED_MESSAGE)
    clear_attempts(session, account_name)
    return PhoneIdentity(supervisor, register_device(session, supervisor, login.device_id))


def require_token_holder(row: RowT | None) -> RowT:
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token was revoked")
    return row


def require_active(is_active: bool) -> None:
    if not is_active:
        raise ApiError(ErrorCode.NOT_AUTHORIZED, NOT_AUTHORIZED_MESSAGE)


def authenticate_supervisor(session: Session, token: str) -> PhoneIdentity:
    row = session.exec(FIND_TOKEN_HOLDER, params=dict(decode_token(token))).first()
    supervisor, device = require_token_holder(row)
    require_active(supervisor.active)
    return PhoneIdentity(supervisor, device)


def authenticate_phone_ids(session: Session, token: str) -> PhoneIds:
    """Make the checks of `authenticate_supervisor`, without the cost of loading two models."""
    claims = dict(decode_token(token))
    row = session.connection().execute(FIND_TOKEN_HOLDER_IDS, claims).first()
    is_active, company_id, device_id, supervisor_id = require_token_holder(row)
    require_active(is_active)
    return PhoneIds(company_id, device_id, supervisor_id)
