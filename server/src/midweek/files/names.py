"""File names in multipart headers and in `Content-Disposition`."""

import re
import unicodedata
from contextlib import suppress
from urllib.parse import quote, unquote

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f]")


def decode_file_name(header_value: bytes) -> str:
    """Decode a multipart `filename`, which React Native percent-encodes and other HTTP clients send as UTF-8."""
    file_name = header_value.decode(errors="replace")
    # A name such as "Top 10%Best.pdf" holds a literal percent sign and is not valid percent-encoded UTF-8.
    with suppress(UnicodeDecodeError):
        file_name = unquote(file_name, errors="strict")
    # iOS reports names in decomposed form.
    return unicodedata.normalize("NFC", _CONTROL_CHARACTERS.sub("", file_name)).strip()


def build_content_disposition(file_name: str) -> str:
    """Return an RFC 6266 header value in which every character of `file_name` is inert."""
    return f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
