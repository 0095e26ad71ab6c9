"""Describes a change to a master record for the audit log."""

from collections.abc import Mapping
from typing import Any

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import Session

from yieldband.models import (
    Administrator,
    Commission,
    Company,
    Contractor,
    CostCenter,
    ExtraPay,
    FarmField,
    MasterRecord,
    Rate,
    Task,
    Unit,
    WageRule,
    Worker,
)

AuditedRecord = MasterRecord | Administrator | Company

MODEL_BY_REFERENCE: dict[str, type[MasterRecord]] = {
    "contractor_id": Contractor,
    "cost_center_id": CostCenter,
    "field_id": FarmField,
    "merged_into_id": Worker,
    "task_id": Task,
    "unit_id": Unit,
    "worker_id": Worker,
}
# The log says that one of these changed, under the given name, but not to what.
SECRET_NAME_BY_FIELD = {"password_hash": "password", "qr_code": "qrCode"}


def get_record_type(record: AuditedRecord) -> str:
    return to_camel(str(record.__tablename__))


def get_record_name(session: Session, record: AuditedRecord) -> str:
    if isinstance(record, Rate):
        return session.get_one(Task, record.task_id).name
    if isinstance(record, Commission):
        return session.get_one(Contractor, record.contractor_id).name
    if isinstance(record, ExtraPay):
        return session.get_one(Worker, record.worker_id).full_name
    if isinstance(record, WageRule):
        return record.valid_from.isoformat()
    if isinstance(record, Worker):
        return record.full_name
    return str(record.model_dump()["name"])


def describe_value(session: Session, field: str, value: Any) -> JsonValue:
    if value is None or field in SECRET_NAME_BY_FIELD:
        return None
    if field in MODEL_BY_REFERENCE:
        return get_record_name(session, session.get_one(MODEL_BY_REFERENCE[field], value))
    description: JsonValue = to_jsonable_python(value)
    return description


def describe_field(field: str) -> str:
    if field in MODEL_BY_REFERENCE:
        return to_camel(field.removesuffix("_id"))
    return SECRET_NAME_BY_FIELD.get(field, to_camel(field))


def describe_changes(
    session: Session, before: Mapping[str, Any], after: Mapping[str, Any]
) -> dict[str, dict[str, JsonValue]]:
    """A reference is logged by the name that it had then: `contractor_id` becomes `contractor`."""
    return {
        describe_field(field): {
            "before": describe_value(session, field, before.get(field)),
            "after": describe_value(session, field, value),
        }
        for field, value in after.items()
        if value != before.get(field)
    }
