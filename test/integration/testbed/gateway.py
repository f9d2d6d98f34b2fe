import secrets
from pathlib import Path

from testbed.certificates import CertificateAuthority
from testbed.charon import Charon
from testbed.host import Host
from testbed.ike_client import Credential
from testbed.process import Process
from testbed.units import read_unit_commands
from testbed.waiting import wait_until

REPLICA_PATH = "/var/lib/duskway/replica.db"
BLOCKLIST_PATH = "/etc/unbound/blocklist.rpz"
BLOCKED_HOSTNAME = "tracker.example"
BLOCKLIST = f"""\
$TTL 60
@ SOA localhost. root.localhost. 1 3600 600 86400 60
  NS localhost.
{BLOCKED_HOSTNAME} CNAME .
*.{BLOCKED_HOSTNAME} CNAME .
"""
# The interpreter may be installed in a directory that only root can read.
AGENT_PRIVILEGES = [
    "setpriv",
    "--reuid=duskway",
    "--regid=freerad",
    "--groups=duskway",
    "--inh-caps=+dac_read_search",
    "--ambient-caps=+dac_read_search",
]


def render_configuration(host: Host, hostname: str, esp_backend: str) -> None:
    environment = {
        "GATEWAY_HOSTNAME": hostname,
        "RADIUS_SECRET": secrets.token_urlsafe(32),
        "ESP_BACKEND": esp_backend,
    }
    host.run("duskway", "gateway", "render", "--output-directory=/", environment=environment)


class Gateway:
    """A host that runs the output of `duskway gateway render`, with its units' commands."""

    agent: Process

    def __init__(
        self, host: Host, hostname: str, authority: CertificateAuthority, dns_address: str
    ) -> None:
        self.host = host
        self.hostname = hostname
        self.charon = Charon(host)
        self._authority = authority
        self._install_configuration()
        self.install_certificate()
        self.unbound = self._start_unbound(dns_address)
        self.freeradius = self._start_service("freeradius", user="freerad")
        self.strongswan = self._start_service("strongswan-starter")
        self.wait_until_ready()

    def start_agent(self, api_url: str, token: str) -> None:
        (command,) = read_unit_commands("ExecStart", self._get_unit_path("duskway-agent.service"))
        environment = {"API_URL": api_url, "GATEWAY_TOKEN": token}
        self.agent = self.host.start("agent", *AGENT_PRIVILEGES, *command, environment=environment)

    def install_certificate(self) -> Path:
        """Issue a certificate, run the renewal hook, and return the certificate's path."""
        lineage = self._authority.write_lineage(self.hostname, self.host.directory)
        self.host.run(
            "/etc/letsencrypt/renewal-hooks/deploy/duskway-gateway",
            environment={"RENEWED_LINEAGE": str(lineage)},
        )
        return lineage / "cert.pem"

    def read_expiry(self, credential: Credential) -> int | None:
        """Return the Unix time at which `credential` expires in the replica, if it is there."""
        # SQLite resolves symlinks, so it cannot open the file through `Host.get_path`.
        query = f"SELECT expires_at FROM credentials WHERE username = '{credential.username}'"
        output = self.host.run("sqlite3", "-readonly", REPLICA_PATH, query).stdout
        return int(output) if output else None

    def wait_for_credential(self, credential: Credential) -> None:
        wait_until(lambda: self.read_expiry(credential), f"{self.hostname} has the credential")

    def wait_until_ready(self) -> None:
        def is_ready() -> bool:
            udp_sockets = self.host.run("ss", "--udp", "--listening", "--numeric").stdout
            has_connections = bool(self.charon.request("get-conns")["conns"])
            return has_connections and all(f":{port} " in udp_sockets for port in (53, 1812))

        wait_until(is_ready, f"the daemons of {self.hostname} listen", ignored_errors=(OSError,))

    def _install_configuration(self) -> None:
        render_configuration(self.host, self.hostname, esp_backend="userspace")
        self.host.run("systemd-sysusers", "duskway.conf")
        self.host.run("sysctl", "--load=/etc/sysctl.d/90-duskway.conf")
        self.host.run("nft", "--file", "/etc/nftables.conf")
        # systemd would create these from StateDirectory= and RuntimeDirectory=.
        self.host.run("install", "-d", "-oduskway", "-gfreerad", "-m750", "/var/lib/duskway")
        self.host.run("install", "-d", "-ofreerad", "/run/freeradius")

    def _start_unbound(self, dns_address: str) -> Process:
        self.host.write_file(BLOCKLIST_PATH, BLOCKLIST)
        # Replaces the root servers and their trust anchor with the testbed's unsigned zone.
        self.host.write_file(
            "/etc/unbound/unbound.conf.d/root-auto-trust-anchor-file.conf",
            f'forward-zone:\n  name: "."\n  forward-addr: {dns_address}\n',
        )
        self._run_pre_start_commands("unbound")
        return self.host.start("unbound", "unbound", "-d", "-p")

    def _start_service(self, name: str, user: str | None = None) -> Process:
        self._run_pre_start_commands(name)
        (command,) = read_unit_commands("ExecStart", self._get_drop_in_path(name))
        return self.host.start(name, *command, user=user)

    def _run_pre_start_commands(self, name: str) -> None:
        for command in read_unit_commands("ExecStartPre", self._get_drop_in_path(name)):
            self.host.run(*command)

    def _get_drop_in_path(self, name: str) -> Path:
        return self._get_unit_path(f"{name}.service.d/duskway.conf")

    def _get_unit_path(self, name: str) -> Path:
        return self.host.get_path(f"/etc/systemd/system/{name}")
