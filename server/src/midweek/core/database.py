from enum import StrEnum
from typing import Any

import asyncpg
from sqlalchemy import Enum, event, select
from sqlalchemy.exc import DisconnectionError, SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from midweek.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
ENUM_COLUMN_LENGTH = 32


class DatabaseUnavailableError(Exception):
    """PostgreSQL is unreachable or refused the connection."""


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so that libpq parameters such as sslmode work.
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            # JIT compilation takes longer than any of this application's queries.
            "server_settings": {"application_name": "midweek", "jit": "off"},
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    return engine


def _discard_closed_connection(dbapi_connection: Any, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without the round trips of `pool_pre_ping`."""
    if dbapi_connection.driver_connection.is_closed():
        raise DisconnectionError


async def check_database_connection(engine: AsyncEngine) -> None:
    try:
        async with engine.connect() as connection:
            await connection.execute(select(1))
    except (OSError, SQLAlchemyError, asyncpg.PostgresError) as error:
        raise DatabaseUnavailableError(f"cannot query PostgreSQL at DATABASE_URL: {error!r}") from error


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a `sa_type` that stores the members' values, not their names, as VARCHAR."""
    return Enum(
        enum_class,
        native_enum=False,
        length=ENUM_COLUMN_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )
