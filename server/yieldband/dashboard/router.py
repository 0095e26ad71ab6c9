from fastapi import APIRouter

from yieldband.access.devices import find_unreported_devices
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.clock import get_current_date
from yieldband.dashboard.queries import read_hours, read_sessions, read_setup_progress
from yieldband.dashboard.schemas import Dashboard
from yieldband.database import DatabaseSession
from yieldband.models import Company

router = APIRouter(prefix="/admin/dashboard", tags=["reports"])


@router.get("")
def get_dashboard(administrator: CurrentAdministrator, session: DatabaseSession) -> Dashboard:
    company = session.get_one(Company, administrator.company_id)
    today = get_current_date(company.time_zone)
    return Dashboard(
        date=today,
        setup_progress=read_setup_progress(session, company.id),
        sessions=read_sessions(session, company.id, today),
        hours=read_hours(session, company, today),
        unreported_devices=find_unreported_devices(session, company),
    )
