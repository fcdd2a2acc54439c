"""Authenticates sockets and runs each of their events in its own context, with the API's error shape."""

import logging
from functools import partial
from typing import Any

import socketio

from midweek.accounts.authentication import authenticate_access_token
from midweek.accounts.tokens import TokenType, decode_token
from midweek.core.context import Runtime, open_context
from midweek.core.errors import ApiError, RateLimitedError, UnauthorizedError
from midweek.core.logging import describe_exception
from midweek.messages.insertion import Sender
from midweek.realtime.connection import Connection
from midweek.realtime.events import EVENT_HANDLERS, Acknowledgement, EventHandler, SocketEvent
from midweek.realtime.rooms import get_account_room, get_auth_session_room

logger = logging.getLogger(__name__)


def register_socket_handlers(socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
    dispatcher = SocketDispatcher(socket_server, runtime)
    socket_server.on("connect", dispatcher.handle_connect)
    socket_server.on("disconnect", dispatcher.handle_disconnect)
    for event_name, handler in EVENT_HANDLERS.items():
        socket_server.on(event_name, partial(dispatcher.handle_event, event_name, handler))


class SocketDispatcher:
    def __init__(self, socket_server: socketio.AsyncServer, runtime: Runtime) -> None:
        self._socket_server = socket_server
        self._runtime = runtime
        self._connections: dict[str, Connection] = {}

    async def handle_connect(self, socket_id: str, environ: dict[str, Any], auth: object) -> None:
        # The library's own REMOTE_ADDR is a constant under ASGI.
        ip_address, _ = environ["asgi.scope"].get("client") or (None, None)
        try:
            access_token = _get_handshake_token(auth)
            async with open_context(self._runtime, ip_address) as context:
                # Entered before the database check, so that a revocation after that check removes the socket from it.
                claims = decode_token(context, access_token, TokenType.ACCESS)
                auth_session_room = get_auth_session_room(claims.auth_session_id)
                await self._socket_server.enter_room(socket_id, auth_session_room)
                account = await authenticate_access_token(context, access_token)
            if auth_session_room not in self._socket_server.rooms(socket_id):
                raise UnauthorizedError(f"auth session {account.auth_session_id} ended during the handshake")
        except Exception as error:
            error_payload = _build_error_payload("connect", error)
            raise socketio.exceptions.ConnectionRefusedError(error_payload["code"], error_payload) from None

        sender = Sender(account.id, account.role, account.auth_session_id)
        connection = self._connections[socket_id] = Connection(self._socket_server, socket_id, sender, ip_address)
        connection.set_access_token(access_token, expires_at=account.token_expires_at, now=context.now)
        await connection.enter_room(get_account_room(account.id))

    async def handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if connection := self._connections.pop(socket_id, None):
            connection.cancel_disconnection()

    async def handle_event(
        self, event_name: str, handler: EventHandler, socket_id: str, payload: object = None, *_: object
    ) -> Acknowledgement:
        connection = self._connections[socket_id]
        try:
            async with open_context(self._runtime, connection.ip_address) as context:
                connection.admit_event(context.now)
                return await handler(SocketEvent(context, connection, payload))
        except Exception as error:
            if isinstance(error, UnauthorizedError):
                connection.disconnect_after(0)
            return {"error": _build_error_payload(event_name, error)}


def _get_handshake_token(auth: object) -> str:
    access_token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(access_token, str):
        raise UnauthorizedError("handshake parameter auth.token is missing")
    return access_token


def _build_error_payload(event_name: str, error: Exception) -> dict[str, object]:
    if isinstance(error, RateLimitedError):
        return error.to_payload() | {"retryAfterSeconds": error.retry_after_seconds}
    if isinstance(error, ApiError):
        return error.to_payload()
    logger.error("socket event %s raised %s", event_name, describe_exception(error))
    return ApiError("internal server error").to_payload()
