"""Test implementations of the protocols in `midweek.core.protocols`."""

import re
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from midweek.core.errors import MailUnavailableError


@dataclass
class FakeClock:
    """Starts on Wednesday 2027-01-13 at 10:00 in America/New_York, and moves only when told to."""

    current_time: datetime = datetime(2027, 1, 13, 15, 0, tzinfo=UTC)

    def get_current_time(self):
        return self.current_time

    def set_time(self, new_time):
        self.current_time = new_time.astimezone(UTC)

    def advance_time(self, **duration):
        self.current_time += timedelta(**duration)


@dataclass
class RecordingMailer:
    mails: list = field(default_factory=list)
    is_available: bool = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailUnavailableError("is_available is False")
        self.mails.append(mail)

    def get_last_code(self):
        return re.search(r"\b\d{6}\b", self.mails[-1].body).group()


@dataclass
class RecordingPushSender:
    pushes: list = field(default_factory=list)
    """(push_token, Push) pairs."""

    async def send_push(self, push_token, push):
        self.pushes.append((push_token, push))


@dataclass(frozen=True)
class EmittedEvent:
    target_id: UUID
    """An account id or a channel id."""
    name: str
    payload: dict


@dataclass
class RecordingEventPublisher:
    events: list = field(default_factory=list)
    disconnected_auth_session_ids: list = field(default_factory=list)
    closed_channel_ids: list = field(default_factory=list)

    async def emit_to_account(self, account_id, event, payload):
        self.events.append(EmittedEvent(account_id, event, payload))

    async def emit_to_channel(self, channel_id, event, payload, *, practitioner_id):
        self.events.append(EmittedEvent(channel_id, event, payload))

    async def disconnect_auth_session(self, auth_session_id):
        self.disconnected_auth_session_ids.append(auth_session_id)

    async def close_channel(self, channel_id):
        self.closed_channel_ids.append(channel_id)
