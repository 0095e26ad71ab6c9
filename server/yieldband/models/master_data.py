"""What the back office sets up."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import AutoString, Field, SQLModel

from yieldband.field_types import CaptureMode, MassUnit
from yieldband.models.base import (
    MasterRecord,
    build_choice_constraint,
    build_company_unique_constraint,
    build_download_index,
)


class FarmField(MasterRecord, table=True):
    __tablename__ = "field"
    __table_args__ = (build_download_index(), build_company_unique_constraint("field", "code"))

    name: str
    code: str


class CostCenter(MasterRecord, table=True):
    __tablename__ = "cost_center"
    __table_args__ = (
        build_download_index(),
        build_company_unique_constraint("cost_center", "code"),
    )

    name: str
    code: str


class Contractor(MasterRecord, table=True):
    __table_args__ = (build_download_index(),)

    name: str
    tax_id: str | None = None


class Worker(MasterRecord, table=True):
    __table_args__ = (
        build_download_index(),
        build_company_unique_constraint("worker", "employee_code"),
        build_company_unique_constraint("worker", "nfc_uid"),
        build_company_unique_constraint("worker", "qr_code"),
        build_company_unique_constraint("worker", "card_code"),
        # A worker added in the field may duplicate another until the office merges them.
        Index(
            "worker_national_id_key",
            "company_id",
            # 12.345.678-k and 12345678K are one person.
            text("upper(translate(national_id, '.-/ ', ''))"),
            unique=True,
            postgresql_where=text("NOT provisional AND merged_into_id IS NULL"),
        ),
    )

    full_name: str
    national_id: str | None = None
    employee_code: str | None = None
    # The current contractor; null for the company's own workers.
    contractor_id: UUID | None = Field(default=None, foreign_key="contractor.id")
    nfc_uid: str | None = None
    qr_code: str | None = None
    card_code: str | None = None
    provisional: bool = False
    added_by: UUID | None = Field(default=None, foreign_key="supervisor.id")
    added_at: datetime | None = None
    # Always a worker that is not merged itself.
    merged_into_id: UUID | None = Field(default=None, foreign_key="worker.id")


class ContractorAssignment(SQLModel, table=True):
    """A worker's contractor from `valid_from` until their next assignment.

    A worker who never changed contractor has no rows: `Worker.contractor_id` covers all dates.
    """

    __tablename__ = "contractor_assignment"

    worker_id: UUID = Field(foreign_key="worker.id", primary_key=True)
    valid_from: date = Field(primary_key=True)
    contractor_id: UUID | None = Field(foreign_key="contractor.id")


class Unit(MasterRecord, table=True):
    __table_args__ = (
        build_download_index(),
        build_choice_constraint("mass_unit", MassUnit),
        CheckConstraint("decimals BETWEEN 0 AND 3", name="decimals"),
    )

    name: str
    is_weight: bool = False
    mass_unit: MassUnit | None = Field(default=None, sa_type=AutoString)
    decimals: int = 0


class Task(MasterRecord, table=True):
    __table_args__ = (build_download_index(), build_choice_constraint("capture_mode", CaptureMode))

    name: str
    unit_id: UUID = Field(foreign_key="unit.id")
    capture_mode: CaptureMode = Field(default="quantity", sa_type=AutoString)
    fixed_quantity: Decimal | None = Field(default=None, max_digits=8, decimal_places=3)
    container_tare: Decimal | None = Field(default=None, max_digits=12, decimal_places=3)
    minimum_quantity: Decimal | None = Field(default=None, max_digits=8, decimal_places=3)
    maximum_quantity: Decimal | None = Field(default=None, max_digits=8, decimal_places=3)
    duplicate_window_seconds: int = 30


class Rate(MasterRecord, table=True):
    __table_args__ = (
        build_download_index(),
        CheckConstraint("valid_from <= valid_to", name="valid_to"),
    )

    task_id: UUID = Field(foreign_key="task.id", index=True)
    # Null applies the rate to every worker, or to every field.
    contractor_id: UUID | None = Field(default=None, foreign_key="contractor.id")
    field_id: UUID | None = Field(default=None, foreign_key="field.id")
    price_per_unit: Decimal = Field(max_digits=12, decimal_places=4)
    currency: str
    valid_from: date
    valid_to: date | None = None
