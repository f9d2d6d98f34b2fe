from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from duskway.database import SessionDep, SessionFactoryDep
from duskway.devices.auth import DeviceDep, UnauthorizedError
from duskway.devices.models import Device
from duskway.errors import describe_errors
from duskway.rate_limits import limit_by_address, limit_by_device
from duskway.subscriptions import reconciliation, service
from duskway.subscriptions.schemas import (
    AppStoreNotification,
    Entitlement,
    PlayStoreNotification,
    ReceiptSubmission,
)
from duskway.subscriptions.verifier import Store, StoreVerifiers

router = APIRouter(tags=["subscriptions"], responses=describe_errors(401))


async def get_store_verifiers(request: Request) -> StoreVerifiers:
    verifiers: StoreVerifiers = request.app.state.store_verifiers
    return verifiers


VerifiersDep = Annotated[StoreVerifiers, Depends(get_store_verifiers)]
PubSubBearer = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="PubSubToken", auto_error=False)),
]


@router.get("/entitlement")
async def get_entitlement(device: DeviceDep, session: SessionDep) -> Entitlement:
    return await service.get_entitlement(session, device.id)


@router.post(
    "/entitlement",
    responses=describe_errors(409),
    dependencies=[
        limit_by_address("receipt-address", "600/minute"),
        limit_by_device("receipt", "30/minute"),
    ],
)
async def submit_receipt(
    submission: ReceiptSubmission,
    device: DeviceDep,
    session: SessionDep,
    session_factory: SessionFactoryDep,
    verifiers: VerifiersDep,
) -> Entitlement:
    """Verify a purchase or a restored receipt, and link the device to its subscriber."""
    reference = verifiers[submission.store].verify_receipt(submission.receipt)
    # Releases the connection and the device's row lock: a slow store must not exhaust the pool.
    await session.commit()
    result = await reconciliation.fetch_subscription(
        session_factory, verifiers, submission.store, reference
    )
    if await session.get(Device, device.id, with_for_update=True) is None:
        raise UnauthorizedError
    await reconciliation.claim_subscription(session, device.id, result)
    return await service.get_entitlement(session, device.id)


# Both webhooks answer only after the new state is committed. The stores repeat a notification
# that fails, so no queue is needed.
@router.post("/webhooks/app-store", status_code=204)
async def receive_app_store_notification(
    notification: AppStoreNotification, session_factory: SessionFactoryDep, verifiers: VerifiersDep
) -> None:
    store = Store.APP_STORE
    reference = await verifiers[store].verify_notification(notification.signed_payload, None)
    if reference:
        await reconciliation.refresh_subscription(session_factory, verifiers, store, reference)


@router.post("/webhooks/play-store", status_code=204)
async def receive_play_store_notification(
    notification: PlayStoreNotification,
    bearer: PubSubBearer,
    session_factory: SessionFactoryDep,
    verifiers: VerifiersDep,
) -> None:
    store = Store.PLAY_STORE
    reference = await verifiers[store].verify_notification(
        notification.message.data, bearer.credentials if bearer else None
    )
    if reference:
        await reconciliation.refresh_subscription(session_factory, verifiers, store, reference)
