import asyncio
from uuid import uuid4

from tests.support.files import PDF_CONTENT, upload_file
from tests.support.messaging import list_messages


async def test_message_reaches_the_other_process(chat):
    ack = await chat.practitioner_socket.send_message(chat.link)

    assert await chat.client_socket.wait_for_payload("message:new") == ack["message"]


async def test_read_receipt_reaches_the_other_process(chat):
    await chat.client_socket.send_message(chat.link)

    await chat.practitioner_socket.send_read_receipt(chat.link, 1)

    receipt = await chat.client_socket.wait_for_payload("message:read")
    assert (receipt["sequence"], receipt["readerId"]) == (1, str(chat.link.practitioner.id))


async def test_notification_reaches_the_other_process(chat):
    response = await chat.link.submit_check_in()

    notification = await chat.practitioner_socket.wait_for_payload("notification:new")

    assert (notification["kind"], notification["refId"]) == ("completion", response["id"])


async def test_one_id_sent_to_both_processes_stores_one_message(chat, connect_socket, servers):
    sockets = [await connect_socket(chat.link.client, url=server.url) for server in servers * 5]
    message_id = str(uuid4())

    acks = await asyncio.gather(*(socket.send_message(chat.link, id=message_id) for socket in sockets))

    [message] = await list_messages(chat.link.client, chat.link)
    assert acks == [{"message": message}] * 10


async def test_file_uploaded_to_one_process_downloads_from_the_other(chat):
    shared_file = await upload_file(chat.link.practitioner, chat.link)

    response = await chat.link.client.get(f"/files/{shared_file['id']}")

    assert response.content == PDF_CONTENT


async def test_sign_out_closes_only_that_auth_sessions_socket_on_the_other_process(chat, connect_socket, servers):
    remote_socket = await connect_socket(chat.link.practitioner, url=servers[1].url)

    await chat.link.practitioner.post("/auth/logout")

    await remote_socket.wait_for_disconnection()
    assert await chat.client_socket.join_channel(chat.link) == {}


async def test_archiving_closes_the_room_on_the_other_process(chat, connect_socket, servers):
    remote_socket = await connect_socket(chat.link.practitioner, url=servers[1].url)
    await chat.link.update_fields(status="archived")
    await chat.link.update_fields(status="active")

    await chat.practitioner_socket.send_message(chat.link)

    await remote_socket.wait_for_payload("message:new")
    assert await chat.client_socket.list_payloads("message:new") == []


async def test_sign_in_throttle_counts_the_attempts_of_both_processes(practitioner, http_clients):
    credentials = {"email": practitioner.email, "password": "not the right password"}

    responses = [await http_client.post("/auth/login", json=credentials) for http_client in http_clients * 6]

    assert [response.status_code for response in responses] == [401] * 10 + [429] * 2
