"""The four kinds of correction. Each applies to all its entries or to none."""

from collections.abc import Callable, Sequence
from hashlib import sha256
from typing import Any, TypeVar
from uuid import UUID, uuid5

from sqlalchemy import Row, text
from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.companies.locking import lock_company
from yieldband.corrections.exclusion import set_excluded
from yieldband.corrections.office_entries import Addition, add_entries
from yieldband.corrections.queries import find_alternatives
from yieldband.corrections.schemas import (
    AdditionRequest,
    CorrectionRequest,
    OfficeEntry,
    ReplacementRequest,
    SelectionRequest,
)
from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import CorrectionKind
from yieldband.master_data.audit import describe_changes
from yieldband.models import Administrator, AuditLog, Correction, Task

RequestT = TypeVar("RequestT", bound=CorrectionRequest)
EntryRows = Sequence[Row[*tuple[Any, ...]]]
# What the audit log says about a correction.
AuditValues = dict[str, object]

SELECT_ENTRIES = text("""
    SELECT entry.id, entry.status, is_excluded, captured_at, unit_id,
        worker_id, date, field_id, cost_center_id, entry.task_id, quantity,
        coalesce(original_entry_id, entry.id) AS original_entry_id
    FROM yield_entry AS entry
    JOIN work_session ON work_session.id = session_id
    LEFT JOIN correction_item ON entry_id = entry.id AND action = 'added'
    WHERE entry.id = ANY(:entry_ids) AND entry.company_id = :company_id
""")


def load_entries(session: Session, correction: Correction, request: SelectionRequest) -> EntryRows:
    parameters = {"company_id": correction.company_id, "entry_ids": request.entry_ids}
    rows = session.connection().execute(SELECT_ENTRIES, parameters).all()
    if missing_ids := set(request.entry_ids) - {row.id for row in rows}:
        raise ApiError(ErrorCode.NOT_FOUND, f"No YieldEntry has the id {missing_ids.pop()}")
    return rows


def load_counted_entries(
    session: Session, correction: Correction, request: SelectionRequest
) -> EntryRows:
    rows = load_entries(session, correction, request)
    for row in rows:
        if row.is_excluded or row.status == "voided":
            raise ApiError(ErrorCode.ENTRY_CHANGED, f"Entry {row.id} is excluded or voided")
    return rows


def add_tally(session: Session, correction: Correction, request: AdditionRequest) -> AuditValues:
    additions = [Addition(entry, correction.created_at) for entry in request.entries]
    add_entries(session, correction, additions)
    return {"added_entries": len(additions)}


def exclude_entries(
    session: Session, correction: Correction, request: SelectionRequest
) -> AuditValues:
    load_counted_entries(session, correction, request)
    excluded_count = set_excluded(session, correction, request.entry_ids, is_excluded=True)
    return {"excluded_entries": excluded_count}


def check_unit(session: Session, rows: EntryRows, request: ReplacementRequest) -> None:
    """A quantity that is kept must keep its unit."""
    if request.changes.task_id is None or request.changes.quantity is not None:
        return
    unit_id = session.get_one(Task, request.changes.task_id).unit_id
    if any(row.unit_id != unit_id for row in rows):
        code = ErrorCode.UNIT_MISMATCH
        message = "changes.quantity is required when changes.taskId has another unit"
        raise ApiError(code, message, fields={"changes.taskId": code})


def replace_entries(
    session: Session, correction: Correction, request: ReplacementRequest
) -> AuditValues:
    rows = load_counted_entries(session, correction, request)
    changes = request.changes.get_values()
    additions = [
        Addition(
            OfficeEntry.model_validate(row).model_copy(update=changes),
            row.captured_at,
            row.original_entry_id,
        )
        for row in rows
    ]
    add_entries(session, correction, additions)
    check_unit(session, rows, request)
    set_excluded(session, correction, request.entry_ids, is_excluded=True)
    return {"replaced_entries": len(rows), **changes}


def restore_entries(
    session: Session, correction: Correction, request: SelectionRequest
) -> AuditValues:
    """Undo the exclusion of entries, and exclude any alternative that counts in their place."""
    rows = load_entries(session, correction, request)
    if not all(row.is_excluded for row in rows):
        raise ApiError(ErrorCode.ENTRY_CHANGED, "entryIds names an entry that is not excluded")
    if len({row.original_entry_id for row in rows}) < len(rows):
        message = "entryIds names both an entry and its replacement"
        raise ApiError(ErrorCode.CONFLICTING_ENTRIES, message)
    alternative_ids = [row.alternative_id for row in find_alternatives(session, request.entry_ids)]
    excluded_count = set_excluded(session, correction, alternative_ids, is_excluded=True)
    set_excluded(session, correction, request.entry_ids, is_excluded=False)
    return {"restored_entries": len(rows), "excluded_entries": excluded_count or None}


def log_correction(session: Session, correction: Correction, values: AuditValues) -> None:
    session.add(
        AuditLog(
            company_id=correction.company_id,
            administrator_id=correction.administrator_id,
            record_type="correction",
            record_id=correction.id,
            record_name=correction.reason,
            action="created",
            changes=describe_changes(session, {}, values),
        )
    )


def make_correction(
    session: Session,
    administrator: Administrator,
    kind: CorrectionKind,
    request: RequestT,
    apply: Callable[[Session, Correction, RequestT], AuditValues],
) -> UUID:
    """Apply a correction, unless the same request has been applied already, and return its id."""
    lock_company(session, administrator.company_id)
    correction_id = uuid5(administrator.company_id, str(request.request_id))
    request_hash = sha256(f"{kind} {request.model_dump_json()}".encode()).hexdigest()
    if stored := session.get(Correction, correction_id):
        if stored.request_hash != request_hash:
            message = f"requestId {request.request_id} was used for a different correction"
            raise ApiError(ErrorCode.CORRECTION_EXISTS, message)
        return correction_id
    correction = Correction(
        id=correction_id,
        company_id=administrator.company_id,
        kind=kind,
        reason=request.reason,
        administrator_id=administrator.id,
        created_at=get_current_time(),
        request_hash=request_hash,
    )
    session.add(correction)
    session.flush()
    log_correction(session, correction, apply(session, correction, request))
    return correction_id
