from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
import time_machine
from limits import parse
from limits.aio.storage import MemoryStorage

from duskway.credentials.router import CREDENTIAL_RATE
from duskway.errors import ApiError
from duskway.rate_limits import RateLimiter, limit_by_address
from tests.support.clients import create_client, register_device


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2030, 1, 1, 12, 0, 20, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def storage():
    return MemoryStorage()


@pytest.fixture
def app(app, storage, settings):
    app.state.rate_limiter = RateLimiter(storage, settings.hash_secret)
    app.get("/limited", dependencies=[limit_by_address("test", "1/minute")])(lambda: None)
    return app


async def request_limited_route(app, address="192.0.2.1"):
    async with create_client(app, address) as client:
        return await client.get("/limited")


async def request_credential(client, headers):
    body = {"deviceId": headers["X-Device-Id"]}
    return (await client.post("/credential", json=body, headers=headers)).status_code


async def test_excess_request_returns_429_with_the_time_left(app):
    await request_limited_route(app)

    response = await request_limited_route(app)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"


async def test_limit_resets_after_retry_after(app, clock):
    await request_limited_route(app)

    clock.shift(timedelta(seconds=40))

    assert (await request_limited_route(app)).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_limit_applies_per_ipv4_address_or_ipv6_prefix(
    app, first_address, second_address, expected_status
):
    await request_limited_route(app, first_address)

    assert (await request_limited_route(app, second_address)).status_code == expected_status


async def test_processes_with_one_broker_share_the_count(storage, settings):
    first, second = (RateLimiter(storage, settings.hash_secret) for _ in range(2))
    await first.count_request("test", parse("1/minute"), b"caller")

    with pytest.raises(ApiError, match="limit"):
        await second.count_request("test", parse("1/minute"), b"caller")


async def test_broker_holds_no_address_or_device_id(client, storage):
    headers = await register_device(client)
    await request_credential(client, headers)
    device_id = UUID(headers["X-Device-Id"])

    keys = " ".join(storage.storage)

    assert "registration" in keys
    assert "credential" in keys
    for value in ("198.51.100.23", "c6336417", str(device_id), device_id.hex):
        assert value not in keys


async def test_keys_of_one_address_differ_between_windows(app, storage, clock):
    await request_limited_route(app)
    first_keys = set(storage.storage)
    clock.shift(timedelta(seconds=40))

    await request_limited_route(app)

    assert set(storage.storage) - first_keys


@pytest.mark.parametrize(
    ("method", "path", "limit"),
    [
        ("POST", "/devices", 600),
        ("POST", "/credential", 30),
        ("POST", "/entitlement", 30),
        ("POST", "/aliases", 100),
        ("PATCH", f"/aliases/{UUID(int=1)}", 120),
        ("DELETE", f"/aliases/{UUID(int=1)}", 120),
        ("POST", "/analytics/counts", 600),
        ("POST", "/analytics/crashes", 60),
    ],
)
async def test_route_returns_429_after_its_documented_limit(device_client, method, path, limit):
    # Registering `device_client` used one request of its address.
    remaining_count = limit - 1 if path == "/devices" else limit
    for _ in range(remaining_count):
        assert (await device_client.request(method, path)).status_code in (404, 409, 422)

    assert (await device_client.request(method, path)).status_code == 429


async def test_credential_limit_applies_per_device(client):
    busy_device, other_device = await register_device(client), await register_device(client)
    for _ in range(parse(CREDENTIAL_RATE).amount):
        await request_credential(client, busy_device)

    assert await request_credential(client, busy_device) == 429
    assert await request_credential(client, other_device) == 200
