import asyncio
import socket
import tempfile
from contextlib import AsyncExitStack
from pathlib import Path
from threading import Event, Thread

import pytest

from duskway.gateway.agent import run_agent
from duskway.gateway.replica import open_replica
from duskway.gateway.settings import AgentSettings
from tests.gateway.database_rows import GATEWAY_TOKEN, commit_credential
from tests.gateway.fake_charon import FakeCharon
from tests.support.factories import insert_location


@pytest.fixture
async def location(session):
    location = await insert_location(session, token=GATEWAY_TOKEN, is_online=False)
    await session.commit()
    return location


@pytest.fixture
async def credential(session):
    return await commit_credential(session, username="alice")


@pytest.fixture
def replica_path(tmp_path):
    return tmp_path / "replica.db"


@pytest.fixture
def replica(replica_path):
    with open_replica(replica_path) as connection:
        yield connection


@pytest.fixture
def charon():
    # tmp_path can exceed the length limit of a Unix socket's path.
    with tempfile.TemporaryDirectory() as directory:
        fake_charon = FakeCharon(Path(directory, "charon.vici"))
        fake_charon.start()
        yield fake_charon
        fake_charon.stop()


@pytest.fixture
def unreachable_url():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{reserved_socket.getsockname()[1]}"


@pytest.fixture
async def start_agent(replica_path, charon, unreachable_url):
    """Return a function that runs the agent in a thread until the test ends."""

    def start_agent(api_url=unreachable_url, token=GATEWAY_TOKEN):
        settings = AgentSettings(
            api_url=api_url,
            gateway_token=token,
            replica_path=replica_path,
            vici_socket=charon.socket_path,
            gateway_capacity=10,
        )
        stop = Event()
        thread = Thread(target=run_agent, args=(settings, stop))
        thread.start()
        cleanup.push_async_callback(asyncio.to_thread, thread.join)
        cleanup.callback(stop.set)

    async with AsyncExitStack() as cleanup:
        yield start_agent
