"""Shared files, uploaded through the API."""

from tests.support.api import read_json

PDF_CONTENT = b"%PDF-1.7\nSafety plan: call my sister.\n%%EOF\n"
JPEG_CONTENT = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00\x01\xff\xd9"
PNG_CONTENT = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"


async def post_file(actor, link, name="plan.pdf", content=PDF_CONTENT, declared_type="application/pdf"):
    return await actor.post(f"/links/{link.id}/files", files={"file": (name, content, declared_type)})


async def upload_file(actor, link, name="plan.pdf", content=PDF_CONTENT):
    return read_json(await post_file(actor, link, name, content))


def list_stored_files(settings):
    """Return every file in the storage directory, partial ones included."""
    return [path for path in settings.file_storage_directory.rglob("*") if path.is_file()]
