"""Converts Pydantic's errors, which echo their input, into errors that are safe to return."""

from collections.abc import Mapping, Sequence
from typing import Any

from midweek.core.errors import ValidationFailedError

MAX_REPORTED_FIELD_COUNT = 20
PARAMETER_SOURCES = {"body", "query", "path", "header"}


def convert_validation_errors(errors: Sequence[Mapping[str, Any]]) -> ValidationFailedError:
    """`errors` is the result of `errors()` on a Pydantic or FastAPI validation error."""
    return ValidationFailedError(
        {_get_field_name(error): _get_reason(error) for error in errors[:MAX_REPORTED_FIELD_COUNT]}
    )


def _get_field_name(error: Mapping[str, Any]) -> str:
    location = error["loc"]
    if error["type"] == "json_invalid" or not location:
        return "body"
    if len(location) > 1 and location[0] in PARAMETER_SOURCES:
        location = location[1:]
    return ".".join(str(part) for part in location)


def _get_reason(error: Mapping[str, Any]) -> str:
    reason = str(error["msg"]).removeprefix("Value error, ")
    if error["type"] in {"missing", "json_invalid"}:
        return reason
    if error["type"] == "string_type":
        # A password or code can arrive as a number.
        return f"{reason} (got {type(error['input']).__name__})"
    return f"{reason} (got {_describe_value(error['input'])})"


def _describe_value(value: object) -> str:
    if isinstance(value, str | bytes | list | dict):
        return f"{type(value).__name__} of length {len(value)}"
    if value is None or isinstance(value, int | float):
        return str(value)
    return type(value).__name__
