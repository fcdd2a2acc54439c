from collections.abc import AsyncGenerator
from contextlib import aclosing

from fastapi.responses import StreamingResponse
from starlette.types import Receive, Scope, Send

from midweek.files.names import build_content_disposition

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class DownloadResponse(StreamingResponse):
    """Closes `chunks` when the response ends. After an abort, Starlette would leave that to the garbage collector."""

    def __init__(
        self, chunks: AsyncGenerator[bytes, None], *, file_name: str, media_type: str, size_bytes: int | None = None
    ) -> None:
        super().__init__(chunks, media_type=media_type)
        self._chunks = chunks
        self.headers["Content-Disposition"] = build_content_disposition(file_name)
        if size_bytes is not None:
            self.headers["Content-Length"] = str(size_bytes)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with aclosing(self._chunks):
            await super().__call__(scope, receive, send)
