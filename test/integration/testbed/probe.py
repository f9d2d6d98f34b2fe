"""`python -m testbed.probe IPV4 IPV6`: sends datagrams, and prints one character per round."""

import socket
import sys
import time
from contextlib import suppress

DISCARD_PORT = 9
DNS_PORT = 53
INTERVAL = 0.002


def send_probes(ipv4_address: str, ipv6_address: str) -> None:
    targets = [
        (socket.AF_INET, ipv4_address, DISCARD_PORT),
        (socket.AF_INET, ipv4_address, DNS_PORT),
        (socket.AF_INET6, ipv6_address, DISCARD_PORT),
    ]
    while True:
        for family, address, port in targets:
            # Sending fails without a route, and when the kill switch drops the packet.
            with socket.socket(family, socket.SOCK_DGRAM) as sender, suppress(OSError):
                sender.sendto(b"probe", (address, port))
        print(end=".")
        time.sleep(INTERVAL)


if __name__ == "__main__":
    send_probes(*sys.argv[1:])
