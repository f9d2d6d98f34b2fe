"""Ends the tunnels that must not continue. It needs only the replica, never the API."""

import sqlite3
import time
from contextlib import closing
from itertools import chain
from pathlib import Path
from threading import Event

import vici

from duskway.gateway import charon
from duskway.gateway.replica import (
    find_invalid_usernames,
    has_completed_first_sync,
    open_replica_read_only,
)
from duskway.gateway.tunnels import Tunnel, TunnelIndex

CHECK_INTERVAL_SECONDS = 1.0
EVENT_TIMEOUT_SECONDS = 0.1


class TunnelMonitor:
    def __init__(self, vici_socket: Path, replica_path: Path) -> None:
        self._vici_socket = vici_socket
        self._replica_path = replica_path
        self._index = TunnelIndex()
        # None while charon is unreachable. The thread that reports load reads it.
        self.tunnel_count: int | None = None

    def watch_tunnels(self, stop: Event) -> None:
        """Follow charon's events until `stop` is set or the VICI connection fails."""
        try:
            with (
                open_replica_read_only(self._replica_path) as replica,
                charon.open_session(self._vici_socket) as commands,
                charon.open_session(self._vici_socket) as listener,
                closing(charon.stream_events(listener, EVENT_TIMEOUT_SECONDS)) as events,
            ):
                # The first read subscribes. It precedes the listing so that no tunnel is missed.
                first_event = next(events)
                self._load_tunnels(commands)
                next_check_at = 0.0
                for event in chain([first_event], events):
                    if stop.is_set():
                        return
                    self._apply_event(commands, event)
                    if time.monotonic() >= next_check_at:
                        # Times out if charon hangs, which the event stream cannot reveal.
                        commands.version()
                        self._terminate_unauthorized(commands, replica)
                        next_check_at = time.monotonic() + CHECK_INTERVAL_SECONDS
                    self.tunnel_count = len(self._index)
        finally:
            self.tunnel_count = None

    def _load_tunnels(self, commands: vici.Session) -> None:
        # Listing is slow and locks every SA in turn, so it runs once per VICI connection.
        self._index = TunnelIndex()
        for tunnel in charon.list_tunnels(commands):
            self._admit_tunnel(commands, tunnel)

    def _apply_event(self, commands: vici.Session, event: charon.TunnelEvent | None) -> None:
        match event:
            case charon.TunnelUp(tunnel):
                self._admit_tunnel(commands, tunnel)
            case charon.TunnelDown(ike_id):
                self._index.remove_tunnel(ike_id)
            case charon.TunnelRekeyed(old_ike_id, tunnel):
                self._index.replace_tunnel(old_ike_id, tunnel)
                # The old SA is absent from the index if its termination raced with the rekey.
                self._terminate_tunnels(commands, self._index.get_excess_tunnels(tunnel.username))

    def _admit_tunnel(self, commands: vici.Session, tunnel: Tunnel) -> None:
        self._index.add_tunnel(tunnel)
        self._terminate_tunnels(commands, self._index.get_excess_tunnels(tunnel.username))

    def _terminate_unauthorized(self, commands: vici.Session, replica: sqlite3.Connection) -> None:
        # A replica that is being rebuilt after its loss says nothing about the live tunnels.
        if not has_completed_first_sync(replica):
            return
        for username in find_invalid_usernames(replica, self._index.get_usernames(), time.time()):
            self._terminate_tunnels(commands, self._index.get_tunnels(username))

    def _terminate_tunnels(self, commands: vici.Session, tunnels: list[Tunnel]) -> None:
        for tunnel in tunnels:
            charon.terminate_tunnel(commands, tunnel.ike_id)
            self._index.remove_tunnel(tunnel.ike_id)
