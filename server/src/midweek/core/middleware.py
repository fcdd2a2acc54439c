"""Pure ASGI middleware, which costs far less for each request than Starlette's BaseHTTPMiddleware."""

import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from midweek.core.error_handlers import build_error_response
from midweek.core.errors import ApiError
from midweek.core.logging import describe_exception

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Strict-Transport-Security": "max-age=31536000",
}

logger = logging.getLogger(__name__)


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers if scope["type"] == "http" else send)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers an unhandled exception with `internal_error`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            logger.error("%s raised %s", _describe_route(scope), describe_exception(error))
            # Once a response has started, returning makes the server abort the connection.
            if status_code is None:
                await build_error_response(ApiError("internal server error"))(scope, receive, send_and_record_status)
        logger.info("%s %s %.1f ms", _describe_route(scope), status_code, (time.perf_counter() - start_time) * 1000)


def _describe_route(scope: Scope) -> str:
    return f"{scope['method']} {scope['route'].path if 'route' in scope else '(no route)'}"
