from importlib.metadata import version
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from yieldband.error_handlers import add_error_handlers
from yieldband.errors import ErrorResponse
from yieldband.middleware import add_response_headers, log_requests, replace_body_limit_response
from yieldband.routers import ROUTERS

MAXIMUM_BODY_BYTES = 2 * 1024 * 1024


class Application(FastAPI):
    def build_middleware_stack(self) -> ASGIApp:
        """Wrap the whole stack, since `add_middleware` never sees a 413 or a 500."""
        stack = super().build_middleware_stack()
        return log_requests(add_response_headers(replace_body_limit_response(stack)))


def create_app(backoffice_directory: Path | None = None) -> FastAPI:
    """Build the API. It reads no settings and opens no connection until a request arrives."""
    app = Application(
        title="Yieldband",
        version=version("yieldband"),
        docs=None,
        max_body_size=MAXIMUM_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    for router in ROUTERS:
        app.include_router(router)
    if backoffice_directory is not None:
        app.frontend("/", directory=backoffice_directory, fallback="index.html")
    return app
