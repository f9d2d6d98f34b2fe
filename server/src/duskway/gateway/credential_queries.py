"""Which credentials a gateway accepts: all of them, or on a premium one the entitled ones."""

from collections.abc import Collection

from sqlalchemy import BigInteger, Select, cast, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.credentials.models import Credential
from duskway.gateway.protocol import CredentialRow
from duskway.subscriptions.models import Subscriber, SubscriberDevice


async def list_credentials_after(
    session: AsyncSession, premium: bool, after: str, limit: int
) -> list[CredentialRow]:
    # The column's C collation makes this order the bytewise one that the replica uses.
    query = _select_credentials(premium).where(Credential.username > after)
    return await _fetch_rows(session, query.order_by(Credential.username).limit(limit))


async def find_credentials(
    session: AsyncSession, premium: bool, usernames: Collection[str]
) -> list[CredentialRow]:
    query = _select_credentials(premium).where(Credential.username.in_(usernames))
    return await _fetch_rows(session, query)


def _select_credentials(premium: bool) -> Select[str, str, int]:
    query = select(Credential.username, func.encode(Credential.nt_hash, "hex")).where(
        Credential.expires_on > func.timezone("UTC", func.now())
    )
    # The epoch of a date is 00:00 UTC, whatever the session's time zone.
    expires_at = cast(extract("epoch", Credential.expires_on), BigInteger)
    if not premium:
        return query.add_columns(expires_at)
    entitled_until = cast(extract("epoch", Subscriber.entitled_until), BigInteger)
    return (
        query.add_columns(func.least(expires_at, entitled_until))
        .select_from(Credential)
        .join(SubscriberDevice, SubscriberDevice.device_id == Credential.device_id)
        .join(Subscriber, Subscriber.id == SubscriberDevice.subscriber_id)
        .where(Subscriber.entitled_until > func.now())
    )


async def _fetch_rows(session: AsyncSession, query: Select[str, str, int]) -> list[CredentialRow]:
    rows = await session.execute(query)
    return [(username, nt_hash, expires_at) for username, nt_hash, expires_at in rows]
