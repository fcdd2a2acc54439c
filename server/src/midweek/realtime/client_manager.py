"""Client managers that can disconnect all sockets of an auth session, whichever process holds them."""

import socketio

from midweek.realtime.rooms import AUTH_SESSION_ROOM_PREFIX


class LocalClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """Disconnects the sockets in an auth session's room when that room is closed.

    python-socketio disconnects only by socket id, which other processes do not know, but it relays `close_room`.
    """

    async def close_room(self, room: str, namespace: str) -> None:
        if room.startswith(AUTH_SESSION_ROOM_PREFIX):
            for socket_id, _ in self.get_participants(namespace, room):
                await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
        await super().close_room(room, namespace)


class RedisClientManager(socketio.AsyncRedisManager, LocalClientManager):  # type: ignore[misc]
    """Relays operations through Redis. By base class order, each process applies them with `LocalClientManager`."""


def create_client_manager(redis_url: str | None) -> LocalClientManager:
    return RedisClientManager(redis_url) if redis_url else LocalClientManager()
