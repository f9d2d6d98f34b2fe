"""Subscribers, their devices and their entitlement."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from duskway.aliases.models import Alias
from duskway.change_feed import publish_change
from duskway.subscriptions.models import Subscriber, SubscriberDevice, Subscription
from duskway.subscriptions.schemas import Entitlement

GRACE_PERIOD = timedelta(hours=72)
MAX_LINKED_DEVICES = 5
SUBSCRIPTIONS_LOCK_KEY = 2_000_001


def get_entitlement_topic(device_id: UUID) -> str:
    return f"entitlement:{device_id}"


def is_entitled(subscriber: Subscriber) -> bool:
    return subscriber.entitled_until is not None and subscriber.entitled_until > datetime.now(UTC)


async def lock_subscriptions(session: AsyncSession) -> None:
    """Serialize all subscription writes until the transaction ends.

    One write can span two subscribers and several subscriptions, some not yet inserted, so row
    locks would not suffice. The lock is never held during a store request.
    """
    await session.execute(select(func.pg_advisory_xact_lock(SUBSCRIPTIONS_LOCK_KEY)))


async def get_device_subscriber(session: AsyncSession, device_id: UUID) -> Subscriber | None:
    return await session.scalar(
        select(Subscriber).join(SubscriberDevice).where(SubscriberDevice.device_id == device_id)
    )


async def get_entitlement(session: AsyncSession, device_id: UUID) -> Entitlement:
    now = datetime.now(UTC)
    subscription = await session.scalar(
        _select_current_subscription()
        .join(SubscriberDevice, SubscriberDevice.subscriber_id == Subscription.subscriber_id)
        .where(SubscriberDevice.device_id == device_id)
    )
    if subscription is None:
        return Entitlement(
            active=False, product_id=None, expires_at=None, will_renew=False, checked_at=now
        )
    is_active = _get_entitled_until(subscription) is not None
    return Entitlement(
        active=is_active,
        product_id=subscription.product_id,
        expires_at=subscription.expires_at,
        will_renew=is_active and subscription.will_renew,
        checked_at=now,
    )


async def update_entitlement(session: AsyncSession, subscriber_id: UUID) -> None:
    """Derive `entitled_until` from the subscriptions and notify the subscriber's devices."""
    subscription = await session.scalar(
        _select_current_subscription().where(Subscription.subscriber_id == subscriber_id)
    )
    subscriber = await session.get_one(Subscriber, subscriber_id)
    subscriber.entitled_until = _get_entitled_until(subscription) if subscription else None
    for link in await _list_links(session, subscriber_id):
        await publish_change(session, get_entitlement_topic(link.device_id))


async def link_device(session: AsyncSession, device_id: UUID, subscriber_id: UUID) -> None:
    """Make the device the subscriber's newest link, and remove links beyond the limit."""
    previous_subscriber_id = await _delete_link(session, device_id)
    session.add(SubscriberDevice(device_id=device_id, subscriber_id=subscriber_id))
    for link in (await _list_links(session, subscriber_id))[MAX_LINKED_DEVICES:]:
        await _delete_link(session, link.device_id)
    if previous_subscriber_id:
        await _delete_subscriber_if_unused(session, previous_subscriber_id)


async def unlink_device(session: AsyncSession, device_id: UUID) -> None:
    """Remove the device's link. The caller holds `lock_subscriptions`."""
    if subscriber_id := await _delete_link(session, device_id):
        await _delete_subscriber_if_unused(session, subscriber_id)


async def _delete_link(session: AsyncSession, device_id: UUID) -> UUID | None:
    """Notify the device, and return the id of the subscriber that it was linked to."""
    await publish_change(session, get_entitlement_topic(device_id))
    return await session.scalar(
        delete(SubscriberDevice)
        .where(SubscriberDevice.device_id == device_id)
        .returning(SubscriberDevice.subscriber_id)
    )


async def _delete_subscriber_if_unused(session: AsyncSession, subscriber_id: UUID) -> None:
    await session.execute(
        delete(Subscriber).where(
            Subscriber.id == subscriber_id,
            ~exists().where(SubscriberDevice.subscriber_id == subscriber_id),
            ~exists().where(Alias.subscriber_id == subscriber_id),
        )
    )


def _select_current_subscription() -> Select[Subscription]:
    """Select the subscription that grants the longest access, among those not replaced."""
    successor = aliased(Subscription)
    is_replaced = exists().where(
        successor.store == Subscription.store,
        successor.predecessor_reference == Subscription.reference,
    )
    return (
        select(Subscription)
        .where(~is_replaced)
        .order_by(Subscription.is_active.desc(), Subscription.expires_at.desc())
        .limit(1)
    )


def _get_entitled_until(subscription: Subscription) -> datetime | None:
    grace_end = subscription.expires_at + GRACE_PERIOD
    return grace_end if subscription.is_active and grace_end > datetime.now(UTC) else None


async def _list_links(session: AsyncSession, subscriber_id: UUID) -> list[SubscriberDevice]:
    """Return the subscriber's device links, newest first."""
    return list(
        await session.scalars(
            select(SubscriberDevice)
            .where(SubscriberDevice.subscriber_id == subscriber_id)
            .order_by(SubscriberDevice.link_order.desc())
        )
    )
