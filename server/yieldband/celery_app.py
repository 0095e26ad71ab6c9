"""The worker's entry point: `celery -A yieldband.celery_app worker --beat`."""

import gc
from uuid import UUID

from celery import Task
from celery.schedules import crontab
from celery.signals import setup_logging, worker_init

from yieldband.clock import get_current_time
from yieldband.field_types import Language
from yieldband.jobs import get_celery
from yieldband.logs import configure_logging
from yieldband.mail import delivery, outbox
from yieldband.settings import get_settings
from yieldband.worker_imports import preparation, uploads

# With the delay doubled each time, the last attempt is made about an hour after the first.
MAIL_RETRY_COUNT = 10
FIRST_MAIL_RETRY_SECONDS = 4

app = get_celery()
app.conf.beat_schedule = {
    "queue_daily_summaries": {"task": "queue_daily_summaries", "schedule": crontab("*/15")},
    "delete_expired_data": {"task": "delete_expired_data", "schedule": crontab("5")},
}


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(get_settings().log_level)


@worker_init.connect
def reduce_garbage_collection(**_: object) -> None:
    """An import keeps several objects per row, which the default threshold scans repeatedly."""
    gc.set_threshold(50_000)


@app.task(name="prepare_import")
def prepare_import(import_id: UUID, revision: int) -> None:
    preparation.prepare_import(import_id, revision)


@app.task(name="send_mail", bind=True, max_retries=MAIL_RETRY_COUNT)
def send_mail(task: "Task[[UUID], None]", message_id: UUID) -> None:
    if not delivery.deliver_message(message_id):
        raise task.retry(countdown=FIRST_MAIL_RETRY_SECONDS * 2**task.request.retries)


@app.task(name="queue_password_reset")
def queue_password_reset(message_id: UUID, email: str, language: Language | None) -> None:
    outbox.queue_password_reset(message_id, email, language)


@app.task(name="queue_daily_summaries")
def queue_daily_summaries() -> None:
    outbox.queue_daily_summaries(get_current_time())


@app.task(name="delete_expired_data")
def delete_expired_data() -> None:
    uploads.delete_expired_imports(get_current_time())
    outbox.delete_expired_messages(get_current_time())
