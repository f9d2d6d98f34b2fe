import logging

import pytest
import time_machine
from sqlalchemy import select

from duskway.jobs import JOBS
from duskway.subscriptions.models import Subscription
from tests.subscriptions.helpers import (
    add_to_now,
    fetch_entitlement,
    find_subscriber,
    get_expiry,
    is_active,
    notify_play_store,
    submit_token,
)


@pytest.fixture
def run_job(session_factory, store_verifiers):
    jobs = {job.name: job for job in JOBS}
    return lambda name: jobs[name].run(session_factory, store_verifiers)


@pytest.fixture
def purchase_subscription(play_store, device_client):
    async def purchase_subscription(**state):
        token = play_store.add_purchase(**state)
        (await submit_token(device_client, token)).raise_for_status()
        return token

    return purchase_subscription


async def test_recheck_finds_unreported_renewal(
    play_store, device_client, purchase_subscription, run_job
):
    token = await purchase_subscription(expires_at=add_to_now(minutes=10))
    renewed_until = add_to_now(days=30)
    play_store.set_purchase(token, expires_at=renewed_until)

    await run_job("recheck_expiring_subscriptions")

    assert get_expiry(await fetch_entitlement(device_client)) == renewed_until


async def test_recheck_ends_grace_at_confirmed_lapse(
    play_store, device_client, purchase_subscription, run_job
):
    play_store.set_purchase(await purchase_subscription(expires_at=add_to_now(hours=-1)), "EXPIRED")

    await run_job("recheck_expiring_subscriptions")

    assert not await is_active(device_client)


@pytest.mark.parametrize("status", [404, 500])
async def test_recheck_keeps_grace_at_store_error(
    play_store, device_client, purchase_subscription, run_job, status
):
    await purchase_subscription(expires_at=add_to_now(hours=-1))
    play_store.outage_status = status

    await run_job("recheck_expiring_subscriptions")

    assert await is_active(device_client)


async def test_recheck_skips_distant_expiry(store_server, purchase_subscription, run_job):
    await purchase_subscription(expires_at=add_to_now(days=2))
    store_server.clear_log()

    await run_job("recheck_expiring_subscriptions")

    assert store_server.log == []


async def test_recheck_continues_after_failures(play_store, purchase_subscription, run_job, caplog):
    tokens = [await purchase_subscription(expires_at=add_to_now(hours=-1)) for _ in range(12)]
    for token in tokens[:10]:
        play_store.set_purchase(token, "UNSPECIFIED")

    with caplog.at_level(logging.INFO, "duskway"):
        await run_job("recheck_expiring_subscriptions")

    assert "Rechecked 12 subscriptions; 10 failed" in caplog.messages


@pytest.mark.parametrize(
    ("old_state", "new_state", "expected"),
    [("ACTIVE", "EXPIRED", False), ("ON_HOLD", "ACTIVE", True)],
)
async def test_daily_recheck_finds_unreported_change(
    play_store, device_client, purchase_subscription, run_job, old_state, new_state, expected
):
    play_store.set_purchase(await purchase_subscription(state=old_state), new_state)

    await run_job("recheck_open_subscriptions")

    assert await is_active(device_client) is expected


async def test_entitlement_ends_after_grace_without_any_job(device_client, purchase_subscription):
    await purchase_subscription(expires_at=add_to_now(hours=1))

    with time_machine.travel(add_to_now(hours=74)):
        assert not await is_active(device_client)


async def test_ended_grace_period_is_cleared(
    device_client, purchase_subscription, run_job, session_factory
):
    await purchase_subscription(expires_at=add_to_now(hours=1))

    with time_machine.travel(add_to_now(hours=74)):
        await run_job("end_expired_grace_periods")

    assert (await find_subscriber(session_factory, device_client)).entitled_until is None


async def test_purge_deletes_only_old_unclaimed_subscriptions(
    play_store, client, purchase_subscription, run_job, session
):
    old_state = {"state": "EXPIRED", "expires_at": add_to_now(days=-61)}
    claimed, recent = await purchase_subscription(**old_state), play_store.add_purchase()
    for token in (recent, play_store.add_purchase(**old_state)):
        await notify_play_store(client, play_store, token)

    await run_job("purge_unclaimed_subscriptions")

    assert set(await session.scalars(select(Subscription.reference))) == {claimed, recent}
