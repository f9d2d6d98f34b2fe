import secrets
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from Crypto.Hash import MD4
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.credentials.models import Credential
from duskway.credentials.schemas import VpnCredential

CREDENTIAL_LIFETIME = timedelta(days=180)


def compute_nt_hash(password: str) -> bytes:
    """Return the MS-CHAPv2 password hash of RFC 2759. It is fast, so passwords are random."""
    return MD4.new(password.encode("utf-16-le")).digest()


def generate_credential(device_id: UUID) -> VpnCredential:
    now = datetime.now(UTC)
    return VpnCredential(
        device_id=device_id,
        username=secrets.token_hex(12),
        password=secrets.token_hex(16),
        issued_at=now,
        expires_at=datetime.combine(now.date() + CREDENTIAL_LIFETIME, time.min, UTC),
    )


async def issue_credential(
    session: AsyncSession, device_id: UUID, current_username: str | None = None
) -> VpnCredential:
    """Store a new credential, and revoke the device's others except `current_username`."""
    credential = generate_credential(device_id)
    await session.execute(
        delete(Credential).where(
            Credential.device_id == device_id,
            Credential.username.is_distinct_from(current_username),
        )
    )
    await session.execute(
        insert(Credential).values(
            username=credential.username,
            device_id=device_id,
            nt_hash=compute_nt_hash(credential.password),
            expires_on=credential.expires_at.date(),
        )
    )
    return credential
