from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.gateway.models import CredentialChange


async def prune_credential_changes(session: AsyncSession) -> None:
    """Delete the changes that precede the previous run's checkpoint, and append a new one.

    A change therefore lives for one to two intervals without carrying a timestamp. A gateway
    whose cursor was deleted receives a snapshot.
    """
    checkpoint_id = (
        select(func.max(CredentialChange.id))
        .where(CredentialChange.username.is_(None))
        .scalar_subquery()
    )
    await session.execute(delete(CredentialChange).where(CredentialChange.id < checkpoint_id))
    await session.execute(select(func.begin_credential_change()))
    await session.execute(insert(CredentialChange).values(username=None))
