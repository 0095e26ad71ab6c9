"""What turns yield and hours into pay."""

from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import AutoString, Field, SQLModel

from yieldband.models.base import CompanyRecord, MasterRecord, build_choice_constraint

WageTestBasis = Literal["day", "period"]
ExtraPayKind = Literal["bonus", "other"]
PayLineKind = Literal[
    "piece", "hours", "minimumWageAdjustment", "restPay", "bonus", "other", "commission"
]


class WageRule(MasterRecord, table=True):
    """Applies from `valid_from` until the company's next active rule."""

    __tablename__ = "wage_rule"
    __table_args__ = (
        Index(
            "wage_rule_valid_from_key",
            "company_id",
            "valid_from",
            unique=True,
            postgresql_where=text("active"),
        ),
        build_choice_constraint("test_basis", WageTestBasis),
    )

    valid_from: date
    hourly_minimum: Decimal = Field(max_digits=12, decimal_places=4)
    currency: str
    test_basis: WageTestBasis = Field(default="day", sa_type=AutoString)
    pays_rest_breaks: bool = False


class Commission(MasterRecord, table=True):
    """Applies from `valid_from` until the contractor's next active commission."""

    __table_args__ = (
        Index(
            "commission_valid_from_key",
            "company_id",
            "contractor_id",
            "valid_from",
            unique=True,
            postgresql_where=text("active"),
        ),
    )

    contractor_id: UUID = Field(foreign_key="contractor.id")
    valid_from: date
    percentage: Decimal = Field(max_digits=5, decimal_places=2)


class ExtraPay(MasterRecord, table=True):
    """A bonus or other amount. Only `active` ever changes, because pay lines show the rest."""

    __tablename__ = "extra_pay"
    __table_args__ = (
        Index(None, "company_id", "work_date"),
        build_choice_constraint("kind", ExtraPayKind),
    )

    worker_id: UUID = Field(foreign_key="worker.id")
    work_date: date
    kind: ExtraPayKind = Field(sa_type=AutoString)
    amount: Decimal = Field(max_digits=15, decimal_places=2)
    currency: str
    reason: str
    created_by: UUID = Field(foreign_key="administrator.id")


class WorkedTime(SQLModel, table=True):
    """A worker's paid time on one work date, kept current by whatever changes their shifts."""

    __tablename__ = "worked_time"
    __table_args__ = (
        Index(None, "company_id", "work_date"),
        CheckConstraint("rest_seconds BETWEEN 0 AND paid_seconds", name="rest_seconds"),
    )

    worker_id: UUID = Field(primary_key=True)
    work_date: date = Field(primary_key=True)
    company_id: UUID
    # Includes rest breaks and excludes meal breaks.
    paid_seconds: int
    rest_seconds: int = 0


class PayPeriod(CompanyRecord, table=True):
    __tablename__ = "pay_period"
    __table_args__ = (
        Index(None, "company_id", "date_from"),
        CheckConstraint("date_from <= date_to", name="date_to"),
    )

    date_from: date
    date_to: date
    updated_at: datetime
    # The rest are null while the period is open.
    closed_at: datetime | None = None
    closed_by: UUID | None = Field(default=None, foreign_key="administrator.id")
    # The workers' pay by currency, so that the list of periods reads no line.
    totals: dict[str, str] | None = Field(default=None, sa_type=JSONB)
    # Identifies the inputs that the lines stored for the period's dates add up to.
    input_digest: str | None = None


class PayInputChange(SQLModel, table=True):
    """Says that an input of a closed period was written after its `input_digest` was stored.

    The triggers of migration 0010 insert these. `period_id` is not unique, because concurrent
    uploads would then wait for each other.
    """

    __tablename__ = "pay_input_change"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    period_id: UUID = Field(foreign_key="pay_period.id", index=True, ondelete="CASCADE")


class StoredPayLine(SQLModel, table=True):
    """A `payroll.lines.PayLine` of a closed period. It is never updated or deleted."""

    __tablename__ = "pay_line"
    __table_args__ = (build_choice_constraint("kind", PayLineKind),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    # The period that pays the line.
    period_id: UUID = Field(foreign_key="pay_period.id", index=True)
    # The period of its work date: an earlier one for a retroactive adjustment.
    source_period_id: UUID = Field(index=True)
    kind: PayLineKind = Field(sa_type=AutoString)
    worker_id: UUID | None
    contractor_id: UUID | None
    work_date: date | None
    currency: str | None
    task_id: UUID | None
    field_id: UUID | None
    cost_center_id: UUID | None
    extra_pay_id: UUID | None
    rate: Decimal | None
    quantity: Decimal
    paid_seconds: int
    rest_seconds: int
    amount: Decimal
