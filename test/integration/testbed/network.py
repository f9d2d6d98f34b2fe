import itertools
import shutil
import subprocess
import tempfile
from pathlib import Path
from typing import Self

from testbed.host import Host

ROUTER_LINK_ADDRESS = "fe80::1"
INTERFACE = "eth0"


class Network:
    """Hosts joined by one router, `isp`, with no route outside.

    The namespaces are anonymous, so any number of networks can run at once.
    """

    def __init__(self) -> None:
        self._host_numbers = itertools.count(1)
        self.hosts: dict[str, Host] = {}

    def __enter__(self) -> Self:
        self.directory = Path(tempfile.mkdtemp(prefix="duskway-"))
        # Daemons that run as their own users must traverse it.
        self.directory.chmod(0o755)
        self.isp = self._create_host("isp")
        self.isp.run("sysctl", "net.ipv4.ip_forward=1", "net.ipv6.conf.all.forwarding=1")
        run_ip_commands(
            self.isp,
            f"address add {self.isp.ipv4_address} dev lo",
            f"address add {self.isp.ipv6_address} dev lo",
        )
        return self

    def __exit__(self, *_: object) -> None:
        for host in reversed(list(self.hosts.values())):
            self.remove_host(host)
        shutil.rmtree(self.directory)

    def add_host(self, name: str, *, has_ipv6: bool = True) -> Host:
        """Add a host with addresses from the documentation ranges.

        `name` is also the name of its link on `isp`, so it is limited to 15 characters.
        """
        host = self._create_host(name)
        # Run outside the hosts, whose PID namespaces hide each other's PIDs.
        subprocess.run(
            f"ip link add name {name} netns {self.isp.pid}"
            f" type veth peer name {INTERFACE} netns {host.pid}".split(),
            check=True,
        )
        self.configure_link(host, has_ipv6=has_ipv6)
        return host

    def remove_host(self, host: Host) -> None:
        """End the processes and namespaces of `host`, and delete its files."""
        self.hosts.pop(host.name).close()
        shutil.rmtree(host.directory)

    def configure_link(self, host: Host, *, has_ipv6: bool = True) -> None:
        """Bring up the link between `host` and `isp`, with its addresses and routes."""
        run_ip_commands(
            self.isp,
            f"link set dev {host.name} up",
            f"address replace {ROUTER_LINK_ADDRESS}/64 dev {host.name} nodad",
            f"route replace {host.ipv4_address} dev {host.name}",
            f"route replace {host.ipv6_address} dev {host.name}",
        )
        run_ip_commands(
            host,
            f"link set dev {INTERFACE} up",
            f"address replace {host.ipv4_address} dev {INTERFACE}",
            f"route replace default via {self.isp.ipv4_address} dev {INTERFACE} onlink",
        )
        if has_ipv6:
            run_ip_commands(
                host,
                f"address replace {host.ipv6_address} dev {INTERFACE} nodad",
                f"route replace default via {ROUTER_LINK_ADDRESS} dev {INTERFACE}",
            )

    def _create_host(self, name: str) -> Host:
        number = next(self._host_numbers)
        host = Host(name, self.directory / name, f"203.0.113.{number}", f"2001:db8::{number}")
        self.hosts[name] = host
        # Duplicate address detection would delay the first IPv6 packet by a second.
        host.run("sysctl", "net.ipv6.conf.default.accept_dad=0")
        return host


def run_ip_commands(host: Host, *commands: str) -> None:
    host.run("ip", "-batch", "-", input_text="\n".join(commands) + "\n")
