from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select
from sqlalchemy.dialects.postgresql import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine


class AutocommitStatement:
    """Compiled once and run directly on a pooled asyncpg connection, where it is its own transaction.

    This skips SQLAlchemy's execution layer, which costs more CPU than the driver. Column types therefore convert
    nothing: the caller encrypts values, and errors are asyncpg's.
    """

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        compiled = statement.compile(dialect=asyncpg.dialect())  # type: ignore[no-untyped-call]
        self._sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._constants = {name: value for name, value in compiled.params.items() if not compiled.binds[name].required}

    async def fetch_row(self, engine: AsyncEngine, parameters: Mapping[str, object]) -> Mapping[str, Any] | None:
        values = {**self._constants, **parameters}
        async with engine.connect() as connection:
            driver_connection: Any = (await connection.get_raw_connection()).driver_connection
            row: Mapping[str, Any] | None = await driver_connection.fetchrow(
                self._sql, *(values[name] for name in self._parameter_names)
            )
        return row
