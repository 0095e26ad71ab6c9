"""One JSON object per line, without passwords, tokens or national ids."""

import logging
import sys
import traceback

import structlog
from psycopg import Error as DriverError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from structlog.typing import ExcInfo, Processor

from yieldband.error_handlers import describe_validation_errors


def describe_exception(error: BaseException) -> str:
    """Leave out the parts of a message that quote a row or an input."""
    if isinstance(error, DBAPIError) and isinstance(error.orig, DriverError):
        return f"{type(error.orig).__name__}: {error.orig.diag.message_primary}"
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors())
    return str(error)


def format_exception(exc_info: ExcInfo) -> str:
    error_type, error, trace = exc_info
    frames = "".join(traceback.format_tb(trace))
    return f"{frames}{error_type.__name__}: {describe_exception(error)}"


def configure_logging(level: str) -> None:
    """Send the application's and the libraries' records to standard output in one format."""
    context_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *context_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=context_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.ExceptionRenderer(format_exception),
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn").propagate = False
    # Its lines have the query string, and a worker search can be a national id.
    logging.getLogger("uvicorn.access").disabled = True
