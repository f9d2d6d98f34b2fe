import asyncio
from contextlib import aclosing
from datetime import UTC, datetime, time, timedelta

import pytest
from sqlalchemy import delete, select, text

from duskway.devices.models import Device
from duskway.gateway.jobs import prune_credential_changes
from duskway.gateway.models import CredentialChange
from duskway.gateway.replica import apply_message, get_cursor, has_completed_first_sync
from duskway.gateway.sync_stream import SyncStream
from duskway.subscriptions.models import SubscriberDevice
from tests.gateway.database_rows import commit_credential, commit_subscriber
from tests.gateway.replica_rows import read_expiries
from tests.support.factories import insert_credential, insert_device
from tests.support.waiting import wait_until

PAGE_SIZE = 2


@pytest.fixture
def stream_messages(session_factory, replica):
    """Apply the messages of one connection to the replica, and yield after each."""

    async def stream_messages(premium=False):
        sync_stream = SyncStream(get_cursor(replica) or "", PAGE_SIZE)
        async with session_factory() as session:
            while message := await sync_stream.read_message(session, premium):
                apply_message(replica, message)
                yield message

    return stream_messages


@pytest.fixture
def synchronize_replica(stream_messages, replica_path):
    async def synchronize_replica(premium=False):
        async for _ in stream_messages(premium):
            pass
        return read_expiries(replica_path)

    return synchronize_replica


async def prune_changes(session, run_count):
    for _ in range(run_count):
        await prune_credential_changes(session)
        await session.commit()


async def test_replica_receives_the_hash_and_expiry_at_midnight_utc(
    credential, synchronize_replica, replica
):
    await synchronize_replica()

    midnight = datetime.combine(credential.expires_on, time(), UTC).timestamp()
    rows = replica.execute("SELECT * FROM credentials").fetchall()
    assert rows == [("alice", credential.nt_hash.hex(), midnight)]


@pytest.mark.parametrize("count", [0, 1, PAGE_SIZE, 2 * PAGE_SIZE + 1])
async def test_snapshot_holds_every_credential(session, synchronize_replica, count):
    usernames = {(await commit_credential(session)).username for _ in range(count)}

    assert (await synchronize_replica()).keys() == usernames


async def test_expired_credential_is_not_sent(session, synchronize_replica):
    await commit_credential(session, expires_on=datetime.now(UTC).date())

    assert await synchronize_replica() == {}


async def test_reconnect_receives_only_the_missed_changes(
    session, credential, synchronize_replica, stream_messages
):
    await synchronize_replica()
    await commit_credential(session, username="bob")

    (message,) = [message async for message in stream_messages()]

    assert [row[0] for row in message.credentials] == ["bob"]


async def test_deleting_a_device_removes_its_credential(session, credential, synchronize_replica):
    await synchronize_replica()

    await session.execute(delete(Device))
    await session.commit()

    assert await synchronize_replica() == {}


async def test_changes_to_sent_pages_reach_the_replica(session, stream_messages, replica_path):
    first, *_ = [await commit_credential(session, username=name) for name in "bcde"]

    async for message in stream_messages():
        if message.type == "snapshot" and message.after == "":
            await session.delete(first)
            await commit_credential(session, username="a")

    assert read_expiries(replica_path).keys() == set("acde")


async def test_revocation_does_not_wait_for_the_snapshot(session, stream_messages, replica_path):
    first, *_ = [await commit_credential(session, username=name) for name in "abcde"]
    async with aclosing(stream_messages()) as messages:
        await anext(messages)
        await session.delete(first)
        await session.commit()

        await anext(messages)

    assert read_expiries(replica_path).keys() == {"b"}


async def test_snapshot_interrupted_after_a_change_is_completed(
    session, stream_messages, synchronize_replica
):
    for username in "bcdef":
        await commit_credential(session, username=username)
    async with aclosing(stream_messages()) as messages:
        await anext(messages)
        await commit_credential(session, username="a")
        await anext(messages)

    assert (await synchronize_replica()).keys() == set("abcdef")


async def test_continuous_changes_do_not_starve_the_snapshot(session, stream_messages, replica):
    for username in "vwxyz":
        await commit_credential(session, username=username)

    async with aclosing(stream_messages()) as messages:
        for index in range(5):
            await anext(messages)
            await commit_credential(session, username=f"a{index}")

    assert has_completed_first_sync(replica)


async def test_snapshot_never_hides_a_valid_credential(
    session, synchronize_replica, stream_messages, replica_path
):
    usernames = {(await commit_credential(session)).username for _ in range(2 * PAGE_SIZE)}
    await synchronize_replica()
    await prune_changes(session, run_count=2)

    contents = [read_expiries(replica_path).keys() async for _ in stream_messages()]

    assert contents == [usernames] * 3


async def test_slow_transaction_is_not_skipped(
    session, session_factory, credential, synchronize_replica
):
    waiting_query = text("""
        SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
        WHERE NOT granted AND datname = current_database()
    """)
    async with session_factory.begin() as slow, session_factory() as fast:
        await insert_credential(slow, credential.device_id, username="slow")
        # Draws the change id now, as if the commit stalled after its triggers.
        await slow.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        fast_commit = asyncio.create_task(commit_credential(fast, username="fast"))
        await wait_until(lambda: fast_commit.done() or session.scalar(waiting_query))
        await synchronize_replica()
        await slow.commit()
        await fast_commit

    assert (await synchronize_replica()).keys() == {"alice", "slow", "fast"}


async def test_open_transaction_does_not_delay_other_changes(
    session, session_factory, synchronize_replica
):
    async with session_factory() as open_session:
        await insert_credential(open_session, (await insert_device(open_session)).id)

        await commit_credential(session, username="fast")

        assert (await synchronize_replica()).keys() == {"fast"}


async def test_replica_catches_up_after_its_changes_were_pruned(
    session, credential, synchronize_replica
):
    await synchronize_replica()
    await session.delete(credential)
    await commit_credential(session, username="bob")

    await prune_changes(session, run_count=2)

    assert (await synchronize_replica()).keys() == {"bob"}


async def test_pruning_does_not_force_a_snapshot_on_a_current_replica(
    session, credential, synchronize_replica, stream_messages
):
    await prune_changes(session, run_count=1)
    await synchronize_replica()

    await prune_changes(session, run_count=1)

    assert [message.type async for message in stream_messages()] == ["changes"]


@pytest.mark.parametrize(("run_count", "is_logged"), [(1, True), (2, False)])
async def test_second_pruning_forgets_a_username(session, credential, run_count, is_logged):
    await prune_changes(session, run_count)

    assert ("alice" in await session.scalars(select(CredentialChange.username))) == is_logged


async def test_replica_follows_a_restored_database_that_reuses_change_ids(
    session, credential, synchronize_replica
):
    await synchronize_replica()

    await session.execute(text("TRUNCATE credentials, credential_changes RESTART IDENTITY"))
    await commit_credential(session, username="bob")

    assert (await synchronize_replica()).keys() == {"bob"}


@pytest.mark.parametrize("cursor", ["", "free:x:y", f"free:{2**63}:{'0' * 32}"])
async def test_malformed_cursor_receives_a_snapshot(session, cursor):
    message = await SyncStream(cursor).read_message(session, premium=False)

    assert message.type == "snapshot"


async def test_premium_replica_holds_only_entitled_credentials(
    session, credential, synchronize_replica
):
    await commit_subscriber(session, credential.device_id)
    await commit_credential(session, username="free")
    lapsed = await commit_credential(session, username="lapsed")
    await commit_subscriber(session, lapsed.device_id, entitled_for=timedelta(days=-1))

    assert (await synchronize_replica(premium=True)).keys() == {"alice"}


@pytest.mark.parametrize("entitled_days", [30, 365])
async def test_premium_expiry_is_the_earlier_of_credential_and_entitlement(
    session, credential, synchronize_replica, entitled_days
):
    subscriber = await commit_subscriber(session, credential.device_id, timedelta(entitled_days))

    expected = min(subscriber.entitled_until, datetime.combine(credential.expires_on, time(), UTC))
    assert await synchronize_replica(premium=True) == {"alice": expected.timestamp()}


async def test_purchase_adds_the_credential_to_a_premium_replica(
    session, credential, synchronize_replica
):
    await synchronize_replica(premium=True)

    await commit_subscriber(session, credential.device_id)

    assert (await synchronize_replica(premium=True)).keys() == {"alice"}


@pytest.mark.parametrize(("premium", "expected"), [(True, set()), (False, {"alice"})])
async def test_refund_removes_the_credential_only_from_a_premium_replica(
    session, credential, synchronize_replica, premium, expected
):
    subscriber = await commit_subscriber(session, credential.device_id)
    await synchronize_replica(premium)

    subscriber.entitled_until = None
    await session.commit()

    assert (await synchronize_replica(premium)).keys() == expected


async def test_unlinked_device_leaves_a_premium_replica(session, credential, synchronize_replica):
    await commit_subscriber(session, credential.device_id)
    await synchronize_replica(premium=True)

    await session.execute(delete(SubscriberDevice))
    await session.commit()

    assert await synchronize_replica(premium=True) == {}


async def test_credential_issued_during_a_purchase_reaches_a_premium_replica(
    session, session_factory, credential, synchronize_replica
):
    await synchronize_replica(premium=True)

    async with session_factory.begin() as issuing_session:
        await insert_credential(issuing_session, credential.device_id, username="renewed")
        await commit_subscriber(session, credential.device_id)
        await synchronize_replica(premium=True)

    assert (await synchronize_replica(premium=True)).keys() == {"alice", "renewed"}
