"""Creates and finds accounts."""

from uuid import UUID

import pyotp
from sqlmodel import select

from midweek.accounts.models import Account, Authenticator, Client, Practitioner, Role
from midweek.audit.models import AuditAction, AuditOutcome
from midweek.audit.service import record_audit_event
from midweek.core.context import Context


async def find_account(context: Context, role: Role, email: str) -> Account | None:
    result = await context.db_session.exec(select(Account).where(Account.email == email, Account.role == role))
    return result.first()


async def lock_account(context: Context, account_id: UUID) -> Account:
    """Serialize the changes to one account's credentials, challenges and auth sessions until the transaction ends."""
    return await context.db_session.get_one(Account, account_id, with_for_update={"key_share": True})


async def create_account(context: Context, role: Role, email: str, password_hash: str) -> Account:
    """Create an account with an empty profile and, for a practitioner, an unconfirmed authenticator."""
    db_session = context.db_session
    account = Account(role=role, email=email, password_hash=password_hash, created_at=context.now)
    db_session.add(account)
    await db_session.flush()
    if role is Role.PRACTITIONER:
        db_session.add(Practitioner(id=account.id, created_at=context.now))
        db_session.add(Authenticator(account_id=account.id, totp_secret=pyotp.random_base32()))
    else:
        db_session.add(Client(id=account.id, created_at=context.now))
    await db_session.flush()
    await record_account_event(context, account.id, AuditAction.SIGN_UP)
    return account


async def record_account_event(
    context: Context, account_id: UUID | None, action: AuditAction, outcome: AuditOutcome = AuditOutcome.SUCCESS
) -> None:
    await record_audit_event(
        context, actor_id=account_id, action=action, resource_type="account", resource_id=account_id, outcome=outcome
    )
