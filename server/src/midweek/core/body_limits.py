"""Limits on the size of a request body and the nesting of its JSON."""

import json

from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from midweek.core.errors import RequestTooLargeError, ValidationFailedError

MAX_BODY_BYTES = 1024 * 1024
MAX_JSON_DEPTH = 16

_EXEMPTION_SCOPE_KEY = "midweek.is_body_limit_disabled"


def disable_body_limits(request: Request) -> None:
    """For a route that streams the body and enforces its own size limit. Call it before reading the body."""
    request.scope[_EXEMPTION_SCOPE_KEY] = True


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        body = bytearray()

        async def receive_within_limits() -> Message:
            message = await receive()
            if message["type"] == "http.request" and _EXEMPTION_SCOPE_KEY not in scope:
                body.extend(message.get("body", b""))
                if len(body) > MAX_BODY_BYTES:
                    raise RequestTooLargeError(f"body exceeds the limit of {MAX_BODY_BYTES} bytes")
                if not message.get("more_body") and _is_nested_too_deeply(body):
                    raise ValidationFailedError({"body": f"JSON is nested more than {MAX_JSON_DEPTH} levels deep"})
            return message

        await self.app(scope, receive_within_limits if scope["type"] == "http" else receive, send)


def _is_nested_too_deeply(body: bytearray) -> bool:
    if body.count(b"[") + body.count(b"{") <= MAX_JSON_DEPTH:
        return False
    try:
        return _exceeds_depth(json.loads(body), MAX_JSON_DEPTH)
    except RecursionError:
        return True
    except ValueError:
        return False  # The route reports malformed JSON.


def _exceeds_depth(value: object, max_depth: int) -> bool:
    if not isinstance(value, list | dict):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(_exceeds_depth(child, max_depth - 1) for child in children)
