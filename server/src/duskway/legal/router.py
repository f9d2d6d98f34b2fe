"""The privacy policy and the terms, which the app and the store listings link to."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from duskway.aliases.service import MAX_ALIAS_COUNT
from duskway.analytics.jobs import CRASH_REPORT_RETENTION
from duskway.credentials.service import CREDENTIAL_LIFETIME
from duskway.subscriptions.service import MAX_LINKED_DEVICES

HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

templates = Environment(
    loader=PackageLoader("duskway.legal"), autoescape=True, undefined=StrictUndefined
)
router = APIRouter(include_in_schema=False)


def render_page(template_name: str) -> HTMLResponse:
    # The figures come from the code that enforces them, so the text cannot drift.
    html = templates.get_template(template_name).render(
        credential_days=CREDENTIAL_LIFETIME.days,
        crash_report_days=CRASH_REPORT_RETENTION.days,
        max_alias_count=MAX_ALIAS_COUNT,
        max_device_count=MAX_LINKED_DEVICES,
    )
    return HTMLResponse(html, headers=HEADERS)


@router.get("/privacy")
async def show_privacy_policy() -> HTMLResponse:
    return render_page("privacy.html")


@router.get("/terms")
async def show_terms() -> HTMLResponse:
    return render_page("terms.html")
