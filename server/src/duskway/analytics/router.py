from typing import Annotated

from fastapi import APIRouter, Form

from duskway.analytics import service
from duskway.analytics.schemas import CrashUpload, EventCounts
from duskway.database import SessionDep
from duskway.rate_limits import limit_by_address

COUNTS_RATE = "600/minute"
CRASHES_RATE = "60/minute"

router = APIRouter(prefix="/analytics", tags=["analytics"])


@router.post("/counts", status_code=204, dependencies=[limit_by_address("counts", COUNTS_RATE)])
async def upload_counts(body: EventCounts, session: SessionDep) -> None:
    await service.add_event_counts(session, body.counts)


@router.post("/crashes", status_code=204, dependencies=[limit_by_address("crashes", CRASHES_RATE)])
async def upload_crash(
    upload: Annotated[CrashUpload, Form(media_type="multipart/form-data")], session: SessionDep
) -> None:
    service.add_crash_report(session, upload)
