"""The faults that test_faults.py injects. Each acts only on the test's own processes and database."""

import asyncio
import signal
from collections.abc import Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass

import asyncpg

from tests.support.database import execute_sql
from tests.support.waiting import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS
from tests_cluster.processes import RedisProcess, ServerProcess
from tests_cluster.tcp_proxy import TcpProxy

SERVER_CONNECTIONS = "pg_stat_activity WHERE datname = current_database() AND application_name = 'midweek'"


@dataclass(frozen=True)
class Deployment:
    server: ServerProcess
    proxy: TcpProxy
    redis_process: RedisProcess
    database_url: str


@dataclass(frozen=True)
class Fault:
    name: str
    inject: Callable[[Deployment], AbstractAsyncContextManager[None]]
    """The fault lasts until the block ends."""
    expected_outcome: str
    """The outcome of an attempt that the fault hits: "queued" for a repeat, or "sent" if it does not depend on it."""


@asynccontextmanager
async def kill_server(deployment):
    await deployment.server.kill()
    yield
    await deployment.server.start()


@asynccontextmanager
async def drop_sockets(deployment):
    deployment.proxy.drop_connections()
    yield


@asynccontextmanager
async def terminate_database_connections(deployment):
    await execute_sql(deployment.database_url, f"SELECT pg_terminate_backend(pid) FROM {SERVER_CONNECTIONS}")
    yield


@asynccontextmanager
async def kill_redis(deployment):
    await deployment.redis_process.kill()
    yield
    await deployment.redis_process.start()


@asynccontextmanager
async def suspend_redis(deployment):
    deployment.redis_process.send_signal(signal.SIGSTOP)
    yield
    deployment.redis_process.send_signal(signal.SIGCONT)


FAULTS = [
    Fault("SIGKILL to the server", kill_server, expected_outcome="queued"),
    Fault("Sockets dropped", drop_sockets, expected_outcome="queued"),
    Fault("Database connections terminated", terminate_database_connections, expected_outcome="queued"),
    Fault("SIGKILL to Redis", kill_redis, expected_outcome="sent"),
    Fault("SIGSTOP to Redis", suspend_redis, expected_outcome="sent"),
]


@asynccontextmanager
async def block_writes(database_url):
    """Make every write wait inside PostgreSQL until the block ends, by locking the audit log that each one extends."""
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute("BEGIN; LOCK TABLE audit_event")
        yield
    finally:
        await connection.close()


async def wait_for_blocked_write(database_url):
    statement = f"SELECT pid FROM {SERVER_CONNECTIONS} AND wait_event = 'relation'"
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await execute_sql(database_url, statement):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
