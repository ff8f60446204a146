"""The behaviour that every request shares."""

import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.api.errors import build_error_response
from app.errors import ApiError, ErrorCode
from app.logs import log_exception

PRIVACY_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

logger = logging.getLogger(__name__)


class RequestMiddleware:
    """Adds `PRIVACY_HEADERS`, writes the access log and answers unexpected exceptions with 500.

    An exception handler cannot do the last: Starlette re-raises after calling it, and uvicorn
    then logs the exception's message.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).update(PRIVACY_HEADERS)
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception as error:
            log_exception(error)
            if status_code is None:
                response = build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
                await response(scope, receive, send_with_headers)

        route_template = scope["route"].path if "route" in scope else "(no route)"
        elapsed_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], route_template, status_code, elapsed_ms)
