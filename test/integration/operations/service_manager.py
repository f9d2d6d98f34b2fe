"""Stands in for systemd, which the testbed's hosts lack, using the installed unit files."""

import os
import signal
from pathlib import Path

from testbed.host import Argument, Host
from testbed.process import Process
from testbed.units import read_unit_commands
from testbed.waiting import wait_until

POSTGRES_PROGRAMS = max(Path("/usr/lib/postgresql").glob("*/bin"))
POSTGRES_VERSION = POSTGRES_PROGRAMS.parent.name
# Foreground equivalents of Debian's units: user, command and port.
PACKAGED_SERVICES: dict[str, tuple[str | None, list[Argument], int]] = {
    "postgresql": (
        "postgres",
        [POSTGRES_PROGRAMS / "postgres", "-D", f"/etc/postgresql/{POSTGRES_VERSION}/main"],
        5432,
    ),
    "redis-server": ("redis", ["redis-server", "/etc/redis/redis.conf"], 6379),
    "nginx": (None, ["nginx", "-g", "daemon off;"], 443),
}
# The interpreter may be installed in a directory that only root can read.
READ_CAPABILITY = ["--inh-caps=+dac_read_search", "--ambient-caps=+dac_read_search"]


def parse_assignments(lines: list[str]) -> dict[str, str]:
    return dict(line.split("=", 1) for line in lines if line)


class ServiceManager:
    def __init__(self, host: Host) -> None:
        self.host = host
        self.processes: dict[str, Process] = {}

    def run_systemctl(self, verb: str, *arguments: str) -> None:
        for name in arguments:
            if name == "--now":
                continue
            if verb == "reload":
                os.kill(self.processes[name].pid, signal.SIGHUP)
            if verb in ("stop", "restart") and name in self.processes:
                self.stop(name)
            if verb in ("enable", "start", "restart"):
                self.start(name)

    def start(self, name: str) -> None:
        """Start a service and wait until it serves."""
        if name in PACKAGED_SERVICES:
            self._start_packaged_service(name)
        else:
            self._start_unit(name)

    def stop(self, name: str) -> None:
        # SIGTERM would make PostgreSQL wait for its clients.
        self.processes[name].stop(signal.SIGINT if name == "postgresql" else signal.SIGTERM)

    def _start_packaged_service(self, name: str) -> None:
        user, command, port = PACKAGED_SERVICES[name]
        process = self.processes[name] = self.host.start(name, *command, user=user)

        def is_ready() -> bool:
            # As with Restart=: PostgreSQL exits while backends of a killed server remain.
            if not process.is_running:
                process.start()
            if name == "postgresql":
                return self.host.run("pg_isready", check=False).returncode == 0
            self.host.connect("127.0.0.1", port).close()
            return True

        wait_until(is_ready, f"{name} serves", ignored_errors=(OSError,))

    def _start_unit(self, name: str) -> None:
        [[user]] = self._read_unit(name, "User")
        environment = parse_assignments([item for [item] in self._read_unit(name, "Environment")])
        for [path] in self._read_unit(name, "EnvironmentFile"):
            environment |= parse_assignments(self.host.get_path(path).read_text().splitlines())
        for [directory] in self._read_unit(name, "StateDirectory"):
            self.host.run("install", "-d", "-o", user, f"/var/lib/{directory}")
        [command] = self._read_unit(name, "ExecStart")
        identity = ["setpriv", f"--reuid={user}", f"--regid={user}", "--init-groups"]
        self.processes[name] = self.host.start(
            name, *identity, *READ_CAPABILITY, *command, environment=environment
        )
        for command in self._read_unit(name, "ExecStartPost"):
            self.host.run(*command)

    def _read_unit(self, name: str, key: str) -> list[list[str]]:
        template, separator, instance = name.partition("@")
        path = self.host.get_path(f"/etc/systemd/system/{template}{separator}.service")
        return [
            [word.replace("%i", instance) for word in words]
            for words in read_unit_commands(key, path)
        ]
