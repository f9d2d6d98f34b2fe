"""Values that identify a user, and the encodings in which a program could store them."""

import base64
import hashlib
from collections.abc import Iterable
from contextlib import suppress
from enum import StrEnum
from ipaddress import ip_address
from uuid import UUID

# A shorter value has a base64 form that occurs by chance in keys and certificates.
MIN_BASE64_BYTES = 8


class Marker(StrEnum):
    """The values are the row names of "Identifying values" in docs/privacy.md."""

    CLIENT_ADDRESS = "Client address"
    DEVICE_ID = "deviceId"
    USERNAME = "VPN username"
    HOSTNAME = "Visited hostname"
    PURCHASE_TOKEN = "Purchase token"
    DESTINATION = "Alias destination"
    CORRESPONDENT = "Correspondent"
    SUBJECT = "Mail subject"


def build_patterns(values: Iterable[str]) -> set[bytes]:
    """Return the byte strings that reveal one of `values`."""
    patterns: set[bytes] = set()
    for value in values:
        patterns |= {value.upper().encode(), value.encode("utf-16-le")}
        for form in (value.encode(), *parse_binary_forms(value)):
            # An unkeyed hash hides nothing from someone who can guess the value.
            digest = hashlib.sha256(form).digest()
            patterns |= {form, form.hex().encode(), digest, digest.hex().encode()}
            if len(form) >= MIN_BASE64_BYTES:
                patterns |= encode_base64_fragments(form)
    return patterns


def parse_binary_forms(value: str) -> list[bytes]:
    """Return the bytes that `value` denotes as an IP address, a UUID or hexadecimal text."""
    with suppress(ValueError):
        return [ip_address(value).packed]
    with suppress(ValueError):
        return [UUID(value).bytes]
    with suppress(ValueError):
        return [bytes.fromhex(value)]
    return []


def encode_base64_fragments(data: bytes) -> set[bytes]:
    """Return the base64 text that `data` produces at each alignment within a longer input."""
    groups = [data[offset : offset + (len(data) - offset) // 3 * 3] for offset in range(3)]
    encoders = (base64.b64encode, base64.urlsafe_b64encode)
    return {encode(group) for group in groups for encode in encoders}


def contains_pattern(content: bytes, patterns: Iterable[bytes]) -> bool:
    return any(pattern in content for pattern in patterns)
