"""Signed tokens. Each belongs to one auth session, and its type keeps it from being accepted as another."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from midweek.accounts.models import Role
from midweek.core.context import Context
from midweek.core.errors import UnauthorizedError
from midweek.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=10)
REAUTHENTICATION_TOKEN_LIFETIME = timedelta(minutes=5)
SIGNING_ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"
    REAUTHENTICATION = "reauthentication"


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    token_type: TokenType
    account_id: UUID
    role: Role
    auth_session_id: UUID
    expires_at: datetime


@cache
def _load_signing_key(jwt_secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(jwt_secret.get_secret_value(), SIGNING_ALGORITHM)


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {
        "jti": str(claims.token_id),
        "aud": claims.token_type,
        "sub": str(claims.account_id),
        "role": claims.role,
        "sid": str(claims.auth_session_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_signing_key(settings.jwt_secret), SIGNING_ALGORITHM)


def decode_token(context: Context, token: str, token_type: TokenType) -> TokenClaims:
    """Raise `UnauthorizedError` unless `token` is authentic, of `token_type` and unexpired."""
    try:
        payload = jwt.decode(
            token,
            _load_signing_key(context.settings.jwt_secret),
            algorithms=[SIGNING_ALGORITHM],
            audience=token_type,
            # PyJWT would compare `exp` with the system time instead of the injected clock.
            options={"require": ["jti", "sub", "role", "sid", "exp"], "verify_exp": False},
        )
    except (jwt.InvalidTokenError, UnicodeError):
        raise UnauthorizedError(f"{token_type} token of length {len(token)} is invalid") from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    if expires_at <= context.now:
        raise UnauthorizedError(f"{token_type} token expired at {expires_at.isoformat()}")
    return TokenClaims(
        token_id=UUID(payload["jti"]),
        token_type=token_type,
        account_id=UUID(payload["sub"]),
        role=Role(payload["role"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=expires_at,
    )
