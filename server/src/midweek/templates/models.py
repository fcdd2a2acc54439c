from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from midweek.core.database import create_enum_type
from midweek.templates.measures import Measure
from midweek.templates.prompts import Prompt

_PROMPTS_ADAPTER = TypeAdapter(list[Prompt])


class Category(StrEnum):
    EMOTION_TRACKING = "emotion_tracking"
    OPEN_JOURNAL = "open_journal"
    THOUGHT_REFRAMING = "thought_reframing"
    GRATITUDE = "gratitude"
    ALLIANCE = "alliance"
    OTHER = "other"


class Modality(StrEnum):
    CBT = "CBT"
    DBT = "DBT"
    ACT = "ACT"
    GENERAL = "general"


class PromptsJson(TypeDecorator[list[Prompt]]):
    impl = JSONB
    cache_ok = True

    def process_bind_param(self, value: list[Prompt] | None, dialect: Dialect) -> Any:
        return None if value is None else _PROMPTS_ADAPTER.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> list[Prompt] | None:
        return None if value is None else _PROMPTS_ADAPTER.validate_python(value)


class ActivityTemplate(SQLModel, table=True):
    """A built-in template has a `slug`; a practitioner's own has a `practitioner_id` and is private to them."""

    __tablename__ = "activity_template"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    slug: str | None = Field(default=None, unique=True)
    practitioner_id: UUID | None = Field(default=None, foreign_key="practitioner.id", index=True)
    current_version: int = 0
    sort_order: int = 0
    created_at: datetime
    retired_at: datetime | None = None


class TemplateVersion(SQLModel, table=True):
    """Never updated, so that a response is always shown with the prompts that it answered."""

    __tablename__ = "template_version"

    template_id: UUID = Field(primary_key=True, foreign_key="activity_template.id")
    version: int = Field(primary_key=True)
    title: str
    category: Category = Field(sa_type=create_enum_type(Category))
    modality: Modality = Field(sa_type=create_enum_type(Modality))
    purpose: str
    duration_minutes: int | None = None
    source: str | None = None
    introduce_in_session: bool = False
    measure: Measure | None = Field(default=None, sa_type=create_enum_type(Measure))
    instructions: str | None = None
    prompts: list[Prompt] = Field(sa_type=PromptsJson)
    created_at: datetime
