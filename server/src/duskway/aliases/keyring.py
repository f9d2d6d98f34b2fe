"""Encryption at rest and keyed hashes for alias data."""

import base64
import hmac
import os
from collections.abc import Sequence
from contextlib import suppress

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from pydantic import SecretStr

NONCE_SIZE = 12
TOKEN_SIZE = 15


class DecryptionError(Exception):
    def __init__(self) -> None:
        super().__init__("No key in ENCRYPTION_KEYS decrypts a stored value")


class Keyring:
    """Encrypts with the first of `encryption_keys` and decrypts with any of them.

    Fernet is not used because its ciphertext shows the time of encryption, which for a reverse
    alias is the time of a message.
    """

    def __init__(self, encryption_keys: Sequence[SecretStr], hash_secret: SecretStr) -> None:
        self._ciphers = [AESGCM(derive_key(key, "alias-encryption")) for key in encryption_keys]
        self._hash_key = derive_key(hash_secret, "alias-hash")

    def encrypt_text(self, text: str) -> bytes:
        nonce = os.urandom(NONCE_SIZE)
        return nonce + self._ciphers[0].encrypt(nonce, text.encode(), None)

    def decrypt_text(self, data: bytes) -> str:
        for cipher in self._ciphers:
            with suppress(InvalidTag):
                return cipher.decrypt(data[:NONCE_SIZE], data[NONCE_SIZE:], None).decode()
        raise DecryptionError

    def build_token(self, purpose: str, *values: str) -> str:
        """Return a keyed hash of `values` as 24 characters that are valid in a local part."""
        message = "\0".join((purpose, *values)).encode(errors="surrogateescape")
        digest = hmac.digest(self._hash_key, message, "sha256")
        return base64.b32encode(digest[:TOKEN_SIZE]).decode().lower()


def derive_key(secret: SecretStr, purpose: str) -> bytes:
    return hmac.digest(secret.get_secret_value().encode(), purpose.encode(), "sha256")
