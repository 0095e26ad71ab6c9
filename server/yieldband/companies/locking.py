"""The company lock: shared for uploads, exclusive for master writes and repricing.

It is a transaction-level advisory lock, because shared row locks would starve the writer. Take it
before any write and before reading the rows that a write depends on.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

UPLOAD_LOCK_TIMEOUT = "2s"

# FROM is evaluated first, so the timeout applies to this lock as well as to later ones.
LOCK_COMPANY = text("""
    SELECT CASE WHEN :shared
        THEN pg_advisory_xact_lock_shared(key) ELSE pg_advisory_xact_lock(key) END
    FROM hashtextextended(:company_id, 0) AS key,
        set_config('lock_timeout', coalesce(:timeout, current_setting('lock_timeout')), true)
""")
ADVANCE_MASTER_TIMESTAMP = text("""
    UPDATE company
    SET master_updated_at = greatest(
        date_trunc('milliseconds', clock_timestamp()),
        master_updated_at + interval '1 millisecond'
    )
    WHERE id = :company_id
    RETURNING master_updated_at
""")


def lock_company(
    session: Session, company_id: UUID, *, shared: bool = False, timeout: str | None = None
) -> None:
    parameters = {"company_id": str(company_id), "shared": shared, "timeout": timeout}
    session.connection().execute(LOCK_COMPANY, parameters)


def lock_company_with_timeout(session: Session, company_id: UUID, *, shared: bool = False) -> None:
    """Answer 503 instead of queueing, so one company's long write cannot exhaust the pool."""
    lock_company(session, company_id, shared=shared, timeout=UPLOAD_LOCK_TIMEOUT)


def begin_master_write(session: Session, company_id: UUID) -> datetime:
    """Lock the company and return the `updated_at` for the master rows about to be written.

    It is later than that of every earlier write, and writes commit in that order, so a download
    of `updated_at > since` never skips a row that committed late.
    """
    lock_company(session, company_id)
    result = session.connection().execute(ADVANCE_MASTER_TIMESTAMP, {"company_id": company_id})
    timestamp: datetime = result.scalar_one()
    return timestamp
