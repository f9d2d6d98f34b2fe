import pytest

from duskway.change_feed import publish_change
from duskway.locations import cache
from duskway.locations.service import SERVERS_TOPIC
from tests.support.factories import insert_location
from tests.support.waiting import wait_until


@pytest.fixture
async def location(session):
    location = await insert_location(session, "ca-toronto", load=12, suggested_rank=1)
    await session.commit()
    return location


async def read_field(client, name):
    return (await client.get("/servers")).json()[0][name]


async def test_server_list_holds_the_public_fields(location, client):
    assert (await client.get("/servers")).json() == [
        {
            "id": "ca-toronto",
            "countryCode": "CA",
            "city": "Toronto",
            "region": "NA",
            "hostname": "ca-toronto.vpn.example",
            "remoteId": "ca-toronto.vpn.example",
            "premium": False,
            "load": 12,
            "suggestedRank": 1,
        }
    ]


async def test_server_list_omits_offline_locations(session, client):
    await insert_location(session, is_online=False)
    await session.commit()

    assert (await client.get("/servers")).json() == []


@pytest.mark.parametrize("template", ["{}", "W/{}", '"other", {}'])
async def test_server_list_returns_304_for_its_etag(location, client, template):
    etag = (await client.get("/servers")).headers["ETag"]

    response = await client.get("/servers", headers={"If-None-Match": template.format(etag)})

    assert (response.status_code, response.content) == (304, b"")


async def test_published_change_replaces_the_etag(location, session, client, monkeypatch):
    monkeypatch.setattr(cache, "MAX_AGE_SECONDS", 3600)
    headers = {"If-None-Match": (await client.get("/servers")).headers["ETag"]}

    location.city = "Ottawa"
    await publish_change(session, SERVERS_TOPIC)
    await session.commit()

    async def is_modified():
        return (await client.get("/servers", headers=headers)).status_code == 200

    await wait_until(is_modified)
    assert await read_field(client, "city") == "Ottawa"


@pytest.mark.parametrize(("max_age_seconds", "expected_load"), [(3600, 12), (0, 90)])
async def test_unpublished_load_appears_after_the_maximum_age(
    location, session, client, monkeypatch, max_age_seconds, expected_load
):
    monkeypatch.setattr(cache, "MAX_AGE_SECONDS", max_age_seconds)
    await client.get("/servers")

    location.load = 90
    await session.commit()

    assert await read_field(client, "load") == expected_load
