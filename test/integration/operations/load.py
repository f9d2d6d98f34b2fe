import threading
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from typing import Any, Self
from uuid import uuid4

import httpx

from operations.api_host import ApiHost
from testbed.waiting import wait_until

THREAD_COUNT = 4
# These three keep the load below the registration and credential rate limits.
CREDENTIALS_PER_DEVICE = 25
REQUEST_INTERVAL_SECONDS = 0.025
RETRY_INTERVAL_SECONDS = 0.5


class WriteLoad:
    """Threads that register devices and renew credentials, and record what the API acknowledged.

    A transport error ends its thread and is raised on exit.
    """

    def __init__(self, api: ApiHost) -> None:
        self._api = api
        self._stopped = threading.Event()
        self._executor = ThreadPoolExecutor(THREAD_COUNT)
        self._futures: list[Future[None]] = []
        self.statuses: list[int] = []
        self.device_ids: set[str] = set()
        # The newest acknowledged username of each device.
        self.usernames: dict[str, str] = {}

    def __enter__(self) -> Self:
        self._futures = [self._executor.submit(self._run_thread) for _ in range(THREAD_COUNT)]
        return self

    def __exit__(self, *_: object) -> None:
        self._stopped.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def wait_for_successes(self, count: int = 40) -> None:
        """Wait for `count` new responses in a row that all succeed."""
        start_index = len(self.statuses)
        wait_until(
            lambda: len(self.statuses) >= start_index + count and max(self.statuses[-count:]) < 300,
            f"{count} consecutive writes succeed",
        )

    def wait_for_refusals(self, count: int = 2 * THREAD_COUNT) -> None:
        start_index = len(self.statuses)
        wait_until(lambda: self.statuses[start_index:].count(503) >= count, "writes get 503")

    def _run_thread(self) -> None:
        with self._api.phone.enter_network(), self._api.create_client() as client:
            while not self._stopped.is_set():
                with suppress(httpx.HTTPStatusError):
                    self._write_device(client)

    def _write_device(self, client: httpx.Client) -> None:
        device_id = str(uuid4())
        headers = {"X-Device-Id": device_id}
        post = partial(self._post, client, headers)
        headers["Authorization"] = f"Bearer {post('/devices')['token']}"
        self.device_ids.add(device_id)
        for _ in range(CREDENTIALS_PER_DEVICE):
            body = {"deviceId": device_id, "currentUsername": self.usernames.get(device_id)}
            self.usernames[device_id] = post("/credential", body)["username"]

    def _post(
        self, client: httpx.Client, headers: dict[str, str], path: str, body: object = None
    ) -> Any:
        response = client.post(path, headers=headers, json=body)
        self.statuses.append(response.status_code)
        interval = REQUEST_INTERVAL_SECONDS if response.is_success else RETRY_INTERVAL_SECONDS
        self._stopped.wait(interval)
        return response.raise_for_status().json()
