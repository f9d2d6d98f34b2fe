"""A mail host that runs the files of deploy/mail unchanged."""

import shutil
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from uuid import uuid4

import dkim
import httpx
from prometheus_client.parser import text_string_to_metric_families

from mail.provider import (
    DKIM_SELECTOR,
    DMARC_POLICIES,
    SMTP_PORT,
    DkimKey,
    Provider,
    connect_smtp,
    serialize_private_key,
)
from testbed.api import ALIAS_DOMAIN, Api
from testbed.certificates import create_identity
from testbed.host import REPOSITORY_ROOT, Host
from testbed.network import Network
from testbed.units import read_unit_commands
from testbed.waiting import wait_until

DEPLOY_DIRECTORY = REPOSITORY_ROOT / "deploy/mail"
FORWARDER_UNIT = DEPLOY_DIRECTORY / "etc/systemd/system/duskway-forwarder.service"
RESOLVER_CONFIG_PATH = "/etc/unbound/unbound.conf.d/duskway.conf"
HOSTNAME = f"mail.{ALIAS_DOMAIN}"
FORWARDER_PORT = 2525
RELAY_PORT = 10025
POLICY_PORT = 10040
METRICS_PORT = 9125
MAX_TXT_STRING_LENGTH = 255


class MailHost:
    """The hosts `mail` and `provider`. `api` must run with the dev store.

    Call `provider.start_receiving()` to collect what Postfix delivers.
    """

    def __init__(
        self, network: Network, api: Api, environment: Mapping[str, str] | None = None
    ) -> None:
        self.api = api
        self.host = host = network.add_host("mail", has_ipv6=False)
        self.provider = Provider(network.add_host("provider", has_ipv6=False))
        self.relay_url = f"smtp://{host.ipv4_address}:{RELAY_PORT}"
        self._dkim_key = DkimKey()

        self._install_files()
        self._start_resolver()
        self._start_milter("opendkim")
        self._start_milter("opendmarc")
        host.run("postconf", f"mynetworks = 127.0.0.1 {api.host.ipv4_address}")
        host.run("postfix", "check")
        self.postfix = host.start("postfix", "/usr/lib/postfix/sbin/master", "-s")
        self.forwarder = host.start(
            "forwarder",
            *read_unit_commands("ExecStart", FORWARDER_UNIT)[0],
            environment={
                **api.environment,
                "SMTP_RELAY_URL": f"smtp://127.0.0.1:{RELAY_PORT}",
                **(environment or {}),
            },
        )
        self.wait_until_ready()

    def wait_until_ready(self) -> None:
        self.host.wait_for_port(RELAY_PORT)
        self.host.wait_for_port(POLICY_PORT)

    def restart_forwarder(self) -> None:
        self.forwarder.kill()
        self.forwarder.start()
        self.wait_until_ready()

    def restart_postfix(self) -> None:
        self.postfix.kill()
        # The master's killed children hold its listening sockets a little longer than it does.
        listeners = ["ss", "-Hltn", f"sport = :{SMTP_PORT} or sport = :{RELAY_PORT}"]
        wait_until(lambda: not self.host.run(*listeners).stdout, "Postfix's ports are free")
        self.postfix.start()
        self.wait_until_ready()

    def register_subscriber(self) -> dict[str, str]:
        """Return the headers of a new device with an active subscription."""
        headers = {"X-Device-Id": str(uuid4())}
        token = self.api.request("POST", "/devices", headers=headers).json()["token"]
        headers["Authorization"] = f"Bearer {token}"
        receipt = {"store": "app_store", "receipt": f"dev:{uuid4()}"}
        self.api.request("POST", "/entitlement", headers=headers, json=receipt).raise_for_status()
        return headers

    def create_alias(self, headers: Mapping[str, str], destination: str) -> dict[str, str]:
        body = {"destination": destination, "label": "Shops"}
        response = self.api.request("POST", "/aliases", headers=headers, json=body)
        alias: dict[str, str] = response.raise_for_status().json()
        return alias

    def send_mail(
        self, sender: str, recipients: Sequence[str], content: bytes, source: Host | None = None
    ) -> None:
        """Deliver `content` to port 25 over TLS, from the provider unless `source` is given."""
        with connect_smtp(source or self.provider.host, self.host.ipv4_address) as client:
            client.starttls()
            refused = client.sendmail(sender, recipients, content, ["BODY=8BITMIME", "SMTPUTF8"])
        assert not refused

    def verify_dkim(self, content: bytes) -> bool:
        """Check the first signature with dkimpy. Only the alias domain's key is published."""

        def get_record(name: bytes, timeout: int) -> bytes | None:
            is_ours = name.decode() == f"{DKIM_SELECTOR}._domainkey.{ALIAS_DOMAIN}."
            return self._dkim_key.dns_record.encode() if is_ours else None

        return bool(dkim.verify(content, dnsfunc=get_record))

    def get_outcome_count(self, label: str) -> int:
        with self.host.enter_network():
            response = httpx.get(f"http://127.0.0.1:{METRICS_PORT}/metrics", trust_env=False)
        return sum(
            int(sample.value)
            for family in text_string_to_metric_families(response.text)
            for sample in family.samples
            if sample.name == "duskway_mail_messages_total" and sample.labels["outcome"] == label
        )

    @contextmanager
    def expect_outcome(self, label: str) -> Iterator[None]:
        """Wait after the block until the forwarder has counted one more `label`."""
        previous_count = self.get_outcome_count(label)
        yield
        wait_until(lambda: self.get_outcome_count(label) > previous_count, f"outcome is {label}")
        self.drain_queue()

    def drain_queue(self) -> None:
        """Retry deferred mail at once, until Postfix's queue is empty."""

        def is_queue_empty() -> bool:
            self.host.run("postqueue", "-f")
            return not self.host.run("postqueue", "-j").stdout

        wait_until(is_queue_empty, "the Postfix queue is empty", timeout=180, interval=0.5)

    def find_files_containing(self, texts: Sequence[str]) -> list[str]:
        """Search everything that the host has written, its syslog and process output included."""
        patterns = [f"--regexp={text}" for text in texts]
        command = ["grep", "--recursive", "--files-with-matches", "--fixed-strings", *patterns]
        return self.host.run(*command, self.host.directory, check=False).stdout.splitlines()

    def _install_files(self) -> None:
        host = self.host
        shutil.copytree(DEPLOY_DIRECTORY / "etc", host.get_path("/etc"), dirs_exist_ok=True)
        key_path = f"/etc/dkimkeys/{DKIM_SELECTOR}.private"
        host.write_file(key_path, self._dkim_key.pem.decode())
        host.run("chown", "opendkim", key_path)
        host.run("chmod", "600", key_path)
        identity = create_identity(HOSTNAME, None)
        lineage = f"/etc/letsencrypt/live/{HOSTNAME}"
        host.write_file(f"{lineage}/fullchain.pem", identity.certificate_pem)
        host.write_file(f"{lineage}/privkey.pem", serialize_private_key(identity.key).decode())

    def _start_milter(self, name: str) -> None:
        host = self.host
        host.run("usermod", "--append", "--groups", name, "postfix")
        host.run("install", "--directory", f"--owner={name}", f"/run/{name}")
        host.start(name, name, "-f")
        wait_until(host.get_path(f"/run/{name}/{name}.sock").exists, f"{name} listens")

    def _start_resolver(self) -> None:
        provider = self.provider
        records = build_domain_records(ALIAS_DOMAIN, self.host, self._dkim_key, "reject")
        for domain, policy in DMARC_POLICIES.items():
            records += build_domain_records(domain, provider.host, provider.dkim_key, policy)
        zone = "".join(f"local-data: '{record}'\n" for record in records)
        self.host.write_file(
            "/etc/unbound/unbound.conf",
            f'include-toplevel: "{RESOLVER_CONFIG_PATH}"\nserver:\nlocal-zone: "." static\n{zone}',
        )
        self.host.start("unbound", "unbound", "-d", "-p")
        self.host.wait_for_port(53)


def build_domain_records(domain: str, host: Host, key: DkimKey, policy: str) -> list[str]:
    key_strings = " ".join(
        f'"{key.dns_record[offset : offset + MAX_TXT_STRING_LENGTH]}"'
        for offset in range(0, len(key.dns_record), MAX_TXT_STRING_LENGTH)
    )
    return [
        f"mail.{domain} A {host.ipv4_address}",
        f"{domain} MX 10 mail.{domain}",
        f'{domain} TXT "v=spf1 mx -all"',
        f'_dmarc.{domain} TXT "v=DMARC1; p={policy}"',
        f"{DKIM_SELECTOR}._domainkey.{domain} TXT {key_strings}",
    ]
