"""Child processes that listen on loopback."""

import asyncio
import os
import socket
import subprocess

import redis.asyncio as redis

from tests.support.commands import COMMAND_PATH
from tests.support.waiting import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS, wait_until

HOST = "127.0.0.1"
SOCKETIO_CHANNEL = "socketio"
# Importing the server takes several seconds of CPU time, and many times that on a loaded machine.
START_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class ListeningProcess:
    """Can be killed and started again on the same port. Its standard error goes to pytest's capture."""

    def __init__(self, port, command, environment=None):
        self.port = port
        self._command = command
        self._environment = os.environ | (environment or {})
        self._process = None

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *self._command, env=self._environment, stdout=subprocess.DEVNULL
        )
        await wait_until(self._is_listening, START_TIMEOUT_SECONDS)

    async def kill(self):
        if self._process and self._process.returncode is None:
            self._process.kill()
            await self._process.wait()

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    def _is_listening(self):
        assert self._process.returncode is None, f"{self._command[0]} exited with code {self._process.returncode}"
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self.port)) == 0


class RedisProcess(ListeningProcess):
    def __init__(self):
        port = find_free_port()
        super().__init__(port, ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""])
        self.url = f"redis://{HOST}:{port}"

    async def wait_for_subscribers(self, subscriber_count):
        """A server process subscribes in the background, when its first socket connects and after an outage."""
        async with redis.from_url(self.url) as client, asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while (await client.pubsub_numsub(SOCKETIO_CHANNEL))[0][1] < subscriber_count:  # noqa: ASYNC110
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess(ListeningProcess):
    def __init__(self, environment):
        port = find_free_port()
        super().__init__(port, [COMMAND_PATH, "serve", "--host", HOST, "--port", str(port)], environment)
        self.url = f"http://{HOST}:{port}"
