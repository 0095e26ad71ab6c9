"""Master records as phones download them and as the back office reads them."""

from datetime import date
from uuid import UUID

from yieldband.field_types import (
    ApiModel,
    CaptureMode,
    DecimalString,
    Language,
    MassUnit,
    Timestamp,
)


class CompanyPublic(ApiModel):
    id: UUID
    code: str
    name: str
    time_zone: str
    currency: str
    language: Language
    uses_crew_clock: bool
    updated_at: Timestamp


class MasterRecordPublic(ApiModel):
    id: UUID
    company_id: UUID
    active: bool
    updated_at: Timestamp


class FieldPublic(MasterRecordPublic):
    name: str
    code: str


class CostCenterPublic(MasterRecordPublic):
    name: str
    code: str


class ContractorPublic(MasterRecordPublic):
    name: str
    tax_id: str | None


class WorkerPublic(MasterRecordPublic):
    full_name: str
    national_id: str | None
    employee_code: str | None
    contractor_id: UUID | None
    nfc_uid: str | None
    qr_code: str | None
    card_code: str | None
    provisional: bool
    merged_into_id: UUID | None


class UnitPublic(MasterRecordPublic):
    name: str
    is_weight: bool
    mass_unit: MassUnit | None
    decimals: int


class TaskPublic(MasterRecordPublic):
    name: str
    unit_id: UUID
    capture_mode: CaptureMode
    fixed_quantity: DecimalString | None
    container_tare: DecimalString | None
    minimum_quantity: DecimalString | None
    maximum_quantity: DecimalString | None
    duplicate_window_seconds: int


class RatePublic(MasterRecordPublic):
    task_id: UUID
    contractor_id: UUID | None
    field_id: UUID | None
    price_per_unit: DecimalString
    currency: str
    valid_from: date
    valid_to: date | None


class SupervisorPublic(MasterRecordPublic):
    name: str
    can_link_tags: bool
