from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.credentials.models import Credential


async def purge_expired_credentials(session: AsyncSession) -> None:
    today = datetime.now(UTC).date()
    await session.execute(delete(Credential).where(Credential.expires_on <= today))
