"""Generates what a crew's phone clocks during one shift."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from yieldband.field_types import ClockEventKind
from yieldband.sync.schemas import ClockEventUpload

# Minutes from the start of the shift.
SCHEDULE: list[tuple[int, ClockEventKind]] = [
    (0, "clockIn"),
    (120, "restStart"),
    (130, "breakEnd"),
    (270, "mealStart"),
    (300, "breakEnd"),
    (480, "clockOut"),
]


def build_clock_events(
    supervisor_id: UUID, worker_ids: Iterable[UUID], work_date: date, start: datetime, end: datetime
) -> list[ClockEventUpload]:
    """Leave out the events after `end`, so a shift that is under way has no clock-out."""
    return [
        ClockEventUpload(
            id=uuid4(),
            supervisor_id=supervisor_id,
            worker_id=worker_id,
            kind=kind,
            occurred_at=occurred_at,
            work_date=work_date,
            status="active",
            updated_at=occurred_at,
        )
        for worker_id in worker_ids
        for minutes, kind in SCHEDULE
        if (occurred_at := start + timedelta(minutes=minutes)) <= end
    ]
