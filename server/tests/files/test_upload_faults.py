import asyncio
import errno
import os

import pytest

from midweek.files import request_body
from tests.support.api import list_items, read_error
from tests.support.database import execute_sql
from tests.support.files import PDF_CONTENT, list_stored_files, post_file
from tests.support.waiting import wait_until

FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FORM_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="plan.pdf"\r\n\r\n'
FORM_END = b"\r\n--boundary--\r\n"
FIRST_HALF = PDF_CONTENT.ljust(1024 * 1024)


@pytest.fixture
def list_rows_and_files(link, settings):
    async def list_all():
        return await list_items(link.practitioner, f"/links/{link.id}/files") + list_stored_files(settings)

    return list_all


async def post_form(link, body):
    return await link.client.post(f"/links/{link.id}/files", content=body, headers=FORM_HEADERS)


async def send_first_half():
    yield FORM_START + FIRST_HALF
    await asyncio.Event().wait()


async def test_failed_write_leaves_no_row_and_no_file(link, list_rows_and_files, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = await post_file(link.practitioner, link)

    assert read_error(response) == (500, "internal_error")
    assert await list_rows_and_files() == []


async def test_failed_insert_leaves_no_file(link, list_rows_and_files, database_url):
    await execute_sql(database_url, "ALTER TABLE shared_file ADD CHECK (size_bytes < 0)")

    response = await post_file(link.practitioner, link)

    assert read_error(response) == (500, "internal_error")
    assert await list_rows_and_files() == []


async def test_connection_cut_halfway_leaves_no_row_and_no_file(live_link, list_rows_and_files, settings):
    upload = asyncio.create_task(post_form(live_link, send_first_half()))
    await wait_until(lambda: list_stored_files(settings))

    upload.cancel()

    await wait_until(lambda: not list_stored_files(settings))
    assert await list_rows_and_files() == []


async def test_idle_upload_times_out_and_leaves_no_row_and_no_file(link, list_rows_and_files, monkeypatch):
    monkeypatch.setattr(request_body, "IDLE_TIMEOUT_SECONDS", 0.01)

    response = await post_form(link, send_first_half())

    assert response.json()["fields"] == {"file": "the upload stopped after 1048656 bytes"}
    assert await list_rows_and_files() == []


async def test_body_without_its_closing_boundary_leaves_no_row_and_no_file(link, list_rows_and_files):
    response = await post_form(link, FORM_START + FIRST_HALF)

    assert read_error(response) == (422, "validation_failed")
    assert await list_rows_and_files() == []


async def test_link_archived_during_the_upload_leaves_no_file(link, settings):
    async def archive_halfway():
        yield FORM_START + FIRST_HALF
        await link.update_fields(status="archived")
        yield FORM_END

    response = await post_form(link, archive_halfway())

    assert read_error(response) == (404, "not_found")
    assert list_stored_files(settings) == []


async def test_unbounded_body_without_a_length_is_refused(link, list_rows_and_files):
    async def send_unbounded_body():
        yield FORM_START
        while True:
            yield FIRST_HALF

    response = await post_form(link, send_unbounded_body())

    assert read_error(response) == (413, "file_too_large")
    assert await list_rows_and_files() == []


async def test_no_database_connection_is_held_while_bytes_arrive(link, runtime):
    connection_counts = []

    async def count_connections_per_chunk():
        for chunk in (FORM_START, FIRST_HALF, FORM_END):
            connection_counts.append(runtime.engine.pool.checkedout())
            yield chunk

    response = await post_form(link, count_connections_per_chunk())

    assert (response.status_code, connection_counts) == (201, [0, 0, 0])
