import asyncio

WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(is_satisfied, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while not is_satisfied():  # noqa: ASYNC110 (the condition is state of another task or process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
