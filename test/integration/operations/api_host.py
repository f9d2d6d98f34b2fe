"""An API host that is set up and operated by the commands in docs/operations.md."""

import re
import ssl
from itertools import groupby
from typing import Any

import httpx
from pytest_httpserver import HTTPServer

from dev.server.geoip import write_asn_database, write_city_database
from operations.service_manager import POSTGRES_VERSION, ServiceManager, parse_assignments
from testbed.certificates import CertificateAuthority
from testbed.host import REPOSITORY_ROOT, Host
from testbed.network import Network
from testbed.units import INSTALLED_PROGRAMS
from tests.support.app_store_mock import AppStoreMock
from tests.support.play_store_mock import PlayStoreMock

API_HOSTNAME = "api.example.com"
MANUAL = (REPOSITORY_ROOT / "docs/operations.md").read_text()
SETTINGS_PATHS = ("/etc/duskway/api.env", "/etc/duskway/secrets.env")
# Empty mounts that hide the real machine's cluster and logs. They are not under `host.directory`.
TMPFS_DIRECTORIES = ("/etc/postgresql", "/var/lib/postgresql", "/var/log")


def read_code_block(heading: str) -> str:
    """Return the first code block under `heading` in the manual."""
    match = re.search(rf"^#+ {heading}\n.*?^```\w+\n(.*?)^```", MANUAL, re.DOTALL | re.MULTILINE)
    assert match, f"docs/operations.md has no code block under {heading!r}"
    return match[1].replace("/opt/duskway/deploy", f"{REPOSITORY_ROOT}/deploy")


def set_server_name(request: httpx.Request) -> None:
    # The test process cannot resolve API_HOSTNAME, so it connects by address.
    request.extensions["sni_hostname"] = API_HOSTNAME


class PublicNetwork(Network):
    """A network whose hosts resolve the API's name and trust its certificate."""

    def __init__(self) -> None:
        super().__init__()
        self.authority = CertificateAuthority()

    def add_host(self, name: str, *, has_ipv6: bool = True) -> Host:
        host = super().add_host(name, has_ipv6=has_ipv6)
        host.write_file("/etc/ssl/certs/ca-certificates.crt", self.authority.root.certificate_pem)
        with host.get_path("/etc/hosts").open("a") as hosts_file:
            hosts_file.write(f"{self.hosts['api'].ipv4_address} {API_HOSTNAME}\n")
        return host


class ApiHost:
    """Has the interface of testbed.api.Api that Deployment uses. Requests come from `phone`."""

    url = f"https://{API_HOSTNAME}"

    def __init__(self, network: PublicNetwork) -> None:
        self.host = network.add_host("api")
        self.phone = network.add_host("phone")
        self.address = self.host.ipv4_address
        self.services = ServiceManager(self.host)
        self.ssl_context = ssl.create_default_context(cadata=network.authority.root.certificate_pem)
        self._store_server = HTTPServer("127.0.0.1", threaded=True)
        with self.host.enter_network():
            self._store_server.start()
        self.app_store = AppStoreMock(self._store_server, self.host.directory)
        self.play_store = PlayStoreMock(self._store_server, self.host.directory)
        self.mail_sink = self.host.start(
            "mail-sink", "python", "-m", "aiosmtpd", "--nosetuid", "--listen", "127.0.0.1:10025"
        )
        self._replace_install_section(network.authority)

    @property
    def environment(self) -> dict[str, str]:
        texts = [self.host.get_path(path).read_text() for path in SETTINGS_PATHS]
        return parse_assignments("".join(texts).splitlines())

    def configure(self) -> None:
        """Follow the set-up in the manual, up to its section "Start"."""
        self._run_script(read_code_block("Configure the host"))
        self._run_script(read_code_block("Create the database and the secrets"))
        self._run_script(read_code_block("Add the store credentials"))
        self._write_settings()

    def close(self) -> None:
        self._store_server.stop()
        # A killed server would leave its System V memory segment on the real machine.
        if "postgresql" in self.services.processes:
            self.services.stop("postgresql")

    def follow_section(self, heading: str, **variables: str) -> str:
        """Run a section's commands in a shell with the settings loaded, and return the output."""
        preamble = "".join(f"{name}={value}\n" for name, value in variables.items())
        return self._run_script(read_code_block(heading), self._build_preamble() + preamble)

    def run(self, *command: str) -> str:
        return self.host.run("bash", "-ec", f'{self._build_preamble()}"$@"', "-", *command).stdout

    def execute_sql(self, statement: str) -> list[str]:
        command = ("psql", "--no-psqlrc", "-qAt", "-c", statement, "duskway")
        return self.host.run(*command, user="postgres").stdout.splitlines()

    def create_client(self) -> httpx.Client:
        """Return a client that must be used inside `enter_network` of some host."""
        return httpx.Client(
            base_url=f"https://{self.address}",
            verify=self.ssl_context,
            event_hooks={"request": [set_server_name]},
            trust_env=False,
            timeout=60,
        )

    def request(self, method: str, path: str, **options: Any) -> httpx.Response:
        with self.phone.enter_network(), self.create_client() as client:
            return client.request(method, path, **options)

    def _build_preamble(self) -> str:
        # The testbed's PATH already has the server's programs.
        return read_code_block("Load the settings").replace(f"{INSTALLED_PROGRAMS}:", "")

    def _run_script(self, script: str, preamble: str = "") -> str:
        output = ""
        for is_systemctl, lines in groupby(
            script.splitlines(), lambda line: line.startswith("systemctl ")
        ):
            if is_systemctl:
                for line in lines:
                    self.services.run_systemctl(*line.split()[1:])
            else:
                commands = f"cd {self.host.directory}\n{preamble}" + "\n".join(lines)
                output += self.host.run("bash", "-e", "-o", "pipefail", "-c", commands).stdout
        return output

    def _replace_install_section(self, authority: CertificateAuthority) -> None:
        """Produce what apt-get, certbot and `duskway geoip update` would."""
        for path in TMPFS_DIRECTORIES:
            self.host.run("mount", "-t", "tmpfs", "-o", "mode=755", "tmpfs", path)
        self.host.run("mkdir", "/var/log/nginx")
        self.host.run("install", "-d", "-oredis", "/var/lib/redis")
        self.host.run("install", "-d", "-opostgres", "/run/postgresql")
        self.host.run("pg_createcluster", "--port=5432", POSTGRES_VERSION, "main")
        lineage = authority.write_lineage(API_HOSTNAME, self.host.directory)
        chain = (lineage / "cert.pem").read_text() + (lineage / "chain.pem").read_text()
        directory = "/etc/letsencrypt/live/duskway-api"
        self.host.write_file(f"{directory}/fullchain.pem", chain)
        self.host.write_file(f"{directory}/privkey.pem", (lineage / "privkey.pem").read_text())
        write_city_database(self.host.directory / "city.mmdb")
        write_asn_database(self.host.directory / "asn.mmdb")

    def _write_settings(self) -> None:
        mock_settings = self.app_store.environment | self.play_store.environment
        settings = {
            **parse_assignments(read_code_block("Write the settings").splitlines()),
            **{name: value for name, value in mock_settings.items() if "_PATH" not in name},
            "SMTP_RELAY_URL": "smtp://127.0.0.1:10025",
            "GEOIP_CITY_PATH": str(self.host.directory / "city.mmdb"),
            "GEOIP_ASN_PATH": str(self.host.directory / "asn.mmdb"),
        }
        lines = [f"{name}={value}\n" for name, value in settings.items()]
        self.host.write_file("/etc/duskway/api.env", "".join(lines))
