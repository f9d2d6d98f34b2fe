import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError

from duskway.change_feed import ChangeFeed, ChangeFeedDep
from duskway.database import DATABASE_OUTAGE_ERRORS, SessionFactory, SessionFactoryDep
from duskway.gateway.liveness import LivenessChecker, record_report
from duskway.gateway.protocol import CURSOR_HEADER, SYNC_PATH, LoadReport, SnapshotPage
from duskway.gateway.sync_stream import SyncStream
from duskway.locations.models import Location
from duskway.locations.service import find_location_by_token

# Published by database triggers when a credential, an entitlement or a location changes.
SYNC_TOPIC = "gateway_sync"
EMPTY_SNAPSHOT = SnapshotPage(after="", through=None, credentials=[], cursor="")


class TokenRevokedError(Exception):
    """The location was removed, or its token was rotated, while its gateway was connected."""


@asynccontextmanager
async def run_liveness_checker(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(LivenessChecker(app.state.session_factory).check_forever())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


router = APIRouter(lifespan=run_liveness_checker)


@router.websocket(SYNC_PATH)
async def synchronize_gateway(
    websocket: WebSocket,
    session_factory: SessionFactoryDep,
    change_feed: ChangeFeedDep,
    authorization: Annotated[str, Header()] = "",
    cursor: Annotated[str, Header(alias=CURSOR_HEADER)] = "",
) -> None:
    _, token = get_authorization_scheme_param(authorization)
    async with session_factory() as session:
        location = await find_location_by_token(session, token)
    if location is None:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return
    await websocket.accept()
    try:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_receive_reports(websocket, session_factory, location.id))
            await _send_credentials(websocket, session_factory, change_feed, location, cursor)
    except* WebSocketDisconnect:
        pass
    except* (TokenRevokedError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* DATABASE_OUTAGE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_credentials(
    websocket: WebSocket,
    session_factory: SessionFactory,
    change_feed: ChangeFeed,
    authenticated_location: Location,
    cursor: str,
) -> None:
    stream = SyncStream(cursor)
    with change_feed.subscribe(SYNC_TOPIC) as subscription:
        while True:
            # The session ends before the send, so a slow gateway holds no database connection.
            async with session_factory() as session:
                location = await session.get(Location, authenticated_location.id)
                if location is None:
                    break
                if location.token_hash != authenticated_location.token_hash:
                    raise TokenRevokedError
                message = await stream.read_message(session, location.premium)
            if message is None:
                await subscription.wait_for_changes()
            else:
                await websocket.send_text(message.model_dump_json())
    # A retired gateway forgets every credential, which also ends its tunnels.
    await websocket.send_text(EMPTY_SNAPSHOT.model_dump_json())
    raise TokenRevokedError


async def _receive_reports(
    websocket: WebSocket, session_factory: SessionFactory, location_id: str
) -> None:
    while True:
        event = await websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        report = LoadReport.model_validate_json(event.get("text") or "")
        async with session_factory.begin() as session:
            await record_report(session, location_id, report.load)
