import gzip
import shutil
from datetime import UTC, datetime

import pytest
import time_machine

from dev.server.geoip import write_database
from tests.support.commands import run_command

NEW_CITY = {"country": {"iso_code": "PT"}, "city": {"names": {"en": "Porto"}}}


@pytest.fixture(autouse=True)
def _set_date():
    with time_machine.travel(datetime(2030, 1, 1, 12, tzinfo=UTC)):
        yield


@pytest.fixture
def data_directory(tmp_path, geoip_directory):
    return shutil.copytree(geoip_directory, tmp_path / "data")


@pytest.fixture
def settings(settings, data_directory):
    settings.geoip_city_path = data_directory / "city.mmdb"
    settings.geoip_asn_path = data_directory / "asn.mmdb"
    return settings


@pytest.fixture
def releases(tmp_path, geoip_directory):
    write_database(tmp_path / "new.mmdb", "DBIP-City-Lite", {"198.51.100.0/24": NEW_CITY})
    return {
        "city": gzip.compress((tmp_path / "new.mmdb").read_bytes()),
        "asn": gzip.compress((geoip_directory / "asn.mmdb").read_bytes()),
    }


@pytest.fixture
def update_geoip(httpserver, data_directory):
    def publish_and_update(releases, month="2030-01"):
        for kind in ("city", "asn"):
            if kind in releases:
                path = f"/dbip-{kind}-lite-{month}.mmdb.gz"
                httpserver.expect_request(path).respond_with_data(releases[kind])
        httpserver.no_handler_status_code = 404
        return run_command(
            "geoip",
            "update",
            GEOIP_DOWNLOAD_URL=httpserver.url_for("/"),
            GEOIP_CITY_PATH=str(data_directory / "city.mmdb"),
            GEOIP_ASN_PATH=str(data_directory / "asn.mmdb"),
        )

    return publish_and_update


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


async def test_running_api_uses_the_updated_database(client, update_geoip, releases):
    assert (await client.get("/geoip")).json()["city"] == "Lisbon"

    await update_geoip(releases)

    assert (await client.get("/geoip")).json()["city"] == "Porto"


async def test_update_creates_the_data_directory(update_geoip, releases, data_directory):
    shutil.rmtree(data_directory)

    await update_geoip(releases)

    assert read_files(data_directory).keys() == {"city.mmdb", "asn.mmdb"}


async def test_update_falls_back_to_the_previous_month(update_geoip, releases, data_directory):
    await update_geoip(releases, month="2029-12")

    assert read_files(data_directory)["city.mmdb"] == gzip.decompress(releases["city"])


@pytest.mark.parametrize(
    "damage_releases",
    [
        pytest.param(lambda releases: {}, id="no release"),
        pytest.param(lambda releases: {"city": releases["city"][:-20]}, id="truncated"),
        pytest.param(lambda releases: {"city": b"<html></html>"}, id="not gzip"),
        pytest.param(lambda releases: {"city": gzip.compress(b"text")}, id="not a database"),
        pytest.param(lambda releases: {"city": releases["asn"]}, id="wrong database type"),
    ],
)
async def test_failed_update_keeps_the_files(
    update_geoip, releases, data_directory, damage_releases
):
    previous_files = read_files(data_directory)

    result = await update_geoip(damage_releases(releases))

    assert result.exit_code == 1
    assert read_files(data_directory) == previous_files
