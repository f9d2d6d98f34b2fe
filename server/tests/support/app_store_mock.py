"""A local App Store: a generated certificate chain and the Server API's status endpoint."""

import base64
import re
import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from werkzeug import Response

from tests.support.store_mocks import create_json_response, encode_private_key

BUNDLE_ID = "app.duskway.vpn"
ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"
KEY_ID = "2X9R4HXF34"
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
ACTIVE, EXPIRED, BILLING_RETRY, BILLING_GRACE_PERIOD, REVOKED = range(1, 6)


def to_milliseconds(moment):
    return int(moment.timestamp() * 1000)


class Authority:
    """A key and its certificate, valid from two years ago. Without `issuer` it is self-signed."""

    def __init__(self, name, issuer=None, *, is_ca=True, oid=None, valid_days=3650):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
        issuer = issuer or self
        valid_from = datetime.now(UTC) - timedelta(days=730)
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=valid_from.replace(tzinfo=None),
            not_valid_after=valid_from.replace(tzinfo=None) + timedelta(days=valid_days),
        ).add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256())


class SigningChain:
    def __init__(self, root=None, intermediate=None, leaf=None):
        self.root = root or Authority("Root")
        self.intermediate = intermediate or Authority(
            "Intermediate", self.root, oid=INTERMEDIATE_OID
        )
        self.leaf = leaf or Authority("Leaf", self.intermediate, is_ca=False, oid=LEAF_OID)

    def encode_certificates(self):
        return [
            base64.b64encode(member.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for member in (self.leaf, self.intermediate, self.root)
        ]

    def sign(self, claims):
        claims = {"signedDate": to_milliseconds(datetime.now(UTC)), **claims}
        return self.sign_with_certificates(claims, self.encode_certificates())

    def sign_with_certificates(self, claims, x5c):
        return jwt.encode(claims, jwt.Key.load(self.leaf.key, "ES256"), headers={"x5c": x5c})


class AppStoreMock:
    """Serves on a pytest_httpserver `server`. `environment` configures the API to use it."""

    def __init__(self, server, directory):
        self.chain = SigningChain()
        self.outage_status = None
        self._subscriptions = {}
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        key_path = directory / "app-store.p8"
        key_path.write_text(encode_private_key(self._api_key))
        self.environment = {
            "APP_STORE_ISSUER_ID": ISSUER_ID,
            "APP_STORE_KEY_ID": KEY_ID,
            "APP_STORE_KEY_PATH": str(key_path),
            "APP_STORE_API_URL": server.url_for("/Production"),
            "APP_STORE_SANDBOX_API_URL": server.url_for("/Sandbox"),
        }
        server.expect_request(
            re.compile(r"/(Production|Sandbox)/inApps/v1/subscriptions/\d+$"), "GET"
        ).respond_with_handler(self._answer_status_request)

    def add_subscription(self, **state):
        transaction_id = str(10**15 + secrets.randbelow(10**15))
        self.set_subscription(transaction_id, **state)
        return transaction_id

    def set_subscription(
        self, transaction_id, status=ACTIVE, expires_at=None, renewal=None, **transaction
    ):
        """Replace the state. `renewal` and `transaction` override claims of the signed payloads."""
        expires_at = expires_at or datetime.now(UTC) + timedelta(days=30)
        self._subscriptions[transaction_id] = {
            "status": status,
            "renewal": {"autoRenewStatus": 1, **(renewal or {})},
            "transaction": {
                "transactionId": str(int(transaction_id) + 1),
                "originalTransactionId": transaction_id,
                "bundleId": BUNDLE_ID,
                "productId": "duskway.plus.monthly",
                "type": "Auto-Renewable Subscription",
                "environment": "Production",
                "expiresDate": to_milliseconds(expires_at),
                **transaction,
            },
        }

    def sign_receipt(self, transaction_id, chain=None):
        return (chain or self.chain).sign(self._subscriptions[transaction_id]["transaction"])

    def build_notification(self, transaction_id, kind="DID_RENEW", chain=None, **data):
        """Return the keyword arguments of the POST request that Apple would send."""
        payload = {
            "notificationType": kind,
            "notificationUUID": str(uuid4()),
            "version": "2.0",
            "data": {
                "bundleId": BUNDLE_ID,
                "environment": self._subscriptions[transaction_id]["transaction"]["environment"],
                "signedTransactionInfo": self.sign_receipt(transaction_id),
                **data,
            },
        }
        return {"json": {"signedPayload": (chain or self.chain).sign(payload)}}

    def _answer_status_request(self, request):
        if self.outage_status or not self._is_authorized(request):
            return Response(status=self.outage_status or 401)
        _, environment, *_, transaction_id = request.path.split("/")
        subscription = self._subscriptions.get(transaction_id)
        if subscription is None or subscription["transaction"]["environment"] != environment:
            error = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}
            return create_json_response(error, 404)
        last_transaction = {
            "originalTransactionId": transaction_id,
            "status": subscription["status"],
            "signedTransactionInfo": self.sign_receipt(transaction_id),
            "signedRenewalInfo": self.chain.sign(subscription["renewal"]),
        }
        group = {"subscriptionGroupIdentifier": "21000000", "lastTransactions": [last_transaction]}
        return create_json_response(
            {"environment": environment, "bundleId": BUNDLE_ID, "data": [group]}
        )

    def _is_authorized(self, request):
        try:
            token = jwt.decode_complete(
                request.authorization.token,
                jwt.Key.load(self._api_key.public_key(), "ES256"),
                audience="appstoreconnect-v1",
                issuer=ISSUER_ID,
                options={"require": ["iat", "exp", "bid"]},
            )
        except jwt.PyJWTError:
            return False
        return token["header"]["kid"] == KEY_ID and token["payload"]["bid"] == BUNDLE_ID
