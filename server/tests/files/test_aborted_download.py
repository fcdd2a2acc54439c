import asyncio

import httpx
import psutil
import pytest

from tests.support.files import PDF_CONTENT, upload_file


def count_open_files(settings):
    directory = str(settings.file_storage_directory.resolve())
    return sum(open_file.path.startswith(directory) for open_file in psutil.Process().open_files())


class AbortingConnection:
    """An ASGI connection whose peer disconnects at the first chunk that is sent while a stored file is open."""

    def __init__(self, settings, is_send_blocked):
        self._settings = settings
        self._is_send_blocked = is_send_blocked
        self.disconnection = asyncio.Event()
        self.is_response_complete = False

    async def receive(self):
        await self.disconnection.wait()
        return {"type": "http.disconnect"}

    async def send(self, message):
        self.is_response_complete = message.get("more_body") is False
        if count_open_files(self._settings) > 0:
            self.disconnection.set()
        if self.disconnection.is_set() and self._is_send_blocked:
            await asyncio.Event().wait()


@pytest.mark.parametrize("is_send_blocked", [True, False], ids=["during a send", "during a read"])
@pytest.mark.parametrize("path", ["/files/{id}", "/links/{linkId}/export"])
async def test_aborted_response_closes_its_file(app, link, settings, path, is_send_blocked):
    shared_file = await upload_file(link.practitioner, link, content=PDF_CONTENT.ljust(4 * 1024 * 1024))
    headers = httpx.Headers(link.practitioner.headers | await link.practitioner.get_reauthentication_headers())
    scope = {
        "type": "http",
        "method": "GET",
        "path": path.format_map(shared_file),
        "query_string": b"",
        "headers": [(name.lower(), value) for name, value in headers.raw],
    }
    connection = AbortingConnection(settings, is_send_blocked)

    await app(scope, connection.receive, connection.send)

    assert (connection.disconnection.is_set(), connection.is_response_complete) == (True, False)
    assert count_open_files(settings) == 0
