"""Signing in on a phone, and checking the token of each later request."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from yieldband.auth.passwords import verify_password
from yieldband.auth.schemas import DeviceReport, SupervisorLogin
from yieldband.auth.throttling import clear_attempts, count_attempt
from yieldband.auth.tokens import TokenClaims
from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Company, Device, Supervisor

NOT_AUTHORIZED_MESSAGE = "Not authorised for this company"

# Its parameters are the token's claims.
FIND_TOKEN_HOLDER = (
    select(Supervisor.company_id, Supervisor.active)
    .join(Device, col(Device.company_id) == Supervisor.company_id)
    .where(
        col(Supervisor.id) == bindparam("sub"),
        col(Supervisor.token_version) == bindparam("supervisor_version"),
        col(Device.id) == bindparam("device_id"),
        col(Device.token_version) == bindparam("device_version"),
    )
)


@dataclass(frozen=True)
class PhoneIdentity:
    company_id: UUID
    device_id: str
    supervisor_id: UUID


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


def sign_in_supervisor(session: Session, login: SupervisorLogin, client_address: str) -> Supervisor:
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
    return supervisor


def authenticate_phone(session: Session, claims: TokenClaims) -> PhoneIdentity:
    holder = session.connection().execute(FIND_TOKEN_HOLDER, dict(claims)).first()
    if holder is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The token was revoked")
    if not holder.active:
        raise ApiError(ErrorCode.NOT_AUTHORIZED, NOT_AUTHORIZED_MESSAGE)
    return PhoneIdentity(holder.company_id, claims.device_id, claims.sub)
