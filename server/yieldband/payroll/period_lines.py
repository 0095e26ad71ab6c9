"""What a period pays: its own work, and the retroactive adjustments of earlier periods.

Invariant: for every closed period, the lines stored for its dates plus the adjustments not yet
stored equal a fresh calculation. Only the first open period after it shows those adjustments.
"""

from collections.abc import Sequence
from itertools import takewhile
from uuid import UUID

from sqlmodel import Session

from yieldband.models import PayPeriod
from yieldband.payroll.calculation import calculate_pay, subtract_lines
from yieldband.payroll.inputs import PayTerms, compute_input_digests, load_terms, load_work_lines
from yieldband.payroll.lines import PayLine
from yieldband.payroll.periods import list_periods
from yieldband.payroll.stored_lines import load_paid_lines, load_source_lines


def calculate_period(
    session: Session, period: PayPeriod, terms: PayTerms, worker_id: UUID | None = None
) -> list[PayLine]:
    work_lines = load_work_lines(session, period, worker_id)
    # One worker's lines are only a part of what a commission is calculated on.
    commissions = [] if worker_id else terms.commissions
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
    periods: Sequence[PayPeriod],
    terms: PayTerms,
    digests: dict[UUID, str],
    worker_id: UUID | None = None,
) -> list[PayLine]:
    """`digests` are those of the periods' current inputs."""
    return [
        line._replace(source_period_id=period.id)
        for period in periods
        if period.input_digest != digests[period.id]
        for line in subtract_lines(
            calculate_period(session, period, terms, worker_id),
            load_source_lines(session, period, worker_id),
        )
    ]


def has_waiting_adjustments(session: Session, company_id: UUID) -> bool:
    """Tell whether a closed period has changed that no open period follows."""
    periods = take_closed_periods(list_periods(session, company_id))
    terms = load_terms(session, company_id)
    digests = compute_input_digests(session, periods, terms)
    return bool(calculate_adjustments(session, periods, terms, digests))


def list_period_lines(
    session: Session, period: PayPeriod, worker_id: UUID | None = None
) -> list[PayLine]:
    """The caller reads from one snapshot."""
    if period.closed_at:
        return load_paid_lines(session, period, [worker_id] if worker_id else None)
    terms = load_terms(session, period.company_id)
    source_periods = list_source_periods(session, period)
    digests = compute_input_digests(session, source_periods, terms)
    return [
        *calculate_period(session, period, terms, worker_id),
        *calculate_adjustments(session, source_periods, terms, digests, worker_id),
    ]
