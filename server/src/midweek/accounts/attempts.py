"""Throttles and audits the checks of passwords and codes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from midweek.accounts.auth_sessions import has_auth_session_at_ip_address
from midweek.accounts.service import record_account_event
from midweek.accounts.throttle import ThrottlePolicy, throttle_failures
from midweek.audit.models import AuditAction, AuditOutcome
from midweek.core.context import Context
from midweek.core.errors import ApiError, InvalidCredentialsError

# Each step has its own counters, so the steps that an anonymous caller can reach never block those after the password.
PASSWORD_POLICY = ThrottlePolicy("password")
REAUTHENTICATION_POLICY = ThrottlePolicy("reauthentication")
SIGN_UP_CODE_POLICY = ThrottlePolicy("sign-up code", subject_and_ip_limit=8, subject_limit=16)
SECOND_FACTOR_POLICY = ThrottlePolicy("second factor", subject_and_ip_limit=8, subject_limit=16)
RESET_CODE_POLICY = ThrottlePolicy("password reset code", subject_and_ip_limit=8, subject_limit=16)


@asynccontextmanager
async def guard_attempt(
    context: Context, policy: ThrottlePolicy, subject: str, account_id: UUID | None, action: AuditAction
) -> AsyncIterator[None]:
    """Throttle the block, and audit an `InvalidCredentialsError` as a failed `action`. This commits on entry.

    An IP address at which the account is signed in is trusted, so guesses from many others cannot lock the owner out.
    """

    async def record_failure(error: ApiError) -> None:
        if isinstance(error, InvalidCredentialsError):
            await record_account_event(context, account_id, action, AuditOutcome.FAILURE)

    context.run_after_api_error(record_failure)
    is_trusted_ip = await has_auth_session_at_ip_address(context, account_id)
    async with throttle_failures(context, policy, subject, is_trusted_ip=is_trusted_ip):
        yield
