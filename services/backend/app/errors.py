"""The error codes of the API, each with its HTTP status and default message."""

from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from typing import Any, NamedTuple


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    INSTALL_DELETED = auto()
    PHOTO_DELETED = auto()
    PHOTO_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    INVALID_JPEG = auto()
    INVALID_REQUEST = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    UPLOAD_INTERRUPTED = auto()
    STORAGE_FULL = auto()


class ErrorDefinition(NamedTuple):
    status_code: int
    message: str


# The app never retries a 4xx, so every transient error has a 5xx status.
ERROR_DEFINITIONS = {
    ErrorCode.UNAUTHORIZED: ErrorDefinition(
        401, "The bearer token is missing or is not bound to this install."
    ),
    ErrorCode.NOT_FOUND: ErrorDefinition(404, "The resource does not exist."),
    ErrorCode.METHOD_NOT_ALLOWED: ErrorDefinition(405, "The path does not support this method."),
    ErrorCode.INSTALL_DELETED: ErrorDefinition(410, "The install and its photos were deleted."),
    ErrorCode.PHOTO_DELETED: ErrorDefinition(410, "The photo was deleted."),
    ErrorCode.PHOTO_TOO_LARGE: ErrorDefinition(413, "`file` exceeds 15 MiB."),
    ErrorCode.QUOTA_EXCEEDED: ErrorDefinition(
        413, "The photo would exceed the install's photo count or byte quota."
    ),
    ErrorCode.INVALID_JPEG: ErrorDefinition(415, "`file` is not a complete JPEG."),
    ErrorCode.INVALID_REQUEST: ErrorDefinition(422, "A path parameter or form field is invalid."),
    ErrorCode.INTERNAL_ERROR: ErrorDefinition(500, "An unexpected error occurred."),
    ErrorCode.DATABASE_UNAVAILABLE: ErrorDefinition(503, "The database is unavailable."),
    ErrorCode.STORAGE_UNAVAILABLE: ErrorDefinition(503, "The storage directory is unavailable."),
    ErrorCode.UPLOAD_INTERRUPTED: ErrorDefinition(
        503, "The request body timed out or the client disconnected."
    ),
    ErrorCode.STORAGE_FULL: ErrorDefinition(507, "The storage volume has too little free space."),
}


class ApiError(Exception):
    """An expected failure that is reported to the client as `code`."""

    def __init__(self, code: ErrorCode, message: str | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message or ERROR_DEFINITIONS[code].message
        self.status_code = ERROR_DEFINITIONS[code].status_code


def format_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field of a Pydantic error list, without repeating its value."""
    return "; ".join(f"{error['loc'][-1]}: {error['msg']}" for error in errors)
