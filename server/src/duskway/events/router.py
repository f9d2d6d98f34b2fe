"""WS /events tells the foreground app which of its queries to fetch again."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from duskway.change_feed import ChangeFeedDep, TopicSubscription
from duskway.database import DATABASE_OUTAGE_ERRORS, SessionFactory, SessionFactoryDep
from duskway.dependencies import SettingsDep
from duskway.devices.auth import UnauthorizedError, authenticate_device
from duskway.locations.service import SERVERS_TOPIC
from duskway.schemas import ApiModel
from duskway.settings import ApiSettings
from duskway.subscriptions.service import get_entitlement_topic

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()


class AuthenticationMessage(ApiModel):
    """The client's first message. A URL parameter could end up in a proxy's log."""

    device_id: str
    token: str


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket,
    settings: SettingsDep,
    session_factory: SessionFactoryDep,
    change_feed: ChangeFeedDep,
) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            device_id = await authenticate_socket(websocket, settings, session_factory)
        except (UnauthorizedError, ValidationError, TimeoutError):
            await websocket.close(CLOSE_UNAUTHORIZED)
            return
        except DATABASE_OUTAGE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
            return

        event_types = {
            get_entitlement_topic(device_id): "entitlementChanged",
            SERVERS_TOPIC: "serversChanged",
        }
        with change_feed.subscribe(*event_types) as subscription:
            # Covers whatever changed while the app was not connected.
            for topic in event_types:
                subscription.mark_changed(topic)
            async with asyncio.TaskGroup() as group:
                sender = group.create_task(send_events(websocket, subscription, event_types))
                while (await websocket.receive())["type"] != "websocket.disconnect":
                    pass
                sender.cancel()


async def authenticate_socket(
    websocket: WebSocket, settings: ApiSettings, session_factory: SessionFactory
) -> UUID:
    frame = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
    async with session_factory() as session:
        return (await authenticate_device(session, settings, message.device_id, message.token)).id


async def send_events(
    websocket: WebSocket, subscription: TopicSubscription, event_types: dict[str, str]
) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for topic in sorted(await subscription.wait_for_changes()):
                await websocket.send_json({"type": event_types[topic]})
