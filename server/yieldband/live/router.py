"""The back office's WebSocket. Its messages carry no data; the page refetches what it shows.

The server sends `subscribed` once Redis has confirmed the subscription, `changed` after a phone
has synced, and `heartbeat` while nothing changes. It closes with 1013 when Redis or the database
is unreachable, and with 1008 when the administrator is not signed in.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import OperationalError

from yieldband.auth.administrators import authenticate_administrator
from yieldband.database import open_session
from yieldband.errors import ApiError
from yieldband.live.publisher import REDIS_TIMEOUT_SECONDS, get_channel
from yieldband.settings import get_settings

HEARTBEAT_INTERVAL_SECONDS = 15

router = APIRouter()


def authenticate_company(websocket: WebSocket) -> UUID:
    """Use a short session: `DatabaseSession` would hold a connection while the socket is open."""
    try:
        with open_session() as session:
            return authenticate_administrator(session, websocket).company_id
    except ApiError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.body.code) from error
    except OperationalError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error


async def forward_changes(websocket: WebSocket, company_id: UUID) -> None:
    redis = Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_channel(company_id))
        while True:
            message = await subscription.get_message(timeout=HEARTBEAT_INTERVAL_SECONDS)
            if message is None:
                await redis.ping()
                await asyncio.to_thread(authenticate_company, websocket)
                await websocket.send_text("heartbeat")
            elif message["type"] == "subscribe":
                await websocket.send_text("subscribed")
            else:
                await websocket.send_text("changed")


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/admin/live")
async def stream_changes(websocket: WebSocket) -> None:
    company_id = await asyncio.to_thread(authenticate_company, websocket)
    await websocket.accept()
    # Only `receive` notices a disconnect. A listener left running would block shutdown.
    tasks = [
        asyncio.create_task(forward_changes(websocket, company_id)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        with suppress(WebSocketDisconnect):
            finished_tasks.pop().result()
    except RedisError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
