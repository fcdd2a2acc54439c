"""Reads an upload from an HTTP request."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request
from starlette.requests import ClientDisconnect

from midweek.core.body_limits import disable_body_limits
from midweek.files.multipart import MalformedUploadError, MultipartFileReader
from midweek.files.upload import MAX_FILE_SIZE_BYTES, FileTooLargeError, Upload

MAX_FORM_OVERHEAD_BYTES = 64 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_FILE_SIZE_BYTES + MAX_FORM_OVERHEAD_BYTES
# A phone that loses its signal never closes its connection.
IDLE_TIMEOUT_SECONDS = 60


async def open_upload(request: Request) -> Upload:
    """Read the body up to the start of the file's content."""
    if int(request.headers.get("Content-Length", 0)) > MAX_UPLOAD_BODY_BYTES:
        raise FileTooLargeError
    disable_body_limits(request)
    reader = MultipartFileReader(request.headers.get("Content-Type"), _read_body(request))
    return Upload(await reader.read_file_name(), reader.read_content())


async def _read_body(request: Request) -> AsyncIterator[bytes]:
    chunks = request.stream()
    body_size_bytes = 0
    while body_size_bytes <= MAX_UPLOAD_BODY_BYTES:
        try:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                chunk = await anext(chunks, None)
        except (ClientDisconnect, TimeoutError):
            raise MalformedUploadError(f"the upload stopped after {body_size_bytes} bytes") from None
        if chunk is None:
            return
        body_size_bytes += len(chunk)
        yield chunk
    raise FileTooLargeError
