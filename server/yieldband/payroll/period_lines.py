"""What a period pays: its own work, and the retroactive adjustments of earlier periods.

Invariant: for every closed period, the lines stored for its dates plus the adjustments not yet
stored equal a fresh calculation. Only the first open period after it shows those adjustments.

`worker_ids` limits a result to those workers' lines. The caller reads from one snapshot.
"""

from collections.abc import Iterator, Sequence
from itertools import takewhile
from uuid import UUID

from sqlmodel import Session

from yieldband.models import PayPeriod
from yieldband.payroll.calculation import calculate_pay, subtract_lines
from yieldband.payroll.input_changes import find_changed_periods
from yieldband.payroll.inputs import PayTerms, load_terms, load_work_lines
from yieldband.payroll.lines import PayLine
from yieldband.payroll.periods import list_periods
from yieldband.payroll.stored_lines import load_paid_lines, load_source_lines


def calculate_period(
    session: Session, period: PayPeriod, terms: PayTerms, worker_ids: list[UUID] | None = None
) -> list[PayLine]:
    work_lines = load_work_lines(session, period, worker_ids)
    # Some workers' lines are only a part of what a commission is calculated on.
    commissions = terms.commissions if worker_ids is None else []
    return calculate_pay(work_lines, terms.wages, commissions, period.date_to)


def take_closed_periods(periods: Sequence[PayPeriod]) -> list[PayPeriod]:
    """Return the leading periods of `periods`, up to the first open one."""
    return list(takewhile(lambda period: period.closed_at is not None, periods))


def list_source_periods(session: Session, period: PayPeriod) -> list[PayPeriod]:
    """List the closed periods whose adjustments the open `period` carries."""
    periods = list_periods(session, period.company_id)
    return take_closed_periods([other for other in periods if other.date_to < period.date_from])


def calculate_adjustments(
    session: Session,
    changed_periods: Sequence[PayPeriod],
    terms: PayTerms,
    worker_ids: list[UUID] | None = None,
) -> Iterator[PayLine]:
    for period in changed_periods:
        fresh_lines = calculate_period(session, period, terms, worker_ids)
        for line in subtract_lines(fresh_lines, load_source_lines(session, period, worker_ids)):
            yield line._replace(source_period_id=period.id)


def has_waiting_adjustments(session: Session, company_id: UUID) -> bool:
    """Tell whether a closed period has changed that no open period follows."""
    periods = take_closed_periods(list_periods(session, company_id))
    terms = load_terms(session, company_id)
    changed_periods = find_changed_periods(session, periods, terms)
    return any(calculate_adjustments(session, changed_periods, terms))


def list_adjustments(
    session: Session, period: PayPeriod, worker_ids: list[UUID] | None = None
) -> list[PayLine]:
    if period.closed_at:
        lines = load_paid_lines(session, period, worker_ids)
        return [line for line in lines if line.source_period_id]
    terms = load_terms(session, period.company_id)
    changed_periods = find_changed_periods(session, list_source_periods(session, period), terms)
    return list(calculate_adjustments(session, changed_periods, terms, worker_ids))


def list_period_lines(
    session: Session, period: PayPeriod, worker_ids: list[UUID] | None = None
) -> list[PayLine]:
    if period.closed_at:
        return load_paid_lines(session, period, worker_ids)
    lines = calculate_period(session, period, load_terms(session, period.company_id), worker_ids)
    return lines + list_adjustments(session, period, worker_ids)
