import pytest

from midweek.accounts.passwords import BcryptPasswordHasher
from tests.support.api import read_error

LONG_PASSWORD = ("violet tractor on a pier, " * 5)[:128]


@pytest.mark.parametrize(("length", "expected_status"), [(11, 422), (12, 200), (128, 200), (129, 422)])
async def test_password_has_12_to_128_characters(auth_flows, length, expected_status):
    response = await auth_flows.sign_up(password=(LONG_PASSWORD + "x")[:length])

    assert response.status_code == expected_status


@pytest.mark.parametrize("password", ["password1234", "Password123!", "123456789012", "a" * 128, "qwertyuiop123"])
async def test_common_password_is_refused(auth_flows, password):
    assert read_error(await auth_flows.sign_up(password=password)) == (422, "password_too_common")


async def test_password_is_not_truncated(password_hasher):
    password_hash = await password_hasher.hash_password(LONG_PASSWORD)

    assert await password_hasher.verify_password(LONG_PASSWORD, password_hash)
    assert not await password_hasher.verify_password(LONG_PASSWORD[:-1] + "?", password_hash)


async def test_composed_and_decomposed_accents_are_the_same_password(password_hasher):
    password_hash = await password_hasher.hash_password("caf\u00e9 on the pier")

    assert await password_hasher.verify_password("cafe\u0301 on the pier", password_hash)


async def test_default_hash_is_bcrypt_sha256_with_12_rounds():
    password_hash = await BcryptPasswordHasher().hash_password(LONG_PASSWORD)

    assert password_hash.startswith("$bcrypt-sha256$v=2,t=2b,r=12$")
