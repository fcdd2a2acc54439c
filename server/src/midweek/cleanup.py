"""The server's only periodic task. Every process runs it, and concurrent runs are safe."""

import asyncio
import logging

from midweek.accounts.cleanup import delete_expired_rows
from midweek.core.context import Runtime, open_context
from midweek.core.logging import describe_exception
from midweek.files.pending_uploads import delete_expired_uploads

CLEANUP_INTERVAL_SECONDS = 15 * 60

logger = logging.getLogger(__name__)


async def delete_expired_data(runtime: Runtime) -> None:
    for delete_expired in (delete_expired_rows, delete_expired_uploads):
        try:
            async with open_context(runtime) as context:
                await delete_expired(context)
        except Exception as error:
            logger.error("%s raised %s", delete_expired.__name__, describe_exception(error))


async def delete_expired_data_periodically(runtime: Runtime) -> None:
    while True:
        await delete_expired_data(runtime)
        await asyncio.sleep(CLEANUP_INTERVAL_SECONDS)
