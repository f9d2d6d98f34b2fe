import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from duskway.devices.models import Device


async def test_register_device_stores_the_device_id(client, session):
    device_id = uuid4()

    response = await client.post("/devices", headers={"X-Device-Id": str(device_id)})

    assert response.status_code == 201
    assert await session.scalar(select(Device.id)) == device_id


async def test_register_device_returns_409_for_an_existing_id(device_client):
    response = await device_client.post("/devices")

    assert (response.status_code, response.json()["code"]) == (409, "device_exists")


async def test_concurrent_registrations_of_one_id_issue_one_token(client):
    headers = {"X-Device-Id": str(uuid4())}

    responses = await asyncio.gather(*(client.post("/devices", headers=headers) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": ""}, {"X-Device-Id": "not-a-uuid"}])
async def test_register_device_returns_422_for_a_malformed_id(client, headers):
    response = await client.post("/devices", headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
