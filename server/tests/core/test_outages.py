import asyncio
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.server.databases import create_temporary_database
from duskway.database import DatabaseUnavailableError, open_session_factory
from tests.support.clients import create_client, start_app
from tests.support.commands import run_command
from tests.support.outages import block_database, reserve_closed_port
from tests.support.waiting import wait_until

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture(scope="module")
def unmigrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def send_request(client, method, path):
    response = await client.request(method, path)
    return response.status_code, response.json()["code"]


async def test_health_returns_200_when_ready(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/health"), ("GET", "/servers"), ("GET", "/entitlement"), ("POST", "/devices")],
)
async def test_route_returns_503_while_postgresql_is_down(
    device_client, database_url, method, path
):
    async with block_database(database_url):
        assert await send_request(device_client, method, path) == UNAVAILABLE


async def test_connection_lost_during_a_query_returns_503(device_client, session):
    await session.execute(text("LOCK TABLE devices"))
    request = asyncio.create_task(send_request(device_client, "GET", "/entitlement"))
    terminate_waiter = text(
        "SELECT pg_terminate_backend(pid) FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    await wait_until(lambda: session.scalar(terminate_waiter))

    assert await request == UNAVAILABLE


async def test_query_without_an_answer_returns_503(device_client, session):
    await session.execute(text("LOCK TABLE devices"))

    assert await send_request(device_client, "GET", "/entitlement") == UNAVAILABLE


async def test_abandoned_transaction_releases_its_locks(database_url, session):
    async with (
        open_session_factory(database_url, query_timeout_seconds=2) as session_factory,
        session_factory() as abandoned_session,
    ):
        await abandoned_session.execute(text("LOCK TABLE devices"))

        await asyncio.wait_for(session.execute(text("LOCK TABLE devices")), 30)

        with pytest.raises(DatabaseUnavailableError):
            await abandoned_session.commit()


async def test_write_to_a_read_only_server_returns_503(settings):
    separator = "&" if "?" in settings.database_url else "?"
    settings.database_url += f"{separator}default_transaction_read_only=on"
    headers = {"X-Device-Id": str(uuid4())}

    async with start_app(settings) as app, create_client(app, headers=headers) as client:
        assert await send_request(client, "POST", "/devices") == UNAVAILABLE


async def test_health_returns_503_before_the_first_migration(settings, unmigrated_database_url):
    settings.database_url = unmigrated_database_url

    async with start_app(settings) as app, create_client(app) as client:
        assert await send_request(client, "GET", "/health") == UNAVAILABLE


async def test_command_asks_for_the_first_migration(unmigrated_database_url):
    result = await run_command("locations", "list", DATABASE_URL=unmigrated_database_url)

    assert "run `duskway migrate`" in result.output


async def test_first_request_after_a_postgresql_restart_succeeds(device_client, database_url):
    async with block_database(database_url):
        pass

    assert (await device_client.get("/entitlement")).status_code == 200


async def test_api_started_during_an_outage_recovers(settings, database_url):
    async with AsyncExitStack() as stack:
        async with block_database(database_url):
            app = await stack.enter_async_context(start_app(settings))
            client = await stack.enter_async_context(create_client(app))
            await client.get("/servers")

        assert (await client.get("/servers")).status_code == 200


@pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("POST", "/devices")])
async def test_route_returns_503_while_the_broker_is_down(settings, method, path):
    headers = {"X-Device-Id": str(uuid4())}
    with reserve_closed_port() as port:
        settings.broker_url = f"redis://127.0.0.1:{port}"
        async with start_app(settings) as app, create_client(app, headers=headers) as client:
            assert await send_request(client, method, path) == UNAVAILABLE


@pytest.mark.parametrize("arguments", [["migrate"], ["locations", "list"]])
async def test_command_names_database_url_in_one_line(arguments):
    with reserve_closed_port() as port:
        result = await run_command(*arguments, DATABASE_URL=f"postgresql://127.0.0.1:{port}/absent")

    assert (result.exit_code, result.output) == (
        1,
        "Cannot use PostgreSQL at DATABASE_URL (no server is listening)\n",
    )


async def test_malformed_database_url_is_reported_without_its_password():
    result = await run_command("migrate", DATABASE_URL="postgresql://me:secret@127.0.0.1:port/db")

    assert result.output == "Cannot use PostgreSQL at DATABASE_URL (the URL is malformed)\n"
