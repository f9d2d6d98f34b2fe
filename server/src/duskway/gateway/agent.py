"""`duskway gateway agent`: one thread follows the API and another follows charon."""

import logging
import math
import random
import sqlite3
import time
from collections.abc import Callable
from functools import partial
from threading import Event, Thread

from websockets.exceptions import InvalidStatus
from websockets.sync.client import ClientConnection, connect

from duskway.gateway.protocol import (
    CURSOR_HEADER,
    REPORT_INTERVAL_SECONDS,
    SYNC_PATH,
    LoadReport,
    sync_message_adapter,
)
from duskway.gateway.replica import (
    apply_message,
    get_cursor,
    has_completed_first_sync,
    open_replica,
)
from duskway.gateway.settings import AgentSettings
from duskway.gateway.tunnel_monitor import TunnelMonitor

RETRY_DELAY_RANGE_SECONDS = (0.5, 1.5)
RECEIVE_TIMEOUT_SECONDS = 0.25
FAILURE_LOG_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


def run_agent(settings: AgentSettings, stop: Event) -> None:
    """Synchronize the replica and monitor the tunnels until `stop` is set."""
    monitor = TunnelMonitor(settings.vici_socket, settings.replica_path)
    monitor_thread = Thread(
        target=_retry_until_stopped,
        args=("Tunnel monitoring on VICI_SOCKET", monitor.watch_tunnels, stop),
    )
    with open_replica(settings.replica_path) as replica:
        monitor_thread.start()
        try:
            synchronize = partial(_synchronize_replica, settings, replica, monitor)
            _retry_until_stopped("Synchronization with API_URL", synchronize, stop)
        finally:
            stop.set()
            monitor_thread.join()


def calculate_load(tunnel_count: int, capacity: int) -> int:
    return min(100, math.ceil(100 * tunnel_count / capacity))


def _synchronize_replica(
    settings: AgentSettings, replica: sqlite3.Connection, monitor: TunnelMonitor, stop: Event
) -> None:
    with _connect_to_api(settings, get_cursor(replica)) as connection:
        logger.info("Connected to API_URL")
        next_report_at = 0.0
        while not stop.is_set():
            is_report_due = time.monotonic() >= next_report_at
            tunnel_count = monitor.tunnel_count
            # A gateway that cannot accept tunnels sends no report, which unlists it.
            if is_report_due and tunnel_count is not None and has_completed_first_sync(replica):
                load = calculate_load(tunnel_count, settings.gateway_capacity)
                connection.send(LoadReport(load=load).model_dump_json())
                next_report_at = time.monotonic() + REPORT_INTERVAL_SECONDS
            try:
                payload = connection.recv(RECEIVE_TIMEOUT_SECONDS)
            except TimeoutError:
                continue
            apply_message(replica, sync_message_adapter.validate_json(payload))


def _connect_to_api(settings: AgentSettings, cursor: str | None) -> ClientConnection:
    return connect(
        settings.api_url.replace("http", "ws", 1) + SYNC_PATH,
        additional_headers={
            "Authorization": f"Bearer {settings.gateway_token.get_secret_value()}",
            CURSOR_HEADER: cursor or "",
        },
        # Hashes and random usernames compress poorly, and the API would pay for it.
        compression=None,
        # A silent network failure must be detected well before the API unlists the gateway.
        ping_interval=5,
        ping_timeout=10,
        close_timeout=1,
    )


def _retry_until_stopped(description: str, task: Callable[[Event], None], stop: Event) -> None:
    logged_at: dict[str, float] = {}
    while not stop.is_set():
        try:
            task(stop)
        except Exception as error:
            cause = _describe_error(error)
            if time.monotonic() - logged_at.get(cause, -math.inf) > FAILURE_LOG_INTERVAL_SECONDS:
                logger.warning("%s failed, retrying: %s", description, cause)
                logged_at[cause] = time.monotonic()
        stop.wait(random.uniform(*RETRY_DELAY_RANGE_SECONDS))


def _describe_error(error: Exception) -> str:
    # An exception's message can quote a username or an address, so it is never included.
    if isinstance(error, InvalidStatus):
        status_code = error.response.status_code
        return "GATEWAY_TOKEN was refused" if status_code == 403 else f"HTTP {status_code}"
    if isinstance(error, sqlite3.Error):
        return f"{type(error).__name__} in REPLICA_PATH"
    return type(error).__name__
