from uuid import uuid4

import pytest

from tests.support.api import read_json
from tests.support.messaging import list_messages


async def disable_practitioner_messaging(link):
    read_json(await link.practitioner.patch("/me", json={"messagingEnabled": False}))


async def disable_link_messaging(link):
    await link.update_fields(messagingEnabled=False)


@pytest.mark.parametrize("disable_messaging", [disable_practitioner_messaging, disable_link_messaging])
async def test_either_switch_refuses_sends_from_both_parties(chat, disable_messaging):
    await disable_messaging(chat.link)

    acks = [await chat.practitioner_socket.send_message(chat.link), await chat.client_socket.send_message(chat.link)]

    assert [ack["error"]["code"] for ack in acks] == ["messaging_disabled", "messaging_disabled"]
    assert await list_messages(chat.link.practitioner, chat.link) == []


async def test_link_switch_leaves_other_links_open(chat, create_link):
    other_link = await create_link()
    await disable_link_messaging(chat.link)

    ack = await chat.practitioner_socket.send_message(other_link)

    assert ack["message"]["sequence"] == 1


async def test_history_stays_readable_while_messaging_is_off(chat):
    ack = await chat.client_socket.send_message(chat.link)

    await disable_practitioner_messaging(chat.link)

    assert await list_messages(chat.link.client, chat.link) == [ack["message"]]


async def test_retry_of_a_stored_message_succeeds_after_messaging_is_turned_off(chat):
    message_id = str(uuid4())
    first_ack = await chat.client_socket.send_message(chat.link, id=message_id)
    await disable_link_messaging(chat.link)

    assert await chat.client_socket.send_message(chat.link, id=message_id) == first_ack


async def test_typing_is_refused_while_messaging_is_off(chat):
    await disable_link_messaging(chat.link)

    ack = await chat.client_socket.call_event("typing", {"channelId": chat.link.channel_id})

    assert ack["error"]["code"] == "messaging_disabled"
