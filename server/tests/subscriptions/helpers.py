from datetime import UTC, datetime, timedelta
from uuid import UUID

from duskway.subscriptions.service import get_device_subscriber


def add_to_now(**duration):
    """Return a time with whole seconds, which both stores' formats represent exactly."""
    return datetime.now(UTC).replace(microsecond=0) + timedelta(**duration)


def get_expiry(entitlement):
    return datetime.fromisoformat(entitlement["expiresAt"])


async def submit_transaction(device, receipt):
    return await device.post("/entitlement", json={"store": "app_store", "receipt": receipt})


async def submit_token(device, token):
    return await device.post("/entitlement", json={"store": "play_store", "receipt": token})


async def notify_play_store(client, play_store, token, **options):
    request = play_store.build_notification(token, **options)
    return await client.post("/webhooks/play-store", **request)


async def fetch_entitlement(device):
    return (await device.get("/entitlement")).raise_for_status().json()


async def is_active(device):
    return (await fetch_entitlement(device))["active"]


async def find_subscriber(session_factory, device):
    async with session_factory() as session:
        return await get_device_subscriber(session, UUID(device.headers["X-Device-Id"]))


def get_error(response):
    return response.status_code, response.json().get("code")
