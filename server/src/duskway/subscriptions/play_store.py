"""Google Play verification: the Developer API and real-time developer notifications."""

import base64
import logging
import re
from datetime import UTC, datetime
from enum import StrEnum

import httpx
from pydantic import AwareDatetime

from duskway.schemas import ApiModel
from duskway.subscriptions.errors import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from duskway.subscriptions.google_auth import AccessTokenCache, PushAuthenticator
from duskway.subscriptions.settings import PlayStoreSettings, load_service_account
from duskway.subscriptions.store_requests import parse_response, send_request
from duskway.subscriptions.verifier import PRODUCT_IDS, SubscriptionStatus

logger = logging.getLogger(__name__)

# The token becomes a URL path segment, so it must not contain "/" or be "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)


class State(StrEnum):
    PENDING = "SUBSCRIPTION_STATE_PENDING"
    PENDING_PURCHASE_CANCELED = "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
    ACTIVE = "SUBSCRIPTION_STATE_ACTIVE"
    IN_GRACE_PERIOD = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
    CANCELED = "SUBSCRIPTION_STATE_CANCELED"
    PAUSED = "SUBSCRIPTION_STATE_PAUSED"
    ON_HOLD = "SUBSCRIPTION_STATE_ON_HOLD"
    EXPIRED = "SUBSCRIPTION_STATE_EXPIRED"


class AutoRenewingPlan(ApiModel):
    # Google omits a field whose value is false.
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    # Absent from the future item of a deferred plan change.
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class OutOfAppPurchaseContext(ApiModel):
    expired_purchase_token: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: State
    line_items: tuple[LineItem, ...] = ()
    linked_purchase_token: str | None = None
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()


class PurchaseEvent(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None


class PlayStoreVerifier:
    """References are purchase tokens. A token is opaque; only `fetch_status` proves it."""

    def __init__(self, settings: PlayStoreSettings) -> None:
        self._settings = settings
        self._access_tokens = AccessTokenCache(load_service_account(settings.key_path))
        self._push_authenticator = PushAuthenticator(settings)

    def verify_receipt(self, receipt: str) -> str:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token.")
        return receipt

    async def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        await self._push_authenticator.verify_token(bearer_token)
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
        except ValueError:
            # Pub/Sub would redeliver a refused message for days.
            logger.warning("Ignored a Pub/Sub message that is not a developer notification")
            return None
        event = notification.subscription_notification or notification.voided_purchase_notification
        if event is None or notification.package_name != self._settings.package_name:
            return None
        return self.verify_receipt(event.purchase_token)

    async def fetch_status(self, reference: str) -> SubscriptionStatus | None:
        url = (
            f"{self._settings.api_url}/androidpublisher/v3/applications/"
            f"{self._settings.package_name}/purchases/subscriptionsv2/tokens/{reference}"
        )
        headers = {"Authorization": f"Bearer {await self._access_tokens.get_token()}"}
        response = await send_request(httpx.Request("GET", url, headers=headers))
        match response.status_code:
            case httpx.codes.GONE:
                return None
            case httpx.codes.BAD_REQUEST | httpx.codes.NOT_FOUND:
                raise InvalidReceiptError("Google Play knows no such purchase of this app.")
            case httpx.codes.UNAUTHORIZED:
                self._access_tokens.discard_token()
        return convert_purchase(parse_response(response, SubscriptionPurchase))


def convert_purchase(purchase: SubscriptionPurchase) -> SubscriptionStatus:
    state = purchase.subscription_state
    if state is State.PENDING:
        raise PurchasePendingError
    if state is State.PENDING_PURCHASE_CANCELED:
        raise InvalidReceiptError("The purchase was canceled before its payment.")
    items = [item for item in purchase.line_items if item.product_id in PRODUCT_IDS]
    if not items:
        raise InvalidReceiptError("receipt belongs to another product.")
    periods = [(item.expiry_time, item.product_id) for item in items if item.expiry_time]
    if not periods:
        raise StoreUnavailableError("Google Play's response has no expiryTime.")
    expires_at, product_id = max(periods)
    return SubscriptionStatus(
        product_id=product_id,
        expires_at=expires_at,
        is_active=state in (State.ACTIVE, State.IN_GRACE_PERIOD)
        or (state is State.CANCELED and expires_at > datetime.now(UTC)),
        will_renew=any(item.auto_renewing_plan.auto_renew_enabled for item in items),
        predecessor_reference=purchase.linked_purchase_token
        or purchase.out_of_app_purchase_context.expired_purchase_token,
    )
