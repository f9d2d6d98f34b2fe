import os

from testbed.gateway import BLOCKED_HOSTNAME
from testbed.network import Network

WEBSITE_HOSTNAME = "site.example"
DOWNLOAD_SIZE = 5_000_000
NGINX_CONFIGURATION = """
daemon off;
events {{}}
http {{
    access_log off;
    server {{
        listen 80;
        listen [::]:80;
        root {directory};
        location = /address {{ return 200 $remote_addr; }}
    }}
}}
"""


class Website:
    """The rest of the internet: a DNS server for `.example`, and a dual-stack HTTP server.

    Every name under WEBSITE_HOSTNAME or BLOCKED_HOSTNAME resolves to this host. `/address`
    returns the caller's address, and `/download` returns DOWNLOAD_SIZE bytes.
    """

    def __init__(self, network: Network) -> None:
        self.host = host = network.add_host("website")
        zones = "".join(
            f'local-zone: "{name}" redirect\n'
            f'local-data: "{name} A {host.ipv4_address}"\n'
            f'local-data: "{name} AAAA {host.ipv6_address}"\n'
            for name in (WEBSITE_HOSTNAME, BLOCKED_HOSTNAME)
        )
        host.write_file(
            "/etc/unbound/unbound.conf",
            f"server:\ninterface: {host.ipv4_address}\naccess-control: 0.0.0.0/0 allow\n"
            f'local-zone: "." static\n{zones}',
        )
        host.start("unbound", "unbound", "-d", "-p")
        (host.directory / "download").write_bytes(os.urandom(DOWNLOAD_SIZE))
        host.write_file(
            "/etc/nginx/nginx.conf", NGINX_CONFIGURATION.format(directory=host.directory)
        )
        host.start("nginx", "nginx")
        host.wait_for_port(53, host.ipv4_address)
        host.wait_for_port(80)
