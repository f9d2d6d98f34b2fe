"""The procedures of docs/operations.md. The `api` fixture has followed its set-up."""

from concurrent.futures import ThreadPoolExecutor

from operations.actions import create_alias, is_entitled, list_destinations
from testbed.traffic import fetch_exit_address
from testbed.waiting import wait_until


def test_new_device_connects_through_a_gateway(client, gateway, device):
    gateway.wait_for_credential(device.credential)

    assert client.connect(gateway.hostname, device.credential) is None
    assert fetch_exit_address(client.host) == gateway.host.ipv4_address


def test_added_location_can_be_retired(api):
    api.follow_section("Add a gateway")
    assert "us-new-york" in api.run("duskway", "locations", "list")

    api.follow_section("Retire a gateway")

    assert "us-new-york" not in api.run("duskway", "locations", "list")


def test_restore_returns_api_and_gateways_to_the_backup(api, deployment, gateway, subscriber):
    destination = create_alias(api, subscriber)
    api.follow_section("Back up")
    api.request("DELETE", "/devices/me", headers=subscriber.headers).raise_for_status()
    later_device = deployment.register_device()
    gateway.wait_for_credential(later_device.credential)

    api.follow_section("Restore")

    assert is_entitled(api, subscriber)
    assert list_destinations(api, subscriber) == [destination]
    gateway.wait_for_credential(subscriber.credential)
    wait_until(lambda: not gateway.read_expiry(later_device.credential), "the replica is reloaded")


def test_token_secret_rotation_keeps_only_devices_that_renewed(api, device):
    api.follow_section("Add a key", name="TOKEN_SECRET")
    api.follow_section("Use the new key", name="TOKEN_SECRET")
    token = api.request("GET", "/entitlement", headers=device.headers).headers["X-Renewed-Token"]
    renewed_headers = device.headers | {"Authorization": f"Bearer {token}"}

    api.follow_section("Remove the old key", name="TOKEN_SECRET")

    assert api.request("GET", "/entitlement", headers=renewed_headers).status_code == 200
    assert api.request("GET", "/entitlement", headers=device.headers).status_code == 401


def test_encryption_key_rotation_keeps_aliases_readable(api, subscriber):
    destination = create_alias(api, subscriber)
    old_key = api.run("printenv", "ENCRYPTION_KEYS").strip()

    for heading in (
        "Add a key",
        "Use the new key",
        "Encrypt the aliases again",
        "Remove the old key",
    ):
        api.follow_section(heading, name="ENCRYPTION_KEYS")

    assert old_key not in api.run("printenv", "ENCRYPTION_KEYS")
    assert list_destinations(api, subscriber) == [destination]


def test_upgrade_keeps_the_api_available(api):
    with ThreadPoolExecutor(1) as executor:
        upgrade = executor.submit(api.follow_section, "Upgrade")
        statuses = set()

        def is_upgraded():
            statuses.add(api.request("GET", "/health").status_code)
            return upgrade.done()

        wait_until(is_upgraded, "the upgrade is done", timeout=180)
        upgrade.result()

    assert statuses == {200}
