import pytest


@pytest.mark.parametrize("path", ["/aliases", "/entitlement", "/geoip", "/absent"])
async def test_response_must_not_be_stored(device_client, path):
    assert (await device_client.get(path)).headers["Cache-Control"] == "no-store"


async def test_server_list_may_be_stored_and_revalidated(client):
    assert (await client.get("/servers")).headers["Cache-Control"] == "no-cache"
