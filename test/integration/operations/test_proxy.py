import json

import pytest
from websockets.sync.client import connect

from operations.actions import is_entitled, purchase_subscription
from operations.api_host import API_HOSTNAME


def test_client_cannot_forge_its_address(api):
    response = api.request("GET", "/geoip", headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.json()["ip"] == api.phone.ipv4_address


def test_geoip_connection_is_not_reused(api):
    assert api.request("GET", "/geoip").headers["Connection"] == "close"


@pytest.mark.parametrize("path", ["/metrics", "/metrics/", "/%6detrics"])
def test_metrics_are_not_public(api, path):
    headers = {"Authorization": f"Bearer {api.run('printenv', 'METRICS_TOKEN').strip()}"}

    assert api.request("GET", path, headers=headers).status_code == 404


def test_metrics_are_available_on_loopback(api):
    script = 'curl --silent --oauth2-bearer "$METRICS_TOKEN" http://127.0.0.1:8000/metrics'

    assert "duskway_http_request_duration_seconds" in api.run("sh", "-c", script)


def test_oversized_body_gets_the_api_error_body(api):
    response = api.request("POST", "/analytics/counts", content=b" " * 70_000)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_refund_notification_ends_the_entitlement(api, device):
    token = purchase_subscription(api, device)
    api.play_store.set_purchase(token, "EXPIRED")

    api.request("POST", "/webhooks/play-store", **api.play_store.build_notification(token))

    assert not is_entitled(api, device)


def test_events_pass_through_the_proxy(api, device):
    token = device.headers["Authorization"].removeprefix("Bearer ")
    connection = api.phone.connect(api.address, 443)

    with connect(f"wss://{API_HOSTNAME}/events", sock=connection, ssl=api.ssl_context) as socket:
        socket.send(json.dumps({"deviceId": device.id, "token": token}))

        assert json.loads(socket.recv(30)) == {"type": "entitlementChanged"}
