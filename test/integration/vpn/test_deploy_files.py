"""Checks for the production settings that the testbed's kernel and init cannot run."""

import secrets
import sys
from pathlib import Path

import pytest

UNITS = ["duskway-agent", "strongswan-starter", "freeradius", "unbound"]
# systemd rates a unit from 0 (confined) to 100 (unconfined).
MAX_EXPOSURE = 20


@pytest.fixture(scope="module")
def host(network):
    host = network.add_host("production")
    host.run(
        *("duskway", "gateway", "render", "--output-directory", "/"),
        environment={"GATEWAY_HOSTNAME": "vpn.example", "RADIUS_SECRET": secrets.token_urlsafe(32)},
    )
    return host


def test_kernel_esp_ruleset_loads(host):
    host.run("nft", "--file", "/etc/nftables.conf")

    assert "meta ipsec exists" in host.run("nft", "list", "ruleset").stdout


@pytest.mark.parametrize("unit", UNITS)
def test_unit_is_valid(host, unit):
    programs = Path(sys.executable).parent
    script = f"""
        mount -t tmpfs tmpfs /opt
        install -D {programs}/duskway /opt/duskway/server/.venv/bin/duskway
        systemd-analyze verify --man=no {unit}.service
    """

    output = host.run("unshare", "--mount", "sh", "-ec", script).stderr

    assert "duskway" not in output


def test_agent_unit_is_confined(host):
    command = ("systemd-analyze", "security", "--offline=true", f"--threshold={MAX_EXPOSURE}")

    result = host.run(*command, "duskway-agent.service", check=False)

    assert result.returncode == 0, result.stdout
