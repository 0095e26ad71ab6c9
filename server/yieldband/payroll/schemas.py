from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from typing_extensions import TypedDict

from yieldband.field_types import ApiModel, CalendarDate, DecimalString, Timestamp
from yieldband.models.payroll import PayLineKind
from yieldband.reports.schemas import CurrencyTotal


class PayPeriodDates(ApiModel):
    """Both dates are inclusive work dates."""

    date_from: CalendarDate
    date_to: CalendarDate


class PayPeriodPublic(PayPeriodDates):
    id: UUID
    closed_at: Timestamp | None
    closed_by_name: str | None
    # The workers' pay; null while the period is open.
    totals: list[CurrencyTotal] | None


class UncoveredDates(PayPeriodDates):
    day_count: int


class PayPeriodList(ApiModel):
    items: list[PayPeriodPublic]
    uncovered_dates: list[UncoveredDates]
    # True if a closed period has changed and no open period follows it.
    has_waiting_adjustments: bool


class PayFigures(ApiModel):
    """`pay` is the sum of the other amounts. Only the `retroactive` figures cover other periods."""

    currency: str
    paid_seconds: int
    rest_seconds: int
    retroactive_seconds: int
    piece_pay: DecimalString
    minimum_wage_adjustment: DecimalString
    rest_pay: DecimalString
    extra_pay: DecimalString
    retroactive_adjustment: DecimalString
    pay: DecimalString


class PayTotal(PayFigures):
    worker_count: int
    commission: DecimalString
    # `pay` plus `commission`.
    cost: DecimalString


class WorkerPay(PayFigures):
    """One worker's pay under one contractor, in one currency."""

    worker_id: UUID
    worker_name: str
    employee_code: str | None
    national_id: str | None
    contractor_id: UUID | None
    contractor_name: str | None
    has_unpriced_work: bool


# A period has tens of thousands of these, and dictionaries are built faster than models.
class PayLinePublic(TypedDict):
    """See `yieldband.payroll.lines.PayLine` for the fields of each kind."""

    kind: PayLineKind
    worker_id: UUID | None
    worker_name: str | None
    contractor_name: str | None
    work_date: date | None
    currency: str | None
    amount: DecimalString
    rate: DecimalString | None
    quantity: DecimalString
    paid_seconds: int
    rest_seconds: int
    task_name: str | None
    unit_name: str | None
    field_name: str | None
    reason: str | None
    administrator_name: str | None
    source_period: PayPeriodDates | None


class Settlement(PayTotal):
    """What the company owes one contractor, in one currency."""

    contractor_id: UUID
    contractor_name: str
    tax_id: str | None
    # The piece work by task and price, and the commissions.
    lines: list[PayLinePublic]


class FieldCost(ApiModel):
    """The names are null for commissions, and for the pay of workers without piece pay."""

    field_name: str | None
    cost_center_name: str | None
    cost_center_code: str | None
    currency: str
    piece_pay: DecimalString
    other_pay: DecimalString
    cost: DecimalString


class PaySummary(ApiModel):
    totals: list[PayTotal]
    workers: list[WorkerPay]
    settlements: list[Settlement]
    costs: list[FieldCost]
    adjustment_count: int
    negative_pay_worker_count: int
    # Workers with piece pay in another currency than the wage rule's, which the test leaves out.
    other_currency_worker_count: int


class CorrectionNote(ApiModel):
    """One correction's effect on one worker's work date."""

    worker_id: UUID
    work_date: date
    kind: Literal[
        "entriesExcluded", "entriesAdded", "entriesRestored", "hoursCorrected", "hoursRestored"
    ]
    task_id: UUID | None = None
    quantity: Decimal | None = None
    reason: str
    administrator_name: str
    created_at: datetime


class StatementNote(CorrectionNote):
    task_name: str | None
    unit_name: str | None


class Statement(ApiModel):
    """Never includes a commission."""

    worker_id: UUID
    worker_name: str
    employee_code: str | None
    national_id: str | None
    # Null stands for the company's own workers.
    contractor_names: list[str | None]
    totals: list[PayFigures]
    lines: list[PayLinePublic]
    notes: list[StatementNote]
