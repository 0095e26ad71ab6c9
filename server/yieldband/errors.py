"""The error catalogue. The apps translate `code`; `message` is for developers and logs."""

from enum import StrEnum, auto
from http import HTTPStatus
from uuid import UUID

from yieldband.field_types import ApiModel


class ErrorCode(StrEnum):
    # Any route
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    SERVER_BUSY = auto()
    INTERNAL_ERROR = auto()
    # Sign-in and permissions
    UNAUTHENTICATED = auto()
    NOT_AUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    TOO_MANY_ATTEMPTS = auto()
    CROSS_ORIGIN_REQUEST = auto()
    PERMISSION_DENIED = auto()
    LAST_ADMINISTRATOR = auto()
    # Master data
    DUPLICATE_VALUE = auto()
    STALE_RECORD = auto()
    UNKNOWN_REFERENCE = auto()
    RATE_OVERLAP = auto()
    WORKER_NOT_PROVISIONAL = auto()
    # Corrections
    ENTRY_CHANGED = auto()
    CONFLICTING_ENTRIES = auto()
    CORRECTION_EXISTS = auto()
    TOO_MANY_ENTRIES = auto()
    UNIT_MISMATCH = auto()
    REVIEW_REQUIRED = auto()
    # Payroll
    PERIOD_OVERLAP = auto()
    PERIOD_CLOSED = auto()
    EARLIER_PERIOD_OPEN = auto()
    # Imports and mail
    JOBS_UNAVAILABLE = auto()
    MAIL_UNAVAILABLE = auto()
    FILE_TOO_LARGE = auto()
    IMPORT_NOT_READY = auto()
    STALE_PREVIEW = auto()
    INVALID_LINK = auto()
    # Tags
    TAG_IN_USE = auto()
    INVALID_TAG = auto()
    AMBIGUOUS_TAG = auto()
    RANDOM_TAG = auto()
    # Sync
    SERVER_RESTORED = auto()
    INVALID_RECORD = auto()
    DUPLICATE_ID = auto()
    OWNED_BY_OTHER_DEVICE = auto()
    SESSION_CHANGED = auto()
    TASK_MISMATCH = auto()
    TASK_UNIT_DIFFERS = auto()
    UNKNOWN_SESSION = auto()
    UNKNOWN_WORKER = auto()
    UNKNOWN_FIELD = auto()
    UNKNOWN_COST_CENTER = auto()
    UNKNOWN_TASK = auto()
    UNKNOWN_UNIT = auto()
    UNKNOWN_SUPERVISOR = auto()


# A code that is not listed answers 422.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_AUTHORIZED: HTTPStatus.FORBIDDEN,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.FORBIDDEN,
    ErrorCode.CROSS_ORIGIN_REQUEST: HTTPStatus.FORBIDDEN,
    ErrorCode.PERMISSION_DENIED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.LAST_ADMINISTRATOR: HTTPStatus.CONFLICT,
    ErrorCode.DUPLICATE_VALUE: HTTPStatus.CONFLICT,
    ErrorCode.STALE_RECORD: HTTPStatus.CONFLICT,
    ErrorCode.RATE_OVERLAP: HTTPStatus.CONFLICT,
    ErrorCode.WORKER_NOT_PROVISIONAL: HTTPStatus.CONFLICT,
    ErrorCode.ENTRY_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.CORRECTION_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.REVIEW_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.PERIOD_OVERLAP: HTTPStatus.CONFLICT,
    ErrorCode.PERIOD_CLOSED: HTTPStatus.CONFLICT,
    ErrorCode.EARLIER_PERIOD_OPEN: HTTPStatus.CONFLICT,
    ErrorCode.TAG_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.SERVER_RESTORED: HTTPStatus.CONFLICT,
    ErrorCode.IMPORT_NOT_READY: HTTPStatus.CONFLICT,
    ErrorCode.STALE_PREVIEW: HTTPStatus.CONFLICT,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.JOBS_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVER_BUSY: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(ApiModel):
    """`fields` maps a request field to the reason for refusing it, such as `missing`."""

    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


class TagInUseResponse(ErrorResponse):
    holder_id: UUID | None
    holder_name: str | None


class ApiError(Exception):
    """Raise to answer with an error. The request's transaction is rolled back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = STATUS_BY_CODE.get(code, HTTPStatus.UNPROCESSABLE_ENTITY)
        self.headers = headers
        # A subclass replaces this with a body that has more fields.
        self.body = ErrorResponse(code=code, message=message, fields=fields)
