from datetime import timedelta

import pytest
from sqlalchemy import func, select

from duskway.subscriptions.models import Subscriber, Subscription
from tests.subscriptions.helpers import (
    add_to_now,
    fetch_entitlement,
    find_subscriber,
    is_active,
    notify_play_store,
    submit_token,
)


@pytest.fixture
def link_devices(add_device):
    async def link_devices(token, device_count):
        devices = [await add_device() for _ in range(device_count)]
        for device in devices:
            await submit_token(device, token)
        return devices

    return link_devices


async def test_device_without_purchase_has_no_entitlement(device_client):
    entitlement = await fetch_entitlement(device_client)

    del entitlement["checkedAt"]
    assert entitlement == {
        "active": False,
        "productId": None,
        "expiresAt": None,
        "willRenew": False,
    }


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_request_without_device_token_returns_401(client, method):
    body = {"store": "play_store", "receipt": "token"}

    assert (await client.request(method, "/entitlement", json=body)).status_code == 401


@pytest.mark.parametrize(("hours_since_expiry", "expected"), [(71, True), (73, False)])
async def test_unconfirmed_expiry_has_72_hours_of_grace(
    play_store, device_client, hours_since_expiry, expected
):
    token = play_store.add_purchase(expires_at=add_to_now(hours=-hours_since_expiry))

    assert (await submit_token(device_client, token)).json()["active"] is expected


async def test_entitled_until_includes_grace_period(play_store, device_client, session_factory):
    expires_at = add_to_now(days=30)

    await submit_token(device_client, play_store.add_purchase(expires_at=expires_at))

    subscriber = await find_subscriber(session_factory, device_client)
    assert subscriber.entitled_until == expires_at + timedelta(hours=72)


async def test_refund_clears_entitled_until(play_store, client, device_client, session_factory):
    token = play_store.add_purchase()
    await submit_token(device_client, token)
    play_store.set_purchase(token, "EXPIRED")

    await notify_play_store(client, play_store, token)

    assert (await find_subscriber(session_factory, device_client)).entitled_until is None


async def test_store_outage_keeps_entitlement(play_store, device_client):
    token = play_store.add_purchase()
    await submit_token(device_client, token)
    play_store.outage_status = 500

    await submit_token(device_client, token)

    assert await is_active(device_client)


async def test_restore_links_to_existing_subscriber(play_store, link_devices, session_factory):
    devices = await link_devices(play_store.add_purchase(), 2)

    first, second = [await find_subscriber(session_factory, device) for device in devices]
    assert first.id == second.id


async def test_sixth_device_replaces_oldest_link(play_store, link_devices):
    devices = await link_devices(play_store.add_purchase(), 6)

    assert [await is_active(device) for device in devices] == [False] + [True] * 5


async def test_repeated_restore_makes_link_newest(play_store, link_devices):
    token = play_store.add_purchase()
    devices = await link_devices(token, 5)

    await submit_token(devices[0], token)
    await link_devices(token, 1)

    assert [await is_active(device) for device in devices] == [True, False, True, True, True]


async def test_expired_receipt_links_without_entitlement(play_store, link_devices, session_factory):
    [device] = await link_devices(play_store.add_purchase(state="EXPIRED"), 1)

    assert (await find_subscriber(session_factory, device)).entitled_until is None


async def test_token_discarded_by_store_links_without_entitlement(
    play_store, link_devices, session_factory
):
    token = play_store.add_purchase()
    await link_devices(token, 1)
    play_store.purchases[token] = None

    [device] = await link_devices(token, 1)

    assert (await find_subscriber(session_factory, device)).entitled_until is None


async def test_new_purchase_joins_existing_subscriber(play_store, link_devices):
    buyer, other_device = await link_devices(play_store.add_purchase(state="EXPIRED"), 2)

    await submit_token(buyer, play_store.add_purchase())

    assert await is_active(other_device)


async def test_purchase_joins_existing_subscriber_after_its_notification(
    play_store, client, link_devices
):
    buyer, other_device = await link_devices(play_store.add_purchase(state="EXPIRED"), 2)
    token = play_store.add_purchase()
    await notify_play_store(client, play_store, token)

    await submit_token(buyer, token)

    assert await is_active(other_device)


@pytest.mark.parametrize("states", [("ACTIVE", "EXPIRED"), ("EXPIRED", "ACTIVE")], ids=str)
async def test_restore_of_two_subscribers_receipts_keeps_active_one(
    play_store, link_devices, device_client, states
):
    tokens = [play_store.add_purchase(state=state) for state in states]
    for token in tokens:
        await link_devices(token, 1)

    for token in tokens:
        await submit_token(device_client, token)

    assert await is_active(device_client)


@pytest.mark.parametrize(("device_count", "expected_row_count"), [(1, 0), (2, 1)])
async def test_subscriber_is_deleted_with_its_last_device(
    play_store, link_devices, session, device_count, expected_row_count
):
    devices = await link_devices(play_store.add_purchase(), device_count)

    await devices[0].delete("/devices/me")

    for model in (Subscriber, Subscription):
        assert await session.scalar(select(func.count()).select_from(model)) == expected_row_count


async def test_subscriber_is_deleted_when_its_last_device_moves(play_store, link_devices, session):
    [device] = await link_devices(play_store.add_purchase(state="EXPIRED"), 1)
    token = play_store.add_purchase()
    await link_devices(token, 1)

    await submit_token(device, token)

    assert list(await session.scalars(select(Subscription.reference))) == [token]


async def test_repeated_submission_keeps_the_only_subscriber(play_store, link_devices):
    token = play_store.add_purchase()
    [device] = await link_devices(token, 1)

    assert (await submit_token(device, token)).json()["active"]


async def test_restore_after_deletion_recovers_kept_aliases(play_store, link_devices):
    token = play_store.add_purchase()
    [old_device] = await link_devices(token, 1)
    await old_device.post("/aliases", json={"destination": "me@example.com", "label": "Shops"})
    await old_device.delete("/devices/me", params={"keepAliases": True})

    [new_device] = await link_devices(token, 1)

    assert [alias["label"] for alias in (await new_device.get("/aliases")).json()] == ["Shops"]
