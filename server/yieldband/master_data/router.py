"""Fields, cost centres, contractors, units and tasks. Workers and rates have their own packages."""

from fastapi import APIRouter
from sqlmodel import col

from yieldband.master_data import schemas
from yieldband.master_data.listing import RecordView, select_columns
from yieldband.master_data.public_schemas import (
    ContractorPublic,
    CostCenterPublic,
    FieldPublic,
    UnitPublic,
)
from yieldband.master_data.record_router import create_record_router
from yieldband.master_data.validation import validate_task, validate_unit
from yieldband.models import Contractor, CostCenter, FarmField, Task, Unit

FIELDS = RecordView(FieldPublic, select_columns(FarmField), ("name", "code"))
COST_CENTERS = RecordView(CostCenterPublic, select_columns(CostCenter), ("name", "code"))
CONTRACTORS = RecordView(ContractorPublic, select_columns(Contractor), ("name", "tax_id"))
UNITS = RecordView(UnitPublic, select_columns(Unit), ("name",))
TASKS = RecordView(
    schemas.TaskDetail,
    select_columns(Task, col(Unit.name).label("unit_name")).join_from(Task, Unit),
    ("name", "unit_name"),
)

router = APIRouter(prefix="/admin")
router.include_router(
    create_record_router("/fields", FarmField, FIELDS, schemas.FieldCreate, schemas.FieldUpdate)
)
router.include_router(
    create_record_router(
        "/cost-centers",
        CostCenter,
        COST_CENTERS,
        schemas.CostCenterCreate,
        schemas.CostCenterUpdate,
    )
)
router.include_router(
    create_record_router(
        "/contractors", Contractor, CONTRACTORS, schemas.ContractorCreate, schemas.ContractorUpdate
    )
)
router.include_router(
    create_record_router(
        "/units", Unit, UNITS, schemas.UnitCreate, schemas.UnitUpdate, validate_unit
    )
)
router.include_router(
    create_record_router(
        "/tasks", Task, TASKS, schemas.TaskCreate, schemas.TaskUpdate, validate_task
    )
)
