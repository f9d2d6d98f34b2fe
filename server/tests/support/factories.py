"""Factories that add rows to a session. The caller commits."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from duskway.credentials.models import Credential
from duskway.devices.models import Device
from duskway.locations.models import Location, Region
from duskway.locations.service import hash_gateway_token


async def insert_row(session, row):
    session.add(row)
    await session.flush()
    return row


async def insert_device(session):
    return await insert_row(session, Device(id=uuid4()))


async def insert_credential(session, device_id, **overrides):
    values = {
        "username": secrets.token_hex(12),
        "nt_hash": secrets.token_bytes(16),
        "expires_on": datetime.now(UTC).date() + timedelta(days=180),
    }
    return await insert_row(session, Credential(device_id=device_id, **values | overrides))


async def insert_location(session, location_id="ca-toronto", token=None, **overrides):
    """Insert a free, online location whose gateway authenticates with `token`."""
    values = {
        "country_code": "CA",
        "city": "Toronto",
        "region": Region.NA,
        "hostname": f"{location_id}.vpn.example",
        "premium": False,
        "exit_addresses": [],
        "token_hash": hash_gateway_token(token or secrets.token_urlsafe()),
        "is_online": True,
    }
    return await insert_row(session, Location(id=location_id, **values | overrides))
