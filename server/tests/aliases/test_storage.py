import math
import secrets
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import time_machine
from pydantic import SecretStr
from sqlalchemy import select, text

from duskway.aliases import names
from duskway.aliases.jobs import purge_deleted_alias_ids
from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias, DeletedAliasId, ReverseAlias
from duskway.models import metadata
from tests.aliases.helpers import DESTINATION, create_alias
from tests.support.commands import run_command
from tests.support.outages import block_database


async def is_stored(session, value):
    dump = b""
    for table in metadata.tables:
        for row in await session.execute(text(f"SELECT * FROM {table}")):
            dump += b" ".join(
                cell if isinstance(cell, bytes) else str(cell).encode() for cell in row
            )
    return value.encode() in dump


async def test_destination_and_label_are_not_stored_in_clear(subscriber, session):
    alias = await create_alias(subscriber)
    assert await is_stored(session, alias["alias"].partition("@")[0])
    assert not await is_stored(session, DESTINATION)
    assert not await is_stored(session, "Shops")


async def test_deleted_name_is_not_stored_in_clear(subscriber, session):
    alias = await create_alias(subscriber)
    await subscriber.delete(f"/aliases/{alias['id']}")
    assert not await is_stored(session, alias["alias"].partition("@")[0])


async def test_deleted_name_is_never_reissued(subscriber, monkeypatch):
    candidates = iter(["calm.otter123456", "calm.otter123456", "keen.wren123456"])
    monkeypatch.setattr("duskway.aliases.service.generate_alias_name", lambda: next(candidates))
    first = await create_alias(subscriber)
    await subscriber.delete(f"/aliases/{first['id']}")
    assert (await create_alias(subscriber))["alias"].startswith("keen.wren123456@")


def test_names_have_at_least_32_bits():
    numbers = (f"{number:0{names.DIGIT_COUNT}}" for number in range(10**names.DIGIT_COUNT))
    number_count = sum(not names.OFFENSIVE_NUMBER.search(number) for number in numbers)
    assert math.log2(len(set(names.ADJECTIVES)) * len(set(names.NOUNS)) * number_count) >= 32


def test_names_avoid_offensive_numbers():
    assert not any("88" in names.generate_alias_name() for _ in range(1000))


async def test_purge_removes_only_expired_ids(subscriber, session):
    recent_id = uuid4()
    await subscriber.delete(f"/aliases/{uuid4()}")
    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        await subscriber.delete(f"/aliases/{recent_id}")
        await purge_deleted_alias_ids(session)
    assert list(await session.scalars(select(DeletedAliasId.id))) == [recent_id]


async def test_rotation_makes_the_old_key_unnecessary(
    subscriber, session, settings, mail_environment, monkeypatch
):
    monkeypatch.setattr("duskway.aliases.key_rotation.BATCH_SIZE", 2)
    aliases = [await create_alias(subscriber) for _ in range(3)]
    old_keyring = Keyring(settings.encryption_keys, settings.hash_secret)
    session.add(
        ReverseAlias(
            token="token",
            alias_name=aliases[0]["alias"].partition("@")[0],
            encrypted_correspondent=old_keyring.encrypt_text("alice@sender.example"),
        )
    )
    await session.commit()
    new_key = secrets.token_urlsafe(32)

    keys = f"{new_key},{mail_environment['ENCRYPTION_KEYS']}"
    await run_command("mail", "rotate-keys", ENCRYPTION_KEYS=keys)

    keyring = Keyring([SecretStr(new_key)], settings.hash_secret)
    for column, expected in [
        (Alias.encrypted_destination, [DESTINATION] * 3),
        (Alias.encrypted_label, ["Shops"] * 3),
        (ReverseAlias.encrypted_correspondent, ["alice@sender.example"]),
    ]:
        assert list(map(keyring.decrypt_text, await session.scalars(select(column)))) == expected


async def test_rotation_during_a_database_outage_names_the_variable(mail_environment, database_url):
    async with block_database(database_url):
        result = await run_command("mail", "rotate-keys")
    assert result.exit_code == 1
    assert "DATABASE_URL" in result.output


async def test_rotation_without_the_old_key_names_the_variable(subscriber, mail_environment):
    await create_alias(subscriber)
    result = await run_command("mail", "rotate-keys", ENCRYPTION_KEYS=secrets.token_urlsafe(32))
    assert result.exit_code == 1
    assert "ENCRYPTION_KEYS" in result.output
