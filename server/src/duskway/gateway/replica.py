"""The gateway's SQLite copy of the credentials, which FreeRADIUS reads for every connect."""

import json
import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from duskway.gateway.protocol import ChangeBatch, CredentialRow, SnapshotPage, SyncMessage

# How long a checkpoint waits for readers, each of which runs a single short query.
BUSY_TIMEOUT_SECONDS = 1

# WAL mode lets FreeRADIUS read while the agent writes.
SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
PRAGMA secure_delete = ON;
CREATE TABLE IF NOT EXISTS credentials (
    username TEXT PRIMARY KEY,
    nt_hash TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) WITHOUT ROWID;
CREATE TABLE IF NOT EXISTS sync_state (id INTEGER PRIMARY KEY CHECK (id = 1), cursor TEXT);
"""


@contextmanager
def open_replica(path: Path) -> Iterator[sqlite3.Connection]:
    """Open the replica for writing, and create it if it is missing."""
    path.touch(mode=0o640)
    with closing(sqlite3.connect(path, timeout=BUSY_TIMEOUT_SECONDS)) as writer:
        writer.executescript(SCHEMA)
        # A reader that cannot write the WAL index fails if its query starts during a commit.
        Path(f"{path}-shm").chmod(0o660)
        # The last connection to close deletes the -wal and -shm files unless it is read-only.
        # FreeRADIUS cannot recreate them, and must keep working while the agent is stopped.
        with open_replica_read_only(path) as reader, closing(writer):
            get_cursor(reader)
            yield writer


def open_replica_read_only(path: Path) -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(f"{path.absolute().as_uri()}?mode=ro", uri=True))


def get_cursor(replica: sqlite3.Connection) -> str | None:
    """Return the position to resume from, or None if the replica needs a snapshot."""
    row = replica.execute("SELECT cursor FROM sync_state").fetchone()
    return row[0] if row else None


def has_completed_first_sync(replica: sqlite3.Connection) -> bool:
    return replica.execute("SELECT 1 FROM sync_state").fetchone() is not None


def find_invalid_usernames(
    replica: sqlite3.Connection, usernames: Iterable[str], now: float
) -> list[str]:
    """Return those of `usernames` whose credential is missing, or expired at `now`."""
    rows = replica.execute(
        """
        SELECT value FROM json_each(?)
        WHERE NOT EXISTS (SELECT 1 FROM credentials WHERE username = value AND expires_at > ?)
        """,
        (json.dumps(list(usernames)), now),
    )
    return [username for (username,) in rows]


def apply_message(replica: sqlite3.Connection, message: SyncMessage) -> None:
    """Store the credentials and the cursor of `message` in one transaction."""
    with replica:
        if isinstance(message, SnapshotPage):
            deleted_count = _delete_page_range(replica, message)
        else:
            deleted_count = _delete_removed(replica, message)
        _store_credentials(replica, message.credentials)
        _store_cursor(replica, message.cursor)
    if deleted_count:
        # Deleted credentials stay readable in the write-ahead log until it is truncated.
        replica.execute("PRAGMA wal_checkpoint(TRUNCATE)").fetchone()


def _delete_page_range(replica: sqlite3.Connection, page: SnapshotPage) -> int:
    # Replacing one range at a time keeps every valid credential readable during a snapshot.
    if page.through is None:
        return replica.execute("DELETE FROM credentials WHERE username > ?", (page.after,)).rowcount
    return replica.execute(
        "DELETE FROM credentials WHERE username > ? AND username <= ?", (page.after, page.through)
    ).rowcount


def _delete_removed(replica: sqlite3.Connection, batch: ChangeBatch) -> int:
    return replica.executemany(
        "DELETE FROM credentials WHERE username = ?",
        [(username,) for username in batch.removed_usernames],
    ).rowcount


def _store_credentials(replica: sqlite3.Connection, credentials: list[CredentialRow]) -> None:
    replica.executemany("INSERT OR REPLACE INTO credentials VALUES (?, ?, ?)", credentials)


def _store_cursor(replica: sqlite3.Connection, cursor: str | None) -> None:
    if cursor is None:
        # An interrupted snapshot must restart. The row exists only after the first sync.
        replica.execute("UPDATE sync_state SET cursor = NULL")
    else:
        replica.execute("INSERT OR REPLACE INTO sync_state VALUES (1, ?)", (cursor,))
