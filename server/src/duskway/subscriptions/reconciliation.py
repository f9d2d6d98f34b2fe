"""Copies a subscription's state from its store to the database.

A receipt or notification only names a subscription; the state always comes from a new store
request. Duplicate, late and reordered notifications therefore all lead to the current state.
"""

import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.database import SessionFactory
from duskway.subscriptions.errors import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from duskway.subscriptions.models import FETCH_SEQUENCE, Subscriber, Subscription
from duskway.subscriptions.service import (
    get_device_subscriber,
    is_entitled,
    link_device,
    lock_subscriptions,
    update_entitlement,
)
from duskway.subscriptions.verifier import Store, StoreVerifiers, SubscriptionStatus

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FetchResult:
    store: Store
    reference: str
    # Drawn before the store request. Of concurrent requests, the one that started last wins:
    # a change that it missed causes a notification, and thus a request that starts later still.
    fetch_number: int
    status: SubscriptionStatus | None


async def fetch_subscription(
    session_factory: SessionFactory, verifiers: StoreVerifiers, store: Store, reference: str
) -> FetchResult:
    """Ask the store for the subscription, holding no database connection meanwhile."""
    async with session_factory() as session:
        fetch_number = (await session.execute(select(FETCH_SEQUENCE.next_value()))).scalar_one()
    try:
        status = await verifiers[store].fetch_status(reference)
    except StoreUnavailableError as error:
        logger.warning("Cannot read a %s subscription: %s", store, error.message)
        raise
    return FetchResult(store, reference, fetch_number, status)


async def refresh_subscription(
    session_factory: SessionFactory, verifiers: StoreVerifiers, store: Store, reference: str
) -> None:
    """Fetch and save the subscription in a transaction of its own. Raises StoreUnavailableError."""
    try:
        result = await fetch_subscription(session_factory, verifiers, store, reference)
    except (InvalidReceiptError, PurchasePendingError) as error:
        logger.info("Ignored a %s subscription: %s", store, error.message)
        return
    async with session_factory.begin() as session:
        await save_subscription(session, result)


async def save_subscription(session: AsyncSession, result: FetchResult) -> Subscription | None:
    """Store `result` unless a later fetch was stored. Return None if there is nothing to store."""
    await lock_subscriptions(session)
    subscription = await session.get(
        Subscription, {"store": result.store, "reference": result.reference}
    )
    if subscription is None:
        if result.status is None:
            return None
        subscription = Subscription(store=result.store, reference=result.reference)
        session.add(subscription)
    elif subscription.fetch_number > result.fetch_number:
        return subscription
    _apply_result(subscription, result)

    owner_ids = [
        related.subscriber_id
        for related in await _list_related_subscriptions(session, subscription)
        if related.subscriber_id
    ]
    if owner_ids and subscription.subscriber_id is None:
        await _assign_subscriber(session, subscription, owner_ids[0])
    for subscriber_id in {subscription.subscriber_id, *owner_ids}:
        if subscriber_id:
            await update_entitlement(session, subscriber_id)
    return subscription


async def claim_subscription(session: AsyncSession, device_id: UUID, result: FetchResult) -> None:
    """Save `result`, and link the device to the subscription's subscriber."""
    subscription = await save_subscription(session, result)
    if subscription is None:
        raise InvalidReceiptError("The store no longer knows the subscription.")
    current_subscriber = await get_device_subscriber(session, device_id)
    if subscription.subscriber_id:
        owner = await session.get_one(Subscriber, subscription.subscriber_id)
    else:
        owner = current_subscriber or Subscriber()
        session.add(owner)
        await session.flush()
        await _assign_subscriber(session, subscription, owner.id)
        await update_entitlement(session, owner.id)
    # Restore submits receipts in any order, and an expired one must not displace an active one.
    if current_subscriber and is_entitled(current_subscriber) and not is_entitled(owner):
        return
    await link_device(session, device_id, owner.id)


def _apply_result(subscription: Subscription, result: FetchResult) -> None:
    subscription.fetch_number = result.fetch_number
    status = result.status
    if status is None:
        subscription.is_active = subscription.will_renew = False
        return
    subscription.product_id = status.product_id
    subscription.expires_at = status.expires_at
    subscription.is_active = status.is_active
    subscription.will_renew = status.will_renew
    # Google Play stops reporting a resubscription's predecessor once it is acknowledged.
    if status.predecessor_reference:
        subscription.predecessor_reference = status.predecessor_reference


async def _assign_subscriber(
    session: AsyncSession, subscription: Subscription, subscriber_id: UUID
) -> None:
    """Assign the subscription, and the unowned ones in its replacement chain."""
    subscription.subscriber_id = subscriber_id
    for related in await _list_related_subscriptions(session, subscription):
        if related.subscriber_id is None:
            await _assign_subscriber(session, related, subscriber_id)


async def _list_related_subscriptions(
    session: AsyncSession, subscription: Subscription
) -> list[Subscription]:
    """Return the subscription's predecessor and successors."""
    return list(
        await session.scalars(
            select(Subscription).where(
                Subscription.store == subscription.store,
                or_(
                    Subscription.reference == subscription.predecessor_reference,
                    Subscription.predecessor_reference == subscription.reference,
                ),
            )
        )
    )
