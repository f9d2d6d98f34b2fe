from datetime import UTC, datetime
from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.fake_api.state import DeviceDep, FakeDevice
from duskway.aliases.destination_address import parse_destination
from duskway.aliases.names import generate_alias_name
from duskway.aliases.schemas import AliasCreate, AliasUpdate, EmailAlias
from duskway.aliases.service import MAX_ALIAS_COUNT, AliasNotFoundError, SubscriptionRequiredError
from duskway.dependencies import SettingsDep
from duskway.errors import ApiError, describe_errors

router = APIRouter(responses=describe_errors(401))


def get_aliases(device: FakeDevice) -> dict[UUID, EmailAlias]:
    return device.subscriber.aliases if device.subscriber else {}


@router.get("/aliases")
async def list_aliases(device: DeviceDep) -> list[EmailAlias]:
    return list(get_aliases(device).values())


@router.post("/aliases", status_code=201, responses=describe_errors(402, 409, 410))
async def create_alias(body: AliasCreate, device: DeviceDep, settings: SettingsDep) -> EmailAlias:
    if device.subscriber is None:
        raise SubscriptionRequiredError
    aliases = device.subscriber.aliases
    alias = EmailAlias(
        id=body.id or uuid4(),
        alias=f"{generate_alias_name()}@{settings.alias_domain}",
        destination=parse_destination(body.destination, settings.alias_domain),
        label=body.label,
        enabled=True,
        created_at=datetime.now(UTC),
    )
    if alias.id not in aliases and len(aliases) >= MAX_ALIAS_COUNT:
        raise ApiError(409, "alias_limit_reached", f"The limit is {MAX_ALIAS_COUNT} aliases.")
    return aliases.setdefault(alias.id, alias)


@router.patch("/aliases/{id}", responses=describe_errors(404))
async def update_alias(id: UUID, body: AliasUpdate, device: DeviceDep) -> EmailAlias:
    aliases = get_aliases(device)
    if id not in aliases:
        raise AliasNotFoundError
    aliases[id] = aliases[id].model_copy(update=body.model_dump(exclude_none=True, by_alias=False))
    return aliases[id]


@router.delete("/aliases/{id}", status_code=204, responses=describe_errors(404))
async def delete_alias(id: UUID, device: DeviceDep) -> None:
    if get_aliases(device).pop(id, None) is None:
        raise AliasNotFoundError
