from tests.support.api import list_items, read_error, read_json
from tests.support.care import post_client_invitation


async def list_notifications(practitioner, kind):
    return [item for item in await list_items(practitioner, "/notifications") if item["kind"] == kind]


async def get_unread_count(practitioner):
    return read_json(await practitioner.get("/notifications"))["unreadCount"]


async def test_completion_names_the_client_and_refers_to_the_response(link):
    response = await link.submit_check_in()

    [notification] = await list_notifications(link.practitioner, "completion")

    assert (notification["displayName"], notification["linkId"], notification["refId"], notification["read"]) == (
        "Maya Okafor",
        link.id,
        response["id"],
        False,
    )


async def test_invitation_names_the_client_who_sent_it(practitioner, create_client):
    client = await create_client(display_name="Noor Haddad")
    await post_client_invitation(client, practitioner.email)

    [notification] = await list_notifications(practitioner, "invitation")

    assert (notification["displayName"], notification["linkId"]) == ("Noor Haddad", None)


async def test_unread_messages_of_one_client_collapse_into_one_row(chat):
    acks = [await chat.client_socket.send_message(chat.link) for _ in range(3)]

    [notification] = await list_notifications(chat.link.practitioner, "message")

    assert (notification["eventCount"], notification["refId"]) == (3, acks[-1]["message"]["id"])


async def test_messages_of_two_clients_get_a_row_each(chat, create_link, connect_socket, clock):
    other_link = await create_link("Daniel Reyes")
    await chat.client_socket.send_message(chat.link)
    clock.advance_time(minutes=1)
    await (await connect_socket(other_link.client)).send_message(other_link)

    notifications = await list_notifications(chat.link.practitioner, "message")

    assert [notification["displayName"] for notification in notifications] == ["Daniel Reyes", "Maya Okafor"]


async def test_practitioners_own_message_does_not_notify(chat):
    await chat.practitioner_socket.send_message(chat.link)

    assert await list_notifications(chat.link.practitioner, "message") == []


async def test_message_after_the_thread_was_read_gets_a_new_row(chat, clock):
    await chat.client_socket.send_message(chat.link)
    await chat.practitioner_socket.send_read_receipt(chat.link, 1)
    clock.advance_time(minutes=1)

    await chat.client_socket.send_message(chat.link)

    notifications = await list_notifications(chat.link.practitioner, "message")
    assert [notification["read"] for notification in notifications] == [False, True]


async def test_partly_read_thread_stays_unread(chat):
    await chat.client_socket.send_message(chat.link)
    await chat.client_socket.send_message(chat.link)

    await chat.practitioner_socket.send_read_receipt(chat.link, 1)

    assert await get_unread_count(chat.link.practitioner) == 1


async def test_notification_is_emitted_to_the_practitioner_only(chat):
    ack = await chat.client_socket.send_message(chat.link)

    [notification] = await list_notifications(chat.link.practitioner, "message")
    assert await chat.practitioner_socket.list_payloads("notification:new") == [
        {"id": notification["id"], "kind": "message", "refId": ack["message"]["id"], "linkId": chat.link.id}
    ]
    assert await chat.client_socket.list_payloads("notification:new") == []


async def test_pages_continue_from_the_cursor(link, clock):
    response_ids = []
    for _ in range(3):
        clock.advance_time(minutes=1)
        response_ids.append((await link.submit_check_in())["id"])
    first_page = read_json(await link.practitioner.get("/notifications", params={"limit": 2}))

    second_items = await list_items(link.practitioner, "/notifications", limit=1, cursor=first_page["nextCursor"])

    assert [item["refId"] for item in first_page["items"] + second_items] == response_ids[::-1]


async def test_one_notification_is_marked_read(link):
    await link.submit_check_in()
    await link.submit_check_in()
    notification, _ = await list_notifications(link.practitioner, "completion")

    await link.practitioner.post(f"/notifications/{notification['id']}/read")

    assert await get_unread_count(link.practitioner) == 1


async def test_all_notifications_are_marked_read(link):
    await link.submit_check_in()
    await link.submit_check_in()

    await link.practitioner.post("/notifications/read-all")

    assert await get_unread_count(link.practitioner) == 0


async def test_another_practitioners_notification_cannot_be_marked_read(link, create_practitioner):
    await link.submit_check_in()
    [notification] = await list_notifications(link.practitioner, "completion")
    other_practitioner = await create_practitioner()

    response = await other_practitioner.post(f"/notifications/{notification['id']}/read")

    assert read_error(response) == (404, "not_found")


async def test_archived_client_leaves_the_list_and_the_count(link):
    await link.submit_check_in()

    await link.update_fields(status="archived")

    page = read_json(await link.practitioner.get("/notifications"))
    assert (page["items"], page["unreadCount"]) == ([], 0)
