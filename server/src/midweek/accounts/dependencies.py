"""Route dependencies that authenticate the caller. Together they run one query for each request."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from midweek.accounts.authentication import AuthenticatedAccount, authenticate_access_token
from midweek.accounts.models import Client, Practitioner, Role
from midweek.accounts.tokens import TokenType, decode_token
from midweek.core.context import RequestContext
from midweek.core.errors import ForbiddenError, ReauthenticationRequiredError, UnauthorizedError

_bearer_scheme = HTTPBearer(scheme_name="accessToken", auto_error=False)
_reauthentication_scheme = APIKeyHeader(
    name="Reauthentication-Token", scheme_name="reauthenticationToken", auto_error=False
)


async def get_current_account(
    context: RequestContext, credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)]
) -> AuthenticatedAccount:
    if credentials is None:
        raise UnauthorizedError("header Authorization with a Bearer token is missing")
    return await authenticate_access_token(context, credentials.credentials)


CurrentAccount = Annotated[AuthenticatedAccount, Depends(get_current_account)]


async def get_current_practitioner(account: CurrentAccount) -> Practitioner:
    if not isinstance(account.profile, Practitioner):
        raise ForbiddenError(f"route requires role {Role.PRACTITIONER}, got {account.role}")
    return account.profile


async def get_current_client(account: CurrentAccount) -> Client:
    if not isinstance(account.profile, Client):
        raise ForbiddenError(f"route requires role {Role.CLIENT}, got {account.role}")
    return account.profile


async def get_reauthenticated_account(
    context: RequestContext, account: CurrentAccount, token: Annotated[str | None, Depends(_reauthentication_scheme)]
) -> AuthenticatedAccount:
    if token is None:
        raise ReauthenticationRequiredError("header Reauthentication-Token is missing")
    try:
        claims = decode_token(context, token, TokenType.REAUTHENTICATION)
    except UnauthorizedError as error:
        raise ReauthenticationRequiredError(error.message) from None
    if claims.auth_session_id != account.auth_session_id:
        raise ReauthenticationRequiredError(f"reauthentication token is not for auth session {account.auth_session_id}")
    return account


CurrentPractitioner = Annotated[Practitioner, Depends(get_current_practitioner)]
CurrentClient = Annotated[Client, Depends(get_current_client)]
Reauthenticated = Annotated[AuthenticatedAccount, Depends(get_reauthenticated_account)]
