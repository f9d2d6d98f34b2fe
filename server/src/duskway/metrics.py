"""Aggregate request metrics of one API process, in Prometheus format."""

import hmac
import time
from http import HTTPMethod

from fastapi import APIRouter, HTTPException, Request, Response
from prometheus_client import CONTENT_TYPE_LATEST, Histogram, generate_latest
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from duskway.dependencies import SettingsDep

REQUEST_DURATION = Histogram(
    "duskway_http_request_duration_seconds",
    "Time to answer an HTTP request",
    ["method", "route", "status"],
    buckets=(0.005, 0.025, 0.1, 0.5, 2.5, 10),
)
KNOWN_METHODS = frozenset(HTTPMethod)

router = APIRouter()


class MetricsMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        status = 500
        started_at = time.perf_counter()

        async def record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            # Labels come from fixed sets: a request path could hold an alias id or a token.
            method = scope["method"] if scope["method"] in KNOWN_METHODS else "OTHER"
            route = scope["route"].path if "route" in scope else "unmatched"
            REQUEST_DURATION.labels(method, route, status).observe(time.perf_counter() - started_at)


@router.get("/metrics", include_in_schema=False)
async def export_metrics(request: Request, settings: SettingsDep) -> Response:
    """Answer only to the bearer of METRICS_TOKEN; to others the route does not exist."""
    if settings.metrics_token is None or not hmac.compare_digest(
        request.headers.get("authorization", "").encode(),
        f"Bearer {settings.metrics_token.get_secret_value()}".encode(),
    ):
        raise HTTPException(404)
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
