"""Validates an upload straight from its bytes, without building a dictionary per record first."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic import ValidationError

from yieldband.sync.schemas import ValidUploadRequest


def parse_valid_upload(body: bytes) -> ValidUploadRequest:
    """`strict` leaves unusual values to FastAPI's validation, so both accept the same input."""
    return ValidUploadRequest.model_validate_json(body, strict=True)


class UploadHttpRequest(Request):
    async def json(self) -> Any:
        """Return a model, which FastAPI accepts as it is, or else plain JSON for it to validate."""
        try:
            return parse_valid_upload(await self.body())
        except ValidationError:
            return await super().json()


class UploadRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            return await handle_request(UploadHttpRequest(request.scope, request.receive))

        return handle_upload
