import typer

from duskway.geoip.databases import GeoIpDatabaseError
from duskway.geoip.update import update_databases
from duskway.settings import GeoIpSettings, load_settings

cli = typer.Typer(no_args_is_help=True)


@cli.command("update")
def update_geoip() -> None:
    """Download DB-IP Lite. Running API processes use the new files at once."""
    settings = load_settings(GeoIpSettings)
    try:
        update_databases(settings)
    except GeoIpDatabaseError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"Updated {settings.geoip_city_path} and {settings.geoip_asn_path}")
