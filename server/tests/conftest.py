import secrets
from functools import partial

import httpx
import pytest

from midweek.accounts.models import Role
from midweek.accounts.passwords import BcryptPasswordHasher
from midweek.core.context import create_runtime
from midweek.core.migrations import upgrade_schema
from midweek.core.protocols import Services
from midweek.core.settings import Settings
from midweek.files.storage import DirectoryFileStorage
from midweek.main import create_api
from tests.support.accounts import create_actor
from tests.support.database import create_scratch_database
from tests.support.stand_ins import FakeClock, RecordingEventPublisher, RecordingMailer, RecordingPushSender

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_scratch_database() as url:
        upgrade_schema(url)
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    """Each test gets its own copy, since the audit log cannot be emptied."""
    with create_scratch_database(migrated_database_url) as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        database_pool_size=10,
        jwt_secret=secrets.token_urlsafe(32),
        encryption_keys=[secrets.token_bytes(32)],
        file_storage_directory=tmp_path / "files",
        smtp_url="smtp://127.0.0.1",
        mail_from="Midweek <midweek@example.com>",
        public_url="https://midweek.example.com",
        redis_url=None,
    )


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
    def create_client_at(ip_address):
        return httpx.AsyncClient(transport=httpx.ASGITransport(app, client=(ip_address, 0)), base_url="http://midweek")

    return create_client_at


@pytest.fixture
def http_client(create_http_client):
    """Sends requests without credentials."""
    return create_http_client("203.0.113.1")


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
