"""Scores the validated answers to a measure."""

from midweek.responses.models import Answers
from midweek.responses.schemas import Score
from midweek.templates.measures import SCORING_RULES, Measure
from midweek.templates.models import TemplateVersion


def compute_score_total(version: TemplateVersion, answers: Answers) -> int | None:
    if version.measure is None:
        return None
    return sum(_get_item_score(version, answers, key) for key in SCORING_RULES[version.measure].item_keys)


def find_self_harm_answer(version: TemplateVersion, answers: Answers) -> str | None:
    """Return the option chosen for the measure's self-harm item, if it scores above 0."""
    key = SCORING_RULES[version.measure].self_harm_item_key if version.measure else None
    return str(answers[key]) if key and _get_item_score(version, answers, key) > 0 else None


def build_score(measure: Measure | None, total: int | None) -> Score | None:
    if measure is None or total is None:
        return None
    rules = SCORING_RULES[measure]
    return Score(
        measure=measure, total=total, maximum=rules.maximum_total, severity_band=rules.get_severity_band(total)
    )


def _get_item_score(version: TemplateVersion, answers: Answers, key: str) -> int:
    options = next(prompt.options or [] for prompt in version.prompts if prompt.key == key)
    return options.index(str(answers[key]))
