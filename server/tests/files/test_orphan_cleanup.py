import asyncio

import pytest

from midweek.cleanup import delete_expired_data
from tests.support.api import list_items, read_error
from tests.support.database import execute_sql
from tests.support.files import PDF_CONTENT, list_stored_files, post_file, upload_file


def run_after_write(file_storage, callback):
    write_file = file_storage.write_file

    async def write_then_call(storage_key, chunks):
        await write_file(storage_key, chunks)
        await callback()

    file_storage.write_file = write_then_call


@pytest.fixture
async def orphan_path(link, file_storage, settings):
    """The file of an upload that stopped after its rename and, as after a kill, ran no error handler."""

    async def cancel_request():
        raise asyncio.CancelledError

    run_after_write(file_storage, cancel_request)
    with pytest.raises(asyncio.CancelledError):
        await post_file(link.practitioner, link)
    (path,) = list_stored_files(settings)
    return path


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (24, False)])
async def test_file_without_a_row_is_deleted_after_a_day(orphan_path, runtime, clock, age_hours, is_kept):
    clock.advance_time(hours=age_hours)

    await delete_expired_data(runtime)

    assert orphan_path.exists() is is_kept


async def test_completed_upload_is_kept(link, runtime, clock):
    shared_file = await upload_file(link.practitioner, link)
    clock.advance_time(days=2)

    await delete_expired_data(runtime)

    assert (await link.practitioner.get(f"/files/{shared_file['id']}")).content == PDF_CONTENT


async def test_file_that_the_database_does_not_know_is_kept(link, runtime, clock, settings, database_url):
    await upload_file(link.practitioner, link)
    await execute_sql(database_url, "DELETE FROM shared_file")
    clock.advance_time(days=2)

    await delete_expired_data(runtime)

    assert len(list_stored_files(settings)) == 1


async def test_upload_that_expires_before_its_commit_is_refused(link, runtime, clock, file_storage):
    async def expire_upload():
        clock.advance_time(days=1)
        await delete_expired_data(runtime)

    run_after_write(file_storage, expire_upload)

    response = await post_file(link.practitioner, link)

    assert read_error(response) == (422, "validation_failed")
    assert await list_items(link.practitioner, f"/links/{link.id}/files") == []
