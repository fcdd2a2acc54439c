import asyncio
from uuid import uuid4

import pytest

from tests.support.accounts import register_push_token
from tests.support.api import list_items
from tests.support.database import execute_sql, record_statements
from tests.support.files import upload_file
from tests.support.messaging import list_messages


async def test_send_is_acknowledged_with_the_message(chat):
    message_id = str(uuid4())

    ack = await chat.practitioner_socket.send_message(chat.link, "How was Tuesday?", id=message_id)

    assert ack["message"] == {
        "id": message_id,
        "channelId": chat.link.channel_id,
        "linkId": chat.link.id,
        "sequence": 1,
        "senderId": str(chat.link.practitioner.id),
        "senderRole": "practitioner",
        "text": "How was Tuesday?",
        "attachmentKey": None,
        "attachment": None,
        "isAttachmentRemoved": False,
        "responseId": None,
        "quote": None,
        "readBy": [],
        "createdAt": "2027-01-13T15:00:00Z",
    }


async def test_acknowledged_message_is_in_the_history(chat):
    ack = await chat.client_socket.send_message(chat.link)

    assert await list_messages(chat.link.practitioner, chat.link) == [ack["message"]]


async def test_both_parties_receive_a_message_once(chat):
    ack = await chat.practitioner_socket.send_message(chat.link)

    assert await chat.client_socket.list_payloads("message:new") == [ack["message"]]
    assert await chat.practitioner_socket.list_payloads("message:new") == [ack["message"]]


async def test_practitioner_receives_messages_without_joining(chat, connect_socket):
    idle_socket = await connect_socket(chat.link.practitioner)

    ack = await chat.client_socket.send_message(chat.link)

    assert await idle_socket.list_payloads("message:new") == [ack["message"]]


async def test_retry_after_a_lost_acknowledgement_gives_one_message_and_one_notification(
    chat, connect_socket, push_sender
):
    await register_push_token(chat.link.practitioner)
    message_id = str(uuid4())
    first_ack = await chat.client_socket.send_message(chat.link, id=message_id)
    new_socket = await connect_socket(chat.link.client)

    retry_ack = await new_socket.send_message(chat.link, id=message_id)

    notifications = await list_items(chat.link.practitioner, "/notifications")
    assert retry_ack == first_ack
    assert await chat.practitioner_socket.list_payloads("message:new") == [first_ack["message"]]
    assert [item["eventCount"] for item in notifications if item["kind"] == "message"] == [1]
    assert len(push_sender.pushes) == 1


@pytest.mark.parametrize("has_attachment", [False, True])
async def test_ten_concurrent_sends_with_one_id_store_one_message(chat, connect_socket, has_attachment):
    sockets = [await connect_socket(chat.link.client) for _ in range(10)]
    fields = {"id": str(uuid4())}
    if has_attachment:
        fields["attachmentKey"] = (await upload_file(chat.link.client, chat.link))["storageKey"]

    acks = await asyncio.gather(*(socket.send_message(chat.link, **fields) for socket in sockets))

    [message] = await list_messages(chat.link.client, chat.link)
    assert acks == [{"message": message}] * 10
    assert await chat.practitioner_socket.list_payloads("message:new") == [message]


async def test_concurrent_sends_and_retries_leave_no_gap_in_the_sequence(chat, connect_socket):
    sockets = [await connect_socket(actor) for actor in [chat.link.client, chat.link.practitioner] * 3]

    async def send_each_twice(socket):
        for message_id in [str(uuid4()) for _ in range(5)] * 2:
            await socket.send_message(chat.link, id=message_id)

    await asyncio.gather(*map(send_each_twice, sockets))

    messages = await list_messages(chat.link.client, chat.link)
    assert [message["sequence"] for message in messages] == list(range(1, 31))


async def test_unacknowledged_sends_of_one_socket_keep_their_order(chat):
    texts = [str(number) for number in range(20)]

    await asyncio.gather(*(chat.client_socket.send_message(chat.link, text) for text in texts))

    assert [message["text"] for message in await list_messages(chat.link.client, chat.link)] == texts


async def test_message_id_is_scoped_to_its_sender(chat):
    message_id = str(uuid4())
    await chat.client_socket.send_message(chat.link, "From the client", id=message_id)

    ack = await chat.practitioner_socket.send_message(chat.link, "From the practitioner", id=message_id)

    assert (ack["message"]["sequence"], ack["message"]["text"]) == (2, "From the practitioner")


async def test_message_id_used_in_another_channel_is_refused(chat, create_link):
    message_id = str(uuid4())
    await chat.practitioner_socket.send_message(chat.link, id=message_id)

    ack = await chat.practitioner_socket.send_message(await create_link(), id=message_id)

    assert ack["error"]["code"] == "conflict"


async def test_4000_emoji_are_delivered(chat):
    await chat.client_socket.send_message(chat.link, "😀" * 4000)

    assert (await chat.practitioner_socket.wait_for_payload("message:new"))["text"] == "😀" * 4000


async def test_4001_characters_are_refused_with_the_limit(chat):
    ack = await chat.client_socket.send_message(chat.link, "a" * 4001)

    assert ack["error"]["code"] == "validation_failed"
    assert ack["error"]["message"] == "text: String should have at most 4000 characters (got str of length 4001)"


@pytest.mark.parametrize("text", ["", " \n", "a\x00b", "\ud83d", None, 7], ids=ascii)
async def test_invalid_text_is_refused(chat, text):
    ack = await chat.client_socket.send_message(chat.link, text)

    assert (ack["error"]["code"], list(ack["error"]["fields"])) == ("validation_failed", ["text"])


async def test_text_is_stored_encrypted(chat, database_url):
    await chat.client_socket.send_message(chat.link, "I could not sleep")

    [row] = await execute_sql(database_url, "SELECT text FROM message")

    assert b"sleep" not in row["text"]


async def test_send_is_audited(chat, database_url):
    ack = await chat.client_socket.send_message(chat.link)

    rows = await execute_sql(
        database_url,
        "SELECT actor_id::text, action, resource_id::text, link_id::text, ip_address FROM audit_event"
        " WHERE resource_type = 'message'",
    )

    assert [tuple(row) for row in rows] == [
        (str(chat.link.client.id), "create", ack["message"]["id"], chat.link.id, "127.0.0.1")
    ]


async def test_text_message_needs_no_query_besides_its_insert(chat, live_app):
    # The insert runs directly on the driver, so it is not among the recorded statements.
    with record_statements(live_app.state.runtime) as statements:
        ack = await chat.client_socket.send_message(chat.link)

    assert (ack["message"]["sequence"], statements) == (1, [])
