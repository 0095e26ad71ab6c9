"""The office's decision on a worker who was added in the field."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, update

from yieldband.companies.records import get_company_record
from yieldband.errors import ApiError, ErrorCode
from yieldband.hours.merging import merge_hours
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Worker
from yieldband.pricing.repricing import reprice_entries
from yieldband.sync.entry_statements import ADD_TO_SUMMARY, SUMMARY_COLUMNS
from yieldband.tags.linking import TagAuthor, get_tag, link_tag

MOVE_ENTRIES = text(f"""
    WITH moved AS (
        DELETE FROM yield_summary WHERE worker_id = :source_id RETURNING *
    ),
    entries AS (
        UPDATE yield_entry SET worker_id = :target_id
        WHERE (session_id, worker_id) IN (SELECT session_id, worker_id FROM moved)
    )
    INSERT INTO yield_summary AS summary ({SUMMARY_COLUMNS})
    SELECT {SUMMARY_COLUMNS.replace("worker_id", ":target_id")} FROM moved
    {ADD_TO_SUMMARY}
""")


def get_provisional_worker(write: MasterWrite, worker_id: UUID) -> Worker:
    worker = get_company_record(write.session, Worker, write.company_id, worker_id)
    if not worker.provisional:
        raise ApiError(ErrorCode.WORKER_NOT_PROVISIONAL, f"Worker {worker_id} needs no review")
    return worker


def get_merge_target(write: MasterWrite, source: Worker, target_id: UUID) -> Worker:
    target = write.session.get(Worker, target_id)
    if (
        target is None
        or target.company_id != write.company_id
        or target.id == source.id
        or target.merged_into_id is not None
    ):
        code = ErrorCode.UNKNOWN_REFERENCE
        message = f"targetId {target_id} must be another worker, who has not been merged"
        raise build_field_error("target_id", code, message, code)
    return target


def move_tags(write: MasterWrite, source: Worker, target: Worker) -> None:
    """The tags given out in the field are those the person now wears, so they replace any other."""
    author = TagAuthor(administrator_id=write.administrator.id)
    for kind in ("nfc", "qr"):
        if value := get_tag(source, kind):
            link_tag(
                write.session, target, kind, value, expected_holder_id=source.id, author=author
            )


def approve_worker(write: MasterWrite, worker_id: UUID) -> None:
    write.update(get_provisional_worker(write, worker_id), {"provisional": False})


def merge_worker(write: MasterWrite, worker_id: UUID, target_id: UUID) -> None:
    """Give the worker's work and tags to the target. Later uploads follow `merged_into_id`."""
    session = write.session
    source = get_provisional_worker(write, worker_id)
    target = get_merge_target(write, source, target_id)

    write.update(source, {"provisional": False, "active": False, "merged_into_id": target.id})
    session.exec(
        update(Worker)
        .where(col(Worker.company_id) == write.company_id, col(Worker.merged_into_id) == source.id)
        .values(merged_into_id=target.id, updated_at=write.timestamp)
    )
    move_tags(write, source, target)
    # The source is now paid as the target, so their totals share a price and can be added.
    reprice_entries(session, write.company_id, worker_ids=[source.id])
    session.connection().execute(MOVE_ENTRIES, {"source_id": source.id, "target_id": target.id})
    merge_hours(write, source.id, target.id)
