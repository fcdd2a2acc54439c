"""Signed-in accounts, created through the real services."""

from dataclasses import dataclass, replace
from uuid import UUID, uuid4

import httpx
import pyotp

from midweek.accounts.auth_sessions import start_auth_session
from midweek.accounts.models import Account, Authenticator, Client, Credential, Practitioner, Role
from midweek.accounts.service import create_account
from midweek.accounts.tokens import ACCESS_TOKEN_LIFETIME, TokenClaims, TokenType, encode_token
from midweek.core.context import Runtime, open_context

PASSWORD = "violet tractor on a pier"
TIME_ZONE = "America/New_York"


@dataclass(frozen=True)
class Actor:
    """Sends requests as one account, with an access token issued at the clock's current time."""

    id: UUID
    role: Role
    email: str
    auth_session_id: UUID
    totp_secret: str | None
    runtime: Runtime
    http_client: httpx.AsyncClient

    @property
    def access_token(self):
        expires_at = self.runtime.services.clock.get_current_time() + ACCESS_TOKEN_LIFETIME
        claims = TokenClaims(uuid4(), TokenType.ACCESS, self.id, self.role, self.auth_session_id, expires_at)
        return encode_token(self.runtime.settings, claims)

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def use_http_client(self, http_client):
        return replace(self, http_client=http_client)

    async def add_auth_session(self):
        """Return this account as signed in on another device."""
        async with open_context(self.runtime) as context:
            auth_session = await start_auth_session(context, await context.db_session.get(Account, self.id))
        return replace(self, auth_session_id=auth_session.id)

    def get_totp_code(self):
        return pyotp.TOTP(self.totp_secret).at(self.runtime.services.clock.get_current_time())

    async def get_reauthentication_headers(self):
        response = await self.post("/auth/reauthenticate", json={"password": PASSWORD})
        return {"Reauthentication-Token": response.json()["reauthenticationToken"]}

    async def request(self, method, path, *, headers=None, **options):
        return await self.http_client.request(method, path, headers=self.headers | (headers or {}), **options)

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, **options):
        return await self.request("POST", path, **options)

    async def put(self, path, **options):
        return await self.request("PUT", path, **options)

    async def patch(self, path, **options):
        return await self.request("PATCH", path, **options)

    async def delete(self, path, **options):
        return await self.request("DELETE", path, **options)


async def create_actor(runtime, http_client, role, *, email=None, **profile_fields):
    """Create an enrolled account with a complete profile; `profile_fields` override the profile's columns."""
    email = email or f"{role}-{uuid4().hex[:8]}@example.com"
    async with open_context(runtime) as context:
        account = await create_account(
            context, role, email, await context.services.password_hasher.hash_password(PASSWORD)
        )
        totp_secret = None
        if role is Role.PRACTITIONER:
            profile = await context.db_session.get(Practitioner, account.id)
            profile.sqlmodel_update({"display_name": "Dana Whitfield", "credential": Credential.COUNSELOR})
            authenticator = await context.db_session.get(Authenticator, account.id)
            authenticator.confirmed_at = context.now
            totp_secret = authenticator.totp_secret
        else:
            profile = await context.db_session.get(Client, account.id)
            profile.display_name = "Maya Okafor"
        profile.sqlmodel_update({"time_zone": TIME_ZONE, **profile_fields})
        auth_session = await start_auth_session(context, account)
    return Actor(account.id, role, email, auth_session.id, totp_secret, runtime, http_client)


async def register_push_token(practitioner, push_token="push-token"):
    response = await practitioner.put("/me/push-token", json={"token": push_token})
    assert response.is_success, response.text
