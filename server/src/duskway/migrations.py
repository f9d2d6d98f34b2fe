from alembic import command
from alembic.config import Config

from duskway.settings import SERVER_DIRECTORY


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    """Apply all pending migrations in one transaction. Must not run inside an event loop."""
    command.upgrade(create_alembic_config(database_url), "head")
