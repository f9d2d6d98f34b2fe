"""Resolves the addresses of the alias domain.

Each message needs three lookups. They use asyncpg directly, because through SQLAlchemy they take
almost half of the forwarder's time.
"""

from collections.abc import Iterable
from dataclasses import dataclass

import asyncpg

from duskway.aliases.keyring import Keyring
from duskway.database import CONNECT_TIMEOUT_SECONDS
from duskway.mail.return_path import RETURN_PATH_PREFIX, verify_return_path

REVERSE_PREFIX = "r-"
MAX_REVERSE_ALIAS_COUNT = 1000
POOL_SIZE = 5
QUERY_TIMEOUT_SECONDS = 10

SELECT_ALIAS = "SELECT name, encrypted_destination, enabled FROM aliases WHERE name = $1"
LOCK_ALIAS = f"{SELECT_ALIAS} FOR NO KEY UPDATE"
SELECT_REVERSE_ALIAS = """
    SELECT name, encrypted_destination, enabled, encrypted_correspondent
    FROM reverse_aliases JOIN aliases ON name = alias_name WHERE token = $1
"""
SELECT_CORRESPONDENTS = """
    SELECT token, encrypted_correspondent FROM reverse_aliases
    WHERE alias_name = $1 AND token = ANY($2)
"""
COUNT_REVERSE_ALIASES = "SELECT count(*) FROM reverse_aliases WHERE alias_name = $1"
INSERT_REVERSE_ALIAS = """
    INSERT INTO reverse_aliases (alias_name, token, encrypted_correspondent) VALUES ($1, $2, $3)
"""


@dataclass(frozen=True, slots=True)
class AliasRoute:
    name: str
    address: str
    destination: str
    enabled: bool


@dataclass(frozen=True, slots=True)
class ReplyRoute:
    alias: AliasRoute
    correspondent: str


@dataclass(frozen=True, slots=True)
class BounceRoute:
    pass


Route = AliasRoute | ReplyRoute | BounceRoute


def create_pool(database_url: str) -> asyncpg.Pool:
    """Return a pool that connects on demand, so the forwarder starts while PostgreSQL is down."""

    async def skip_reset(connection: asyncpg.Connection) -> None:
        """No query changes session state, so the default reset would only add a round trip."""

    return asyncpg.create_pool(
        database_url,
        min_size=0,
        max_size=POOL_SIZE,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=QUERY_TIMEOUT_SECONDS,
        reset=skip_reset,
    )


class Directory:
    """Nothing is cached, so disabling or deleting an alias applies to the next message."""

    def __init__(self, pool: asyncpg.Pool, keyring: Keyring, alias_domain: str) -> None:
        self._pool = pool
        self._keyring = keyring
        self._domain = alias_domain

    async def find_route(self, address: str) -> Route | None:
        local_part, _, domain = address.lower().rpartition("@")
        if domain != self._domain or not (address.isascii() and address.isprintable()):
            return None
        if local_part.startswith(RETURN_PATH_PREFIX):
            return BounceRoute() if verify_return_path(self._keyring, local_part, domain) else None

        if token := self.get_reverse_token(address):
            row = await self._pool.fetchrow(SELECT_REVERSE_ALIAS, token)
        else:
            row = await self._pool.fetchrow(SELECT_ALIAS, local_part)
        if row is None:
            return None
        destination = self._keyring.decrypt_text(row["encrypted_destination"])
        alias = AliasRoute(row["name"], f"{row['name']}@{domain}", destination, row["enabled"])
        if token:
            return ReplyRoute(alias, self._keyring.decrypt_text(row["encrypted_correspondent"]))
        return alias

    def get_reverse_token(self, address: str) -> str | None:
        local_part, _, domain = address.lower().rpartition("@")
        is_reverse_address = domain == self._domain and local_part.startswith(REVERSE_PREFIX)
        return local_part.removeprefix(REVERSE_PREFIX) if is_reverse_address else None

    async def find_correspondents(
        self, alias: AliasRoute, addresses: Iterable[str]
    ) -> dict[str, str]:
        """Map those of `addresses` that are reverse aliases of `alias` to their correspondents."""
        tokens = [token for token in map(self.get_reverse_token, addresses) if token]
        rows = await self._pool.fetch(SELECT_CORRESPONDENTS, alias.name, tokens)
        return {
            self._build_reverse_address(token): self._keyring.decrypt_text(encrypted)
            for token, encrypted in rows
        }

    async def assign_reverse_addresses(
        self, alias: AliasRoute, correspondents: Iterable[str]
    ) -> dict[str, str]:
        """Map `correspondents` to reverse aliases, created in order until the alias's limit."""
        by_token = {
            self._keyring.build_token("reverse-alias", alias.name, address): address
            for address in correspondents
        }
        rows = await self._pool.fetch(SELECT_CORRESPONDENTS, alias.name, list(by_token))
        tokens = [row["token"] for row in rows]
        if len(tokens) < len(by_token):
            tokens = await self._create_reverse_aliases(alias.name, by_token)
        return {by_token[token]: self._build_reverse_address(token) for token in tokens}

    async def _create_reverse_aliases(self, alias_name: str, by_token: dict[str, str]) -> list[str]:
        async with self._pool.acquire() as connection, connection.transaction():
            # The lock makes the limit hold for concurrent messages.
            if await connection.fetchrow(LOCK_ALIAS, alias_name) is None:
                return []
            rows = await connection.fetch(SELECT_CORRESPONDENTS, alias_name, list(by_token))
            tokens = [row["token"] for row in rows]
            stored_count = await connection.fetchval(COUNT_REVERSE_ALIASES, alias_name)
            free_count = max(MAX_REVERSE_ALIAS_COUNT - stored_count, 0)
            new_tokens = [token for token in by_token if token not in tokens][:free_count]
            await connection.executemany(
                INSERT_REVERSE_ALIAS,
                [
                    (alias_name, token, self._keyring.encrypt_text(by_token[token]))
                    for token in new_tokens
                ],
            )
        return tokens + new_tokens

    def _build_reverse_address(self, token: str) -> str:
        return f"{REVERSE_PREFIX}{token}@{self._domain}"
