from enum import StrEnum

from sqlalchemy import CheckConstraint, Enum, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY, INET
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base
from duskway.dependencies import IpAddress


class Region(StrEnum):
    NA = "NA"
    EU = "EU"
    OTHER = "OTHER"


class Location(Base):
    __tablename__ = "locations"
    __table_args__ = (CheckConstraint("load BETWEEN 0 AND 100", name="load_range"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    country_code: Mapped[str]
    city: Mapped[str]
    region: Mapped[Region] = mapped_column(Enum(Region, native_enum=False))
    hostname: Mapped[str]
    premium: Mapped[bool]
    suggested_rank: Mapped[int | None]
    exit_addresses: Mapped[list[IpAddress]] = mapped_column(ARRAY(INET))
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    load: Mapped[int] = mapped_column(SmallInteger, default=0)
    is_online: Mapped[bool] = mapped_column(default=False)

    @property
    def remote_id(self) -> str:
        """The gateway's IKE identity, which is the name in its certificate."""
        return self.hostname
