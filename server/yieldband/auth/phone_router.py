from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentPhone, SignedClaims
from yieldband.auth.schemas import DeviceReport, SupervisorLogin, SupervisorToken
from yieldband.auth.supervisors import (
    record_contact,
    record_report,
    register_device,
    sign_in_supervisor,
)
from yieldband.auth.throttling import ClientAddress
from yieldband.auth.tokens import issue_token, sign_claims
from yieldband.database import DatabaseSession
from yieldband.live.publisher import publish_change
from yieldband.models import Supervisor
from yieldband.payroll_exceptions.clock_offsets import record_clock_offset

router = APIRouter(prefix="/auth", tags=["phone"])


@router.post("/login")
def log_in_supervisor(
    login: SupervisorLogin, client_address: ClientAddress, session: DatabaseSession
) -> SupervisorToken:
    supervisor = sign_in_supervisor(session, login, client_address)
    device = register_device(session, supervisor, login.device_id)
    token, expires_at = issue_token(supervisor, device)
    session.commit()
    publish_change(supervisor.company_id)
    return SupervisorToken(token=token, expires_at=expires_at, supervisor=supervisor)


@router.post("/refresh")
def refresh_token(
    phone: CurrentPhone,
    claims: SignedClaims,
    session: DatabaseSession,
    report: DeviceReport | None = None,
) -> SupervisorToken:
    # The new token keeps the old one's versions, so a concurrent revocation applies to it too.
    token, expires_at = sign_claims(claims)
    supervisor = session.get_one(Supervisor, phone.supervisor_id)
    device = record_contact(session, supervisor, phone.device_id)
    if report:
        record_report(device, report)
        record_clock_offset(session, device)
    session.commit()
    publish_change(phone.company_id)
    return SupervisorToken(token=token, expires_at=expires_at, supervisor=supervisor)
