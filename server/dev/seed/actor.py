from dataclasses import dataclass
from typing import Any

import httpx
from fastapi import FastAPI

from dev.accounts import AccountSpecification, create_complete_account, sign_in_account
from dev.clock import override_time
from dev.seed.sample_data import SEED_TIME
from midweek.core.context import Runtime, open_context

LOOPBACK_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class Actor:
    """A signed-in account that calls the application in this process."""

    app: FastAPI
    access_token: str

    @property
    def runtime(self) -> Runtime:
        runtime: Runtime = self.app.state.runtime
        return runtime

    async def send_request(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.access_token}"}
        transport = httpx.ASGITransport(self.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://localhost", headers=headers) as client:
            response = await client.request(method, path, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} failed with status {response.status_code}: {response.text}")
        return response.json() if response.content else None


async def create_actor(app: FastAPI, specification: AccountSpecification) -> Actor:
    async with open_context(app.state.runtime, LOOPBACK_ADDRESS) as context:
        account = await create_complete_account(context, specification)
    # A token issued at the latest time is unexpired at every earlier one.
    with override_time(SEED_TIME):
        async with open_context(app.state.runtime, LOOPBACK_ADDRESS) as context:
            return Actor(app, (await sign_in_account(context, account)).access_token)
