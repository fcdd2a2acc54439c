import json

from tests.support.commands import run_command
from tests.support.database import execute_sql


async def test_migrate_can_be_rerun_without_changing_the_templates(environment, database_url):
    statement = "SELECT * FROM activity_template ORDER BY slug"
    templates = await execute_sql(database_url, statement)

    result = run_command(environment, "migrate")

    assert (result.returncode, len(templates)) == (0, 32)
    assert await execute_sql(database_url, statement) == templates


def test_missing_database_is_reported_in_one_line(environment, database_url):
    result = run_command(environment | {"DATABASE_URL": database_url.replace("midweek_test", "missing")}, "migrate")

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert line.startswith("midweek: cannot query PostgreSQL at DATABASE_URL")


def test_openapi_prints_the_document(shared_api):
    assert json.loads(run_command({}, "openapi").stdout) == shared_api.openapi()
