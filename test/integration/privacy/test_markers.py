import base64
import hashlib
from uuid import UUID

import pytest

from privacy.markers import build_patterns, contains_pattern

DEVICE_ID = "3f2b8c1e-7a4d-4e9b-b6c5-0d1e2f3a4b5c"
ADDRESS = "198.51.100.177"
ENCODED_VALUES = {
    "text": DEVICE_ID.encode(),
    "upper case": DEVICE_ID.upper().encode(),
    "UTF-16": DEVICE_ID.encode("utf-16"),
    "bytea": b"\\x" + DEVICE_ID.encode().hex().encode(),
    "binary UUID": UUID(DEVICE_ID).bytes,
    "UUID without hyphens": UUID(DEVICE_ID).hex.encode(),
    "base64 at offset 0": base64.b64encode(f"{DEVICE_ID}]".encode()),
    "base64 at offset 1": base64.b64encode(f"[{DEVICE_ID}]".encode()),
    "base64 at offset 2": base64.b64encode(f"[[{DEVICE_ID}]]".encode()),
    "packed address": bytes([198, 51, 100, 177]),
    "hashed address": hashlib.sha256(ADDRESS.encode()).hexdigest().encode(),
}


@pytest.mark.parametrize("encoding", ENCODED_VALUES)
def test_encoded_value_is_found(encoding):
    content = b"before" + ENCODED_VALUES[encoding] + b"after"

    assert contains_pattern(content, build_patterns([DEVICE_ID, ADDRESS]))


def test_other_address_is_not_found():
    assert not contains_pattern(b"198.51.100.178", build_patterns([ADDRESS]))
