from collections.abc import Iterable
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Dialect, ForeignKeyConstraint, Index, TypeDecorator, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import DATEMULTIRANGE, Range
from sqlmodel import Field, SQLModel

from midweek.assignments.slots import PauseInterval, Recurrence, Schedule
from midweek.core.database import create_enum_type
from midweek.core.encryption import EncryptedText


class AssignmentStatus(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


RUNNING_STATUSES = (AssignmentStatus.ACTIVE, AssignmentStatus.PAUSED)


class PauseIntervals(TypeDecorator[tuple[PauseInterval, ...]]):
    """Stored as a multirange, which PostgreSQL keeps disjoint and in ascending order."""

    impl = DATEMULTIRANGE
    cache_ok = True

    def process_bind_param(self, value: Iterable[PauseInterval] | None, dialect: Dialect) -> list[Range[date]]:
        return [Range(pause.start_date, pause.resume_date) for pause in value or ()]

    def process_result_value(self, value: Any, dialect: Dialect) -> tuple[PauseInterval, ...]:
        return tuple(PauseInterval(dates.lower, dates.upper) for dates in value or ())


class Assignment(SQLModel, table=True):
    """The stored `status` does not change when `end_date` passes; `get_status` accounts for that."""

    __tablename__ = "assignment"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"], ["template_version.template_id", "template_version.version"]
        ),
        UniqueConstraint("practitioner_id", "idempotency_key", name="uq_assignment_idempotency_key"),
        Index("ix_assignment_link_status", "link_id", "status", postgresql_include=["end_date", "created_at", "id"]),
        Index("ix_assignment_cutoff", "link_id", "cutoff_date", postgresql_where=text("cutoff_date IS NOT NULL")),
        Index("ix_assignment_last_sent", "practitioner_id", "template_id", "created_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    link_id: UUID = Field(foreign_key="client_link.id")
    practitioner_id: UUID = Field(foreign_key="practitioner.id")
    idempotency_key: str
    template_id: UUID
    template_version: int
    recurrence: Recurrence = Field(sa_type=create_enum_type(Recurrence))
    interval_weeks: int | None = None
    time_of_day: str | None = None
    """HH:mm, in the wall-clock time of the client."""
    start_date: date
    end_date: date | None = None
    pause_intervals: tuple[PauseInterval, ...] = Field(default=(), sa_type=PauseIntervals)
    cutoff_date: date | None = None
    note: str = Field(default="", sa_type=EncryptedText, repr=False)
    status: AssignmentStatus = Field(default=AssignmentStatus.ACTIVE, sa_type=create_enum_type(AssignmentStatus))
    response_count: int = 0
    """Kept here so that no read has to count a history of responses."""
    created_at: datetime

    def get_schedule(self) -> Schedule:
        return Schedule(
            self.recurrence, self.start_date, self.end_date, self.interval_weeks, self.pause_intervals, self.cutoff_date
        )

    def get_status(self, today: date) -> AssignmentStatus:
        if self.status in RUNNING_STATUSES and self.end_date is not None and self.end_date < today:
            return AssignmentStatus.COMPLETED
        return self.status
