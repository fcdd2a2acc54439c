"""The test logins. They are JSON because the release bundle check reads them too."""

from pathlib import Path

from midweek.core.schemas import ApiModel


class PractitionerLogin(ApiModel):
    email: str
    display_name: str
    description: str


class Logins(ApiModel):
    password: str
    practitioners: list[PractitionerLogin]


LOGINS = Logins.model_validate_json(Path(__file__).with_name("logins.json").read_bytes())
