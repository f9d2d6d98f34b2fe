import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base


class AliasDestination(Base):
    """Notice state of an inbox that a subscriber has named.

    It outlives the aliases, so that a new alias neither repeats the notice nor lifts a stop.
    """

    __tablename__ = "alias_destinations"
    __table_args__ = (
        UniqueConstraint("subscriber_id", "address_hash"),
        Index("ix_alias_destinations_unnotified", "id", postgresql_where=text("NOT is_notified")),
    )

    # Also the secret in the notice's link, so no API response may contain it.
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    subscriber_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("subscribers.id", ondelete="CASCADE")
    )
    address_hash: Mapped[str]
    is_notified: Mapped[bool] = mapped_column(default=False)
    is_stopped: Mapped[bool] = mapped_column(default=False)


class Alias(Base):
    __tablename__ = "aliases"
    __table_args__ = (UniqueConstraint("subscriber_id", "id"),)

    # The local part of the alias address.
    name: Mapped[str] = mapped_column(primary_key=True)
    # The app chooses it, so it is unique only within a subscriber.
    id: Mapped[uuid.UUID]
    subscriber_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("subscribers.id", ondelete="CASCADE")
    )
    destination_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("alias_destinations.id", ondelete="CASCADE"), index=True
    )
    encrypted_destination: Mapped[bytes]
    encrypted_label: Mapped[bytes]
    enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class ReverseAlias(Base):
    """The address through which an alias's owner answers one correspondent."""

    __tablename__ = "reverse_aliases"

    token: Mapped[str] = mapped_column(primary_key=True)
    alias_name: Mapped[str] = mapped_column(
        ForeignKey("aliases.name", ondelete="CASCADE"), index=True
    )
    encrypted_correspondent: Mapped[bytes]


class IssuedAliasName(Base):
    """Never deleted, so mail for a deleted alias cannot reach a later owner of its name."""

    __tablename__ = "issued_alias_names"

    name_hash: Mapped[str] = mapped_column(primary_key=True)


class DeletedAliasId(Base):
    """Blocks a POST that arrives after the DELETE of its `id`."""

    __tablename__ = "deleted_alias_ids"

    subscriber_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("subscribers.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    expires_on: Mapped[date]
