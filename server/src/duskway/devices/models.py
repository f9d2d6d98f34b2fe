from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
