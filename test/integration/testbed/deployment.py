import itertools
from dataclasses import dataclass
from uuid import uuid4

from testbed.api import Api
from testbed.certificates import CertificateAuthority
from testbed.gateway import Gateway
from testbed.ike_client import Credential, IkeClient
from testbed.network import Network
from testbed.waiting import wait_until
from testbed.website import Website


@dataclass(frozen=True)
class Location:
    id: str
    country_code: str
    city: str
    region: str
    is_premium: bool = False
    has_ipv6: bool = True


TORONTO = Location("ca-toronto", "CA", "Toronto", "NA")
FRANKFURT = Location("de-frankfurt", "DE", "Frankfurt", "EU", has_ipv6=False)
TOKYO = Location("jp-tokyo", "JP", "Tokyo", "OTHER", is_premium=True)


@dataclass(frozen=True)
class Device:
    id: str
    headers: dict[str, str]
    credential: Credential


class Deployment:
    """The VPN service around `api`: gateways that are registered with it, and their clients."""

    def __init__(self, network: Network, api: Api) -> None:
        self.network = network
        self.api = api
        self.website = Website(network)
        self.authority = CertificateAuthority()
        self.gateways: list[Gateway] = []
        self._client_numbers = itertools.count(1)

    def add_gateway(self, location: Location) -> Gateway:
        """Add a location, ranked after the earlier ones, and wait until the API lists it."""
        host = self.network.add_host(location.id, has_ipv6=location.has_ipv6)
        hostname = f"{location.id}.vpn.example"
        gateway = Gateway(host, hostname, self.authority, self.website.host.ipv4_address)
        self.gateways.append(gateway)
        output = self.api.run(
            *("duskway", "locations", "add", location.id),
            f"--country={location.country_code}",
            f"--city={location.city}",
            f"--region={location.region}",
            f"--hostname={hostname}",
            f"--exit-address={host.ipv4_address}",
            f"--exit-address={host.ipv6_address}",
            f"--suggested-rank={len(self.gateways)}",
            "--premium" if location.is_premium else "--free",
        )
        gateway.start_agent(self.api.url, output.strip().removeprefix("GATEWAY_TOKEN="))
        wait_until(lambda: location.id in self.list_location_ids(), f"{location.id} is listed")
        return gateway

    def add_client(self, settings: str = "") -> IkeClient:
        """Add a dual-stack client. It resolves the existing gateways' names without DNS."""
        host = self.network.add_host(f"client-{next(self._client_numbers)}")
        entries = [f"{gateway.host.ipv4_address} {gateway.hostname}\n" for gateway in self.gateways]
        host.write_file("/etc/hosts", "127.0.0.1 localhost\n" + "".join(entries))
        host.write_file("/etc/resolv.conf", f"nameserver {self.website.host.ipv4_address}\n")
        return IkeClient(host, self.authority, settings)

    def list_location_ids(self) -> list[str]:
        return [location["id"] for location in self.api.request("GET", "/servers").json()]

    def register_device(self) -> Device:
        """Register a device and get its credential, as the app does."""
        device_id = str(uuid4())
        headers = {"X-Device-Id": device_id}
        registration = self.api.request("POST", "/devices", headers=headers).raise_for_status()
        headers["Authorization"] = f"Bearer {registration.json()['token']}"
        issued = self.api.request(
            "POST", "/credential", headers=headers, json={"deviceId": device_id}
        ).json()
        return Device(device_id, headers, Credential(issued["username"], issued["password"]))
