from datetime import datetime, timedelta
from uuid import uuid4

from pydantic_core import to_jsonable_python

from tests.factories import CAPTURE_TIME, WORK_DATE
from tests.queries import run_query

MIDNIGHT = datetime.fromisoformat(f"{WORK_DATE}T00:00Z")


def build_clock_event(factory, kind, hour, **values):
    """`hour` counts from the start of WORK_DATE, so 30 is 06:00 on the next date."""
    occurred_at = MIDNIGHT + timedelta(hours=hour)
    defaults = {
        "id": uuid4(),
        "supervisorId": factory.supervisor.id,
        "workerId": factory.worker.id,
        "kind": kind,
        "occurredAt": occurred_at,
        "workDate": occurred_at.date(),
        "status": "active",
        "updatedAt": CAPTURE_TIME,
    }
    return to_jsonable_python({**defaults, **values})


def build_shift(factory, start_hour, end_hour, **values):
    return [
        build_clock_event(factory, "clockIn", start_hour, **values),
        build_clock_event(factory, "clockOut", end_hour, **values),
    ]


def post_clock_events(client, events):
    return client.post("/sync/entries", json={"clockEvents": events})


def correct_hours(admin_client, worker, hours, **values):
    day = {
        "workerId": str(worker.id),
        "workDate": WORK_DATE.isoformat(),
        "paidSeconds": None if hours is None else hours * 3600,
        **values,
    }
    return admin_client.post("/admin/hours/corrections", json={"days": [day], "reason": "Tally"})


def read_paid_hours():
    """Return the hours that pay reads, by worker id and date."""
    rows = run_query("SELECT worker_id, work_date, paid_seconds FROM worked_time")
    return {(worker_id, work_date): seconds / 3600 for worker_id, work_date, seconds in rows}
