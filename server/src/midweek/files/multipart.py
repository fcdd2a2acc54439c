"""Streams one file out of a multipart body. Starlette's form parser would spool the plaintext to disk."""

from collections.abc import AsyncIterable, AsyncIterator

from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from midweek.core.errors import ValidationFailedError
from midweek.files.names import decode_file_name

FILE_FIELD_NAME = "file"


class MalformedUploadError(ValidationFailedError):
    """The body is not a complete multipart form with a file in the field `FILE_FIELD_NAME`."""

    def __init__(self, reason: str) -> None:
        super().__init__({FILE_FIELD_NAME: reason})


class MultipartFileReader:
    """Reads the first file of the field `FILE_FIELD_NAME` and discards the parts before it."""

    def __init__(self, content_type: str | None, body_chunks: AsyncIterable[bytes]) -> None:
        self._body_chunks = aiter(body_chunks)
        self._header_name = bytearray()
        self._header_value = bytearray()
        self._disposition_options: dict[bytes, bytes] = {}
        self._file_name: str | None = None
        self._pending_chunks: list[bytes] = []
        self._is_file_complete = False
        self._parser = self._create_parser(content_type)

    async def read_file_name(self) -> str:
        """Consume the body up to the end of the file's headers."""
        while self._file_name is None:
            await self._parse_next_chunk()
        return self._file_name

    async def read_content(self) -> AsyncIterator[bytes]:
        """Yield the file's bytes. Raises `MalformedUploadError` if the body ends before the file does."""
        while self._pending_chunks or not self._is_file_complete:
            if self._pending_chunks:
                chunks, self._pending_chunks = self._pending_chunks, []
                yield b"".join(chunks)
            else:
                await self._parse_next_chunk()

    def _create_parser(self, content_type: str | None) -> MultipartParser:
        media_type, options = parse_options_header(content_type)
        boundary = options.get(b"boundary")
        if media_type != b"multipart/form-data" or not boundary:
            raise MalformedUploadError("Content-Type must be multipart/form-data with a boundary")
        try:
            return MultipartParser(
                boundary,
                {
                    "on_header_field": lambda data, start, end: self._header_name.extend(data[start:end]),
                    "on_header_value": lambda data, start, end: self._header_value.extend(data[start:end]),
                    "on_header_end": self._handle_header_end,
                    "on_headers_finished": self._handle_headers_finished,
                    "on_part_data": self._handle_part_data,
                    "on_part_end": self._handle_part_end,
                },
            )
        except FormParserError as error:
            raise MalformedUploadError(f"Content-Type has an invalid boundary of length {len(boundary)}") from error

    async def _parse_next_chunk(self) -> None:
        chunk = await anext(self._body_chunks, None)
        if chunk is None:
            raise MalformedUploadError("the body ended without a complete file in this field")
        try:
            self._parser.write(chunk)
        except FormParserError as error:
            raise MalformedUploadError("the body is not valid multipart/form-data") from error

    def _handle_header_end(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, self._disposition_options = parse_options_header(bytes(self._header_value))
        self._header_name.clear()
        self._header_value.clear()

    def _handle_headers_finished(self) -> None:
        options, self._disposition_options = self._disposition_options, {}
        is_file_field = options.get(b"name") == FILE_FIELD_NAME.encode() and b"filename" in options
        if is_file_field and self._file_name is None:
            self._file_name = decode_file_name(options[b"filename"])

    def _handle_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._file_name is not None and not self._is_file_complete:
            self._pending_chunks.append(data[start:end])

    def _handle_part_end(self) -> None:
        self._is_file_complete = self._file_name is not None
