"""A practitioner's second factor: the TOTP authenticator and the recovery codes."""

import hashlib
from uuid import UUID

import pyotp
from pyotp.exceptions import OTPVerificationError

from midweek.accounts.models import Authenticator
from midweek.accounts.service import record_account_event
from midweek.audit.models import AuditAction
from midweek.core.codes import generate_code
from midweek.core.context import Context
from midweek.core.errors import InvalidCredentialsError

TOTP_ISSUER = "Midweek"
TOTP_DRIFT_STEPS = 1
RECOVERY_CODE_COUNT = 10
RECOVERY_CODE_GROUP_LENGTH = 5
RECOVERY_CODE_LENGTH = 2 * RECOVERY_CODE_GROUP_LENGTH


async def get_authenticator(context: Context, account_id: UUID) -> Authenticator:
    """To change the result, call `lock_account` first: the lock makes a code single-use."""
    return await context.db_session.get_one(Authenticator, account_id)


def build_totp_uri(totp_secret: str, email: str) -> str:
    return pyotp.TOTP(totp_secret).provisioning_uri(email, issuer_name=TOTP_ISSUER)


async def verify_second_factor(context: Context, authenticator: Authenticator, code: str) -> None:
    """Accept a TOTP code or a recovery code, and consume it."""
    if len(code) != RECOVERY_CODE_LENGTH:
        verify_totp_code(context, authenticator, code)
        return
    code_hash = _hash_recovery_code(code)
    if code_hash not in authenticator.recovery_code_hashes:
        raise InvalidCredentialsError("That recovery code isn’t right, or it has already been used.")
    authenticator.recovery_code_hashes = [other for other in authenticator.recovery_code_hashes if other != code_hash]
    await record_account_event(context, authenticator.account_id, AuditAction.USE_RECOVERY_CODE)


def verify_totp_code(context: Context, authenticator: Authenticator, code: str) -> None:
    try:
        timecode = pyotp.TOTP(authenticator.totp_secret).verify_and_get_timecode(
            code, for_time=context.now, valid_window=TOTP_DRIFT_STEPS
        )
    except OTPVerificationError:
        raise InvalidCredentialsError("That code isn’t right. Check your authenticator app and try again.") from None
    if timecode <= authenticator.last_timecode:
        raise InvalidCredentialsError("That code has already been used. Wait for the next one and try again.")
    authenticator.last_timecode = timecode


def set_totp_secret(authenticator: Authenticator, totp_secret: str) -> None:
    authenticator.totp_secret = totp_secret
    authenticator.last_timecode = 0


def generate_recovery_codes(authenticator: Authenticator) -> list[str]:
    """Replace the recovery codes, and return the new ones formatted for display."""
    codes = [generate_code(RECOVERY_CODE_LENGTH) for _ in range(RECOVERY_CODE_COUNT)]
    authenticator.recovery_code_hashes = [_hash_recovery_code(code) for code in codes]
    return [f"{code[:RECOVERY_CODE_GROUP_LENGTH]}-{code[RECOVERY_CODE_GROUP_LENGTH:]}" for code in codes]


def restart_enrollment(authenticator: Authenticator) -> None:
    """Discard the secret and the recovery codes, so that the next sign-in enrolls a new authenticator."""
    set_totp_secret(authenticator, pyotp.random_base32())
    authenticator.recovery_code_hashes = []
    authenticator.confirmed_at = None


def _hash_recovery_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
