from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type


class NotificationKind(StrEnum):
    MESSAGE = "message"
    COMPLETION = "completion"
    INVITATION = "invitation"


UNREAD_SOURCE_COLUMNS = ("practitioner_id", "kind", "source_id")
IS_UNREAD = text("NOT read")


class Notification(SQLModel, table=True):
    """Holds ids only. While it is unread, further events of the same source collapse into it."""

    __tablename__ = "notification"
    __table_args__ = (
        Index("uq_notification_unread_source", *UNREAD_SOURCE_COLUMNS, unique=True, postgresql_where=IS_UNREAD),
        Index("ix_notification_created", "practitioner_id", "created_at", "id"),
    )

    id: UUID = Field(primary_key=True)
    practitioner_id: UUID = Field(foreign_key="practitioner.id")
    link_id: UUID | None = Field(foreign_key="client_link.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    source_id: UUID
    """What the practitioner opens: the link for messages, otherwise `ref_id`."""
    ref_id: UUID
    """The latest message, the response or the invitation."""
    event_count: int
    read: bool
    created_at: datetime
    """Of the latest event."""
