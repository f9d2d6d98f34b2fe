import os
import stat
import subprocess
import tempfile
from pathlib import Path

import pytest

from duskway.gateway.protocol import ChangeBatch, SnapshotPage
from duskway.gateway.replica import (
    apply_message,
    find_invalid_usernames,
    get_cursor,
    open_replica,
    open_replica_read_only,
)
from tests.gateway.replica_rows import FAR_FUTURE, build_rows, read_expiries, store_snapshot

NOBODY_ID = 65534


def test_change_batch_adds_and_removes_credentials(replica, replica_path):
    store_snapshot(replica, "kept", "removed")

    batch = ChangeBatch(credentials=build_rows("added"), removed_usernames=["removed"], cursor="2")
    apply_message(replica, batch)

    assert read_expiries(replica_path).keys() == {"added", "kept"}


def test_snapshot_page_replaces_only_its_own_range(replica, replica_path):
    store_snapshot(replica, "a", "b", "d", "e")

    page = SnapshotPage(after="a", through="d", credentials=build_rows("c", "d"), cursor=None)
    apply_message(replica, page)

    assert read_expiries(replica_path).keys() == {"a", "c", "d", "e"}


def test_last_snapshot_page_removes_every_later_credential(replica, replica_path):
    store_snapshot(replica, "a", "b", "z")

    apply_message(replica, SnapshotPage(after="a", through=None, credentials=[], cursor="2"))

    assert read_expiries(replica_path).keys() == {"a"}


def test_interrupted_snapshot_leaves_no_cursor(replica):
    store_snapshot(replica, "a", "b")

    page = SnapshotPage(after="", through="a", credentials=build_rows("a"), cursor=None)
    apply_message(replica, page)

    assert get_cursor(replica) is None


@pytest.mark.parametrize(
    "removal",
    [
        ChangeBatch(credentials=[], removed_usernames=["erased"], cursor="2"),
        SnapshotPage(after="", through="erased", credentials=[], cursor=None),
    ],
    ids=["batch", "snapshot"],
)
def test_removed_username_is_erased_from_the_files(replica, replica_path, removal):
    store_snapshot(replica, "erased", "retained")

    apply_message(replica, removal)

    content = b"".join(path.read_bytes() for path in replica_path.parent.iterdir())
    assert (b"erased" in content, b"retained" in content) == (False, True)


def test_missing_and_expired_usernames_are_invalid(replica):
    store_snapshot(replica, "valid", expired=100)

    invalid_usernames = find_invalid_usernames(replica, ["valid", "expired", "missing"], now=100)

    assert invalid_usernames == ["expired", "missing"]


def test_reader_is_not_blocked_by_an_open_write(replica, replica_path):
    store_snapshot(replica, "alice")

    replica.execute("BEGIN EXCLUSIVE")
    replica.execute("DELETE FROM credentials")

    assert read_expiries(replica_path) == {"alice": FAR_FUTURE}


def test_write_is_not_blocked_by_an_open_read(replica, replica_path):
    store_snapshot(replica, "alice")

    with open_replica_read_only(replica_path) as reader:
        reader.execute("BEGIN")
        reader.execute("SELECT * FROM credentials").fetchone()
        store_snapshot(replica, "bob")

    assert read_expiries(replica_path).keys() == {"bob"}


def test_group_may_write_only_the_wal_index(replica, replica_path):
    paths = replica_path.parent.iterdir()

    writable_names = [path.name for path in paths if path.stat().st_mode & stat.S_IWGRP]

    assert writable_names == ["replica.db-shm"]


def test_replica_files_are_not_world_readable(replica, replica_path):
    store_snapshot(replica, "alice")

    modes = [path.stat().st_mode for path in replica_path.parent.glob(f"{replica_path.name}*")]

    assert [mode & stat.S_IRWXO for mode in modes] == [0, 0, 0]


@pytest.fixture
def shared_replica_path():
    if os.geteuid() != 0:
        pytest.skip("Reading as another user requires root")
    # Other users cannot enter the parents of tmp_path.
    with tempfile.TemporaryDirectory() as directory:
        Path(directory).chmod(0o750)
        yield Path(directory, "replica.db")


def read_username_as_group_member(path):
    # The system interpreter, because other users may have no access to the virtual environment.
    script = (
        "import sqlite3, sys;"
        "print(*sqlite3.connect(sys.argv[1]).execute('SELECT username FROM credentials'))"
    )
    command = ["/usr/bin/python3", "-c", script, path]
    return subprocess.check_output(command, user=NOBODY_ID, text=True).strip()


def test_group_member_reads_while_the_agent_runs(shared_replica_path):
    with open_replica(shared_replica_path) as replica:
        store_snapshot(replica, "alice")

        assert read_username_as_group_member(shared_replica_path) == "('alice',)"


def test_group_member_reads_after_the_agent_stopped(shared_replica_path):
    with open_replica(shared_replica_path) as replica:
        store_snapshot(replica, "alice")

    assert read_username_as_group_member(shared_replica_path) == "('alice',)"
