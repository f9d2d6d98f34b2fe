import contextlib
import ctypes
import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path
from typing import IO

from testbed.process import Process
from testbed.waiting import wait_until

REPOSITORY_ROOT = Path(__file__).parents[3]
LIBC = ctypes.CDLL(None, use_errno=True)

# PID 1 of a host. It exits when stdin closes, even if the test process was killed, and the kernel
# then ends every process of the host and deletes its namespaces.
INIT_SCRIPT = """
for name in etc var dev; do
    mkdir -p "$name" ".overlay/$name"
    mount -t overlay overlay -o "lowerdir=/$name,upperdir=$name,workdir=.overlay/$name" "/$name"
done
mount -t tmpfs tmpfs /dev/shm
mkdir run output
mkdir -m 1777 tmp
mount --bind run /run
rm -f /dev/log
hostname "$1"
ip link set lo up
echo ready
cat
"""

Argument = str | int | Path


class Host:
    """A machine made of private network, PID, mount and UTS namespaces.

    /etc, /var and /run are private, so daemons use their production paths. Whatever they write
    there or in $TMPDIR appears under `directory`, next to `output/<process name>.log` and
    `output/syslog.log`. Other paths, `directory` included, are shared with the test process.
    """

    def __init__(self, name: str, directory: Path, ipv4_address: str, ipv6_address: str) -> None:
        self.name = name
        self.directory = directory
        self.ipv4_address = ipv4_address
        self.ipv6_address = ipv6_address
        self._processes: list[Process] = []
        directory.mkdir()
        namespaces = ["--net", "--uts", "--mount-proc", "--pid", "--fork"]
        self._init = subprocess.Popen(
            ["unshare", *namespaces, "sh", "-ec", INIT_SCRIPT, "init", name],
            cwd=directory,
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            start_new_session=True,
        )
        assert self._init.stdout
        if self._init.stdout.readline() != b"ready\n":
            raise RuntimeError(f"Cannot create host {name}: the testbed needs Linux and root")
        self.pid = self._init.pid
        self.write_file("/etc/hosts", f"127.0.0.1 localhost {name}\n::1 localhost\n")
        self.write_file("/etc/resolv.conf", "nameserver 127.0.0.1\n")
        self.start("syslog", "socat", "-u", "UNIX-RECV:/dev/log,mode=666", "STDOUT")

    def close(self) -> None:
        for process in reversed(self._processes):
            process.kill()
        self._init.communicate()

    def get_path(self, path: str | Path) -> Path:
        """Return the path through which the test process reaches this host's absolute `path`."""
        return Path(f"/proc/{self.pid}/root{path}")

    def write_file(self, path: str | Path, content: str) -> None:
        target = self.get_path(path)
        target.parent.mkdir(parents=True, exist_ok=True)
        # An absolute symlink would resolve to a file of the real machine.
        target.unlink(missing_ok=True)
        target.write_text(content)

    def run(
        self,
        *command: Argument,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
        input_text: str = "",
        check: bool = True,
        timeout: float = 120,
    ) -> subprocess.CompletedProcess[str]:
        """Run `command` to completion. With `check`, a non-zero exit raises RuntimeError."""
        with self._spawn(command, environment, user, output=None) as child:
            try:
                stdout, stderr = child.communicate(input_text, timeout)
            finally:
                child.kill()
        if check and child.returncode:
            raise RuntimeError(
                f"{command} exited with {child.returncode} on {self.name}:\n{stdout}{stderr}"
            )
        return subprocess.CompletedProcess(child.args, child.returncode, stdout, stderr)

    def start(
        self,
        name: str,
        *command: Argument,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> Process:
        process = Process(
            lambda output: self._spawn(command, environment, user, output),
            self.directory / "output" / f"{name}.log",
        )
        self._processes.append(process)
        return process

    def enter_network(self) -> contextlib.AbstractContextManager[None]:
        """Sockets that the calling thread opens inside the block belong to this host."""
        return self._enter_namespace("net")

    def connect(self, address: str, port: int, timeout: float = 10) -> socket.socket:
        with self.enter_network():
            return socket.create_connection((address, port), timeout)

    def wait_for_port(self, port: int, address: str = "127.0.0.1") -> None:
        wait_until(
            lambda: self.connect(address, port),
            f"{address}:{port} accepts connections on {self.name}",
            ignored_errors=(OSError,),
        ).close()

    def _spawn(
        self,
        command: Sequence[Argument],
        environment: Mapping[str, str] | None,
        user: str | None,
        output: IO[bytes] | None,
    ) -> "subprocess.Popen[str]":
        prefix = ["nsenter", f"-t{self.pid}", "--net", "--mount", "--uts"]
        prefix += ["env", f"--chdir={'/' if user else REPOSITORY_ROOT}"]
        if user:
            prefix += ["setpriv", f"--reuid={user}", f"--regid={user}", "--init-groups"]
        # `nsenter --pid` would fork, and signals would then reach nsenter instead of the command.
        with self._enter_namespace("pid_for_children"):
            return subprocess.Popen(
                [*prefix, *map(str, command)],
                env={
                    "PATH": f"{Path(sys.executable).parent}:{os.environ['PATH']}:/usr/sbin",
                    "PYTHONPATH": f"{REPOSITORY_ROOT}:{REPOSITORY_ROOT}/test/integration",
                    "PYTHONUNBUFFERED": "1",
                    "HOME": str(self.directory / "tmp"),
                    "TMPDIR": str(self.directory / "tmp"),
                    "LANG": "C.UTF-8",
                    **(environment or {}),
                },
                stdin=subprocess.DEVNULL if output else subprocess.PIPE,
                stdout=output or subprocess.PIPE,
                stderr=output or subprocess.PIPE,
                text=True,
                start_new_session=True,
            )

    @contextlib.contextmanager
    def _enter_namespace(self, kind: str) -> Iterator[None]:
        with (
            Path(f"/proc/thread-self/ns/{kind}").open() as original,
            Path(f"/proc/{self.pid}/ns/{kind}").open() as target,
        ):
            set_namespace(target)
            try:
                yield
            finally:
                set_namespace(original)


def set_namespace(namespace: IO[str]) -> None:
    # os.setns needs Python 3.12.
    if LIBC.setns(namespace.fileno(), 0):
        raise OSError(ctypes.get_errno(), f"setns failed for {namespace.name}")
