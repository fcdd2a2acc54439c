"""A clock that one request or task can set, so that the seed and the end-to-end tests can date records in the past."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import UTC, datetime

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

TIME_HEADER = "Dev-Time"

_time_override: ContextVar[datetime | None] = ContextVar("time_override", default=None)


class OverridableClock:
    def get_current_time(self) -> datetime:
        return _time_override.get() or datetime.now(UTC)


@contextmanager
def override_time(time: datetime) -> Iterator[None]:
    token = _time_override.set(time.astimezone(UTC))
    try:
        yield
    finally:
        _time_override.reset(token)


class TimeHeaderMiddleware:
    """Handles a request, or every event of a socket, at the ISO 8601 time in its `Dev-Time` header."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan" and (time := Headers(scope=scope).get(TIME_HEADER)):
            with override_time(datetime.fromisoformat(time)):
                await self._app(scope, receive, send)
        else:
            await self._app(scope, receive, send)
