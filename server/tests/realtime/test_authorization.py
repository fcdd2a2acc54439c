from uuid import uuid4

import pytest

from tests.support.database import execute_sql
from tests.support.files import upload_file
from tests.support.messaging import list_messages


async def call_every_channel_event(socket, link):
    """Return the error code of each event."""
    acks = [
        await socket.join_channel(link),
        await socket.send_message(link),
        await socket.send_read_receipt(link, 1),
        await socket.call_event("typing", {"channelId": link.channel_id}),
    ]
    return [ack["error"]["code"] for ack in acks]


@pytest.fixture(params=["practitioner", "client"])
async def unrelated_socket(request, connect_socket, create_practitioner, create_client):
    create_unrelated_account = create_practitioner if request.param == "practitioner" else create_client
    return await connect_socket(await create_unrelated_account())


async def test_every_event_on_someone_elses_channel_is_refused(chat, unrelated_socket):
    assert await call_every_channel_event(unrelated_socket, chat.link) == ["not_found"] * 4
    assert await list_messages(chat.link.client, chat.link) == []


async def test_socket_receives_nothing_from_someone_elses_channel(chat, unrelated_socket):
    await unrelated_socket.join_channel(chat.link)

    await chat.client_socket.send_message(chat.link)
    await chat.client_socket.call_event("typing", {"channelId": chat.link.channel_id})
    await chat.practitioner_socket.send_read_receipt(chat.link, 1)
    await upload_file(chat.link.client, chat.link)

    await unrelated_socket.list_payloads("message:new")
    assert unrelated_socket.events == []


async def test_refused_send_is_audited_as_denied_only(chat, unrelated_socket, database_url):
    await unrelated_socket.send_message(chat.link)

    rows = await execute_sql(
        database_url,
        "SELECT resource_id::text, outcome FROM audit_event WHERE resource_type IN ('channel', 'message')",
    )

    assert [tuple(row) for row in rows] == [(chat.link.channel_id, "denied")]


async def test_unknown_channel_is_refused(chat):
    ack = await chat.client_socket.call_event("channel:join", {"channelId": str(uuid4())})

    assert ack["error"]["code"] == "not_found"


async def test_every_event_on_an_archived_link_is_refused(chat):
    await chat.link.update_fields(status="archived")

    assert await call_every_channel_event(chat.client_socket, chat.link) == ["not_found"] * 4
    assert await call_every_channel_event(chat.practitioner_socket, chat.link) == ["not_found"] * 4


async def test_archiving_removes_sockets_from_the_channels_room(chat):
    await chat.link.update_fields(status="archived")
    await chat.link.update_fields(status="active")

    await chat.practitioner_socket.send_message(chat.link)

    assert await chat.client_socket.list_payloads("message:new") == []
