"""Creates and drops databases on the PostgreSQL server of a database URL."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from duskway.database import DatabaseUnavailableError, connect_database

DEFAULT_DATABASE_URL = "postgresql:///duskway"
MAINTENANCE_DATABASE = "postgres"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    # urlunsplit would drop the empty host of postgresql:///name.
    scheme, host, _, query, _ = urlsplit(database_url)
    return f"{scheme}://{host}/{name}?{query}".removesuffix("?")


async def execute_on_server(database_url: str, statement: str) -> None:
    """Run `statement` in the maintenance database of the server at `database_url`."""
    connection = await connect_database(replace_database_name(database_url, MAINTENANCE_DATABASE))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await connect_database(database_url)
        await connection.close()
    except DatabaseUnavailableError as error:
        if not isinstance(error.__cause__, asyncpg.InvalidCatalogNameError):
            raise
        name = get_database_name(database_url)
        try:
            await execute_on_server(database_url, f'CREATE DATABASE "{name}"')
        except asyncpg.InsufficientPrivilegeError:
            raise SystemExit(f"The role in DATABASE_URL may not create database {name}") from None


async def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    await execute_on_server(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database beside DATABASE_URL, and drop it on exit."""
    name = f"duskway_test_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    asyncio.run(create_database_if_missing(database_url))
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
