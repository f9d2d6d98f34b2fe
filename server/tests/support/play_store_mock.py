"""A local Google: the OAuth token endpoint, the signing keys and purchases.subscriptionsv2.get."""

import base64
import json
import re
import secrets
from datetime import UTC, datetime, timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from tests.support.store_mocks import create_json_response, encode_private_key

PACKAGE_NAME = "app.duskway.vpn"
API_EMAIL = "play-api@duskway.iam.gserviceaccount.example"
PUSH_EMAIL = "play-push@duskway.iam.gserviceaccount.example"
PUSH_AUDIENCE = "https://api.example.com/webhooks/play-store"
SIGNING_KEY_ID = "google-key"


@cache
def get_rsa_key(name):
    """Return the same key for the same `name`, because generating one is slow."""
    return rsa.generate_private_key(65537, 2048)


def create_error_response(status):
    return create_json_response({"error": {"code": status}}, status)


class PlayStoreMock:
    """Serves on a pytest_httpserver `server`. `environment` configures the API to use it."""

    def __init__(self, server, directory):
        self.outage_status = None
        self.access_tokens = []
        # Maps a token to its SubscriptionPurchaseV2, or to None once Google has discarded it.
        self.purchases = {}
        self._token_uri = server.url_for("/token")
        key_path = directory / "play-store.json"
        account = {
            "type": "service_account",
            "client_email": API_EMAIL,
            "private_key_id": "account-key",
            "private_key": encode_private_key(get_rsa_key("account")),
            "token_uri": self._token_uri,
        }
        key_path.write_text(json.dumps(account))
        self.environment = {
            "PLAY_STORE_KEY_PATH": str(key_path),
            "PLAY_STORE_PUSH_EMAIL": PUSH_EMAIL,
            "PLAY_STORE_PUSH_AUDIENCE": PUSH_AUDIENCE,
            "PLAY_STORE_API_URL": server.url_for("/play"),
            "PLAY_STORE_JWKS_URL": server.url_for("/certs"),
        }
        public_key = RSAAlgorithm.to_jwk(get_rsa_key("google").public_key(), as_dict=True)
        server.expect_request("/certs", "GET").respond_with_json(
            {"keys": [public_key | {"kid": SIGNING_KEY_ID, "alg": "RS256", "use": "sig"}]}
        )
        server.expect_request("/token", "POST").respond_with_handler(self._answer_token_request)
        prefix = f"/play/androidpublisher/v3/applications/{PACKAGE_NAME}"
        server.expect_request(
            re.compile(f"{prefix}/purchases/subscriptionsv2/tokens/[^/]+$"), "GET"
        ).respond_with_handler(self._answer_purchase_request)

    def add_purchase(self, **state):
        token = f"{secrets.token_hex(12)}.AO-J1O{secrets.token_urlsafe(60)}"
        self.set_purchase(token, **state)
        return token

    def set_purchase(
        self,
        token,
        state="ACTIVE",
        expires_at=None,
        product_id="duskway.plus.monthly",
        will_renew=True,
        **fields,
    ):
        """Replace the state. `fields` override fields of the SubscriptionPurchaseV2."""
        expires_at = expires_at or datetime.now(UTC) + timedelta(days=30)
        line_item = {
            "productId": product_id,
            "expiryTime": expires_at.isoformat().replace("+00:00", "Z"),
            "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
        }
        self.purchases[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [line_item],
            **fields,
        }

    def build_notification(self, token, kind="subscriptionNotification", bearer=None, **fields):
        """Return the keyword arguments of the POST request that Pub/Sub would send."""
        notification = {
            "version": "1.0",
            "packageName": PACKAGE_NAME,
            "eventTimeMillis": "1503349566168",
            kind: {"purchaseToken": token} if token else {"version": "1.0"},
            **fields,
        }
        data = base64.b64encode(json.dumps(notification).encode()).decode()
        return {
            "headers": {"Authorization": f"Bearer {bearer or self.create_push_token()}"},
            "json": {
                "message": {"data": data, "messageId": "136969346945"},
                "subscription": "projects/duskway/subscriptions/play",
            },
        }

    def create_push_token(self, key_name="google", **claims):
        now = datetime.now(UTC)
        defaults = {
            "iss": "https://accounts.google.com",
            "aud": PUSH_AUDIENCE,
            "email": PUSH_EMAIL,
            "email_verified": True,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        key = jwt.Key.load(get_rsa_key(key_name), "RS256")
        return jwt.encode(defaults | claims, key, headers={"kid": SIGNING_KEY_ID})

    def _answer_token_request(self, request):
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(get_rsa_key("account").public_key(), "RS256"),
            audience=self._token_uri,
            issuer=API_EMAIL,
            options={"require": ["iat", "exp"]},
        )
        if (
            request.form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer"
            or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
        ):
            return create_json_response({"error": "invalid_grant"}, 400)
        token = secrets.token_urlsafe()
        self.access_tokens.append(token)
        return create_json_response(
            {"access_token": token, "expires_in": 3599, "token_type": "Bearer"}
        )

    def _answer_purchase_request(self, request):
        if self.outage_status or request.authorization.token not in self.access_tokens:
            return create_error_response(self.outage_status or 401)
        token = request.path.rpartition("/")[2]
        if token not in self.purchases:
            return create_error_response(400)
        purchase = self.purchases[token]
        return create_json_response(purchase) if purchase else create_error_response(410)
