import pytest

from tests.support.api import read_error, read_json
from tests.support.messaging import list_messages


@pytest.fixture
async def five_message_link(chat):
    for _ in range(5):
        await chat.client_socket.send_message(chat.link)
    return chat.link


@pytest.mark.parametrize(
    ("params", "expected_sequences", "expected_cursor"),
    [
        ({}, [1, 2, 3, 4, 5], None),
        ({"limit": 2}, [4, 5], "4"),
        ({"limit": 2, "before": 4}, [2, 3], "2"),
        ({"limit": 2, "cursor": 4}, [2, 3], "2"),
        ({"limit": 2, "before": 3}, [1, 2], None),
        ({"limit": 2, "before": 99}, [4, 5], "4"),
        ({"before": 0}, [], None),
        ({"limit": 2, "after": 0}, [1, 2], "2"),
        ({"limit": 2, "after": 0, "cursor": 2}, [3, 4], "4"),
        ({"limit": 2, "after": 3}, [4, 5], None),
        ({"after": 5}, [], None),
    ],
    ids=str,
)
async def test_page_is_the_requested_range_of_sequences(five_message_link, params, expected_sequences, expected_cursor):
    path = f"/channels/{five_message_link.channel_id}/messages"

    page = read_json(await five_message_link.practitioner.get(path, params=params))

    assert [message["sequence"] for message in page["items"]] == expected_sequences
    assert page["nextCursor"] == expected_cursor


async def test_channel_without_messages_has_an_empty_page(link):
    assert await list_messages(link.practitioner, link) == []


async def test_messages_sent_while_disconnected_follow_the_last_held_sequence(chat):
    await chat.client_socket.send_message(chat.link, "Seen live")
    await chat.practitioner_socket.client.disconnect()
    for text in ("One", "Two", "Three"):
        await chat.client_socket.send_message(chat.link, text)

    messages = await list_messages(chat.link.practitioner, chat.link, after=1)

    assert [message["text"] for message in messages] == ["One", "Two", "Three"]


@pytest.mark.parametrize(
    "params", [{"limit": 101}, {"before": 3, "after": 1}, {"after": -1}, {"after": 2**63}], ids=str
)
async def test_invalid_page_parameters_are_refused(link, params):
    response = await link.practitioner.get(f"/channels/{link.channel_id}/messages", params=params)

    assert read_error(response) == (422, "validation_failed")
