from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from duskway.database import SessionDep
from duskway.locations.models import Location
from duskway.schemas import ApiModel

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(request: Request, session: SessionDep) -> Health:
    """Answer 200 while PostgreSQL and the broker answer, and 503 otherwise."""
    await session.execute(select(Location.id).limit(1))
    await request.app.state.rate_limiter.check_broker()
    return Health(status="ok")
