import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum, TypeDecorator
from sqlmodel import SQLModel

import midweek.main  # noqa: F401 (importing the routers registers every table)
from midweek.core.database import create_database_engine
from midweek.core.settings import DatabaseSettings


def render_item(item_type: str, item: object, _: object) -> str | Literal[False]:
    """Render the underlying SQL types, so that a migration does not depend on application code."""
    if item_type == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # `attributes` holds `database_url` when `upgrade_schema` is the caller; otherwise DATABASE_URL applies.
    engine = create_database_engine(DatabaseSettings(**context.config.attributes))
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
