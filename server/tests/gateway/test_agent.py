"""The agent against the real API and PostgreSQL."""

import secrets

import httpx
import pytest
from sqlalchemy import select, text
from websockets.asyncio.server import serve

from duskway.gateway.replica import has_completed_first_sync
from duskway.locations.models import Location
from tests.gateway.database_rows import commit_credential, commit_subscriber
from tests.gateway.replica_rows import read_expiries, store_snapshot
from tests.support.clients import serve_app
from tests.support.waiting import wait_until


@pytest.fixture
def wait_for_usernames(replica, replica_path):
    return lambda *usernames: wait_until(lambda: read_expiries(replica_path).keys() == {*usernames})


@pytest.fixture
async def connected_agent(location, credential, live_server_url, start_agent, wait_for_usernames):
    start_agent(live_server_url)
    await wait_for_usernames("alice")


async def get_servers(client):
    return (await client.get("/servers")).json()


async def test_new_credential_reaches_the_replica(connected_agent, session, wait_for_usernames):
    await commit_credential(session, username="bob")

    await wait_for_usernames("alice", "bob")


async def test_deleting_a_credential_ends_its_tunnel(connected_agent, session, credential, charon):
    charon.add_tunnel("alice")

    await session.delete(credential)
    await session.commit()

    await wait_until(lambda: not charon.get_ike_ids())


async def test_first_report_lists_the_location_with_its_load(
    location, credential, live_server_url, start_agent, charon, client
):
    charon.add_tunnel("alice")
    charon.add_tunnel("alice")

    start_agent(live_server_url)

    (server,) = await wait_until(lambda: get_servers(client))
    assert (server["id"], server["load"]) == (location.id, 20)


async def test_location_is_not_listed_until_charon_runs(
    location, session, live_server_url, start_agent, charon, replica, wait_for_usernames
):
    charon.stop()
    start_agent(live_server_url)
    await wait_until(lambda: has_completed_first_sync(replica))
    await commit_credential(session, username="bob")
    await wait_for_usernames("bob")
    assert not await session.scalar(select(Location.is_online))

    charon.start()

    await wait_until(lambda: session.scalar(select(Location.is_online)))


async def test_location_that_becomes_premium_drops_free_credentials(
    connected_agent, session, location, wait_for_usernames
):
    entitled = await commit_credential(session, username="bob")
    await commit_subscriber(session, entitled.device_id)
    await wait_for_usernames("alice", "bob")

    location.premium = True
    await session.commit()

    await wait_for_usernames("bob")


async def test_removing_the_location_empties_the_replica(
    connected_agent, session, location, wait_for_usernames
):
    await session.delete(location)
    await session.commit()

    await wait_for_usernames()


async def test_refused_token_keeps_the_replica(
    location, live_server_url, start_agent, replica, replica_path, caplog
):
    store_snapshot(replica, "alice")

    start_agent(live_server_url, secrets.token_urlsafe(32))

    await wait_until(lambda: "GATEWAY_TOKEN was refused" in caplog.text)
    assert read_expiries(replica_path).keys() == {"alice"}


async def test_agent_catches_up_after_an_api_restart(
    app, session, location, credential, start_agent, wait_for_usernames
):
    async with serve_app(app) as url:
        start_agent(url)
        await wait_for_usernames("alice")
    await session.delete(credential)
    await commit_credential(session, username="bob")

    async with serve_app(app, port=httpx.URL(url).port):
        await wait_for_usernames("bob")


async def test_agent_catches_up_after_the_database_drops_every_connection(
    connected_agent, session, wait_for_usernames
):
    await session.execute(
        text("""
            SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend'
                AND pid <> pg_backend_pid()
        """)
    )

    await commit_credential(session, username="bob")

    await wait_for_usernames("alice", "bob")


async def test_failure_is_logged_without_the_username(start_agent, caplog):
    async def send_malformed_batch(connection):
        await connection.send('{"type": "changes", "credentials": "alice"}')
        await connection.wait_closed()

    async with serve(send_malformed_batch, "127.0.0.1", 0) as server:
        start_agent(f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}")
        await wait_until(lambda: "ValidationError" in caplog.text)

    assert "alice" not in caplog.text
