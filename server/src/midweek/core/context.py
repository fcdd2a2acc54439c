"""The unit of work: one database transaction for each request, socket event or command."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from midweek.core.database import create_database_engine
from midweek.core.encryption import Keyring, register_keyring
from midweek.core.errors import ApiError
from midweek.core.logging import describe_exception
from midweek.core.protocols import EventPublisher, Services
from midweek.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Runtime:
    """What all contexts of one process share."""

    settings: Settings
    services: Services
    event_publisher: EventPublisher
    keyring: Keyring
    engine: AsyncEngine


def create_runtime(settings: Settings, services: Services, event_publisher: EventPublisher) -> Runtime:
    """The caller ends with `await runtime.engine.dispose()`."""
    keyring = Keyring([key.get_secret_value() for key in settings.encryption_keys])
    engine = create_database_engine(settings)
    register_keyring(engine.dialect, keyring)
    return Runtime(settings, services, event_publisher, keyring, engine)


class Context:
    def __init__(self, runtime: Runtime, ip_address: str | None) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.services = runtime.services
        self.event_publisher = runtime.event_publisher
        self.keyring = runtime.keyring
        self.ip_address = ip_address
        self.now = runtime.services.clock.get_current_time()
        self._db_session: AsyncSession | None = None
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []
        self._error_callbacks: list[Callable[[ApiError], Awaitable[object]]] = []

    @property
    def db_session(self) -> AsyncSession:
        """Created on first use: a text message is stored without one."""
        if self._db_session is None:
            self._db_session = AsyncSession(self.runtime.engine, expire_on_commit=False)
        return self._db_session

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Await `callback` after the next commit. An exception in it is logged and does not fail the request."""
        self._commit_callbacks.append(callback)

    def run_after_api_error(self, callback: Callable[[ApiError], Awaitable[object]]) -> None:
        """If an `ApiError` ends this context, roll back, await `callback`, and commit what it wrote."""
        self._error_callbacks.append(callback)

    async def commit(self) -> None:
        """Commit and return the connection to the pool. `open_context` calls this; call it earlier before slow I/O."""
        if self._db_session is not None:
            await self._db_session.commit()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception as error:
                logger.error("after-commit callback failed: %s", describe_exception(error))

    async def handle_api_error(self, error: ApiError) -> None:
        await self.db_session.rollback()
        self._commit_callbacks.clear()
        for callback in self._error_callbacks:
            await callback(error)
        await self.commit()

    async def close(self) -> None:
        """Roll back what is not committed. The connection returns to the pool even if the task is cancelled."""
        if self._db_session is not None:
            await asyncio.shield(self._db_session.close())


@asynccontextmanager
async def open_context(runtime: Runtime, ip_address: str | None = None) -> AsyncIterator[Context]:
    """Commit when the block ends, or roll back if it raises."""
    context = Context(runtime, ip_address)
    try:
        yield context
    except ApiError as error:
        await context.handle_api_error(error)
        raise
    else:
        await context.commit()
    finally:
        await context.close()


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    async with open_context(request.app.state.runtime, request.client.host if request.client else None) as context:
        yield context


# With the function scope the commit precedes the response, so a failed commit is never reported as a success.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
