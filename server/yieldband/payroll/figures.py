"""A period's lines, added up per worker, contractor and currency."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from yieldband.grouping import group_by
from yieldband.payroll.directory import Directory
from yieldband.payroll.lines import ZERO, PayLine, sum_amounts
from yieldband.payroll.schemas import WorkerPay

FIGURE_BY_KIND = {
    "piece": "piece_pay",
    "minimumWageAdjustment": "minimum_wage_adjustment",
    "restPay": "rest_pay",
    "bonus": "extra_pay",
    "other": "extra_pay",
}
AMOUNT_FIGURES = (*FIGURE_BY_KIND.values(), "retroactive_adjustment")
TIME_FIGURES = ("paid_seconds", "rest_seconds", "retroactive_seconds")


def group_by_currency(lines: Sequence[PayLine], default_currency: str) -> dict[str, list[PayLine]]:
    """Hours and unpriced work have no currency, and are counted once, with the first."""
    groups = group_by(lines, lambda line: line.currency or "")
    without_currency = groups.pop("", [])
    currencies = sorted(groups, key=lambda currency: (currency != default_currency, currency))
    first_currency, *other_currencies = currencies or [default_currency]
    return {
        first_currency: groups.get(first_currency, []) + without_currency,
        **{currency: groups[currency] for currency in other_currencies},
    }


def add_figures(currency: str, lines: Sequence[PayLine]) -> dict[str, Any]:
    """Return the fields of `PayFigures` for workers' lines."""
    amounts: dict[str, Decimal] = dict.fromkeys(AMOUNT_FIGURES, ZERO)
    seconds = dict.fromkeys(TIME_FIGURES, 0)
    for line in lines:
        if line.kind != "hours":
            figure = (
                "retroactive_adjustment" if line.source_period_id else FIGURE_BY_KIND[line.kind]
            )
            amounts[figure] += line.amount
        elif line.source_period_id:
            seconds["retroactive_seconds"] += line.paid_seconds
        else:
            seconds["paid_seconds"] += line.paid_seconds
            seconds["rest_seconds"] += line.rest_seconds
    return {"currency": currency, **seconds, **amounts, "pay": sum(amounts.values())}


def list_worker_pay(lines: Sequence[PayLine], directory: Directory) -> list[WorkerPay]:
    lines_by_worker = group_by(lines, lambda line: line.worker_id)
    return [
        WorkerPay(
            **add_figures(currency, currency_lines),
            worker_id=worker.id,
            worker_name=worker.name,
            employee_code=worker.employee_code,
            national_id=worker.national_id,
            contractor_id=contractor_id,
            contractor_name=directory.get_contractor_name(contractor_id),
            has_unpriced_work=any(
                line.kind == "piece" and line.rate is None and line.quantity > 0
                for line in currency_lines
            ),
        )
        for worker in directory.workers.values()
        for contractor_id, contractor_lines in group_by(
            lines_by_worker.get(worker.id, []), lambda line: line.contractor_id
        ).items()
        for currency, currency_lines in group_by_currency(
            contractor_lines, directory.company.currency
        ).items()
    ]


def add_total(
    currency: str, rows: Sequence[WorkerPay], commissions: Sequence[PayLine]
) -> dict[str, Any]:
    """Return the fields of `PayTotal` for the rows and commissions that are in `currency`."""
    rows = [row for row in rows if row.currency == currency]
    amounts = {
        name: sum((getattr(row, name) for row in rows), ZERO) for name in (*AMOUNT_FIGURES, "pay")
    }
    commission = sum_amounts(line for line in commissions if line.currency == currency)
    return {
        **amounts,
        **{name: sum(getattr(row, name) for row in rows) for name in TIME_FIGURES},
        "currency": currency,
        "worker_count": len({row.worker_id for row in rows}),
        "commission": commission,
        "cost": amounts["pay"] + commission,
    }


def list_currencies(rows: Sequence[WorkerPay], commissions: Sequence[PayLine]) -> list[str]:
    commission_currencies = {line.currency for line in commissions if line.currency}
    return sorted({row.currency for row in rows} | commission_currencies)
