"""What the company owes each contractor."""

from collections.abc import Sequence

from yieldband.grouping import group_by
from yieldband.payroll.directory import Directory
from yieldband.payroll.figures import add_total, list_currencies
from yieldband.payroll.lines import ZERO, PayLine, sum_amounts
from yieldband.payroll.schemas import Settlement, WorkerPay


def sum_piece_work(lines: Sequence[PayLine]) -> list[PayLine]:
    """Return the period's own priced piece work, with one line per task and price."""
    groups = group_by(
        (line for line in lines if line.kind == "piece" and not line.source_period_id),
        lambda line: (line.task_id, line.rate, line.currency),
    )
    return [
        group[0]._replace(
            worker_id=None,
            work_date=None,
            field_id=None,
            amount=sum_amounts(group),
            quantity=sum((line.quantity for line in group), ZERO),
        )
        for group in groups.values()
    ]


def list_settlements(
    lines: Sequence[PayLine], rows: Sequence[WorkerPay], directory: Directory
) -> list[Settlement]:
    settlements = []
    for contractor_id, own_lines in group_by(lines, lambda line: line.contractor_id).items():
        if contractor_id is None:
            continue
        contractor = directory.contractors[contractor_id]
        own_rows = [row for row in rows if row.contractor_id == contractor_id]
        commissions = [line for line in own_lines if line.kind == "commission"]
        details = [*sum_piece_work(own_lines), *commissions]
        settlements += [
            Settlement(
                **add_total(currency, own_rows, commissions),
                contractor_id=contractor_id,
                contractor_name=contractor.name,
                tax_id=contractor.tax_id,
                lines=directory.describe_lines(
                    [line for line in details if line.currency == currency]
                ),
            )
            for currency in list_currencies(own_rows, commissions)
        ]
    return sorted(settlements, key=lambda item: (item.contractor_name, item.currency))
