"""The back office's requests for fields, cost centres, contractors, units and tasks."""

from uuid import UUID

from pydantic import Field

from yieldband.field_types import ApiModel, CaptureMode, Code, MassUnit, Name, Quantity, Weight
from yieldband.master_data.public_schemas import TaskPublic
from yieldband.master_data.requests import OptionalCode, RecordUpdate, make_fields_optional

MAXIMUM_DUPLICATE_WINDOW_SECONDS = 3600


class FieldCreate(ApiModel):
    name: Name
    code: Code
    active: bool = True


@make_fields_optional
class FieldUpdate(FieldCreate, RecordUpdate):
    pass


class CostCenterCreate(ApiModel):
    name: Name
    code: Code
    active: bool = True


@make_fields_optional
class CostCenterUpdate(CostCenterCreate, RecordUpdate):
    pass


class ContractorCreate(ApiModel):
    name: Name
    tax_id: OptionalCode = None
    active: bool = True


@make_fields_optional
class ContractorUpdate(ContractorCreate, RecordUpdate):
    pass


class UnitCreate(ApiModel):
    """A unit has a `massUnit` exactly when `isWeight` is true."""

    name: Name
    is_weight: bool = False
    mass_unit: MassUnit | None = None
    decimals: int = Field(default=0, ge=0, le=3)
    active: bool = True


@make_fields_optional
class UnitUpdate(UnitCreate, RecordUpdate):
    """`isWeight` and `massUnit` cannot change."""


class TaskCreate(ApiModel):
    """Quantities and `containerTare` are in the task's unit."""

    name: Name
    unit_id: UUID
    capture_mode: CaptureMode = "quantity"
    fixed_quantity: Quantity | None = None
    container_tare: Weight | None = None
    minimum_quantity: Quantity | None = None
    maximum_quantity: Quantity | None = None
    duplicate_window_seconds: int = Field(default=30, ge=0, le=MAXIMUM_DUPLICATE_WINDOW_SECONDS)
    active: bool = True


@make_fields_optional
class TaskUpdate(TaskCreate, RecordUpdate):
    """`unitId` cannot change."""


class TaskDetail(TaskPublic):
    unit_name: str
