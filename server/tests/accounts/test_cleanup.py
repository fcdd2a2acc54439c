import pytest

from midweek.accounts.cleanup import delete_expired_rows
from midweek.core.context import open_context
from tests.support.database import execute_sql


@pytest.mark.parametrize(("age_minutes", "expected_row_counts"), [(9, [1, 3, 1]), (14 * 24 * 60, [0, 0, 0])])
async def test_cleanup_deletes_only_expired_rows(
    auth_flows, clock, database_url, practitioner, runtime, age_minutes, expected_row_counts
):
    await auth_flows.log_in(practitioner.email)
    clock.advance_time(minutes=age_minutes)

    async with open_context(runtime) as context:
        await delete_expired_rows(context)

    tables = ("challenge", "throttle_counter", "auth_session")
    assert [len(await execute_sql(database_url, f"SELECT FROM {table}")) for table in tables] == expected_row_counts
