"""Generates each crew's working days, and stores them as uploads from its phone."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import uuid4

from sqlmodel import Session

from dev.server.seed import farm
from dev.server.seed.clock_events import build_clock_events
from dev.server.seed.master_data import Catalog, Crew
from yieldband.auth.supervisors import PhoneIdentity, register_device
from yieldband.clock import get_current_date, get_current_time, get_start_of_day
from yieldband.models import Worker
from yieldband.sync.schemas import (
    MAXIMUM_BATCH_SIZE,
    ClockEventUpload,
    EntryUpload,
    SessionUpload,
    UploadRequest,
)
from yieldband.sync.upload import store_upload

SATURDAY, SUNDAY = 5, 6
SHIFT_START = timedelta(hours=7)
SHIFT_DURATION = timedelta(hours=8)
MINIMUM_ELAPSED_TIME = timedelta(hours=6)
SATURDAY_SHIFT_FRACTION = 0.6
ATTENDANCE_PROBABILITY = 0.93
CORRECTION_PROBABILITY = 0.008
LATE_DAY_OFFSET = -9
LATE_WORKER_COUNT = 3


@dataclass(frozen=True)
class Shift:
    date: date
    start: datetime
    end: datetime
    is_open: bool


def plan_shift(day_offset: int, time_zone: str) -> Shift:
    """Today's shift ends now, and starts early enough to be well under way."""
    work_date = get_current_date(time_zone) + timedelta(day_offset)
    midnight = get_start_of_day(work_date, time_zone)
    now = get_current_time()
    latest_start = now.replace(minute=0, second=0, microsecond=0) - MINIMUM_ELAPSED_TIME
    start = max(midnight, min(midnight + SHIFT_START, latest_start))
    return Shift(work_date, start, min(start + SHIFT_DURATION, now), is_open=day_offset == 0)


@dataclass
class CrewSimulator:
    session: Session
    catalog: Catalog
    crew: Crew

    def __post_init__(self) -> None:
        self.random = Random(self.crew.plan.username)
        self.clock_events: list[ClockEventUpload] = []
        supervisor = self.crew.supervisor
        self.device = register_device(self.session, supervisor, self.crew.plan.device_id)
        self.identity = PhoneIdentity(supervisor.company_id, self.device.id, supervisor.id)

    def record_season(self, time_zone: str) -> None:
        plan = self.crew.plan
        for day_offset in range(plan.first_day, plan.last_day + 1):
            shift = plan_shift(day_offset, time_zone)
            # The first and last day are always worked, so the data is complete on any weekday.
            if shift.date.weekday() != SUNDAY or day_offset in (plan.first_day, plan.last_day):
                self.record_shift(shift, day_offset)
        self.upload_clock_events()
        self.report_last_sync(plan_shift(plan.last_day, time_zone))

    def record_shift(self, shift: Shift, day_offset: int) -> None:
        task_name = self.crew.plan.tasks[day_offset % len(self.crew.plan.tasks)]
        work_session = self.build_session(task_name, shift)
        entries = [
            self.build_entry(work_session, task_name, worker, captured_at)
            for worker in self.crew.workers
            if self.random.random() < ATTENDANCE_PROBABILITY
            for captured_at in self.plan_deliveries(task_name, shift)
        ]
        corrections = [
            self.build_correction(entry, task_name)
            for entry in entries
            if self.random.random() < CORRECTION_PROBABILITY
        ]
        self.upload(work_session, entries)
        self.upload(work_session, corrections)
        worker_ids = {entry.worker_id for entry in entries}
        self.clock_events += build_clock_events(
            self.crew.supervisor.id, worker_ids, shift.date, shift.start, shift.end
        )

    def record_late_entries(self, time_zone: str) -> None:
        """Upload a few entries for a day whose pay period is already closed."""
        shift = plan_shift(LATE_DAY_OFFSET, time_zone)
        task_name = self.crew.plan.tasks[0]
        work_session = self.build_session(task_name, shift)
        workers = self.crew.workers[-LATE_WORKER_COUNT:]
        entries = [
            self.build_entry(work_session, task_name, worker, shift.end) for worker in workers
        ]
        self.upload(work_session, entries)

    def build_session(self, task_name: str, shift: Shift) -> SessionUpload:
        plan = farm.TASKS[task_name]
        return SessionUpload(
            id=uuid4(),
            supervisor_id=self.crew.supervisor.id,
            field_id=self.catalog.fields[self.random.choice(plan.field_codes)].id,
            cost_center_id=self.catalog.cost_centers[plan.cost_center_code].id,
            task_id=self.catalog.tasks[task_name].id,
            contractor_filter=self.crew.contractor_id,
            date=shift.date,
            status="open" if shift.is_open else "closed",
            created_at=shift.start,
            closed_at=None if shift.is_open else shift.end,
            updated_at=shift.end,
        )

    def plan_deliveries(self, task_name: str, shift: Shift) -> list[datetime]:
        """Deliveries are most frequent in the middle of the shift."""
        delivery_count = self.random.randint(*farm.TASKS[task_name].delivery_count_range)
        if shift.date.weekday() == SATURDAY:
            delivery_count = max(1, round(delivery_count * SATURDAY_SHIFT_FRACTION))
        duration_seconds = (shift.end - shift.start).total_seconds()
        return [
            shift.start
            + timedelta(seconds=int(duration_seconds * self.random.betavariate(1.6, 1.7)))
            for _ in range(delivery_count)
        ]

    def build_entry(
        self, work_session: SessionUpload, task_name: str, worker: Worker, captured_at: datetime
    ) -> EntryUpload:
        plan = farm.TASKS[task_name]
        is_weighed = plan.unit == "kg"
        quantity = round(Decimal(self.random.uniform(*plan.quantity_range)), 2 if is_weighed else 0)
        [method] = self.random.choices(["nfc", "qr", "list"], weights=[80, 17, 3])
        return EntryUpload(
            id=uuid4(),
            session_id=work_session.id,
            worker_id=worker.id,
            task_id=work_session.task_id,
            unit_id=self.catalog.units[plan.unit].id,
            quantity=quantity,
            source="scale" if is_weighed else "manual",
            gross_weight=quantity + farm.BLUEBERRY_TRAY_TARE if is_weighed else None,
            tare=farm.BLUEBERRY_TRAY_TARE if is_weighed else None,
            captured_at=captured_at,
            status="active",
            updated_at=captured_at,
            identification_method=method,
            tag_value={"nfc": worker.nfc_uid, "qr": worker.qr_code}.get(method),
        )

    def build_correction(self, entry: EntryUpload, task_name: str) -> EntryUpload:
        """Return a later version of `entry`: a void or, for cherries, sometimes one more box."""
        changes: dict[str, object]
        if task_name == farm.CHERRIES and self.random.random() < 0.5:
            changes = {"quantity": entry.quantity + 1, "original_quantity": entry.quantity}
        else:
            changes = {"status": "voided", "void_reason": self.random.choice(farm.VOID_REASONS)}
        updated_at = entry.updated_at + timedelta(seconds=40)
        return entry.model_copy(update={**changes, "updated_at": updated_at})

    def upload(self, work_session: SessionUpload, entries: list[EntryUpload]) -> None:
        for start in range(0, len(entries), MAXIMUM_BATCH_SIZE):
            batch = entries[start : start + MAXIMUM_BATCH_SIZE]
            self.send(UploadRequest(sessions=[work_session], entries=batch))

    def upload_clock_events(self) -> None:
        """Batches by worker are quicker than by day, since the server pairs each worker once."""
        events = sorted(self.clock_events, key=lambda event: event.worker_id)
        for start in range(0, len(events), MAXIMUM_BATCH_SIZE):
            self.send(UploadRequest(clock_events=events[start : start + MAXIMUM_BATCH_SIZE]))

    def send(self, request: UploadRequest) -> None:
        for _, results in store_upload(self.session, self.identity, request):
            for result in results:
                if result["status"] != "ok":
                    raise RuntimeError(f"The server refused a seeded record: {result['message']}")

    def report_last_sync(self, last_shift: Shift) -> None:
        minutes_ago = timedelta(minutes=self.random.randint(1, 12))
        synced_at = max(last_shift.start, get_current_time() - minutes_ago)
        self.session.refresh(self.device)
        self.device.last_contact_at = synced_at if last_shift.is_open else last_shift.end
        self.device.reported_at = self.device.device_time = self.device.last_contact_at
        self.device.app_version = "1.0.0"
        self.device.pending_count = 0
        self.session.flush()
