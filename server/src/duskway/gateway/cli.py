import signal
import sqlite3
from threading import Event

import typer

from duskway.gateway.agent import run_agent
from duskway.gateway.render import render_configuration
from duskway.gateway.settings import AgentSettings
from duskway.logs import configure_logging
from duskway.settings import load_settings

cli = typer.Typer(no_args_is_help=True, help="Run and configure a VPN gateway.")
cli.command("render")(render_configuration)


@cli.command("agent")
def start_agent() -> None:
    """Keep the credential replica current, end revoked tunnels, and report load."""
    configure_logging()
    settings = load_settings(AgentSettings)
    stop = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop.set())
    try:
        run_agent(settings, stop)
    except (OSError, sqlite3.Error) as error:
        # The agent retries every failure after it has opened the replica.
        raise SystemExit(f"Cannot open REPLICA_PATH {settings.replica_path}: {error}") from None
