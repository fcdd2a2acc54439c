import asyncio

import pytest

from tests.support.database import execute_sql


async def exhaust_rate_limit(socket):
    return await asyncio.gather(*(socket.call_event("typing", None) for _ in range(1000)))


async def test_typing_reaches_only_the_other_sockets(chat):
    await chat.client_socket.call_event("typing", {"channelId": chat.link.channel_id})

    assert await chat.practitioner_socket.list_payloads("typing") == [
        {"channelId": chat.link.channel_id, "linkId": chat.link.id, "senderId": str(chat.link.client.id)}
    ]
    assert await chat.client_socket.list_payloads("typing") == []


@pytest.mark.parametrize("payload", [None, "text", [], {}, {"channelId": "7"}, b"bytes", (1, 2)], ids=ascii)
async def test_malformed_payload_is_acknowledged_with_an_error(connect_socket, client, payload):
    socket = await connect_socket(client)

    ack = await socket.call_event("message:send", payload)

    assert ack["error"]["code"] == "validation_failed"


async def test_server_failure_is_acknowledged_as_an_internal_error(chat, database_url):
    await execute_sql(database_url, "ALTER TABLE message ADD CHECK (sequence < 0)")

    ack = await chat.client_socket.send_message(chat.link, "I could not sleep")

    assert ack == {"error": {"code": "internal_error", "message": "internal server error"}}


async def test_server_failure_is_logged_without_the_text(chat, database_url, caplog):
    await execute_sql(database_url, "ALTER TABLE message ADD CHECK (sequence < 0)")

    await chat.client_socket.send_message(chat.link, "I could not sleep")

    assert "SQLSTATE 23514" in caplog.text
    assert "could not sleep" not in caplog.text


async def test_event_past_the_rate_limit_is_refused_with_a_retry_delay(connect_socket, client):
    socket = await connect_socket(client)
    earlier_acks = await exhaust_rate_limit(socket)

    ack = await socket.call_event("typing", None)

    assert earlier_acks[-1]["error"]["code"] == "validation_failed"
    assert ack["error"] == {
        "code": "rate_limited",
        "message": "socket exceeded the limit of 1000 events in 10 seconds",
        "retryAfterSeconds": 10,
    }


async def test_rate_limit_resets_after_its_window(chat, clock):
    await exhaust_rate_limit(chat.client_socket)
    clock.advance_time(seconds=10)

    assert await chat.client_socket.join_channel(chat.link) == {}
