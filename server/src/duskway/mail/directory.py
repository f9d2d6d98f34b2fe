"""Resolves the addresses of the alias domain."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias, ReverseAlias
from duskway.mail.return_path import RETURN_PATH_PREFIX, verify_return_path

REVERSE_PREFIX = "r-"
MAX_REVERSE_ALIAS_COUNT = 1000

# Built once: constructing a statement costs more than running it.
ALIAS_COLUMNS = select(Alias.name, Alias.encrypted_destination, Alias.enabled)
SELECT_ALIAS = ALIAS_COLUMNS.where(Alias.name == bindparam("name"))
SELECT_REVERSE_ALIAS = (
    ALIAS_COLUMNS.add_columns(ReverseAlias.encrypted_correspondent)
    .join(ReverseAlias)
    .where(ReverseAlias.token == bindparam("token"))
)
SELECT_CORRESPONDENTS = select(ReverseAlias.token, ReverseAlias.encrypted_correspondent).where(
    ReverseAlias.token == any_(bindparam("tokens", type_=ARRAY(Text))),
    ReverseAlias.alias_name == bindparam("name"),
)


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


class Directory:
    """Nothing is cached, so disabling or deleting an alias applies to the next message."""

    def __init__(self, engine: AsyncEngine, keyring: Keyring, alias_domain: str) -> None:
        self._engine = engine
        # Saves the BEGIN and ROLLBACK round trips of each lookup.
        self._reader = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._keyring = keyring
        self._domain = alias_domain

    async def find_route(self, address: str) -> Route | None:
        local_part, _, domain = address.lower().rpartition("@")
        if domain != self._domain or not (address.isascii() and address.isprintable()):
            return None
        if local_part.startswith(RETURN_PATH_PREFIX):
            return BounceRoute() if verify_return_path(self._keyring, local_part, domain) else None

        async with self._reader.connect() as connection:
            if token := self.get_reverse_token(address):
                row = (await connection.execute(SELECT_REVERSE_ALIAS, {"token": token})).first()
            else:
                row = (await connection.execute(SELECT_ALIAS, {"name": local_part})).first()
        if row is None:
            return None
        destination = self._keyring.decrypt_text(row.encrypted_destination)
        alias = AliasRoute(row.name, f"{row.name}@{domain}", destination, row.enabled)
        if token:
            return ReplyRoute(alias, self._keyring.decrypt_text(row.encrypted_correspondent))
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
        async with self._reader.connect() as connection:
            stored = await select_correspondents(connection, alias.name, tokens)
        return {
            self._build_reverse_address(token): self._keyring.decrypt_text(encrypted)
            for token, encrypted in stored.items()
        }

    async def assign_reverse_addresses(
        self, alias: AliasRoute, correspondents: Iterable[str]
    ) -> dict[str, str]:
        """Map `correspondents` to reverse aliases, created in order until the alias's limit."""
        by_token = {
            self._keyring.build_token("reverse-alias", alias.name, address): address
            for address in correspondents
        }
        async with self._reader.connect() as connection:
            tokens = set(await select_correspondents(connection, alias.name, by_token))
        if len(tokens) < len(by_token):
            tokens = await self._create_reverse_aliases(alias.name, by_token)
        return {by_token[token]: self._build_reverse_address(token) for token in tokens}

    async def _create_reverse_aliases(self, alias_name: str, by_token: dict[str, str]) -> set[str]:
        async with self._engine.begin() as connection:
            # The lock makes the limit hold for concurrent messages.
            lock = SELECT_ALIAS.with_for_update(key_share=True)
            if await connection.scalar(lock, {"name": alias_name}) is None:
                return set()
            stored = await select_correspondents(connection, alias_name, by_token)
            count_query = select(func.count()).where(ReverseAlias.alias_name == alias_name)
            free_count = MAX_REVERSE_ALIAS_COUNT - (await connection.scalars(count_query)).one()
            new_tokens = [token for token in by_token if token not in stored][: max(free_count, 0)]
            rows = [
                {
                    "token": token,
                    "alias_name": alias_name,
                    "encrypted_correspondent": self._keyring.encrypt_text(by_token[token]),
                }
                for token in new_tokens
            ]
            if rows:
                await connection.execute(insert(ReverseAlias), rows)
        return {*stored, *new_tokens}

    def _build_reverse_address(self, token: str) -> str:
        return f"{REVERSE_PREFIX}{token}@{self._domain}"


async def select_correspondents(
    connection: AsyncConnection, alias_name: str, tokens: Iterable[str]
) -> dict[str, bytes]:
    parameters = {"name": alias_name, "tokens": list(tokens)}
    rows = await connection.execute(SELECT_CORRESPONDENTS, parameters)
    return {row.token: row.encrypted_correspondent for row in rows}
