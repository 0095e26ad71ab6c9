"""Tells the open back offices of a company, on every API process, that its data has changed.

Redis is called from a thread of its own, so a slow or unreachable Redis delays no request. A
company is queued at most once, which bounds the queue, and stays queued for MERGE_WINDOW_SECONDS,
which merges a burst of uploads into one message.
"""

from concurrent.futures import ThreadPoolExecutor
from functools import cache
from time import monotonic, sleep
from uuid import UUID

import structlog
from redis import Redis, RedisError

from yieldband.settings import get_settings

REDIS_TIMEOUT_SECONDS = 2
MERGE_WINDOW_SECONDS = 0.25

logger = structlog.get_logger()
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="live-publisher")
queued_company_ids: set[UUID] = set()


def get_channel(company_id: UUID) -> str:
    return f"yieldband:live:{company_id}"


@cache
def get_redis(url: str) -> Redis:
    return Redis.from_url(
        url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    )


def send_change(redis_url: str, company_id: UUID, queued_at: float) -> None:
    sleep(max(0, queued_at + MERGE_WINDOW_SECONDS - monotonic()))
    # Removed first, so that a change committed during the call gets a message of its own.
    queued_company_ids.discard(company_id)
    try:
        get_redis(redis_url).publish(get_channel(company_id), "")
    except RedisError as error:
        logger.warning("live_update_not_published", reason=type(error).__name__)


def publish_change(company_id: UUID) -> None:
    """Call this after the commit: subscribers read the database as soon as they are told."""
    if company_id not in queued_company_ids:
        queued_company_ids.add(company_id)
        executor.submit(send_change, get_settings().redis_url, company_id, monotonic())
