"""Device-bound tokens. A token holds no time, so it does not reveal when a device registered."""

from contextlib import suppress
from uuid import UUID

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def create_token(device_id: UUID, secrets: list[SecretStr]) -> str:
    return jwt.encode({"sub": str(device_id)}, secrets[0].get_secret_value(), ALGORITHM)


def find_signing_secret(token: str, device_id: UUID, secrets: list[SecretStr]) -> SecretStr | None:
    """Return the secret that signed `token` for `device_id`, or None if the token is invalid."""
    for secret in secrets:
        with suppress(jwt.InvalidTokenError):
            jwt.decode(
                token,
                secret.get_secret_value(),
                [ALGORITHM],
                options={"require": ["sub"]},
                subject=str(device_id),
            )
            return secret
    return None
