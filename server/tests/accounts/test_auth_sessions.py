import pytest

from tests.support.accounts import register_push_token
from tests.support.api import read_error
from tests.support.database import execute_sql


@pytest.fixture
async def tokens(auth_flows, practitioner):
    """The tokens of the practitioner's second device."""
    return await auth_flows.sign_in(practitioner, deviceName="Pixel 9")


async def revoke_other_device(practitioner):
    items = (await practitioner.get("/auth/sessions")).json()["items"]
    (auth_session_id,) = (item["id"] for item in items if not item["isCurrent"])
    await practitioner.delete(f"/auth/sessions/{auth_session_id}")
    return auth_session_id


async def read_push_tokens(actor):
    statement = "SELECT push_token FROM auth_session WHERE account_id = $1 AND push_token IS NOT NULL"
    return [row["push_token"] for row in await execute_sql(actor.runtime.settings.database_url, statement, actor.id)]


async def test_refresh_replaces_an_expired_access_token(auth_flows, clock, tokens):
    clock.advance_time(hours=1)

    new_tokens = (await auth_flows.refresh_tokens(tokens)).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert (await auth_flows.get_profile(new_tokens)).status_code == 200


async def test_retry_after_a_lost_refresh_reply_stays_signed_in(auth_flows, tokens):
    await auth_flows.refresh_tokens(tokens)

    retried_tokens = (await auth_flows.refresh_tokens(tokens)).json()

    assert (await auth_flows.refresh_tokens(retried_tokens)).status_code == 200


async def test_successor_that_a_retry_replaced_revokes_the_auth_session(auth_flows, tokens):
    lost_tokens = (await auth_flows.refresh_tokens(tokens)).json()
    retried_tokens = (await auth_flows.refresh_tokens(tokens)).json()

    response = await auth_flows.refresh_tokens(lost_tokens)

    assert read_error(response) == (401, "unauthorized")
    assert (await auth_flows.get_profile(retried_tokens)).status_code == 401


async def test_replay_of_an_older_refresh_token_revokes_the_auth_session(auth_flows, tokens):
    second_tokens = (await auth_flows.refresh_tokens(tokens)).json()
    third_tokens = (await auth_flows.refresh_tokens(second_tokens)).json()

    response = await auth_flows.refresh_tokens(tokens)

    assert read_error(response) == (401, "unauthorized")
    assert (await auth_flows.refresh_tokens(third_tokens)).status_code == 401


async def test_replay_of_an_older_refresh_token_disconnects_the_sockets(auth_flows, event_publisher, tokens):
    second_tokens = (await auth_flows.refresh_tokens(tokens)).json()
    await auth_flows.refresh_tokens(second_tokens)

    await auth_flows.refresh_tokens(tokens)

    assert len(event_publisher.disconnected_auth_session_ids) == 1


@pytest.mark.parametrize(("idle_hours", "expected_status"), [(14 * 24 - 1, 200), (14 * 24, 401)])
async def test_auth_session_ends_after_14_idle_days(auth_flows, clock, tokens, idle_hours, expected_status):
    clock.advance_time(hours=idle_hours)

    assert (await auth_flows.refresh_tokens(tokens)).status_code == expected_status


async def test_auth_session_ends_after_90_days_of_use(auth_flows, clock, tokens):
    statuses = []
    for _ in range(9):
        clock.advance_time(days=10)
        response = await auth_flows.refresh_tokens(tokens)
        statuses.append(response.status_code)
        tokens = response.json()

    assert statuses == [200] * 8 + [401]


async def test_sign_out_ends_only_the_callers_auth_session(auth_flows, practitioner, tokens):
    response = await practitioner.post("/auth/logout")

    assert response.status_code == 204
    assert (await practitioner.get("/me")).status_code == 401
    assert (await auth_flows.get_profile(tokens)).status_code == 200


async def test_devices_are_listed_newest_first(auth_flows, clock, practitioner, client):
    clock.advance_time(minutes=1)
    await auth_flows.sign_in(practitioner, deviceName="Pixel 9")

    items = (await practitioner.get("/auth/sessions")).json()["items"]

    assert [(item["deviceName"], item["ipAddress"], item["isCurrent"]) for item in items] == [
        ("Pixel 9", "203.0.113.1", False),
        (None, None, True),
    ]


async def test_remote_sign_out_refuses_the_devices_next_request(auth_flows, practitioner, tokens):
    await revoke_other_device(practitioner)

    assert read_error(await auth_flows.get_profile(tokens)) == (401, "unauthorized")
    assert read_error(await auth_flows.refresh_tokens(tokens)) == (401, "unauthorized")


async def test_remote_sign_out_disconnects_the_devices_sockets(event_publisher, practitioner, tokens):
    auth_session_id = await revoke_other_device(practitioner)

    assert list(map(str, event_publisher.disconnected_auth_session_ids)) == [auth_session_id]


async def test_another_accounts_device_cannot_be_signed_out(practitioner, client):
    response = await practitioner.delete(f"/auth/sessions/{client.auth_session_id}")

    assert read_error(response) == (404, "not_found")
    assert (await client.get("/companion/me")).status_code == 200


async def test_push_token_ends_with_its_auth_session(practitioner):
    await register_push_token(practitioner, "device-1")
    push_tokens_before = await read_push_tokens(practitioner)

    await practitioner.post("/auth/logout")

    assert (push_tokens_before, await read_push_tokens(practitioner)) == (["device-1"], [])


async def test_push_token_moves_to_the_account_that_registered_it_last(practitioner, create_practitioner):
    other_practitioner = await create_practitioner()
    await register_push_token(practitioner, "device-1")

    await register_push_token(other_practitioner, "device-1")

    assert (await read_push_tokens(practitioner), await read_push_tokens(other_practitioner)) == ([], ["device-1"])
