import socket

from yieldband.errors import ApiError, ErrorCode
from yieldband.jobs import require_job_queue
from yieldband.settings import get_settings

CONNECTION_TIMEOUT_SECONDS = 3


def require_mail_service() -> None:
    """Tell the user now, instead of leaving them to wait for a message that cannot be sent."""
    settings = get_settings()
    if not (settings.smtp_host and settings.mail_from and settings.public_url):
        message = "SMTP_HOST, MAIL_FROM and PUBLIC_URL must be set to send mail"
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message)
    require_job_queue()
    try:
        address = (settings.smtp_host, settings.smtp_port)
        socket.create_connection(address, CONNECTION_TIMEOUT_SECONDS).close()
    except OSError as error:
        message = "The mail server at SMTP_HOST is unreachable"
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, message) from error
