from urllib.parse import quote

import pytest

from tests.support.api import list_items, read_error, read_json
from tests.support.database import execute_sql
from tests.support.files import JPEG_CONTENT, PDF_CONTENT, PNG_CONTENT, list_stored_files, post_file, upload_file

MEGABYTE = 1024 * 1024
HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


async def test_upload_returns_the_shared_file(link):
    response = await post_file(link.client, link)

    shared_file = response.json()
    assert response.status_code == 201
    assert shared_file == {
        "id": shared_file["id"],
        "linkId": link.id,
        "uploaderRole": "client",
        "name": "plan.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 44,
        "storageKey": shared_file["storageKey"],
        "createdAt": "2027-01-13T15:00:00Z",
    }


@pytest.mark.parametrize(
    ("name", "content", "declared_type", "expected_type"),
    [
        ("photo.jpg", JPEG_CONTENT, "image/jpg", "image/jpeg"),
        ("screenshot.jpg", PNG_CONTENT, "image/jpeg", "image/png"),
        ("scan", b"\xef\xbb\xbf\r\n" + PDF_CONTENT, "application/octet-stream", "application/pdf"),
    ],
    ids=["JPEG declared as image/jpg", "PNG named .jpg", "PDF after a byte order mark"],
)
async def test_type_comes_from_the_content(link, name, content, declared_type, expected_type):
    shared_file = read_json(await post_file(link.practitioner, link, name, content, declared_type))

    assert shared_file["mimeType"] == expected_type


@pytest.mark.parametrize("content", [HEIC_CONTENT, b"<html>%PDF-1.7</html>", b""], ids=["HEIC", "HTML", "empty"])
async def test_other_content_is_refused_naming_the_allowed_types(link, content):
    response = await post_file(link.practitioner, link, "photo.jpg", content, "image/jpeg")

    assert read_error(response) == (415, "unsupported_file_type")
    assert "PDF, JPEG and PNG" in response.json()["message"]


async def test_file_of_exactly_20_megabytes_is_accepted(link):
    shared_file = await upload_file(link.practitioner, link, content=PDF_CONTENT.ljust(20 * MEGABYTE))

    assert shared_file["sizeBytes"] == 20_971_520


@pytest.mark.parametrize("size_bytes", [20 * MEGABYTE + 1, 25 * MEGABYTE])
async def test_larger_file_is_refused_with_the_limit(live_link, settings, size_bytes):
    response = await post_file(live_link.practitioner, live_link, content=PDF_CONTENT.ljust(size_bytes))

    assert read_error(response) == (413, "file_too_large")
    assert "20 MB" in response.json()["message"]
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("План 测试.pdf", "План 测试.pdf"),
        (quote("План 测试.pdf"), "План 测试.pdf"),
        ("Top 10%Best 100%.pdf", "Top 10%Best 100%.pdf"),
        ('My "plan"; v2.pdf', 'My "plan"; v2.pdf'),
        ("Re\u0301sume\u0301.pdf", "Résumé.pdf"),
        ("a%00b%0D%0A.pdf", "ab.pdf"),
    ],
    ids=["UTF-8", "percent-encoded", "literal percent signs", "quotes", "decomposed", "control characters"],
)
async def test_name_is_decoded(link, sent_name, expected_name):
    await upload_file(link.practitioner, link, sent_name)

    [shared_file] = await list_items(link.client, f"/links/{link.id}/files")

    assert shared_file["name"] == expected_name


async def test_overlong_name_is_refused_with_the_limit(link):
    response = await post_file(link.practitioner, link, "a" * 256)

    assert response.json()["fields"] == {"file": "expected a file name of 1 to 255 characters, got 256"}


@pytest.mark.parametrize(
    "request_options",
    [
        {"json": {"file": "text"}},
        {"files": {"photo": ("plan.pdf", PDF_CONTENT)}},
        {"content": b"--b\x00", "headers": {"Content-Type": "multipart/form-data; boundary=b"}},
        {"content": b"", "headers": {"Content-Type": "multipart/form-data"}},
    ],
    ids=["JSON", "another field", "invalid multipart", "no boundary"],
)
async def test_body_without_a_file_is_refused(link, request_options):
    response = await link.practitioner.post(f"/links/{link.id}/files", **request_options)

    assert read_error(response) == (422, "validation_failed")


async def test_other_form_fields_are_ignored(link):
    response = await link.practitioner.post(
        f"/links/{link.id}/files",
        data={"caption": "Before"},
        files=[("file", ("plan.pdf", PDF_CONTENT)), ("file", ("photo.jpg", JPEG_CONTENT))],
    )

    assert (response.json()["name"], response.json()["sizeBytes"]) == ("plan.pdf", 44)


async def test_content_is_stored_encrypted(link, settings):
    await upload_file(link.practitioner, link, "Safety plan.pdf")

    [stored_path] = list_stored_files(settings)

    assert b"Safety" not in stored_path.read_bytes()


async def test_name_is_stored_encrypted(link, database_url):
    await upload_file(link.practitioner, link, "Safety plan.pdf")

    [row] = await execute_sql(database_url, "SELECT name FROM shared_file")

    assert b"Safety" not in row["name"]
