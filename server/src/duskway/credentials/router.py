from fastapi import APIRouter

from duskway.credentials import service
from duskway.credentials.schemas import CredentialRequest, VpnCredential
from duskway.database import SessionDep
from duskway.devices.auth import DeviceDep, UnauthorizedError
from duskway.errors import describe_errors
from duskway.rate_limits import limit_by_device

CREDENTIAL_RATE = "30/minute"

router = APIRouter(tags=["credentials"])


@router.post(
    "/credential",
    responses=describe_errors(401),
    dependencies=[limit_by_device("credential", CREDENTIAL_RATE)],
)
async def issue_credential(
    body: CredentialRequest, device: DeviceDep, session: SessionDep
) -> VpnCredential:
    if body.device_id != device.id:
        raise UnauthorizedError
    return await service.issue_credential(session, device.id, body.current_username)
