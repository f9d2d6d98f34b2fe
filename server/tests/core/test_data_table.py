import re

from sqlalchemy import text

from duskway.settings import SERVER_DIRECTORY

PRIVACY_PAGE = SERVER_DIRECTORY.parent / "docs" / "privacy.md"


def read_disclosed_columns():
    rows = re.findall(r"^\| `(\w+)` +\|([^|]+)\|", PRIVACY_PAGE.read_text(), re.MULTILINE)
    return {(table, column) for table, cell in rows for column in re.findall(r"`(\w+)`", cell)}


async def read_database_columns(session):
    query = text(
        "SELECT table_name, column_name FROM information_schema.columns "
        "WHERE table_schema NOT IN ('pg_catalog', 'information_schema')"
    )
    return {tuple(row) for row in await session.execute(query)}


async def test_privacy_page_lists_exactly_the_database_columns(session):
    assert await read_database_columns(session) == read_disclosed_columns()


async def test_comparison_detects_an_undisclosed_column(session):
    await session.execute(text("ALTER TABLE devices ADD COLUMN last_seen timestamptz"))

    undisclosed_columns = await read_database_columns(session) - read_disclosed_columns()

    assert ("devices", "last_seen") in undisclosed_columns
