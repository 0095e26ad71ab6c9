import pytest

from tests.queries import read_rows
from yieldband.mail.delivery import deliver_message
from yieldband.models import MailMessage


@pytest.fixture
def deliver_mail(inbox):
    """Calling the result runs the job of every message in this process, and returns the inbox."""

    def deliver():
        for message in read_rows(MailMessage):
            deliver_message(message.id)
        return inbox

    return deliver
