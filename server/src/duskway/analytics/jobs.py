from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.analytics.models import CrashReport

CRASH_REPORT_RETENTION = timedelta(days=30)


async def purge_crash_reports(session: AsyncSession) -> None:
    cutoff = datetime.now(UTC).date() - CRASH_REPORT_RETENTION
    await session.execute(delete(CrashReport).where(CrashReport.received_on <= cutoff))
