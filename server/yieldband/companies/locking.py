"""The company lock: shared for uploads, exclusive for master writes and repricing.

It is a transaction-level advisory lock, because shared row locks would starve the writer. Take it
before any write and before reading the rows that a write depends on.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

UPLOAD_LOCK_TIMEOUT = "2s"

SET_LOCK_TIMEOUT = text("SELECT set_config('lock_timeout', :timeout, true)")
LOCK_SHARED = text("SELECT pg_advisory_xact_lock_shared(hashtextextended(:company_id, 0))")
LOCK_EXCLUSIVE = text("SELECT pg_advisory_xact_lock(hashtextextended(:company_id, 0))")
ADVANCE_MASTER_TIMESTAMP = text("""
    UPDATE company
    SET master_updated_at = greatest(
        date_trunc('milliseconds', clock_timestamp()),
        master_updated_at + interval '1 millisecond'
    )
    WHERE id = :company_id
    RETURNING master_updated_at
""")


def limit_lock_wait(session: Session) -> None:
    """Answer 503 instead of queueing, so one company's long write cannot exhaust the pool."""
    session.connection().execute(SET_LOCK_TIMEOUT, {"timeout": UPLOAD_LOCK_TIMEOUT})


def lock_company(session: Session, company_id: UUID, *, shared: bool = False) -> None:
    statement = LOCK_SHARED if shared else LOCK_EXCLUSIVE
    session.connection().execute(statement, {"company_id": str(company_id)})


def begin_master_write(session: Session, company_id: UUID) -> datetime:
    """Lock the company and return the `updated_at` for the master rows about to be written.

    It is later than that of every earlier write, and writes commit in that order, so a download
    of `updated_at > since` never skips a row that committed late.
    """
    lock_company(session, company_id)
    result = session.connection().execute(ADVANCE_MASTER_TIMESTAMP, {"company_id": company_id})
    timestamp: datetime = result.scalar_one()
    return timestamp
