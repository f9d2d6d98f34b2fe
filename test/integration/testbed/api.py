import base64
import secrets
from collections.abc import Mapping, Sequence

import httpx

from dev.server.geoip import write_asn_database, write_city_database
from testbed.databases import Postgres, Redis
from testbed.network import Network
from testbed.waiting import wait_until

API_PORT = 8000
ALIAS_DOMAIN = "alias.example"
PRODUCTION_COMMAND = ("python", "-m", "duskway.main", "api")
DEV_STORE_COMMAND = ("python", "-m", "testbed.api_entry")


class Api:
    """The host `api`: a migrated PostgreSQL database, Redis and one API process.

    `environment` adds to or overrides the settings. Pass `self.environment` to other processes,
    such as the worker, that need the same settings.
    """

    def __init__(
        self,
        network: Network,
        *,
        command: Sequence[str] = PRODUCTION_COMMAND,
        environment: Mapping[str, str] | None = None,
    ) -> None:
        self.host = network.add_host("api")
        self.postgres = Postgres(self.host)
        self.redis = Redis(self.host)
        self.url = f"http://{self.host.ipv4_address}:{API_PORT}"
        city_path, asn_path = self.host.directory / "city.mmdb", self.host.directory / "asn.mmdb"
        write_city_database(city_path)
        write_asn_database(asn_path)
        self.environment = {
            "DATABASE_URL": self.postgres.url,
            "BROKER_URL": self.redis.url,
            "API_HOST": "0.0.0.0",
            "GEOIP_CITY_PATH": str(city_path),
            "GEOIP_ASN_PATH": str(asn_path),
            "API_PORT": str(API_PORT),
            "PUBLIC_URL": self.url,
            "ALIAS_DOMAIN": ALIAS_DOMAIN,
            "TOKEN_SECRET": secrets.token_urlsafe(48),
            "HASH_SECRET": secrets.token_urlsafe(48),
            "ENCRYPTION_KEYS": base64.urlsafe_b64encode(secrets.token_bytes(32)).decode(),
            **(environment or {}),
        }
        self.run("duskway", "migrate")
        self.process = self.host.start("api", *command, environment=self.environment)
        self.wait_until_ready()

    def run(self, *command: str) -> str:
        """Run an operator command with the API's settings and return its stdout."""
        return self.host.run(*command, environment=self.environment).stdout

    def request(
        self,
        method: str,
        path: str,
        *,
        headers: Mapping[str, str] | None = None,
        json: object = None,
    ) -> httpx.Response:
        with self.host.enter_network():
            return httpx.request(
                method, self.url + path, headers=headers, json=json, trust_env=False, timeout=30
            )

    def wait_until_ready(self) -> None:
        def is_ready() -> bool:
            if not self.process.is_running:
                raise RuntimeError(f"The API process exited:\n{self.process.read_output()}")
            return self.request("GET", "/health").is_success

        wait_until(is_ready, "GET /health answers 200", ignored_errors=(httpx.TransportError,))
