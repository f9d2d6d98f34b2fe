import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import func, select

from duskway.subscriptions.models import Subscriber
from duskway.subscriptions.verifier import Store
from tests.subscriptions.helpers import is_active, notify_play_store, submit_token


@pytest.fixture
def delay_store_response(store_verifiers, monkeypatch):
    """Run a request up to the store's response, which is delivered when the block ends."""
    verifier = store_verifiers[Store.PLAY_STORE]
    fetch_status = verifier.fetch_status

    @asynccontextmanager
    async def delay_store_response(request):
        fetched, released = asyncio.Event(), asyncio.Event()

        async def fetch_and_wait(reference):
            monkeypatch.setattr(verifier, "fetch_status", fetch_status)
            status = await fetch_status(reference)
            fetched.set()
            await released.wait()
            return status

        monkeypatch.setattr(verifier, "fetch_status", fetch_and_wait)
        async with asyncio.TaskGroup() as group:
            task = group.create_task(request)
            await fetched.wait()
            yield task
            released.set()

    return delay_store_response


async def test_slow_notification_does_not_undo_refund(
    play_store, client, device_client, delay_store_response
):
    token = play_store.add_purchase()
    await submit_token(device_client, token)

    async with delay_store_response(notify_play_store(client, play_store, token)):
        play_store.set_purchase(token, "EXPIRED")
        await notify_play_store(client, play_store, token)

    assert not await is_active(device_client)


async def test_refund_during_first_submission_wins(
    play_store, client, device_client, delay_store_response
):
    token = play_store.add_purchase()

    async with delay_store_response(submit_token(device_client, token)) as submission:
        play_store.set_purchase(token, "EXPIRED")
        await notify_play_store(client, play_store, token)

    assert submission.result().json()["active"] is False


async def test_device_deleted_during_submission_returns_401(
    play_store, device_client, delay_store_response
):
    request = submit_token(device_client, play_store.add_purchase())

    async with delay_store_response(request) as submission:
        await device_client.delete("/devices/me")

    assert submission.result().status_code == 401


async def test_store_request_holds_no_database_connection(
    app, play_store, device_client, delay_store_response
):
    pool = app.state.session_factory.kw["bind"].pool

    async with delay_store_response(submit_token(device_client, play_store.add_purchase())):
        connection_count = pool.checkedout()

    assert connection_count == 0


async def test_concurrent_restores_share_one_subscriber_with_five_devices(
    play_store, client, add_device, session
):
    token = play_store.add_purchase()
    devices = [await add_device() for _ in range(8)]

    responses = await asyncio.gather(
        *(submit_token(device, token) for device in devices),
        *(notify_play_store(client, play_store, token) for _ in range(4)),
    )

    assert all(response.is_success for response in responses)
    assert sum([await is_active(device) for device in devices]) == 5
    assert await session.scalar(select(func.count()).select_from(Subscriber)) == 1


async def test_deletions_concurrent_with_refunds_all_succeed(play_store, client, add_device):
    requests = []
    for _ in range(8):
        device, token = await add_device(), play_store.add_purchase()
        await submit_token(device, token)
        play_store.set_purchase(token, "EXPIRED")
        requests += [notify_play_store(client, play_store, token), device.delete("/devices/me")]

    assert {response.status_code for response in await asyncio.gather(*requests)} == {204}
