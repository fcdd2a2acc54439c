from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from midweek.core.schemas import ApiModel, SingleLineText, TrimmedText
from midweek.templates.measures import Measure
from midweek.templates.models import Category, Modality
from midweek.templates.prompts import PromptList

MAX_TITLE_LENGTH = 80
MAX_PURPOSE_LENGTH = 300
MAX_INSTRUCTIONS_LENGTH = 500
MAX_DURATION_MINUTES = 120


class TemplateContent(ApiModel):
    """What a practitioner writes in a template of their own."""

    title: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    category: Category
    modality: Modality
    purpose: Annotated[TrimmedText, Field(max_length=MAX_PURPOSE_LENGTH)] = ""
    duration_minutes: Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES, strict=True)] | None = None
    introduce_in_session: bool = False
    instructions: Annotated[TrimmedText, Field(max_length=MAX_INSTRUCTIONS_LENGTH)] | None = None
    prompts: PromptList


class VersionContent(TemplateContent):
    """All that a version stores. Only a built-in template has a `source` or a `measure`."""

    source: str | None = None
    measure: Measure | None = None


class TemplateDetail(VersionContent):
    id: UUID
    version: int
    is_own: bool
    last_sent_at: datetime | None
