import datetime as dt
from uuid import UUID

from yieldband.access.schemas import DeviceDetail
from yieldband.field_types import ApiModel, DecimalString, SessionStatus, Timestamp


class SetupProgress(ApiModel):
    """Whether the company has at least one of each."""

    field: bool
    cost_center: bool
    task: bool
    rate: bool
    worker: bool
    supervisor: bool
    device: bool
    entry: bool


class DashboardSession(ApiModel):
    id: UUID
    date: dt.date
    status: SessionStatus
    created_at: Timestamp
    task_id: UUID
    task_name: str
    field_id: UUID
    field_name: str
    supervisor_name: str
    unit_name: str
    unit_decimals: int
    last_contact_at: Timestamp | None
    worker_count: int
    entry_count: int
    quantity: DecimalString


class HourlyYield(ApiModel):
    starts_at: Timestamp
    unit_id: UUID
    entry_count: int
    quantity: DecimalString


class Dashboard(ApiModel):
    """The day's totals are those of the yield report for `date`."""

    date: dt.date
    setup_progress: SetupProgress
    sessions: list[DashboardSession]
    hours: list[HourlyYield]
    unreported_devices: list[DeviceDetail]
