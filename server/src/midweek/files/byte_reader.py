from collections.abc import AsyncIterable


class ByteReader:
    """Reads exact byte counts from a stream whose chunks have arbitrary sizes."""

    def __init__(self, chunks: AsyncIterable[bytes]) -> None:
        self._chunks = aiter(chunks)
        self._buffer = bytearray()

    async def peek(self, byte_count: int) -> bytes:
        """Return the next `byte_count` bytes without consuming them; fewer only at the end of the stream."""
        while len(self._buffer) < byte_count:
            chunk = await anext(self._chunks, None)
            if chunk is None:
                break
            self._buffer += chunk
        return bytes(memoryview(self._buffer)[:byte_count])

    async def read(self, byte_count: int) -> bytes:
        """Consume and return the next `byte_count` bytes; fewer only at the end of the stream."""
        data = await self.peek(byte_count)
        del self._buffer[:byte_count]
        return data
