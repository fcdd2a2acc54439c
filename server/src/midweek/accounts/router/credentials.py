"""Routes that change a password, an authenticator or recovery codes."""

from fastapi import APIRouter, Depends

from midweek.accounts import password_changes, second_factor_changes
from midweek.accounts.dependencies import CurrentPractitioner, Reauthenticated, get_current_practitioner
from midweek.accounts.schemas import (
    AccountRequest,
    ChallengeResponse,
    ChangePasswordRequest,
    CodeRequest,
    EnrollmentResponse,
    RecoveryCodesResponse,
    ResetPasswordRequest,
)
from midweek.core.context import RequestContext

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/password/forgot")
async def request_password_reset(context: RequestContext, request: AccountRequest) -> ChallengeResponse:
    return ChallengeResponse(challenge_token=await password_changes.start_password_reset(context, request))


@router.post("/password/reset", status_code=204)
async def reset_password(context: RequestContext, request: ResetPasswordRequest) -> None:
    """End every auth session. An enrolled practitioner also sends a TOTP or recovery code as `secondFactorCode`."""
    await password_changes.complete_password_reset(context, request)


@router.post("/password/change", status_code=204)
async def change_password(context: RequestContext, account: Reauthenticated, request: ChangePasswordRequest) -> None:
    """End every auth session but the caller's."""
    await password_changes.change_password(context, account, request.new_password)


@router.post("/recovery-codes", dependencies=[Depends(get_current_practitioner)])
async def replace_recovery_codes(context: RequestContext, account: Reauthenticated) -> RecoveryCodesResponse:
    return RecoveryCodesResponse(recovery_codes=await second_factor_changes.replace_recovery_codes(context, account.id))


@router.post("/authenticator", dependencies=[Depends(get_current_practitioner)])
async def replace_authenticator(context: RequestContext, account: Reauthenticated) -> EnrollmentResponse:
    """The current authenticator keeps working until `/auth/authenticator/confirm` accepts a code of the new one."""
    return second_factor_changes.start_authenticator_replacement(context, account)


@router.post("/authenticator/confirm", status_code=204)
async def confirm_authenticator(
    context: RequestContext, practitioner: CurrentPractitioner, request: CodeRequest
) -> None:
    await second_factor_changes.complete_authenticator_replacement(context, practitioner.id, request)
