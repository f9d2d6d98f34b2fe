import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from duskway.credentials.models import Credential
from duskway.credentials.service import compute_nt_hash
from tests.support.factories import insert_credential, insert_device


async def request_credential(device_client, **fields):
    body = {"deviceId": device_client.headers["X-Device-Id"]} | fields
    return await device_client.post("/credential", json=body)


async def issue_username(device_client, **fields):
    return (await request_credential(device_client, **fields)).json()["username"]


async def read_usernames(session):
    return set(await session.scalars(select(Credential.username)))


def test_nt_hash_matches_the_example_of_rfc_2759():
    assert compute_nt_hash("clientPass").hex().upper() == "44EBBA8D5312B8D611474411F56989AE"


async def test_issued_password_is_stored_as_its_nt_hash(device_client, session):
    credential = (await request_credential(device_client)).json()

    row = await session.get(Credential, credential["username"])

    assert row.nt_hash == compute_nt_hash(credential["password"])


async def test_credential_expires_at_midnight_utc_after_180_days(device_client):
    with time_machine.travel(datetime(2030, 1, 1, 15, 42, tzinfo=UTC)):
        credential = (await request_credential(device_client)).json()

    assert credential["expiresAt"] == "2030-06-30T00:00:00Z"


async def test_new_credential_revokes_the_previous_one(device_client, session):
    await issue_username(device_client)

    newest = await issue_username(device_client)

    assert await read_usernames(session) == {newest}


async def test_current_credential_survives_a_lost_response(device_client, session):
    current = await issue_username(device_client)
    await issue_username(device_client, currentUsername=current)

    newest = await issue_username(device_client, currentUsername=current)

    assert await read_usernames(session) == {current, newest}


async def test_concurrent_renewals_leave_two_credentials(device_client, session):
    current = await issue_username(device_client)

    await asyncio.gather(
        *(issue_username(device_client, currentUsername=current) for _ in range(5))
    )

    assert len(await read_usernames(session)) == 2


async def test_renewal_keeps_other_devices_credentials(device_client, session):
    foreign = await insert_credential(session, (await insert_device(session)).id)
    await session.commit()

    await issue_username(device_client)

    assert foreign.username in await read_usernames(session)


async def test_foreign_device_id_in_the_body_returns_401(device_client):
    assert (await request_credential(device_client, deviceId=str(uuid4()))).status_code == 401


@pytest.mark.parametrize("fields", [{"deviceId": 7}, {"currentUsername": "nul\0"}])
async def test_malformed_body_is_refused_without_a_change(device_client, session, fields):
    current = await issue_username(device_client)

    response = await request_credential(device_client, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert await read_usernames(session) == {current}
