from typing import TypeVar
from uuid import UUID

from sqlmodel import Session

from yieldband.errors import ApiError, ErrorCode
from yieldband.models import CompanyRecord

RecordT = TypeVar("RecordT", bound=CompanyRecord)


def get_company_record(
    session: Session, model: type[RecordT], company_id: UUID, record_id: UUID
) -> RecordT:
    """Read the current row. Another company's record is `not_found`, like a missing one."""
    record = session.get(model, record_id, populate_existing=True)
    if record is None or record.company_id != company_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"No {model.__name__} has the id {record_id}")
    return record
