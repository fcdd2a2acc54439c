"""The accepted file types, recognized by content because names and declared types are often wrong."""

from enum import StrEnum

SIGNATURE_SIZE_BYTES = 1024


class MimeType(StrEnum):
    PDF = "application/pdf"
    JPEG = "image/jpeg"
    PNG = "image/png"


FILE_EXTENSIONS = {MimeType.PDF: (".pdf",), MimeType.JPEG: (".jpg", ".jpeg"), MimeType.PNG: (".png",)}

# Some scanners and mail gateways write a byte order mark or blank lines before the PDF header.
_PDF_HEADER_PADDING = b"\xef\xbb\xbf\x00\t\r\n "


def detect_mime_type(leading_bytes: bytes) -> MimeType | None:
    """Return the type whose signature starts `leading_bytes`, or None for any type that is not accepted."""
    if leading_bytes.startswith(b"\xff\xd8\xff"):
        return MimeType.JPEG
    if leading_bytes.startswith(b"\x89PNG\r\n\x1a\n"):
        return MimeType.PNG
    if leading_bytes.lstrip(_PDF_HEADER_PADDING).startswith(b"%PDF-"):
        return MimeType.PDF
    return None
