"""The production entry: `python -m duskway.main api`, `worker` or `beat`."""

from pathlib import Path
from typing import Annotated

import typer
from pydantic import Field

from duskway.app import create_app
from duskway.http_server import run_server
from duskway.mail.settings import NoticeSettings
from duskway.settings import ApiSettings, load_settings
from duskway.subscriptions.app_store import AppStoreVerifier
from duskway.subscriptions.app_store_signatures import load_apple_root_certificate
from duskway.subscriptions.play_store import PlayStoreVerifier
from duskway.subscriptions.settings import AppStoreSettings, PlayStoreSettings
from duskway.subscriptions.verifier import Store, StoreVerifiers
from duskway.worker import create_celery_app, register_jobs

# Nothing consumes worker events, and the heartbeat reads /proc/loadavg, which the unit hides.
WORKER_OPTIONS = ["--concurrency=3", "--without-gossip", "--without-heartbeat", "--without-mingle"]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


class ProductionSettings(ApiSettings):
    # An in-memory broker would share neither rate limits nor jobs between processes.
    broker_url: Annotated[str, Field(pattern=r"^rediss?://", repr=False)]


def create_store_verifiers() -> StoreVerifiers:
    return {
        Store.APP_STORE: AppStoreVerifier(
            load_settings(AppStoreSettings), load_apple_root_certificate()
        ),
        Store.PLAY_STORE: PlayStoreVerifier(load_settings(PlayStoreSettings)),
    }


@cli.command("api")
def run_api() -> None:
    """Serve the API on API_HOST and API_PORT."""
    settings = load_settings(ProductionSettings)
    app = create_app(settings, create_store_verifiers())
    run_server(app, settings.api_host, settings.api_port)


@cli.command("worker")
def run_worker() -> None:
    """Execute the periodic jobs."""
    settings = load_settings(ProductionSettings)
    # The notice job reads these itself. A missing one must stop startup, not fail every run.
    load_settings(NoticeSettings)
    app = create_celery_app(settings.broker_url)
    register_jobs(app, settings.database_url, create_store_verifiers())
    app.start(["--quiet", "worker", *WORKER_OPTIONS])


@cli.command("beat")
def run_beat(
    state_path: Annotated[Path, typer.Argument(help="File that records each job's last run.")],
) -> None:
    """Enqueue the periodic jobs. Run exactly one."""
    app = create_celery_app(load_settings(ProductionSettings).broker_url)
    app.start(["--quiet", "beat", f"--schedule={state_path}"])


if __name__ == "__main__":
    cli()
