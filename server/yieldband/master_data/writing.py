"""Writing master records: the company lock, the stale-edit check and the audit record."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from sqlmodel import Session

from yieldband.companies.locking import begin_master_write
from yieldband.companies.records import get_company_record
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.audit import (
    MODEL_BY_REFERENCE,
    AuditedRecord,
    describe_changes,
    get_record_name,
    get_record_type,
)
from yieldband.master_data.requests import RecordUpdate
from yieldband.models import Administrator, AuditAction, AuditLog, MasterRecord

RecordT = TypeVar("RecordT", bound=MasterRecord | Administrator)

# An offline phone may hold entries in a task's unit or a unit's mass, or priced by a task's rate.
IMMUTABLE_FIELDS = {"unit_id", "is_weight", "mass_unit", "task_id"}


def build_field_error(
    field: str, reason: str, message: str, code: ErrorCode = ErrorCode.INVALID_REQUEST
) -> ApiError:
    """`reason` is the code that the form translates and shows beside `field`."""
    return ApiError(code, message, fields={to_camel(field): reason})


def require_current(record: AuditedRecord, updated_at: datetime) -> None:
    if record.updated_at != updated_at:
        message = f"The record has changed since updatedAt {updated_at.isoformat()}"
        raise ApiError(ErrorCode.STALE_RECORD, message)


class MasterWrite:
    """An administrator's changes in one transaction. Creating it takes the company lock.

    Values are keyed by column name. The caller commits.
    """

    def __init__(self, session: Session, administrator: Administrator) -> None:
        self.session = session
        self.administrator = administrator
        self.company_id = administrator.company_id
        self.timestamp = begin_master_write(session, self.company_id)

    def get_current(self, model: type[RecordT], record_id: UUID, updated_at: datetime) -> RecordT:
        """Read a record, and refuse the edit if it was based on an older `updated_at`."""
        record = get_company_record(self.session, model, self.company_id, record_id)
        require_current(record, updated_at)
        return record

    def create(self, model: type[RecordT], values: Mapping[str, Any], **unlogged: Any) -> RecordT:
        self.check_references(values)
        record = model(**values, **unlogged, company_id=self.company_id, updated_at=self.timestamp)
        self.session.add(record)
        self.log(record, "created", describe_changes(self.session, {}, values))
        self.session.flush()
        return record

    def update(self, record: AuditedRecord, values: Mapping[str, Any]) -> None:
        """Do nothing when `values` are those that `record` already has."""
        before = {field: getattr(record, field) for field in values}
        changed = {field: value for field, value in values.items() if value != before[field]}
        if not changed:
            return
        if immutable_fields := IMMUTABLE_FIELDS & changed.keys():
            field = min(immutable_fields)
            raise build_field_error(field, "immutable", f"{to_camel(field)} cannot be changed")
        self.check_references(changed)
        record.sqlmodel_update({**changed, "updated_at": self.timestamp})
        self.log(record, "updated", describe_changes(self.session, before, changed))
        self.session.flush()

    def apply(self, model: type[RecordT], record_id: UUID, request: RecordUpdate) -> RecordT:
        record = self.get_current(model, record_id, request.updated_at)
        self.update(record, request.get_values())
        return record

    @contextmanager
    def audit(self, record: AuditedRecord) -> Iterator[None]:
        """Log the changes that a service, such as tag linking, makes to `record` in the block."""
        before = record.model_dump()
        yield
        changes = describe_changes(self.session, before, record.model_dump(exclude={"updated_at"}))
        if changes:
            self.log(record, "updated", changes)

    def log(
        self, record: AuditedRecord, action: AuditAction, changes: dict[str, dict[str, JsonValue]]
    ) -> None:
        self.session.add(
            AuditLog(
                company_id=self.company_id,
                administrator_id=self.administrator.id,
                record_type=get_record_type(record),
                record_id=record.id,
                record_name=get_record_name(self.session, record),
                action=action,
                changes=changes,
                created_at=self.timestamp,
            )
        )

    def check_references(self, values: Mapping[str, Any]) -> None:
        for field, model in MODEL_BY_REFERENCE.items():
            if values.get(field) is None:
                continue
            target = self.session.get(model, values[field])
            if target is None or target.company_id != self.company_id:
                code = ErrorCode.UNKNOWN_REFERENCE
                message = f"No {model.__name__} has the id {values[field]}"
                raise build_field_error(field, code, message, code)
