"""Routes for the preview's panel, the client simulator and the end-to-end tests. None requires authentication."""

import re

import pyotp
from fastapi import APIRouter, WebSocket
from sqlmodel import col, select

from dev.accounts import AccountSpecification, create_complete_account, sign_in_account
from dev.logins import LOGINS, Logins
from dev.seed.sample_data import load_client_samples
from dev.stand_ins import InboxMailer, WebSocketPushSender
from midweek.accounts.models import Account, Authenticator, Challenge, Role
from midweek.accounts.schemas import TokenResponse
from midweek.accounts.service import find_account
from midweek.core.context import Context, RequestContext
from midweek.core.errors import NotFoundError
from midweek.core.schemas import ApiModel, Email

EMAILED_CODE_PATTERN = re.compile(r"\b\d{6}\b")
MAX_AUTHENTICATOR_COUNT = 6


class LoginsResponse(Logins):
    client_emails: list[str]


class VerificationCode(ApiModel):
    email: str
    code: str
    is_enrolling: bool = False


class AuthSessionRequest(ApiModel):
    role: Role
    email: Email


def create_dev_router(mailer: InboxMailer, push_sender: WebSocketPushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/logins")
    async def get_logins() -> LoginsResponse:
        client_emails = [sample.email for sample in load_client_samples() if sample.archived_at is None]
        return LoginsResponse(**dict(LOGINS), client_emails=client_emails)

    @router.get("/emailed-codes")
    async def list_emailed_codes(email: str | None = None) -> list[VerificationCode]:
        return [
            VerificationCode(email=mail.recipient, code=match[0])
            for mail in mailer.mails
            if (not email or email.lower() == mail.recipient) and (match := EMAILED_CODE_PATTERN.search(mail.body))
        ]

    @router.get("/authenticator-codes")
    async def list_authenticator_codes(context: RequestContext, email: str | None = None) -> list[VerificationCode]:
        codes = [*await _list_replacement_codes(context), *await _list_current_codes(context, email)]
        return [code for code in codes if not email or email.lower() == code.email]

    @router.post("/accounts")
    async def create_account(context: RequestContext, specification: AccountSpecification) -> TokenResponse:
        return await sign_in_account(context, await create_complete_account(context, specification))

    @router.post("/auth-sessions")
    async def create_auth_session(context: RequestContext, request: AuthSessionRequest) -> TokenResponse:
        account = await find_account(context, request.role, request.email)
        if account is None:
            raise NotFoundError("account")
        return await sign_in_account(context, account)

    @router.websocket("/pushes/{push_token}")
    async def subscribe_to_pushes(push_token: str, web_socket: WebSocket) -> None:
        await push_sender.serve_subscription(push_token, web_socket)

    return router


async def _list_current_codes(context: Context, email: str | None) -> list[VerificationCode]:
    statement = select(Account.email, Authenticator).join(Authenticator).order_by(col(Account.created_at).desc())
    if email:
        statement = statement.where(Account.email == email.lower())
    return [
        VerificationCode(
            email=account_email,
            code=_generate_unused_code(context, authenticator.totp_secret, authenticator.last_timecode),
            is_enrolling=authenticator.confirmed_at is None,
        )
        for account_email, authenticator in await context.db_session.exec(statement.limit(MAX_AUTHENTICATOR_COUNT))
    ]


async def _list_replacement_codes(context: Context) -> list[VerificationCode]:
    statement = select(Challenge).where(Challenge.expires_at > context.now).order_by(col(Challenge.expires_at).desc())
    return [
        VerificationCode(
            email=challenge.email, code=_generate_unused_code(context, challenge.totp_secret), is_enrolling=True
        )
        for challenge in await context.db_session.exec(statement)
        if challenge.totp_secret
    ]


def _generate_unused_code(context: Context, totp_secret: str, last_timecode: int = 0) -> str:
    """Return the next time step's code once the current one is used; the server accepts one step of drift."""
    totp = pyotp.TOTP(totp_secret)
    return totp.at(context.now, counter_offset=int(totp.timecode(context.now) <= last_timecode))
