from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from yieldband.error_handlers import build_error_response
from yieldband.errors import ApiError, ErrorCode

logger = structlog.get_logger()

SECURITY_HEADERS = {
    # Mantine sets inline styles.
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; "
        "font-src 'self' data:; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    # Browsers ignore it over plain HTTP.
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}
# The back office's build puts a content hash in the name of each file under this path.
HASHED_ASSET_PREFIX = "/assets/"


def is_plain_text(response_start: Message) -> bool:
    return Headers(scope=response_start).get("content-type", "").startswith("text/plain")


def replace_body_limit_response(app: ASGIApp) -> ASGIApp:
    """Starlette's body limit answers in plain text, whatever the exception handlers."""
    error = ApiError(ErrorCode.BODY_TOO_LARGE, "The request body exceeds the route's size limit")

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == error.status and is_plain_text(message):
                is_replaced = True
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await app(scope, receive, send_or_replace)

    return handle_request


def add_response_headers(app: ASGIApp) -> ASGIApp:
    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                is_asset = scope["path"].startswith(HASHED_ASSET_PREFIX)
                is_cacheable = is_asset and message["status"] < HTTPStatus.BAD_REQUEST
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS)
                headers["Cache-Control"] = "max-age=31536000" if is_cacheable else "no-store"
            await send(message)

        await app(scope, receive, send_with_headers)

    return handle_request


def log_requests(app: ASGIApp) -> ASGIApp:
    """Give each request an id, which its log lines and its X-Request-Id header carry."""

    async def handle_request(scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await app(scope, receive, send)
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            await app(scope, receive, send_with_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status,
                duration_ms=round((perf_counter() - start_time) * 1000),
            )

    return handle_request
