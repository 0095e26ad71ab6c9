from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentSupervisor
from yieldband.auth.schemas import DeviceReport, SupervisorLogin, SupervisorToken
from yieldband.auth.supervisors import record_contact, record_report, sign_in_supervisor
from yieldband.auth.throttling import ClientAddress
from yieldband.auth.tokens import issue_token
from yieldband.database import DatabaseSession
from yieldband.live.publisher import publish_change
from yieldband.payroll_exceptions.clock_offsets import record_clock_offset

router = APIRouter(prefix="/auth", tags=["phone"])


@router.post("/login")
def log_in_supervisor(
    login: SupervisorLogin, client_address: ClientAddress, session: DatabaseSession
) -> SupervisorToken:
    identity = sign_in_supervisor(session, login, client_address)
    token, expires_at = issue_token(identity.supervisor, identity.device)
    session.commit()
    publish_change(identity.company_id)
    return SupervisorToken(token=token, expires_at=expires_at, supervisor=identity.supervisor)


@router.post("/refresh")
def refresh_token(
    identity: CurrentSupervisor, session: DatabaseSession, report: DeviceReport | None = None
) -> SupervisorToken:
    # Issued before the device row is read again, so a concurrent revocation applies to it too.
    token, expires_at = issue_token(identity.supervisor, identity.device)
    device = record_contact(session, identity.supervisor, identity.device.id)
    if report:
        record_report(device, report)
        record_clock_offset(session, device)
    session.commit()
    publish_change(identity.company_id)
    return SupervisorToken(token=token, expires_at=expires_at, supervisor=identity.supervisor)
