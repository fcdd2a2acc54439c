"""Changes to an account's password, authenticator and recovery codes."""

from uuid import UUID

import pyotp

from midweek.accounts.attempts import RESET_CODE_POLICY, SECOND_FACTOR_POLICY, guard_attempt
from midweek.accounts.auth_sessions import revoke_all_auth_sessions
from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.authenticators import (
    build_totp_uri,
    generate_recovery_codes,
    get_authenticator,
    restart_enrollment,
    set_totp_secret,
    verify_second_factor,
    verify_totp_code,
)
from midweek.accounts.challenges import (
    consume_challenge,
    count_mail,
    create_challenge,
    delete_account_challenges,
    get_challenge,
    mail_challenge,
    verify_emailed_code,
)
from midweek.accounts.models import ChallengePurpose, Role
from midweek.accounts.passwords import refuse_common_password
from midweek.accounts.schemas import AccountRequest, CodeRequest, EnrollmentResponse, ResetPasswordRequest
from midweek.accounts.service import find_account, lock_account, record_account_event
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ChallengeExpiredError, InvalidCredentialsError, NotFoundError


async def start_password_reset(context: Context, request: AccountRequest) -> str:
    """Return a challenge token. The work and the reply are the same whether or not the email is registered."""
    await count_mail(context, ChallengePurpose.RESET_PASSWORD, request.role, request.email)
    account = await find_account(context, request.role, request.email)
    challenge, token = create_challenge(
        context,
        ChallengePurpose.RESET_PASSWORD,
        request.role,
        request.email,
        account_id=account.id if account else None,
    )
    await mail_challenge(context, challenge, token)
    return token


async def complete_password_reset(context: Context, request: ResetPasswordRequest) -> None:
    challenge = await get_challenge(
        context, request.challenge_token, *((ChallengePurpose.RESET_PASSWORD, role) for role in Role)
    )
    account_id = challenge.account_id
    subject = f"{challenge.role} {challenge.email}"
    async with guard_attempt(context, RESET_CODE_POLICY, subject, account_id, AuditAction.RESET_PASSWORD):
        password_hash = await _hash_new_password(context, request.new_password)
        await consume_challenge(context, challenge)
        await verify_emailed_code(context, challenge, request.challenge_token, request.code)
        assert account_id, "a reset challenge with a code has an account_id"
        if challenge.role is Role.PRACTITIONER:
            await _verify_reset_second_factor(context, account_id, request.second_factor_code)
        await _replace_password(context, account_id, password_hash, AuditAction.RESET_PASSWORD)


async def _verify_reset_second_factor(context: Context, account_id: UUID, code: str | None) -> None:
    authenticator = await get_authenticator(context, account_id)
    if authenticator.confirmed_at is None:
        # There is no second factor yet, and the pending secret was readable with the old password.
        restart_enrollment(authenticator)
    elif code:
        await verify_second_factor(context, authenticator, code)
    else:
        raise InvalidCredentialsError("Also enter a code from your authenticator app, or a recovery code.")


async def change_password(context: Context, account: AuthenticatedAccount, new_password: str) -> None:
    """End every auth session but the caller's."""
    await context.commit()  # Frees the connection during hashing.
    password_hash = await _hash_new_password(context, new_password)
    await _replace_password(
        context, account.id, password_hash, AuditAction.CHANGE_PASSWORD, kept_auth_session_id=account.auth_session_id
    )


async def _hash_new_password(context: Context, new_password: str) -> str:
    await refuse_common_password(new_password, "newPassword")
    return await context.services.password_hasher.hash_password(new_password)


async def _replace_password(
    context: Context,
    account_id: UUID,
    password_hash: str,
    action: AuditAction,
    *,
    kept_auth_session_id: UUID | None = None,
) -> None:
    account = await lock_account(context, account_id)
    account.password_hash = password_hash
    await delete_account_challenges(context, account_id)
    await revoke_all_auth_sessions(context, account_id, except_id=kept_auth_session_id)
    await record_account_event(context, account_id, action)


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
