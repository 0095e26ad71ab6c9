"""The production API, with request headers that inject faults and a route that creates a farm.

`X-Kill-After-Statements: N` kills the process after the request's Nth SQL statement.
`X-Pause-Before-Commit` keeps the request's transaction open, so that another can overlap it.
"""

import gc
import os
import signal
import socket
import sys
import threading
import time
from collections import Counter, defaultdict
from contextvars import ContextVar
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

import uvicorn
from sqlalchemy import Engine, event
from sqlalchemy.orm import configure_mappers
from sqlmodel import select
from starlette.datastructures import Headers
from starlette.types import Receive, Scope, Send

from yieldband.auth.passwords import hash_password, password_context
from yieldband.companies.creation import CompanyCreate, create_company
from yieldband.database import DatabaseSession
from yieldband.hours.pairing import Event, pair_events
from yieldband.main import app
from yieldband.models import (
    ClockEvent,
    Contractor,
    CostCenter,
    FarmField,
    Rate,
    Supervisor,
    Task,
    Unit,
    WorkedTime,
    Worker,
)

PASSWORD = "fault-simulation"
USERNAMES = ["first", "second"]
WORKER_COUNT = 6
PAUSE_SECONDS = 0.05


@dataclass
class RequestFaults:
    statements_until_kill: int
    pauses_before_commit: bool


request_faults: ContextVar[RequestFaults] = ContextVar("request_faults")
pause_started = threading.Semaphore(0)


async def serve_with_faults(scope: Scope, receive: Receive, send: Send) -> None:
    headers = Headers(scope=scope)
    statement_count = int(headers.get("x-kill-after-statements", sys.maxsize))
    request_faults.set(RequestFaults(statement_count, "x-pause-before-commit" in headers))
    await app(scope, receive, send)


@event.listens_for(Engine, "after_cursor_execute")
def kill_when_due(*_: object) -> None:
    faults = request_faults.get()
    faults.statements_until_kill -= 1
    if faults.statements_until_kill == 0:
        os.kill(os.getpid(), signal.SIGKILL)


@event.listens_for(Engine, "commit")
def pause_when_requested(*_: object) -> None:
    faults = request_faults.get()
    if faults.pauses_before_commit:
        faults.pauses_before_commit = False
        pause_started.release()
        time.sleep(PAUSE_SECONDS)


@app.post("/faults/wait-for-pause")
def wait_for_pause() -> bool:
    return pause_started.acquire(timeout=10)


@app.get("/faults/worked-time/{company_id}")
def compare_worked_time(company_id: UUID, session: DatabaseSession) -> dict[str, dict[str, int]]:
    """Return the paid seconds by worker and date: as stored, and from all events paired anew."""
    events_by_worker = defaultdict(list)
    is_counted = (ClockEvent.company_id == company_id, ClockEvent.status == "active")
    for row in session.exec(select(ClockEvent).where(*is_counted)):
        events_by_worker[row.worker_id].append(
            Event(*(getattr(row, name) for name in Event._fields))
        )
    fresh: Counter[str] = Counter()
    for worker_id, events in events_by_worker.items():
        for shift in pair_events(events):
            fresh[f"{worker_id} {shift.work_date}"] += shift.paid_seconds
    stored = session.exec(select(WorkedTime).where(WorkedTime.company_id == company_id))
    return {
        "stored": {f"{row.worker_id} {row.work_date}": row.paid_seconds for row in stored},
        "fresh": {day: seconds for day, seconds in fresh.items() if seconds > 0},
    }


@app.post("/faults/farms")
def create_farm(session: DatabaseSession) -> dict[str, Any]:
    """Create a company with two of each kind of record, and return its logins."""
    code = uuid4().hex
    email = f"{code}@example.com"
    request = CompanyCreate(
        code=code,
        name=code,
        time_zone="UTC",
        currency="USD",
        admin_email=email,
        admin_password=PASSWORD,
    )
    company = create_company(session, request)
    kilogram = session.exec(select(Unit).where(Unit.company_id == company.id, Unit.is_weight)).one()
    common: dict[str, Any] = {"company_id": company.id, "updated_at": company.master_updated_at}
    contractor = Contractor(name="Contractor", **common)
    tasks = [Task(name=name, unit_id=kilogram.id, **common) for name in ("Priced", "Unpriced")]
    session.add_all([contractor, *tasks])
    session.flush()

    price: dict[str, Any] = {"price_per_unit": Decimal("0.8555"), "currency": "USD"}
    session.add(Rate(task_id=tasks[0].id, valid_from=date(2020, 1, 1), **price, **common))
    for name in USERNAMES:
        login: dict[str, Any] = {"username": name, "password_hash": hash_password(PASSWORD)}
        session.add(Supervisor(name=name, can_link_tags=True, **login, **common))
        session.add(FarmField(name=name, code=name, **common))
        session.add(CostCenter(name=name, code=name, **common))
    for index in range(WORKER_COUNT):
        contractor_id = contractor.id if index % 2 else None
        session.add(Worker(full_name=f"Worker {index}", contractor_id=contractor_id, **common))
    session.commit()
    return {"companyCode": code, "email": email, "usernames": USERNAMES, "password": PASSWORD}


def serve_forever(port: int) -> None:
    """Fork a new server whenever one is killed, which is far quicker than importing it again."""
    # The production cost of hashing would take most of a schedule's time.
    password_context.update(bcrypt_sha256__rounds=4)
    # The process that started this one stops it, also after Ctrl-C.
    os.setpgid(0, 0)
    # Work done before the fork is not repeated after each kill.
    configure_mappers()
    gc.freeze()
    listener = socket.create_server(("127.0.0.1", port))
    config = uvicorn.Config(serve_with_faults, lifespan="off", log_level="warning")
    while (child_id := os.fork()) != 0:
        signal.signal(signal.SIGTERM, lambda *_: os.kill(child_id, signal.SIGTERM))
        _, status = os.waitpid(child_id, 0)
        if os.waitstatus_to_exitcode(status) != -signal.SIGKILL:
            return
    signal.signal(signal.SIGTERM, signal.SIG_DFL)
    uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    serve_forever(int(sys.argv[1]))
