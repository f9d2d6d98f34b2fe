"""Verification of the JWS payloads that the App Store signs."""

import base64
from datetime import UTC, datetime
from importlib.resources import files
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, Field

# The same root also certifies other Apple services, whose keys developers can hold. These
# extensions mark the certificates that sign App Store data.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignatureError(ValueError):
    pass


class SignatureHeader(BaseModel):
    # Leaf, intermediate and root. The sender chooses this root, so it is never read.
    x5c: tuple[str, str, str]


class SignedPayload(BaseModel):
    signed_date: AwareDatetime = Field(
        alias="signedDate", default_factory=lambda: datetime.now(UTC)
    )


def load_apple_root_certificate() -> x509.Certificate:
    return x509.load_pem_x509_certificate(
        files(__package__).joinpath("apple-root-ca-g3.crt").read_bytes()
    )


def verify_signed_payload(token: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the claims of `token`, or raise SignatureError unless it chains to `root`."""
    try:
        unverified = jwt.decode_complete(token, options={"verify_signature": False})
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(encoded, validate=True))
            for encoded in SignatureHeader.model_validate(unverified["header"]).x5c[:2]
        )
        # A receipt outlives its signing certificate, so validity is checked at the signing time.
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        verify_chain(leaf, intermediate, root, signed_at)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise SignatureError("leaf certificate has no elliptic curve key")
        return jwt.decode(token, jwt.Key.load(public_key, "ES256"))
    except (
        jwt.PyJWTError,
        InvalidSignature,
        UnsupportedAlgorithm,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        TypeError,
        ValueError,
    ) as error:
        raise SignatureError("payload is not signed by the App Store") from error


def verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    signed_at: datetime,
) -> None:
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise SignatureError("intermediate certificate is not a certificate authority")
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise SignatureError("signedDate is outside a certificate's validity period")
