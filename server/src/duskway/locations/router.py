from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Request, Response

from duskway.locations.cache import LocationCache, LocationSnapshot
from duskway.locations.schemas import ServerLocation
from duskway.locations.service import SERVERS_TOPIC


@asynccontextmanager
async def open_location_cache(app: FastAPI) -> AsyncIterator[None]:
    with app.state.change_feed.subscribe(SERVERS_TOPIC) as changes:
        app.state.location_cache = LocationCache(app.state.session_factory, changes)
        yield


router = APIRouter(tags=["locations"], lifespan=open_location_cache)


@router.get(
    "/servers",
    response_model=list[ServerLocation],
    responses={304: {"description": "The list still has the ETag in If-None-Match"}},
)
async def list_servers(request: Request) -> Response:
    snapshot: LocationSnapshot = await request.app.state.location_cache.get_snapshot()
    headers = {"ETag": snapshot.etag, "Cache-Control": "no-cache"}
    # A substring test also accepts a list of tags, and the weak form that a gzip proxy creates.
    if snapshot.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    return Response(snapshot.server_list_json, media_type="application/json", headers=headers)
