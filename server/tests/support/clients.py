import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx
from asgi_lifespan import LifespanManager

from dev.server.store_verifier import create_dev_store_verifiers
from duskway.app import create_app
from duskway.http_server import bind_socket, create_server
from tests.support.waiting import wait_until

LIFESPAN_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def start_app(settings, store_verifiers=None):
    """Yield a started app. Each app has its own state, like a separate API process."""
    app = create_app(settings, store_verifiers or create_dev_store_verifiers())
    async with LifespanManager(app, LIFESPAN_TIMEOUT_SECONDS, LIFESPAN_TIMEOUT_SECONDS):
        yield app


def create_client(app, address="198.51.100.23", headers=None):
    """Return an in-process client whose requests come from `address`."""
    transport = httpx.ASGITransport(app, client=(address, 50000))
    return httpx.AsyncClient(transport=transport, base_url="http://api.test", headers=headers)


async def register_device(client):
    """Register a new device, and return the headers that authenticate it."""
    device_id = str(uuid4())
    response = await client.post("/devices", headers={"X-Device-Id": device_id})
    token = response.raise_for_status().json()["token"]
    return {"X-Device-Id": device_id, "Authorization": f"Bearer {token}"}


@asynccontextmanager
async def serve_app(app, port=0):
    """Serve an already started `app` on a loopback port, and yield its URL."""
    server = create_server(app)
    server.config.lifespan = "off"
    with bind_socket("127.0.0.1", port) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            await wait_until(lambda: server.started)
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
