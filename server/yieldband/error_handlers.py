"""Turns exceptions into the one error body. No handler echoes the request's values."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UniqueViolation
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from yieldband.errors import ApiError, ErrorCode

logger = structlog.get_logger()

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError, status: int | None = None) -> Response:
    return JSONResponse(error.body.model_dump(mode="json"), status or error.status, error.headers)


def format_location(location: Sequence[int | str]) -> str:
    return ".".join(str(part) for part in location)


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    return "; ".join(f"{format_location(error['loc'])}: {error['msg']}" for error in errors)


async def handle_api_error(_: Request, error: ApiError) -> Response:
    return build_error_response(error)


async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
    errors = error.errors()[:20]
    # The first part of a location is "body", "query" or "path".
    fields = {format_location(item["loc"][1:]): item["type"] for item in errors}
    return build_error_response(
        ApiError(ErrorCode.INVALID_REQUEST, describe_validation_errors(errors), fields=fields)
    )


async def handle_http_error(_: Request, error: HTTPException) -> Response:
    code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    api_error = ApiError(code, error.detail, headers=dict(error.headers or {}))
    return build_error_response(api_error, error.status_code)


async def handle_integrity_error(_: Request, error: IntegrityError) -> Response:
    """Name the field of a unique constraint, which is called `<table>_<column>_key`."""
    if not isinstance(error.orig, UniqueViolation):
        raise error
    diagnostic = error.orig.diag
    column = str(diagnostic.constraint_name).removeprefix(f"{diagnostic.table_name}_")
    field = to_camel(column.removesuffix("_key"))
    return build_error_response(
        ApiError(
            ErrorCode.DUPLICATE_VALUE,
            f"Another record has the same {field}",
            fields={field: ErrorCode.DUPLICATE_VALUE},
        )
    )


async def handle_operational_error(_: Request, error: OperationalError) -> Response:
    """A lock timeout or a lost connection: the same request can succeed later."""
    logger.warning("database_unavailable", reason=type(error.orig).__name__)
    message = "The database is busy or unreachable; retry later"
    return build_error_response(
        ApiError(ErrorCode.SERVER_BUSY, message, headers={"Retry-After": "5"})
    )


async def handle_unexpected_error(_: Request, __: Exception) -> Response:
    """Starlette raises the exception again afterwards, and the ASGI server logs it."""
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error"))


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(IntegrityError)(handle_integrity_error)
    app.exception_handler(OperationalError)(handle_operational_error)
    app.exception_handler(Exception)(handle_unexpected_error)
