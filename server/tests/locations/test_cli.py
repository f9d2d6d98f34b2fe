import asyncio
import shlex
from ipaddress import ip_address

import pytest

from duskway.locations.models import Location
from duskway.locations.service import SERVERS_TOPIC, find_location_by_token, list_locations
from tests.support.commands import run_command
from tests.support.factories import insert_location

ADD_PARIS = (
    "add fr-paris --country FR --city Paris --region EU --hostname paris.vpn.example "
    "--exit-address 203.0.113.7"
)


@pytest.fixture
def run_locations(database_url):
    return lambda line: run_command("locations", *shlex.split(line), DATABASE_URL=database_url)


def parse_token(result):
    return result.stdout.strip().removeprefix("GATEWAY_TOKEN=")


async def test_add_prints_a_token_that_identifies_the_location(run_locations, session):
    token = parse_token(await run_locations(ADD_PARIS))

    assert (await find_location_by_token(session, token)).id == "fr-paris"


async def test_added_location_is_offline_until_its_gateway_reports(run_locations, session):
    await run_locations(ADD_PARIS)

    assert (await session.get(Location, "fr-paris")).is_online is False


async def test_add_normalizes_case_and_spaces(run_locations, session):
    await run_locations(
        "add BR-Sao-Paulo --country br --city ' São Paulo ' --region other "
        "--hostname SP.Vpn.Example --exit-address 2001:DB8:0::1"
    )

    location = await session.get(Location, "br-sao-paulo")
    assert (location.country_code, location.city, location.hostname, location.exit_addresses) == (
        "BR",
        "São Paulo",
        "sp.vpn.example",
        [ip_address("2001:db8::1")],
    )


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--country", "France"),
        ("--country", "UK"),
        ("--city", " "),
        ("--hostname", "https://paris.vpn.example"),
        ("--exit-address", "203.0.113.0/24"),
        ("--suggested-rank", "0"),
    ],
)
async def test_add_names_the_invalid_option(run_locations, option, value):
    result = await run_locations(f"{ADD_PARIS} {option} '{value}'")

    assert result.exit_code == 1
    assert result.output.startswith(f"{option} must be")


async def test_add_refuses_an_existing_id(run_locations):
    await run_locations(ADD_PARIS)

    assert "fr-paris already exists" in (await run_locations(ADD_PARIS)).output


async def test_add_refuses_another_locations_exit_address(run_locations, session):
    await insert_location(session, "ca-toronto", exit_addresses=[ip_address("203.0.113.7")])
    await session.commit()

    assert "belongs to location ca-toronto" in (await run_locations(ADD_PARIS)).output


async def test_list_shows_offline_locations(run_locations):
    await run_locations(ADD_PARIS)

    row = (await run_locations("list")).stdout.splitlines()[1]

    assert " ".join(row.split()) == (
        "fr-paris FR Paris EU paris.vpn.example free - offline 0% 203.0.113.7"
    )


async def test_update_changes_only_the_given_fields(run_locations, session):
    await run_locations(f"{ADD_PARIS} --premium --suggested-rank 3")

    await run_locations("update fr-paris --free")

    location = await session.get(Location, "fr-paris")
    assert (location.premium, location.suggested_rank, location.city) == (False, 3, "Paris")


async def test_update_clears_the_rank(run_locations, session):
    await run_locations(f"{ADD_PARIS} --suggested-rank 3")

    await run_locations("update fr-paris --clear-rank")

    assert (await session.get(Location, "fr-paris")).suggested_rank is None


async def test_rotate_token_revokes_the_previous_token(run_locations, session):
    previous_token = parse_token(await run_locations(ADD_PARIS))

    new_token = parse_token(await run_locations("rotate-token fr-paris"))

    assert await find_location_by_token(session, previous_token) is None
    assert await find_location_by_token(session, new_token) is not None


async def test_remove_deletes_the_location(run_locations, session):
    await run_locations(ADD_PARIS)

    await run_locations("remove fr-paris")

    assert await list_locations(session) == []


@pytest.mark.parametrize("line", ["update absent --free", "rotate-token absent", "remove absent"])
async def test_command_names_an_unknown_id(run_locations, line):
    result = await run_locations(line)

    assert (result.exit_code, result.output) == (1, "Location absent does not exist\n")


@pytest.mark.parametrize("line", ["update fr-paris --premium", "remove fr-paris"])
async def test_command_publishes_the_change(run_locations, app, line):
    with app.state.change_feed.subscribe(SERVERS_TOPIC) as subscription:
        await run_locations(ADD_PARIS)
        await asyncio.wait_for(subscription.wait_for_changes(), 30)

        await run_locations(line)

        assert await asyncio.wait_for(subscription.wait_for_changes(), 30) == {SERVERS_TOPIC}
