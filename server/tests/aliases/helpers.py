from contextlib import asynccontextmanager
from uuid import uuid4

from tests.support.clients import create_client, register_device

DESTINATION = "jane.doe@inbox.example"


@asynccontextmanager
async def open_subscriber_client(app, client, receipt=None):
    """Yield the client of a new device that has submitted `receipt`, or a new subscription's."""
    async with create_client(app, headers=await register_device(client)) as device:
        body = {"store": "app_store", "receipt": receipt or f"dev:{uuid4()}"}
        (await device.post("/entitlement", json=body)).raise_for_status()
        yield device


async def post_alias(device, **overrides):
    body = {"destination": DESTINATION, "label": "Shops"} | overrides
    return await device.post("/aliases", json=body)


async def create_alias(device, **overrides):
    return (await post_alias(device, **overrides)).raise_for_status().json()


async def list_aliases(device):
    return (await device.get("/aliases")).raise_for_status().json()


async def set_enabled(device, alias, enabled):
    return await device.patch(f"/aliases/{alias['id']}", json={"enabled": enabled})
