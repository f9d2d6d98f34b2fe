from collections import Counter
from collections.abc import Sequence
from datetime import UTC, date, datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.analytics.models import CrashReport, EventTotal
from duskway.analytics.schemas import CrashUpload, EventCount
from duskway.analytics.scrubbing import scrub_report


async def add_event_counts(session: AsyncSession, counts: list[EventCount]) -> None:
    totals: Counter[str] = Counter()
    for entry in counts:
        totals[entry.event.value] += entry.count
    today = datetime.now(UTC).date()
    # Sorted, so that concurrent uploads lock the rows in one order and cannot deadlock.
    statement = insert(EventTotal).values(
        [{"received_on": today, "event": event, "total": totals[event]} for event in sorted(totals)]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[EventTotal.received_on, EventTotal.event],
            set_={"total": EventTotal.total + statement.excluded.total},
        )
    )


def add_crash_report(session: AsyncSession, upload: CrashUpload) -> None:
    session.add(
        CrashReport(
            received_on=datetime.now(UTC).date(),
            platform=upload.platform,
            app_version=upload.app_version,
            report=scrub_report(upload.report),
        )
    )


async def list_event_totals(session: AsyncSession, since: date) -> Sequence[EventTotal]:
    statement = (
        select(EventTotal)
        .where(EventTotal.received_on >= since)
        .order_by(EventTotal.received_on, EventTotal.event)
    )
    return (await session.scalars(statement)).all()


async def list_crash_reports(session: AsyncSession, since: date) -> Sequence[CrashReport]:
    statement = (
        select(CrashReport)
        .where(CrashReport.received_on >= since)
        .order_by(CrashReport.received_on)
    )
    return (await session.scalars(statement)).all()
