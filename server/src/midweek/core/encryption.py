"""AES-GCM encryption of stored data. A ciphertext is the key id, the nonce, then the encrypted bytes and their tag."""

import hmac
import json
import os
from collections.abc import Sequence
from typing import Any
from weakref import WeakKeyDictionary

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic_core import from_json
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

KEY_ID_BYTES = 4
NONCE_BYTES = 12
TAG_BYTES = 16
CIPHERTEXT_OVERHEAD_BYTES = KEY_ID_BYTES + NONCE_BYTES + TAG_BYTES


class UnknownKeyError(Exception):
    """The data was encrypted under a key that ENCRYPTION_KEYS does not list."""


class Keyring:
    """Encrypts under the first of `keys`, and decrypts under any of them."""

    def __init__(self, keys: Sequence[bytes]) -> None:
        self._ciphers = {_derive_key_id(key): AESGCM(key) for key in keys}
        self.current_key_id = _derive_key_id(keys[0])

    def encrypt(self, plaintext: bytes, associated_data: bytes | None = None) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        cipher = self._ciphers[self.current_key_id]
        return self.current_key_id + nonce + cipher.encrypt(nonce, plaintext, associated_data)

    def decrypt(self, ciphertext: bytes, associated_data: bytes | None = None) -> bytes:
        key_id = ciphertext[:KEY_ID_BYTES]
        if key_id not in self._ciphers:
            raise UnknownKeyError(f"ENCRYPTION_KEYS has no key with id {key_id.hex()}")
        nonce_end = KEY_ID_BYTES + NONCE_BYTES
        return self._ciphers[key_id].decrypt(
            ciphertext[KEY_ID_BYTES:nonce_end], ciphertext[nonce_end:], associated_data
        )

    def uses_current_key(self, ciphertext: bytes) -> bool:
        return ciphertext.startswith(self.current_key_id)


def _derive_key_id(key: bytes) -> bytes:
    return hmac.digest(key, b"midweek key id", "sha256")[:KEY_ID_BYTES]


# A column type receives only the dialect, and each engine has its own dialect instance.
_keyrings: WeakKeyDictionary[Dialect, Keyring] = WeakKeyDictionary()


def register_keyring(dialect: Dialect, keyring: Keyring) -> None:
    """Make the encrypted column types use `keyring` on the engine that owns `dialect`."""
    _keyrings[dialect] = keyring


class EncryptedText(TypeDecorator[str]):
    """A string stored as an encrypted BYTEA. SQL cannot compare, search or sort it."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else _keyrings[dialect].encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else _keyrings[dialect].decrypt(value).decode()


class EncryptedJson(TypeDecorator[Any]):
    """A JSON value stored as an encrypted BYTEA. Reassign the attribute: in-place changes are not saved."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        return None if value is None else _keyrings[dialect].encrypt(json.dumps(value).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        return None if value is None else from_json(_keyrings[dialect].decrypt(value))
