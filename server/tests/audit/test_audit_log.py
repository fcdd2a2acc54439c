from uuid import uuid4

import asyncpg
import pytest

from tests.support.auth_flows import WRONG_CODE, WRONG_PASSWORD
from tests.support.database import execute_sql


async def read_events(database_url, columns, outcome):
    statement = f"SELECT {columns} FROM audit_event WHERE outcome = $1 ORDER BY sequence"
    return [tuple(row) for row in await execute_sql(database_url, statement, outcome)]


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_event SET actor_id = NULL", "DELETE FROM audit_event", "TRUNCATE audit_event"]
)
async def test_database_refuses_changes_to_the_audit_log(practitioner, database_url, statement):
    with pytest.raises(asyncpg.InsufficientPrivilegeError, match="append-only"):
        await execute_sql(database_url, statement)


async def test_wrong_passwords_are_recorded_although_each_is_answered_401(auth_flows, practitioner, database_url):
    for email in (practitioner.email, practitioner.email, "nobody@example.com"):
        await auth_flows.log_in(email, WRONG_PASSWORD)

    assert await read_events(database_url, "action, actor_id, ip_address", "failure") == [
        ("sign_in", practitioner.id, "203.0.113.1"),
        ("sign_in", practitioner.id, "203.0.113.1"),
        ("sign_in", None, "203.0.113.1"),
    ]


async def test_wrong_second_factor_is_recorded(auth_flows, practitioner, database_url):
    await auth_flows.send_mfa_code(await auth_flows.log_in(practitioner.email), WRONG_CODE)

    assert await read_events(database_url, "action, actor_id", "failure") == [("sign_in", practitioner.id)]


async def test_sign_up_and_sign_ins_are_recorded(auth_flows, database_url):
    tokens = await auth_flows.enroll_practitioner()

    await auth_flows.send_mfa_code(await auth_flows.log_in(), tokens["recoveryCodes"][0])

    events = await read_events(database_url, "action", "success")
    assert events == [("sign_up",), ("sign_in",), ("use_recovery_code",), ("sign_in",)]


async def test_request_with_the_wrong_role_is_recorded(client, database_url):
    await client.get("/me")

    assert await read_events(database_url, "action, actor_id", "denied") == [("access", client.id)]


async def test_request_for_an_unavailable_resource_is_recorded_with_its_id(practitioner, database_url):
    auth_session_id = uuid4()

    await practitioner.delete(f"/auth/sessions/{auth_session_id}")

    assert await read_events(database_url, "resource_type, resource_id", "denied") == [
        ("auth_session", auth_session_id)
    ]


async def test_reuse_of_a_refresh_token_is_recorded(auth_flows, practitioner, database_url):
    tokens = await auth_flows.sign_in(practitioner)
    await auth_flows.refresh_tokens((await auth_flows.refresh_tokens(tokens)).json())

    await auth_flows.refresh_tokens(tokens)

    assert await read_events(database_url, "action, actor_id", "denied") == [("reuse_refresh_token", practitioner.id)]
