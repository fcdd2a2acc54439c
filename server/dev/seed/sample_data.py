"""The schema of the YAML files in this package."""

import re
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from typing import Annotated, Any
from zoneinfo import ZoneInfo

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict

from midweek.accounts.models import Role

SEED_DIRECTORY = Path(__file__).parent
PRACTICE_TIME_ZONE = ZoneInfo("America/New_York")
SEED_TIME = datetime.now(UTC)

_RELATIVE_TIME_PATTERN = re.compile(r"(?P<minute_count>\d+)m|(?P<day_count>\d+)d(?: (?P<time_of_day>\d\d:\d\d))?")


def get_local_time(day_offset: int, time_of_day: time) -> datetime:
    today = SEED_TIME.astimezone(PRACTICE_TIME_ZONE).date()
    return datetime.combine(today + timedelta(days=day_offset), time_of_day, PRACTICE_TIME_ZONE)


def parse_relative_time(text: str) -> datetime:
    """Parse "25m" (minutes ago) or "4d 21:12" (days ago, in the practice's time zone; noon by default)."""
    match = _RELATIVE_TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f'expected a relative time such as "25m" or "4d 21:12", got {text!r}')
    if match["minute_count"]:
        return SEED_TIME - timedelta(minutes=int(match["minute_count"]))
    return get_local_time(-int(match["day_count"]), time.fromisoformat(match["time_of_day"] or "12:00"))


RelativeTime = Annotated[datetime, BeforeValidator(parse_relative_time)]


class Sample(BaseModel):
    model_config = ConfigDict(extra="forbid")


class ResponseSample(BaseModel):
    """Every other key is the answer to the prompt with that key."""

    model_config = ConfigDict(extra="allow")

    at: RelativeTime
    item_scores: list[int] = []
    is_seen: bool = True
    addressed_at: RelativeTime | None = None


class AssignmentSample(Sample):
    template: str
    at: RelativeTime
    request: dict[str, Any] = {}
    ends_at: RelativeTime | None = None
    paused_at: RelativeTime | None = None
    responses: list[ResponseSample] = []


class MessageSample(Sample):
    at: RelativeTime
    sender: Role
    text: str
    file: str | None = None
    quote: RelativeTime | None = None
    """The time of the quoted response."""
    is_read: bool = True


class SessionSample(Sample):
    in_days: int
    time: time
    interval_weeks: int


class ClientSample(Sample):
    name: str
    email: str
    time_zone: str = PRACTICE_TIME_ZONE.key
    linked_at: RelativeTime
    archived_at: RelativeTime | None = None
    session: SessionSample | None = None
    assignments: list[AssignmentSample] = []
    messages: list[MessageSample] = []


class InvitationSample(Sample):
    at: RelativeTime
    name: str
    email: str


class PracticeSample(Sample):
    profile: dict[str, Any]
    own_templates: list[dict[str, Any]]
    sent_invitations: list[InvitationSample]
    received_invitations: list[InvitationSample]


def load_practice_sample() -> PracticeSample:
    return PracticeSample.model_validate(yaml.safe_load((SEED_DIRECTORY / "practice.yaml").read_bytes()))


def load_client_samples() -> list[ClientSample]:
    """Return the clients, longest linked first."""
    paths = (SEED_DIRECTORY / "clients").glob("*.yaml")
    samples = [ClientSample.model_validate(yaml.safe_load(path.read_bytes())) for path in paths]
    return sorted(samples, key=lambda sample: sample.linked_at)
