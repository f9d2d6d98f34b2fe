import uuid
from datetime import datetime

from sqlalchemy import BigInteger, Enum, ForeignKey, Identity, Sequence
from sqlalchemy.orm import Mapped, mapped_column

from duskway.database import Base
from duskway.subscriptions.verifier import Store

FETCH_SEQUENCE = Sequence("subscription_fetch_sequence", metadata=Base.metadata)


class Subscriber(Base):
    """The anonymous owner of subscriptions, device links and aliases."""

    __tablename__ = "subscribers"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    # Derived from the subscriptions, grace period included. Gateways and aliases read only this.
    entitled_until: Mapped[datetime | None]


class SubscriberDevice(Base):
    __tablename__ = "subscriber_devices"

    device_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    subscriber_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("subscribers.id", ondelete="CASCADE"), index=True
    )
    # A counter, because a timestamp would record when the device was in use.
    link_order: Mapped[int] = mapped_column(BigInteger, Identity())


class Subscription(Base):
    __tablename__ = "subscriptions"

    reference: Mapped[str] = mapped_column(primary_key=True)
    store: Mapped[Store] = mapped_column(
        Enum(Store, native_enum=False, values_callable=list), primary_key=True
    )
    # Null while only a store notification, and no device, has named the subscription.
    subscriber_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("subscribers.id", ondelete="CASCADE"), index=True
    )
    predecessor_reference: Mapped[str | None] = mapped_column(index=True)
    product_id: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_active: Mapped[bool]
    will_renew: Mapped[bool]
    # The FETCH_SEQUENCE value drawn before the store request that produced this state.
    fetch_number: Mapped[int] = mapped_column(BigInteger)
