import os
import signal
from dataclasses import replace

import pytest

from testbed.gateway import BLOCKED_HOSTNAME, BLOCKLIST, BLOCKLIST_PATH
from testbed.traffic import fetch_exit_address, is_resolvable
from testbed.waiting import wait_until
from testbed.website import WEBSITE_HOSTNAME


@pytest.fixture
def filtered_client(add_client, gateway, device):
    client = add_client()
    credential = replace(device.credential, username=f"{device.credential.username}+filter")
    assert client.connect(gateway.hostname, credential) is None
    return client


@pytest.mark.parametrize("hostname", [BLOCKED_HOSTNAME, f"pixel.{BLOCKED_HOSTNAME}"])
def test_listed_name_fails_only_with_the_suffix(filtered_client, connected_client, hostname):
    # The unfiltered lookup comes first, so the name is in the resolver's cache.
    assert is_resolvable(connected_client.host, hostname)
    assert not is_resolvable(filtered_client.host, hostname)
    assert is_resolvable(connected_client.host, hostname)


def test_unlisted_name_works_with_the_suffix(filtered_client, gateway):
    assert fetch_exit_address(filtered_client.host) == gateway.host.ipv4_address


def test_reload_applies_an_updated_blocklist(filtered_client, gateway):
    hostname = f"ads.{WEBSITE_HOSTNAME}"
    assert is_resolvable(filtered_client.host, hostname)
    gateway.host.write_file(BLOCKLIST_PATH, f"{BLOCKLIST}{hostname} CNAME .\n")

    os.kill(gateway.unbound.pid, signal.SIGHUP)

    wait_until(lambda: not is_resolvable(filtered_client.host, hostname), "the name is blocked")
    assert is_resolvable(filtered_client.host, WEBSITE_HOSTNAME)


def test_revocation_ends_a_tunnel_with_the_suffix(api, filtered_client, device):
    api.request("DELETE", "/devices/me", headers=device.headers).raise_for_status()

    wait_until(lambda: not filtered_client.is_connected, "the tunnel ends")
