import asyncio
import logging
import signal

import typer
import uvloop
from prometheus_client import start_http_server

from duskway.aliases.key_rotation import reencrypt_aliases
from duskway.aliases.keyring import DecryptionError, Keyring
from duskway.commands import exit_on_database_outage
from duskway.database import open_session_factory
from duskway.logs import configure_logging
from duskway.mail.server import LISTEN_ADDRESS, run_forwarder
from duskway.mail.settings import ForwarderSettings, KeySettings
from duskway.settings import load_settings

logger = logging.getLogger(__name__)

cli = typer.Typer(help="Alias mail.", no_args_is_help=True)


@cli.command("serve")
def serve_mail() -> None:
    """Run the forwarder on loopback until SIGINT or SIGTERM."""
    settings = load_settings(ForwarderSettings)
    configure_logging()
    try:
        start_http_server(settings.mail_metrics_port, LISTEN_ADDRESS)
    except OSError as error:
        raise SystemExit(f"Cannot listen on MAIL_METRICS_PORT: {error}") from None
    uvloop.run(serve_until_signal(settings))


async def serve_until_signal(settings: ForwarderSettings) -> None:
    stop_requested = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_requested.set)
    async with run_forwarder(settings) as ports:
        logger.info("The forwarder listens on %s:%d", LISTEN_ADDRESS, ports.smtp)
        await stop_requested.wait()


@cli.command("rotate-keys")
def rotate_keys() -> None:
    """Encrypt all alias data again with the first key of ENCRYPTION_KEYS."""
    try:
        with exit_on_database_outage():
            alias_count = asyncio.run(reencrypt_database(load_settings(KeySettings)))
    except DecryptionError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"Aliases encrypted with the first key: {alias_count}")


async def reencrypt_database(settings: KeySettings) -> int:
    keyring = Keyring(settings.encryption_keys, settings.hash_secret)
    async with open_session_factory(
        settings.database_url, query_timeout_seconds=None
    ) as session_factory:
        return await reencrypt_aliases(session_factory, keyring)
