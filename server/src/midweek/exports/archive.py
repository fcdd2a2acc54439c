"""Streams a client's record as a ZIP, holding one segment of a shared file in memory at a time."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing
from stat import S_IFREG
from zoneinfo import ZoneInfo

from anyio import CancelScope, to_thread
from anyio.lowlevel import checkpoint
from stream_zip import ZIP_AUTO, AsyncMemberFile, async_stream_zip

from midweek.core.context import Runtime
from midweek.exports.rendering import render_record_html
from midweek.exports.schemas import ClientRecord
from midweek.files.service import read_file_content

CHUNK_SIZE_BYTES = 256 * 1024
MEMBER_MODE = S_IFREG | 0o600
TEXT_COMPRESSION_LEVEL = 6
# PDF, JPEG and PNG are compressed already.
FILE_COMPRESSION_LEVEL = 0


async def create_archive(runtime: Runtime, record: ClientRecord) -> AsyncGenerator[bytes, None]:
    """Render the documents and return the archive's bytes, whose iteration needs no database connection."""
    documents = await to_thread.run_sync(_render_documents, record)
    return _stream_archive(_yield_members(runtime, record, documents))


async def _stream_archive(members: AsyncGenerator[AsyncMemberFile, None]) -> AsyncGenerator[bytes, None]:
    chunks = aiter(async_stream_zip(members, chunk_size=CHUNK_SIZE_BYTES))
    async with aclosing(members):
        while chunk := await _read_chunk(chunks):
            yield chunk


async def _read_chunk(chunks: AsyncIterator[bytes]) -> bytes | None:
    """Cancel only between reads: during one, stream_zip's thread iterates the members, so they cannot be closed."""
    await checkpoint()
    with CancelScope(shield=True):
        chunk = await anext(chunks, None)
    return chunk  # noqa: RET504 (mypy rejects a return inside the CancelScope)


def _render_documents(record: ClientRecord) -> dict[str, bytes]:
    return {"record.html": render_record_html(record), "record.json": record.model_dump_json(indent=2).encode()}


async def _yield_members(
    runtime: Runtime, record: ClientRecord, documents: dict[str, bytes]
) -> AsyncGenerator[AsyncMemberFile, None]:
    # A ZIP's timestamps have no time zone, and are read as local time.
    time_zone = ZoneInfo(record.practitioner.time_zone)
    for path, content in documents.items():
        method = ZIP_AUTO(len(content), level=TEXT_COMPRESSION_LEVEL)
        yield path, record.exported_at.astimezone(time_zone), MEMBER_MODE, method, _yield_content(content)
    for exported_file in record.files:
        method = ZIP_AUTO(exported_file.size_bytes, level=FILE_COMPRESSION_LEVEL)
        async with aclosing(read_file_content(runtime, exported_file.storage_key)) as chunks:
            yield exported_file.path, exported_file.created_at.astimezone(time_zone), MEMBER_MODE, method, chunks


async def _yield_content(content: bytes) -> AsyncIterator[bytes]:
    yield content
