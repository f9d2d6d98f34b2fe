"""Create devices, credentials and locations."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, INET

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table("devices", sa.Column("id", sa.Uuid, primary_key=True))
    op.create_table(
        "credentials",
        sa.Column("username", sa.Text(collation="C"), primary_key=True),
        sa.Column(
            "device_id",
            sa.Uuid,
            sa.ForeignKey("devices.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("nt_hash", sa.LargeBinary, nullable=False),
        sa.Column("expires_on", sa.Date, nullable=False, index=True),
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("country_code", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("region", sa.String(5), nullable=False),
        sa.Column("hostname", sa.Text, nullable=False),
        sa.Column("premium", sa.Boolean, nullable=False),
        sa.Column("suggested_rank", sa.Integer),
        sa.Column("exit_addresses", ARRAY(INET), nullable=False),
        sa.Column("token_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("load", sa.SmallInteger, nullable=False),
        sa.Column("is_online", sa.Boolean, nullable=False),
        sa.CheckConstraint("load BETWEEN 0 AND 100", name="load_range"),
    )


def downgrade() -> None:
    op.drop_table("locations")
    op.drop_table("credentials")
    op.drop_table("devices")
