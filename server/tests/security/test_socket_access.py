"""Tries every socket event as every kind of caller. Both roles may send all of them."""

from uuid import uuid4

import pytest

from midweek.accounts.models import Role
from midweek.realtime.events import EVENT_HANDLERS
from tests.support.access import capture_state, watch_audit_log
from tests.support.database import execute_sql
from tests.support.socket_rules import build_channel_payloads, build_payloads

for_each_role = pytest.mark.parametrize("role", Role)


@pytest.fixture(autouse=True)
async def send_unread_message(practice, connect_socket):
    """Gives `message:read` something to change."""
    await (await connect_socket(practice.link.client)).send_message(practice.link)


async def collect_error_codes(socket, payloads):
    return {
        event: (await socket.call_event(event, payload)).get("error", {}).get("code")
        for event, payload in payloads.items()
    }


async def collect_refusals(runtime, socket, payloads):
    """Return each event's error code, having asserted that no event changed anything."""
    state = await capture_state(runtime)
    error_codes = await collect_error_codes(socket, payloads)
    assert await capture_state(runtime) == state
    return error_codes


async def test_every_event_is_classified(practice):
    assert build_payloads(practice.link, practice.link.client).keys() == EVENT_HANDLERS.keys()


@for_each_role
async def test_authorized_caller_succeeds(practice, connect_socket, role):
    caller = practice.get_party(role)
    payloads = build_payloads(practice.link, caller)

    assert await collect_error_codes(await connect_socket(caller), payloads) == dict.fromkeys(payloads)


async def test_anonymous_caller_cannot_connect(connect_socket):
    socket = await connect_socket(auth={})

    assert socket.refusal["data"]["code"] == "unauthorized"


@for_each_role
async def test_another_account_is_refused(practice, runtime, connect_socket, role):
    payloads = build_channel_payloads(practice.link)

    refusals = await collect_refusals(runtime, await connect_socket(practice.get_unrelated_account(role)), payloads)

    assert refusals == dict.fromkeys(payloads, "not_found")


@for_each_role
async def test_party_of_an_archived_link_is_refused(practice, runtime, connect_socket, role):
    socket, payloads = await connect_socket(practice.get_party(role)), build_channel_payloads(practice.link)
    await socket.join_channel(practice.link)
    await practice.link.update_fields(status="archived")

    refusals = await collect_refusals(runtime, socket, payloads)

    assert refusals == dict.fromkeys(payloads, "not_found")


@for_each_role
async def test_socket_that_outlives_its_auth_session_is_refused(practice, runtime, database_url, connect_socket, role):
    caller = practice.get_party(role)
    payloads = build_payloads(practice.link, caller)
    # A refused socket is closed, so each event needs its own.
    sockets = {event: await connect_socket(caller) for event in payloads}
    await execute_sql(database_url, "DELETE FROM auth_session WHERE id = $1", caller.auth_session_id)

    for event, payload in payloads.items():
        assert await collect_refusals(runtime, sockets[event], {event: payload}) == {event: "unauthorized"}


@for_each_role
async def test_send_and_read_receipt_are_audited(practice, database_url, connect_socket, role):
    caller = practice.get_party(role)
    socket = await connect_socket(caller)
    audit_log = await watch_audit_log(database_url)

    await collect_error_codes(socket, build_payloads(practice.link, caller))

    assert await audit_log.list_events() == [
        ("create", "success", caller.id, practice.link.id),
        ("update", "success", caller.id, practice.link.id),
    ]


async def test_repeated_send_audits_the_stored_message_that_it_returns(practice, database_url, connect_socket):
    socket, message_id = await connect_socket(practice.link.client), str(uuid4())
    await socket.send_message(practice.link, id=message_id)
    audit_log = await watch_audit_log(database_url)

    await socket.send_message(practice.link, id=message_id)

    assert await audit_log.list_events() == [("list", "success", practice.link.client.id, practice.link.id)]


@for_each_role
async def test_every_refused_event_is_audited_as_denied(practice, database_url, connect_socket, role):
    unrelated_account, payloads = practice.get_unrelated_account(role), build_channel_payloads(practice.link)
    socket = await connect_socket(unrelated_account)
    audit_log = await watch_audit_log(database_url)

    await collect_error_codes(socket, payloads)

    assert await audit_log.list_events() == [("access", "denied", unrelated_account.id, None)] * len(payloads)
