"""Aliases of a subscriber. Every write locks the subscriber's row first, so writes never race."""

import uuid
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias, AliasDestination, DeletedAliasId, IssuedAliasName
from duskway.aliases.names import generate_alias_name
from duskway.aliases.schemas import AliasUpdate
from duskway.errors import ApiError
from duskway.subscriptions.models import Subscriber
from duskway.subscriptions.service import is_entitled

MAX_ALIAS_COUNT = 10
DELETED_ID_LIFETIME = timedelta(days=2)


class AliasNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "alias_not_found", "The subscriber has no alias with this id.")


class SubscriptionRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(402, "subscription_required", "Creating an alias needs a subscription.")


class DestinationStoppedError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "destination_stopped", "The destination has stopped forwarding.")


async def lock_subscriber(session: AsyncSession, subscriber_id: uuid.UUID) -> None:
    await session.execute(
        select(Subscriber.id).where(Subscriber.id == subscriber_id).with_for_update(key_share=True)
    )


async def list_aliases(session: AsyncSession, subscriber_id: uuid.UUID) -> Sequence[Alias]:
    query = select(Alias).where(Alias.subscriber_id == subscriber_id).order_by(Alias.created_at)
    return (await session.scalars(query)).all()


async def find_alias(
    session: AsyncSession, subscriber_id: uuid.UUID, alias_id: uuid.UUID
) -> Alias | None:
    query = select(Alias).where(Alias.subscriber_id == subscriber_id, Alias.id == alias_id)
    return (await session.scalars(query)).one_or_none()


async def create_alias(
    session: AsyncSession,
    keyring: Keyring,
    subscriber: Subscriber,
    *,
    alias_id: uuid.UUID,
    destination: str,
    label: str,
) -> Alias:
    """Create an alias, or return the one that an earlier request with `alias_id` created."""
    await lock_subscriber(session, subscriber.id)
    if alias := await find_alias(session, subscriber.id, alias_id):
        return alias
    await check_alias_creation(session, subscriber, alias_id)
    record = await get_or_create_destination(session, keyring, subscriber.id, destination)
    if record.is_stopped:
        raise DestinationStoppedError
    alias = Alias(
        name=await issue_alias_name(session, keyring),
        id=alias_id,
        subscriber_id=subscriber.id,
        destination_id=record.id,
        encrypted_destination=keyring.encrypt_text(destination),
        encrypted_label=keyring.encrypt_text(label),
    )
    session.add(alias)
    await session.flush()
    return alias


async def check_alias_creation(
    session: AsyncSession, subscriber: Subscriber, alias_id: uuid.UUID
) -> None:
    if not is_entitled(subscriber):
        raise SubscriptionRequiredError
    if await session.get(DeletedAliasId, (subscriber.id, alias_id)):
        raise ApiError(410, "alias_deleted", "This id was deleted. Send a new id.")
    count_query = select(func.count()).where(Alias.subscriber_id == subscriber.id)
    if (await session.scalars(count_query)).one() >= MAX_ALIAS_COUNT:
        raise ApiError(409, "alias_limit_reached", f"The limit is {MAX_ALIAS_COUNT} aliases.")


async def get_or_create_destination(
    session: AsyncSession, keyring: Keyring, subscriber_id: uuid.UUID, address: str
) -> AliasDestination:
    address_hash = keyring.build_token("destination", str(subscriber_id), address.lower())
    columns = {"subscriber_id": subscriber_id, "address_hash": address_hash}
    await session.execute(insert(AliasDestination).values(columns).on_conflict_do_nothing())
    return (await session.scalars(select(AliasDestination).filter_by(**columns))).one()


async def issue_alias_name(session: AsyncSession, keyring: Keyring) -> str:
    while True:
        name = generate_alias_name()
        statement = (
            insert(IssuedAliasName)
            .values(name_hash=keyring.build_token("alias-name", name))
            .on_conflict_do_nothing()
            .returning(IssuedAliasName.name_hash)
        )
        if await session.scalar(statement):
            return name


async def update_alias(
    session: AsyncSession,
    keyring: Keyring,
    subscriber_id: uuid.UUID,
    alias_id: uuid.UUID,
    changes: AliasUpdate,
) -> Alias:
    await lock_subscriber(session, subscriber_id)
    alias = await find_alias(session, subscriber_id, alias_id)
    if alias is None:
        raise AliasNotFoundError
    if changes.enabled:
        destination = await session.get_one(AliasDestination, alias.destination_id)
        if destination.is_stopped:
            raise DestinationStoppedError
    if changes.enabled is not None:
        alias.enabled = changes.enabled
    if changes.label is not None:
        alias.encrypted_label = keyring.encrypt_text(changes.label)
    return alias


async def delete_alias(
    session: AsyncSession, subscriber_id: uuid.UUID, alias_id: uuid.UUID
) -> bool:
    """Block `alias_id` against a POST that is still in flight, and return whether it existed."""
    await lock_subscriber(session, subscriber_id)
    expires_on = (datetime.now(UTC) + DELETED_ID_LIFETIME).date()
    await session.execute(
        insert(DeletedAliasId)
        .values(subscriber_id=subscriber_id, id=alias_id, expires_on=expires_on)
        .on_conflict_do_nothing()
    )
    alias = await find_alias(session, subscriber_id, alias_id)
    if alias:
        await session.delete(alias)
    return alias is not None


async def delete_subscriber_aliases(session: AsyncSession, subscriber_id: uuid.UUID) -> None:
    """Delete the aliases and their destinations' records, except the stops that inboxes set."""
    await lock_subscriber(session, subscriber_id)
    await session.execute(delete(Alias).filter_by(subscriber_id=subscriber_id))
    await session.execute(delete(DeletedAliasId).filter_by(subscriber_id=subscriber_id))
    await session.execute(
        delete(AliasDestination).filter_by(subscriber_id=subscriber_id, is_stopped=False)
    )
