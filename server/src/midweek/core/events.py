from collections.abc import Mapping
from uuid import UUID


class NullEventPublisher:
    """The `EventPublisher` of a process that reaches no sockets, such as a command. It discards every event."""

    async def emit_to_account(self, account_id: UUID, event: str, payload: Mapping[str, object]) -> None: ...

    async def emit_to_channel(
        self, channel_id: UUID, event: str, payload: Mapping[str, object], *, practitioner_id: UUID
    ) -> None: ...

    async def disconnect_auth_session(self, auth_session_id: UUID) -> None: ...

    async def close_channel(self, channel_id: UUID) -> None: ...
