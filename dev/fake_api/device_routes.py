import secrets
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query

from dev.fake_api.state import DeviceDep, FakeDevice, FakeSubscriber, StateDep
from duskway.credentials.schemas import CredentialRequest, VpnCredential
from duskway.credentials.service import generate_credential
from duskway.devices.auth import UnauthorizedError
from duskway.devices.schemas import DeviceRegistration
from duskway.devices.service import DeviceExistsError
from duskway.errors import describe_errors
from duskway.subscriptions.schemas import Entitlement, ReceiptSubmission

router = APIRouter()


@router.post("/devices", status_code=201, responses=describe_errors(409))
async def register_device(
    device_id: Annotated[UUID, Header(alias="X-Device-Id")], state: StateDep
) -> DeviceRegistration:
    if str(device_id) in state.devices:
        raise DeviceExistsError
    device = state.devices[str(device_id)] = FakeDevice(device_id, secrets.token_urlsafe())
    return DeviceRegistration(token=device.token)


@router.delete("/devices/me", status_code=204, responses=describe_errors(401))
async def delete_device(
    device: DeviceDep,
    state: StateDep,
    keep_aliases: Annotated[bool, Query(alias="keepAliases")] = False,
) -> None:
    if device.subscriber and not keep_aliases:
        device.subscriber.aliases.clear()
    del state.devices[str(device.id)]


@router.post("/credential", responses=describe_errors(401))
async def issue_credential(body: CredentialRequest, device: DeviceDep) -> VpnCredential:
    if body.device_id != device.id:
        raise UnauthorizedError
    return generate_credential(device.id)


@router.get("/entitlement", responses=describe_errors(401))
async def get_entitlement(device: DeviceDep) -> Entitlement:
    status = device.subscriber.status if device.subscriber else None
    return Entitlement(
        active=status is not None and status.is_active,
        product_id=status.product_id if status else None,
        expires_at=status.expires_at if status else None,
        will_renew=status is not None and status.will_renew,
        checked_at=datetime.now(UTC),
    )


@router.post("/entitlement", responses=describe_errors(401, 409))
async def submit_receipt(
    submission: ReceiptSubmission, device: DeviceDep, state: StateDep
) -> Entitlement:
    reference = state.store.verify_receipt(submission.receipt)
    status = await state.store.fetch_status(reference)
    device.subscriber = state.subscribers_by_receipt.setdefault(
        reference, device.subscriber or FakeSubscriber(status)
    )
    device.subscriber.status = status
    return await get_entitlement(device)
