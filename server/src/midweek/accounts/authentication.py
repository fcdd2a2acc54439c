from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.sql.expression import Select

from midweek.accounts.models import Account, AuthSession, Client, Practitioner, Role
from midweek.accounts.tokens import TokenType, decode_token
from midweek.audit.service import audit_refusals
from midweek.core.context import Context
from midweek.core.errors import UnauthorizedError


@dataclass(frozen=True)
class AuthenticatedAccount:
    id: UUID
    role: Role
    email: str
    profile: Practitioner | Client
    auth_session_id: UUID
    token_expires_at: datetime


def _build_profile_query(profile_model: type[Practitioner] | type[Client]) -> Select[Any, str]:
    return (
        select(profile_model, Account.email)
        .join(Account, col(Account.id) == profile_model.id)
        .join(AuthSession, col(AuthSession.account_id) == Account.id)
        .where(AuthSession.id == bindparam("auth_session_id"), Account.id == bindparam("account_id"))
    )


# Built once, since one of them runs for every request and socket event.
_PROFILE_QUERIES = {Role.PRACTITIONER: _build_profile_query(Practitioner), Role.CLIENT: _build_profile_query(Client)}


async def authenticate_access_token(context: Context, access_token: str) -> AuthenticatedAccount:
    """Check the token and its auth session in one query, and audit any later refusal in `context`."""
    claims = decode_token(context, access_token, TokenType.ACCESS)
    result = await context.db_session.exec(
        _PROFILE_QUERIES[claims.role],
        params={"auth_session_id": claims.auth_session_id, "account_id": claims.account_id},
    )
    row = result.first()
    if row is None:
        raise UnauthorizedError(f"auth session {claims.auth_session_id} has ended")
    profile, email = row
    audit_refusals(context, claims.account_id)
    return AuthenticatedAccount(
        claims.account_id, claims.role, email, profile, claims.auth_session_id, claims.expires_at
    )
