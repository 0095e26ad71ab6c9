"""Reads what the calculation takes. No statement here reads an entry.

Every table that is read here needs a trigger for `input_changes.py`.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from yieldband.models import Commission, PayPeriod, WageRule
from yieldband.payroll.calculation import CommissionTerms, WageTerms
from yieldband.payroll.lines import Payee, PayLine

IN_RANGE = """
    source.company_id = :company_id AND source.work_date BETWEEN :date_from AND :date_to
"""

# Who is paid for a worker's work, with one row for each span of dates under one contractor.
PAYEE = """
    WITH payee AS MATERIALIZED (
        SELECT recorded.id AS recorded_id, worker.id,
            CASE WHEN assignment.worker_id IS NULL
                THEN worker.contractor_id ELSE assignment.contractor_id END AS contractor_id,
            daterange(
                assignment.valid_from,
                lead(assignment.valid_from)
                    OVER (PARTITION BY recorded.id ORDER BY assignment.valid_from)
            ) AS dates
        FROM worker AS recorded
        JOIN worker ON worker.id = coalesce(recorded.merged_into_id, recorded.id)
        LEFT JOIN contractor_assignment AS assignment ON assignment.worker_id = worker.id
        WHERE recorded.company_id = :company_id
    )
"""
JOIN_PAYEE = "JOIN payee ON payee.recorded_id = source.worker_id AND payee.dates @> work_date"

# The columns are the fields of PayLine, in order, up to `extra_pay_id`.
WORK_LINES = f"""
    {PAYEE}
    SELECT 'piece' AS kind, worker_id, contractor_id, work_date, currency, amount,
        price_per_unit AS rate, quantity, 0 AS paid_seconds, 0 AS rest_seconds,
        task_id, field_id, cost_center_id, CAST(NULL AS uuid) AS extra_pay_id
    FROM yield_summary AS source
    WHERE {IN_RANGE} AND entry_count > 0
    UNION ALL
    SELECT 'hours', payee.id, payee.contractor_id, work_date, NULL, 0.00,
        NULL, 0, paid_seconds, rest_seconds, NULL, NULL, NULL, NULL
    FROM worked_time AS source {JOIN_PAYEE}
    WHERE {IN_RANGE} AND paid_seconds > 0
    UNION ALL
    SELECT kind, payee.id, payee.contractor_id, work_date, currency, amount,
        NULL, 0, 0, 0, NULL, NULL, NULL, source.id
    FROM extra_pay AS source {JOIN_PAYEE}
    WHERE {IN_RANGE} AND active
"""

READ_WORK_LINES = text(f"""
    SELECT kind, worker_id, contractor_id, work_date, currency, sum(amount),
        rate, sum(quantity), sum(paid_seconds), sum(rest_seconds),
        task_id, field_id, cost_center_id, extra_pay_id
    FROM ({WORK_LINES}) AS line
    WHERE CAST(:worker_ids AS uuid[]) IS NULL OR worker_id = ANY(:worker_ids)
    GROUP BY kind, worker_id, contractor_id, work_date, currency, rate,
        task_id, field_id, cost_center_id, extra_pay_id
""")

READ_WORK_PAYEES = text(f"SELECT DISTINCT worker_id, contractor_id FROM ({WORK_LINES}) AS line")


@dataclass(frozen=True)
class PayTerms:
    """A company's active wage rules and commissions, oldest first."""

    wages: list[WageTerms]
    commissions: list[CommissionTerms]


def load_terms(session: Session, company_id: UUID) -> PayTerms:
    rules = session.exec(
        select(WageRule)
        .where(WageRule.company_id == company_id, WageRule.active)
        .order_by(col(WageRule.valid_from))
    )
    commissions = session.exec(
        select(Commission)
        .where(Commission.company_id == company_id, Commission.active)
        .order_by(col(Commission.valid_from), col(Commission.contractor_id))
    )
    return PayTerms(
        [WageTerms(**rule.model_dump(include=set(WageTerms._fields))) for rule in rules],
        [CommissionTerms(row.valid_from, row.contractor_id, row.percentage) for row in commissions],
    )


def get_period_parameters(period: PayPeriod) -> dict[str, Any]:
    return period.model_dump(include={"company_id", "date_from", "date_to"})


def load_work_lines(
    session: Session, period: PayPeriod, worker_ids: list[UUID] | None
) -> list[PayLine]:
    parameters = get_period_parameters(period) | {"worker_ids": worker_ids}
    rows = session.connection().execute(READ_WORK_LINES, parameters)
    return [PayLine(*row) for row in rows.all()]


def list_work_payees(session: Session, period: PayPeriod) -> list[Payee]:
    rows = session.connection().execute(READ_WORK_PAYEES, get_period_parameters(period))
    return [Payee(*row) for row in rows]
