from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from midweek.accounts.models import Role
from midweek.core.database import create_enum_type
from midweek.core.encryption import EncryptedText


class Channel(SQLModel, table=True):
    """The counters of a link's thread, created by its first message. Its row lock orders sends and read receipts.

    A party has read every message up to their `read_sequence`; their `unread_count` is of the other party's messages.
    """

    __tablename__ = "channel"

    id: UUID = Field(primary_key=True, foreign_key="client_link.chat_channel_id")
    last_sequence: int = Field(sa_type=BigInteger)
    practitioner_read_sequence: int = Field(sa_type=BigInteger)
    practitioner_unread_count: int
    client_read_sequence: int = Field(sa_type=BigInteger)
    client_unread_count: int
    last_client_message_at: datetime | None

    def get_read_sequence(self, role: Role) -> int:
        return self.practitioner_read_sequence if role is Role.PRACTITIONER else self.client_read_sequence

    def set_read_state(self, role: Role, *, read_sequence: int, unread_count: int) -> None:
        if role is Role.PRACTITIONER:
            self.practitioner_read_sequence, self.practitioner_unread_count = read_sequence, unread_count
        else:
            self.client_read_sequence, self.client_unread_count = read_sequence, unread_count


class Message(SQLModel, table=True):
    __tablename__ = "message"
    __table_args__ = (UniqueConstraint("sender_id", "id", name="uq_message_sender_id"),)

    channel_id: UUID = Field(primary_key=True, foreign_key="channel.id")
    sequence: int = Field(primary_key=True, sa_type=BigInteger)
    """Counts from 1 in each channel, without gaps and in commit order."""
    id: UUID
    """Chosen by the sender, so that a retry is recognized."""
    sender_id: UUID = Field(foreign_key="account.id")
    sender_role: Role = Field(sa_type=create_enum_type(Role))
    text: str = Field(sa_type=EncryptedText, repr=False)
    attachment_key: str | None
    """The `storage_key` of a shared file. It outlives the file, to show that an attachment was removed."""
    response_id: UUID | None = Field(foreign_key="response.id")
    created_at: datetime
