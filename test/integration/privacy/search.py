"""Searches everything that the servers have written."""

import re
from collections.abc import Iterator, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from operations.api_host import TMPFS_DIRECTORIES
from privacy.markers import Marker, build_patterns, contains_pattern
from privacy.production import BROKER_MONITOR, Production
from testbed.host import Host
from testbed.waiting import wait_until

# Groups of files, by their names in docs/privacy.md. Any other file is reported by its path.
FILE_GROUPS = {
    "PostgreSQL's files": r"api:/var/lib/postgresql/\d+/main/(base|pg_wal|pg_notify)/.*",
    "gateway replica": r".*:/var/lib/duskway/replica\.db(-wal)?",
    "mail queue": r"mail:/var/spool/postfix/(incoming|active|deferred|defer|bounce)/.*",
}
# The testbed's stand-in for the public DNS, which names the other parties' mail domains.
MAIL_ZONE_FILE = "mail:/etc/unbound/unbound.conf"

Findings = dict[Marker, set[str]]


def find_markers(production: Production, values: Mapping[Marker, Sequence[str]]) -> Findings:
    """Return the names of the sources that hold each marker."""
    patterns = {marker: build_patterns(values[marker]) for marker in Marker}
    findings: Findings = {marker: set() for marker in Marker}
    for source, content in read_sources(production):
        for marker in Marker:
            if contains_pattern(content, patterns[marker]):
                findings[marker].add(source)
    return findings


def read_sources(production: Production) -> Iterator[tuple[str, bytes]]:
    api_host = production.api.host
    yield from read_database_dump(api_host)
    monitor_output = (api_host.directory / "output" / f"{BROKER_MONITOR}.log").read_bytes()
    # MONITOR prints a binary argument with backslash escapes.
    yield "broker", monitor_output.decode("unicode_escape", "ignore").encode("latin-1")
    for host in production.hosts:
        flush_syslog(host)
        yield from read_files(host, host.directory, "")
        for directory in ("/dev/shm", *(TMPFS_DIRECTORIES if host is api_host else ())):
            yield from read_files(host, host.get_path(directory), directory)


def read_database_dump(host: Host) -> Iterator[tuple[str, bytes]]:
    """Yield the rows of each table under its name, and then the rest of the dump."""
    dump = host.run("pg_dumpall", user="postgres").stdout
    table_pattern = re.compile(r"^COPY public\.(\w+) .*?^\\\.$", re.DOTALL | re.MULTILINE)
    for match in table_pattern.finditer(dump):
        yield match[1], match[0].encode()
    yield "database schema", table_pattern.sub("", dump).encode()


def flush_syslog(host: Host) -> None:
    sentinel = uuid4().hex
    host.run("logger", sentinel)
    log_path = host.directory / "output/syslog.log"
    wait_until(lambda: sentinel.encode() in log_path.read_bytes(), f"syslog of {host.name} is read")


def read_files(host: Host, root: Path, mount_point: str) -> Iterator[tuple[str, bytes]]:
    for path in root.rglob("*"):
        name = f"{host.name}:{mount_point}/{path.relative_to(root)}"
        if path.is_file() and not path.is_symlink() and name != MAIL_ZONE_FILE:
            # Running services delete their temporary files.
            with suppress(FileNotFoundError):
                yield get_source_name(name), path.read_bytes()


def get_source_name(file_name: str) -> str:
    groups = (group for group, pattern in FILE_GROUPS.items() if re.fullmatch(pattern, file_name))
    return next(groups, file_name)
