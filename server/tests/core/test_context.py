from unittest.mock import AsyncMock

import pytest

from midweek.accounts.models import Role
from midweek.accounts.service import create_account
from midweek.core.context import open_context
from midweek.core.errors import ConflictError
from tests.support.database import execute_sql


async def count_accounts(database_url):
    return len(await execute_sql(database_url, "SELECT FROM account"))


async def write_then_raise(runtime, callback, error):
    async with open_context(runtime) as context:
        await create_account(context, Role.CLIENT, "maya@example.com", "hash")
        context.run_after_commit(callback)
        raise error


async def test_callback_runs_after_the_writes_are_visible(runtime, database_url):
    account_counts = []

    async def record_account_count():
        account_counts.append(await count_accounts(database_url))

    async with open_context(runtime) as context:
        context.run_after_commit(record_account_count)
        await create_account(context, Role.CLIENT, "maya@example.com", "hash")

    assert account_counts == [1]


@pytest.mark.parametrize("error", [ConflictError("refused"), RuntimeError("failed")], ids=repr)
async def test_error_discards_the_writes_and_the_callbacks(runtime, database_url, error):
    callback = AsyncMock()

    with pytest.raises(type(error)):
        await write_then_raise(runtime, callback, error)

    assert (await count_accounts(database_url), callback.await_count) == (0, 0)


async def test_failing_callback_does_not_stop_the_next_one(runtime):
    next_callback = AsyncMock()

    async with open_context(runtime) as context:
        context.run_after_commit(AsyncMock(side_effect=RuntimeError))
        context.run_after_commit(next_callback)

    assert next_callback.await_count == 1
