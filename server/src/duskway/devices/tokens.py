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


def is_token_valid(token: str, device_id: UUID, secrets: list[SecretStr]) -> bool:
    """Tell whether one of `secrets` signed `token` for `device_id`."""
    for secret in secrets:
        with suppress(jwt.InvalidTokenError):
            jwt.decode(
                token,
                load_key(secret),
                [ALGORITHM],
                options={"require": ["sub"]},
                subject=str(device_id),
            )
            return True
    return False
