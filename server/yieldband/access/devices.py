"""Phones as the office sees them."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlmodel import Session, case, col, exists, func

from yieldband.access.schemas import DeviceDetail
from yieldband.auth.tokens import TOKEN_LIFETIME
from yieldband.clock import get_current_time, get_start_of_day
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.listing import RecordView, select_columns
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Administrator, Company, Device, Supervisor, WorkSession

SHORT_ID_LENGTH = 6
# How long a phone with an open session may go without contact before it is overdue.
OPEN_SESSION_CONTACT_TIMEOUT = timedelta(hours=2)

# A revoked phone can make contact again only by signing in.
IS_SIGNED_OUT = (col(Device.signed_out_at) >= col(Device.last_contact_at)).is_(True)


def build_status(company: Company) -> ColumnElement[str]:
    now = get_current_time()
    today = now.astimezone(ZoneInfo(company.time_zone)).date()
    last_contact_at = col(Device.last_contact_at)
    has_open_session = exists().where(
        col(WorkSession.company_id) == company.id,
        col(WorkSession.date) == today,
        col(WorkSession.device_id) == Device.id,
        col(WorkSession.status) == "open",
    )
    return case(
        (IS_SIGNED_OUT, "signedOut"),
        (col(Device.pending_count) > 0, "pending"),
        (last_contact_at < now - TOKEN_LIFETIME, "expired"),
        (last_contact_at < get_start_of_day(today, company.time_zone), "overdue"),
        (has_open_session & (last_contact_at < now - OPEN_SESSION_CONTACT_TIMEOUT), "overdue"),
        else_="current",
    )


def build_device_view(company: Company) -> RecordView[DeviceDetail]:
    statement = select_columns(
        Device,
        func.upper(func.right(Device.id, SHORT_ID_LENGTH)).label("short_id"),
        col(Supervisor.name).label("supervisor_name"),
        build_status(company).label("status"),
        (~IS_SIGNED_OUT).label("active"),
    ).join_from(Device, Supervisor)
    search_fields = ("supervisor_name", "id", "app_version")
    return RecordView(DeviceDetail, statement, search_fields, order_fields=("supervisor_name",))


def find_unreported_devices(session: Session, company: Company) -> list[DeviceDetail]:
    """Return the phones in use that may hold entries which the server lacks."""
    view = build_device_view(company)
    is_unreported = view.statement.selected_columns.status.in_(["pending", "overdue"])
    return view.find_records(session, company.id, is_unreported)


def sign_out_device(session: Session, administrator: Administrator, device_id: str) -> None:
    """Revoke the phone's tokens. It keeps its entries and uploads them after the next sign-in."""
    write = MasterWrite(session, administrator)
    device = session.get(Device, (administrator.company_id, device_id), with_for_update=True)
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No Device has the id {device_id}")
    device.token_version += 1
    device.signed_out_at = max(get_current_time(), device.last_contact_at)
    supervisor = session.get_one(Supervisor, device.last_supervisor_id)
    short_id = device_id[-SHORT_ID_LENGTH:].upper()
    write.log(supervisor, "updated", {"signedOutDevice": {"before": None, "after": short_id}})
