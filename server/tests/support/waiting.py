import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition, timeout_seconds=30):
    """Poll `condition`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
