"""Create daily event totals and crash reports."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "event_totals",
        sa.Column("received_on", sa.Date, primary_key=True),
        sa.Column("event", sa.Text, primary_key=True),
        sa.Column("total", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "crash_reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("received_on", sa.Date, nullable=False, index=True),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("app_version", sa.Text, nullable=False),
        sa.Column("report", sa.Text, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("crash_reports")
    op.drop_table("event_totals")
