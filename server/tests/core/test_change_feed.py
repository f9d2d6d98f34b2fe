import asyncio

import pytest

from duskway.change_feed import ChangeFeed, publish_change
from tests.support.outages import block_database


@pytest.fixture
async def feed(database_url):
    feed = ChangeFeed(database_url)
    async with feed.listen():
        yield feed


def wait_for_changes(subscription):
    return asyncio.wait_for(subscription.wait_for_changes(), 30)


async def test_subscriber_receives_only_its_topics(feed, session):
    with feed.subscribe("subscribed") as subscription:
        await publish_change(session, "other")
        await publish_change(session, "subscribed")
        await session.commit()

        assert await wait_for_changes(subscription) == {"subscribed"}


async def test_rolled_back_change_is_not_delivered(feed, session):
    with feed.subscribe("rolled-back", "committed") as subscription:
        await publish_change(session, "rolled-back")
        await session.rollback()
        await publish_change(session, "committed")
        await session.commit()

        assert await wait_for_changes(subscription) == {"committed"}


async def test_reconnect_reports_every_topic_as_changed(feed, database_url):
    with feed.subscribe("first", "second") as subscription:
        async with block_database(database_url):
            assert subscription.pop_changes() == set()

        assert await wait_for_changes(subscription) == {"first", "second"}
