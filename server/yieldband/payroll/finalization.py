"""Closing a period: storing its lines, once."""

from uuid import UUID

from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator, PayPeriod
from yieldband.payroll.input_changes import (
    clear_input_changes,
    compute_input_digest,
    find_changed_periods,
)
from yieldband.payroll.inputs import load_terms
from yieldband.payroll.lines import sum_by_currency
from yieldband.payroll.period_lines import (
    calculate_adjustments,
    calculate_period,
    list_source_periods,
)
from yieldband.payroll.periods import list_periods, lock_open_period
from yieldband.payroll.stored_lines import store_lines
from yieldband.payroll_exceptions.service import require_reviewed


def require_earlier_periods_closed(session: Session, period: PayPeriod) -> None:
    """A period left open would hold back the adjustments of every period before it."""
    for other in list_periods(session, period.company_id):
        if other.date_to < period.date_from and other.closed_at is None:
            message = f"The pay period from {other.date_from} must be closed first"
            raise ApiError(ErrorCode.EARLIER_PERIOD_OPEN, message)


def close_period(session: Session, administrator: Administrator, period_id: UUID) -> PayPeriod:
    """The exclusive lock puts each upload wholly before or after the stored lines."""
    period = lock_open_period(session, administrator.company_id, period_id)
    require_earlier_periods_closed(session, period)
    require_reviewed(session, period)

    terms = load_terms(session, period.company_id)
    source_periods = list_source_periods(session, period)
    changed_periods = find_changed_periods(session, source_periods, terms)
    lines = calculate_period(session, period, terms)
    lines += calculate_adjustments(session, changed_periods, terms)
    store_lines(session, period, lines)
    for settled_period in [period, *changed_periods]:
        settled_period.input_digest = compute_input_digest(session, settled_period, terms)
    clear_input_changes(session, source_periods)

    totals = sum_by_currency(line for line in lines if line.worker_id)
    period.totals = {currency: str(amount) for currency, amount in totals.items()}
    period.closed_at = period.updated_at = get_current_time()
    period.closed_by = administrator.id
    session.flush()
    return period
