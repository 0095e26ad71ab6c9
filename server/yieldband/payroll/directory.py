"""The names behind the ids of pay lines, read with one query per table."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlmodel import Session

from yieldband.master_data.listing import TEXT_COLLATION
from yieldband.models import Administrator, Company, ExtraPay, PayPeriod
from yieldband.payroll.lines import PayLine
from yieldband.payroll.schemas import PayLinePublic, PayPeriodDates
from yieldband.reports.tables import contractor, cost_center, field, get_table, task, unit, worker

AnyRow = Row[*tuple[Any, ...]]

administrator = get_table(Administrator)
extra_pay = get_table(ExtraPay)
pay_period = get_table(PayPeriod)

WORKERS = select(
    worker.c.id, worker.c.full_name.label("name"), worker.c.employee_code, worker.c.national_id
).order_by(worker.c.full_name.collate(TEXT_COLLATION), worker.c.id)
TASKS = select(task.c.id, task.c.name, unit.c.name.label("unit_name")).join_from(task, unit)
EXTRA_PAY = select(extra_pay.c.id, extra_pay.c.reason, administrator.c.name).join_from(
    extra_pay, administrator
)

LINE_ORDER = ("hours", "piece", "minimumWageAdjustment", "restPay", "bonus", "other", "commission")


class Directory:
    """Each attribute maps a record's id to its row."""

    def __init__(self, session: Session, company_id: UUID) -> None:
        def load_rows(statement: Select[*tuple[Any, ...]]) -> dict[UUID | None, AnyRow]:
            is_own = statement.selected_columns.id.table.c.company_id == company_id
            return {row.id: row for row in session.connection().execute(statement.where(is_own))}

        self.company = session.get_one(Company, company_id)
        # In order of name.
        self.workers = load_rows(WORKERS)
        self.contractors = load_rows(select(contractor))
        self.fields = load_rows(select(field))
        self.cost_centers = load_rows(select(cost_center))
        self.tasks = load_rows(TASKS)
        self.extra_pay = load_rows(EXTRA_PAY)
        self.periods = load_rows(select(pay_period))

    def get_contractor_name(self, contractor_id: UUID | None) -> str | None:
        return self.contractors[contractor_id].name if contractor_id else None

    def describe_line(self, line: PayLine) -> PayLinePublic:
        task_row = self.tasks.get(line.task_id)
        extra_pay_row = self.extra_pay.get(line.extra_pay_id)
        source_period = self.periods.get(line.source_period_id)
        return {
            "kind": line.kind,
            "worker_id": line.worker_id,
            "worker_name": self.workers[line.worker_id].name if line.worker_id else None,
            "contractor_name": self.get_contractor_name(line.contractor_id),
            "work_date": line.work_date,
            "currency": line.currency,
            "amount": line.amount,
            "rate": line.rate,
            "quantity": line.quantity,
            "paid_seconds": line.paid_seconds,
            "rest_seconds": line.rest_seconds,
            "task_name": task_row.name if task_row else None,
            "unit_name": task_row.unit_name if task_row else None,
            "field_name": self.fields[line.field_id].name if line.field_id else None,
            "reason": extra_pay_row.reason if extra_pay_row else None,
            "administrator_name": extra_pay_row.name if extra_pay_row else None,
            "source_period": PayPeriodDates.model_validate(source_period)
            if source_period
            else None,
        }

    def sort_lines(self, lines: Iterable[PayLine]) -> list[PayLine]:
        """Order by worker, then the period's own lines before adjustments, then by date."""

        def get_key(line: PayLine) -> tuple[Any, ...]:
            return (
                (0, self.workers[line.worker_id].name) if line.worker_id else (1, ""),
                self.periods[line.source_period_id].date_from
                if line.source_period_id
                else date.min,
                line.work_date or date.max,
                LINE_ORDER.index(line.kind),
                self.tasks[line.task_id].name if line.task_id else "",
                self.fields[line.field_id].name if line.field_id else "",
                line.amount,
            )

        return sorted(lines, key=get_key)

    def describe_lines(self, lines: Sequence[PayLine]) -> list[PayLinePublic]:
        return [self.describe_line(line) for line in self.sort_lines(lines)]
