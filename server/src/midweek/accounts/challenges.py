"""Challenges and their emailed codes. A token is stored only as a hash, and it keys the hash of the code."""

import hashlib
import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete

from midweek.accounts.mails import build_account_exists_mail, build_code_mail, build_no_account_mail
from midweek.accounts.models import Challenge, ChallengePurpose, Role
from midweek.accounts.service import lock_account
from midweek.accounts.throttle import ThrottlePolicy, count_attempt, refund_attempt
from midweek.core.context import Context
from midweek.core.errors import ChallengeExpiredError, InvalidCredentialsError

CHALLENGE_LIFETIME_MINUTES = 10
EMAILED_CODE_LENGTH = 6
MAIL_POLICY = ThrottlePolicy("mail")


def create_challenge(
    context: Context,
    purpose: ChallengePurpose,
    role: Role,
    email: str,
    *,
    account_id: UUID | None = None,
    password_hash: str | None = None,
    totp_secret: str | None = None,
) -> tuple[Challenge, str]:
    """Return the challenge and its token."""
    token = secrets.token_urlsafe(32)
    challenge = Challenge(
        token_hash=_hash_token(token),
        purpose=purpose,
        role=role,
        email=email,
        account_id=account_id,
        password_hash=password_hash,
        totp_secret=totp_secret,
        expires_at=context.now + timedelta(minutes=CHALLENGE_LIFETIME_MINUTES),
    )
    context.db_session.add(challenge)
    return challenge, token


async def get_challenge(context: Context, token: str, *accepted_steps: tuple[ChallengePurpose, Role]) -> Challenge:
    """Return the unexpired challenge of `token`, if its purpose and role are among `accepted_steps`."""
    challenge = await context.db_session.get(Challenge, _hash_token(token))
    if (
        challenge is None
        or challenge.expires_at <= context.now
        or (challenge.purpose, challenge.role) not in accepted_steps
    ):
        raise ChallengeExpiredError(f"challengeToken of length {len(token)} is expired, used or for another step")
    return challenge


async def consume_challenge(context: Context, challenge: Challenge) -> None:
    """Delete `challenge`; of concurrent callers, one succeeds. The rollback after a wrong code restores it."""
    if challenge.account_id:
        await lock_account(context, challenge.account_id)
    result = await context.db_session.exec(delete(Challenge).where(col(Challenge.token_hash) == challenge.token_hash))
    if result.rowcount == 0:
        raise ChallengeExpiredError("challengeToken was already used")


async def delete_account_challenges(context: Context, account_id: UUID) -> None:
    await context.db_session.exec(delete(Challenge).where(col(Challenge.account_id) == account_id))


async def count_mail(context: Context, purpose: ChallengePurpose, role: Role, email: str) -> None:
    """Throttle the mails to `email`. This commits; `verify_emailed_code` refunds a mail whose code was used."""
    await count_attempt(context, MAIL_POLICY, _get_throttle_subject(purpose, role, email))


async def mail_challenge(context: Context, challenge: Challenge, token: str) -> None:
    """Commit `challenge` and mail its code, after `count_mail`.

    A sign-up for a registered email, or a reset for an unregistered one, mails a notice instead. The reply, its timing
    and a mail failure are then alike for every email.
    """
    if challenge.purpose is ChallengePurpose.SIGN_UP and challenge.password_hash is None:
        mail = build_account_exists_mail(challenge.email)
    elif challenge.purpose is ChallengePurpose.RESET_PASSWORD and challenge.account_id is None:
        mail = build_no_account_mail(challenge.email)
    else:
        code = str(secrets.randbelow(10**EMAILED_CODE_LENGTH)).zfill(EMAILED_CODE_LENGTH)
        challenge.code_hash = _hash_code(token, code)
        mail = build_code_mail(challenge.email, challenge.purpose, code, CHALLENGE_LIFETIME_MINUTES)
    await context.commit()
    await context.services.mailer.send_mail(mail)


async def resend_emailed_code(context: Context, token: str) -> str:
    """Replace the challenge of `token` and return the new token. If the mail fails, the old one stays valid."""
    previous = await get_challenge(
        context,
        token,
        (ChallengePurpose.SIGN_IN, Role.CLIENT),
        *((purpose, role) for purpose in (ChallengePurpose.SIGN_UP, ChallengePurpose.RESET_PASSWORD) for role in Role),
    )
    await count_mail(context, previous.purpose, previous.role, previous.email)
    challenge, new_token = create_challenge(
        context,
        previous.purpose,
        previous.role,
        previous.email,
        account_id=previous.account_id,
        password_hash=previous.password_hash,
    )
    await mail_challenge(context, challenge, new_token)
    await consume_challenge(context, previous)
    return new_token


async def verify_emailed_code(context: Context, challenge: Challenge, token: str, code: str) -> None:
    if not hmac.compare_digest(challenge.code_hash or "", _hash_code(token, code)):
        raise InvalidCredentialsError("That code isn’t right. Check the newest email from Midweek and try again.")
    await refund_attempt(
        context, MAIL_POLICY, _get_throttle_subject(challenge.purpose, challenge.role, challenge.email)
    )


def _get_throttle_subject(purpose: ChallengePurpose, role: Role, email: str) -> str:
    return f"{purpose} {role} {email}"


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def _hash_code(token: str, code: str) -> str:
    return hmac.digest(token.encode(), code.encode(), "sha256").hex()
