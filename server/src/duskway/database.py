"""PostgreSQL access: one engine per process and one transaction per request or job."""

import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from typing import Annotated, Any, ClassVar

import asyncpg
from fastapi import Depends
from sqlalchemy import DateTime, MetaData, Text, event
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry
from starlette.requests import HTTPConnection

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 5
# Closing a connection that timed out takes 2 s more, which is still within the app's 10 s.
QUERY_TIMEOUT_SECONDS = 5
POOL_SIZE = 20

OUTAGE_REASONS: dict[type, str] = {
    ValueError: "the URL is malformed",
    ConnectionRefusedError: "no server is listening",
    FileNotFoundError: "no server is listening",
    socket.gaierror: "unknown host",
    TimeoutError: "no answer in time",
    asyncpg.InvalidPasswordError: "wrong role or password",
    asyncpg.InvalidAuthorizationSpecificationError: "the role does not exist or may not connect",
    asyncpg.InvalidCatalogNameError: "the database does not exist",
    asyncpg.InsufficientPrivilegeError: "the role lacks a privilege",
    asyncpg.UndefinedTableError: "a table is missing; run `duskway migrate`",
    asyncpg.ReadOnlySQLTransactionError: "the server is read-only",
    asyncpg.DiskFullError: "the disk is full",
}

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {str: Text(), datetime: DateTime(timezone=True)}


class DatabaseUnavailableError(ConnectionError):
    """PostgreSQL cannot serve the operation now, which can be retried."""

    def __init__(self, cause: BaseException) -> None:
        # The cause's own message is left out, because it can quote the URL's password.
        reason = OUTAGE_REASONS.get(type(cause), type(cause).__name__)
        super().__init__(f"Cannot use PostgreSQL at DATABASE_URL ({reason})")


DATABASE_OUTAGE_ERRORS = (DatabaseUnavailableError, PoolTimeoutError)


async def connect_database(
    database_url: str, query_timeout_seconds: int | None = None
) -> asyncpg.Connection:
    # PostgreSQL would otherwise keep the locks of a frozen or vanished process. 0 is no limit.
    idle_timeout = f"{2 * (query_timeout_seconds or 0)}s"
    try:
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=query_timeout_seconds,
            server_settings={"idle_in_transaction_session_timeout": idle_timeout},
        )
    except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseUnavailableError(error) from error


def create_engine(database_url: str, query_timeout_seconds: int | None = None) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as `sslmode` and `host` work.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_database, database_url, query_timeout_seconds),
        hide_parameters=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _translate_outage)
    return engine


def _reject_closed_connection(_: Any, entry: ConnectionPoolEntry, __: Any) -> None:
    # Replaces connections that a PostgreSQL restart closed, without pool_pre_ping's round trips.
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def _translate_outage(context: ExceptionContext) -> None:
    error = context.original_exception
    # SQLAlchemy also flags task cancellation as a disconnect; that must propagate unchanged.
    if context.is_disconnect and isinstance(error, Exception):
        raise DatabaseUnavailableError(error)
    cause = error.__cause__
    if isinstance(cause, asyncpg.PostgresError) and type(cause) in OUTAGE_REASONS:
        raise DatabaseUnavailableError(cause)


@asynccontextmanager
async def open_session_factory(
    database_url: str, query_timeout_seconds: int | None = QUERY_TIMEOUT_SECONDS
) -> AsyncIterator[SessionFactory]:
    """Yield a session factory whose engine is disposed on exit."""
    engine = create_engine(database_url, query_timeout_seconds)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield the only transaction of a command, and commit it on exit."""
    async with (
        open_session_factory(database_url, query_timeout_seconds=None) as session_factory,
        session_factory.begin() as session,
    ):
        yield session


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


SessionFactoryDep = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_session(session_factory: SessionFactoryDep) -> AsyncIterator[AsyncSession]:
    async with session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so an acknowledged write is durable.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
