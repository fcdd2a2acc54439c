"""Routes that start, renew and end auth sessions."""

from uuid import UUID

from fastapi import APIRouter

from midweek.accounts import auth_sessions, challenges
from midweek.accounts.dependencies import CurrentAccount
from midweek.accounts.models import ChallengePurpose, Role
from midweek.accounts.schemas import (
    AuthSessionResponse,
    ChallengeRequest,
    ChallengeResponse,
    CodeRequest,
    EnrollmentResponse,
    MfaRequest,
    MfaResponse,
    ReauthenticateRequest,
    ReauthenticationResponse,
    RefreshRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
    TokenResponse,
)
from midweek.accounts.sign_in import (
    complete_sign_in,
    issue_reauthentication_token,
    request_second_factor,
    verify_sign_in_password,
)
from midweek.accounts.sign_up import confirm_sign_up, start_sign_up
from midweek.core.context import RequestContext
from midweek.core.pagination import RequestedPage
from midweek.core.schemas import Page

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup")
async def sign_up(context: RequestContext, request: SignUpRequest) -> ChallengeResponse:
    """Mail a six-digit code. A practitioner sends it to `/auth/email/verify`, a client to `/auth/mfa`."""
    return ChallengeResponse(challenge_token=await start_sign_up(context, request))


@router.post("/email/verify")
async def verify_email(context: RequestContext, request: CodeRequest) -> EnrollmentResponse:
    """Create the practitioner's account. The authenticator's first code goes to `/auth/mfa`."""
    challenge = await challenges.get_challenge(
        context, request.challenge_token, (ChallengePurpose.SIGN_UP, Role.PRACTITIONER)
    )
    account = await confirm_sign_up(context, challenge, request)
    return EnrollmentResponse.model_validate(await request_second_factor(context, account))


@router.post("/email/resend")
async def resend_email(context: RequestContext, request: ChallengeRequest) -> ChallengeResponse:
    """Mail a new code. It works only with the new challenge token."""
    return ChallengeResponse(challenge_token=await challenges.resend_emailed_code(context, request.challenge_token))


@router.post("/login", response_model_exclude_none=True)
async def sign_in(context: RequestContext, request: SignInRequest) -> SignInResponse:
    """Check the password. `totpUri` is present until the practitioner's enrollment is confirmed."""
    return await request_second_factor(context, await verify_sign_in_password(context, request))


@router.post("/mfa", response_model_exclude_none=True)
async def verify_mfa_code(context: RequestContext, request: MfaRequest) -> MfaResponse:
    """Take a practitioner's TOTP or recovery code, or a client's emailed code, and start an auth session."""
    return await complete_sign_in(context, request)


@router.post("/refresh")
async def refresh_tokens(context: RequestContext, request: RefreshRequest) -> TokenResponse:
    """Rotate the refresh token. It can be retried until its successor is used."""
    return await auth_sessions.rotate_refresh_token(context, request.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(context: RequestContext, account: CurrentAccount) -> None:
    await auth_sessions.revoke_auth_session(context, account, account.auth_session_id)


@router.post("/reauthenticate")
async def reauthenticate(
    context: RequestContext, account: CurrentAccount, request: ReauthenticateRequest
) -> ReauthenticationResponse:
    """Issue a five-minute token for the header `Reauthentication-Token`."""
    token = await issue_reauthentication_token(context, account, request.password)
    return ReauthenticationResponse(reauthentication_token=token)


@router.get("/sessions")
async def list_auth_sessions(
    context: RequestContext, account: CurrentAccount, page_request: RequestedPage
) -> Page[AuthSessionResponse]:
    """`lastUsedAt` and `ipAddress` are those of the latest token refresh."""
    return await auth_sessions.list_auth_sessions(context, account, page_request)


@router.delete("/sessions/{auth_session_id}", status_code=204)
async def revoke_auth_session(context: RequestContext, account: CurrentAccount, auth_session_id: UUID) -> None:
    await auth_sessions.revoke_auth_session(context, account, auth_session_id)
