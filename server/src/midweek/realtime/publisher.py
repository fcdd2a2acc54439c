import asyncio
from collections.abc import Mapping
from uuid import UUID

import socketio

from midweek.realtime.rooms import get_account_room, get_auth_session_room, get_channel_room

# Bounds the wait for an unresponsive Redis. This process's own sockets are served before Redis is contacted.
PUBLISH_TIMEOUT_SECONDS = 1


class SocketEventPublisher:
    """The `EventPublisher` over Socket.IO. Every emit names a room, since one without reaches every socket."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server

    async def emit_to_account(self, account_id: UUID, event: str, payload: Mapping[str, object]) -> None:
        await self._emit_to_rooms([get_account_room(account_id)], event, payload)

    async def emit_to_channel(
        self, channel_id: UUID, event: str, payload: Mapping[str, object], *, practitioner_id: UUID
    ) -> None:
        await self._emit_to_rooms([get_channel_room(channel_id), get_account_room(practitioner_id)], event, payload)

    async def disconnect_auth_session(self, auth_session_id: UUID) -> None:
        await self._close_room(get_auth_session_room(auth_session_id))

    async def close_channel(self, channel_id: UUID) -> None:
        await self._close_room(get_channel_room(channel_id))

    async def _emit_to_rooms(self, rooms: list[str], event: str, payload: Mapping[str, object]) -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await self._socket_server.emit(event, payload, room=rooms)

    async def _close_room(self, room: str) -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await self._socket_server.close_room(room)
