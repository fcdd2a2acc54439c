from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from midweek.accounts.models import Role
from midweek.core.schemas import ApiModel, Text
from midweek.files.schemas import FileSummary

MAX_TEXT_LENGTH = 4000
MAX_ATTACHMENT_KEY_LENGTH = 64
# The largest integer that JavaScript represents exactly.
MAX_SEQUENCE = 2**53 - 1


class ChannelReference(ApiModel):
    """The payload of `channel:join` and `typing`."""

    channel_id: UUID


class MessageSend(ChannelReference):
    """The payload of `message:send`. `text` may be blank only beside an attachment."""

    id: UUID
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] = ""
    attachment_key: Annotated[Text, Field(max_length=MAX_ATTACHMENT_KEY_LENGTH)] | None = None
    response_id: UUID | None = None


class MessageRead(ChannelReference):
    """The payload of `message:read` from the reader, who has read everything up to `sequence`."""

    sequence: Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class ReadReceiptEvent(MessageRead):
    """The payload of `message:read` from the server."""

    link_id: UUID
    reader_id: UUID
    unread_message_count: int


class TypingEvent(ChannelReference):
    """The payload of `typing` from the server."""

    link_id: UUID
    sender_id: UUID


class Quote(ApiModel):
    response_id: UUID
    title: str
    entry_date: date
    excerpt: str | None


class MessageDetail(ApiModel):
    id: UUID
    channel_id: UUID
    link_id: UUID
    sequence: int = Field(description="Counts from 1 in each channel, without gaps.")
    sender_id: UUID
    sender_role: Role
    text: str
    attachment_key: str | None
    attachment: FileSummary | None
    is_attachment_removed: bool
    response_id: UUID | None
    quote: Quote | None
    read_by: list[UUID] = Field(description="Holds the recipient's id once they have read the message.")
    created_at: datetime
