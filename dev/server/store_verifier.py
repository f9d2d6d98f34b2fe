"""An in-memory app store that accepts the `dev:<subscriptionId>` receipts of FakeBilling."""

import re
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from duskway.subscriptions.errors import InvalidNotificationError, InvalidReceiptError
from duskway.subscriptions.verifier import (
    MONTHLY_PRODUCT_ID,
    YEARLY_PRODUCT_ID,
    Store,
    StoreVerifiers,
    SubscriptionStatus,
)

RECEIPT_PATTERN = re.compile(r"dev:[\w.:-]{1,200}")


class DevStoreVerifier:
    """A subscription starts at its first use. It is yearly if its id contains "yearly".

    To change one, post `{"signedPayload": "<action> dev:<subscriptionId>"}` to
    /webhooks/app-store. The actions are renew, cancel, expire and refund.
    """

    def __init__(self) -> None:
        self.statuses: dict[str, SubscriptionStatus] = {}

    def verify_receipt(self, receipt: str) -> str:
        if not RECEIPT_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt must have the form dev:<subscriptionId>")
        return receipt

    async def verify_notification(self, payload: str, bearer_token: str | None) -> str:
        action, _, receipt = payload.partition(" ")
        if not RECEIPT_PATTERN.fullmatch(receipt):
            raise InvalidNotificationError("payload must have the form <action> <receipt>")
        status = await self.fetch_status(receipt)
        match action:
            case "renew":
                status = create_active_status(receipt)
            case "cancel":
                status = replace(status, will_renew=False)
            case "expire" | "refund":
                status = replace(
                    status, is_active=False, will_renew=False, expires_at=datetime.now(UTC)
                )
            case _:
                raise InvalidNotificationError("action must be renew, cancel, expire or refund")
        self.statuses[receipt] = status
        return receipt

    async def fetch_status(self, reference: str) -> SubscriptionStatus:
        return self.statuses.setdefault(reference, create_active_status(reference))


def create_active_status(reference: str) -> SubscriptionStatus:
    is_yearly = "yearly" in reference
    return SubscriptionStatus(
        product_id=YEARLY_PRODUCT_ID if is_yearly else MONTHLY_PRODUCT_ID,
        expires_at=datetime.now(UTC) + timedelta(days=365 if is_yearly else 30),
        is_active=True,
        will_renew=True,
    )


def create_dev_store_verifiers() -> StoreVerifiers:
    return {store: DevStoreVerifier() for store in Store}
