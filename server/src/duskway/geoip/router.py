from fastapi import APIRouter, Request

from duskway.dependencies import get_client_address
from duskway.geoip.schemas import GeoIpResult
from duskway.geoip.service import locate_address
from duskway.locations.cache import LocationSnapshot

router = APIRouter(tags=["geoip"])


@router.get("/geoip")
async def look_up_caller(request: Request) -> GeoIpResult:
    address = await get_client_address(request)
    snapshot: LocationSnapshot = await request.app.state.location_cache.get_snapshot()
    exit_location = snapshot.locations_by_exit_address.get(address)
    return locate_address(request.app.state.geoip_databases, address, exit_location)
