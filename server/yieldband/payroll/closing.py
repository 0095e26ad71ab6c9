from sqlmodel import Session

from yieldband.models import PayPeriod
from yieldband.payroll_exceptions.service import require_reviewed


def require_closable(session: Session, period: PayPeriod) -> None:
    """Raise `ApiError` if `period` may not be closed. The caller holds the exclusive lock."""
    require_reviewed(session, period)
