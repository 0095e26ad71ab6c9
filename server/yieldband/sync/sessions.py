"""Stores uploaded work sessions. The newest `updated_at` wins."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlmodel import Session, col, select

from yieldband.errors import ErrorCode
from yieldband.field_types import ReferenceKind
from yieldband.models import Contractor, WorkSession
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, Refusal, Refusals, Uploader
from yieldband.sync.references import REFERENCES, build_unknown_refusal, find_known_ids
from yieldband.sync.schemas import SessionUpload

REFERENCE_KINDS: tuple[ReferenceKind, ...] = ("supervisor", "field", "costCenter", "task")
IMMUTABLE_ATTRIBUTES = ("supervisor_id", "field_id", "cost_center_id", "task_id", "date")
READ_SESSIONS = select(WorkSession).where(col(WorkSession.id) == any_(bindparam("ids")))


def check_update(stored: WorkSession, upload: SessionUpload, uploader: Uploader) -> Refusal | None:
    if (stored.company_id, stored.device_id) != (uploader.company_id, uploader.device_id):
        return OTHER_DEVICE_REFUSAL
    for attribute in IMMUTABLE_ATTRIBUTES:
        if getattr(stored, attribute) != getattr(upload, attribute):
            return Refusal(ErrorCode.SESSION_CHANGED, f"A session's {attribute} cannot change")
    return None


def check_references(
    session: Session, company_id: UUID, uploads: Sequence[SessionUpload]
) -> Refusals:
    refusals: Refusals = {}
    for kind in REFERENCE_KINDS:
        model, attribute, _ = REFERENCES[kind]
        reference_ids = {upload.id: getattr(upload, attribute) for upload in uploads}
        known_ids = find_known_ids(session, model, company_id, set(reference_ids.values()))
        for upload_id, reference_id in reference_ids.items():
            if reference_id not in known_ids:
                refusals.setdefault(upload_id, build_unknown_refusal(kind, reference_id))
    return refusals


def write_sessions(
    session: Session,
    uploader: Uploader,
    uploads: Sequence[SessionUpload],
    stored_by_id: dict[UUID, WorkSession],
) -> Refusals:
    refusals = check_references(session, uploader.company_id, uploads)
    contractor_ids = find_known_ids(
        session, Contractor, uploader.company_id, {upload.contractor_filter for upload in uploads}
    )
    for upload in uploads:
        if upload.id in refusals:
            continue
        values = dict(upload) | {"company_id": uploader.company_id, "device_id": uploader.device_id}
        # The filter affects no pay, so an unknown contractor is no reason to refuse the work.
        if upload.contractor_filter not in contractor_ids:
            values["contractor_filter"] = None
        stored = stored_by_id.get(upload.id)
        session.add(
            stored.sqlmodel_update(values) if stored else WorkSession.model_validate(values)
        )
    session.flush()
    return refusals


def store_sessions(
    session: Session, uploader: Uploader, uploads: Sequence[SessionUpload]
) -> Refusals:
    rows = session.exec(READ_SESSIONS, params={"ids": [upload.id for upload in uploads]})
    stored_by_id = {row.id: row for row in rows}
    refusals: Refusals = {}
    changed: list[SessionUpload] = []
    for upload in uploads:
        stored = stored_by_id.get(upload.id)
        if stored and (refusal := check_update(stored, upload, uploader)):
            refusals[upload.id] = refusal
        elif stored is None or stored.updated_at < upload.updated_at:
            changed.append(upload)
    if changed:
        refusals |= write_sessions(session, uploader, changed, stored_by_id)
    return refusals
