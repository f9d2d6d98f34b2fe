import os
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import psutil

from testbed.network import Network
from testbed.waiting import wait_until

NETWORK_OWNER_SCRIPT = """
import signal
from testbed.network import Network
with Network() as network:
    print(network.isp.start("sleep", "sleep", "infinity").pid, flush=True)
    signal.pause()
"""


def test_failure_removes_processes_and_files():
    with suppress(InterruptedError), Network() as network:
        process = network.add_host("host").start("sleep", "sleep", "infinity")
        raise InterruptedError

    assert not process.is_running
    assert not network.directory.exists()


def test_killing_the_test_process_ends_the_processes_of_its_hosts(tmp_path):
    with subprocess.Popen(
        [sys.executable, "-c", NETWORK_OWNER_SCRIPT],
        cwd=Path(__file__).parent,
        env={**os.environ, "TMPDIR": str(tmp_path)},
        stdout=subprocess.PIPE,
    ) as owner:
        process = psutil.Process(int(owner.stdout.readline()))

        owner.kill()

    wait_until(lambda: has_exited(process), "the host's process has exited")


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


def test_router_has_no_default_route(network):
    routes = network.isp.run("ip", "route", "show", "table", "all").stdout

    assert network.isp.ipv4_address in routes
    assert "default" not in routes
