from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base


class EventTotal(Base):
    __tablename__ = "event_totals"

    received_on: Mapped[date] = mapped_column(primary_key=True)
    event: Mapped[str] = mapped_column(primary_key=True)
    total: Mapped[int] = mapped_column(BigInteger)


class CrashReport(Base):
    __tablename__ = "crash_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    received_on: Mapped[date] = mapped_column(index=True)
    platform: Mapped[str]
    app_version: Mapped[str]
    report: Mapped[str]
