from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from tests.mail.reading import get_text
from tests.queries import read_rows
from yieldband.mail.outbox import queue_daily_summaries
from yieldband.models import MailMessage

# The morning after WORK_DATE.
MORNING = datetime(2026, 3, 11, 6, tzinfo=UTC)


@pytest.fixture(autouse=True)
def subscription(admin_client):
    admin_client.put("/admin/me/daily-summary", json={"receivesDailySummary": True})


@pytest.fixture
def read_summary(deliver_mail):
    def read():
        queue_daily_summaries(MORNING)
        (message,) = deliver_mail()
        return get_text(message)

    return read


@pytest.fixture
def priced_work(factory, work_session):
    factory.create_rate("1.25")
    factory.upload([work_session], [factory.build_entry(work_session, quantity="1000")])


@pytest.mark.usefixtures("priced_work")
@pytest.mark.parametrize(
    ("language", "line"),
    [("en", "Amount: US$1,250.00"), ("es", "Monto: US$1.250,00"), ("pt", "Valor: US$\xa01.250,00")],
)
def test_totals_are_in_the_companys_language(factory, read_summary, language, line):
    factory.update(factory.company, language=language)

    assert line in read_summary()


def test_unpriced_entries_are_counted_by_task(factory, work_session, read_summary):
    factory.upload([work_session], [factory.build_entry(work_session) for _ in range(2)])

    assert f"missing from the amount\n- {factory.task.name}: 2" in read_summary()


def test_phone_with_pending_entries_is_listed(phone_client, read_summary):
    phone_client.post("/auth/refresh", json={"pendingCount": 12})

    assert "12 to send" in read_summary()


def test_day_without_work_says_so(read_summary):
    assert "No entries have arrived for 10 March 2026" in read_summary()


@pytest.mark.parametrize(("utc_hour", "message_count"), [(8, 0), (9, 1)])
def test_it_waits_for_the_companys_morning(factory, deliver_mail, utc_hour, message_count):
    factory.update(factory.company, time_zone="America/Sao_Paulo")

    queue_daily_summaries(MORNING.replace(hour=utc_hour))

    assert len(deliver_mail()) == message_count


def test_it_is_sent_once_a_day(deliver_mail):
    for hour in (6, 7):
        queue_daily_summaries(MORNING.replace(hour=hour))

    assert len(deliver_mail()) == 1


def test_summary_whose_job_was_lost_is_enqueued_again(monkeypatch):
    queue_daily_summaries(MORNING)
    enqueue_job = Mock()
    monkeypatch.setattr("yieldband.mail.outbox.enqueue_job", enqueue_job)

    queue_daily_summaries(MORNING.replace(hour=7))

    (message,) = read_rows(MailMessage)
    enqueue_job.assert_called_once_with("send_mail", message.id)


def test_it_stops_when_turned_off(admin_client, deliver_mail):
    admin_client.put("/admin/me/daily-summary", json={"receivesDailySummary": False})

    queue_daily_summaries(MORNING)

    assert deliver_mail() == []
