"""Interfaces of everything outside the process. An entry point chooses the implementations."""

from collections.abc import AsyncGenerator, AsyncIterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return an aware datetime in UTC."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `MailUnavailableError` if the mail server does not accept `mail`."""


@dataclass(frozen=True)
class Push:
    """`title` is a fixed text and `data` holds only ids, since a push provider can read both."""

    title: str
    data: Mapping[str, str | None]


class PushSender(Protocol):
    async def send_push(self, push_token: str, push: Push) -> None: ...


class FileStorage(Protocol):
    """Stores opaque bytes; the caller encrypts them."""

    async def write_file(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None:
        """Create or replace the file atomically: after an exception, the storage is unchanged."""

    def read_file(self, storage_key: str) -> AsyncGenerator[bytes, None]: ...

    async def delete_file(self, storage_key: str) -> None:
        """Do nothing if `storage_key` does not exist."""


class PasswordHasher(Protocol):
    async def hash_password(self, password: str) -> str: ...

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        """Return False for a `password_hash` of None, in the time that a real comparison takes."""


class EventPublisher(Protocol):
    """Reaches open sockets. Call it from `Context.run_after_commit`; `payload` must be JSON-serializable."""

    async def emit_to_account(self, account_id: UUID, event: str, payload: Mapping[str, object]) -> None: ...

    async def emit_to_channel(
        self, channel_id: UUID, event: str, payload: Mapping[str, object], *, practitioner_id: UUID
    ) -> None:
        """Reach the sockets that joined the channel and those of `practitioner_id`, each once."""

    async def disconnect_auth_session(self, auth_session_id: UUID) -> None: ...

    async def close_channel(self, channel_id: UUID) -> None: ...


@dataclass(frozen=True)
class Services:
    clock: Clock
    mailer: Mailer
    push_sender: PushSender
    file_storage: FileStorage
    password_hasher: PasswordHasher
