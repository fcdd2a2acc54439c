"""The reset and the change of an account's password."""

from uuid import UUID

from midweek.accounts.attempts import RESET_CODE_POLICY, guard_attempt
from midweek.accounts.auth_sessions import revoke_all_auth_sessions
from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.authenticators import (
    get_authenticator,
    restart_enrollment,
    verify_second_factor,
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
from midweek.accounts.schemas import AccountRequest, ResetPasswordRequest
from midweek.accounts.service import find_account, lock_account, record_account_event
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import InvalidCredentialsError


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
    await context.commit()  # Returns the connection to the pool during hashing.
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
