from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.database import SessionDep
from duskway.dependencies import SettingsDep
from duskway.devices.models import Device
from duskway.devices.tokens import create_token, is_token_valid
from duskway.errors import ApiError
from duskway.settings import ApiSettings

RENEWED_TOKEN_HEADER = "X-Renewed-Token"

DeviceIdHeader = Annotated[
    str | None, Depends(APIKeyHeader(name="X-Device-Id", scheme_name="DeviceId", auto_error=False))
]
BearerHeader = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="DeviceToken", auto_error=False)),
]


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "X-Device-Id and the bearer token must identify a registered device.",
            {"WWW-Authenticate": "Bearer"},
        )


async def authenticate_device(
    session: AsyncSession, settings: ApiSettings, device_id: str, token: str, *, lock: bool = False
) -> Device:
    """Return the device that `token` belongs to, or raise `UnauthorizedError`."""
    try:
        parsed_id = UUID(device_id)
    except ValueError:
        raise UnauthorizedError from None
    if not is_token_valid(token, parsed_id, settings.token_secret):
        raise UnauthorizedError
    device = await session.get(Device, parsed_id, with_for_update=lock)
    if device is None:
        raise UnauthorizedError
    return device


async def get_device(
    request: Request,
    response: Response,
    session: SessionDep,
    settings: SettingsDep,
    device_id: DeviceIdHeader,
    bearer: BearerHeader,
) -> Device:
    if device_id is None or bearer is None:
        raise UnauthorizedError
    # The row lock runs one device's writes in sequence, so none races with its deletion.
    device = await authenticate_device(
        session, settings, device_id, bearer.credentials, lock=request.method != "GET"
    )
    current_token = create_token(device.id, settings.token_secret)
    if bearer.credentials != current_token:
        response.headers[RENEWED_TOKEN_HEADER] = current_token
    return device


DeviceDep = Annotated[Device, Depends(get_device)]
