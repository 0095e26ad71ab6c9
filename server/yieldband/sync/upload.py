"""Stores one upload.

Invariant: when the transaction commits, each record answered `ok` is stored once, in the uploaded
version or a newer one, and the summary table equals the entries, as do the hours the clock events.
"""

from sqlmodel import Session

from yieldband.auth.supervisors import PhoneIdentity
from yieldband.companies.locking import lock_company_with_timeout
from yieldband.sync.batches import RecordBatch, Uploader
from yieldband.sync.checkpoints import Checkpoints, advance_checkpoint
from yieldband.sync.clock_events import store_clock_events
from yieldband.sync.entries import store_entries
from yieldband.sync.references import apply_mappings, load_mappings
from yieldband.sync.refusals import keep_refused_records
from yieldband.sync.schemas import UploadRequest, UploadResponse
from yieldband.sync.sessions import store_sessions
from yieldband.sync.workers import store_workers


def store_records(session: Session, uploader: Uploader, request: UploadRequest) -> UploadResponse:
    """Store each kind before the kinds that refer to it. The caller holds the locks."""
    mappings = load_mappings(session, uploader.company_id)
    workers = RecordBatch(request.workers)
    sessions = RecordBatch(request.sessions)
    entries = RecordBatch(request.entries)
    clock_events = RecordBatch(request.clock_events)

    workers.refusals |= store_workers(session, uploader, apply_mappings(workers.records, mappings))
    sessions.refusals |= store_sessions(
        session, uploader, apply_mappings(sessions.records, mappings)
    )
    entries.refusals |= store_entries(
        session, uploader, apply_mappings(entries.records, mappings), sessions.refusals
    )
    clock_events.refusals |= store_clock_events(
        session, uploader, apply_mappings(clock_events.records, mappings)
    )
    keep_refused_records(session, uploader, "entry", entries, sessions)
    keep_refused_records(session, uploader, "clockEvent", clock_events, sessions)

    return UploadResponse.model_construct(
        worker_results=workers.build_results(),
        session_results=sessions.build_results(),
        entry_results=entries.build_results(),
        clock_event_results=clock_events.build_results(),
    )


def store_upload(
    session: Session,
    phone: PhoneIdentity,
    request: UploadRequest,
    checkpoints: Checkpoints | None = None,
) -> UploadResponse:
    # Adding a worker is a master write, and upgrading a shared lock later could deadlock.
    lock_company_with_timeout(session, phone.company_id, shared=not request.workers)
    # This locks the device's row, so a retry cannot run beside the original and count twice.
    advance_checkpoint(session, phone, checkpoints or Checkpoints())
    uploader = Uploader(phone.company_id, phone.device_id, phone.supervisor_id)
    return store_records(session, uploader, request)
