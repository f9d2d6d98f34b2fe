import socket

from testbed.host import Host
from testbed.website import WEBSITE_HOSTNAME

SOCKET_TIMEOUT = 30


def fetch_exit_address(host: Host, ip_version: int = 4) -> str:
    """Return the address that the website sees for a request from `host`."""
    url = f"http://{WEBSITE_HOSTNAME}/address"
    return host.run("curl", f"-{ip_version}", "--silent", "--show-error", "-m30", url).stdout


def is_resolvable(host: Host, hostname: str) -> bool:
    return host.run("getent", "ahosts", hostname, check=False).returncode == 0


def open_udp_socket(host: Host) -> socket.socket:
    """Open a dual-stack socket on a free port of `host`."""
    with host.enter_network():
        udp_socket = socket.socket(socket.AF_INET6, socket.SOCK_DGRAM)
    udp_socket.bind(("::", 0))
    udp_socket.settimeout(SOCKET_TIMEOUT)
    return udp_socket


def send_datagram(host: Host, payload: bytes, address: str, port: int) -> None:
    with open_udp_socket(host) as sender:
        sender.sendto(payload, (address if ":" in address else f"::ffff:{address}", port))
