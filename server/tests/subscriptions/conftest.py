from contextlib import AsyncExitStack

import pytest
from pytest_httpserver import HTTPServer

from duskway.subscriptions.app_store import AppStoreVerifier
from duskway.subscriptions.play_store import PlayStoreVerifier
from duskway.subscriptions.settings import AppStoreSettings, PlayStoreSettings
from duskway.subscriptions.verifier import Store
from tests.support.app_store_mock import AppStoreMock
from tests.support.clients import create_client, register_device
from tests.support.play_store_mock import PlayStoreMock


@pytest.fixture(scope="session")
def shared_store_server():
    with HTTPServer("127.0.0.1", threaded=True) as server:
        yield server


@pytest.fixture
def store_server(shared_store_server):
    shared_store_server.clear()
    return shared_store_server


@pytest.fixture
def app_store(store_server, tmp_path):
    return AppStoreMock(store_server, tmp_path)


@pytest.fixture
def play_store(store_server, tmp_path):
    return PlayStoreMock(store_server, tmp_path)


@pytest.fixture
def store_verifiers(app_store, play_store, monkeypatch):
    """The production verifiers, in place of the dev ones that the other tests use."""
    for name, value in (app_store.environment | play_store.environment).items():
        monkeypatch.setenv(name, value)
    return {
        Store.APP_STORE: AppStoreVerifier(AppStoreSettings(), app_store.chain.root.certificate),
        Store.PLAY_STORE: PlayStoreVerifier(PlayStoreSettings()),
    }


@pytest.fixture
async def add_device(app, client):
    """A function that returns the client of a newly registered device."""
    async with AsyncExitStack() as stack:

        async def add_device():
            headers = await register_device(client)
            return await stack.enter_async_context(create_client(app, headers=headers))

        yield add_device
