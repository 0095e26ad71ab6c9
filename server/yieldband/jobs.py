"""The job queue. The API sends jobs by name, so it imports none of their libraries."""

from functools import cache

from celery import Celery
from kombu.exceptions import OperationalError

from yieldband.errors import ApiError, ErrorCode
from yieldband.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2


@cache
def create_celery(redis_url: str, key_prefix: str) -> Celery:
    celery = Celery("yieldband", broker=redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        # A job whose worker died is delivered again, so every job must be idempotent.
        task_acks_late=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    return celery


def get_celery() -> Celery:
    settings = get_settings()
    return create_celery(settings.redis_url, settings.job_key_prefix)


def build_queue_error() -> ApiError:
    return ApiError(ErrorCode.JOBS_UNAVAILABLE, "The Redis server at REDIS_URL is unreachable")


def require_job_queue() -> None:
    try:
        with get_celery().connection_for_write() as connection:
            connection.ensure_connection(max_retries=0)
    except OperationalError as error:
        raise build_queue_error() from error


def enqueue_job(name: str, *arguments: object) -> None:
    """Queue a job of `yieldband.celery_app`, or raise `jobs_unavailable`."""
    try:
        # The default representation, which workers log, would hold email addresses.
        get_celery().send_task(name, arguments, argsrepr="(...)")
    except OperationalError as error:
        raise build_queue_error() from error
