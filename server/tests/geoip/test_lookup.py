from ipaddress import ip_address

import pytest

from duskway.app import create_app
from tests.support.clients import create_client
from tests.support.factories import insert_location

TRUSTED_PROXY = "10.0.0.1"


async def request_geoip(app, address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else None
    async with create_client(app, address, headers) as client:
        return await client.get("/geoip")


async def locate_caller(app, address):
    result = (await request_geoip(app, address)).json()
    return result["countryCode"], result["city"], result["isp"], result["serverId"]


@pytest.mark.parametrize("address", ["198.51.100.23", "2001:db8:1::5", "::ffff:198.51.100.23"])
async def test_known_address_has_country_city_and_isp(app, address):
    assert await locate_caller(app, address) == ("PT", "Lisbon", "Example Telecom", None)


@pytest.mark.parametrize("address", ["192.0.2.1", "2001:db8:2::1", "127.0.0.1", "fe80::1%eth0"])
async def test_unknown_address_has_country_zz(app, address):
    assert await locate_caller(app, address) == ("ZZ", None, None, None)


@pytest.mark.parametrize("address", ["198.51.100.99", "2001:db8:1::99"])
@pytest.mark.parametrize("is_online", [True, False])
async def test_exit_address_resolves_from_the_locations(app, session, address, is_online):
    await insert_location(
        session, "ca-toronto", exit_addresses=[ip_address(address)], is_online=is_online
    )
    await session.commit()

    assert await locate_caller(app, address) == ("CA", "Toronto", "Example Telecom", "ca-toronto")


@pytest.mark.parametrize(
    ("peer", "forwarded_for", "expected_ip"),
    [
        pytest.param(TRUSTED_PROXY, "192.0.2.1", "192.0.2.1", id="trusted peer"),
        pytest.param(TRUSTED_PROXY, "2001:DB8::1", "2001:db8::1", id="IPv6 client"),
        pytest.param(TRUSTED_PROXY, "192.0.2.1, 10.0.0.2", "192.0.2.1", id="two proxies"),
        pytest.param(TRUSTED_PROXY, "text, 192.0.2.9, 192.0.2.1", "192.0.2.1", id="client prefix"),
        pytest.param(TRUSTED_PROXY, None, TRUSTED_PROXY, id="no header"),
        pytest.param("192.0.2.7", "192.0.2.1", "192.0.2.7", id="untrusted peer"),
    ],
)
async def test_caller_is_the_nearest_untrusted_hop(app, peer, forwarded_for, expected_ip):
    assert (await request_geoip(app, peer, forwarded_for)).json()["ip"] == expected_ip


@pytest.mark.parametrize("forwarded_for", ["unknown", "192.0.2.1,"])
async def test_malformed_forwarded_address_returns_400(app, forwarded_for):
    response = await request_geoip(app, TRUSTED_PROXY, forwarded_for)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_client_address")


def test_missing_database_stops_startup(settings, store_verifiers, tmp_path):
    settings.geoip_city_path = tmp_path / "absent.mmdb"

    with pytest.raises(SystemExit, match="GEOIP_CITY_PATH"):
        create_app(settings, store_verifiers)
