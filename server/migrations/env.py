import asyncio

from alembic import context
from sqlalchemy import Connection

from duskway.database import create_engine
from duskway.models import metadata
from duskway.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


# `duskway migrate` passes the URL; Alembic's own command line reads DATABASE_URL.
asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
)
