from datetime import datetime

from pydantic import Field

from duskway.schemas import ApiModel
from duskway.subscriptions.verifier import Store

# An App Store transaction with its three certificates has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000


class Entitlement(ApiModel):
    active: bool
    product_id: str | None
    expires_at: datetime | None = Field(
        description="The store's date. `active` stays true for up to 72 hours past it, "
        "until the store confirms a renewal or a lapse."
    )
    will_renew: bool
    checked_at: datetime


class ReceiptSubmission(ApiModel):
    store: Store
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class AppStoreNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str


class PlayStoreNotification(ApiModel):
    message: PubSubMessage
