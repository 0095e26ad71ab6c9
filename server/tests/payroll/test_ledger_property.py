"""After any sequence of late changes, what the periods pay equals a fresh calculation."""

from collections import Counter
from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from tests.payroll.office import MONDAY, Office
from yieldband.database import open_session
from yieldband.payroll.inputs import load_terms
from yieldband.payroll.period_lines import calculate_period, list_period_lines
from yieldband.payroll.periods import list_periods
from yieldband.pricing.contractor_history import change_worker_contractor

PERIOD_COUNT = 4
PERIOD_DAYS = 2
STEP_COUNT = 40
# The last period has no work and stays open, so that every difference has a period to go to.
WORK_DATES = [MONDAY + timedelta(days) for days in range((PERIOD_COUNT - 1) * PERIOD_DAYS)]


class Season:
    def __init__(self, factory, seed):
        self.factory = factory
        self.office = office = Office(factory)
        self.random = Random(seed)
        self.contractor = factory.create_contractor()
        self.duplicate = factory.create_worker(provisional=True)
        self.workers = [
            factory.worker,
            factory.create_worker(contractor_id=self.contractor.id),
            self.duplicate,
        ]
        self.rate = office.create_rate("3.3333")
        self.wage_rule = office.create_wage_rule(validFrom=WORK_DATES[1])
        self.commission = office.create_commission(self.contractor, "7.5")
        self.open_periods = [
            office.create_period((start, start + timedelta(PERIOD_DAYS - 1)))
            for start in (MONDAY + timedelta(index * PERIOD_DAYS) for index in range(PERIOD_COUNT))
        ]
        self.entries = []
        self.updated_at = datetime(2026, 4, 1, tzinfo=UTC)
        self.is_merged = False

    def choose_decimal(self, maximum, decimals):
        return f"{self.random.uniform(0.1, maximum):.{decimals}f}"

    def choose_day_and_worker(self):
        return self.random.choice(WORK_DATES), self.random.choice(self.workers)

    def add_entry(self):
        quantity = self.choose_decimal(30, 3)
        self.entries.append(self.office.record_yield(quantity, *self.choose_day_and_worker()))

    def edit_entry(self):
        if self.entries:
            self.updated_at += timedelta(seconds=1)
            changes = {
                "status": self.random.choice(["voided", "active"]),
                "quantity": self.choose_decimal(30, 3),
                "updatedAt": self.updated_at.isoformat(),
            }
            self.factory.upload([], [self.random.choice(self.entries) | changes])

    def change_hours(self):
        hours, rest_seconds = self.random.randint(1, 9), self.random.randint(0, 1500)
        self.office.record_hours(hours, *self.choose_day_and_worker(), rest_seconds)

    def change_rate(self):
        self.rate = self.office.update(
            "rates",
            self.office.read(f"rates/{self.rate['id']}"),
            pricePerUnit=self.choose_decimal(9, 4),
            currency=self.random.choice(["USD", "USD", "EUR"]),
            validFrom=self.random.choice(WORK_DATES[:2]),
        )

    def change_wage_rule(self):
        self.wage_rule = self.office.update(
            "wage-rules",
            self.wage_rule,
            hourlyMinimum=self.choose_decimal(26, 2),
            testBasis=self.random.choice(["day", "period"]),
            paysRestBreaks=self.random.choice([True, False]),
        )

    def change_commission(self):
        percentage = self.choose_decimal(20, 2)
        self.commission = self.office.update("commissions", self.commission, percentage=percentage)

    def add_bonus(self):
        day, worker = self.choose_day_and_worker()
        self.office.add_bonus(self.choose_decimal(50, 2), workDate=day, workerId=worker.id)

    def change_contractor(self):
        contractor_id = self.random.choice([self.contractor.id, None])
        session, day = self.factory.session, self.random.choice(WORK_DATES)
        change_worker_contractor(session, self.factory.worker, contractor_id, day)
        session.commit()

    def merge_worker(self):
        if not self.is_merged:
            path = f"workers/{self.duplicate.id}/merge"
            self.office.post(path, targetId=self.factory.worker.id).raise_for_status()
            self.is_merged = True

    def close_period(self):
        if len(self.open_periods) > 1:
            self.office.close(self.open_periods.pop(0))

    def take_step(self):
        weights = {
            self.add_entry: 8,
            self.edit_entry: 4,
            self.change_hours: 6,
            self.change_rate: 3,
            self.change_wage_rule: 2,
            self.change_commission: 1,
            self.add_bonus: 1,
            self.change_contractor: 1,
            self.merge_worker: 1,
            self.close_period: 3,
        }
        self.random.choices(list(weights), list(weights.values()))[0]()

    def add_up(self, lines):
        """Return the amounts and seconds per person, contractor, kind and currency."""
        totals = Counter()
        for line in lines:
            is_duplicate = self.is_merged and line.worker_id == self.duplicate.id
            worker_id = self.factory.worker.id if is_duplicate else line.worker_id
            value = line.paid_seconds if line.kind == "hours" else line.amount
            totals[worker_id, line.contractor_id, line.kind, line.currency] += value
        return {key: value for key, value in totals.items() if value}


@pytest.mark.parametrize("seed", range(8))
def test_closed_periods_plus_carried_lines_equal_a_fresh_calculation(factory, seed):
    season = Season(factory, seed)
    closed_lines = {}

    for _ in range(STEP_COUNT):
        season.take_step()

        with open_session() as session:
            terms = load_terms(session, factory.company.id)
            paid, fresh = [], []
            for period in list_periods(session, factory.company.id):
                lines = list_period_lines(session, period)
                if period.closed_at:
                    assert closed_lines.setdefault(period.id, Counter(lines)) == Counter(lines)
                paid += lines
                fresh += calculate_period(session, period, terms)
        assert season.add_up(paid) == season.add_up(fresh)
