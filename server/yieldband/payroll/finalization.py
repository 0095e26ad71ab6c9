"""Closing a period: storing its lines, once."""

from uuid import UUID

from sqlmodel import Session

from yieldband.clock import get_current_time
from yieldband.companies.locking import lock_company
from yieldband.companies.records import get_company_record
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import Administrator, PayPeriod
from yieldband.payroll.closing import require_closable
from yieldband.payroll.inputs import compute_input_digests, load_terms
from yieldband.payroll.lines import sum_by_currency
from yieldband.payroll.period_lines import list_period_lines, list_source_periods
from yieldband.payroll.periods import list_periods, require_open
from yieldband.payroll.stored_lines import store_lines


def require_earlier_periods_closed(session: Session, period: PayPeriod) -> None:
    """A period left open would hold back the adjustments of every period before it."""
    for other in list_periods(session, period.company_id):
        if other.date_to < period.date_from and other.closed_at is None:
            message = f"The pay period from {other.date_from} must be closed first"
            raise ApiError(ErrorCode.EARLIER_PERIOD_OPEN, message)


def close_period(session: Session, administrator: Administrator, period_id: UUID) -> PayPeriod:
    """The exclusive lock puts each upload wholly before or after the stored lines."""
    lock_company(session, administrator.company_id)
    period = get_company_record(session, PayPeriod, administrator.company_id, period_id)
    require_open(period)
    require_earlier_periods_closed(session, period)
    require_closable(session, period)

    lines = list_period_lines(session, period)
    store_lines(session, period, lines)

    settled_periods = [period, *list_source_periods(session, period)]
    terms = load_terms(session, period.company_id)
    digests = compute_input_digests(session, settled_periods, terms)
    for settled_period in settled_periods:
        settled_period.input_digest = digests[settled_period.id]

    totals = sum_by_currency(line for line in lines if line.worker_id)
    period.totals = {currency: str(amount) for currency, amount in totals.items()}
    period.closed_at = period.updated_at = get_current_time()
    period.closed_by = administrator.id
    session.flush()
    return period
