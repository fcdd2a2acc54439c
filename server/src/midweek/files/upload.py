"""Validates a file while its bytes are streamed."""

from collections.abc import AsyncIterable, AsyncIterator

from midweek.core.errors import RequestTooLargeError, UnsupportedFileTypeError, ValidationFailedError
from midweek.files.byte_reader import ByteReader
from midweek.files.content_type import SIGNATURE_SIZE_BYTES, MimeType, detect_mime_type
from midweek.files.encryption import SEGMENT_SIZE_BYTES

MAX_FILE_SIZE_MEGABYTES = 20
MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MEGABYTES * 1024 * 1024
MAX_FILE_NAME_LENGTH = 255


class FileTooLargeError(RequestTooLargeError):
    code = "file_too_large"

    def __init__(self) -> None:
        super().__init__(f"file exceeds the limit of {MAX_FILE_SIZE_MEGABYTES} MB ({MAX_FILE_SIZE_BYTES} bytes)")


class Upload:
    """An incoming file. `size_bytes` is final once `read_content` is exhausted."""

    def __init__(self, name: str, chunks: AsyncIterable[bytes]) -> None:
        if not 1 <= len(name) <= MAX_FILE_NAME_LENGTH:
            reason = f"expected a file name of 1 to {MAX_FILE_NAME_LENGTH} characters, got {len(name)}"
            raise ValidationFailedError({"file": reason})
        self.name = name
        self.size_bytes = 0
        self._reader = ByteReader(chunks)

    async def read_mime_type(self) -> MimeType:
        """Call before `read_content`, which still yields the whole file."""
        leading_bytes = await self._reader.peek(SIGNATURE_SIZE_BYTES)
        mime_type = detect_mime_type(leading_bytes)
        if mime_type is None:
            cause = "has content of another type" if leading_bytes else "is empty"
            raise UnsupportedFileTypeError(f"file {cause}; the allowed types are PDF, JPEG and PNG")
        return mime_type

    async def read_content(self) -> AsyncIterator[bytes]:
        while chunk := await self._reader.read(SEGMENT_SIZE_BYTES):
            self.size_bytes += len(chunk)
            if self.size_bytes > MAX_FILE_SIZE_BYTES:
                raise FileTooLargeError
            yield chunk
