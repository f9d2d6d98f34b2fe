import httpx
import pytest

from tests.subscriptions.helpers import (
    add_to_now,
    get_error,
    get_expiry,
    is_active,
    notify_play_store,
    submit_token,
)


@pytest.fixture
def purchase_subscription(play_store, device_client):
    async def purchase_subscription(**state):
        return await submit_token(device_client, play_store.add_purchase(**state))

    return purchase_subscription


@pytest.fixture
async def token(play_store, device_client):
    """An active purchase that `device_client` has submitted."""
    token = play_store.add_purchase()
    assert (await submit_token(device_client, token)).json()["active"]
    return token


async def test_purchase_returns_active_entitlement(purchase_subscription):
    expires_at = add_to_now(days=365)

    entitlement = (
        await purchase_subscription(product_id="duskway.plus.yearly", expires_at=expires_at)
    ).json()

    assert (entitlement["active"], entitlement["willRenew"]) == (True, True)
    assert entitlement["productId"] == "duskway.plus.yearly"
    assert get_expiry(entitlement) == expires_at


@pytest.mark.parametrize(
    ("state", "hours_until_expiry", "expected"),
    [
        ("IN_GRACE_PERIOD", 1, True),
        ("CANCELED", 1, True),
        ("CANCELED", -1, False),
        ("PAUSED", -1, False),
        ("ON_HOLD", -1, False),
        ("EXPIRED", -1, False),
        ("EXPIRED", 1, False),
    ],
)
async def test_state_decides_entitlement(
    purchase_subscription, state, hours_until_expiry, expected
):
    response = await purchase_subscription(
        state=state, expires_at=add_to_now(hours=hours_until_expiry)
    )

    assert response.json()["active"] is expected


async def test_cancelled_subscription_does_not_renew(purchase_subscription):
    assert (await purchase_subscription(state="CANCELED", will_renew=False)).json()[
        "willRenew"
    ] is False


async def test_deferred_plan_change_reports_current_plan(purchase_subscription):
    current = {"productId": "duskway.plus.yearly", "expiryTime": add_to_now(days=9).isoformat()}
    future = {"productId": "duskway.plus.monthly", "autoRenewingPlan": {"autoRenewEnabled": True}}

    entitlement = (await purchase_subscription(lineItems=[future, current])).json()

    assert (entitlement["productId"], entitlement["willRenew"]) == ("duskway.plus.yearly", True)


async def test_pending_purchase_returns_409(purchase_subscription):
    assert get_error(await purchase_subscription(state="PENDING")) == (409, "purchase_pending")


@pytest.mark.parametrize(
    "state", [{"state": "PENDING_PURCHASE_CANCELED"}, {"product_id": "duskway.other"}], ids=str
)
async def test_unpaid_or_other_purchase_returns_422(purchase_subscription, state):
    assert get_error(await purchase_subscription(**state)) == (422, "invalid_receipt")


async def test_token_unknown_to_store_returns_422(device_client):
    assert get_error(await submit_token(device_client, "forged")) == (422, "invalid_receipt")


@pytest.mark.parametrize("text", ["..", "a/b", "a?b", "a b", "é", "a\0", "a" * 2001], ids=len)
async def test_malformed_token_never_reaches_store(device_client, store_server, text):
    response = await submit_token(device_client, text)

    assert get_error(response) == (422, "invalid_receipt")
    assert store_server.log == []


async def test_discarded_token_that_was_never_stored_returns_422(play_store, device_client):
    play_store.purchases["discarded"] = None

    assert get_error(await submit_token(device_client, "discarded")) == (422, "invalid_receipt")


@pytest.mark.parametrize("status", [401, 403, 429, 500])
async def test_store_error_returns_503(play_store, purchase_subscription, status):
    play_store.outage_status = status

    assert get_error(await purchase_subscription()) == (503, "store_unavailable")


async def test_unknown_state_returns_503(purchase_subscription):
    assert get_error(await purchase_subscription(state="UNSPECIFIED")) == (503, "store_unavailable")


async def test_access_token_is_reused(play_store, purchase_subscription):
    await purchase_subscription()
    await purchase_subscription()

    assert len(play_store.access_tokens) == 1


async def test_revoked_access_token_is_replaced(play_store, purchase_subscription, token):
    play_store.access_tokens.clear()

    assert [(await purchase_subscription()).status_code for _ in range(2)] == [503, 200]


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
async def test_refund_notification_ends_entitlement(play_store, client, device_client, token, kind):
    play_store.set_purchase(token, "EXPIRED")

    await notify_play_store(client, play_store, token, kind=kind)

    assert not await is_active(device_client)


async def test_recovery_notification_restores_entitlement(play_store, client, device_client):
    token = play_store.add_purchase(state="ON_HOLD")
    await submit_token(device_client, token)
    play_store.set_purchase(token, "ACTIVE")

    await notify_play_store(client, play_store, token)

    assert await is_active(device_client)


@pytest.mark.parametrize(
    "claims",
    [
        {"key_name": "foreign"},
        {"iss": "https://accounts.example.com"},
        {"aud": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=str,
)
async def test_notification_with_invalid_bearer_returns_401(play_store, client, token, claims):
    bearer = play_store.create_push_token(**claims)

    response = await notify_play_store(client, play_store, token, bearer=bearer)

    assert get_error(response) == (401, "invalid_notification")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer text"}], ids=str)
async def test_notification_without_jwt_returns_401(play_store, client, token, headers):
    request = play_store.build_notification(token) | {"headers": headers}

    assert (await client.post("/webhooks/play-store", **request)).status_code == 401


async def test_html_in_place_of_signing_keys_returns_503(play_store, store_server, client):
    path = httpx.URL(play_store.environment["PLAY_STORE_JWKS_URL"]).path
    store_server.expect_oneshot_request(path).respond_with_data("<html>")

    response = await notify_play_store(client, play_store, play_store.add_purchase())

    assert get_error(response) == (503, "store_unavailable")


async def test_notification_for_other_app_changes_nothing(play_store, client, device_client, token):
    play_store.set_purchase(token, "EXPIRED")

    await notify_play_store(client, play_store, token, packageName="com.example.other")

    assert await is_active(device_client)


async def test_console_test_notification_returns_204(play_store, client):
    response = await notify_play_store(client, play_store, None, kind="testNotification")

    assert response.status_code == 204


async def test_notification_for_pending_purchase_returns_204(play_store, client):
    response = await notify_play_store(client, play_store, play_store.add_purchase(state="PENDING"))

    assert response.status_code == 204
