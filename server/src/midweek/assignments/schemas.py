from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from midweek.assignments.models import AssignmentStatus
from midweek.assignments.slots import Recurrence, SlotStatus
from midweek.core.schemas import ApiModel, BoundedDate, TrimmedText
from midweek.links.schemas import IntervalWeeks
from midweek.templates.measures import Measure
from midweek.templates.models import Category
from midweek.templates.prompts import Prompt

MAX_NOTE_LENGTH = 500

TimeOfDay = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:mm, in the client's time zone.")
]
Note = Annotated[TrimmedText, Field(max_length=MAX_NOTE_LENGTH)]


class AssignmentCreate(ApiModel):
    link_id: UUID
    template_id: UUID
    recurrence: Recurrence
    interval_weeks: IntervalWeeks | None = Field(default=None, description="Weekly only; 1 by default.")
    time_of_day: TimeOfDay | None = None
    start_date: BoundedDate | None = Field(default=None, description="The client's today by default.")
    end_date: BoundedDate | None = Field(default=None, description="Daily and weekly only.")
    note: Note | None = None


class AssignmentUpdate(ApiModel):
    """An omitted field is unchanged. null removes `timeOfDay`, `endDate` or `note`."""

    status: Literal[AssignmentStatus.ACTIVE, AssignmentStatus.PAUSED, AssignmentStatus.CANCELLED] | None = None
    time_of_day: TimeOfDay | None = None
    end_date: BoundedDate | None = None
    note: Note | None = None


class SlotSummary(ApiModel):
    due_date: date
    status: SlotStatus


class AssignmentDetail(ApiModel):
    id: UUID
    link_id: UUID
    idempotency_key: str
    template_id: UUID
    template_version: int
    title: str
    category: Category
    measure: Measure | None
    recurrence: Recurrence
    interval_weeks: int | None
    time_of_day: TimeOfDay | None
    start_date: date
    end_date: date | None
    note: str
    status: AssignmentStatus
    paused_since: date | None = Field(description="The date on which a paused assignment was paused.")
    response_count: int
    due_slot_count: int = Field(description="The number of slots so far, answered or not.")
    recent_slots: list[SlotSummary] = Field(description="The last seven slots so far, oldest first.")
    created_at: datetime


class CompanionSlot(SlotSummary):
    assignment_id: UUID
    link_id: UUID
    template_id: UUID
    title: str
    category: Category
    measure: Measure | None
    duration_minutes: int | None
    instructions: str | None
    prompts: list[Prompt]
    recurrence: Recurrence
    time_of_day: TimeOfDay | None
    note: str
