"""Google Play replaces the purchase token at a plan change or a resubscription."""

from itertools import permutations

import pytest

from tests.subscriptions.helpers import (
    add_to_now,
    fetch_entitlement,
    find_subscriber,
    is_active,
    notify_play_store,
    submit_token,
)


@pytest.fixture
async def old_token(play_store, device_client):
    token = play_store.add_purchase(
        product_id="duskway.plus.yearly", expires_at=add_to_now(days=300)
    )
    await submit_token(device_client, token)
    return token


async def test_refund_of_replacement_is_not_covered_by_old_token(
    play_store, client, device_client, old_token
):
    new_token = play_store.add_purchase(state="EXPIRED", linkedPurchaseToken=old_token)

    await notify_play_store(client, play_store, new_token)

    assert (await submit_token(device_client, old_token)).json()["active"] is False


async def test_pending_replacement_keeps_old_token(play_store, client, device_client, old_token):
    new_token = play_store.add_purchase(state="PENDING", linkedPurchaseToken=old_token)

    await notify_play_store(client, play_store, new_token)

    assert await is_active(device_client)


async def test_resubscription_in_play_store_app_reaches_device(
    play_store, client, device_client, old_token
):
    play_store.set_purchase(old_token, "EXPIRED")
    await notify_play_store(client, play_store, old_token)
    new_token = play_store.add_purchase(outOfAppPurchaseContext={"expiredPurchaseToken": old_token})

    await notify_play_store(client, play_store, new_token)

    assert await is_active(device_client)


async def test_old_token_submitted_last_joins_subscriber_of_replacement(
    play_store, add_device, session_factory
):
    old_token = play_store.add_purchase()
    first_device, second_device = await add_device(), await add_device()
    await submit_token(first_device, play_store.add_purchase(linkedPurchaseToken=old_token))

    await submit_token(second_device, old_token)

    first_subscriber = await find_subscriber(session_factory, first_device)
    assert (await find_subscriber(session_factory, second_device)).id == first_subscriber.id


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
async def test_notifications_in_any_order_lead_to_last_token(
    play_store, client, device_client, old_token, order
):
    middle_token = play_store.add_purchase(
        product_id="duskway.plus.yearly", linkedPurchaseToken=old_token
    )
    tokens = [old_token, middle_token, play_store.add_purchase(linkedPurchaseToken=middle_token)]

    for index in order:
        await notify_play_store(client, play_store, tokens[index])

    entitlement = await fetch_entitlement(device_client)
    assert (entitlement["active"], entitlement["productId"]) == (True, "duskway.plus.monthly")
