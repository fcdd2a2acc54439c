from tests.support.files import upload_file
from tests.support.messaging import list_messages


async def test_attachment_needs_no_text(chat):
    shared_file = await upload_file(chat.link.practitioner, chat.link)

    await chat.practitioner_socket.send_message(chat.link, "", attachmentKey=shared_file["storageKey"])

    message = await chat.client_socket.wait_for_payload("message:new")
    assert message["attachment"] == {
        "id": shared_file["id"],
        "name": "plan.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 44,
    }


async def test_deleted_attachment_is_marked_as_removed(chat):
    shared_file = await upload_file(chat.link.client, chat.link)
    await chat.client_socket.send_message(chat.link, attachmentKey=shared_file["storageKey"])

    await chat.link.practitioner.delete(f"/files/{shared_file['id']}")

    [message] = await list_messages(chat.link.client, chat.link)
    assert (message["attachment"], message["isAttachmentRemoved"]) == (None, True)


async def test_attachment_of_another_link_is_refused(chat, create_link):
    shared_file = await upload_file(chat.link.practitioner, await create_link())

    ack = await chat.practitioner_socket.send_message(chat.link, attachmentKey=shared_file["storageKey"])

    assert ack["error"]["code"] == "attachment_not_found"


async def test_message_quotes_a_response(chat):
    response = await chat.link.submit_check_in(reflection="A long day at work.")

    ack = await chat.practitioner_socket.send_message(chat.link, responseId=response["id"])

    assert ack["message"]["quote"] == {
        "responseId": response["id"],
        "title": "Daily mood check-in",
        "entryDate": "2027-01-13",
        "excerpt": "A long day at work.",
    }


async def test_quote_of_a_response_that_asks_for_help_shows_the_request(chat):
    response = await chat.link.submit_check_in(reflection="A long day at work.", need_help="Can we talk?")

    ack = await chat.practitioner_socket.send_message(chat.link, responseId=response["id"])

    assert ack["message"]["quote"]["excerpt"] == "Can we talk?"


async def test_quote_of_another_links_response_is_refused(chat, create_link):
    response = await (await create_link()).submit_check_in()

    ack = await chat.practitioner_socket.send_message(chat.link, responseId=response["id"])

    assert ack["error"]["code"] == "quoted_response_not_found"
