"""Checks of the units and the service configuration under deploy/."""

import sys

import pytest

from testbed.host import REPOSITORY_ROOT
from testbed.units import read_unit_commands

UNIT_PATHS = sorted(REPOSITORY_ROOT.glob("deploy/*/etc/systemd/system/*.service"))
DROP_IN_PATHS = sorted(REPOSITORY_ROOT.glob("deploy/*/etc/systemd/system/*.service.d"))
# systemd rates a unit from 0 (confined) to 100 (unconfined).
MAX_EXPOSURE = 20


@pytest.fixture(scope="module")
def host(network, api):
    """A host with every unit installed, and the programs at their production path."""
    host = network.add_host("units")
    host.run("cp", "-r", *UNIT_PATHS, *DROP_IN_PATHS, "/etc/systemd/system")
    host.run("mount", "-t", "tmpfs", "tmpfs", "/opt")
    host.run("mkdir", "-p", "/opt/duskway/server")
    host.run("ln", "-s", sys.prefix, "/opt/duskway/server/.venv")
    return host


def get_unit_name(path):
    return path.name.removesuffix(".d").replace("@", "@instance")


@pytest.mark.parametrize("path", UNIT_PATHS + DROP_IN_PATHS, ids=get_unit_name)
def test_unit_is_valid(host, path):
    output = host.run("systemd-analyze", "verify", "--man=no", get_unit_name(path)).stderr

    # An unknown key or a bad value is only a warning, which names the file.
    assert "duskway" not in output


@pytest.mark.parametrize("path", UNIT_PATHS, ids=get_unit_name)
def test_unit_is_confined(host, path):
    command = ("systemd-analyze", "security", "--offline=true", f"--threshold={MAX_EXPOSURE}")

    result = host.run(*command, get_unit_name(path), check=False)

    assert result.returncode == 0, result.stdout


@pytest.mark.parametrize("path", UNIT_PATHS, ids=get_unit_name)
def test_unit_restarts_after_a_crash(path):
    assert read_unit_commands("Restart", path) in ([["always"]], [["on-failure"]])


def test_proxy_configuration_has_no_warning(api):
    assert api.host.run("nginx", "-t", "-q").stderr == ""


def test_redis_keeps_no_command_history(api):
    # A script that runs far longer than the default slow log threshold of 10 ms.
    api.run("redis-cli", "EVAL", "for i = 1, 3e7 do end", "0", "argument")

    assert api.run("redis-cli", "SLOWLOG", "LEN").strip() == "0"
