"""Finds the closed periods whose inputs have changed, without reading the others' inputs.

Triggers add a `PayInputChange` when a period's input is written, so no writer has to announce it.
A write may change nothing, so the digest of that period's inputs decides.
"""

from collections.abc import Sequence
from hashlib import sha256

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from yieldband.models import PayInputChange, PayPeriod
from yieldband.payroll.calculation import CommissionTerms, WageTerms
from yieldband.payroll.inputs import WORK_LINES, PayTerms, get_period_parameters

HASH_WORK_LINES = text(f"""
    SELECT sum(hashtextextended(CAST(line AS text), 0)) FROM ({WORK_LINES}) AS line
""")


def compute_input_digest(session: Session, period: PayPeriod, terms: PayTerms) -> str:
    """Stored digests must stay comparable: a different formula would recalculate every period."""
    work_hash = session.connection().scalar(HASH_WORK_LINES, get_period_parameters(period))
    all_terms: list[WageTerms | CommissionTerms] = [*terms.wages, *terms.commissions]
    started_terms = [tuple(item) for item in all_terms if item.valid_from <= period.date_to]
    return sha256(repr((0 if work_hash is None else work_hash, started_terms)).encode()).hexdigest()


def find_changed_periods(
    session: Session, periods: Sequence[PayPeriod], terms: PayTerms
) -> list[PayPeriod]:
    is_requested = col(PayInputChange.period_id).in_([period.id for period in periods])
    written_ids = set(session.exec(select(PayInputChange.period_id).where(is_requested)))
    return [
        period
        for period in periods
        if period.id in written_ids
        and period.input_digest != compute_input_digest(session, period, terms)
    ]


def clear_input_changes(session: Session, periods: Sequence[PayPeriod]) -> None:
    """The caller holds the exclusive company lock, and has stored the periods' current digests."""
    is_requested = col(PayInputChange.period_id).in_([period.id for period in periods])
    session.exec(delete(PayInputChange).where(is_requested))
