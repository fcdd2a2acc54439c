"""Changes to a practitioner's authenticator and recovery codes."""

from uuid import UUID

import pyotp

from midweek.accounts.attempts import SECOND_FACTOR_POLICY, guard_attempt
from midweek.accounts.auth_sessions import revoke_all_auth_sessions
from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.authenticators import (
    build_totp_uri,
    generate_recovery_codes,
    get_authenticator,
    restart_enrollment,
    set_totp_secret,
    verify_totp_code,
)
from midweek.accounts.challenges import (
    consume_challenge,
    create_challenge,
    delete_account_challenges,
    get_challenge,
)
from midweek.accounts.models import ChallengePurpose, Role
from midweek.accounts.schemas import CodeRequest, EnrollmentResponse
from midweek.accounts.service import find_account, lock_account, record_account_event
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ChallengeExpiredError, NotFoundError


async def replace_recovery_codes(context: Context, account_id: UUID) -> list[str]:
    await lock_account(context, account_id)
    await record_account_event(context, account_id, AuditAction.REPLACE_RECOVERY_CODES)
    return generate_recovery_codes(await get_authenticator(context, account_id))


def start_authenticator_replacement(context: Context, account: AuthenticatedAccount) -> EnrollmentResponse:
    """The current authenticator keeps working until the new one is confirmed."""
    totp_secret = pyotp.random_base32()
    _, token = create_challenge(
        context,
        ChallengePurpose.REPLACE_AUTHENTICATOR,
        account.role,
        account.email,
        account_id=account.id,
        totp_secret=totp_secret,
    )
    return EnrollmentResponse(challenge_token=token, totp_uri=build_totp_uri(totp_secret, account.email))


async def complete_authenticator_replacement(context: Context, account_id: UUID, request: CodeRequest) -> None:
    challenge = await get_challenge(
        context, request.challenge_token, (ChallengePurpose.REPLACE_AUTHENTICATOR, Role.PRACTITIONER)
    )
    if challenge.account_id != account_id:
        raise ChallengeExpiredError(f"challengeToken is not for account {account_id}")
    assert challenge.totp_secret, "a replacement challenge has a totp_secret"
    action = AuditAction.REPLACE_AUTHENTICATOR
    async with guard_attempt(context, SECOND_FACTOR_POLICY, str(account_id), account_id, action):
        await consume_challenge(context, challenge)
        authenticator = await get_authenticator(context, account_id)
        set_totp_secret(authenticator, challenge.totp_secret)
        verify_totp_code(context, authenticator, request.code)
        await record_account_event(context, account_id, action)


async def reset_mfa(context: Context, email: str) -> None:
    """Sign the practitioner out everywhere. The next sign-in, with the password, enrolls a new authenticator."""
    account = await find_account(context, Role.PRACTITIONER, email)
    if account is None:
        raise NotFoundError("practitioner")
    await lock_account(context, account.id)
    restart_enrollment(await get_authenticator(context, account.id))
    await delete_account_challenges(context, account.id)
    await revoke_all_auth_sessions(context, account.id)
    await record_account_event(context, account.id, AuditAction.RESET_MFA)
