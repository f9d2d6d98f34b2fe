"""Device-bound tokens. A token holds no time, so it does not reveal when a device registered."""

from contextlib import suppress
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


@cache
def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def create_token(device_id: UUID, secrets: list[SecretStr]) -> str:
    return jwt.encode({"sub": str(device_id)}, load_key(secrets[0]), ALGORITHM)


def find_signing_secret(token: str, device_id: UUID, secrets: list[SecretStr]) -> SecretStr | None:
    """Return the secret that signed `token` for `device_id`, or None if the token is invalid."""
    for secret in secrets:
        with suppress(jwt.InvalidTokenError):
            jwt.decode(
                token,
                load_key(secret),
                [ALGORITHM],
                options={"require": ["sub"]},
                subject=str(device_id),
            )
            return secret
    return None
