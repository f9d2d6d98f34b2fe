"""Delays a host's packets in user space, because the kernel may lack the netem qdisc."""

import fcntl
import os
import struct
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from queue import SimpleQueue
from threading import Thread

from testbed.host import Host
from testbed.network import run_ip_commands
from testbed.waiting import wait_until

TUNSETIFF = 0x400454CA
IFF_TUN_NO_PI = 0x1001
DELAY_INTERFACE = "delay0"
ROUTING_TABLE = 100
MAX_PACKET_SIZE = 65535


@contextmanager
def add_latency(isp: Host, host: Host, seconds: float) -> Iterator[None]:
    """Add `seconds` to the IPv4 round-trip time of `host`."""
    process = isp.start("latency", "python", "-m", "testbed.latency", str(seconds))
    wait_until(process.read_output, f"{DELAY_INTERFACE} exists")
    rule = f"iif {host.name} table {ROUTING_TABLE}"
    run_ip_commands(
        isp,
        f"link set {DELAY_INTERFACE} up",
        f"route add default dev {DELAY_INTERFACE} table {ROUTING_TABLE}",
        f"rule add {rule}",
    )
    try:
        yield
    finally:
        run_ip_commands(isp, f"rule delete {rule}")
        process.kill()
        process.output_path.unlink()


def delay_packets(seconds: float) -> None:
    """Write each packet that is routed into DELAY_INTERFACE back after `seconds`."""
    tun = os.open("/dev/net/tun", os.O_RDWR)
    fcntl.ioctl(tun, TUNSETIFF, struct.pack("16sH", DELAY_INTERFACE.encode(), IFF_TUN_NO_PI))
    print("ready")
    queue: SimpleQueue[tuple[bytes, float]] = SimpleQueue()

    def read_packets() -> None:
        while True:
            queue.put((os.read(tun, MAX_PACKET_SIZE), time.monotonic() + seconds))

    Thread(target=read_packets, daemon=True).start()
    while True:
        packet, due_time = queue.get()
        time.sleep(max(0, due_time - time.monotonic()))
        os.write(tun, packet)


if __name__ == "__main__":
    delay_packets(float(sys.argv[1]))
