"""Generates the requests of a phone that uploads today's work, with every field a phone sends."""

from datetime import UTC, datetime, time, timedelta
from decimal import Decimal
from random import Random
from typing import Any, NamedTuple
from uuid import uuid4

from sqlalchemy import text
from sqlmodel import Session

from dev.server.season.farm import CREW_SIZE, TIME_ZONE
from yieldband.clock import get_current_date
from yieldband.field_types import format_timestamp
from yieldband.sync.schemas import MAXIMUM_BATCH_SIZE

Record = dict[str, Any]

WORK_DATE = get_current_date(TIME_ZONE)
START_TIME = datetime.combine(WORK_DATE, time(10), UTC)
TARE = Decimal("0.500")

READ_CREWS = text("""
    SELECT supervisor.id::text AS supervisor_id, field.id::text AS field_id,
        cost_center.id::text AS cost_center_id, task.id::text AS task_id, unit_id::text,
        rate.id::text AS rate_id, price_per_unit, workers
    FROM (
        SELECT substr(employee_code, 2)::int / :crew_size AS number,
            json_agg(json_build_array(id, nfc_uid)) AS workers
        FROM worker GROUP BY number
    ) AS crew
    JOIN supervisor ON username = 'supervisor' || number
    JOIN field ON field.code = (number % 40)::text
    JOIN cost_center ON cost_center.code = '0'
    JOIN task ON task.name = 'Picking 0'
    JOIN rate ON rate.task_id = task.id AND rate.contractor_id IS NULL
    ORDER BY number
""")

random = Random(0)


class Crew(NamedTuple):
    supervisor_id: str
    field_id: str
    cost_center_id: str
    task_id: str
    unit_id: str
    rate_id: str
    price_per_unit: Decimal
    # (id, nfc_uid)
    workers: list[tuple[str, str]]


def list_crews(session: Session) -> list[Crew]:
    rows = session.connection().execute(READ_CREWS, {"crew_size": CREW_SIZE})
    return [Crew(*row) for row in rows]


def build_session(crew: Crew) -> Record:
    return {
        "sequence": 1,
        "id": str(uuid4()),
        "supervisorId": crew.supervisor_id,
        "fieldId": crew.field_id,
        "costCenterId": crew.cost_center_id,
        "taskId": crew.task_id,
        "contractorFilter": None,
        "allCrews": True,
        "date": str(WORK_DATE),
        "status": "open",
        "createdAt": format_timestamp(START_TIME),
        "closedAt": None,
        "updatedAt": format_timestamp(START_TIME),
    }


def build_entry(crew: Crew, session_id: str, sequence: int) -> Record:
    worker_id, nfc_uid = random.choice(crew.workers)
    quantity = Decimal(random.randint(500, 2500)) / 100
    captured_at = format_timestamp(START_TIME + timedelta(minutes=sequence + random.random()))
    return {
        "sequence": sequence,
        "id": str(uuid4()),
        "sessionId": session_id,
        "workerId": worker_id,
        "taskId": crew.task_id,
        "unitId": crew.unit_id,
        "groupId": None,
        "quantity": f"{quantity:.3f}",
        "originalQuantity": None,
        "source": "scale",
        "grossWeight": str(quantity + TARE),
        "tare": str(TARE),
        "scaleDeviceId": "C4:7F:51:02:9A:3B",
        "identificationMethod": "nfc",
        "tagValue": nfc_uid,
        "rateId": crew.rate_id,
        "amount": f"{quantity * crew.price_per_unit:.2f}",
        "currency": "USD",
        "capturedAt": captured_at,
        "status": "active",
        "voidReason": None,
        "updatedAt": captured_at,
    }


def build_day_uploads(crew: Crew, batch_count: int = 2) -> list[Record]:
    """Return the request bodies of one new session, each with a full batch of entries."""
    work_session = build_session(crew)
    return [
        {
            "workers": [],
            "sessions": [work_session],
            "entries": [
                build_entry(crew, work_session["id"], batch_index * MAXIMUM_BATCH_SIZE + index)
                for index in range(MAXIMUM_BATCH_SIZE)
            ],
        }
        for batch_index in range(batch_count)
    ]
