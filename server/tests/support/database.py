"""Scratch databases on the PostgreSQL server at TEST_DATABASE_URL."""

import asyncio
import os
from contextlib import contextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import event, make_url

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1:5432/postgres")


async def execute_sql(database_url, statement, *parameters):
    """Run `statement` on a connection of its own, and return the rows as PostgreSQL stores them."""
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetch(statement, *parameters)
    finally:
        await connection.close()


@contextmanager
def create_scratch_database(template_url=None):
    """Yield the URL of a new database: a copy of `template_url`, or empty. Use it outside of an event loop."""
    name = f"midweek_test_{uuid4().hex}"
    template_name = make_url(template_url).database if template_url else "template0"
    _execute_on_server(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        _execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def _execute_on_server(statement):
    # A loop_factory keeps the runner from replacing the event loop of pytest-asyncio.
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        runner.run(execute_sql(SERVER_URL, statement))


@contextmanager
def record_statements(runtime):
    """Yield a list that receives the SQL of every statement that `runtime` runs inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)


async def list_table_names(database_url):
    rows = await execute_sql(database_url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return [row["tablename"] for row in rows]


async def dump_database(database_url):
    """Return each table's rows as pg_dump writes them: as text, with a bytea in hexadecimal."""
    statement = " UNION ALL ".join(
        f"SELECT '{name}', array(SELECT entry::text FROM \"{name}\" AS entry ORDER BY 1)"
        for name in await list_table_names(database_url)
    )
    return dict(await execute_sql(database_url, statement))
