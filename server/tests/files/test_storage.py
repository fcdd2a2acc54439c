import os

import pytest

from midweek.files.storage import DirectoryFileStorage


async def yield_chunks(*chunks):
    for chunk in chunks:
        if isinstance(chunk, Exception):
            raise chunk
        yield chunk


async def test_failed_replacement_keeps_the_earlier_content(tmp_path):
    storage = DirectoryFileStorage(tmp_path)
    await storage.write_file("key", yield_chunks(b"earlier"))

    with pytest.raises(ConnectionError):
        await storage.write_file("key", yield_chunks(b"later", ConnectionError()))

    assert [chunk async for chunk in storage.read_file("key")] == [b"earlier"]


async def test_file_is_readable_only_by_its_owner(tmp_path):
    await DirectoryFileStorage(tmp_path).write_file("key", yield_chunks(b"content"))

    assert (tmp_path / "key").stat().st_mode & 0o777 == 0o600


async def test_key_cannot_leave_the_directory(tmp_path):
    with pytest.raises(ValueError, match="storage_key must match"):
        await DirectoryFileStorage(tmp_path / "files").write_file("../key", yield_chunks(b"content"))


def test_start_deletes_only_abandoned_partial_files(tmp_path):
    partial_directory = tmp_path / ".partial"
    partial_directory.mkdir()
    (partial_directory / "in-progress").touch()
    (partial_directory / "abandoned").touch()
    os.utime(partial_directory / "abandoned", (0, 0))

    DirectoryFileStorage(tmp_path)

    assert [path.name for path in partial_directory.iterdir()] == ["in-progress"]
