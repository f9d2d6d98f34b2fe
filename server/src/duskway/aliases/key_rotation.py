from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias, ReverseAlias
from duskway.database import SessionFactory

BATCH_SIZE = 100


async def reencrypt_aliases(session_factory: SessionFactory, keyring: Keyring) -> int:
    """Encrypt every stored value again with the newest key, and return the alias count.

    Each batch is its own transaction, so mail keeps flowing and a failed run can be repeated.
    """
    alias_count = 0
    last_name = ""
    while True:
        async with session_factory.begin() as session:
            names = await reencrypt_batch(session, keyring, last_name)
        if not names:
            return alias_count
        alias_count += len(names)
        last_name = names[-1]


async def reencrypt_batch(session: AsyncSession, keyring: Keyring, last_name: str) -> list[str]:
    def reencrypt_value(data: bytes) -> bytes:
        return keyring.encrypt_text(keyring.decrypt_text(data))

    query = select(Alias).where(Alias.name > last_name).order_by(Alias.name).limit(BATCH_SIZE)
    names = []
    for alias in await session.scalars(query.with_for_update(key_share=True)):
        alias.encrypted_destination = reencrypt_value(alias.encrypted_destination)
        alias.encrypted_label = reencrypt_value(alias.encrypted_label)
        names.append(alias.name)
    for row in await session.scalars(
        select(ReverseAlias).where(ReverseAlias.alias_name.in_(names))
    ):
        row.encrypted_correspondent = reencrypt_value(row.encrypted_correspondent)
    return names
