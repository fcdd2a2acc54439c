"""Sockets against a real server on loopback."""

import asyncio
import socket
from dataclasses import dataclass, replace
from uuid import uuid4

import httpx
import pytest
import socketio
import uvicorn

from midweek.main import create_app
from midweek.serving import build_server_config
from tests.support.api import list_items
from tests.support.care import Link
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class Socket:
    """Records the events that it receives."""

    def __init__(self):
        self.events = []
        self.refusal = None
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", lambda refusal: setattr(self, "refusal", refusal))

    async def connect(self, server_url, auth):
        await self.client.connect(server_url, auth=auth, transports=["websocket"], wait=False)
        await wait_until(lambda: self.client.namespaces or self.refusal)

    async def call_event(self, event, payload):
        return await self.client.call(event, payload, timeout=WAIT_TIMEOUT_SECONDS)

    async def join_channel(self, link):
        return await self.call_event("channel:join", {"channelId": link.channel_id})

    async def send_message(self, link, text="Hello", **fields):
        """Return the acknowledgement of `message:send`."""
        payload = {"id": str(uuid4()), "channelId": link.channel_id, "text": text, **fields}
        return await self.call_event("message:send", payload)

    async def send_read_receipt(self, link, sequence):
        return await self.call_event("message:read", {"channelId": link.channel_id, "sequence": sequence})

    async def list_payloads(self, event):
        """Return the payloads of `event` so far, after a round trip behind which no earlier event can be pending."""
        await self.call_event("typing", None)
        return self._get_payloads(event)

    async def wait_for_payload(self, event):
        await wait_until(lambda: self._get_payloads(event))
        return self._get_payloads(event)[0]

    async def wait_for_disconnection(self):
        await wait_until(lambda: not self.client.connected)

    def _get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]


@dataclass(frozen=True)
class Chat:
    """A link whose two parties have joined its channel. Their HTTP requests go to the server of their sockets."""

    link: Link
    practitioner_socket: Socket
    client_socket: Socket


async def list_messages(actor, link, **params):
    return await list_items(actor, f"/channels/{link.channel_id}/messages", **params)


@pytest.fixture
def live_app(settings, services):
    return create_app(settings, services)


@pytest.fixture
async def server_url(live_app, settings):
    """Serves the whole application in the test's event loop, so that it shares the test's stand-ins."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        server = uvicorn.Server(build_server_config(live_app, settings, host, port))
        serving = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        yield f"http://{host}:{port}"
        server.should_exit = True
        await serving


@pytest.fixture
async def live_link(link, server_url):
    async with httpx.AsyncClient(base_url=server_url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as http_client:
        yield replace(
            link,
            practitioner=link.practitioner.use_http_client(http_client),
            client=link.client.use_http_client(http_client),
        )


@pytest.fixture
async def connect_socket(server_url):
    """Connect as `actor`, or with the handshake `auth`, to `url` or else to `server_url`."""
    sockets = []

    async def connect(actor=None, *, auth=None, url=server_url):
        new_socket = Socket()
        sockets.append(new_socket)
        await new_socket.connect(url, {"token": actor.access_token} if actor else auth)
        return new_socket

    yield connect
    for open_socket in sockets:
        await open_socket.client.disconnect()


@pytest.fixture
async def chat(live_link, connect_socket):
    chat = Chat(live_link, await connect_socket(live_link.practitioner), await connect_socket(live_link.client))
    await chat.practitioner_socket.join_channel(live_link)
    await chat.client_socket.join_channel(live_link)
    return chat
