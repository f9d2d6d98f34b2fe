from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import APIRouter, FastAPI
from starlette.types import Lifespan

from duskway.aliases.router import router as aliases_router
from duskway.analytics.router import router as analytics_router
from duskway.body_limit import BodyLimitMiddleware
from duskway.cache_control import NoStoreMiddleware
from duskway.change_feed import ChangeFeed
from duskway.credentials.router import router as credentials_router
from duskway.database import open_session_factory
from duskway.devices.router import router as devices_router
from duskway.errors import add_error_handlers, describe_errors
from duskway.events.router import router as events_router
from duskway.gateway.router import router as gateway_router
from duskway.geoip.databases import GeoIpDatabases
from duskway.geoip.router import router as geoip_router
from duskway.health import router as health_router
from duskway.legal.router import router as legal_router
from duskway.locations.router import router as locations_router
from duskway.metrics import MetricsMiddleware
from duskway.metrics import router as metrics_router
from duskway.rate_limits import RateLimiter, create_counter_storage
from duskway.settings import ApiSettings
from duskway.subscriptions.router import router as subscriptions_router
from duskway.subscriptions.verifier import StoreVerifiers

# Routes are matched in order, so the most requested come first.
ROUTERS = (
    locations_router,
    geoip_router,
    subscriptions_router,
    credentials_router,
    devices_router,
    aliases_router,
    events_router,
    gateway_router,
    analytics_router,
    legal_router,
    health_router,
    metrics_router,
)


def create_app(settings: ApiSettings, store_verifiers: StoreVerifiers) -> FastAPI:
    app = assemble_app(ROUTERS, connect_to_database)
    app.add_middleware(MetricsMiddleware)
    app.state.settings = settings
    app.state.store_verifiers = store_verifiers
    app.state.change_feed = ChangeFeed(settings.database_url)
    app.state.rate_limiter = RateLimiter(
        create_counter_storage(settings.broker_url), settings.hash_secret
    )
    app.state.geoip_databases = GeoIpDatabases(settings)
    return app


def create_openapi_document() -> dict[str, Any]:
    return assemble_app(ROUTERS).openapi()


def assemble_app(
    routers: Iterable[APIRouter], lifespan: Lifespan[FastAPI] | None = None
) -> FastAPI:
    """Serve `routers` with the API's error bodies, body limit and cache policy."""
    app = FastAPI(
        title="Duskway API",
        version=version("duskway"),
        lifespan=lifespan,
        openapi_url=None,
        # Behind the TLS proxy, the redirect would lead to an http:// URL.
        redirect_slashes=False,
        responses=describe_errors(400, 413, 422, 429, 503),
        generate_unique_id_function=lambda route: route.name,
        # Spans and log records of FastAPI's OpenTelemetry support describe single requests.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    for router in routers:
        app.include_router(router)
    return app


@asynccontextmanager
async def connect_to_database(app: FastAPI) -> AsyncIterator[None]:
    async with (
        open_session_factory(app.state.settings.database_url) as session_factory,
        app.state.change_feed.listen(),
    ):
        app.state.session_factory = session_factory
        yield
