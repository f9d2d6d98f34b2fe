"""Committed PostgreSQL rows, as the sync code sees them from its own sessions."""

from datetime import UTC, datetime, timedelta

from duskway.subscriptions.models import Subscriber, SubscriberDevice
from tests.support.factories import insert_credential, insert_device, insert_row

GATEWAY_TOKEN = "test-only-gateway-token-0123456789"


async def commit_credential(session, **overrides):
    device = await insert_device(session)
    credential = await insert_credential(session, device.id, **overrides)
    await session.commit()
    return credential


async def commit_subscriber(session, device_id, entitled_for=timedelta(days=30)):
    entitled_until = datetime.now(UTC).replace(microsecond=0) + entitled_for
    subscriber = await insert_row(session, Subscriber(entitled_until=entitled_until))
    await insert_row(session, SubscriberDevice(device_id=device_id, subscriber_id=subscriber.id))
    await session.commit()
    return subscriber
