"""What the app does against the API host, and what the tests observe of it."""

import json
from uuid import uuid4

from operations.api_host import ApiHost
from testbed.deployment import Device
from testbed.waiting import wait_until


def purchase_subscription(api: ApiHost, device: Device, **state: object) -> str:
    token: str = api.play_store.add_purchase(**state)
    body = {"store": "play_store", "receipt": token}
    api.request("POST", "/entitlement", headers=device.headers, json=body).raise_for_status()
    return token


def is_entitled(api: ApiHost, device: Device) -> bool:
    response = api.request("GET", "/entitlement", headers=device.headers).raise_for_status()
    return bool(response.json()["active"])


def create_alias(api: ApiHost, device: Device) -> str:
    """Create an alias for a new destination, and return the destination."""
    body = {"destination": f"{uuid4().hex}@example.com", "label": "Shops"}
    api.request("POST", "/aliases", headers=device.headers, json=body).raise_for_status()
    return body["destination"]


def list_destinations(api: ApiHost, device: Device) -> list[str]:
    response = api.request("GET", "/aliases", headers=device.headers).raise_for_status()
    return [alias["destination"] for alias in response.json()]


def enqueue_job(api: ApiHost, name: str, *arguments: str) -> None:
    api.run("celery", "--broker=redis://127.0.0.1", "call", name, f"--args={json.dumps(arguments)}")


def wait_for_notice(api: ApiHost, destination: str) -> None:
    """Wait for the mail that only beat, the broker and the worker together can cause."""
    wait_until(
        lambda: f"To: {destination}" in api.mail_sink.read_output(),
        "the destination's notice arrives",
        timeout=120,
    )
