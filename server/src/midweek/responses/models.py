from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type
from midweek.core.encryption import EncryptedJson, EncryptedText
from midweek.templates.measures import Measure

Answers = dict[str, str | int | list[str]]


class HelpRequestKind(StrEnum):
    NEED_HELP = "need_help"
    SELF_HARM_ITEM = "self_harm_item"


class Response(SQLModel, table=True):
    """The latest answers to one slot. The columns from `mood_value` to `score_total` are derived from `answers`."""

    __tablename__ = "response"
    __table_args__ = (
        UniqueConstraint("assignment_id", "due_date", name="uq_response_slot"),
        Index("ix_response_submitted", "link_id", "submitted_at", "id"),
        Index("ix_response_created", "link_id", "created_at"),
        Index("ix_response_entry_date", "link_id", "entry_date", postgresql_include=["mood_value"]),
        Index("ix_response_excerpt", "link_id", "submitted_at", "id", postgresql_where=text("excerpt IS NOT NULL")),
        Index(
            "ix_response_scored",
            "link_id",
            "measure",
            "entry_date",
            "created_at",
            postgresql_include=["id", "score_total"],
            postgresql_where=text("measure IS NOT NULL"),
        ),
        Index("ix_response_unseen", "link_id", postgresql_where=text("NOT seen_by_practitioner")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    link_id: UUID = Field(foreign_key="client_link.id")
    assignment_id: UUID = Field(foreign_key="assignment.id")
    due_date: date
    entry_date: date
    """Its date in charts: `due_date`, or for a once assignment the date of the first submission."""
    answers: Answers = Field(sa_type=EncryptedJson, repr=False)
    mood_value: int | None = None
    emotions: list[str] = Field(default_factory=list, sa_type=EncryptedJson, repr=False)
    need_help: str | None = Field(default=None, sa_type=EncryptedText, repr=False)
    excerpt: str | None = Field(default=None, sa_type=EncryptedText, repr=False)
    measure: Measure | None = Field(default=None, sa_type=create_enum_type(Measure))
    score_total: int | None = None
    seen_by_practitioner: bool = False
    submitted_at: datetime
    """Of the latest submission; `created_at` is that of the first."""
    created_at: datetime


class ResponseCounter(SQLModel, table=True):
    """The number of a link's responses created since `last_session_at`, or ever if that is None."""

    __tablename__ = "response_counter"

    link_id: UUID = Field(primary_key=True, foreign_key="client_link.id")
    last_session_at: datetime | None
    """As of the latest new response."""
    response_count: int


class ResponseRevision(SQLModel, table=True):
    """Answers that a later submission replaced, kept for the record export."""

    __tablename__ = "response_revision"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    response_id: UUID = Field(foreign_key="response.id", index=True)
    answers: Answers = Field(sa_type=EncryptedJson, repr=False)
    score_total: int | None = None
    submitted_at: datetime


class HelpRequest(SQLModel, table=True):
    """Is open until the practitioner sets `addressed_at`. A resubmission does not change its `text`."""

    __tablename__ = "help_request"
    __table_args__ = (
        Index("ix_help_request_entry_date", "link_id", "entry_date"),
        Index("ix_help_request_open", "link_id", postgresql_where=text("addressed_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    link_id: UUID = Field(foreign_key="client_link.id")
    response_id: UUID = Field(foreign_key="response.id", index=True)
    kind: HelpRequestKind = Field(sa_type=create_enum_type(HelpRequestKind))
    text: str = Field(sa_type=EncryptedText, repr=False)
    entry_date: date
    created_at: datetime
    addressed_at: datetime | None = None
