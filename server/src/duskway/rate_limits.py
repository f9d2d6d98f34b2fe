"""Rate limits shared by all API processes through the broker.

A counter's key is a keyed hash of the caller and the current window, and expires with the
window. The broker never holds an address or a deviceId, and keys of different windows cannot
be linked.
"""

import hmac
import math
import time
from ipaddress import IPv6Address

from fastapi import Request, params
from limits import RateLimitItem, parse
from limits.aio.storage import Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.storage import storage_from_string
from pydantic import SecretStr

from duskway.dependencies import ClientAddressDep
from duskway.devices.auth import DeviceDep
from duskway.errors import ApiError

BROKER_TIMEOUT_SECONDS = 2
IPV6_PREFIX_BYTES = 8


def create_counter_storage(broker_url: str) -> Storage:
    storage = storage_from_string(
        f"async+{broker_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=BROKER_TIMEOUT_SECONDS,
        socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
    )
    assert isinstance(storage, Storage)
    return storage


class RateLimiter:
    def __init__(self, storage: Storage, hash_secret: SecretStr) -> None:
        self._storage = storage
        self._strategy = FixedWindowRateLimiter(storage)
        self._hash_key = hash_secret.get_secret_value().encode()

    async def count_request(self, name: str, limit: RateLimitItem, caller: bytes) -> None:
        """Count one request of `caller`, and raise a 429 error once it exceeds `limit`."""
        window_index, elapsed_seconds = divmod(time.time(), limit.get_expiry())
        message = f"rate-limit:{name}:{window_index}:".encode() + caller
        caller_hash = hmac.digest(self._hash_key, message, "sha256")[:16].hex()
        if not await self._strategy.hit(limit, name, caller_hash):
            retry_after = math.ceil(limit.get_expiry() - elapsed_seconds)
            raise ApiError(
                429,
                "rate_limited",
                f"The {name} limit is {limit}.",
                {"Retry-After": str(retry_after)},
            )

    async def check_broker(self) -> None:
        """Raise `limits.errors.StorageError` if the broker does not answer."""
        await self._storage.get("health")


def limit_by_address(name: str, rate: str) -> params.Depends:
    """Limit each IPv4 address or IPv6 /64 to `rate`, such as "600/minute"."""
    limit = parse(rate)

    async def count_request(request: Request, address: ClientAddressDep) -> None:
        is_ipv6 = isinstance(address, IPv6Address)
        caller = address.packed[:IPV6_PREFIX_BYTES] if is_ipv6 else address.packed
        await request.app.state.rate_limiter.count_request(name, limit, caller)

    return params.Depends(count_request)


def limit_by_device(name: str, rate: str) -> params.Depends:
    """Limit each authenticated device to `rate`, such as "30/minute"."""
    limit = parse(rate)

    async def count_request(request: Request, device: DeviceDep) -> None:
        await request.app.state.rate_limiter.count_request(name, limit, device.id.bytes)

    return params.Depends(count_request)
