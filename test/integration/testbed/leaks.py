import json
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from testbed.host import Host
from testbed.waiting import wait_until

COUNTER_RULESET = """
table inet leaks
delete table inet leaks
table inet leaks {{
    counter dns {{}}
    counter ipv4 {{}}
    counter ipv6 {{}}
    chain prerouting {{
        type filter hook prerouting priority raw; policy accept;
        iifname != "{link}" accept
        udp dport {{ 500, 4500 }} accept
        icmpv6 type {{ nd-router-solicit, nd-neighbor-solicit, nd-neighbor-advert }} accept
        ip6 daddr ff02::/16 accept
        meta l4proto {{ tcp, udp }} th dport domain counter name dns accept
        meta nfproto ipv4 counter name ipv4
        meta nfproto ipv6 counter name ipv6
    }}
}}
"""
PROBE_ROUND_COUNT = 20


@dataclass(frozen=True)
class PacketCounts:
    dns: int = 0
    ipv4: int = 0
    ipv6: int = 0


class LeakMonitor:
    """Counts what the ISP receives from `client`, other than IKE, ESP and link-local signalling."""

    def __init__(self, isp: Host, client: Host) -> None:
        self._isp = isp
        self._client = client
        isp.run("nft", COUNTER_RULESET.format(link=client.name))

    @contextmanager
    def send_probes(self, target: Host) -> Iterator[None]:
        """Reset the counts, and send IPv4, IPv6 and DNS datagrams until after the block."""
        self._isp.run("nft", "reset counters table inet leaks")
        command = ("python", "-m", "testbed.probe", target.ipv4_address, target.ipv6_address)
        self._probe = self._client.start("probe", *command)
        try:
            self.wait_for_probes()
            yield
            self.wait_for_probes()
        finally:
            self._probe.kill()
            self._probe.output_path.unlink()

    def wait_for_probes(self) -> None:
        """Wait until the probe has attempted PROBE_ROUND_COUNT more rounds."""
        expected_count = len(self._probe.read_output()) + PROBE_ROUND_COUNT
        wait_until(lambda: len(self._probe.read_output()) >= expected_count, "probes are sent")

    def count_cleartext_packets(self) -> PacketCounts:
        listing = json.loads(
            self._isp.run("nft", "--json", "list counters table inet leaks").stdout
        )
        counters = [entry["counter"] for entry in listing["nftables"] if "counter" in entry]
        return PacketCounts(**{counter["name"]: counter["packets"] for counter in counters})
