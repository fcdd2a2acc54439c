import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext
from zxcvbn import zxcvbn

from midweek.core.errors import ValidationFailedError

DEFAULT_BCRYPT_ROUNDS = 12
# A burst of sign-ins queues here, and leaves the other cores to the event loop and PostgreSQL.
HASHING_THREAD_COUNT = 2
# zxcvbn scores a password below 2 when it is among the first million guesses.
MIN_PASSWORD_SCORE = 2
# zxcvbn's running time grows steeply with the length.
SCORED_PREFIX_LENGTH = 32


class BcryptPasswordHasher:
    """Uses bcrypt_sha256, since plain bcrypt truncates a password at 72 bytes."""

    def __init__(self, rounds: int = DEFAULT_BCRYPT_ROUNDS) -> None:
        self._crypt_context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
        self._executor = ThreadPoolExecutor(HASHING_THREAD_COUNT, thread_name_prefix="password-hashing")

    async def hash_password(self, password: str) -> str:
        return await asyncio.wrap_future(self._executor.submit(self._crypt_context.hash, _normalize_password(password)))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        if password_hash is None:
            await self.hash_password(password)
            return False
        return await asyncio.wrap_future(
            self._executor.submit(self._crypt_context.verify, _normalize_password(password), password_hash)
        )


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


async def refuse_common_password(password: str, parameter_name: str) -> None:
    estimate = await asyncio.to_thread(zxcvbn, password[:SCORED_PREFIX_LENGTH])
    if estimate["score"] < MIN_PASSWORD_SCORE:
        reason = f"is a common password or pattern (got str of length {len(password)})"
        raise ValidationFailedError({parameter_name: reason}, code="password_too_common")
