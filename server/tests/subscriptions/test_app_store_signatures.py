import jwt
import pytest
from cryptography.hazmat.primitives.hashes import SHA256

from duskway.subscriptions.app_store_signatures import (
    SignatureError,
    load_apple_root_certificate,
    verify_signed_payload,
)
from tests.subscriptions.helpers import add_to_now
from tests.support.app_store_mock import (
    INTERMEDIATE_OID,
    LEAF_OID,
    Authority,
    SigningChain,
    to_milliseconds,
)

ROOT = Authority("Root")
CHAIN = SigningChain(ROOT)
EXPIRED_LEAF = Authority("Leaf", CHAIN.intermediate, is_ca=False, oid=LEAF_OID, valid_days=365)
FOREIGN_CHAIN = SigningChain()

INVALID_CHAINS = {
    "own root with the pinned root's name": FOREIGN_CHAIN,
    "foreign intermediate beside the pinned root": SigningChain(ROOT, FOREIGN_CHAIN.intermediate),
    "foreign leaf": SigningChain(ROOT, CHAIN.intermediate, FOREIGN_CHAIN.leaf),
    "intermediate without its extension": SigningChain(ROOT, Authority("Intermediate", ROOT)),
    "intermediate that is no authority": SigningChain(
        ROOT, Authority("Intermediate", ROOT, is_ca=False, oid=INTERMEDIATE_OID)
    ),
    "leaf without its extension": SigningChain(
        ROOT, CHAIN.intermediate, Authority("Leaf", CHAIN.intermediate, is_ca=False)
    ),
    "leaf expired before signing": SigningChain(ROOT, CHAIN.intermediate, EXPIRED_LEAF),
}


def test_valid_payload_returns_claims():
    claims = verify_signed_payload(CHAIN.sign({"bundleId": "app"}), ROOT.certificate)

    assert claims["bundleId"] == "app"


def test_payload_signed_before_leaf_expired_is_accepted():
    signed_date = to_milliseconds(add_to_now(days=-500))
    token = SigningChain(ROOT, CHAIN.intermediate, EXPIRED_LEAF).sign({"signedDate": signed_date})

    assert verify_signed_payload(token, ROOT.certificate) == {"signedDate": signed_date}


@pytest.mark.parametrize("name", INVALID_CHAINS)
def test_invalid_chain_is_refused(name):
    with pytest.raises(SignatureError):
        verify_signed_payload(INVALID_CHAINS[name].sign({}), ROOT.certificate)


def test_altered_claims_are_refused():
    header, _, signature = CHAIN.sign({"productId": "a"}).split(".")
    altered_claims = CHAIN.sign({"productId": "b"}).split(".")[1]

    with pytest.raises(SignatureError):
        verify_signed_payload(f"{header}.{altered_claims}.{signature}", ROOT.certificate)


def test_unsigned_payload_is_refused():
    token = jwt.encode({}, None, "none", {"x5c": CHAIN.encode_certificates()})

    with pytest.raises(SignatureError):
        verify_signed_payload(token, ROOT.certificate)


@pytest.mark.parametrize(
    "x5c",
    [None, [], CHAIN.encode_certificates()[:2], ["AAAA"] * 3, ["é"] * 3, [1, 2, 3]],
    ids=["missing", "empty", "short", "not DER", "not base64", "not text"],
)
def test_malformed_certificate_list_is_refused(x5c):
    token = CHAIN.sign_with_certificates({}, x5c)

    with pytest.raises(SignatureError):
        verify_signed_payload(token, ROOT.certificate)


@pytest.mark.parametrize("token", ["", "receipt", "a.b.c", "\ud800"], ids=ascii)
def test_text_that_is_no_jws_is_refused(token):
    with pytest.raises(SignatureError):
        verify_signed_payload(token, ROOT.certificate)


def test_pinned_root_is_apple_root_ca_g3():
    assert load_apple_root_certificate().fingerprint(SHA256()).hex() == (
        "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    )
