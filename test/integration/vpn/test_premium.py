import time

import pytest

from testbed.waiting import wait_until

ACCEPTANCE_TIMEOUT = 1
TERMINATION_TIMEOUT = 5
REMAINING_GRACE_SECONDS = 8


def purchase_subscription(api, device):
    body = {"store": "app_store", "receipt": f"dev:{device.id}"}
    api.request("POST", "/entitlement", headers=device.headers, json=body).raise_for_status()


@pytest.fixture
def premium_gateway(api, deployment):
    """The premium gateway, once its agent has shown that it is connected to the API."""
    gateway = deployment.gateways[2]
    subscriber = deployment.register_device()
    purchase_subscription(api, subscriber)
    gateway.wait_for_credential(subscriber.credential)
    return gateway


@pytest.fixture
def subscribed_client(api, client, premium_gateway, device):
    purchase_subscription(api, device)
    premium_gateway.wait_for_credential(device.credential)
    assert client.connect(premium_gateway.hostname, device.credential) is None
    return client


def test_premium_gateway_refuses_a_free_credential(client, premium_gateway, device):
    assert client.connect(premium_gateway.hostname, device.credential) == "authentication"


def test_premium_gateway_accepts_the_credential_within_1_s_of_purchase(
    api, client, premium_gateway, device
):
    purchase_subscription(api, device)
    started_at = time.monotonic()
    deadline = started_at + ACCEPTANCE_TIMEOUT

    # An attempt is timed at its start, so that the duration of a handshake does not count.
    while client.connect(premium_gateway.hostname, device.credential) is not None:
        assert started_at < deadline
        started_at = time.monotonic()


def test_refund_ends_the_tunnel_within_5_s(api, subscribed_client, device):
    notification = {"signedPayload": f"refund dev:{device.id}"}

    api.request("POST", "/webhooks/app-store", json=notification).raise_for_status()

    wait_until(
        lambda: not subscribed_client.is_connected, "the tunnel ends", timeout=TERMINATION_TIMEOUT
    )


def test_end_of_grace_ends_the_tunnel_within_5_s_while_api_is_stopped(
    api, subscribed_client, premium_gateway, device, stop_api
):
    grace_end = int(time.time()) + REMAINING_GRACE_SECONDS
    api.postgres.execute(
        f"UPDATE subscribers SET entitled_until = to_timestamp({grace_end}) WHERE id ="
        f" (SELECT subscriber_id FROM subscriber_devices WHERE device_id = '{device.id}')"
    )
    wait_until(
        lambda: premium_gateway.read_expiry(device.credential) == grace_end,
        "the replica has the end of the grace period",
    )
    stop_api()

    wait_until(lambda: not subscribed_client.is_connected, "the tunnel ends")

    assert grace_end <= time.time() <= grace_end + TERMINATION_TIMEOUT
