"""Stands in for the phone's operating system, with the semantics of src/vpn/vpn-service.ts."""

import time
from collections.abc import Callable
from threading import Event, RLock, Thread
from typing import Any

from testbed.ike_client import IKE_PACKET_MARK, TUNNEL_INTERFACE, Credential, IkeClient

ON_DEMAND_INTERVAL = 1.0
POLL_INTERVAL = 0.05
KILL_SWITCH_RULESET = f"""
table inet kill_switch {{
    chain output {{
        type filter hook output priority filter; policy drop;
        oifname {{ lo, {TUNNEL_INTERFACE} }} accept
        meta mark {IKE_PACKET_MARK} accept
        icmpv6 type {{ nd-neighbor-solicit, nd-neighbor-advert }} accept
    }}
}}
"""
WIFI = {"type": "wifi", "ssid": "Cafe"}
OFFLINE = {"type": "none", "ssid": None}

JsonObject = dict[str, Any]


class VpnSystem:
    """A VPN profile, on-demand rules and a kill switch around a strongSwan client."""

    def __init__(self, client: IkeClient) -> None:
        self.network: JsonObject = WIFI
        self.status: JsonObject = {
            "profile": "missing",
            "tunnel": "disconnected",
            "hostname": None,
            "connectedAt": None,
            "failure": None,
            "isBlockingEnforced": False,
        }
        self.listeners: list[Callable[[str, JsonObject], None]] = []
        self._client = client
        self._profile: JsonObject | None = None
        self._tunnel_thread: Thread | None = None
        self._stop_requested = Event()
        self._closed = Event()
        self._operation_lock = RLock()
        self._status_lock = RLock()
        Thread(target=self._retry_on_demand, daemon=True).start()

    def close(self) -> None:
        self._closed.set()
        self.uninstall()

    def install(self, profile: JsonObject) -> None:
        with self._operation_lock:
            self._profile = profile
            self._update_status(profile="installed")
            self._apply_rules()

    def uninstall(self) -> None:
        with self._operation_lock:
            self._profile = None
            self.disconnect()
            self._update_status(profile="missing", failure=None)

    def connect(self) -> None:
        with self._operation_lock:
            if not (self._profile and self._profile["endpoint"]):
                raise ValueError("connect requires a profile with an endpoint")
            self._update_status(failure=None)
            self._start_tunnel(self._profile["endpoint"])

    def disconnect(self) -> None:
        with self._operation_lock:
            self._stop_requested.set()
            if self.status["tunnel"] != "disconnected":
                self._update_status(tunnel="disconnecting")
            # Repeated, because the thread may not have created its IKE_SA yet.
            while self._tunnel_thread and self._tunnel_thread.is_alive():
                self._client.disconnect()
                self._tunnel_thread.join(POLL_INTERVAL)
            self._update_status(tunnel="disconnected", hostname=None, connectedAt=None)
            self._apply_rules()

    def set_network(self, network: JsonObject) -> None:
        with self._operation_lock:
            self.network = network
            self._notify_listeners("network", network)
            self._apply_rules()

    def _retry_on_demand(self) -> None:
        while not self._closed.wait(ON_DEMAND_INTERVAL):
            with self._operation_lock:
                self._apply_rules()

    def _apply_rules(self) -> None:
        profile = self._profile
        if profile and profile["endpoint"] and matches_network(profile["rules"], self.network):
            self._set_blocking(profile["rules"]["blockOutsideTunnel"])
            if self.network != OFFLINE:
                self._start_tunnel(profile["endpoint"])
        else:
            self._set_blocking(False)

    def _set_blocking(self, is_enforced: bool) -> None:
        if is_enforced != self.status["isBlockingEnforced"]:
            ruleset = KILL_SWITCH_RULESET if is_enforced else "delete table inet kill_switch"
            self._client.host.run("nft", ruleset)
            self._update_status(isBlockingEnforced=is_enforced)

    def _start_tunnel(self, endpoint: JsonObject) -> None:
        if self.status["tunnel"] == "disconnected":
            self._stop_requested.clear()
            self._update_status(tunnel="connecting", hostname=endpoint["hostname"])
            self._tunnel_thread = Thread(target=self._run_tunnel, args=[endpoint], daemon=True)
            self._tunnel_thread.start()

    def _run_tunnel(self, endpoint: JsonObject) -> None:
        credential = Credential(endpoint["username"], endpoint["password"])
        failure = self._client.connect(endpoint["hostname"], credential)
        connected_at = round(time.time() * 1000)
        while not failure and self._client.is_connected:
            state = "reconnecting" if self.network == OFFLINE else "connected"
            self._report_tunnel(tunnel=state, connectedAt=connected_at, failure=None)
            time.sleep(POLL_INTERVAL)
        self._report_tunnel(tunnel="disconnected", hostname=None, connectedAt=None, failure=failure)

    def _report_tunnel(self, **changes: object) -> None:
        # `disconnect` reports the status of a tunnel that it stops.
        with self._status_lock:
            if not self._stop_requested.is_set():
                self._update_status(**changes)

    def _update_status(self, **changes: object) -> None:
        with self._status_lock:
            status = self.status | changes
            if status != self.status:
                self.status = status
                self._notify_listeners("status", status)

    def _notify_listeners(self, event: str, value: JsonObject) -> None:
        for listener in tuple(self.listeners):
            listener(event, value)


def matches_network(rules: JsonObject, network: JsonObject) -> bool:
    if rules["connectOn"] == "untrustedWifi":
        return network["type"] == "wifi" and network["ssid"] not in rules["trustedSsids"]
    return bool(rules["connectOn"] == "everyNetwork")
