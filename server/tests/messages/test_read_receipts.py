import asyncio

from tests.support.messaging import list_messages


async def get_unread_count(link):
    return (await link.get_summary())["unreadMessageCount"]


async def test_unread_count_is_of_the_clients_messages(chat):
    await chat.client_socket.send_message(chat.link)
    await chat.practitioner_socket.send_message(chat.link)
    await chat.client_socket.send_message(chat.link)

    assert await get_unread_count(chat.link) == 2


async def test_receipt_is_relayed_with_the_reader(chat):
    await chat.client_socket.send_message(chat.link)
    await chat.client_socket.send_message(chat.link)

    await chat.practitioner_socket.send_read_receipt(chat.link, 1)

    assert await chat.client_socket.wait_for_payload("message:read") == {
        "channelId": chat.link.channel_id,
        "linkId": chat.link.id,
        "sequence": 1,
        "readerId": str(chat.link.practitioner.id),
        "unreadMessageCount": 1,
    }


async def test_history_shows_who_has_read_each_message(chat):
    await chat.practitioner_socket.send_message(chat.link)
    await chat.client_socket.send_message(chat.link)
    await chat.practitioner_socket.send_message(chat.link)

    await chat.client_socket.send_read_receipt(chat.link, 2)

    messages = await list_messages(chat.link.practitioner, chat.link)
    assert [message["readBy"] for message in messages] == [[str(chat.link.client.id)], [], []]


async def test_older_receipt_does_not_move_the_position_back(chat):
    await chat.client_socket.send_message(chat.link)
    await chat.client_socket.send_message(chat.link)
    await chat.practitioner_socket.send_read_receipt(chat.link, 2)

    await chat.practitioner_socket.send_read_receipt(chat.link, 1)

    assert await get_unread_count(chat.link) == 0


async def test_receipt_does_not_cover_future_messages(chat):
    await chat.client_socket.send_message(chat.link)
    await chat.practitioner_socket.send_read_receipt(chat.link, 99)

    await chat.client_socket.send_message(chat.link)

    messages = await list_messages(chat.link.client, chat.link)
    assert [message["readBy"] for message in messages] == [[str(chat.link.practitioner.id)], []]


async def test_receipt_for_a_channel_without_messages_is_accepted(chat):
    assert await chat.practitioner_socket.send_read_receipt(chat.link, 1) == {}


async def test_unread_count_stays_exact_under_concurrent_sends_and_receipts(chat):
    async def send_messages():
        return [await chat.client_socket.send_message(chat.link) for _ in range(30)]

    async def send_receipts():
        return [await chat.practitioner_socket.send_read_receipt(chat.link, 99) for _ in range(10)]

    send_acks, receipt_acks = await asyncio.gather(send_messages(), send_receipts())

    messages = await list_messages(chat.link.client, chat.link)
    assert [ack for ack in send_acks + receipt_acks if "error" in ack] == []
    assert await get_unread_count(chat.link) == sum(not message["readBy"] for message in messages)
