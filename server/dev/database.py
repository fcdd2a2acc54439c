"""Creates and drops the development database."""

import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from midweek.core.database import CONNECT_TIMEOUT_SECONDS
from midweek.core.settings import Settings


async def create_missing_database(settings: Settings) -> None:
    try:
        await (await asyncpg.connect(settings.database_url, timeout=CONNECT_TIMEOUT_SECONDS)).close()
    except asyncpg.InvalidCatalogNameError:
        async with _connect_to_server(settings) as connection:
            await connection.execute(f"CREATE DATABASE {_quote_database_name(settings)}")


async def delete_data(settings: Settings) -> None:
    async with _connect_to_server(settings) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {_quote_database_name(settings)} WITH (FORCE)")
    shutil.rmtree(settings.file_storage_directory, ignore_errors=True)


@asynccontextmanager
async def _connect_to_server(settings: Settings) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(settings.database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        yield connection
    finally:
        await connection.close()


def _quote_database_name(settings: Settings) -> str:
    escaped_name = str(make_url(settings.database_url).database).replace('"', '""')
    return f'"{escaped_name}"'
