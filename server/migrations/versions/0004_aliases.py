"""Aliases, their destinations and reverse aliases, and the records that outlive a deletion."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def build_foreign_key(target: str) -> sa.ForeignKey:
    return sa.ForeignKey(target, ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "alias_destinations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("subscriber_id", sa.Uuid, build_foreign_key("subscribers.id"), nullable=False),
        sa.Column("address_hash", sa.Text, nullable=False),
        sa.Column("is_notified", sa.Boolean, nullable=False),
        sa.Column("is_stopped", sa.Boolean, nullable=False),
        sa.UniqueConstraint("subscriber_id", "address_hash"),
        sa.Index(
            "ix_alias_destinations_unnotified", "id", postgresql_where=sa.text("NOT is_notified")
        ),
    )
    op.create_table(
        "aliases",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("id", sa.Uuid, nullable=False),
        sa.Column("subscriber_id", sa.Uuid, build_foreign_key("subscribers.id"), nullable=False),
        sa.Column(
            "destination_id",
            sa.Uuid,
            build_foreign_key("alias_destinations.id"),
            nullable=False,
            index=True,
        ),
        sa.Column("encrypted_destination", sa.LargeBinary, nullable=False),
        sa.Column("encrypted_label", sa.LargeBinary, nullable=False),
        sa.Column("enabled", sa.Boolean, nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.func.clock_timestamp(),
        ),
        sa.UniqueConstraint("subscriber_id", "id"),
    )
    op.create_table(
        "reverse_aliases",
        sa.Column("token", sa.Text, primary_key=True),
        sa.Column(
            "alias_name", sa.Text, build_foreign_key("aliases.name"), nullable=False, index=True
        ),
        sa.Column("encrypted_correspondent", sa.LargeBinary, nullable=False),
    )
    op.create_table("issued_alias_names", sa.Column("name_hash", sa.Text, primary_key=True))
    op.create_table(
        "deleted_alias_ids",
        sa.Column("subscriber_id", sa.Uuid, build_foreign_key("subscribers.id"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("expires_on", sa.Date, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("deleted_alias_ids")
    op.drop_table("issued_alias_names")
    op.drop_table("reverse_aliases")
    op.drop_table("aliases")
    op.drop_table("alias_destinations")
