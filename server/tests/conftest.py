import secrets

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import text

from dev.server.databases import create_temporary_database
from dev.server.geoip import write_asn_database, write_city_database
from dev.server.store_verifier import create_dev_store_verifiers
from duskway.database import open_session_factory
from duskway.migrations import migrate_database
from duskway.models import metadata
from duskway.settings import ApiSettings
from tests.support.clients import create_client, register_device, serve_app, start_app

# Much faster than TRUNCATE, which replaces files. The change log is emptied last, after the
# deferred triggers of the other deletions have appended to it.
DELETE_ALL_ROWS = text(f"""
    DO $$ BEGIN
        {" ".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))}
        SET CONSTRAINTS ALL IMMEDIATE;
        DELETE FROM credential_changes;
    END $$
""")


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
async def shared_session_factory(migrated_database_url):
    async with open_session_factory(migrated_database_url, query_timeout_seconds=None) as factory:
        yield factory


@pytest.fixture
async def database_url(migrated_database_url, shared_session_factory):
    """The URL of this pytest worker's database, with every table empty."""
    async with shared_session_factory.begin() as session:
        await session.execute(DELETE_ALL_ROWS)
    return migrated_database_url


@pytest.fixture
def session_factory(database_url, shared_session_factory):
    return shared_session_factory


@pytest.fixture
async def session(session_factory):
    """A session separate from the app's, which sees its writes only after a commit."""
    async with session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def geoip_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("geoip")
    write_city_database(directory / "city.mmdb")
    write_asn_database(directory / "asn.mmdb")
    return directory


@pytest.fixture
def settings(database_url, geoip_directory):
    return ApiSettings(
        database_url=database_url,
        broker_url="memory://",
        token_secret=secrets.token_urlsafe(32),
        encryption_keys=Fernet.generate_key().decode(),
        hash_secret=secrets.token_urlsafe(32),
        metrics_token=secrets.token_urlsafe(32),
        alias_domain="alias.example.com",
        public_url="https://api.example.com",
        trusted_proxies="10.0.0.0/8",
        geoip_city_path=geoip_directory / "city.mmdb",
        geoip_asn_path=geoip_directory / "asn.mmdb",
    )


@pytest.fixture
def store_verifiers():
    return create_dev_store_verifiers()


@pytest.fixture
async def app(settings, store_verifiers):
    async with start_app(settings, store_verifiers) as app:
        yield app


@pytest.fixture
async def client(app):
    async with create_client(app) as client:
        yield client


@pytest.fixture
async def device_client(app, client):
    """A client that authenticates as a newly registered device."""
    async with create_client(app, headers=await register_device(client)) as device_client:
        yield device_client


@pytest.fixture
async def live_server_url(app):
    """The URL of `app` on a loopback port, for WebSocket clients."""
    async with serve_app(app) as url:
        yield url
