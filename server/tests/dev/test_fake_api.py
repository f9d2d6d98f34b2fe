import asyncio
import json

import pytest

from dev.fake_api.app import create_fake_app
from duskway.settings import SERVER_DIRECTORY
from tests.support.clients import create_client, register_device, start_app

ALIAS = {"destination": "me@inbox.example.org", "label": "Shops"}
PURCHASE = {"store": "app_store", "receipt": "dev:fake"}


@pytest.fixture
def app(settings):
    return create_fake_app(settings)


def extract_contract(document):
    """Return what a client depends on, for each operation that the app can call."""
    return {
        (method, path): (
            operation.get("parameters"),
            operation.get("requestBody"),
            operation.get("security"),
            {
                status: response.get("content")
                for status, response in operation["responses"].items()
            },
        )
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
        if not path.startswith("/webhooks/")
    }


async def record_journey(app):
    """Return the status and error code of each step of a subscriber's journey."""
    async with create_client(app) as client:
        client.headers.update(await register_device(client))
        responses = [
            await client.post("/devices"),
            await client.get("/servers"),
            await client.get("/geoip"),
            await client.post("/credential", json={"deviceId": client.headers["X-Device-Id"]}),
            await client.post("/aliases", json=ALIAS),
            await client.post("/entitlement", json=PURCHASE | {"receipt": "forged"}),
            await client.post("/entitlement", json=PURCHASE),
            await client.post("/aliases", json=ALIAS | {"destination": "no-at-sign"}),
            *[await client.post("/aliases", json=ALIAS) for _ in range(11)],
        ]
        alias_path = f"/aliases/{(await client.get('/aliases')).json()[0]['id']}"
        responses += [
            await client.patch(alias_path, json={"enabled": False}),
            await client.delete(alias_path),
            await client.delete(alias_path),
            await client.delete("/devices/me"),
            await client.get("/entitlement"),
        ]
    return [
        (response.status_code, response.json()["code"] if response.is_error else None)
        for response in responses
    ]


def test_fake_api_matches_the_openapi_file(app):
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert extract_contract(app.openapi()) == extract_contract(committed_document)


async def test_fake_api_answers_a_journey_like_the_server(app, settings):
    async with start_app(settings) as real_app:
        assert await record_journey(app) == await record_journey(real_app)


@pytest.mark.parametrize(("status", "code"), [(503, "service_unavailable"), (429, "rate_limited")])
async def test_fault_fails_or_refuses_its_route(client, status, code):
    await client.put("/fake/faults", json=[{"path": "/geoip", "status": status, "code": code}])

    response = await client.get("/geoip")

    assert (response.status_code, response.json()["code"]) == (status, code)


@pytest.mark.parametrize("selector", [{"path": "/geoip"}, {"method": "post"}])
async def test_fault_leaves_other_routes_alone(client, selector):
    await client.put("/fake/faults", json=[selector | {"status": 500}])

    assert (await client.get("/servers")).status_code == 200


async def test_fault_delays_its_route(client):
    await client.put("/fake/faults", json=[{"path": "/servers", "delaySeconds": 3600}])

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(client.get("/servers"), 0.2)


async def test_empty_list_clears_the_faults(client):
    await client.put("/fake/faults", json=[{"status": 500}])

    await client.put("/fake/faults", json=[])

    assert (await client.get("/servers")).status_code == 200
