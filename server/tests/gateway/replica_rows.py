from duskway.gateway.protocol import SnapshotPage
from duskway.gateway.replica import apply_message, open_replica_read_only

FAR_FUTURE = 2**40


def build_rows(*usernames, **expiries):
    expiries = dict.fromkeys(usernames, FAR_FUTURE) | expiries
    return [(username, "00" * 16, expires_at) for username, expires_at in expiries.items()]


def store_snapshot(replica, *usernames, **expiries):
    """Replace the replica's content. Keyword arguments map a username to its expiry."""
    rows = build_rows(*usernames, **expiries)
    apply_message(replica, SnapshotPage(after="", through=None, credentials=rows, cursor="test"))


def read_expiries(replica_path):
    with open_replica_read_only(replica_path) as reader:
        return dict(reader.execute("SELECT username, expires_at FROM credentials"))
