from typing import Annotated

from fastapi import APIRouter, Form

from duskway.analytics.schemas import CrashUpload, EventCounts
from duskway.health import Health
from duskway.locations.router import list_servers
from duskway.locations.schemas import ServerLocation

router = APIRouter()

router.add_api_route(
    "/servers", list_servers, response_model=list[ServerLocation], responses={304: {}}
)


@router.post("/analytics/counts", status_code=204)
async def upload_counts(body: EventCounts) -> None:
    """Validate the counts, and discard them."""


@router.post("/analytics/crashes", status_code=204)
async def upload_crash(
    upload: Annotated[CrashUpload, Form(media_type="multipart/form-data")],
) -> None:
    """Validate the report, and discard it."""


@router.get("/health")
async def check_health() -> Health:
    return Health(status="ok")
