"""Add the credential change log, the triggers that fill it, and gateway heartbeats."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# The lock is held until commit, so ids become visible in ascending order and a reader never
# passes an id that commits later. Any number that no other advisory lock uses will do.
BEGIN_APPEND = """
CREATE FUNCTION begin_credential_change() RETURNS void LANGUAGE sql AS $$
    SELECT pg_advisory_xact_lock(3000001), pg_notify('duskway_changes', 'gateway_sync')
$$
"""

# Each INSERT takes its snapshot after the lock, so it sees the credentials and links of every
# transaction that appended earlier.
CHANGED_USERNAMES = {
    "credentials": "SELECT COALESCE(NEW.username, OLD.username)",
    "subscriber_devices": """
        SELECT username FROM credentials WHERE device_id IN (OLD.device_id, NEW.device_id)
    """,
    "subscribers": """
        SELECT username FROM credentials JOIN subscriber_devices USING (device_id)
        WHERE subscriber_id = NEW.id
    """,
}

TRIGGER_EVENTS = {
    "credentials": "INSERT OR UPDATE OR DELETE",
    "subscriber_devices": "INSERT OR UPDATE OR DELETE",
    "subscribers": "UPDATE OF entitled_until",
}


def upgrade() -> None:
    op.create_table(
        "credential_changes",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("nonce", sa.Uuid, nullable=False, server_default=sa.func.gen_random_uuid()),
        sa.Column("username", sa.Text),
    )
    op.create_table(
        "gateway_heartbeats",
        sa.Column(
            "location_id",
            sa.Text,
            sa.ForeignKey("locations.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(BEGIN_APPEND)
    for table in TRIGGER_EVENTS:
        create_change_trigger(table)
    create_location_trigger()


def create_change_trigger(table: str) -> None:
    op.execute(f"""
        CREATE FUNCTION record_{table}_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM begin_credential_change();
            INSERT INTO credential_changes (username) {CHANGED_USERNAMES[table]};
            RETURN NULL;
        END $$
    """)
    # Deferred to commit, so the lock is held briefly and is the last that a transaction takes.
    op.execute(f"""
        CREATE CONSTRAINT TRIGGER record_change AFTER {TRIGGER_EVENTS[table]} ON {table}
        DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION record_{table}_change()
    """)


def create_location_trigger() -> None:
    op.execute("""
        CREATE FUNCTION notify_gateways() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('duskway_changes', 'gateway_sync');
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER notify_gateways AFTER DELETE OR UPDATE OF premium, token_hash ON locations
        FOR EACH STATEMENT EXECUTE FUNCTION notify_gateways()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION notify_gateways CASCADE")
    for table in TRIGGER_EVENTS:
        op.execute(f"DROP FUNCTION record_{table}_change CASCADE")
    op.execute("DROP FUNCTION begin_credential_change")
    op.drop_table("gateway_heartbeats")
    op.drop_table("credential_changes")
