"""Each API process keeps the locations in memory, so reading them needs no query."""

import asyncio
import hashlib
import time
from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import TypeAdapter

from duskway.change_feed import TopicSubscription
from duskway.database import SessionFactory
from duskway.dependencies import IpAddress
from duskway.locations.models import Location
from duskway.locations.schemas import ServerLocation
from duskway.locations.service import list_locations

# Load changes are not published on the change feed, so this bounds their staleness.
MAX_AGE_SECONDS = 5

SERVER_LIST = TypeAdapter(list[ServerLocation])


@dataclass(frozen=True)
class LocationSnapshot:
    server_list_json: bytes
    etag: str
    locations_by_exit_address: dict[IpAddress, Location]


def create_snapshot(locations: Sequence[Location]) -> LocationSnapshot:
    online_locations = [location for location in locations if location.is_online]
    server_list_json = SERVER_LIST.dump_json(SERVER_LIST.validate_python(online_locations))
    return LocationSnapshot(
        server_list_json=server_list_json,
        etag=f'"{hashlib.sha256(server_list_json).hexdigest()[:32]}"',
        # Includes offline locations: a gateway that lost the API still carries its tunnels.
        locations_by_exit_address={
            address: location for location in locations for address in location.exit_addresses
        },
    )


class LocationCache:
    def __init__(self, session_factory: SessionFactory, changes: TopicSubscription) -> None:
        self._session_factory = session_factory
        self._changes = changes
        self._query: asyncio.Task[LocationSnapshot] | None = None
        self._expires_at = 0.0

    async def get_snapshot(self) -> LocationSnapshot:
        """Return the current snapshot. Concurrent callers share one query, and its failure."""
        now = time.monotonic()
        if self._changes.pop_changes() or self._query is None or now >= self._expires_at:
            self._expires_at = now + MAX_AGE_SECONDS
            self._query = asyncio.create_task(self._read_snapshot())
        return await asyncio.shield(self._query)

    async def _read_snapshot(self) -> LocationSnapshot:
        try:
            async with self._session_factory() as session:
                return create_snapshot(await list_locations(session))
        except Exception:
            self._query = None
            raise
