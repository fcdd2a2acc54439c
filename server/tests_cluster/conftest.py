"""Two `midweek serve` processes that share one database, one file directory and a Redis of their own."""

import asyncio
from dataclasses import replace

import httpx
import pytest

from midweek.core.clock import SystemClock
from tests.support.messaging import Chat
from tests.support.waiting import WAIT_TIMEOUT_SECONDS
from tests_cluster.processes import RedisProcess, ServerProcess

pytest_plugins = ["tests.conftest"]


def pytest_addoption(parser):
    parser.addoption("--full-workload", action="store_true", help="run the fault test at its full size")
    parser.addoption("--fault-seed", type=int, default=1, help="seed of the fault test's items and fault schedule")


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
async def redis_process():
    process = RedisProcess()
    try:
        await process.start()
        yield process
    finally:
        await process.kill()


@pytest.fixture
async def servers(environment, redis_process):
    processes = [ServerProcess(environment | {"REDIS_URL": redis_process.url}) for _ in range(2)]
    try:
        await asyncio.gather(*(process.start() for process in processes))
        yield processes
    finally:
        for process in processes:
            await process.kill()


@pytest.fixture
def server_url(servers):
    return servers[0].url


@pytest.fixture
async def http_clients(servers):
    clients = [
        httpx.AsyncClient(base_url=server.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) for server in servers
    ]
    yield clients
    for client in clients:
        await client.aclose()


@pytest.fixture
async def chat(link, servers, http_clients, connect_socket, redis_process):
    """The practitioner uses the first process, and the client the second."""
    link = replace(
        link,
        practitioner=link.practitioner.use_http_client(http_clients[0]),
        client=link.client.use_http_client(http_clients[1]),
    )
    chat = Chat(
        link,
        practitioner_socket=await connect_socket(link.practitioner, url=servers[0].url),
        client_socket=await connect_socket(link.client, url=servers[1].url),
    )
    await chat.practitioner_socket.join_channel(link)
    await chat.client_socket.join_channel(link)
    await redis_process.wait_for_subscribers(2)
    return chat
