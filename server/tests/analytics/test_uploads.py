import asyncio
from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import select

from duskway.analytics.jobs import purge_crash_reports
from duskway.analytics.models import CrashReport, EventTotal
from duskway.analytics.schemas import MAX_REPORT_LENGTH
from tests.support.commands import run_command


def travel_to_day(day):
    return time_machine.travel(datetime(2030, 1, day, 12, tzinfo=UTC))


def upload_counts(client, *counts):
    body = {"counts": [{"event": event, "count": count} for event, count in counts]}
    return client.post("/analytics/counts", json=body)


def upload_crash(client, report, **overrides):
    fields = {"platform": "ios", "appVersion": "1.0.0", "report": report} | overrides
    parts = {name: (None, value) for name, value in fields.items()}
    return client.post("/analytics/crashes", files=parts)


async def read_totals(session):
    return {
        (row.received_on, row.event): row.total for row in await session.scalars(select(EventTotal))
    }


async def read_reports(session):
    return list(await session.scalars(select(CrashReport.report)))


async def test_concurrent_counts_add_up(client, session):
    counts = [("app_opened", 2), ("connect_failed", 1), ("app_opened", 1)]

    with travel_to_day(1):
        await asyncio.gather(upload_counts(client, *counts), upload_counts(client, *counts[::-1]))

    assert await read_totals(session) == {
        (date(2030, 1, 1), "app_opened"): 6,
        (date(2030, 1, 1), "connect_failed"): 2,
    }


async def test_each_day_has_its_own_total(client, session):
    for day in (1, 2):
        with travel_to_day(day):
            await upload_counts(client, ("app_opened", day))

    assert sorted((await read_totals(session)).values()) == [1, 2]


@pytest.mark.parametrize(
    "count", [("visited_site.example", 1), ("app_opened", -1), ("app_opened", 10_001)]
)
async def test_invalid_count_refuses_the_whole_upload(client, session, count):
    response = await upload_counts(client, ("connect_failed", 1), count)

    assert response.status_code == 422
    assert await read_totals(session) == {}


async def test_crash_report_is_stored_scrubbed(client, session):
    response = await upload_crash(client, "Error: 198.51.100.23 refused")

    assert response.status_code == 204
    assert await read_reports(session) == ["Error: <address> refused"]


async def test_crash_report_above_the_length_limit_returns_422(client):
    assert (await upload_crash(client, "x" * (MAX_REPORT_LENGTH + 1))).status_code == 422


@pytest.mark.parametrize("field", ["platform", "appVersion"])
async def test_unscrubbed_crash_field_cannot_hold_an_address(client, field):
    assert (await upload_crash(client, "Error", **{field: "192.0.2.1"})).status_code == 422


async def test_purge_deletes_crash_reports_after_30_days(client, session):
    for day in (1, 2):
        with travel_to_day(day):
            await upload_crash(client, f"Day {day}")

    with travel_to_day(31):
        await purge_crash_reports(session)

    assert await read_reports(session) == ["Day 2"]


async def test_analytics_command_shows_totals_of_the_requested_days(client, database_url):
    for day in (1, 2):
        with travel_to_day(day):
            await upload_counts(client, ("app_opened", 5))

    with travel_to_day(3):
        result = await run_command("analytics", "--days", "2", DATABASE_URL=database_url)

    assert "2030-01-02  app_opened  5" in result.output
    assert "2030-01-01" not in result.output


async def test_analytics_command_groups_equal_crashes(client, database_url):
    for report in ("RangeError", "TypeError", "TypeError"):
        await upload_crash(client, report)

    result = await run_command("analytics", DATABASE_URL=database_url)

    assert result.output.endswith("2 on ios 1.0.0\nTypeError\n\n1 on ios 1.0.0\nRangeError\n")
