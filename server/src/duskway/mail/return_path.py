"""The envelope sender of mail to a destination.

A destination's bounce quotes its address, so it must come back to us and not to the author.
"""

import hmac

from duskway.aliases.keyring import Keyring

RETURN_PATH_PREFIX = "b-"


def build_return_path(keyring: Keyring, alias_name: str, alias_domain: str) -> str:
    signature = keyring.build_token("return-path", alias_name)
    return f"{RETURN_PATH_PREFIX}{alias_name}-{signature}@{alias_domain}"


def verify_return_path(keyring: Keyring, local_part: str, alias_domain: str) -> bool:
    alias_name = local_part.removeprefix(RETURN_PATH_PREFIX).rpartition("-")[0]
    expected = build_return_path(keyring, alias_name, alias_domain)
    return hmac.compare_digest(f"{local_part}@{alias_domain}", expected)
