import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from duskway.change_feed import publish_change
from duskway.events import router
from duskway.locations.service import SERVERS_TOPIC
from tests.support.clients import register_device, serve_app, start_app

RECEIPT = {"store": "app_store", "receipt": "dev:subscription"}
ENTITLEMENT_CHANGED = {"type": "entitlementChanged"}
SERVERS_CHANGED = {"type": "serversChanged"}


@pytest.fixture
async def events_url(settings):
    """The route on a second API process, which shares only the database with `client`."""
    async with start_app(settings) as app, serve_app(app) as url:
        yield f"{url.replace('http', 'ws')}/events"


def build_authentication(headers, **overrides):
    token = headers["Authorization"].removeprefix("Bearer ")
    return json.dumps({"deviceId": headers["X-Device-Id"], "token": token} | overrides)


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), 30))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        await receive_event(socket)
    return closed.value.rcvd.code


@asynccontextmanager
async def open_events(url, headers):
    """Yield an authenticated socket whose two initial events were consumed."""
    async with connect(url, proxy=None) as socket:
        await socket.send(build_authentication(headers))
        initial_events = [await receive_event(socket) for _ in range(2)]
        assert initial_events == [ENTITLEMENT_CHANGED, SERVERS_CHANGED]
        yield socket


async def publish_servers_change(session_factory):
    async with session_factory.begin() as session:
        await publish_change(session, SERVERS_TOPIC)


async def test_refund_is_pushed(events_url, client, device_client):
    await device_client.post("/entitlement", json=RECEIPT)

    async with open_events(events_url, device_client.headers) as socket:
        await client.post("/webhooks/app-store", json={"signedPayload": "refund dev:subscription"})

        assert await receive_event(socket) == ENTITLEMENT_CHANGED


async def test_own_purchase_is_pushed(events_url, device_client):
    async with open_events(events_url, device_client.headers) as socket:
        await device_client.post("/entitlement", json=RECEIPT)

        assert await receive_event(socket) == ENTITLEMENT_CHANGED


async def test_server_list_change_is_pushed(events_url, device_client, session_factory):
    async with open_events(events_url, device_client.headers) as socket:
        await publish_servers_change(session_factory)

        assert await receive_event(socket) == SERVERS_CHANGED


async def test_purchase_of_other_device_is_not_pushed(
    events_url, client, device_client, session_factory
):
    async with open_events(events_url, await register_device(client)) as socket:
        (await device_client.post("/entitlement", json=RECEIPT)).raise_for_status()
        await publish_servers_change(session_factory)

        assert await receive_event(socket) == SERVERS_CHANGED


async def test_both_events_follow_lost_database_connection(events_url, device_client, session):
    async with open_events(events_url, device_client.headers) as socket:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

        events = [await receive_event(socket) for _ in range(2)]
        assert events == [ENTITLEMENT_CHANGED, SERVERS_CHANGED]


@pytest.mark.parametrize(
    "overrides", [{"token": "forged"}, {"deviceId": str(uuid4())}], ids=["token", "deviceId"]
)
async def test_invalid_identity_closes_with_4401(events_url, device_client, overrides):
    async with connect(events_url, proxy=None) as socket:
        await socket.send(build_authentication(device_client.headers, **overrides))

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["text", "[]", "{}", b"\xff"])
async def test_malformed_first_message_closes_with_4401(events_url, message):
    async with connect(events_url, proxy=None) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_missing_first_message_closes_with_4401(events_url, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with connect(events_url, proxy=None) as socket:
        assert await receive_close_code(socket) == 4401
