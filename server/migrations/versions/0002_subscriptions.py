"""Subscribers, their device links and their store subscriptions."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

FETCH_SEQUENCE = sa.Sequence("subscription_fetch_sequence")


def upgrade() -> None:
    op.execute(sa.schema.CreateSequence(FETCH_SEQUENCE))
    op.create_table(
        "subscribers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("entitled_until", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "subscriber_devices",
        sa.Column(
            "device_id", sa.Uuid, sa.ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "subscriber_id",
            sa.Uuid,
            sa.ForeignKey("subscribers.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("link_order", sa.BigInteger, sa.Identity(), nullable=False),
    )
    op.create_table(
        "subscriptions",
        sa.Column("reference", sa.Text, primary_key=True),
        sa.Column("store", sa.String(10), primary_key=True),
        sa.Column(
            "subscriber_id",
            sa.Uuid,
            sa.ForeignKey("subscribers.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("predecessor_reference", sa.Text, index=True),
        sa.Column("product_id", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("will_renew", sa.Boolean, nullable=False),
        sa.Column("fetch_number", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
    op.drop_table("subscriber_devices")
    op.drop_table("subscribers")
    op.execute(sa.schema.DropSequence(FETCH_SEQUENCE))
