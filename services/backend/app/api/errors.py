"""Converts exceptions to error responses, and declares those responses in OpenAPI."""

import errno
import logging
from collections import defaultdict
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.errors import ERROR_DEFINITIONS, ApiError, ErrorCode, format_validation_errors
from app.logs import describe_exception
from app.schemas import ErrorResponse

logger = logging.getLogger(__name__)


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that can fail with `codes`."""
    descriptions = defaultdict(list)
    for code in (*codes, ErrorCode.DATABASE_UNAVAILABLE, ErrorCode.INTERNAL_ERROR):
        definition = ERROR_DEFINITIONS[code]
        descriptions[definition.status_code].append(f"`{code}`: {definition.message}")
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in sorted(descriptions.items())
    }


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    response = JSONResponse(body.model_dump(), error.status_code, headers)
    if error.code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(status.HTTP_404_NOT_FOUND)(_handle_unknown_path)
    app.exception_handler(status.HTTP_405_METHOD_NOT_ALLOWED)(_handle_unknown_method)
    app.exception_handler(OSError)(_handle_storage_error)
    for error_type in (OperationalError, InterfaceError, PoolTimeoutError):
        app.exception_handler(error_type)(_handle_database_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    message = format_validation_errors(error.errors())
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))


async def _handle_unknown_path(_request: Request, _error: HTTPException) -> JSONResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND))


async def _handle_unknown_method(_request: Request, error: HTTPException) -> JSONResponse:
    return build_error_response(ApiError(ErrorCode.METHOD_NOT_ALLOWED), error.headers)


async def _handle_storage_error(_request: Request, error: OSError) -> JSONResponse:
    logger.error("Storage failure: %s", describe_exception(error))
    is_full = error.errno in (errno.ENOSPC, errno.EDQUOT)
    code = ErrorCode.STORAGE_FULL if is_full else ErrorCode.STORAGE_UNAVAILABLE
    return build_error_response(ApiError(code))


async def _handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database failure: %s", describe_exception(error))
    return build_error_response(ApiError(ErrorCode.DATABASE_UNAVAILABLE))
