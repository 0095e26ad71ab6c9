"""Arranges work and reads pay through the API."""

from datetime import date
from decimal import Decimal

from pydantic_core import to_jsonable_python

from yieldband.models import WorkedTime

MONDAY = date(2026, 3, 9)
TUESDAY = date(2026, 3, 10)
FIRST_WEEK = (MONDAY, date(2026, 3, 15))
SECOND_WEEK = (date(2026, 3, 16), date(2026, 3, 22))
THIRD_WEEK = (date(2026, 3, 23), date(2026, 3, 29))


class Office:
    def __init__(self, factory):
        self.factory = factory
        self.client = factory.create_admin_client()

    def post(self, path, **body):
        return self.client.post(f"/admin/{path}", json=to_jsonable_python(body))

    def create(self, path, **body):
        return self.post(path, **body).raise_for_status().json()

    def update(self, path, record, **values):
        body = to_jsonable_python({"updatedAt": record["updatedAt"], **values})
        response = self.client.patch(f"/admin/{path}/{record['id']}", json=body)
        return response.raise_for_status().json()

    def read(self, path, **params):
        return self.client.get(f"/admin/{path}", params=params).raise_for_status().json()

    def create_period(self, dates):
        return self.create("pay-periods", dateFrom=dates[0], dateTo=dates[1])

    def close(self, period):
        return self.create(f"pay-periods/{period['id']}/close")

    def create_rate(self, price, **values):
        defaults = {"taskId": self.factory.task.id, "currency": "USD", "validFrom": "2026-01-01"}
        return self.create("rates", pricePerUnit=price, **defaults | values)

    def create_wage_rule(self, minimum="10", **values):
        defaults = {"currency": "USD", "validFrom": "2026-01-01"}
        return self.create("wage-rules", hourlyMinimum=minimum, **defaults | values)

    def create_commission(self, contractor, percentage, valid_from="2026-01-01"):
        values = {"contractorId": contractor.id, "percentage": percentage, "validFrom": valid_from}
        return self.create("commissions", **values)

    def post_extra_pay(self, amount, **values):
        defaults = {
            "workerId": self.factory.worker.id,
            "workDate": MONDAY,
            "kind": "bonus",
            "currency": "USD",
            "reason": "Quality",
        }
        return self.post("extra-pay", amount=amount, **defaults | values)

    def add_bonus(self, amount, **values):
        return self.post_extra_pay(amount, **values).raise_for_status().json()

    def record_yield(self, quantity, day=MONDAY, worker=None, **session_values):
        work_session = self.factory.build_session(date=day, **session_values)
        worker_id = (worker or self.factory.worker).id
        entry = self.factory.build_entry(work_session, quantity=quantity, workerId=worker_id)
        self.factory.upload([work_session], [entry])
        return entry

    def record_hours(self, hours, day=MONDAY, worker=None, rest_seconds=0):
        self.factory.session.merge(
            WorkedTime(
                company_id=self.factory.company.id,
                worker_id=(worker or self.factory.worker).id,
                work_date=day,
                paid_seconds=hours * 3600,
                rest_seconds=rest_seconds,
            )
        )
        self.factory.session.commit()

    def read_summary(self, period):
        return self.read(f"pay-periods/{period['id']}/summary")

    def read_statements(self, period, **params):
        return self.read(f"pay-periods/{period['id']}/statements", **params)["items"]

    def read_adjustments(self, period):
        """Return the kind and amount of each retroactive adjustment."""
        lines = self.read(f"pay-periods/{period['id']}/adjustments")["items"]
        return [(line["kind"], line["amount"]) for line in lines]


def sum_field(rows, name):
    return sum(Decimal(row[name]) for row in rows)
