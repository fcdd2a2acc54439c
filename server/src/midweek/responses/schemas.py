from datetime import date, datetime
from uuid import UUID

from pydantic import Field, JsonValue

from midweek.core.schemas import ApiModel
from midweek.responses.models import Answers, HelpRequestKind
from midweek.templates.measures import Measure, SeverityBand
from midweek.templates.models import Category
from midweek.templates.prompts import Prompt


class ResponseSubmission(ApiModel):
    answers: dict[str, JsonValue] = Field(
        description="Maps a prompt's key to a string (text, need_help), an integer from 1 to 10 (mood_scale), an array "
        "of its options (emotion_tags) or one of its options (choice). null, blank text and [] mean no answer."
    )


class HelpRequestUpdate(ApiModel):
    addressed: bool


class Score(ApiModel):
    measure: Measure
    total: int
    maximum: int
    severity_band: SeverityBand


class HelpRequestDetail(ApiModel):
    id: UUID
    link_id: UUID
    response_id: UUID
    kind: HelpRequestKind
    text: str = Field(description="What the client wrote, or for self_harm_item the option that they chose.")
    title: str = Field(description="Of the activity that was answered.")
    entry_date: date
    created_at: datetime
    addressed_at: datetime | None


class CompanionResponse(ApiModel):
    """A response without what only the practitioner may know."""

    id: UUID
    assignment_id: UUID
    link_id: UUID
    title: str
    category: Category
    due_date: date
    entry_date: date
    answers: Answers
    mood_value: int | None
    emotions: list[str]
    need_help: str | None
    excerpt: str | None
    score: Score | None
    submitted_at: datetime


class ResponseSummary(CompanionResponse):
    seen_by_practitioner: bool
    has_open_help_request: bool


class ResponseDetail(ResponseSummary):
    client_name: str
    instructions: str | None
    prompts: list[Prompt]
    help_requests: list[HelpRequestDetail]
