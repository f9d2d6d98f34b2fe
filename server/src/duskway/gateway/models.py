import uuid
from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base


class CredentialChange(Base):
    """A username that gateways must read again. Triggers append these rows in commit order."""

    __tablename__ = "credential_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Restoring a backup makes the database reuse ids. A cursor is valid only with its nonce.
    nonce: Mapped[uuid.UUID] = mapped_column(server_default=func.gen_random_uuid())
    # Null in a checkpoint, the row up to which the next pruning deletes.
    username: Mapped[str | None]


class GatewayHeartbeat(Base):
    __tablename__ = "gateway_heartbeats"

    location_id: Mapped[str] = mapped_column(
        ForeignKey("locations.id", ondelete="CASCADE"), primary_key=True
    )
    reported_at: Mapped[datetime]
