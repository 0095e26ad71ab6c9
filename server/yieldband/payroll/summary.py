"""A period's overview: its totals, settlements, costs and warnings."""

from collections.abc import Sequence
from functools import cache, partial

from yieldband.grouping import group_by
from yieldband.payroll.calculation import WageTerms, find_terms
from yieldband.payroll.costs import list_costs
from yieldband.payroll.directory import Directory
from yieldband.payroll.figures import add_total, list_currencies, list_worker_pay
from yieldband.payroll.lines import PayLine
from yieldband.payroll.schemas import PaySummary, PayTotal, WorkerPay
from yieldband.payroll.settlements import list_settlements


def count_other_currency_workers(lines: Sequence[PayLine], wages: Sequence[WageTerms]) -> int:
    find_wage_terms = cache(partial(find_terms, wages))
    return len(
        {
            line.worker_id
            for line in lines
            if line.kind == "piece"
            and line.currency
            and (terms := find_wage_terms(line.work_date))
            and terms.hourly_minimum
            and terms.currency != line.currency
        }
    )


def count_negative_pay_workers(rows: Sequence[WorkerPay]) -> int:
    """Pay that only moved between contractors is negative in one row, but the worker owes none."""
    groups = group_by(rows, lambda row: (row.worker_id, row.currency))
    return len({id for (id, _), group in groups.items() if sum(row.pay for row in group) < 0})


def build_summary(
    lines: Sequence[PayLine], wages: Sequence[WageTerms], directory: Directory
) -> PaySummary:
    rows = list_worker_pay(lines, directory)
    commissions = [line for line in lines if line.kind == "commission"]
    return PaySummary(
        totals=[
            PayTotal(**add_total(currency, rows, commissions))
            for currency in list_currencies(rows, commissions)
        ],
        workers=rows,
        settlements=list_settlements(lines, rows, directory),
        costs=list_costs(lines, directory),
        adjustment_count=sum(line.source_period_id is not None for line in lines),
        negative_pay_worker_count=count_negative_pay_workers(rows),
        other_currency_worker_count=count_other_currency_workers(lines, wages),
    )
