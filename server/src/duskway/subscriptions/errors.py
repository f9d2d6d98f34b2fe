"""Failures of store verification. No message contains a receipt or a reference."""

from duskway.errors import RETRY_AFTER_OUTAGE_SECONDS, ApiError


class InvalidReceiptError(ApiError):
    """The receipt is forged, unknown to the store, or belongs to another app or product."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_receipt", message)


class PurchasePendingError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_pending", "The store has not received the payment yet.")


class InvalidNotificationError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "invalid_notification", message)


class StoreUnavailableError(ApiError):
    """The store gave no usable answer, so the subscription's state is unknown."""

    def __init__(self, message: str) -> None:
        super().__init__(
            503, "store_unavailable", message, {"Retry-After": str(RETRY_AFTER_OUTAGE_SECONDS)}
        )
