from uuid import uuid4

import pytest

from tests.support.database import execute_sql
from tests.support.messaging import list_messages, upload_file


async def call_every_channel_event(socket, link):
    """Return the error code of each event."""
    acks = [
        await socket.join(link),
        await socket.send(link),
        await socket.read(link, 1),
        await socket.call("typing", {"channelId": link.channel_id}),
    ]
    return [ack["error"]["code"] for ack in acks]


@pytest.fixture(params=["practitioner", "client"])
async def stranger_socket(request, connect_socket, create_practitioner, create_client):
    create_stranger = create_practitioner if request.param == "practitioner" else create_client
    return await connect_socket(await create_stranger())


async def test_every_event_on_someone_elses_channel_is_refused(chat, stranger_socket):
    assert await call_every_channel_event(stranger_socket, chat.link) == ["not_found"] * 4
    assert await list_messages(chat.link.client, chat.link) == []


async def test_socket_receives_nothing_from_someone_elses_channel(chat, stranger_socket):
    await stranger_socket.join(chat.link)

    await chat.client_socket.send(chat.link)
    await chat.client_socket.call("typing", {"channelId": chat.link.channel_id})
    await chat.practitioner_socket.read(chat.link, 1)
    await upload_file(chat.link.client, chat.link)

    await stranger_socket.list_payloads("message:new")
    assert stranger_socket.events == []


async def test_refused_send_is_audited_as_denied_only(chat, stranger_socket, database_url):
    await stranger_socket.send(chat.link)

    rows = await execute_sql(
        database_url,
        "SELECT resource_id::text, outcome FROM audit_event WHERE resource_type IN ('channel', 'message')",
    )

    assert [tuple(row) for row in rows] == [(chat.link.channel_id, "denied")]


async def test_unknown_channel_is_refused(chat):
    ack = await chat.client_socket.call("channel:join", {"channelId": str(uuid4())})

    assert ack["error"]["code"] == "not_found"


async def test_every_event_on_an_archived_link_is_refused(chat):
    await chat.link.update(status="archived")

    assert await call_every_channel_event(chat.client_socket, chat.link) == ["not_found"] * 4
    assert await call_every_channel_event(chat.practitioner_socket, chat.link) == ["not_found"] * 4


async def test_archiving_removes_sockets_from_the_channels_room(chat):
    await chat.link.update(status="archived")
    await chat.link.update(status="active")

    await chat.practitioner_socket.send(chat.link)

    assert await chat.client_socket.list_payloads("message:new") == []
