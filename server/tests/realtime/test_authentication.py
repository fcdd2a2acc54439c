import pytest

from midweek.accounts.authentication import authenticate_access_token
from midweek.realtime import dispatcher
from tests.support.database import execute_sql
from tests.support.messaging import list_messages


@pytest.mark.parametrize("auth", [None, {"token": "not-a-token"}, {"token": 7}, "token"], ids=str)
async def test_handshake_without_a_valid_token_is_refused(connect_socket, auth):
    socket = await connect_socket(auth=auth)

    assert (socket.refusal["message"], socket.refusal["data"]["code"]) == ("unauthorized", "unauthorized")


async def test_handshake_with_an_expired_token_is_refused(connect_socket, practitioner, clock):
    access_token = practitioner.access_token
    clock.advance_time(minutes=10)

    socket = await connect_socket(auth={"token": access_token})

    assert socket.refusal["data"]["code"] == "unauthorized"


async def test_send_after_the_token_expired_is_refused_and_closes_the_socket(chat, clock):
    clock.advance_time(minutes=10)

    ack = await chat.client_socket.send_message(chat.link)

    await chat.client_socket.wait_for_disconnection()
    assert ack["error"]["code"] == "unauthorized"
    assert await list_messages(chat.link.client, chat.link) == []


async def test_idle_socket_is_closed_when_its_token_expires(connect_socket, practitioner, clock):
    access_token = practitioner.access_token
    clock.advance_time(minutes=10, milliseconds=-200)

    socket = await connect_socket(auth={"token": access_token})

    await socket.wait_for_disconnection()
    assert socket.refusal is None


async def test_socket_is_warned_a_minute_before_its_token_expires(connect_socket, practitioner, clock):
    access_token = practitioner.access_token
    clock.advance_time(minutes=9, milliseconds=-200)

    socket = await connect_socket(auth={"token": access_token})

    assert await socket.wait_for_payload("token:expiring") == {}


async def test_renewed_token_keeps_the_socket_usable(chat, clock):
    clock.advance_time(minutes=9)
    await chat.client_socket.call_event("token:renew", {"token": chat.link.client.access_token})
    clock.advance_time(minutes=9)

    ack = await chat.client_socket.send_message(chat.link)

    assert ack["message"]["sequence"] == 1


async def test_token_of_another_auth_session_does_not_renew(chat):
    ack = await chat.client_socket.call_event("token:renew", {"token": chat.link.practitioner.access_token})

    assert ack["error"]["code"] == "unauthorized"


async def test_remote_sign_out_closes_only_that_devices_socket(chat, connect_socket):
    other_device = await chat.link.practitioner.add_auth_session()
    other_socket = await connect_socket(other_device)

    await chat.link.practitioner.delete(f"/auth/sessions/{other_device.auth_session_id}")

    await other_socket.wait_for_disconnection()
    assert await chat.practitioner_socket.join_channel(chat.link) == {}


async def test_handshake_after_sign_out_is_refused(connect_socket, practitioner):
    await practitioner.post("/auth/logout")

    socket = await connect_socket(practitioner)

    assert socket.refusal["data"]["code"] == "unauthorized"


async def test_sign_out_during_the_handshake_refuses_it(connect_socket, live_link, monkeypatch):
    async def authenticate_then_sign_out(context, access_token):
        account = await authenticate_access_token(context, access_token)
        await live_link.practitioner.post("/auth/logout")
        return account

    monkeypatch.setattr(dispatcher, "authenticate_access_token", authenticate_then_sign_out)

    socket = await connect_socket(live_link.practitioner)

    assert socket.refusal["data"]["code"] == "unauthorized"


async def test_send_is_refused_even_if_the_revocation_event_never_arrived(chat, database_url):
    await execute_sql(database_url, "DELETE FROM auth_session WHERE id = $1", chat.link.client.auth_session_id)

    ack = await chat.client_socket.send_message(chat.link)

    assert ack["error"]["code"] == "unauthorized"
