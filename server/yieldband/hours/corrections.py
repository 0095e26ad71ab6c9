"""The office's corrections to hours. They leave the phones' events as they are."""

from sqlmodel import Session

from yieldband.companies.locking import begin_master_write
from yieldband.errors import ErrorCode
from yieldband.hours.schemas import HoursCorrectionRequest
from yieldband.hours.worked_time import WorkerDay, refresh_worked_time
from yieldband.master_data.writing import build_field_error
from yieldband.models import Administrator, HoursCorrection
from yieldband.pricing.prices import load_paid_workers


def correct_hours(
    session: Session, administrator: Administrator, request: HoursCorrectionRequest
) -> None:
    company_id = administrator.company_id
    # The timestamp is later than every earlier one, so "the newest correction" is unambiguous.
    created_at = begin_master_write(session, company_id)
    workers = load_paid_workers(session, company_id, {day.worker_id for day in request.days})
    corrections: dict[WorkerDay, HoursCorrection] = {}
    for day in request.days:
        if day.worker_id not in workers:
            code = ErrorCode.UNKNOWN_REFERENCE
            raise build_field_error("days", code, f"No worker has the id {day.worker_id}", code)
        key = WorkerDay(workers[day.worker_id].id, day.work_date)
        corrections[key] = HoursCorrection(
            **key._asdict(),
            company_id=company_id,
            paid_seconds=day.paid_seconds,
            rest_seconds=day.rest_seconds,
            reason=request.reason,
            administrator_id=administrator.id,
            created_at=created_at,
        )
    session.add_all(corrections.values())
    session.flush()
    refresh_worked_time(session, company_id, corrections)
