from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.commands import print_table, run_in_transaction
from duskway.locations import service
from duskway.locations.models import Region
from duskway.locations.schemas import LocationDetails

cli = typer.Typer(no_args_is_help=True)

IdArgument = Annotated[str, typer.Argument(metavar="ID", help="A slug such as ca-toronto.")]
COUNTRY_OPTION = typer.Option("--country", help="ISO 3166-1 alpha-2 code.")
CITY_OPTION = typer.Option(help="English name.")
REGION_OPTION = typer.Option(case_sensitive=False)
HOSTNAME_OPTION = typer.Option(help="The gateway's DNS name, as in its certificate.")
EXIT_OPTION = typer.Option("--exit-address", help="An address that websites see. Repeatable.")
PREMIUM_OPTION = typer.Option("--premium/--free", help="Whether it needs a subscription.")
RANK_OPTION = typer.Option(help="Free users are offered the free location with the lowest rank.")

INPUT_RULES = {
    "id": "ID must consist of letters, digits and hyphens, such as ca-toronto",
    "country_code": "--country must be a two-letter ISO 3166-1 code, such as CA or GB",
    "city": "--city must be one line of at most 60 characters",
    "hostname": "--hostname must be a DNS name with no final dot, such as vpn.example.com",
    "exit_addresses": "--exit-address must be one IPv4 or IPv6 address",
    "suggested_rank": "--suggested-rank must be between 1 and 10000",
}


@contextmanager
def exit_on_invalid_input() -> Iterator[None]:
    try:
        yield
    except service.LocationError as error:
        raise SystemExit(str(error)) from None
    except ValidationError as error:
        problem = error.errors()[0]
        rule = INPUT_RULES[str(problem["loc"][0])]
        raise SystemExit(f"{rule}; got {problem['input']!r}") from None


def print_token(token: str) -> None:
    typer.echo("Set this on the gateway. It is not shown again.", err=True)
    typer.echo(f"GATEWAY_TOKEN={token}")


@cli.command("add")
def add_location(
    location_id: IdArgument,
    country_code: Annotated[str, COUNTRY_OPTION],
    city: Annotated[str, CITY_OPTION],
    region: Annotated[Region, REGION_OPTION],
    hostname: Annotated[str, HOSTNAME_OPTION],
    exit_addresses: Annotated[list[str], EXIT_OPTION],
    premium: Annotated[bool, PREMIUM_OPTION] = False,
    suggested_rank: Annotated[int | None, RANK_OPTION] = None,
) -> None:
    """Add a location and print its gateway token. It is listed once its gateway reports."""
    with exit_on_invalid_input():
        details = LocationDetails(
            id=location_id,
            country_code=country_code,
            city=city,
            region=region,
            hostname=hostname,
            exit_addresses=exit_addresses,
            premium=premium,
            suggested_rank=suggested_rank,
        )
        print_token(run_in_transaction(lambda session: service.add_location(session, details)))


@cli.command("list")
def list_locations() -> None:
    """List all locations, including offline ones."""
    print_table(
        ["ID", "COUNTRY", "CITY", "REGION", "HOSTNAME", "PLAN", "RANK", "STATUS", "LOAD", "EXITS"],
        [
            (
                location.id,
                location.country_code,
                location.city,
                location.region,
                location.hostname,
                "premium" if location.premium else "free",
                location.suggested_rank or "-",
                "online" if location.is_online else "offline",
                f"{location.load}%",
                ",".join(map(str, location.exit_addresses)),
            )
            for location in run_in_transaction(service.list_locations)
        ],
    )


@cli.command("update")
def update_location(
    location_id: IdArgument,
    country_code: Annotated[str | None, COUNTRY_OPTION] = None,
    city: Annotated[str | None, CITY_OPTION] = None,
    region: Annotated[Region | None, REGION_OPTION] = None,
    hostname: Annotated[str | None, HOSTNAME_OPTION] = None,
    exit_addresses: Annotated[list[str] | None, EXIT_OPTION] = None,
    premium: Annotated[bool | None, PREMIUM_OPTION] = None,
    suggested_rank: Annotated[int | None, RANK_OPTION] = None,
    clear_rank: Annotated[bool, typer.Option("--clear-rank", help="Remove the rank.")] = False,
) -> None:
    """Change the given fields of a location. --exit-address replaces the whole list."""
    options = {
        "country_code": country_code,
        "city": city,
        "region": region,
        "hostname": hostname,
        "exit_addresses": exit_addresses,
        "premium": premium,
        "suggested_rank": suggested_rank,
    }
    changes: dict[str, object] = {key: value for key, value in options.items() if value is not None}
    if clear_rank:
        changes["suggested_rank"] = None
    if not changes:
        raise SystemExit("Give at least one option to change")

    async def apply_changes(session: AsyncSession) -> None:
        location = await service.get_location(session, location_id)
        current = LocationDetails.model_validate(location, from_attributes=True)
        details = LocationDetails.model_validate(dict(current) | changes)
        await service.update_location(session, location, details)

    with exit_on_invalid_input():
        run_in_transaction(apply_changes)


@cli.command("rotate-token")
def rotate_token(location_id: IdArgument) -> None:
    """Replace a location's gateway token, and print the new one."""

    async def replace_token(session: AsyncSession) -> str:
        location = await service.get_location(session, location_id)
        return await service.rotate_gateway_token(session, location)

    with exit_on_invalid_input():
        print_token(run_in_transaction(replace_token))


@cli.command("remove")
def remove_location(location_id: IdArgument) -> None:
    """Remove a location, and revoke its gateway token."""

    async def delete_location(session: AsyncSession) -> None:
        await service.remove_location(session, await service.get_location(session, location_id))

    with exit_on_invalid_input():
        run_in_transaction(delete_location)
