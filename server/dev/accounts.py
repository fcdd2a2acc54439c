"""Accounts and auth sessions that skip the emailed code and the authenticator."""

from dev.logins import LOGINS
from midweek.accounts.auth_sessions import issue_tokens, start_auth_session
from midweek.accounts.authenticators import generate_recovery_codes
from midweek.accounts.models import Account, Authenticator, Client, Credential, Practitioner, Role
from midweek.accounts.schemas import TokenResponse
from midweek.accounts.service import create_account
from midweek.core.context import Context
from midweek.core.schemas import ApiModel, Email


class AccountSpecification(ApiModel):
    role: Role
    email: Email
    display_name: str
    time_zone: str = "America/New_York"


async def create_complete_account(context: Context, specification: AccountSpecification) -> Account:
    """Create an account with the test password, a complete profile and, for a practitioner, an authenticator."""
    db_session = context.db_session
    password_hash = await context.services.password_hasher.hash_password(LOGINS.password)
    account = await create_account(context, specification.role, specification.email, password_hash)
    profile_fields = specification.model_dump(include={"display_name", "time_zone"}, by_alias=False)
    if account.role is Role.CLIENT:
        (await db_session.get_one(Client, account.id)).sqlmodel_update(profile_fields)
    else:
        practitioner = await db_session.get_one(Practitioner, account.id)
        practitioner.sqlmodel_update(profile_fields | {"credential": Credential.COUNSELOR})
        authenticator = await db_session.get_one(Authenticator, account.id)
        authenticator.confirmed_at = context.now
        generate_recovery_codes(authenticator)
    return account


async def sign_in_account(context: Context, account: Account) -> TokenResponse:
    return issue_tokens(context, await start_auth_session(context, account, "Simulated phone"), account.role)
