"""The base model and the input types that every request and response schema uses."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_DISPLAY_NAME_LENGTH = 60
MAX_EMAIL_LENGTH = 254
MIN_YEAR = 2000
MAX_YEAR = 2100

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", bound=date)


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def _normalize_email(email: str) -> str:
    try:
        return str(validate_email(email, check_deliverability=False, allow_smtputf8=False).ascii_email).lower()
    except EmailNotValidError:
        # The library's message quotes parts of the address.
        raise ValueError("expected an email address such as name@example.com") from None


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones() - {"localtime", "Factory"}


def _check_time_zone(name: str) -> str:
    if name not in _get_time_zone_names():
        raise ValueError("expected an IANA time zone such as America/Chicago")
    return name


def _check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"expected a year from {MIN_YEAR} to {MAX_YEAR}, not {value.year}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# PostgreSQL stores neither NUL nor a lone surrogate; Pydantic refuses the latter in any string that has a pattern.
# Add a limit, which counts code points, with `Annotated[Text, Field(max_length=...)]`.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
TrimmedText = Annotated[Text, StringConstraints(strip_whitespace=True)]
SingleLineText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f]*$")]
DisplayName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
Email = Annotated[
    TrimmedText,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(_normalize_email),
]
TimeZoneName = Annotated[TrimmedText, Field(examples=["America/Chicago"]), AfterValidator(_check_time_zone)]

# The bounds keep date arithmetic and time zone conversion from overflowing.
BoundedDate = Annotated[date, AfterValidator(_check_year)]
BoundedDatetime = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]
