from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, Field

from yieldband.field_types import ApiModel, CalendarDate, Name, TagValue
from yieldband.master_data.public_schemas import WorkerPublic
from yieldband.master_data.requests import (
    OptionalCode,
    RecordUpdate,
    convert_blank_to_none,
    make_fields_optional,
)

OptionalTagValue = Annotated[TagValue | None, BeforeValidator(convert_blank_to_none)]


class WorkerCreate(ApiModel):
    full_name: Name
    national_id: OptionalCode = None
    employee_code: OptionalCode = None
    contractor_id: UUID | None = None
    nfc_uid: OptionalTagValue = None
    qr_code: OptionalTagValue = None
    active: bool = True


@make_fields_optional
class WorkerUpdate(WorkerCreate, RecordUpdate):
    """A change of `contractorId` applies from `contractorValidFrom`, today by default."""

    contractor_valid_from: CalendarDate | None = None


class WorkerDetail(WorkerPublic):
    contractor_name: str | None


class WorkerFilters(ApiModel):
    contractor_id: UUID | Literal["own"] | None = None
    missing_tag: Literal["nfc", "qr", "both"] | None = None
    provisional: bool | None = Field(default=None, description="Added in the field, unreviewed.")
