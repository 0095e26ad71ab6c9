"""Stores uploaded work sessions. The newest `updated_at` wins."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, literal, union_all
from sqlmodel import Session, col, select

from yieldband.errors import ErrorCode
from yieldband.field_types import ReferenceKind
from yieldband.models import Contractor, MasterRecord, WorkSession
from yieldband.sync.batches import OTHER_DEVICE_REFUSAL, Refusal, Refusals, Uploader
from yieldband.sync.references import REFERENCES, build_unknown_refusal
from yieldband.sync.schemas import SessionUpload

REFERENCE_KINDS: tuple[ReferenceKind, ...] = ("supervisor", "field", "costCenter", "task")
IMMUTABLE_ATTRIBUTES = ("supervisor_id", "field_id", "cost_center_id", "task_id", "date")
READ_SESSIONS = select(WorkSession).where(col(WorkSession.id) == any_(bindparam("ids")))

MODEL_BY_ATTRIBUTE: dict[str, type[MasterRecord]] = {
    **{REFERENCES[kind].attribute: REFERENCES[kind].model for kind in REFERENCE_KINDS},
    "contractor_filter": Contractor,
}
# One statement serves all five attributes. Inactive records count, as in `find_known_ids`.
READ_KNOWN_REFERENCES = union_all(
    *(
        select(literal(attribute), model.id).where(
            col(model.company_id) == bindparam("company_id"),
            col(model.id) == any_(bindparam(attribute)),
        )
        for attribute, model in MODEL_BY_ATTRIBUTE.items()
    )
)

# (attribute, id) for each id that is a record of the company.
KnownReferences = set[tuple[str, UUID]]


def check_update(stored: WorkSession, upload: SessionUpload, uploader: Uploader) -> Refusal | None:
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
    stored_by_id: dict[UUID, WorkSession],
) -> Refusals:
    known_references = load_known_references(session, uploader.company_id, uploads)
    refusals: Refusals = {}
    for upload in uploads:
        if refusal := check_references(upload, known_references):
            refusals[upload.id] = refusal
            continue
        values = dict(upload) | {"company_id": uploader.company_id, "device_id": uploader.device_id}
        # The filter affects no pay, so an unknown contractor is no reason to refuse the work.
        if ("contractor_filter", upload.contractor_filter) not in known_references:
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
