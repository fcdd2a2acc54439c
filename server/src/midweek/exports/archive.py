"""Streams a client's record as a ZIP, holding one segment of a shared file in memory at a time."""

from collections.abc import AsyncIterable, AsyncIterator
from stat import S_IFREG
from zoneinfo import ZoneInfo

from anyio import to_thread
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


async def create_archive(runtime: Runtime, record: ClientRecord) -> AsyncIterable[bytes]:
    """Render the documents and return the archive's bytes, whose iteration needs no database connection."""
    documents = await to_thread.run_sync(_render_documents, record)
    return async_stream_zip(_list_members(runtime, record, documents), chunk_size=CHUNK_SIZE_BYTES)


def _render_documents(record: ClientRecord) -> dict[str, bytes]:
    return {"record.html": render_record_html(record), "record.json": record.model_dump_json(indent=2).encode()}


async def _list_members(
    runtime: Runtime, record: ClientRecord, documents: dict[str, bytes]
) -> AsyncIterator[AsyncMemberFile]:
    # A ZIP's timestamps have no time zone, and are read as local time.
    time_zone = ZoneInfo(record.practitioner.time_zone)
    for path, content in documents.items():
        method = ZIP_AUTO(len(content), level=TEXT_COMPRESSION_LEVEL)
        yield path, record.exported_at.astimezone(time_zone), MEMBER_MODE, method, _yield_content(content)
    for exported_file in record.files:
        method = ZIP_AUTO(exported_file.size_bytes, level=FILE_COMPRESSION_LEVEL)
        chunks = read_file_content(runtime, exported_file.storage_key)
        yield exported_file.path, exported_file.created_at.astimezone(time_zone), MEMBER_MODE, method, chunks


async def _yield_content(content: bytes) -> AsyncIterator[bytes]:
    yield content
