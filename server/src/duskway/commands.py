"""Helpers for the commands of the `duskway` command line."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from typing import TypeVar

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.database import DatabaseUnavailableError, open_transaction
from duskway.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")


@contextmanager
def exit_on_database_outage() -> Iterator[None]:
    try:
        yield
    except DatabaseUnavailableError as error:
        raise SystemExit(str(error)) from None


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` against DATABASE_URL, and return its result after the commit."""
    database_url = load_settings(DatabaseSettings).database_url

    async def run_operation() -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session)

    with exit_on_database_outage():
        return asyncio.run(run_operation())


def print_table(header: Sequence[str], rows: Sequence[Sequence[object]]) -> None:
    """Print one unwrapped line per row, so that the output suits grep."""
    lines = [[str(cell) for cell in row] for row in (header, *rows)]
    widths = [max(map(len, column)) for column in zip(*lines, strict=True)]
    for line in lines:
        typer.echo("  ".join(map(str.ljust, line, widths)).rstrip())
