"""Sends every request and socket event with markers in its private values, then searches for the markers."""

import io
import json
import logging
import re
from contextlib import redirect_stderr
from dataclasses import dataclass, field, replace

import httpx
import pytest

from midweek.accounts.models import Role
from midweek.core.logging import configure_logging
from midweek.files.upload import MAX_FILE_SIZE_BYTES
from tests.support.accounts import PASSWORD
from tests.support.database import dump_database, execute_sql, list_table_names
from tests.support.files import list_stored_files
from tests.support.practice import CONTENT_MARKER, FILE_CONTENT, NAME_MARKER, create_practice
from tests.support.route_rules import ROUTE_RULES, build_authorized_request, get_authorized_sender
from tests.support.socket_rules import build_payloads
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

MARKERS = (NAME_MARKER, CONTENT_MARKER, PASSWORD)
MARKED_TEXT = " ".join(MARKERS)
INVALID_VALUES = ({MARKED_TEXT: [MARKED_TEXT]}, f"{MARKED_TEXT}\0")


@dataclass
class RecordedOutput:
    log: io.StringIO
    error_bodies: list = field(default_factory=list)
    totp_secrets: list = field(default_factory=list)

    async def record_response(self, response):
        await response.aread()
        if response.is_error:
            self.error_bodies.append(response.text)
        self.totp_secrets += re.findall(r"secret=([A-Z2-7]+)", response.text)

    def record_acknowledgement(self, acknowledgement):
        if "error" in acknowledgement:
            self.error_bodies.append(json.dumps(acknowledgement["error"]))


def find_values(values, text):
    """Return those of `values` that `text` holds, as they are or as the hexadecimal of a bytea."""
    return [value for value in values if value in text or value.encode().hex() in text]


def list_invalid_payloads(payload):
    return [payload | {name: value} for name in payload for value in INVALID_VALUES]


async def set_write_failures(database_url, *, is_enabled):
    """Make every write fail with an error that quotes its row, as a constraint violation does."""
    await execute_sql(
        database_url,
        f"""CREATE OR REPLACE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
            {f"RAISE EXCEPTION '{MARKED_TEXT} %', NEW;" if is_enabled else "RETURN NULL;"}
        END $$""",
    )


async def install_write_failure_triggers(database_url):
    await set_write_failures(database_url, is_enabled=False)
    for table_name in await list_table_names(database_url):
        await execute_sql(
            database_url,
            f'CREATE TRIGGER fail_write AFTER INSERT OR UPDATE ON "{table_name}" '
            "FOR EACH ROW EXECUTE FUNCTION fail_write()",
        )


async def send_invalid_requests(request, sender):
    arguments = request.arguments
    if "{" in request.rule.route:
        await request.replace_arguments(path_parameters=dict.fromkeys(arguments.path_parameters, MARKED_TEXT)).send(
            sender
        )
    if request.rule.route.startswith("GET"):
        await request.send(sender, params=dict.fromkeys(["cursor", "endDate", "category"], MARKED_TEXT))
    if arguments.files:
        await request.send(sender, files={"file": (MARKED_TEXT, MARKED_TEXT.encode())})
        # Fails while it is being stored, which leaves a pending upload.
        await request.send(sender, files={"file": (MARKED_TEXT, FILE_CONTENT.ljust(MAX_FILE_SIZE_BYTES + 1))})
    if arguments.json:
        for payload in list_invalid_payloads(arguments.json):
            await request.send(sender, json=payload)
        headers = arguments.headers | {"Content-Type": "application/json"}
        await request.send(sender, json=None, content=f'{{"text": {MARKED_TEXT}', headers=headers)


async def exercise_route(practice, database_url, rule):
    """Send the route's request with invalid values, then while writes fail, then successfully."""
    role = rule.roles[0]
    sender = get_authorized_sender(practice, rule, role)
    request = await build_authorized_request(practice, rule, role)
    await send_invalid_requests(request, sender)
    await set_write_failures(database_url, is_enabled=True)
    await request.send(sender)
    await set_write_failures(database_url, is_enabled=False)
    (await request.send(sender)).raise_for_status()


async def exercise_socket_events(practice, database_url, socket, output):
    for event, payload in build_payloads(practice.link, practice.link.client).items():
        for invalid_payload in [MARKED_TEXT, dict.fromkeys(payload, INVALID_VALUES[0])]:
            output.record_acknowledgement(await socket.call_event(event, invalid_payload))
        await set_write_failures(database_url, is_enabled=True)
        output.record_acknowledgement(await socket.call_event(event, payload))
        await set_write_failures(database_url, is_enabled=False)
        assert "error" not in await socket.call_event(event, payload)


@pytest.fixture
def server_log(monkeypatch):
    """Receives what the logging configuration of `midweek serve` writes."""
    log = io.StringIO()
    # configure_logging does nothing while the root logger has pytest's handlers.
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stderr(log):
        configure_logging()
    yield log
    logging.getLogger("midweek").setLevel(logging.NOTSET)


@pytest.fixture
async def output(server_log, server_url, connect_socket, auth_flows, runtime, database_url):
    output = RecordedOutput(server_log)
    await install_write_failure_triggers(database_url)
    async with httpx.AsyncClient(
        base_url=server_url,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
        event_hooks={"response": [output.record_response]},
    ) as http_client:
        practice = await create_practice(replace(auth_flows, http_client=http_client), runtime)
        output.totp_secrets.append(practice.other_practitioner.totp_secret)
        await practice.auth_flows.log_in(practice.link.client.email, MARKED_TEXT, Role.CLIENT)
        output.record_acknowledgement({"error": (await connect_socket(auth={"token": MARKED_TEXT})).refusal})
        await exercise_socket_events(practice, database_url, await connect_socket(practice.link.client), output)
        for rule in ROUTE_RULES:
            await exercise_route(practice, database_url, rule)
        # Leaves a pending TOTP secret in a challenge.
        headers = await practice.other_practitioner.get_reauthentication_headers()
        await practice.other_practitioner.post("/auth/authenticator", headers=headers)
    return output


async def test_no_marker_reaches_a_log_push_mail_or_error_body(output, push_sender, mailer):
    log, error_bodies = output.log.getvalue(), "\n".join(output.error_bodies)
    pushes = "\n".join(f"{push.title} {push.data}" for _, push in push_sender.pushes)
    mails = "\n".join(f"{mail.subject} {mail.body}" for mail in mailer.mails)

    assert "POST /assignments raised" in log
    assert "socket event message:send raised" in log
    assert "validation_failed" in error_bodies
    assert "internal_error" in error_bodies
    assert {push.title for _, push in push_sender.pushes} == {"New message", "Activity completed", "New invitation"}
    assert "Your Midweek code" in mails
    for text in (log, pushes, mails, error_bodies):
        assert find_values([*MARKERS, *output.totp_secrets], text) == []


async def test_database_and_file_directory_hold_no_readable_content_or_secret(output, database_url, settings):
    tables = await dump_database(database_url)
    stored_files = [f"{path.name} {path.read_bytes()}" for path in list_stored_files(settings)]

    assert [name for name, rows in tables.items() if not rows] == []
    assert find_values([NAME_MARKER], str(tables)) == [NAME_MARKER]
    assert len(stored_files) == len(tables["shared_file"])
    for name, rows in [*tables.items(), ("stored files", stored_files)]:
        assert find_values([CONTENT_MARKER, PASSWORD, *output.totp_secrets], str(rows)) == [], name


async def test_search_finds_an_unencrypted_bytea_in_a_dump(database_url):
    await execute_sql(database_url, f"CREATE TABLE unencrypted AS SELECT '{CONTENT_MARKER}'::bytea")

    assert find_values([CONTENT_MARKER], str(await dump_database(database_url))) == [CONTENT_MARKER]
