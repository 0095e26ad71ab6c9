"""Decides which messages to send. Each is a row, so a repeated job sends it only once."""

from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ScalarSelect
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, case, col, delete, func, select

from yieldband.database import open_session
from yieldband.field_types import Language
from yieldband.jobs import enqueue_job
from yieldband.mail.links import LIFETIME_BY_KIND
from yieldband.models import Administrator, Company, MailMessage

# In the company's time zone. By then, most phones have synced the day before.
SUMMARY_HOUR = 6
RETENTION = timedelta(days=30)


def select_invitation_status() -> ScalarSelect[str]:
    """Correlates with Administrator. It is null for one who has a password."""
    is_expired = col(MailMessage.created_at) < func.now() - LIFETIME_BY_KIND["invitation"]
    return (
        select(case((is_expired, "expired"), else_=MailMessage.status))
        .where(MailMessage.administrator_id == Administrator.id, MailMessage.kind == "invitation")
        .scalar_subquery()
    )


def delete_invitation(session: Session, administrator_id: UUID) -> None:
    statement = delete(MailMessage).filter_by(administrator_id=administrator_id, kind="invitation")
    session.exec(statement)


def replace_invitation(session: Session, administrator: Administrator) -> MailMessage:
    """Needs the company lock. The caller commits, and then enqueues `send_mail`."""
    delete_invitation(session, administrator.id)
    language = session.get_one(Company, administrator.company_id).language
    message = MailMessage(administrator_id=administrator.id, kind="invitation", language=language)
    session.add(message)
    return message


def queue_once(session: Session, message: MailMessage) -> None:
    """Store the message unless it, or the same summary, is stored already.

    One that was never attempted is enqueued again, because its first job may have been lost.
    """
    session.exec(insert(MailMessage).values(message.model_dump()).on_conflict_do_nothing())
    session.commit()
    identity = (
        {"summary_date": message.summary_date} if message.summary_date else {"id": message.id}
    )
    statement = select(MailMessage.id).filter_by(
        **identity, administrator_id=message.administrator_id, status="queued"
    )
    if message_id := session.exec(statement).first():
        enqueue_job("send_mail", message_id)


def queue_password_reset(message_id: UUID, email: str, language: Language | None) -> None:
    statement = select(Administrator, Company).join(Company).where(Administrator.active)
    with open_session() as session:
        for administrator, company in session.exec(statement.where(Administrator.email == email)):
            message = MailMessage(
                id=message_id,
                administrator_id=administrator.id,
                kind="passwordReset",
                language=language or company.language,
            )
            queue_once(session, message)


def queue_daily_summaries(now: datetime) -> None:
    """Queue yesterday's summary for each subscriber whose company's morning has come."""
    statement = (
        select(Administrator, Company)
        .join(Company)
        .where(Administrator.active, Administrator.receives_daily_summary)
    )
    with open_session() as session:
        for administrator, company in session.exec(statement).all():
            local_time = now.astimezone(ZoneInfo(company.time_zone))
            if local_time.hour >= SUMMARY_HOUR:
                message = MailMessage(
                    administrator_id=administrator.id,
                    kind="dailySummary",
                    language=company.language,
                    summary_date=local_time.date() - timedelta(days=1),
                )
                queue_once(session, message)


def delete_expired_messages(now: datetime) -> None:
    """An invitation stays until it is accepted: the list of administrators shows its status."""
    is_expired = col(MailMessage.created_at) < now - RETENTION
    with open_session() as session:
        session.exec(delete(MailMessage).where(is_expired, col(MailMessage.kind) != "invitation"))
        session.commit()
