"""Gives the demo farm pay terms, bonuses, and two closed weeks before an open one."""

from datetime import date, timedelta
from decimal import Decimal

from dev.server.seed import farm
from dev.server.seed.master_data import Catalog, Crew
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Commission, ExtraPay, PayPeriod, WageRule
from yieldband.payroll.finalization import close_period

PERIOD_DAYS = 7
HOURLY_MINIMUM = Decimal("4.50")
PERCENTAGE_BY_CONTRACTOR = {"Valle Verde": Decimal(12), "Agro Andes": Decimal("10.5")}
# Offset from today, amount and reason.
BONUSES = (
    (-15, "15.00", "Best quality of the week"),
    (-3, "10.00", "Trained two new pickers"),
    (-1, "15.00", "Best quality of the week"),
)


def create_pay_terms(write: MasterWrite, catalog: Catalog, today: date) -> None:
    valid_from = today - timedelta(farm.DAY_COUNT)
    rule = {"hourly_minimum": HOURLY_MINIMUM, "currency": "USD", "pays_rest_breaks": True}
    write.create(WageRule, {**rule, "valid_from": valid_from})
    for name, percentage in PERCENTAGE_BY_CONTRACTOR.items():
        values = {"contractor_id": catalog.contractors[name].id, "percentage": percentage}
        write.create(Commission, {**values, "valid_from": valid_from})


def create_bonuses(write: MasterWrite, crew: Crew, today: date) -> None:
    for worker, (day_offset, amount, reason) in zip(crew.workers[::-1], BONUSES, strict=False):
        values = {
            "worker_id": worker.id,
            "work_date": today + timedelta(day_offset),
            "kind": "bonus",
            "amount": Decimal(amount),
            "currency": "USD",
            "reason": reason,
            "created_by": write.administrator.id,
        }
        write.create(ExtraPay, values)


def create_periods(write: MasterWrite, today: date) -> None:
    for day_offset in range(1 - farm.DAY_COUNT, 0, PERIOD_DAYS):
        date_from = today + timedelta(day_offset)
        period = PayPeriod(
            company_id=write.company_id,
            date_from=date_from,
            date_to=date_from + timedelta(PERIOD_DAYS - 1),
            updated_at=write.timestamp,
        )
        write.session.add(period)
        write.session.flush()
        if period.date_to < today:
            close_period(write.session, write.administrator, period.id)
