"""Lists the gateways that report, and unlists those that stop while the service is healthy."""

import asyncio
import logging
import math
import time
from datetime import timedelta

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.change_feed import publish_change
from duskway.database import SessionFactory
from duskway.gateway.models import GatewayHeartbeat
from duskway.gateway.protocol import REPORT_INTERVAL_SECONDS
from duskway.locations.models import Location
from duskway.locations.service import SERVERS_TOPIC

REPORT_TIMEOUT_SECONDS = 6 * REPORT_INTERVAL_SECONDS
# A longer pause between two checks, or between the reports of all gateways, is our own outage.
MAX_PAUSE_SECONDS = 3 * REPORT_INTERVAL_SECONDS

logger = logging.getLogger(__name__)


async def record_report(session: AsyncSession, location_id: str, load: int) -> None:
    location = await session.get(Location, location_id, with_for_update=True)
    if location is None:
        return
    if not location.is_online:
        await publish_change(session, SERVERS_TOPIC)
    location.is_online = True
    location.load = load
    await session.execute(
        insert(GatewayHeartbeat)
        .values(location_id=location_id, reported_at=func.now())
        .on_conflict_do_update(index_elements=["location_id"], set_={"reported_at": func.now()})
    )


class LivenessChecker:
    """Runs in every API process.

    Silence is held against a gateway only after this process has been able to record reports
    for REPORT_TIMEOUT_SECONDS without a break. After an outage of the API, its proxy or the
    database, every gateway therefore has the full timeout to reconnect.
    """

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._healthy_since = math.inf
        self._checked_at = -math.inf

    async def check_forever(self) -> None:
        while True:
            try:
                await self.check_gateways(time.monotonic())
            except Exception as error:
                logger.warning("The gateway liveness check failed (%s)", type(error).__name__)
            await asyncio.sleep(REPORT_INTERVAL_SECONDS)

    async def check_gateways(self, now: float) -> None:
        """Unlist the silent gateways. `now` is a monotonic time in seconds."""
        # Stays unset if this check fails, so that the next one restarts the healthy period.
        previous_check_at, self._checked_at = self._checked_at, -math.inf
        async with (
            asyncio.timeout(REPORT_INTERVAL_SECONDS),
            self._session_factory.begin() as session,
        ):
            if await _are_all_silent(session) or now - previous_check_at > MAX_PAUSE_SECONDS:
                self._healthy_since = now
            if now - self._healthy_since >= REPORT_TIMEOUT_SECONDS:
                await _unlist_silent_gateways(session)
        self._checked_at = now


async def _are_all_silent(session: AsyncSession) -> bool:
    """Tell whether no listed gateway reports.

    That cannot be told apart from an outage of the API's proxy, which must not empty the list.
    """
    recent_reports = (
        select(GatewayHeartbeat)
        .join(Location)
        .where(
            Location.is_online,
            GatewayHeartbeat.reported_at > func.now() - timedelta(seconds=MAX_PAUSE_SECONDS),
        )
    )
    return not await session.scalar(select(recent_reports.exists()))


async def _unlist_silent_gateways(session: AsyncSession) -> None:
    silent_ids = select(GatewayHeartbeat.location_id).where(
        GatewayHeartbeat.reported_at < func.now() - timedelta(seconds=REPORT_TIMEOUT_SECONDS)
    )
    unlisted_ids = await session.scalars(
        update(Location)
        .where(Location.is_online, Location.id.in_(silent_ids))
        .values(is_online=False)
        .returning(Location.id)
    )
    for location_id in unlisted_ids.all():
        logger.warning("Location %s is unlisted because its gateway stopped reporting", location_id)
        await publish_change(session, SERVERS_TOPIC)
