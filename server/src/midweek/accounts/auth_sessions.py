"""Signed-in devices: their tokens, refresh token rotation and revocation."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from midweek.accounts.authentication import AuthenticatedAccount
from midweek.accounts.models import Account, AuthSession, Role
from midweek.accounts.schemas import AuthSessionResponse, TokenResponse
from midweek.accounts.service import record_account_event
from midweek.accounts.tokens import ACCESS_TOKEN_LIFETIME, TokenClaims, TokenType, decode_token, encode_token
from midweek.audit.models import AuditAction, AuditOutcome
from midweek.core.context import Context
from midweek.core.errors import NotFoundError, UnauthorizedError
from midweek.core.pagination import PageRequest, apply_keyset, build_page
from midweek.core.schemas import Page

IDLE_TIMEOUT = timedelta(days=14)
MAX_LIFETIME = timedelta(days=90)


async def start_auth_session(context: Context, account: Account, device_name: str | None = None) -> AuthSession:
    auth_session = AuthSession(
        account_id=account.id,
        device_name=device_name,
        ip_address=context.ip_address,
        created_at=context.now,
        last_used_at=context.now,
        expires_at=context.now + IDLE_TIMEOUT,
    )
    context.db_session.add(auth_session)
    await record_account_event(context, account.id, AuditAction.SIGN_IN)
    return auth_session


def issue_tokens(context: Context, auth_session: AuthSession, role: Role) -> TokenResponse:
    def encode_claims(token_id: UUID, token_type: TokenType, expires_at: datetime) -> str:
        claims = TokenClaims(token_id, token_type, auth_session.account_id, role, auth_session.id, expires_at)
        return encode_token(context.settings, claims)

    return TokenResponse(
        account_id=auth_session.account_id,
        access_token=encode_claims(uuid4(), TokenType.ACCESS, context.now + ACCESS_TOKEN_LIFETIME),
        # The token outlasts the idle timeout, so that its reuse is detected until the auth session expires.
        refresh_token=encode_claims(
            auth_session.refresh_token_id, TokenType.REFRESH, auth_session.created_at + MAX_LIFETIME
        ),
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
    )


async def rotate_refresh_token(context: Context, refresh_token: str) -> TokenResponse:
    """Accept the current token, or its predecessor as the retry of a lost reply. Any other revokes the auth session."""
    claims = decode_token(context, refresh_token, TokenType.REFRESH)
    auth_session = await context.db_session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None or auth_session.expires_at <= context.now:
        raise UnauthorizedError(f"auth session {claims.auth_session_id} has ended")
    if claims.token_id not in (auth_session.refresh_token_id, auth_session.previous_refresh_token_id):
        await _revoke_matching_auth_sessions(context, col(AuthSession.id) == auth_session.id)
        await record_account_event(context, claims.account_id, AuditAction.REUSE_REFRESH_TOKEN, AuditOutcome.DENIED)
        await context.commit()
        raise UnauthorizedError(f"refresh token was replaced; auth session {claims.auth_session_id} is revoked")

    auth_session.previous_refresh_token_id = claims.token_id
    auth_session.refresh_token_id = uuid4()
    auth_session.ip_address = context.ip_address
    auth_session.last_used_at = context.now
    auth_session.expires_at = min(context.now + IDLE_TIMEOUT, auth_session.created_at + MAX_LIFETIME)
    return issue_tokens(context, auth_session, claims.role)


async def list_auth_sessions(
    context: Context, account: AuthenticatedAccount, page_request: PageRequest
) -> Page[AuthSessionResponse]:
    statement = select(AuthSession).where(*_build_unexpired_conditions(context, account.id))
    result = await context.db_session.exec(
        apply_keyset(statement, page_request, col(AuthSession.created_at), col(AuthSession.id))
    )
    return build_page(
        result.all(),
        page_request,
        get_sort_key=lambda auth_session: (auth_session.created_at, auth_session.id),
        to_item=lambda auth_session: AuthSessionResponse(
            **auth_session.model_dump(), is_current=auth_session.id == account.auth_session_id
        ),
    )


async def has_auth_session_at_ip_address(context: Context, account_id: UUID | None) -> bool:
    statement = select(AuthSession.id).where(
        *_build_unexpired_conditions(context, account_id), AuthSession.ip_address == context.ip_address
    )
    return await context.db_session.scalar(statement.limit(1)) is not None


async def revoke_auth_session(context: Context, account: AuthenticatedAccount, auth_session_id: UUID) -> None:
    if not await _revoke_matching_auth_sessions(
        context, col(AuthSession.id) == auth_session_id, col(AuthSession.account_id) == account.id
    ):
        raise NotFoundError("auth_session", auth_session_id)
    is_current = auth_session_id == account.auth_session_id
    await record_account_event(
        context, account.id, AuditAction.SIGN_OUT if is_current else AuditAction.REVOKE_AUTH_SESSION
    )


async def revoke_all_auth_sessions(context: Context, account_id: UUID, *, except_id: UUID | None = None) -> None:
    await _revoke_matching_auth_sessions(
        context, col(AuthSession.account_id) == account_id, col(AuthSession.id) != except_id
    )


async def set_push_token(context: Context, auth_session_id: UUID, push_token: str) -> None:
    """Move `push_token` to this auth session, so that a device gets no pushes for an account that used it before."""
    db_session = context.db_session
    await db_session.exec(update(AuthSession).where(col(AuthSession.push_token) == push_token).values(push_token=None))
    await db_session.exec(
        update(AuthSession).where(col(AuthSession.id) == auth_session_id).values(push_token=push_token)
    )


def _build_unexpired_conditions(context: Context, account_id: UUID | None) -> tuple[ColumnElement[bool], ...]:
    return col(AuthSession.account_id) == account_id, col(AuthSession.expires_at) > context.now


async def _revoke_matching_auth_sessions(context: Context, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    result = await context.db_session.exec(delete(AuthSession).where(*conditions).returning(col(AuthSession.id)))
    auth_session_ids: Sequence[UUID] = result.scalars().all()
    for auth_session_id in auth_session_ids:
        context.run_after_commit(partial(context.event_publisher.disconnect_auth_session, auth_session_id))
    return auth_session_ids
