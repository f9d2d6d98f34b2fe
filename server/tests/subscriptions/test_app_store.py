import pytest

from tests.subscriptions.helpers import (
    add_to_now,
    fetch_entitlement,
    get_error,
    get_expiry,
    is_active,
    submit_transaction,
)
from tests.support.app_store_mock import (
    BILLING_GRACE_PERIOD,
    BILLING_RETRY,
    EXPIRED,
    REVOKED,
    SigningChain,
    to_milliseconds,
)

WEBHOOK = "/webhooks/app-store"


@pytest.fixture
def purchase_subscription(app_store, device_client):
    async def purchase_subscription(**state):
        receipt = app_store.sign_receipt(app_store.add_subscription(**state))
        return await submit_transaction(device_client, receipt)

    return purchase_subscription


@pytest.fixture
async def transaction_id(app_store, device_client):
    """An active subscription that `device_client` has submitted."""
    transaction_id = app_store.add_subscription()
    await submit_transaction(device_client, app_store.sign_receipt(transaction_id))
    assert await is_active(device_client)
    return transaction_id


async def test_purchase_returns_active_entitlement(purchase_subscription):
    expires_at = add_to_now(days=365)

    entitlement = (
        await purchase_subscription(productId="duskway.plus.yearly", expires_at=expires_at)
    ).json()

    assert (entitlement["active"], entitlement["willRenew"]) == (True, True)
    assert entitlement["productId"] == "duskway.plus.yearly"
    assert get_expiry(entitlement) == expires_at


async def test_sandbox_purchase_of_app_review_is_active(purchase_subscription):
    assert (await purchase_subscription(environment="Sandbox")).json()["active"]


async def test_cancelled_subscription_is_active_without_renewal(purchase_subscription):
    entitlement = (await purchase_subscription(renewal={"autoRenewStatus": 0})).json()

    assert (entitlement["active"], entitlement["willRenew"]) == (True, False)


async def test_billing_grace_period_extends_expiry(purchase_subscription):
    grace_end = add_to_now(days=6)

    response = await purchase_subscription(
        status=BILLING_GRACE_PERIOD,
        expires_at=add_to_now(days=-10),
        renewal={"gracePeriodExpiresDate": to_milliseconds(grace_end)},
    )

    assert response.json()["active"]
    assert get_expiry(response.json()) == grace_end


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY, REVOKED])
async def test_confirmed_lapse_grants_nothing(purchase_subscription, status):
    response = await purchase_subscription(status=status, expires_at=add_to_now(minutes=-1))

    assert response.json()["active"] is False


async def test_receipt_saved_before_refund_grants_nothing(app_store, device_client):
    transaction_id = app_store.add_subscription()
    receipt = app_store.sign_receipt(transaction_id)
    app_store.set_subscription(transaction_id, REVOKED)

    assert (await submit_transaction(device_client, receipt)).json()["active"] is False


async def test_old_receipt_of_renewed_subscription_is_active(app_store, device_client):
    transaction_id = app_store.add_subscription(expires_at=add_to_now(days=-90))
    receipt = app_store.sign_receipt(transaction_id)
    app_store.set_subscription(transaction_id)

    assert (await submit_transaction(device_client, receipt)).json()["active"]


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"productId": "duskway.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
async def test_signed_receipt_for_something_else_returns_422(purchase_subscription, claims):
    assert get_error(await purchase_subscription(**claims)) == (422, "invalid_receipt")


async def test_forged_receipt_returns_422(app_store, device_client):
    receipt = app_store.sign_receipt(app_store.add_subscription(), SigningChain())

    assert get_error(await submit_transaction(device_client, receipt)) == (422, "invalid_receipt")


@pytest.mark.parametrize("status", [200, 401, 404, 429, 500])
async def test_unusable_store_response_returns_503(app_store, purchase_subscription, status):
    app_store.outage_status = status

    assert get_error(await purchase_subscription()) == (503, "store_unavailable")


async def test_store_response_with_foreign_signature_returns_503(app_store, device_client):
    receipt = app_store.sign_receipt(app_store.add_subscription())
    app_store.chain = SigningChain()

    assert get_error(await submit_transaction(device_client, receipt)) == (503, "store_unavailable")


async def test_refund_notification_ends_entitlement(app_store, device_client, transaction_id):
    revoked_at = add_to_now()
    app_store.set_subscription(transaction_id, REVOKED, revocationDate=to_milliseconds(revoked_at))

    await device_client.post(WEBHOOK, **app_store.build_notification(transaction_id, "REFUND"))

    entitlement = await fetch_entitlement(device_client)
    assert (entitlement["active"], get_expiry(entitlement)) == (False, revoked_at)


async def test_late_renewal_notification_does_not_undo_refund(
    app_store, client, device_client, transaction_id
):
    renewal = app_store.build_notification(transaction_id, "DID_RENEW")
    app_store.set_subscription(transaction_id, REVOKED)
    refund = app_store.build_notification(transaction_id, "REFUND")

    responses = [await client.post(WEBHOOK, **request) for request in (refund, refund, renewal)]

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert not await is_active(device_client)


@pytest.mark.parametrize(
    "options", [{"chain": SigningChain()}, {"bundleId": "com.example.other"}], ids=["forged", "app"]
)
async def test_foreign_notification_returns_401(app_store, client, transaction_id, options):
    response = await client.post(WEBHOOK, **app_store.build_notification(transaction_id, **options))

    assert get_error(response) == (401, "invalid_notification")


async def test_notification_without_transaction_returns_204(app_store, client, transaction_id):
    request = app_store.build_notification(transaction_id, "TEST", signedTransactionInfo=None)

    assert (await client.post(WEBHOOK, **request)).status_code == 204


async def test_notification_for_other_product_returns_204(app_store, client):
    request = app_store.build_notification(app_store.add_subscription(productId="duskway.other"))

    assert (await client.post(WEBHOOK, **request)).status_code == 204


async def test_notification_during_store_outage_returns_503(app_store, client, transaction_id):
    app_store.outage_status = 500

    response = await client.post(WEBHOOK, **app_store.build_notification(transaction_id))

    assert get_error(response) == (503, "store_unavailable")
