import uuid

from fastapi import APIRouter

from duskway.aliases import service, stop_page
from duskway.aliases.dependencies import KeyringDep, SubscriberDep
from duskway.aliases.destination_address import parse_destination
from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias
from duskway.aliases.schemas import AliasCreate, AliasUpdate, EmailAlias
from duskway.database import SessionDep
from duskway.dependencies import SettingsDep
from duskway.errors import describe_errors
from duskway.rate_limits import limit_by_device

CREATE_LIMIT = limit_by_device("alias creation", "100/hour")
CHANGE_LIMIT = limit_by_device("alias change", "120/minute")

router = APIRouter(tags=["aliases"])
router.include_router(stop_page.router)


@router.get("/aliases", responses=describe_errors(401))
async def list_aliases(
    session: SessionDep, settings: SettingsDep, keyring: KeyringDep, subscriber: SubscriberDep
) -> list[EmailAlias]:
    """List the subscriber's aliases, oldest first."""
    aliases = await service.list_aliases(session, subscriber.id) if subscriber else []
    return [decrypt_alias(alias, keyring, settings.alias_domain) for alias in aliases]


@router.post(
    "/aliases",
    status_code=201,
    dependencies=[CREATE_LIMIT],
    responses=describe_errors(401, 402, 409, 410),
)
async def create_alias(
    body: AliasCreate,
    session: SessionDep,
    settings: SettingsDep,
    keyring: KeyringDep,
    subscriber: SubscriberDep,
) -> EmailAlias:
    if subscriber is None:
        raise service.SubscriptionRequiredError
    alias = await service.create_alias(
        session,
        keyring,
        subscriber,
        alias_id=body.id or uuid.uuid4(),
        destination=parse_destination(body.destination, settings.alias_domain),
        label=body.label,
    )
    return decrypt_alias(alias, keyring, settings.alias_domain)


@router.patch("/aliases/{id}", dependencies=[CHANGE_LIMIT], responses=describe_errors(401, 404))
async def update_alias(
    id: uuid.UUID,
    body: AliasUpdate,
    session: SessionDep,
    settings: SettingsDep,
    keyring: KeyringDep,
    subscriber: SubscriberDep,
) -> EmailAlias:
    if subscriber is None:
        raise service.AliasNotFoundError
    alias = await service.update_alias(session, keyring, subscriber.id, id, body)
    return decrypt_alias(alias, keyring, settings.alias_domain)


@router.delete(
    "/aliases/{id}",
    status_code=204,
    dependencies=[CHANGE_LIMIT],
    responses=describe_errors(401, 404),
)
async def delete_alias(id: uuid.UUID, session: SessionDep, subscriber: SubscriberDep) -> None:
    """Delete an alias. Even after a 404, a POST with this id that is in flight creates nothing."""
    if subscriber is None:
        raise service.AliasNotFoundError
    if not await service.delete_alias(session, subscriber.id, id):
        # Raising rolls the transaction back, but the id must stay blocked.
        await session.commit()
        raise service.AliasNotFoundError


def decrypt_alias(alias: Alias, keyring: Keyring, alias_domain: str) -> EmailAlias:
    return EmailAlias(
        id=alias.id,
        alias=f"{alias.name}@{alias_domain}",
        destination=keyring.decrypt_text(alias.encrypted_destination),
        label=keyring.decrypt_text(alias.encrypted_label),
        enabled=alias.enabled,
        created_at=alias.created_at,
    )
