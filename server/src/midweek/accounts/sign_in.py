"""The two steps of a sign-in, the password and the second factor, and reauthentication."""

from uuid import uuid4

from midweek.accounts.attempts import PASSWORD_POLICY, REAUTHENTICATION_POLICY, SECOND_FACTOR_POLICY, guard_attempt
from midweek.accounts.auth_sessions import issue_tokens, start_auth_session
from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.authenticators import (
    build_totp_uri,
    generate_recovery_codes,
    get_authenticator,
    verify_second_factor,
)
from midweek.accounts.challenges import (
    consume_challenge,
    count_mail,
    create_challenge,
    get_challenge,
    mail_challenge,
    verify_emailed_code,
)
from midweek.accounts.models import Account, Challenge, ChallengePurpose, Role
from midweek.accounts.schemas import MfaRequest, MfaResponse, SignInRequest, SignInResponse
from midweek.accounts.service import find_account, record_account_event
from midweek.accounts.sign_up import confirm_sign_up
from midweek.accounts.tokens import REAUTHENTICATION_TOKEN_LIFETIME, TokenClaims, TokenType, encode_token
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import InvalidCredentialsError


async def verify_sign_in_password(context: Context, request: SignInRequest) -> Account:
    """An unknown email takes the same queries and the same hashing as a wrong password."""
    account = await find_account(context, request.role, request.email)
    account_id, password_hash = (account.id, account.password_hash) if account else (None, None)
    subject = f"{request.role} {request.email}"
    async with guard_attempt(context, PASSWORD_POLICY, subject, account_id, AuditAction.SIGN_IN):
        is_match = await context.services.password_hasher.verify_password(request.password, password_hash)
        if account is None or not is_match:
            raise InvalidCredentialsError("That email and password don’t match. Check both and try again.")
    # The refund of this attempt must hold even if the next step is refused.
    await context.commit()
    return account


async def request_second_factor(context: Context, account: Account) -> SignInResponse:
    """Mail a client's code, or give a practitioner who has not enrolled the TOTP URI."""
    if account.role is Role.CLIENT:
        await count_mail(context, ChallengePurpose.SIGN_IN, account.role, account.email)
    challenge, token = create_challenge(
        context, ChallengePurpose.SIGN_IN, account.role, account.email, account_id=account.id
    )
    if account.role is Role.CLIENT:
        await mail_challenge(context, challenge, token)
        return SignInResponse(challenge_token=token)
    authenticator = await get_authenticator(context, account.id)
    totp_uri = None if authenticator.confirmed_at else build_totp_uri(authenticator.totp_secret, account.email)
    return SignInResponse(challenge_token=token, totp_uri=totp_uri)


async def complete_sign_in(context: Context, request: MfaRequest) -> MfaResponse:
    challenge = await get_challenge(
        context,
        request.challenge_token,
        (ChallengePurpose.SIGN_IN, Role.PRACTITIONER),
        (ChallengePurpose.SIGN_IN, Role.CLIENT),
        (ChallengePurpose.SIGN_UP, Role.CLIENT),
    )
    if challenge.purpose is ChallengePurpose.SIGN_UP:
        account, recovery_codes = await confirm_sign_up(context, challenge, request), None
    else:
        account = await context.db_session.get_one(Account, challenge.account_id)
        recovery_codes = await _verify_sign_in_code(context, account, challenge, request)
    auth_session = await start_auth_session(context, account, request.device_name)
    return MfaResponse(**dict(issue_tokens(context, auth_session, account.role)), recovery_codes=recovery_codes)


async def _verify_sign_in_code(
    context: Context, account: Account, challenge: Challenge, request: MfaRequest
) -> list[str] | None:
    """Return the first recovery codes if the code confirms an enrollment."""
    async with guard_attempt(context, SECOND_FACTOR_POLICY, str(account.id), account.id, AuditAction.SIGN_IN):
        await consume_challenge(context, challenge)
        if account.role is Role.CLIENT:
            await verify_emailed_code(context, challenge, request.challenge_token, request.code)
            return None
        authenticator = await get_authenticator(context, account.id)
        await verify_second_factor(context, authenticator, request.code)
        if authenticator.confirmed_at:
            return None
        authenticator.confirmed_at = context.now
        return generate_recovery_codes(authenticator)


async def issue_reauthentication_token(context: Context, account: AuthenticatedAccount, password: str) -> str:
    password_hash = (await context.db_session.get_one(Account, account.id)).password_hash
    # The subject is the auth session, so that guesses on a stolen phone do not block the owner's other devices.
    subject = str(account.auth_session_id)
    async with guard_attempt(context, REAUTHENTICATION_POLICY, subject, account.id, AuditAction.REAUTHENTICATE):
        if not await context.services.password_hasher.verify_password(password, password_hash):
            raise InvalidCredentialsError("That password isn’t right. Try again.")
    await record_account_event(context, account.id, AuditAction.REAUTHENTICATE)
    expires_at = context.now + REAUTHENTICATION_TOKEN_LIFETIME
    claims = TokenClaims(
        uuid4(), TokenType.REAUTHENTICATION, account.id, account.role, account.auth_session_id, expires_at
    )
    return encode_token(context.settings, claims)
