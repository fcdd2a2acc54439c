from dataclasses import replace

import pytest

from midweek.core.encryption import Keyring
from midweek.files.key_rotation import reencrypt_files
from midweek.files.service import read_file_content
from tests.support.files import PDF_CONTENT, upload_file

NEW_KEY = bytes(range(32))


@pytest.fixture
def rotating_runtime(runtime, settings):
    return replace(runtime, keyring=Keyring([NEW_KEY, settings.encryption_keys[0].get_secret_value()]))


async def test_file_is_readable_without_the_old_key_after_rotation(link, runtime, rotating_runtime):
    content = PDF_CONTENT.ljust(600_000)
    shared_file = await upload_file(link.practitioner, link, content=content)

    await reencrypt_files(rotating_runtime)

    chunks = read_file_content(replace(runtime, keyring=Keyring([NEW_KEY])), shared_file["storageKey"])
    assert b"".join([chunk async for chunk in chunks]) == content


async def test_rerun_skips_files_under_the_current_key(link, rotating_runtime):
    await upload_file(link.practitioner, link)

    assert [await reencrypt_files(rotating_runtime), await reencrypt_files(rotating_runtime)] == [1, 0]
