import secrets

import jwt
import pytest
from pydantic import SecretStr

from tests.support.clients import create_client, register_device, start_app


def create_secret():
    return SecretStr(secrets.token_urlsafe(32))


async def request_entitlement(settings, token_secrets, headers):
    rotated_settings = settings.model_copy(update={"token_secret": token_secrets})
    async with start_app(rotated_settings) as app, create_client(app) as client:
        return await client.get("/entitlement", headers=headers)


async def test_device_route_accepts_the_issued_token(device_client):
    assert (await device_client.get("/entitlement")).status_code == 200


@pytest.mark.parametrize("header", ["X-Device-Id", "Authorization"])
async def test_device_route_returns_401_without_header(device_client, header):
    del device_client.headers[header]

    response = await device_client.get("/entitlement")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    "headers",
    [
        {"X-Device-Id": "not-a-uuid"},
        {"Authorization": "Bearer not-a-token"},
        {"Authorization": "Bearer é.é.é".encode("latin-1")},
    ],
)
async def test_device_route_returns_401_for_a_malformed_header(device_client, headers):
    assert (await device_client.get("/entitlement", headers=headers)).status_code == 401


async def test_device_route_returns_401_for_another_devices_token(client, device_client):
    foreign_token = (await register_device(client))["Authorization"]

    response = await device_client.get("/entitlement", headers={"Authorization": foreign_token})

    assert response.status_code == 401


async def test_device_route_returns_401_for_an_unsigned_token(device_client):
    token = jwt.encode({"sub": device_client.headers["X-Device-Id"]}, None, "none")

    response = await device_client.get("/entitlement", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_token_of_a_previous_secret_is_accepted(settings, client):
    headers = await register_device(client)

    response = await request_entitlement(
        settings, [create_secret(), *settings.token_secret], headers
    )

    assert response.status_code == 200


async def test_token_of_a_removed_secret_is_refused(settings, client):
    headers = await register_device(client)

    response = await request_entitlement(settings, [create_secret()], headers)

    assert response.status_code == 401


async def test_renewed_token_outlives_the_previous_secret(settings, client):
    headers = await register_device(client)
    new_secret = create_secret()
    renewal = await request_entitlement(settings, [new_secret, *settings.token_secret], headers)
    headers["Authorization"] = f"Bearer {renewal.headers['X-Renewed-Token']}"

    response = await request_entitlement(settings, [new_secret], headers)

    assert response.status_code == 200


async def test_token_of_the_newest_secret_is_not_renewed(device_client):
    assert "X-Renewed-Token" not in (await device_client.get("/entitlement")).headers
