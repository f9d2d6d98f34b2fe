"""The `duskway` command line."""

import json

import typer
from alembic.util import CommandError

from duskway.analytics.cli import show_analytics
from duskway.app import create_openapi_document
from duskway.commands import exit_on_database_outage
from duskway.gateway.cli import cli as gateway_cli
from duskway.geoip.cli import cli as geoip_cli
from duskway.locations.cli import cli as locations_cli
from duskway.mail.cli import cli as mail_cli
from duskway.migrations import migrate_database
from duskway.settings import DatabaseSettings, load_settings

# Typer's own tracebacks can print local variables, which hold secrets.
cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(locations_cli, name="locations", help="Manage VPN locations.")
cli.add_typer(geoip_cli, name="geoip", help="Manage the Geo IP databases.")
cli.add_typer(gateway_cli, name="gateway", help="Configure and run a VPN gateway.")
cli.add_typer(mail_cli, name="mail", help="Run the alias mail service.")
cli.command("analytics")(show_analytics)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the schema of the database at DATABASE_URL up to date."""
    with exit_on_database_outage():
        try:
            migrate_database(load_settings(DatabaseSettings).database_url)
        except CommandError as error:
            raise SystemExit(f"Cannot migrate DATABASE_URL with this release: {error}") from None


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_openapi_document(), indent=2))
