"""The live tunnels of a gateway, grouped by username."""

from collections.abc import Iterable
from dataclasses import dataclass

MAX_TUNNELS_PER_USERNAME = 3


@dataclass(frozen=True)
class Tunnel:
    ike_id: int
    username: str


class TunnelIndex:
    def __init__(self) -> None:
        # Each list is ordered from the oldest tunnel to the newest.
        self._tunnels_by_username: dict[str, list[Tunnel]] = {}
        self._tunnels_by_ike_id: dict[int, Tunnel] = {}

    def __len__(self) -> int:
        return len(self._tunnels_by_ike_id)

    def add_tunnel(self, tunnel: Tunnel) -> None:
        if tunnel.ike_id not in self._tunnels_by_ike_id:
            self._tunnels_by_ike_id[tunnel.ike_id] = tunnel
            self._tunnels_by_username.setdefault(tunnel.username, []).append(tunnel)

    def remove_tunnel(self, ike_id: int) -> None:
        tunnel = self._tunnels_by_ike_id.pop(ike_id, None)
        if tunnel is None:
            return
        tunnels = self._tunnels_by_username[tunnel.username]
        tunnels.remove(tunnel)
        if not tunnels:
            del self._tunnels_by_username[tunnel.username]

    def replace_tunnel(self, old_ike_id: int, tunnel: Tunnel) -> None:
        """Follow an IKE rekey, which gives a tunnel a new id without making it newer."""
        self.add_tunnel(tunnel)
        tunnels = self._tunnels_by_username[tunnel.username]
        old_tunnel = Tunnel(old_ike_id, tunnel.username)
        if old_tunnel in tunnels:
            tunnels.remove(tunnel)
            tunnels.insert(tunnels.index(old_tunnel), tunnel)
        self.remove_tunnel(old_ike_id)

    def get_usernames(self) -> Iterable[str]:
        return self._tunnels_by_username.keys()

    def get_tunnels(self, username: str) -> list[Tunnel]:
        return list(self._tunnels_by_username.get(username, []))

    def get_excess_tunnels(self, username: str) -> list[Tunnel]:
        """Return the oldest tunnels of `username` beyond MAX_TUNNELS_PER_USERNAME."""
        return self.get_tunnels(username)[:-MAX_TUNNELS_PER_USERNAME]
