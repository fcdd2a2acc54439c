from sqlalchemy.exc import IntegrityError

from midweek.accounts.attempts import SIGN_UP_CODE_POLICY, guard_attempt
from midweek.accounts.challenges import (
    consume_challenge,
    count_mail,
    create_challenge,
    mail_challenge,
    verify_emailed_code,
)
from midweek.accounts.models import Account, Challenge, ChallengePurpose
from midweek.accounts.passwords import refuse_common_password
from midweek.accounts.schemas import CodeRequest, SignUpRequest
from midweek.accounts.service import create_account, find_account
from midweek.audit.models import AuditAction
from midweek.core.context import Context
from midweek.core.errors import ChallengeExpiredError


async def start_sign_up(context: Context, request: SignUpRequest) -> str:
    """Return a challenge token. The work and the reply are the same whether or not the email is registered."""
    is_registered = await find_account(context, request.role, request.email) is not None
    await count_mail(context, ChallengePurpose.SIGN_UP, request.role, request.email)
    await refuse_common_password(request.password, "password")
    password_hash = await context.services.password_hasher.hash_password(request.password)
    challenge, token = create_challenge(
        context,
        ChallengePurpose.SIGN_UP,
        request.role,
        request.email,
        password_hash=None if is_registered else password_hash,
    )
    await mail_challenge(context, challenge, token)
    return token


async def confirm_sign_up(context: Context, challenge: Challenge, request: CodeRequest) -> Account:
    subject = f"{challenge.role} {challenge.email}"
    async with guard_attempt(context, SIGN_UP_CODE_POLICY, subject, None, AuditAction.SIGN_UP):
        await consume_challenge(context, challenge)
        await verify_emailed_code(context, challenge, request.challenge_token, request.code)
        assert challenge.password_hash, "a sign-up challenge with a code has a password_hash"
        try:
            return await create_account(context, challenge.role, challenge.email, challenge.password_hash)
        except IntegrityError:
            raise ChallengeExpiredError("another sign-up for this email was confirmed first") from None
