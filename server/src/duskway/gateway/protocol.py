"""Messages of `WS /gateways/sync`: credentials go to the gateway, load comes back."""

from typing import Annotated, Literal

from pydantic import BaseModel, Field, TypeAdapter

SYNC_PATH = "/gateways/sync"
CURSOR_HEADER = "X-Sync-Cursor"
REPORT_INTERVAL_SECONDS = 5.0

# Username, NT hash in hex, and expiry in Unix seconds.
CredentialRow = tuple[str, str, int]


class SnapshotPage(BaseModel):
    """Every credential with `after` < username <= `through`, compared bytewise.

    The last page has no upper bound, and is the only one with a `cursor`.
    """

    type: Literal["snapshot"] = "snapshot"
    after: str
    through: str | None
    credentials: list[CredentialRow]
    cursor: str | None


class ChangeBatch(BaseModel):
    """The current state of the credentials that changed up to `cursor`.

    A batch between the pages of a snapshot has no `cursor`.
    """

    type: Literal["changes"] = "changes"
    credentials: list[CredentialRow]
    removed_usernames: list[str]
    cursor: str | None


class LoadReport(BaseModel):
    load: int = Field(ge=0, le=100)


SyncMessage = SnapshotPage | ChangeBatch

sync_message_adapter: TypeAdapter[SyncMessage] = TypeAdapter(
    Annotated[SyncMessage, Field(discriminator="type")]
)
