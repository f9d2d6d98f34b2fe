import time
from collections.abc import Callable
from typing import TypeVar

T = TypeVar("T")


def wait_until(
    condition: Callable[[], T | None],
    description: str,
    *,
    timeout: float = 60,
    interval: float = 0.05,
    ignored_errors: tuple[type[Exception], ...] = (),
) -> T:
    """Poll `condition` and return its first truthy result. Raise TimeoutError after `timeout`."""
    deadline = time.monotonic() + timeout
    last_error: Exception | None = None
    while time.monotonic() < deadline:
        try:
            if result := condition():
                return result
        except ignored_errors as error:
            last_error = error
        time.sleep(interval)
    raise TimeoutError(f"Condition not met within {timeout} s: {description}") from last_error
