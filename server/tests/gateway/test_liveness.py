from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from duskway.gateway.liveness import REPORT_TIMEOUT_SECONDS, LivenessChecker, record_report
from duskway.gateway.models import GatewayHeartbeat
from duskway.gateway.protocol import REPORT_INTERVAL_SECONDS
from duskway.locations.models import Location
from tests.support.factories import insert_location

TIMEOUT = int(REPORT_TIMEOUT_SECONDS)
INTERVAL = int(REPORT_INTERVAL_SECONDS)


@pytest.fixture
def checker(session_factory):
    return LivenessChecker(session_factory)


@pytest.fixture
async def locations(session):
    """Two listed locations, of which only Paris still reports."""
    for location_id in ("fr-paris", "jp-tokyo"):
        await insert_location(session, location_id)
        await record_report(session, location_id, load=0)
    await set_report_age(session, "jp-tokyo", TIMEOUT + 1)
    # In the future, so that it stays recent however slowly the test runs.
    await set_report_age(session, "fr-paris", -3600)


async def set_report_age(session, location_id, seconds):
    await session.execute(
        update(GatewayHeartbeat)
        .where(GatewayHeartbeat.location_id == location_id)
        .values(reported_at=func.now() - timedelta(seconds=seconds))
    )
    await session.commit()


async def run_checks(checker, start, duration):
    for now in range(start, start + duration + 1, INTERVAL):
        await checker.check_gateways(now)


async def get_listed_ids(session):
    return set(await session.scalars(select(Location.id).where(Location.is_online)))


async def test_silent_gateway_is_unlisted(session, locations, checker):
    await run_checks(checker, start=0, duration=TIMEOUT)

    assert await get_listed_ids(session) == {"fr-paris"}


async def test_proxy_outage_does_not_unlist_the_only_gateway(session, locations, checker):
    await session.delete(await session.get(Location, "fr-paris"))
    await session.commit()

    await run_checks(checker, start=0, duration=TIMEOUT)

    assert await get_listed_ids(session) == {"jp-tokyo"}


async def test_report_lists_a_gateway_again(session, locations, checker):
    await run_checks(checker, start=0, duration=TIMEOUT)

    await record_report(session, "jp-tokyo", load=0)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}


async def test_restarted_api_gives_gateways_the_full_timeout(session, locations, checker):
    await run_checks(checker, start=0, duration=TIMEOUT - INTERVAL)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}


async def test_database_outage_restarts_the_timeout(session, locations, checker, monkeypatch):
    await run_checks(checker, start=0, duration=TIMEOUT - INTERVAL)
    with monkeypatch.context() as outage:
        outage.setattr("sqlalchemy.ext.asyncio.AsyncSession.scalar", raise_connection_error)
        with pytest.raises(ConnectionError):
            await checker.check_gateways(TIMEOUT)

    await run_checks(checker, start=TIMEOUT + INTERVAL, duration=TIMEOUT - INTERVAL)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}


def raise_connection_error(*_):
    raise ConnectionError


async def test_suspended_api_process_restarts_the_timeout(session, locations, checker):
    await checker.check_gateways(0)

    await run_checks(checker, start=3600, duration=TIMEOUT - INTERVAL)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}


async def test_proxy_outage_unlists_no_gateway(session, locations, checker):
    await set_report_age(session, "fr-paris", TIMEOUT + 1)

    await run_checks(checker, start=0, duration=2 * TIMEOUT)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}


async def test_first_report_after_a_proxy_outage_unlists_no_other_gateway(
    session, locations, checker
):
    await set_report_age(session, "fr-paris", TIMEOUT + 1)
    await run_checks(checker, start=0, duration=TIMEOUT)

    await set_report_age(session, "fr-paris", 0)
    await checker.check_gateways(TIMEOUT + INTERVAL)

    assert await get_listed_ids(session) == {"fr-paris", "jp-tokyo"}
