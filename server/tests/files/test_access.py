import random

from tests.support.api import list_items, read_error
from tests.support.database import execute_sql
from tests.support.files import PDF_CONTENT, list_stored_files, upload_file


async def test_download_returns_the_uploaded_bytes(live_link):
    content = PDF_CONTENT + random.Random(0).randbytes(1_000_000)
    shared_file = await upload_file(live_link.practitioner, live_link, content=content)

    response = await live_link.client.get(f"/files/{shared_file['id']}")

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", content)


async def test_non_latin_name_survives_the_download(link):
    shared_file = await upload_file(link.practitioner, link, "План 测试.pdf")

    response = await link.client.get(f"/files/{shared_file['id']}")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''%D0%9F%D0%BB%D0%B0%D0%BD%20%E6%B5%8B%E8%AF%95.pdf"
    )


async def test_list_is_newest_first(link, clock):
    await upload_file(link.practitioner, link, "first.pdf")
    clock.advance_time(minutes=1)
    await upload_file(link.client, link, "second.pdf")

    shared_files = await list_items(link.practitioner, f"/links/{link.id}/files")

    assert [shared_file["name"] for shared_file in shared_files] == ["second.pdf", "first.pdf"]


async def test_deletion_removes_the_row_and_the_bytes(link, settings):
    shared_file = await upload_file(link.client, link)

    await link.practitioner.delete(f"/files/{shared_file['id']}")

    assert read_error(await link.client.get(f"/files/{shared_file['id']}")) == (404, "not_found")
    assert list_stored_files(settings) == []


async def test_client_deletes_their_own_upload(link):
    shared_file = await upload_file(link.client, link)

    response = await link.client.delete(f"/files/{shared_file['id']}")

    assert response.status_code == 204


async def test_client_cannot_delete_the_practitioners_upload(link):
    shared_file = await upload_file(link.practitioner, link)

    response = await link.client.delete(f"/files/{shared_file['id']}")

    assert read_error(response) == (403, "forbidden")


async def test_upload_and_deletion_are_emitted_to_the_channel(chat):
    shared_file = await upload_file(chat.link.practitioner, chat.link)

    await chat.link.practitioner.delete(f"/files/{shared_file['id']}")

    assert await chat.client_socket.list_payloads("file:changed") == [
        {"linkId": chat.link.id, "fileId": shared_file["id"], "isDeleted": False},
        {"linkId": chat.link.id, "fileId": shared_file["id"], "isDeleted": True},
    ]


async def test_every_access_is_audited(link, database_url):
    shared_file = await upload_file(link.practitioner, link)
    await link.practitioner.get(f"/links/{link.id}/files")
    await link.practitioner.get(f"/files/{shared_file['id']}")
    await link.practitioner.delete(f"/files/{shared_file['id']}")

    rows = await execute_sql(
        database_url, "SELECT action FROM audit_event WHERE resource_type = 'file' ORDER BY sequence"
    )

    assert [row["action"] for row in rows] == ["create", "list", "download", "delete"]
