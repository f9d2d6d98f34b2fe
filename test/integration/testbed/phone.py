from testbed.ike_client import IkeClient
from testbed.network import INTERFACE, Network, run_ip_commands
from testbed.vpn_system import OFFLINE, WIFI, VpnSystem


class Phone:
    """A client host with a VPN system and a link that can be turned off."""

    def __init__(self, network: Network, client: IkeClient) -> None:
        self.client = client
        self.host = client.host
        self.system = VpnSystem(client)
        self._network = network

    def set_link_up(self, is_up: bool) -> None:
        """Leave or enter airplane mode."""
        if is_up:
            self._network.configure_link(self.host)
        else:
            run_ip_commands(
                self.host, f"link set dev {INTERFACE} down", f"address flush dev {INTERFACE}"
            )
        self.system.set_network(WIFI if is_up else OFFLINE)
