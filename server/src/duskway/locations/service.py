import hashlib
import secrets
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.change_feed import publish_change
from duskway.locations.models import Location
from duskway.locations.schemas import LocationDetails

# Published when a location is added, edited or removed, or goes online or offline; not for load.
SERVERS_TOPIC = "servers"


class LocationError(Exception):
    """The requested change conflicts with the existing locations."""


def hash_gateway_token(token: str) -> bytes:
    # The token has 256 random bits, so a fast hash is sufficient.
    return hashlib.sha256(token.encode()).digest()


async def list_locations(session: AsyncSession) -> Sequence[Location]:
    return (await session.scalars(select(Location).order_by(Location.id))).all()


async def get_location(session: AsyncSession, location_id: str) -> Location:
    location = await session.get(Location, location_id.strip().lower())
    if location is None:
        raise LocationError(f"Location {location_id} does not exist")
    return location


async def find_location_by_token(session: AsyncSession, token: str) -> Location | None:
    return await session.scalar(
        select(Location).where(Location.token_hash == hash_gateway_token(token))
    )


async def add_location(session: AsyncSession, details: LocationDetails) -> str:
    """Add an offline location, and return its gateway token, which is stored only as a hash."""
    if await session.get(Location, details.id):
        raise LocationError(f"Location {details.id} already exists")
    await _check_exit_addresses(session, details)
    location = Location(**details.model_dump())
    session.add(location)
    return await rotate_gateway_token(session, location)


async def update_location(
    session: AsyncSession, location: Location, details: LocationDetails
) -> None:
    await _check_exit_addresses(session, details)
    for name, value in details:
        setattr(location, name, value)
    await publish_change(session, SERVERS_TOPIC)


async def rotate_gateway_token(session: AsyncSession, location: Location) -> str:
    token = secrets.token_urlsafe(32)
    location.token_hash = hash_gateway_token(token)
    await publish_change(session, SERVERS_TOPIC)
    return token


async def remove_location(session: AsyncSession, location: Location) -> None:
    await session.delete(location)
    await publish_change(session, SERVERS_TOPIC)


async def _check_exit_addresses(session: AsyncSession, details: LocationDetails) -> None:
    for other in await list_locations(session):
        shared = set(other.exit_addresses) & set(details.exit_addresses)
        if shared and other.id != details.id:
            raise LocationError(f"Exit address {shared.pop()} belongs to location {other.id}")
