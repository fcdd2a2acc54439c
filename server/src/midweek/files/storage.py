"""The `FileStorage` that keeps each file in a directory, which several server processes can share."""

import os
import re
import time
from collections.abc import AsyncGenerator, AsyncIterable
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from anyio import CapacityLimiter, to_thread

READ_SIZE_BYTES = 256 * 1024
# Uploads take turns, so one pass of the event loop parses and encrypts few chunks and socket events wait little.
MAX_CONCURRENT_CHUNK_WRITES = 2
# On a disk that PostgreSQL shares, a commit waits behind every file that is being flushed.
MAX_CONCURRENT_FLUSHES = 1
ABANDONED_WRITE_AGE_SECONDS = 60 * 60
KEY_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


class DirectoryFileStorage:
    """Stores opaque byte streams by key. A file is visible under its key only once it is complete and on disk."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._partial_directory = directory / ".partial"
        self._write_limiter = CapacityLimiter(MAX_CONCURRENT_CHUNK_WRITES)
        self._flush_limiter = CapacityLimiter(MAX_CONCURRENT_FLUSHES)
        self._directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._partial_directory.mkdir(mode=0o700, exist_ok=True)
        self._delete_abandoned_writes()

    async def write_file(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None:
        """Store `chunks` under `storage_key`, atomically. A failure leaves the directory unchanged."""
        path = self._get_path(storage_key)
        partial_path = self._partial_directory / uuid4().hex
        try:
            with await to_thread.run_sync(_create_private_file, partial_path) as partial_file:
                async for chunk in chunks:
                    await to_thread.run_sync(partial_file.write, chunk, limiter=self._write_limiter)
                await to_thread.run_sync(_move_durably, partial_file, partial_path, path, limiter=self._flush_limiter)
        finally:
            # Synchronous, because a cancelled task cannot await its cleanup.
            partial_path.unlink(missing_ok=True)

    async def read_file(self, storage_key: str) -> AsyncGenerator[bytes, None]:
        """Yield the bytes stored under `storage_key`. Raises `FileNotFoundError` for an unknown key."""
        with await to_thread.run_sync(_open_for_reading, self._get_path(storage_key)) as stored_file:
            while chunk := await to_thread.run_sync(stored_file.read, READ_SIZE_BYTES):
                yield chunk

    async def delete_file(self, storage_key: str) -> None:
        """Delete the file stored under `storage_key`, if there is one."""
        path = self._get_path(storage_key)
        await to_thread.run_sync(lambda: path.unlink(missing_ok=True))

    def _get_path(self, storage_key: str) -> Path:
        if not KEY_PATTERN.fullmatch(storage_key):
            raise ValueError(f"storage_key must match {KEY_PATTERN.pattern}, got {storage_key!r}")
        return self._directory / storage_key

    def _delete_abandoned_writes(self) -> None:
        """Delete the partial files of killed processes. Recent ones may belong to another running process."""
        cutoff_timestamp = time.time() - ABANDONED_WRITE_AGE_SECONDS
        for partial_path in self._partial_directory.iterdir():
            with suppress(FileNotFoundError):
                if partial_path.stat().st_mtime < cutoff_timestamp:
                    partial_path.unlink()


def _create_private_file(path: Path) -> BinaryIO:
    path.touch(mode=0o600, exist_ok=False)
    return path.open("wb")


def _open_for_reading(path: Path) -> BinaryIO:
    return path.open("rb")


def _move_durably(source_file: BinaryIO, source_path: Path, target_path: Path) -> None:
    """Flush the content and the new directory entry, so that a committed row never outlives its file."""
    source_file.flush()
    os.fsync(source_file.fileno())
    source_path.replace(target_path)
    directory_descriptor = os.open(target_path.parent, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)
