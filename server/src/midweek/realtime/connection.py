import asyncio
from datetime import UTC, datetime

import socketio

from midweek.core.errors import UnauthorizedError
from midweek.core.schemas import ApiModel
from midweek.messages.insertion import Sender
from midweek.realtime.publisher import PUBLISH_TIMEOUT_SECONDS
from midweek.realtime.rate_limit import EventRateLimiter

EXPIRY_WARNING_SECONDS = 60


class Connection:
    """One authenticated socket. It is disconnected when its access token expires, unless the token is renewed."""

    def __init__(
        self, socket_server: socketio.AsyncServer, socket_id: str, sender: Sender, ip_address: str | None
    ) -> None:
        self._socket_server = socket_server
        self._socket_id = socket_id
        self.sender = sender
        self.ip_address = ip_address
        self.access_token = ""
        self._token_expires_at = datetime.min.replace(tzinfo=UTC)
        self._rate_limiter = EventRateLimiter()
        self._expiry_task: asyncio.Task[None] | None = None

    def admit_event(self, now: datetime) -> None:
        """Refuse an event that exceeds the rate limit or arrives after the access token has expired."""
        self._rate_limiter.count_event(now)
        if self._token_expires_at <= now:
            raise UnauthorizedError(f"access token expired at {self._token_expires_at.isoformat()}")

    async def enter_room(self, room: str) -> None:
        await self._socket_server.enter_room(self._socket_id, room)

    async def emit_to_others(self, room: str, event: str, payload: ApiModel) -> None:
        """Reach the sockets in `room` except this one."""
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await self._socket_server.emit(event, payload.model_dump(mode="json"), room=room, skip_sid=self._socket_id)

    def set_access_token(self, access_token: str, *, expires_at: datetime, now: datetime) -> None:
        self.access_token = access_token
        self._token_expires_at = expires_at
        self.disconnect_after((expires_at - now).total_seconds())

    def disconnect_after(self, delay_seconds: float) -> None:
        """Replace the scheduled disconnection. Even with no delay, it follows the current event's acknowledgement."""
        self.cancel_disconnection()
        self._expiry_task = asyncio.create_task(self._disconnect_at_expiry(delay_seconds))

    def cancel_disconnection(self) -> None:
        # The task itself calls this through the disconnect handler, and must be allowed to finish.
        if self._expiry_task and self._expiry_task is not asyncio.current_task():
            self._expiry_task.cancel()

    async def _disconnect_at_expiry(self, delay_seconds: float) -> None:
        if delay_seconds > EXPIRY_WARNING_SECONDS:
            await asyncio.sleep(delay_seconds - EXPIRY_WARNING_SECONDS)
            await self._socket_server.emit("token:expiring", {}, to=self._socket_id, ignore_queue=True)
            await asyncio.sleep(EXPIRY_WARNING_SECONDS)
        elif delay_seconds > 0:
            await asyncio.sleep(delay_seconds)
        await self._socket_server.disconnect(self._socket_id, ignore_queue=True)
