"""Keeps a phone's wrong clock on record, since its next report overwrites the device's row."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from yieldband.models import Company, Device, DeviceClockOffset

CLOCK_TOLERANCE = timedelta(minutes=5)


def record_clock_offset(session: Session, device: Device) -> None:
    if device.device_time is None or device.reported_at is None:
        return
    offset = device.device_time - device.reported_at
    if abs(offset) <= CLOCK_TOLERANCE:
        return
    time_zone = ZoneInfo(session.get_one(Company, device.company_id).time_zone)
    statement = insert(DeviceClockOffset).values(
        company_id=device.company_id,
        device_id=device.id,
        reported_on=device.reported_at.astimezone(time_zone).date(),
        offset_seconds=round(offset.total_seconds()),
    )
    session.exec(statement.on_conflict_do_nothing())
