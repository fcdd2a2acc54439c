import base64

import pytest

from midweek.cli import main


@pytest.fixture
def run_migration(migrated_environment, monkeypatch):
    """Return the exit message of `midweek migrate` with some variables changed."""

    def get_exit_message(**variables):
        for name, value in (migrated_environment | variables).items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as exit_info:
            main(["migrate"])
        return exit_info.value.code

    return get_exit_message


def test_every_missing_variable_is_named(run_migration):
    assert run_migration(JWT_SECRET="", SMTP_URL="").splitlines() == [
        "midweek: invalid environment variables",
        "  JWT_SECRET: Field required",
        "  SMTP_URL: Field required",
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "0123456789abcdef"),
        ("JWT_SECRET", "changeme" * 4),
        ("ENCRYPTION_KEYS", "not base64!"),
        ("ENCRYPTION_KEYS", base64.b64encode(bytes(range(16))).decode()),
        ("ENCRYPTION_KEYS", base64.b64encode(bytes(32)).decode()),
        ("DATABASE_URL", "mysql://user:secret@db.example.com/midweek"),
        ("SMTP_URL", "http://user:secret@mail.example.com"),
        ("MAIL_FROM", "nobody"),
    ],
)
def test_weak_or_malformed_variable_is_named_without_its_value(run_migration, name, value):
    message = run_migration(**{name: value})

    assert f"  {name}: " in message
    assert value not in message
