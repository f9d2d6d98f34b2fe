"""The boundary between subscription logic and the app stores."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

MONTHLY_PRODUCT_ID = "duskway.plus.monthly"
YEARLY_PRODUCT_ID = "duskway.plus.yearly"
PRODUCT_IDS = frozenset({MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID})


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


@dataclass(frozen=True)
class SubscriptionStatus:
    """The state of one subscription, as its store reports it."""

    product_id: str
    # The end of the paid period, or of the store's own billing grace period.
    expires_at: datetime
    # False once the store confirms a lapse, hold, pause or refund.
    is_active: bool
    will_renew: bool
    # The subscription that this one replaces. Google Play issues a new token for a plan change.
    predecessor_reference: str | None = None


class StoreVerifier(Protocol):
    """Methods raise the errors of duskway.subscriptions.errors."""

    def verify_receipt(self, receipt: str) -> str:
        """Return the store's permanent reference to the subscription in `receipt`."""

    async def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        """Authenticate a notification and return the reference that it names, if any."""

    async def fetch_status(self, reference: str) -> SubscriptionStatus | None:
        """Return the current status, or None if the store has discarded an ended subscription."""


StoreVerifiers = Mapping[Store, StoreVerifier]
