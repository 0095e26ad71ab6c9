"""What each field and cost centre cost. The rows add up to all lines, to the cent."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal
from uuid import UUID

from yieldband.grouping import group_by
from yieldband.payroll.directory import Directory
from yieldband.payroll.lines import ZERO, PayLine, round_amount
from yieldband.payroll.schemas import FieldCost

# Field, cost centre and currency.
CostKey = tuple[UUID | None, UUID | None, str | None]


def get_cost_key(line: PayLine) -> CostKey:
    return line.field_id, line.cost_center_id, line.currency


def split_amount(amount: Decimal, pieces: Sequence[PayLine]) -> Iterator[tuple[PayLine, Decimal]]:
    """Split `amount` in proportion to the pieces' amounts, without losing a cent to rounding."""
    remaining_weight = sum(abs(piece.amount) for piece in pieces)
    for piece in pieces:
        share = round_amount(amount * abs(piece.amount) / remaining_weight)
        yield piece, share
        amount -= share
        remaining_weight -= abs(piece.amount)


def allocate_other_pay(
    other_lines: Sequence[PayLine], pieces: Sequence[PayLine]
) -> dict[CostKey, Decimal]:
    """Other pay follows the worker's piece pay of that day or, without any, of that period."""

    def get_worker_key(line: PayLine) -> tuple[object, ...]:
        return line.worker_id, line.currency, line.source_period_id

    pieces_by_worker = group_by(pieces, get_worker_key)
    allocation: dict[CostKey, Decimal] = defaultdict(lambda: ZERO)
    for line in other_lines:
        worker_pieces = pieces_by_worker.get(get_worker_key(line), [])
        day_pieces = [piece for piece in worker_pieces if piece.work_date == line.work_date]
        # The line itself has no field, so what falls to it stays unallocated.
        for target, share in split_amount(line.amount, day_pieces or worker_pieces or [line]):
            allocation[get_cost_key(target)] += share
    return allocation


def list_costs(lines: Sequence[PayLine], directory: Directory) -> list[FieldCost]:
    pieces = [line for line in lines if line.amount and line.kind == "piece"]
    other_lines = [line for line in lines if line.amount and line.kind != "piece"]
    pieces_by_key = group_by(pieces, get_cost_key)
    allocation = allocate_other_pay(other_lines, pieces)

    def build_cost(key: CostKey) -> FieldCost:
        field_id, cost_center_id, currency = key
        cost_center = directory.cost_centers.get(cost_center_id)
        piece_pay = sum((piece.amount for piece in pieces_by_key.get(key, [])), ZERO)
        return FieldCost(
            field_name=directory.fields[field_id].name if field_id else None,
            cost_center_name=cost_center.name if cost_center else None,
            cost_center_code=cost_center.code if cost_center else None,
            currency=currency,
            piece_pay=piece_pay,
            other_pay=allocation[key],
            cost=piece_pay + allocation[key],
        )

    costs = [build_cost(key) for key in {*pieces_by_key, *allocation}]
    return sorted(costs, key=lambda cost: (cost.currency, cost.field_name is None, -cost.cost))
