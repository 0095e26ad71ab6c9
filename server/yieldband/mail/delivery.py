"""Sends one message over SMTP. Only the worker process imports this module."""

import asyncio
from uuid import UUID

import structlog
from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema
from fastapi_mail.errors import ConnectionErrors
from jinja2 import Environment, PackageLoader, select_autoescape
from sqlmodel import Session

from yieldband.database import open_session
from yieldband.field_types import Language
from yieldband.mail.content import Content, build_link_content
from yieldband.mail.daily_summary import DailySummary
from yieldband.models import Administrator, Company, MailMessage
from yieldband.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()
templates = Environment(
    loader=PackageLoader("yieldband.mail"), autoescape=select_autoescape(), trim_blocks=True
)


def create_mailer() -> FastMail:
    settings = get_settings()
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Yieldband",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
    )


def build_content(session: Session, message: MailMessage, administrator: Administrator) -> Content:
    company = session.get_one(Company, administrator.company_id)
    if message.summary_date:
        return DailySummary(
            session, company, message.summary_date, message.language
        ).build_content()
    return build_link_content(message, administrator, company)


def render_mail(content: Content, recipient: str, language: Language) -> MessageSchema:
    url = str(get_settings().public_url).rstrip("/") + content.path
    context = {"content": content, "url": url, "language": language}
    return MessageSchema(
        recipients=[recipient],
        # A company's name may hold a line break, which a header must not.
        subject=" ".join(content.subject.split()),
        body=templates.get_template("message.txt").render(context),
        alternative_body=templates.get_template("message.html").render(context),
        subtype="plain",
        multipart_subtype="alternative",
    )


def deliver_message(message_id: UUID) -> bool:
    """Return False when the attempt failed. The row lock keeps a second job from sending too."""
    with open_session() as session:
        message = session.get(MailMessage, message_id, with_for_update=True)
        if message is None or message.status == "sent":
            return True
        administrator = session.get_one(Administrator, message.administrator_id)
        if not administrator.active:
            return True
        content = build_content(session, message, administrator)
        mail = render_mail(content, administrator.email, message.language)
        try:
            asyncio.run(create_mailer().send_message(mail))
            message.status = "sent"
        except (ConnectionErrors, SMTPException, OSError) as error:
            logger.warning(
                "mail_not_sent", kind=message.kind, reason=type(error.__context__ or error).__name__
            )
            message.status = "failed"
        session.commit()
        return message.status == "sent"
