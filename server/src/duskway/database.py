"""PostgreSQL access: one engine per process and one transaction per request or job."""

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
POOL_SIZE = 20

REFUSAL_REASONS: dict[type, str] = {
    ConnectionRefusedError: "no server is listening",
    FileNotFoundError: "no server is listening",
    asyncpg.InvalidPasswordError: "wrong role or password",
    asyncpg.InvalidAuthorizationSpecificationError: "the role does not exist or may not connect",
    asyncpg.InvalidCatalogNameError: "the database does not exist",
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
    """PostgreSQL refused or dropped the connection. The operation can be retried."""

    def __init__(self, cause: BaseException) -> None:
        # The cause's own message is left out, because it can quote the URL's password.
        reason = REFUSAL_REASONS.get(type(cause), type(cause).__name__)
        super().__init__(f"Cannot reach PostgreSQL at DATABASE_URL ({reason})")


async def connect_database(database_url: str) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseUnavailableError(error) from error


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the URL itself, so libpq parameters such as `sslmode` and `host` work.
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_database, database_url),
        hide_parameters=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    event.listen(engine.sync_engine, "handle_error", _translate_disconnect)
    return engine


def _reject_closed_connection(_: Any, entry: ConnectionPoolEntry, __: Any) -> None:
    # Replaces connections that a PostgreSQL restart closed, without pool_pre_ping's round trips.
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def _translate_disconnect(context: ExceptionContext) -> None:
    error = context.original_exception
    # SQLAlchemy also flags task cancellation as a disconnect; that must propagate unchanged.
    if context.is_disconnect and isinstance(error, Exception):
        raise DatabaseUnavailableError(error)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory whose engine is disposed on exit."""
    engine = create_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Yield the only transaction of a command or job, and commit it on exit."""
    async with open_session_factory(database_url) as factory, factory.begin() as session:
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
