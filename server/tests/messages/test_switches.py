from uuid import uuid4

import pytest

from tests.support.care import read_json
from tests.support.messaging import list_messages


async def disable_for_practitioner(link):
    read_json(await link.practitioner.patch("/me", json={"messagingEnabled": False}))


async def disable_for_link(link):
    await link.update(messagingEnabled=False)


@pytest.mark.parametrize("disable_messaging", [disable_for_practitioner, disable_for_link])
async def test_either_switch_refuses_sends_from_both_sides(chat, disable_messaging):
    await disable_messaging(chat.link)

    acks = [await chat.practitioner_socket.send(chat.link), await chat.client_socket.send(chat.link)]

    assert [ack["error"]["code"] for ack in acks] == ["messaging_disabled", "messaging_disabled"]
    assert await list_messages(chat.link.practitioner, chat.link) == []


async def test_link_switch_leaves_other_links_open(chat, create_link):
    other_link = await create_link()
    await disable_for_link(chat.link)

    ack = await chat.practitioner_socket.send(other_link)

    assert ack["message"]["sequence"] == 1


async def test_history_stays_readable_while_messaging_is_off(chat):
    ack = await chat.client_socket.send(chat.link)

    await disable_for_practitioner(chat.link)

    assert await list_messages(chat.link.client, chat.link) == [ack["message"]]


async def test_retry_of_a_stored_message_succeeds_after_messaging_is_turned_off(chat):
    message_id = str(uuid4())
    first_ack = await chat.client_socket.send(chat.link, id=message_id)
    await disable_for_link(chat.link)

    assert await chat.client_socket.send(chat.link, id=message_id) == first_ack


async def test_typing_is_refused_while_messaging_is_off(chat):
    await disable_for_link(chat.link)

    ack = await chat.client_socket.call("typing", {"channelId": chat.link.channel_id})

    assert ack["error"]["code"] == "messaging_disabled"
