"""Logging that contains no id, token or caption."""

import logging
import os
import traceback

from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("app").setLevel(logging.INFO)
    # uvicorn's access log contains the raw path. `RequestMiddleware` logs the route template.
    logging.getLogger("uvicorn.access").disabled = True


def describe_exception(error: Exception) -> str:
    """Return the type and error code of `error`. Its message can contain paths and row values."""
    name = type(error).__name__
    if isinstance(error, OSError) and error.errno is not None:
        return f"{name} ({os.strerror(error.errno)})"
    if isinstance(error, DBAPIError):
        return f"{name} (psycopg {type(error.orig).__name__})"
    return name


def log_exception(error: Exception) -> None:
    stack_trace = "".join(traceback.format_tb(error.__traceback__))
    logger.error("Unexpected %s\n%s", describe_exception(error), stack_trace)
