import secrets
from functools import partial

import httpx
import pytest

from midweek.accounts.models import Role
from midweek.accounts.passwords import BcryptPasswordHasher
from midweek.core.context import create_runtime
from midweek.core.protocols import Services
from midweek.core.settings import Settings
from midweek.files.storage import DirectoryFileStorage
from midweek.main import create_api
from tests.support.accounts import create_actor
from tests.support.auth_flows import AuthFlows
from tests.support.commands import generate_encryption_key, run_command
from tests.support.database import create_scratch_database
from tests.support.stand_ins import FakeClock, RecordingEventPublisher, RecordingMailer, RecordingPushSender

pytest_plugins = ["tests.support.care", "tests.support.messaging", "tests.support.practice"]

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(scope="session")
def migrated_environment(tmp_path_factory):
    """The environment variables of a server on whose database `midweek migrate` has run."""
    with create_scratch_database() as url:
        environment = {
            "DATABASE_URL": url,
            "DATABASE_POOL_SIZE": "10",
            "JWT_SECRET": secrets.token_urlsafe(32),
            "ENCRYPTION_KEYS": generate_encryption_key(),
            "FILE_STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("files")),
            "SMTP_URL": "smtp://127.0.0.1",
            "MAIL_FROM": "Midweek <midweek@example.com>",
            "REDIS_URL": "",
        }
        result = run_command(environment, "migrate")
        assert result.returncode == 0, result.stderr
        yield environment


@pytest.fixture
def database_url(migrated_environment):
    """Each test gets its own copy, since the audit log cannot be emptied."""
    with create_scratch_database(migrated_environment["DATABASE_URL"]) as url:
        yield url


@pytest.fixture
def environment(migrated_environment, database_url, tmp_path):
    return migrated_environment | {"DATABASE_URL": database_url, "FILE_STORAGE_DIRECTORY": str(tmp_path / "files")}


@pytest.fixture
def settings(environment):
    return Settings(**{name.lower(): value or None for name, value in environment.items()})


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def event_publisher():
    return RecordingEventPublisher()


@pytest.fixture
def file_storage(settings):
    return DirectoryFileStorage(settings.file_storage_directory)


@pytest.fixture(scope="session")
def password_hasher():
    return BcryptPasswordHasher(rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture
def services(clock, mailer, push_sender, file_storage, password_hasher):
    return Services(clock, mailer, push_sender, file_storage, password_hasher)


@pytest.fixture
async def runtime(settings, services, event_publisher):
    runtime = create_runtime(settings, services, event_publisher)
    yield runtime
    await runtime.engine.dispose()


@pytest.fixture(scope="session")
def shared_api():
    """Building the routes is slow, and they hold no state besides the runtime."""
    return create_api()


@pytest.fixture
def app(shared_api, runtime):
    shared_api.state.runtime = runtime
    return shared_api


@pytest.fixture
def create_http_client(app):
    def create_client_at_ip_address(ip_address):
        return httpx.AsyncClient(transport=httpx.ASGITransport(app, client=(ip_address, 0)), base_url="http://midweek")

    return create_client_at_ip_address


@pytest.fixture
def http_client(create_http_client):
    """Sends requests without credentials."""
    return create_http_client("203.0.113.1")


@pytest.fixture
def auth_flows(http_client, mailer, clock):
    return AuthFlows(http_client, mailer, clock)


@pytest.fixture
def create_practitioner(runtime, http_client):
    return partial(create_actor, runtime, http_client, Role.PRACTITIONER)


@pytest.fixture
def create_client(runtime, http_client):
    return partial(create_actor, runtime, http_client, Role.CLIENT)


@pytest.fixture
async def practitioner(create_practitioner):
    return await create_practitioner()


@pytest.fixture
async def client(create_client):
    return await create_client()
