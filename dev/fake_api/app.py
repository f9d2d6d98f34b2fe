from fastapi import APIRouter, Depends, FastAPI, WebSocket

from dev.fake_api import alias_routes, anonymous_routes, device_routes, faults
from dev.fake_api.state import FakeState
from dev.server.seed import read_seed_locations
from duskway.app import assemble_app
from duskway.geoip.databases import GeoIpDatabases
from duskway.geoip.router import router as geoip_router
from duskway.legal.router import router as legal_router
from duskway.locations.cache import LocationSnapshot, create_snapshot
from duskway.settings import ApiSettings


class SeedLocationCache:
    async def get_snapshot(self) -> LocationSnapshot:
        return create_snapshot(read_seed_locations())


async def hold_event_socket(websocket: WebSocket) -> None:
    """Send no event: the fake's data changes only through the app's own requests."""
    await websocket.accept()
    async for _ in websocket.iter_text():
        pass


def create_fake_app(settings: ApiSettings) -> FastAPI:
    api_router = APIRouter(dependencies=[Depends(faults.apply_faults)])
    for router in (
        anonymous_routes.router,
        device_routes.router,
        alias_routes.router,
        geoip_router,
        legal_router,
    ):
        api_router.include_router(router)

    app = assemble_app([api_router, faults.router])
    app.add_api_websocket_route("/events", hold_event_socket)
    app.state.settings = settings
    app.state.location_cache = SeedLocationCache()
    app.state.geoip_databases = GeoIpDatabases(settings)
    app.state.fake = FakeState()
    app.state.faults = []
    return app
