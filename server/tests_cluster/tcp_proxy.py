"""A loopback proxy whose connections can be dropped while both ends keep running."""

import asyncio
from contextlib import suppress

from tests_cluster.processes import HOST

CHUNK_BYTES = 65_536


class TcpProxy:
    def __init__(self, target_port):
        self._target_port = target_port
        self._writers = set()
        self._server = None
        self.url = None

    async def start(self):
        self._server = await asyncio.start_server(self._relay_connection, HOST, 0)
        self.url = f"http://{HOST}:{self._server.sockets[0].getsockname()[1]}"

    def stop(self):
        self._server.close()
        self.drop_connections()

    def drop_connections(self):
        for writer in self._writers:
            writer.transport.abort()

    async def _relay_connection(self, client_reader, client_writer):
        try:
            server_reader, server_writer = await asyncio.open_connection(HOST, self._target_port)
        except ConnectionError:
            client_writer.transport.abort()
            return
        await asyncio.gather(
            self._copy_stream(client_reader, server_writer), self._copy_stream(server_reader, client_writer)
        )

    async def _copy_stream(self, reader, writer):
        self._writers.add(writer)
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                writer.write(chunk)
                await writer.drain()
        self._writers.remove(writer)
        writer.close()
