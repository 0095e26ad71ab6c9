"""The master records that an upload refers to, and the office's mappings of unknown ones."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import text
from sqlmodel import Session, col, select

from yieldband.errors import ErrorCode
from yieldband.field_types import ReferenceKind
from yieldband.models import CostCenter, FarmField, MasterRecord, Supervisor, Task, Unit, Worker
from yieldband.sync.batches import Refusal
from yieldband.sync.schemas import UploadT

READ_MAPPINGS = text(
    "SELECT kind, source_id, target_id FROM reference_mapping WHERE company_id = :company_id"
)


class Reference(NamedTuple):
    model: type[MasterRecord]
    attribute: str
    error_code: ErrorCode


REFERENCES: dict[ReferenceKind, Reference] = {
    "worker": Reference(Worker, "worker_id", ErrorCode.UNKNOWN_WORKER),
    "field": Reference(FarmField, "field_id", ErrorCode.UNKNOWN_FIELD),
    "costCenter": Reference(CostCenter, "cost_center_id", ErrorCode.UNKNOWN_COST_CENTER),
    "task": Reference(Task, "task_id", ErrorCode.UNKNOWN_TASK),
    "unit": Reference(Unit, "unit_id", ErrorCode.UNKNOWN_UNIT),
    "supervisor": Reference(Supervisor, "supervisor_id", ErrorCode.UNKNOWN_SUPERVISOR),
}

# Attribute name, then unknown id, to the id of an existing record.
Mappings = dict[str, dict[UUID, UUID]]


def build_unknown_refusal(kind: ReferenceKind, record_id: UUID) -> Refusal:
    reference = REFERENCES[kind]
    message = f"{to_camel(reference.attribute)} {record_id} is not a record of this company"
    return Refusal(reference.error_code, message)


def find_known_ids(
    session: Session, model: type[MasterRecord], company_id: UUID, ids: set[UUID | None]
) -> set[UUID]:
    """Inactive records count: work is never refused because the set-up changed afterwards."""
    statement = select(model.id).where(model.company_id == company_id, col(model.id).in_(ids))
    return set(session.exec(statement))


def load_mappings(session: Session, company_id: UUID) -> Mappings:
    mappings: Mappings = {}
    for row in session.connection().execute(READ_MAPPINGS, {"company_id": company_id}):
        mappings.setdefault(REFERENCES[row.kind].attribute, {})[row.source_id] = row.target_id
    return mappings


def apply_mappings(records: Sequence[UploadT], mappings: Mappings) -> Sequence[UploadT]:
    if not mappings:
        return records
    return [
        record.model_copy(
            update={
                attribute: mappings[attribute][value]
                for attribute, value in record
                if attribute in mappings and value in mappings[attribute]
            }
        )
        for record in records
    ]
