import shutil
from pathlib import Path

from testbed.host import Host
from testbed.process import Process
from testbed.waiting import wait_until

DATABASE_NAME = "duskway"
REDIS_PORT = 6379


class Postgres:
    """A private cluster with an empty database. Its server log is the output of `process`."""

    def __init__(self, host: Host) -> None:
        self.host = host
        self.url = f"postgresql://postgres@{host.ipv4_address}/{DATABASE_NAME}"
        # Debian keeps the server programs off PATH.
        programs = max(Path("/usr/lib/postgresql").glob("*/bin"))
        cluster = host.directory / "postgres"
        cluster.mkdir()
        shutil.chown(cluster, "postgres")
        host.run(programs / "initdb", "--auth=trust", "--no-sync", cluster, user="postgres")
        (cluster / "pg_hba.conf").write_text("host all all all trust\n")
        options = ["-D", str(cluster), "-h", "*", "-k", "", "-c", "fsync=off"]
        self.process = host.start("postgres", programs / "postgres", *options, user="postgres")
        self.wait_until_ready()
        host.run("createdb", "--host=127.0.0.1", "--username=postgres", DATABASE_NAME)

    def wait_until_ready(self) -> None:
        wait_until(
            lambda: self.host.run("pg_isready", "--dbname", self.url, check=False).returncode == 0,
            "PostgreSQL accepts connections",
        )

    def execute(self, statement: str) -> list[str]:
        """Return one line per result row, with `|` between columns."""
        options = ["--no-psqlrc", "--quiet", "--tuples-only", "--no-align"]
        return self.host.run("psql", *options, "-c", statement, self.url).stdout.splitlines()


class Redis:
    def __init__(self, host: Host) -> None:
        self.url = f"redis://{host.ipv4_address}:{REDIS_PORT}/0"
        self.process: Process = host.start(
            "redis", "redis-server", "--dir", host.directory, "--protected-mode", "no", "--save", ""
        )
        host.wait_for_port(REDIS_PORT)
