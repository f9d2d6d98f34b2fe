"""Every server that deploy/ configures, joined as docs/operations.md describes."""

import sys
from pathlib import Path

from mail.mail_host import MailHost
from operations.api_host import ApiHost, PublicNetwork
from testbed.deployment import TOKYO, TORONTO, Deployment
from testbed.host import REPOSITORY_ROOT, Host
from testbed.process import Process
from testbed.waiting import wait_until

API_SERVICES = (
    "redis-server",
    "duskway-api@8000",
    "duskway-api@8001",
    "duskway-worker",
    "duskway-beat",
    "nginx",
)
BROKER_MONITOR = "redis-monitor"


class PrivateTmpNetwork(PublicNetwork):
    """Each host's /tmp is under its `directory`, for the programs that ignore $TMPDIR."""

    def add_host(self, name: str, *, has_ipv6: bool = True) -> Host:
        host = super().add_host(name, has_ipv6=has_ipv6)
        private_tmp = host.directory / "tmp"
        shared_paths = {self.directory, REPOSITORY_ROOT, Path(sys.prefix), Path(sys.base_prefix)}
        for path in sorted(path for path in shared_paths if path.is_relative_to("/tmp")):
            host.run("mount", "--bind", "--mkdir", path, private_tmp / path.relative_to("/tmp"))
        host.run("mount", "--rbind", private_tmp, "/tmp")
        return host


class Production:
    def __init__(self, network: PublicNetwork, api: ApiHost) -> None:
        self.api = api
        api.configure()
        database_url = api.environment["DATABASE_URL"].replace("127.0.0.1", api.address)
        self.mail = MailHost(network, api, {"DATABASE_URL": f"{database_url}?sslmode=require"})
        api.follow_section(
            "Admit the mail host", api_address=api.address, mail_address=self.mail.host.ipv4_address
        )
        relay_setting = f"SMTP_RELAY_URL={self.mail.relay_url}"
        api.host.run("sed", "-i", f"/^SMTP_RELAY_URL=/c{relay_setting}", "/etc/duskway/api.env")
        api.follow_section("Start")
        self._start_broker_monitor()
        self.deployment = Deployment(network, api)
        self.gateways = [self.deployment.add_gateway(location) for location in (TORONTO, TOKYO)]
        self.hosts = [api.host, self.mail.host, *(gateway.host for gateway in self.gateways)]

    def stop_services(self) -> None:
        """Make the services write what they buffer or save on exit. PostgreSQL stays up."""
        for process in (self.mail.postfix, *self._list_daemons()):
            process.stop()
        self.api.services.run_systemctl("stop", *reversed(API_SERVICES))
        self._broker_monitor.wait()

    def start_services(self) -> None:
        for process in self._list_daemons():
            process.start()
        self.api.services.run_systemctl("start", *API_SERVICES)
        self._start_broker_monitor()
        self.mail.restart_postfix()
        for gateway in self.gateways:
            gateway.wait_until_ready()

    def _list_daemons(self) -> list[Process]:
        daemons = [self.mail.forwarder]
        for gateway in self.gateways:
            daemons += [gateway.agent, gateway.strongswan, gateway.freeradius, gateway.unbound]
        return daemons

    def _start_broker_monitor(self) -> None:
        # A dump would miss the counters that have expired and the jobs that were consumed.
        self._broker_monitor = self.api.host.start(BROKER_MONITOR, "redis-cli", "MONITOR")
        wait_until(
            lambda: "cmd=monitor" in self.api.host.run("redis-cli", "CLIENT", "LIST").stdout,
            "Redis reports its commands",
        )
