import secrets

import pyotp
import pytest
from cryptography.exceptions import InvalidTag

from midweek.core.encryption import Keyring, UnknownKeyError
from tests.support.accounts import PASSWORD
from tests.support.database import execute_sql

OLD_KEY = secrets.token_bytes(32)
NEW_KEY = secrets.token_bytes(32)


def test_any_listed_key_decrypts():
    ciphertext = Keyring([OLD_KEY]).encrypt(b"entry")

    assert Keyring([NEW_KEY, OLD_KEY]).decrypt(ciphertext) == b"entry"


def test_first_key_encrypts():
    ciphertext = Keyring([NEW_KEY, OLD_KEY]).encrypt(b"entry")

    assert Keyring([NEW_KEY]).decrypt(ciphertext) == b"entry"


def test_equal_plaintexts_have_different_ciphertexts():
    keyring = Keyring([NEW_KEY])

    assert keyring.encrypt(b"entry") != keyring.encrypt(b"entry")


def test_missing_key_is_reported_by_its_id():
    old_keyring = Keyring([OLD_KEY])

    with pytest.raises(UnknownKeyError, match=old_keyring.current_key_id.hex()):
        Keyring([NEW_KEY]).decrypt(old_keyring.encrypt(b"entry"))


def test_altered_ciphertext_is_refused():
    keyring = Keyring([NEW_KEY])
    ciphertext = keyring.encrypt(b"entry")

    with pytest.raises(InvalidTag):
        keyring.decrypt(ciphertext[:-1] + bytes([ciphertext[-1] ^ 1]))


async def test_account_tables_hold_no_readable_secret(auth_flows, database_url):
    enrollment = await auth_flows.verify_email(await auth_flows.sign_up())
    totp = pyotp.parse_uri(enrollment.json()["totpUri"])
    tokens = (await auth_flows.send_mfa_code(enrollment, auth_flows.get_totp_code(enrollment.json()["totpUri"]))).json()
    challenge_token = (await auth_flows.log_in()).json()["challengeToken"]

    tables = ("account", "authenticator", "auth_session", "challenge")
    dump = repr([tuple(row) for table in tables for row in await execute_sql(database_url, f"TABLE {table}")])

    recovery_code = tokens["recoveryCodes"][0].replace("-", "")
    secret_values = (PASSWORD, totp.secret, recovery_code, tokens["refreshToken"], challenge_token)
    assert "dana@example.com" in dump
    assert [value for value in secret_values if value in dump] == []
