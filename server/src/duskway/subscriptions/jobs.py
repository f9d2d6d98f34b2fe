"""Periodic jobs that catch what a lost store notification would have reported."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.database import SessionFactory
from duskway.subscriptions.errors import StoreUnavailableError
from duskway.subscriptions.models import Subscriber, Subscription
from duskway.subscriptions.reconciliation import refresh_subscription
from duskway.subscriptions.service import GRACE_PERIOD, lock_subscriptions, update_entitlement
from duskway.subscriptions.verifier import StoreVerifiers

logger = logging.getLogger(__name__)

EXPIRY_LOOKAHEAD = timedelta(minutes=30)
# Both stores stop retrying a failed payment within this period after the expiry.
RECOVERY_PERIOD = timedelta(days=60)
MAX_CONCURRENT_REQUESTS = 8


async def recheck_expiring_subscriptions(
    session_factory: SessionFactory, verifiers: StoreVerifiers
) -> None:
    now = datetime.now(UTC)
    await _recheck_subscriptions(
        session_factory,
        verifiers,
        Subscription.is_active
        & Subscription.expires_at.between(now - GRACE_PERIOD, now + EXPIRY_LOOKAHEAD),
    )


async def recheck_open_subscriptions(
    session_factory: SessionFactory, verifiers: StoreVerifiers
) -> None:
    """Detect refunds in mid-period, and recoveries from a failed payment or a pause."""
    await _recheck_subscriptions(
        session_factory,
        verifiers,
        or_(Subscription.is_active, Subscription.will_renew)
        & (Subscription.expires_at > datetime.now(UTC) - RECOVERY_PERIOD),
    )


async def end_expired_grace_periods(session: AsyncSession) -> None:
    """Notify the devices whose grace period has ended. Access itself ends without this job."""
    await lock_subscriptions(session)
    for subscriber_id in await session.scalars(
        select(Subscriber.id).where(Subscriber.entitled_until <= datetime.now(UTC))
    ):
        await update_entitlement(session, subscriber_id)


async def purge_unclaimed_subscriptions(session: AsyncSession) -> None:
    await lock_subscriptions(session)
    await session.execute(
        delete(Subscription).where(
            Subscription.subscriber_id.is_(None),
            Subscription.expires_at < datetime.now(UTC) - RECOVERY_PERIOD,
        )
    )


async def _recheck_subscriptions(
    session_factory: SessionFactory, verifiers: StoreVerifiers, condition: ColumnElement[bool]
) -> None:
    async with session_factory() as session:
        query = select(Subscription.store, Subscription.reference).where(condition)
        rows = (await session.execute(query)).all()
    remaining_rows = iter(rows)
    failure_count = 0

    async def recheck_remaining_rows() -> None:
        nonlocal failure_count
        for store, reference in remaining_rows:
            try:
                await refresh_subscription(session_factory, verifiers, store, reference)
            except StoreUnavailableError:
                failure_count += 1

    async with asyncio.TaskGroup() as group:
        for _ in range(MAX_CONCURRENT_REQUESTS):
            group.create_task(recheck_remaining_rows())
    if rows:
        logger.info("Rechecked %d subscriptions; %d failed", len(rows), failure_count)
