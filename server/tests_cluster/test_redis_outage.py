import signal

from tests.support.messaging import list_messages


async def test_send_succeeds_while_redis_is_down(chat, redis_process):
    await redis_process.kill()

    ack = await chat.client_socket.send_message(chat.link)

    assert await list_messages(chat.link.practitioner, chat.link) == [ack["message"]]


async def test_send_succeeds_while_redis_does_not_answer(chat, redis_process):
    redis_process.send_signal(signal.SIGSTOP)

    ack = await chat.client_socket.send_message(chat.link)

    assert await list_messages(chat.link.practitioner, chat.link) == [ack["message"]]


async def test_sockets_of_the_same_process_are_served_while_redis_is_down(chat, redis_process, connect_socket, servers):
    local_socket = await connect_socket(chat.link.practitioner, url=servers[1].url)
    await redis_process.kill()

    ack = await chat.client_socket.send_message(chat.link)

    assert await local_socket.list_payloads("message:new") == [ack["message"]]


async def test_delivery_resumes_after_redis_restarts(chat, redis_process):
    await redis_process.kill()
    await redis_process.start()
    await redis_process.wait_for_subscribers(2)

    ack = await chat.client_socket.send_message(chat.link)

    assert await chat.practitioner_socket.wait_for_payload("message:new") == ack["message"]
