"""App Store verification: signed transactions, the Server API and Server Notifications V2."""

from datetime import UTC, datetime, timedelta
from enum import IntEnum
from typing import Literal

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime, Field, ValidationError

from duskway.schemas import ApiModel
from duskway.subscriptions.app_store_signatures import SignatureError, verify_signed_payload
from duskway.subscriptions.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    StoreUnavailableError,
)
from duskway.subscriptions.settings import AppStoreSettings
from duskway.subscriptions.store_requests import parse_response, send_request
from duskway.subscriptions.verifier import PRODUCT_IDS, SubscriptionStatus

API_TOKEN_LIFETIME = timedelta(minutes=5)


class StatusCode(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class Transaction(ApiModel):
    # App Review buys in the sandbox with the production app. Xcode's local testing is refused.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str = Field(pattern=r"^[0-9]+$")
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class RenewalInfo(ApiModel):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(ApiModel):
    original_transaction_id: str
    status: StatusCode
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction]


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup]


class NotificationData(ApiModel):
    bundle_id: str
    signed_transaction_info: str | None = None


class Notification(ApiModel):
    # Absent from notification types that concern no single purchase.
    data: NotificationData | None = None


class AppStoreVerifier:
    """References have the form `<environment>:<originalTransactionId>`."""

    def __init__(self, settings: AppStoreSettings, root_certificate: x509.Certificate) -> None:
        self._settings = settings
        self._root_certificate = root_certificate
        self._private_key = jwt.Key.load(settings.key_path.read_bytes(), "ES256")

    def verify_receipt(self, receipt: str) -> str:
        transaction = self._verify_transaction(receipt)
        return f"{transaction.environment}:{transaction.original_transaction_id}"

    async def verify_notification(self, payload: str, bearer_token: str | None) -> str | None:
        try:
            claims = verify_signed_payload(payload, self._root_certificate)
            data = Notification.model_validate(claims).data
        except (SignatureError, ValidationError) as error:
            raise InvalidNotificationError("signedPayload is not from the App Store.") from error
        if data and data.bundle_id != self._settings.bundle_id:
            raise InvalidNotificationError("signedPayload belongs to another app.")
        if data is None or data.signed_transaction_info is None:
            return None
        try:
            return self.verify_receipt(data.signed_transaction_info)
        except InvalidReceiptError:
            # The notification is authentic, but concerns a product that grants nothing here.
            return None

    async def fetch_status(self, reference: str) -> SubscriptionStatus:
        latest = await self._fetch_last_transaction(reference)
        try:
            transaction = self._verify_transaction(latest.signed_transaction_info)
            renewal = RenewalInfo.model_validate(
                verify_signed_payload(latest.signed_renewal_info, self._root_certificate)
            )
        except (InvalidReceiptError, SignatureError, ValidationError) as error:
            raise StoreUnavailableError("The App Store's response failed verification.") from error
        is_in_grace_period = latest.status is StatusCode.BILLING_GRACE_PERIOD
        grace_end = renewal.grace_period_expires_date if is_in_grace_period else None
        return SubscriptionStatus(
            product_id=transaction.product_id,
            expires_at=transaction.revocation_date or grace_end or transaction.expires_date,
            is_active=(latest.status is StatusCode.ACTIVE or is_in_grace_period)
            and transaction.revocation_date is None,
            will_renew=renewal.auto_renew_status,
        )

    def _verify_transaction(self, signed_transaction: str) -> Transaction:
        try:
            claims = verify_signed_payload(signed_transaction, self._root_certificate)
        except SignatureError as error:
            raise InvalidReceiptError("receipt is not signed by the App Store.") from error
        if claims.get("bundleId") != self._settings.bundle_id:
            raise InvalidReceiptError("receipt belongs to another app.")
        try:
            transaction = Transaction.model_validate(claims)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not an App Store subscription.") from error
        if transaction.product_id not in PRODUCT_IDS:
            raise InvalidReceiptError("receipt belongs to another product.")
        return transaction

    async def _fetch_last_transaction(self, reference: str) -> LastTransaction:
        environment, _, transaction_id = reference.partition(":")
        is_sandbox = environment == "Sandbox"
        base_url = self._settings.sandbox_api_url if is_sandbox else self._settings.api_url
        response = await send_request(
            httpx.Request(
                "GET",
                f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_api_token()}"},
            )
        )
        # Apple signed this transaction id, so "not found" is a delay and never a refusal.
        for group in parse_response(response, StatusResponse).data:
            for transaction in group.last_transactions:
                if transaction.original_transaction_id == transaction_id:
                    return transaction
        raise StoreUnavailableError("The App Store's response does not list the subscription.")

    def _create_api_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.bundle_id,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._settings.key_id})
