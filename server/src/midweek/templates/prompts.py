"""The prompts of a template, and the rules that any list of them satisfies."""

from collections import Counter
from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from midweek.core.schemas import ApiModel, SingleLineText, TrimmedText

MAX_PROMPT_COUNT = 20
MAX_LABEL_LENGTH = 300
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 30
MAX_OPTION_LENGTH = 100


class PromptType(StrEnum):
    TEXT = "text"
    MOOD_SCALE = "mood_scale"
    EMOTION_TAGS = "emotion_tags"
    CHOICE = "choice"
    NEED_HELP = "need_help"


TYPES_WITH_OPTIONS = (PromptType.EMOTION_TAGS, PromptType.CHOICE)
SINGLE_USE_TYPES = (PromptType.MOOD_SCALE, PromptType.EMOTION_TAGS, PromptType.NEED_HELP)

PromptKey = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Option = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_OPTION_LENGTH)]


class Prompt(ApiModel):
    key: PromptKey
    type: PromptType
    label: Annotated[TrimmedText, Field(min_length=1, max_length=MAX_LABEL_LENGTH)]
    required: bool
    options: Annotated[list[Option], Field(max_length=MAX_OPTION_COUNT)] | None = None

    @model_validator(mode="after")
    def check_options(self) -> Self:
        options = self.options or []
        if self.type in TYPES_WITH_OPTIONS and len(options) < MIN_OPTION_COUNT:
            raise ValueError(f"type {self.type} requires at least {MIN_OPTION_COUNT} options, not {len(options)}")
        if self.type not in TYPES_WITH_OPTIONS and options:
            raise ValueError(f"type {self.type} takes no options, not {len(options)}")
        if len(set(options)) < len(options):
            raise ValueError("options must be unique")
        return self


def _check_prompts(prompts: list[Prompt]) -> list[Prompt]:
    for key, key_count in Counter(prompt.key for prompt in prompts).items():
        if key_count > 1:
            raise ValueError(f"key {key} is used by {key_count} prompts")
    for prompt_type, type_count in Counter(prompt.type for prompt in prompts).items():
        if prompt_type in SINGLE_USE_TYPES and type_count > 1:
            raise ValueError(f"expected at most one prompt of type {prompt_type}, not {type_count}")
    return prompts


PromptList = Annotated[list[Prompt], Field(min_length=1, max_length=MAX_PROMPT_COUNT), AfterValidator(_check_prompts)]
