"""The page behind a notice's link, on which an inbox stops or allows a subscriber's aliases."""

import uuid
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.models import Alias, AliasDestination
from duskway.aliases.service import lock_subscriber
from duskway.aliases.templating import templates
from duskway.database import SessionDep
from duskway.dependencies import SettingsDep

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

router = APIRouter(prefix="/stop", include_in_schema=False)


@router.get("/{token}")
async def show_stop_page(token: str, session: SessionDep, settings: SettingsDep) -> HTMLResponse:
    # Mail scanners open links, so this route changes nothing.
    destination = await find_destination(session, token)
    return await render_page(session, destination, settings.alias_domain)


@router.post("/{token}")
async def confirm_stop_page(
    token: str, session: SessionDep, settings: SettingsDep, allow: Annotated[bool, Form()] = False
) -> HTMLResponse:
    if destination := await find_destination(session, token):
        await lock_subscriber(session, destination.subscriber_id)
        destination.is_stopped = not allow
        if destination.is_stopped:
            await session.execute(
                update(Alias).filter_by(destination_id=destination.id).values(enabled=False)
            )
    return await render_page(session, destination, settings.alias_domain, was_allowed=allow)


async def find_destination(session: AsyncSession, token: str) -> AliasDestination | None:
    try:
        destination_id = uuid.UUID(token)
    except ValueError:
        return None
    return await session.get(AliasDestination, destination_id)


async def render_page(
    session: AsyncSession,
    destination: AliasDestination | None,
    alias_domain: str,
    *,
    was_allowed: bool = False,
) -> HTMLResponse:
    template = templates.get_template("stop_page.html")
    if destination is None:
        return HTMLResponse(template.render(state="unknown", addresses=[]), 404, PAGE_HEADERS)
    names = await session.scalars(
        select(Alias.name).filter_by(destination_id=destination.id).order_by(Alias.created_at)
    )
    state = "stopped" if destination.is_stopped else "allowed" if was_allowed else "active"
    addresses = [f"{name}@{alias_domain}" for name in names]
    return HTMLResponse(template.render(state=state, addresses=addresses), headers=PAGE_HEADERS)
