from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base


class Credential(Base):
    __tablename__ = "credentials"

    # Gateway snapshots page through this key in bytewise order.
    username: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    nt_hash: Mapped[bytes]
    # Valid until 00:00 UTC of this date. A timestamp would record when the device was online.
    expires_on: Mapped[date] = mapped_column(index=True)
