from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.service import delete_subscriber_aliases
from duskway.devices.models import Device
from duskway.errors import ApiError
from duskway.subscriptions.service import get_device_subscriber, lock_subscriptions, unlink_device


class DeviceExistsError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "device_exists", "X-Device-Id is already registered.")


async def create_device(session: AsyncSession, device_id: UUID) -> None:
    # A unique violation would write the deviceId to PostgreSQL's log.
    statement = insert(Device).values(id=device_id).on_conflict_do_nothing().returning(Device.id)
    if await session.scalar(statement) is None:
        raise DeviceExistsError


async def delete_device(session: AsyncSession, device_id: UUID, *, keep_aliases: bool) -> None:
    """Delete the device, its credentials and its link to a subscriber."""
    # Store notifications take this lock before the subscriber's row; the reverse could deadlock.
    await lock_subscriptions(session)
    subscriber = await get_device_subscriber(session, device_id)
    if subscriber is not None and not keep_aliases:
        await delete_subscriber_aliases(session, subscriber.id)
    await unlink_device(session, device_id)
    await session.execute(delete(Device).where(Device.id == device_id))
