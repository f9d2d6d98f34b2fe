import asyncio

import pytest
from sqlalchemy import func, select

from duskway.models import metadata
from tests.support.clients import create_client, register_device

PURCHASE = {"store": "app_store", "receipt": "dev:deletion"}


async def request_credential(device_client):
    body = {"deviceId": device_client.headers["X-Device-Id"]}
    return await device_client.post("/credential", json=body)


async def count_rows(session, table_name):
    return await session.scalar(select(func.count()).select_from(metadata.tables[table_name]))


@pytest.fixture
async def subscriber_client(device_client):
    """A device with a credential, a subscription and one alias."""
    alias = {"destination": "me@inbox.example.org", "label": "Shops"}
    (await request_credential(device_client)).raise_for_status()
    (await device_client.post("/entitlement", json=PURCHASE)).raise_for_status()
    (await device_client.post("/aliases", json=alias)).raise_for_status()
    return device_client


@pytest.fixture
async def other_client(app, client):
    async with create_client(app, headers=await register_device(client)) as other_client:
        yield other_client


@pytest.mark.parametrize(
    "table_name",
    ["devices", "credentials", "subscriber_devices", "aliases", "alias_destinations"],
)
async def test_delete_device_removes_its_rows(subscriber_client, session, table_name):
    assert await count_rows(session, table_name) == 1

    response = await subscriber_client.delete("/devices/me")

    assert response.status_code == 204
    assert await count_rows(session, table_name) == 0


async def test_deleted_device_gets_401(device_client):
    await device_client.delete("/devices/me")

    assert (await request_credential(device_client)).status_code == 401


async def test_delete_device_keeps_other_devices_credentials(device_client, other_client, session):
    await request_credential(other_client)

    await device_client.delete("/devices/me")

    assert await count_rows(session, "credentials") == 1


async def test_kept_aliases_return_with_restore(subscriber_client, other_client):
    await subscriber_client.delete("/devices/me", params={"keepAliases": True})

    await other_client.post("/entitlement", json=PURCHASE)

    aliases = (await other_client.get("/aliases")).json()
    assert [alias["label"] for alias in aliases] == ["Shops"]


async def test_subscription_can_be_restored_after_deletion(subscriber_client, other_client):
    await subscriber_client.delete("/devices/me")

    response = await other_client.post("/entitlement", json=PURCHASE)

    assert response.json()["active"] is True


async def test_credential_requests_during_deletion_leave_no_credential(device_client, session):
    await asyncio.gather(
        request_credential(device_client),
        device_client.delete("/devices/me"),
        request_credential(device_client),
    )

    assert await count_rows(session, "credentials") == 0
