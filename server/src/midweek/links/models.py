from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type
from midweek.links.sessions import SessionSchedule, build_session_schedule


class LinkStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class ClientLink(SQLModel, table=True):
    """Joins a practitioner and a client. A pair has exactly one link, which is archived and restored.

    The session columns are as of their last edit; `advance_sessions` brings them up to date.
    """

    __tablename__ = "client_link"
    __table_args__ = (UniqueConstraint("practitioner_id", "client_id", name="uq_client_link_practitioner_client"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practitioner_id: UUID = Field(foreign_key="practitioner.id")
    client_id: UUID = Field(foreign_key="client.id", index=True)
    chat_channel_id: UUID = Field(default_factory=uuid4, unique=True)
    status: LinkStatus = Field(default=LinkStatus.ACTIVE, sa_type=create_enum_type(LinkStatus))
    display_name: str
    """The client's name as this practitioner sees it."""
    messaging_enabled: bool = True
    next_session_at: datetime | None = None
    last_session_at: datetime | None = None
    session_anchor_at: datetime | None = None
    session_interval_weeks: int | None = None
    created_at: datetime
    archived_at: datetime | None = None

    def get_session_schedule(self) -> SessionSchedule:
        return build_session_schedule(
            self.next_session_at, self.last_session_at, self.session_anchor_at, self.session_interval_weeks
        )

    def set_session_schedule(self, schedule: SessionSchedule) -> None:
        self.next_session_at = schedule.next_session_at
        self.last_session_at = schedule.last_session_at
        self.session_anchor_at = schedule.series.anchor_at if schedule.series else None
        self.session_interval_weeks = schedule.series.interval_weeks if schedule.series else None
