import asyncio

import pytest

from midweek.core.protocols import Push
from midweek.notifications import push as push_module
from tests.support.accounts import register_push_token
from tests.support.api import list_items, read_json
from tests.support.care import post_client_invitation
from tests.support.messaging import list_messages


@pytest.fixture(autouse=True)
async def registered_device(link):
    await register_push_token(link.practitioner)


def list_titles(push_sender):
    return [push.title for _, push in push_sender.pushes]


async def set_toggles(practitioner, **toggles):
    read_json(await practitioner.patch("/me", json=toggles))


async def test_message_push_holds_only_a_fixed_title_and_ids(chat, push_sender):
    ack = await chat.client_socket.send_message(chat.link, "I could not sleep")

    [notification] = await list_items(chat.link.practitioner, "/notifications")
    data = {
        "notificationId": notification["id"],
        "kind": "message",
        "refId": ack["message"]["id"],
        "linkId": chat.link.id,
    }
    assert push_sender.pushes == [("push-token", Push("New message", data))]


async def test_message_toggle_stops_the_push_but_not_the_list(chat, push_sender):
    await set_toggles(chat.link.practitioner, notifyOnMessage=False)

    await chat.client_socket.send_message(chat.link)

    assert push_sender.pushes == []
    assert len(await list_items(chat.link.practitioner, "/notifications")) == 1


@pytest.mark.parametrize(
    ("notify_on_completion", "notify_on_help_request", "need_help", "expected_titles"),
    [
        (True, False, None, ["Activity completed"]),
        (False, True, None, []),
        (False, True, "Can we talk?", ["Activity completed"]),
        (True, True, "Can we talk?", ["Activity completed"]),
        (True, False, "Can we talk?", ["Activity completed"]),
        (False, False, "Can we talk?", []),
    ],
)
async def test_completion_and_help_request_toggles(
    link, push_sender, notify_on_completion, notify_on_help_request, need_help, expected_titles
):
    await set_toggles(
        link.practitioner, notifyOnCompletion=notify_on_completion, notifyOnHelpRequest=notify_on_help_request
    )

    await link.submit_check_in(need_help=need_help)

    assert list_titles(push_sender) == expected_titles


async def test_invitation_is_pushed(practitioner, create_client, push_sender):
    new_client = await create_client()

    await post_client_invitation(new_client, practitioner.email)

    assert list_titles(push_sender) == ["New invitation"]


async def test_signed_out_device_gets_no_push(chat, push_sender):
    await chat.link.practitioner.post("/auth/logout")

    await chat.client_socket.send_message(chat.link)

    assert push_sender.pushes == []


async def test_device_whose_auth_session_expired_gets_no_push(link, connect_socket, push_sender, clock):
    clock.advance_time(days=15)

    ack = await (await connect_socket(link.client)).send_message(link)

    assert (ack["message"]["sequence"], push_sender.pushes) == (1, [])


async def raise_connection_error(_push_token, _push):
    raise ConnectionError


async def block_indefinitely(_push_token, _push):
    await asyncio.Event().wait()


@pytest.mark.parametrize("send_push", [raise_connection_error, block_indefinitely])
async def test_failing_push_sender_does_not_fail_a_send(chat, push_sender, monkeypatch, send_push):
    monkeypatch.setattr(push_module, "PUSH_TIMEOUT_SECONDS", 0.01)
    push_sender.send_push = send_push

    ack = await chat.client_socket.send_message(chat.link)

    assert await list_messages(chat.link.practitioner, chat.link) == [ack["message"]]
