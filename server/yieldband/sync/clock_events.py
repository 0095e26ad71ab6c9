"""Stores uploaded clock events and the hours that follow. The newest `updated_at` wins."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from yieldband.hours.worked_time import WorkerDay, lock_hours, refresh_worked_time
from yieldband.models import Supervisor
from yieldband.pricing.prices import load_paid_workers
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, Refusals, Uploader
from yieldband.sync.entry_statements import RECEIVED_AT
from yieldband.sync.references import build_unknown_refusal, find_known_ids
from yieldband.sync.schemas import ClockEventUpload

COLUMNS = "id, supervisor_id, worker_id, kind, occurred_at, work_date, status, updated_at"
ASSIGNMENTS = ", ".join(f"{name} = excluded.{name}" for name in COLUMNS.split(", ")[1:])

# `previous` reads the snapshot from before the statement. The result has a row for each stored
# version of the uploader's events, old and new.
UPSERT_EVENTS = text(f"""
    WITH uploaded AS (
        SELECT {COLUMNS} FROM json_populate_recordset(NULL::clock_event, CAST(:events AS json))
    ),
    previous AS (
        SELECT event.id, event.worker_id, event.work_date FROM uploaded, LATERAL (
            SELECT * FROM clock_event WHERE id = uploaded.id LIMIT 1
        ) AS event
        WHERE event.company_id = :company_id AND event.device_id = :device_id
    ),
    written AS (
        INSERT INTO clock_event AS event ({COLUMNS}, company_id, device_id, received_at)
        SELECT *, :company_id, :device_id, {RECEIVED_AT} FROM uploaded
        ON CONFLICT (id) DO UPDATE SET {ASSIGNMENTS}, received_at = excluded.received_at
        WHERE event.company_id = excluded.company_id
            AND event.device_id = excluded.device_id
            AND event.updated_at < excluded.updated_at
        RETURNING id, worker_id, work_date
    ),
    accepted AS (TABLE written UNION ALL TABLE previous),
    no_longer_refused AS (
        DELETE FROM refused_entry
        WHERE company_id = :company_id AND id IN (SELECT id FROM accepted)
    )
    SELECT *, id IN (SELECT id FROM written) AS is_changed FROM accepted
""")

events_adapter = TypeAdapter(list[ClockEventUpload])


def write_events(session: Session, uploader: Uploader, events: list[ClockEventUpload]) -> Refusals:
    lock_hours(session, uploader.company_id)
    parameters = {
        "company_id": uploader.company_id,
        "device_id": uploader.device_id,
        "events": events_adapter.dump_json(events, by_alias=False).decode(),
    }
    rows = session.connection().execute(UPSERT_EVENTS, parameters).all()
    changed_days = {WorkerDay(row.worker_id, row.work_date) for row in rows if row.is_changed}
    refresh_worked_time(session, uploader.company_id, changed_days)
    foreign_ids: set[UUID] = {event.id for event in events} - {row.id for row in rows}
    return dict.fromkeys(foreign_ids, OTHER_DEVICE_REFUSAL)


def store_clock_events(
    session: Session, uploader: Uploader, events: Sequence[ClockEventUpload]
) -> Refusals:
    """Events are accepted even after the company has turned the crew clock off."""
    if not events:
        return {}
    company_id = uploader.company_id
    workers = load_paid_workers(session, company_id, {event.worker_id for event in events})
    supervisor_ids = find_known_ids(
        session, Supervisor, company_id, {event.supervisor_id for event in events}
    )
    refusals: Refusals = {}
    accepted: list[ClockEventUpload] = []
    for event in events:
        if event.worker_id not in workers:
            refusals[event.id] = build_unknown_refusal("worker", event.worker_id)
        elif event.supervisor_id not in supervisor_ids:
            refusals[event.id] = build_unknown_refusal("supervisor", event.supervisor_id)
        else:
            accepted.append(event.model_copy(update={"worker_id": workers[event.worker_id].id}))
    if accepted:
        refusals |= write_events(session, uploader, accepted)
    return refusals
