import random

import pytest
from cryptography.exceptions import InvalidTag

from midweek.core.encryption import Keyring
from midweek.files.encryption import (
    ENCRYPTED_SEGMENT_SIZE_BYTES,
    SEGMENT_SIZE_BYTES,
    TruncatedFileError,
    decrypt_chunks,
    encrypt_chunks,
)

KEYRING = Keyring([bytes(range(32))])


async def transform_bytes(transform_chunks, data, storage_key="key"):
    async def split_data():
        for offset in range(0, len(data), 100_003):
            yield data[offset : offset + 100_003]

    return b"".join([chunk async for chunk in transform_chunks(KEYRING, storage_key, split_data())])


@pytest.fixture
async def ciphertext():
    """Two full segments and a short one."""
    return await transform_bytes(encrypt_chunks, bytes(2 * SEGMENT_SIZE_BYTES + 10))


@pytest.mark.parametrize("size_bytes", [0, 1, SEGMENT_SIZE_BYTES - 1, SEGMENT_SIZE_BYTES, 2 * SEGMENT_SIZE_BYTES + 1])
async def test_decryption_restores_the_content(size_bytes):
    content = random.Random(0).randbytes(size_bytes)

    assert await transform_bytes(decrypt_chunks, await transform_bytes(encrypt_chunks, content)) == content


async def test_truncation_between_segments_is_detected(ciphertext):
    with pytest.raises(TruncatedFileError):
        await transform_bytes(decrypt_chunks, ciphertext[: 2 * ENCRYPTED_SEGMENT_SIZE_BYTES])


async def test_truncation_inside_a_segment_is_detected(ciphertext):
    with pytest.raises(InvalidTag):
        await transform_bytes(decrypt_chunks, ciphertext[:-1])


async def test_removed_segment_is_detected(ciphertext):
    with pytest.raises(InvalidTag):
        await transform_bytes(decrypt_chunks, ciphertext[ENCRYPTED_SEGMENT_SIZE_BYTES:])


async def test_content_of_another_file_is_detected(ciphertext):
    with pytest.raises(InvalidTag):
        await transform_bytes(decrypt_chunks, ciphertext, storage_key="other-key")
