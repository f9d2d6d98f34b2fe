import time
from collections import Counter

WINDOW_SECONDS = 3600


class HourlyQuota:
    """Counts relayed messages per alias in the current clock hour, in memory only.

    The memory storage of `limits` scans every key each 10 ms, which does not scale to one key
    per alias, and a shared store would hold the hours in which an alias received mail.
    """

    def __init__(self, limit: int) -> None:
        self._limit = limit
        self._window_index = 0
        self._counts: Counter[str] = Counter()

    def is_exhausted(self, alias_name: str) -> bool:
        return self._get_counts()[alias_name] >= self._limit

    def count_message(self, alias_name: str) -> None:
        self._get_counts()[alias_name] += 1

    def _get_counts(self) -> Counter[str]:
        window_index = int(time.time() // WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts = Counter()
        return self._counts
