import json
import secrets
from ipaddress import ip_address
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from duskway.locations.models import Location, Region
from duskway.locations.service import hash_gateway_token, list_locations

SEED_PATH = Path(__file__).parents[1] / "locations.json"


def read_seed_locations() -> list[Location]:
    """Return the sample locations. They are online although no gateway serves them."""
    return [
        Location(
            id=entry["id"],
            country_code=entry["countryCode"],
            city=entry["city"],
            region=Region(entry["region"]),
            hostname=entry["hostname"],
            premium=entry["premium"],
            suggested_rank=entry["suggestedRank"],
            exit_addresses=[ip_address(entry["exitAddress"])],
            token_hash=hash_gateway_token(secrets.token_urlsafe()),
            load=entry["load"],
            is_online=True,
        )
        for entry in json.loads(SEED_PATH.read_text(encoding="utf-8"))
    ]


async def seed_locations(session: AsyncSession) -> None:
    """Fill an empty table only, so that changes made with `duskway locations` persist."""
    if not await list_locations(session):
        session.add_all(read_seed_locations())
