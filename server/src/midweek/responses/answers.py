"""Validates a submission against its prompts, and derives a response's fields from it."""

from collections.abc import Mapping, Sequence
from typing import Annotated, Any

from pydantic import AfterValidator, Field, TypeAdapter, ValidationError

from midweek.core.errors import ValidationFailedError
from midweek.core.schemas import TrimmedText
from midweek.responses.models import Answers
from midweek.templates.prompts import Prompt, PromptType

MAX_TEXT_ANSWER_LENGTH = 20_000
MAX_EXCERPT_LENGTH = 200


def _remove_duplicates(tags: list[str]) -> list[str]:
    return list(dict.fromkeys(tags))


_TEXT_ADAPTER: TypeAdapter[str] = TypeAdapter(Annotated[TrimmedText, Field(max_length=MAX_TEXT_ANSWER_LENGTH)])
_ANSWER_ADAPTERS: dict[PromptType, TypeAdapter[Any]] = {
    PromptType.TEXT: _TEXT_ADAPTER,
    PromptType.NEED_HELP: _TEXT_ADAPTER,
    PromptType.CHOICE: _TEXT_ADAPTER,
    PromptType.MOOD_SCALE: TypeAdapter(Annotated[int, Field(ge=1, le=10, strict=True)]),
    PromptType.EMOTION_TAGS: TypeAdapter(Annotated[list[TrimmedText], AfterValidator(_remove_duplicates)]),
}


def validate_answers(prompts: Sequence[Prompt], submitted_answers: Mapping[str, object]) -> Answers:
    """Return the answers in prompt order, trimmed and without blank ones, or raise `ValidationFailedError`."""
    answers: Answers = {}
    errors = {}
    for prompt in prompts:
        try:
            if answer := _validate_answer(prompt, submitted_answers.get(prompt.key)):
                answers[prompt.key] = answer
        except ValueError as error:
            errors[f"answers.{prompt.key}"] = str(error)

    prompt_keys = [prompt.key for prompt in prompts]
    if unknown_keys := submitted_answers.keys() - prompt_keys:
        errors["answers"] = f"has {len(unknown_keys)} keys other than {', '.join(prompt_keys)}"
    if not errors and not answers:
        errors["answers"] = "expected at least one answer that is not blank"
    if errors:
        raise ValidationFailedError(errors)
    return answers


def find_answer(prompts: Sequence[Prompt], answers: Answers, prompt_type: PromptType) -> Any:
    """Return the answer to the first answered prompt of `prompt_type`, or None."""
    return next(
        (answers[prompt.key] for prompt in prompts if prompt.type is prompt_type and prompt.key in answers), None
    )


def build_excerpt(prompts: Sequence[Prompt], answers: Answers) -> str | None:
    """Return the start of the first written answer, on one line."""
    text = " ".join((find_answer(prompts, answers, PromptType.TEXT) or "").split())
    if len(text) > MAX_EXCERPT_LENGTH:
        return text[: MAX_EXCERPT_LENGTH - 1].rstrip() + "…"
    return text or None


def _validate_answer(prompt: Prompt, value: object) -> Any:
    """Return a falsy value for no answer. The message of the `ValueError` never quotes `value`."""
    try:
        answer = None if value is None else _ANSWER_ADAPTERS[prompt.type].validate_python(value)
    except ValidationError as error:
        raise ValueError(error.errors()[0]["msg"]) from None

    if prompt.required and not answer:
        raise ValueError("an answer is required")
    if prompt.options and answer:
        selections = set(answer) if prompt.type is PromptType.EMOTION_TAGS else {answer}
        if unknown_selections := selections - set(prompt.options):
            raise ValueError(f"has {len(unknown_selections)} values that are not options of the prompt")
    return answer
