from dataclasses import replace

import pytest

from testbed.ike_client import Credential
from testbed.traffic import fetch_exit_address
from testbed.waiting import wait_until


def test_connect_takes_six_round_trips(connected_client):
    assert connected_client.round_trip_count == 6


def test_stored_credential_connects_while_api_is_stopped(client, gateway, device, stop_api):
    stop_api()

    client.connect(gateway.hostname, device.credential)

    assert fetch_exit_address(client.host) == gateway.host.ipv4_address


def test_stored_credential_connects_after_radius_restart_without_agent(client, gateway, device):
    gateway.agent.stop()
    gateway.freeradius.stop()
    gateway.freeradius.start()
    gateway.wait_until_ready()

    failure = client.connect(gateway.hostname, device.credential)
    gateway.agent.start()

    assert failure is None


def test_wrong_password_is_refused(client, gateway, device):
    credential = replace(device.credential, password="wrong")

    assert client.connect(gateway.hostname, credential) == "authentication"


def test_unknown_username_is_refused(client, gateway):
    assert client.connect(gateway.hostname, Credential("unknown", "password")) == "authentication"


@pytest.mark.parametrize("pattern", ["{}+other", "{}+filter+filter", "+filter", "{}' --"])
def test_malformed_username_is_refused(client, gateway, device, pattern):
    credential = replace(device.credential, username=pattern.format(device.credential.username))

    assert client.connect(gateway.hostname, credential) == "authentication"


def test_expired_credential_is_refused(api, client, gateway, device):
    valid_expiry = gateway.read_expiry(device.credential)
    api.postgres.execute(
        f"UPDATE credentials SET expires_on = current_date - 1 WHERE device_id = '{device.id}'"
    )
    wait_until(
        lambda: gateway.read_expiry(device.credential) != valid_expiry, "the replica is updated"
    )

    assert client.connect(gateway.hostname, device.credential) == "authentication"


def test_deleting_device_ends_its_tunnel(api, connected_client, device):
    api.request("DELETE", "/devices/me", headers=device.headers).raise_for_status()

    wait_until(lambda: not connected_client.is_connected, "the tunnel ends")


def test_fourth_tunnel_of_a_username_ends_the_oldest(add_client, gateway, device):
    clients = [add_client() for _ in range(4)]
    for client in clients:
        assert client.connect(gateway.hostname, device.credential) is None

    wait_until(lambda: not clients[0].is_connected, "the oldest tunnel ends")

    exit_addresses = [fetch_exit_address(client.host) for client in clients[1:]]
    assert exit_addresses == [gateway.host.ipv4_address] * 3
