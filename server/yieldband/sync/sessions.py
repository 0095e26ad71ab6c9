"""Stores uploaded work sessions. The newest `updated_at` wins."""

from collections.abc import Container, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session

from yieldband.errors import ErrorCode
from yieldband.field_types import ReferenceKind
from yieldband.models import Contractor, MasterRecord
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, Refusal, Refusals, Uploader
from yieldband.sync.references import REFERENCES, build_unknown_refusal
from yieldband.sync.schemas import SessionUpload

REFERENCE_KINDS: tuple[ReferenceKind, ...] = ("supervisor", "field", "costCenter", "task")
IMMUTABLE_ATTRIBUTES = ("supervisor_id", "field_id", "cost_center_id", "task_id", "date")
WRITTEN_COLUMNS = (*SessionUpload.model_fields, "company_id", "device_id")

READ_SESSIONS = text(f"""
    SELECT id, company_id, device_id, updated_at, {", ".join(IMMUTABLE_ATTRIBUTES)}
    FROM work_session WHERE id = ANY(:ids)
""")
INSERT_SESSION = text(f"""
    INSERT INTO work_session ({", ".join(WRITTEN_COLUMNS)})
    VALUES ({", ".join(f":{name}" for name in WRITTEN_COLUMNS)})
""")
UPDATE_SESSION = text("""
    UPDATE work_session
    SET contractor_filter = :contractor_filter, all_crews = :all_crews, status = :status,
        created_at = :created_at, closed_at = :closed_at, updated_at = :updated_at
    WHERE id = :id
""")

MODEL_BY_ATTRIBUTE: dict[str, type[MasterRecord]] = {
    **{REFERENCES[kind].attribute: REFERENCES[kind].model for kind in REFERENCE_KINDS},
    "contractor_filter": Contractor,
}
# One statement serves all five attributes. Inactive records count, as in `find_known_ids`.
READ_KNOWN_REFERENCES = text(
    " UNION ALL ".join(
        f"""
        SELECT '{attribute}', id FROM {model.__tablename__}
        WHERE company_id = :company_id AND id = ANY(:{attribute})
        """
        for attribute, model in MODEL_BY_ATTRIBUTE.items()
    )
)

# (attribute, id) for each id that is a record of the company.
KnownReferences = set[tuple[str, UUID]]


def check_update(stored: Row[Any], upload: SessionUpload, uploader: Uploader) -> Refusal | None:
    if (stored.company_id, stored.device_id) != (uploader.company_id, uploader.device_id):
        return OTHER_DEVICE_REFUSAL
    for attribute in IMMUTABLE_ATTRIBUTES:
        if getattr(stored, attribute) != getattr(upload, attribute):
            return Refusal(ErrorCode.SESSION_CHANGED, f"A session's {attribute} cannot change")
    return None


def load_known_references(
    session: Session, company_id: UUID, uploads: Sequence[SessionUpload]
) -> KnownReferences:
    ids = {name: [getattr(upload, name) for upload in uploads] for name in MODEL_BY_ATTRIBUTE}
    rows = session.connection().execute(READ_KNOWN_REFERENCES, {"company_id": company_id, **ids})
    return {(attribute, record_id) for attribute, record_id in rows}


def check_references(upload: SessionUpload, known_references: KnownReferences) -> Refusal | None:
    for kind in REFERENCE_KINDS:
        attribute = REFERENCES[kind].attribute
        if (attribute, getattr(upload, attribute)) not in known_references:
            return build_unknown_refusal(kind, getattr(upload, attribute))
    return None


def write_sessions(
    session: Session,
    uploader: Uploader,
    uploads: Sequence[SessionUpload],
    stored_ids: Container[UUID],
) -> Refusals:
    known_references = load_known_references(session, uploader.company_id, uploads)
    refusals: Refusals = {}
    inserted: list[dict[str, Any]] = []
    updated: list[dict[str, Any]] = []
    for upload in uploads:
        if refusal := check_references(upload, known_references):
            refusals[upload.id] = refusal
            continue
        values = dict(upload) | {"company_id": uploader.company_id, "device_id": uploader.device_id}
        # The filter affects no pay, so an unknown contractor is no reason to refuse the work.
        if ("contractor_filter", upload.contractor_filter) not in known_references:
            values["contractor_filter"] = None
        (updated if upload.id in stored_ids else inserted).append(values)
    if updated:
        session.connection().execute(UPDATE_SESSION, updated)
    if inserted:
        session.connection().execute(INSERT_SESSION, inserted)
    return refusals


def store_sessions(
    session: Session, uploader: Uploader, uploads: Sequence[SessionUpload]
) -> Refusals:
    rows = session.connection().execute(READ_SESSIONS, {"ids": [upload.id for upload in uploads]})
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
