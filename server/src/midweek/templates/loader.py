"""Loads the built-in templates from `library/<slug>.yaml`."""

from pathlib import Path
from typing import Self

import yaml
from pydantic import ConfigDict, Field, ValidationError, model_validator
from sqlmodel import col, select

from midweek.core.context import Context
from midweek.templates.measures import ITEM_OPTION_COUNT, SCORING_RULES
from midweek.templates.models import ActivityTemplate
from midweek.templates.prompts import PromptType
from midweek.templates.schemas import VersionContent
from midweek.templates.service import save_version

LIBRARY_DIRECTORY = Path(__file__).parent / "library"


class InvalidTemplateFileError(Exception):
    """A file of the library is not valid YAML, or not a valid template."""


class BuiltinTemplate(VersionContent):
    model_config = ConfigDict(extra="forbid")

    source: str
    sort_order: int = Field(gt=0, description="Practitioners' own templates have 0, and so come first.")

    @model_validator(mode="after")
    def check_scored_items(self) -> Self:
        scorable_keys = {
            prompt.key
            for prompt in self.prompts
            if prompt.type is PromptType.CHOICE and prompt.required and len(prompt.options or ()) == ITEM_OPTION_COUNT
        }
        for key in SCORING_RULES[self.measure].item_keys if self.measure else ():
            if key not in scorable_keys:
                raise ValueError(
                    f"measure {self.measure} needs a required choice prompt {key} with {ITEM_OPTION_COUNT} options"
                )
        return self


def read_library(directory: Path = LIBRARY_DIRECTORY) -> dict[str, BuiltinTemplate]:
    """Return the validated templates in `directory` by slug."""
    return {path.stem: _read_template_file(path) for path in sorted(directory.glob("*.yaml"))}


async def load_builtin_templates(context: Context, directory: Path = LIBRARY_DIRECTORY) -> None:
    """Make the database match `directory`: a changed file adds a version, and a removed file retires its template."""
    library = read_library(directory)
    result = await context.db_session.exec(
        select(ActivityTemplate).where(col(ActivityTemplate.slug).is_not(None)).with_for_update()
    )
    stored_templates = {template.slug: template for template in result}

    for slug, content in library.items():
        template = stored_templates.pop(slug, None) or ActivityTemplate(slug=slug, created_at=context.now)
        template.sort_order = content.sort_order
        template.retired_at = None
        context.db_session.add(template)
        await save_version(context, template, content)

    for template in stored_templates.values():
        template.retired_at = template.retired_at or context.now


def _read_template_file(path: Path) -> BuiltinTemplate:
    try:
        return BuiltinTemplate.model_validate(yaml.safe_load(path.read_text(encoding="utf-8")))
    except (yaml.YAMLError, ValidationError) as error:
        raise InvalidTemplateFileError(f"template file {path.name} is invalid: {error}") from error
