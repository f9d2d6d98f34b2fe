"""Makes routes delay, fail or refuse. PUT /fake/faults replaces the list; `[]` clears it."""

import asyncio

from fastapi import APIRouter, Request
from pydantic import Field

from duskway.errors import ApiError
from duskway.schemas import ApiModel


class Fault(ApiModel):
    path: str = Field(default="/", description="Applies to every path with this prefix.")
    method: str | None = None
    delay_seconds: float = Field(default=0, ge=0)
    status: int | None = Field(default=None, ge=400, le=599)
    code: str = "injected_fault"

    def matches_request(self, request: Request) -> bool:
        is_same_method = self.method is None or self.method.upper() == request.method
        return is_same_method and request.url.path.startswith(self.path)


router = APIRouter(include_in_schema=False)


@router.put("/fake/faults", status_code=204)
async def replace_faults(faults: list[Fault], request: Request) -> None:
    request.app.state.faults = faults


async def apply_faults(request: Request) -> None:
    for fault in request.app.state.faults:
        if fault.matches_request(request):
            await asyncio.sleep(fault.delay_seconds)
            if fault.status is not None:
                raise ApiError(fault.status, fault.code, "Injected through PUT /fake/faults.")
