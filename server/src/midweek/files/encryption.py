"""Streaming file encryption.

A stored file is a series of segments, each one `Keyring` ciphertext and so under a key id. Every segment but the last
holds `SEGMENT_SIZE_BYTES` of plaintext; the last holds fewer, possibly none. The associated data binds a segment to its
file and index, so that decryption detects swapped, reordered and truncated content.
"""

from collections.abc import AsyncIterable, AsyncIterator
from itertools import count

from midweek.core.encryption import CIPHERTEXT_OVERHEAD_BYTES, Keyring
from midweek.files.byte_reader import ByteReader

SEGMENT_SIZE_BYTES = 256 * 1024
ENCRYPTED_SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES + CIPHERTEXT_OVERHEAD_BYTES


class TruncatedFileError(Exception):
    """The stored file ends before its last segment."""


async def encrypt_chunks(keyring: Keyring, storage_key: str, chunks: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    reader = ByteReader(chunks)
    for segment_index in count():
        plaintext = await reader.read(SEGMENT_SIZE_BYTES)
        yield keyring.encrypt(plaintext, _build_associated_data(storage_key, segment_index))
        if len(plaintext) < SEGMENT_SIZE_BYTES:
            return


async def decrypt_chunks(keyring: Keyring, storage_key: str, chunks: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    reader = ByteReader(chunks)
    for segment_index in count():
        ciphertext = await reader.read(ENCRYPTED_SEGMENT_SIZE_BYTES)
        if len(ciphertext) < CIPHERTEXT_OVERHEAD_BYTES:
            raise TruncatedFileError(f"file {storage_key} ends before segment {segment_index}")
        yield keyring.decrypt(ciphertext, _build_associated_data(storage_key, segment_index))
        if len(ciphertext) < ENCRYPTED_SEGMENT_SIZE_BYTES:
            return


def _build_associated_data(storage_key: str, segment_index: int) -> bytes:
    return f"{storage_key}:{segment_index}".encode()
