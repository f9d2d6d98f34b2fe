import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosedError, InvalidStatus

from duskway.locations.service import rotate_gateway_token
from tests.gateway.database_rows import GATEWAY_TOKEN, commit_credential
from tests.support.clients import serve_app, start_app


def connect_gateway(server_url, authorization=f"Bearer {GATEWAY_TOKEN}"):
    url = server_url.replace("http", "ws", 1) + "/gateways/sync"
    return connect(url, additional_headers={"Authorization": authorization})


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer wrong", GATEWAY_TOKEN])
async def test_connection_without_the_token_is_refused(location, live_server_url, authorization):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_gateway(live_server_url, authorization)


async def test_database_outage_is_not_reported_as_a_refused_token(settings, unreachable_url):
    settings.database_url = unreachable_url.replace("http", "postgresql", 1)

    async with start_app(settings) as app, serve_app(app) as url:
        with pytest.raises(InvalidStatus, match="503"):
            await connect_gateway(url)


async def test_gateway_receives_usernames_but_no_device_id(session, location, live_server_url):
    credentials = [await commit_credential(session)]
    async with connect_gateway(live_server_url) as connection:
        received = await connection.recv()
        credentials.append(await commit_credential(session))
        received += await connection.recv()

    for credential in credentials:
        assert credential.username in received
        assert credential.device_id.hex not in received.replace("-", "")


@pytest.mark.parametrize("report", ['{"load": 101}', '{"load": "high"}', "{", b"\xff"])
async def test_malformed_report_closes_the_connection(location, live_server_url, report):
    async with connect_gateway(live_server_url) as connection:
        await connection.send(report)
        await connection.wait_closed()

    assert connection.close_code == 1008


async def test_token_rotation_closes_the_connection_without_a_message(
    session, location, live_server_url
):
    async with connect_gateway(live_server_url) as connection:
        await connection.recv()
        await rotate_gateway_token(session, location)
        await session.commit()

        with pytest.raises(ConnectionClosedError, match="1008"):
            await connection.recv()
