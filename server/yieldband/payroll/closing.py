from sqlmodel import Session

from yieldband.models import PayPeriod


def require_closable(session: Session, period: PayPeriod) -> None:
    """Raise `ApiError` if `period` may not be closed. The caller holds the exclusive lock."""
