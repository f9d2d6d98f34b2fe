import asyncio
import re

import pytest

from duskway.aliases.jobs import send_destination_notices
from tests.aliases.helpers import DESTINATION, create_alias, list_aliases, post_alias, set_enabled
from tests.subscriptions.helpers import get_error
from tests.support.outages import reserve_closed_port

OTHER_DESTINATION = "other@inbox.example"


@pytest.fixture
def run_job(session_factory, mail_environment):
    async def run_job():
        async with session_factory.begin() as session:
            await send_destination_notices(session)

    return run_job


@pytest.fixture
async def alias(subscriber):
    return await create_alias(subscriber)


@pytest.fixture
async def stop_path(alias, run_job, relay):
    await run_job()
    text = relay.deliveries[0].message.get_content()
    return re.search(r"https://api\.example\.com(/\S+)", text)[1]


def get_recipients(relay):
    return [delivery.recipient for delivery in relay.deliveries]


async def test_notice_names_the_alias(alias, run_job, relay):
    await run_job()
    assert alias["alias"] in relay.deliveries[0].message.get_content()


async def test_destination_gets_one_notice_for_all_its_aliases(subscriber, alias, run_job, relay):
    await create_alias(subscriber)
    await run_job()
    await create_alias(subscriber, destination=DESTINATION.upper())
    await run_job()
    assert get_recipients(relay) == [DESTINATION]


async def test_overlapping_jobs_send_one_notice(alias, run_job, relay):
    await asyncio.gather(run_job(), run_job(), run_job())
    assert get_recipients(relay) == [DESTINATION]


async def test_notice_is_sent_after_a_relay_outage(alias, run_job, relay, monkeypatch):
    with reserve_closed_port() as port, monkeypatch.context() as patch:
        patch.setenv("SMTP_RELAY_URL", f"smtp://127.0.0.1:{port}")
        await run_job()
    await run_job()
    assert get_recipients(relay) == [DESTINATION]


async def test_refused_notice_does_not_block_later_ones(subscriber, alias, run_job, relay):
    await create_alias(subscriber, destination=OTHER_DESTINATION)
    relay.refused_recipients.add(DESTINATION)
    await run_job()
    assert get_recipients(relay) == [OTHER_DESTINATION]


async def test_opening_the_link_changes_nothing(client, subscriber, alias, stop_path):
    assert alias["alias"] in (await client.get(stop_path)).text
    assert await list_aliases(subscriber) == [alias]


async def test_confirming_disables_only_that_destinations_aliases(client, subscriber, stop_path):
    await create_alias(subscriber)
    await create_alias(subscriber, destination=OTHER_DESTINATION)
    assert "Forwarding has stopped" in (await client.post(stop_path)).text
    assert [alias["enabled"] for alias in await list_aliases(subscriber)] == [False, False, True]


async def test_owner_cannot_enable_a_stopped_alias(client, subscriber, alias, stop_path):
    await client.post(stop_path)
    assert get_error(await set_enabled(subscriber, alias, True)) == (422, "destination_stopped")


async def test_stop_outlives_the_alias(client, subscriber, alias, stop_path):
    await client.post(stop_path)
    await subscriber.delete(f"/aliases/{alias['id']}")
    assert get_error(await post_alias(subscriber)) == (422, "destination_stopped")


async def test_allowing_again_lets_the_owner_enable_the_alias(client, subscriber, alias, stop_path):
    await client.post(stop_path)
    await client.post(stop_path, data={"allow": "true"})
    assert (await set_enabled(subscriber, alias, True)).json()["enabled"]


@pytest.mark.parametrize("token", ["0" * 32, "truncated"])
async def test_unknown_link_explains_itself(client, token):
    response = await client.get(f"/stop/{token}")
    assert response.status_code == 404
    assert "the whole link" in response.text
