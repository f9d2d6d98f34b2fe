"""Tells every API process that something changed, through PostgreSQL's LISTEN and NOTIFY.

A notification holds only a topic, and subscribers read the current state from the database.
Repeated notifications therefore coalesce, and after a reconnect it is enough to report every
topic as changed.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Annotated

from fastapi import Depends
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from duskway.database import QUERY_TIMEOUT_SECONDS, connect_database

logger = logging.getLogger(__name__)

CHANNEL = "duskway_changes"
RECONNECT_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 10


async def publish_change(session: AsyncSession, topic: str) -> None:
    """Notify the subscribers of `topic` in every process when `session` commits."""
    await session.execute(select(func.pg_notify(CHANNEL, topic)))


class TopicSubscription:
    def __init__(self) -> None:
        self._changed_topics: set[str] = set()
        self._has_changes = asyncio.Event()

    def mark_changed(self, topic: str) -> None:
        self._changed_topics.add(topic)
        self._has_changes.set()

    def pop_changes(self) -> set[str]:
        """Return the topics that changed since the previous call, without waiting."""
        topics, self._changed_topics = self._changed_topics, set()
        self._has_changes.clear()
        return topics

    async def wait_for_changes(self) -> set[str]:
        await self._has_changes.wait()
        return self.pop_changes()


class ChangeFeed:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[str, set[TopicSubscription]] = {}

    @contextmanager
    def subscribe(self, *topics: str) -> Iterator[TopicSubscription]:
        """Subscribe to `topics`. Subscribe before reading the state, or a change can be missed."""
        subscription = TopicSubscription()
        for topic in topics:
            self._subscriptions.setdefault(topic, set()).add(subscription)
        try:
            yield subscription
        finally:
            for topic in set(topics):
                self._subscriptions[topic].remove(subscription)
                if not self._subscriptions[topic]:
                    del self._subscriptions[topic]

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Hold the LISTEN connection. Entering waits for the first attempt, even if it fails."""
        first_attempt_done = asyncio.Event()
        task = asyncio.create_task(self._listen_forever(first_attempt_done))
        try:
            await first_attempt_done.wait()
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self, attempt_done: asyncio.Event) -> None:
        while True:
            try:
                await self._listen_until_closed(attempt_done)
            # Any failure must lead to a reconnect, or this process would miss all later changes.
            except Exception as error:
                logger.warning("The change feed is disconnected (%s)", type(error).__name__)
            attempt_done.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_closed(self, listening: asyncio.Event) -> None:
        connection = await connect_database(self._database_url, QUERY_TIMEOUT_SECONDS)
        try:
            closed = asyncio.Event()
            connection.add_termination_listener(lambda _: closed.set())
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, topic: self._dispatch(topic)
            )
            for topic in self._subscriptions:
                self._dispatch(topic)
            listening.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(closed.wait(), PING_INTERVAL_SECONDS)
                # Raises on a closed connection, and on one whose peer vanished without a reset.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch(self, topic: str) -> None:
        for subscription in self._subscriptions.get(topic, ()):
            subscription.mark_changed(topic)


async def get_change_feed(connection: HTTPConnection) -> ChangeFeed:
    change_feed: ChangeFeed = connection.app.state.change_feed
    return change_feed


ChangeFeedDep = Annotated[ChangeFeed, Depends(get_change_feed)]
