from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query

from duskway.database import SessionDep
from duskway.dependencies import SettingsDep
from duskway.devices import service
from duskway.devices.auth import DeviceDep
from duskway.devices.schemas import DeviceRegistration
from duskway.devices.tokens import create_token
from duskway.errors import describe_errors
from duskway.rate_limits import limit_by_address

REGISTRATION_RATE = "600/minute"

router = APIRouter(tags=["devices"])


@router.post(
    "/devices",
    status_code=201,
    responses=describe_errors(409),
    dependencies=[limit_by_address("registration", REGISTRATION_RATE)],
)
async def register_device(
    device_id: Annotated[UUID, Header(alias="X-Device-Id")],
    session: SessionDep,
    settings: SettingsDep,
) -> DeviceRegistration:
    await service.create_device(session, device_id)
    return DeviceRegistration(token=create_token(device_id, settings.token_secret))


@router.delete("/devices/me", status_code=204, responses=describe_errors(401))
async def delete_device(
    device: DeviceDep,
    session: SessionDep,
    keep_aliases: Annotated[bool, Query(alias="keepAliases")] = False,
) -> None:
    await service.delete_device(session, device.id, keep_aliases=keep_aliases)
