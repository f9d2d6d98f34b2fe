"""Produces the snapshot pages and change batches that bring one replica up to date.

Both carry a credential's current state rather than its history. Replaying a change is therefore
harmless, and a snapshot needs no long transaction: the changes since its start correct it.
They are sent between its pages, so that a revocation or a purchase does not wait for the last one.
"""

import uuid
from dataclasses import dataclass
from typing import Self

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.gateway.credential_queries import find_credentials, list_credentials_after
from duskway.gateway.models import CredentialChange
from duskway.gateway.protocol import ChangeBatch, SnapshotPage, SyncMessage

# Rows per message. Encoding one message blocks the API's event loop for a few milliseconds.
PAGE_SIZE = 2000
MAX_CHANGE_ID = 2**63 - 1
EMPTY_LOG_NONCE = uuid.UUID(int=0)


@dataclass(frozen=True)
class Cursor:
    """The kind of gateway that a replica was built for, and the last change that it holds."""

    premium: bool
    change_id: int = 0
    nonce: uuid.UUID = EMPTY_LOG_NONCE

    def __str__(self) -> str:
        return f"{'premium' if self.premium else 'free'}:{self.change_id}:{self.nonce}"

    @classmethod
    def parse_text(cls, text: str) -> Self | None:
        try:
            tier, change_id, nonce = text.split(":")
            cursor = cls(tier == "premium", int(change_id), uuid.UUID(nonce))
        except ValueError:
            return None
        return cursor if 0 <= cursor.change_id <= MAX_CHANGE_ID else None


class SyncStream:
    def __init__(self, cursor: str, page_size: int = PAGE_SIZE) -> None:
        self._cursor = Cursor.parse_text(cursor)
        self._page_size = page_size
        # The last username sent by the snapshot in progress, if there is one.
        self._snapshot_position: str | None = None
        # Set after a batch, so that continuous changes cannot starve a snapshot.
        self._is_page_due = False

    async def read_message(self, session: AsyncSession, premium: bool) -> SyncMessage | None:
        """Return the next message, or None if the replica is current."""
        if self._cursor is None or self._cursor.premium != premium:
            return await self._start_snapshot(session, premium)
        changes = await self._list_changes(session, self._cursor)
        if changes is None:
            return await self._start_snapshot(session, premium)
        if self._snapshot_position is not None and (self._is_page_due or not changes):
            return await self._read_page(session, self._cursor, self._snapshot_position)
        return await self._read_batch(session, premium, changes) if changes else None

    async def _start_snapshot(self, session: AsyncSession, premium: bool) -> SnapshotPage:
        latest = await session.scalar(
            select(CredentialChange).order_by(CredentialChange.id.desc()).limit(1)
        )
        self._cursor = Cursor(premium, latest.id, latest.nonce) if latest else Cursor(premium)
        return await self._read_page(session, self._cursor, after="")

    async def _read_page(self, session: AsyncSession, cursor: Cursor, after: str) -> SnapshotPage:
        credentials = await list_credentials_after(session, cursor.premium, after, self._page_size)
        is_last_page = len(credentials) < self._page_size
        self._snapshot_position = None if is_last_page else credentials[-1][0]
        self._is_page_due = False
        return SnapshotPage(
            after=after,
            through=self._snapshot_position,
            credentials=credentials,
            cursor=str(cursor) if is_last_page else None,
        )

    async def _list_changes(
        self, session: AsyncSession, cursor: Cursor
    ) -> list[CredentialChange] | None:
        """Return the changes that follow `cursor`, or None if the log does not contain it."""
        # One statement reads the cursor's row with its successors, so no pruning comes between.
        changes = list(
            await session.scalars(
                select(CredentialChange)
                .where(CredentialChange.id >= cursor.change_id)
                .order_by(CredentialChange.id)
                .limit(self._page_size + 1)
            )
        )
        first_nonce = changes[0].nonce if changes else EMPTY_LOG_NONCE
        return changes[1:] if first_nonce == cursor.nonce else None

    async def _read_batch(
        self, session: AsyncSession, premium: bool, changes: list[CredentialChange]
    ) -> ChangeBatch:
        usernames = {change.username for change in changes if change.username is not None}
        credentials = await find_credentials(session, premium, usernames)
        self._cursor = Cursor(premium, changes[-1].id, changes[-1].nonce)
        self._is_page_due = True
        return ChangeBatch(
            credentials=credentials,
            removed_usernames=sorted(usernames - {username for username, _, _ in credentials}),
            cursor=str(self._cursor) if self._snapshot_position is None else None,
        )
