import asyncio

from typer.testing import CliRunner

from duskway.cli import cli


async def run_command(*arguments, **environment):
    """Run `duskway` in a thread, because its commands start their own event loop."""
    return await asyncio.to_thread(
        CliRunner().invoke, cli, list(arguments), env=environment, catch_exceptions=False
    )
