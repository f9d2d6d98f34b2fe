"""Request dependencies that every package shares."""

from ipaddress import IPv4Address, IPv6Address, ip_address
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from duskway.errors import ApiError
from duskway.settings import ApiSettings

IpAddress = IPv4Address | IPv6Address


async def get_settings(connection: HTTPConnection) -> ApiSettings:
    settings: ApiSettings = connection.app.state.settings
    return settings


SettingsDep = Annotated[ApiSettings, Depends(get_settings)]


def parse_address(text: str) -> IpAddress:
    address = ip_address(text.strip())
    if isinstance(address, IPv4Address):
        return address
    # A dual-stack socket reports an IPv4 peer as ::ffff:a.b.c.d. `packed` drops a zone index.
    return address.ipv4_mapped or IPv6Address(address.packed)


async def get_client_address(connection: HTTPConnection) -> IpAddress:
    """Return the nearest hop, peer first and then X-Forwarded-For, outside TRUSTED_PROXIES.

    Uvicorn's proxy middleware is not used because it keeps recent client addresses in a cache.
    """
    trusted_proxies = (await get_settings(connection)).trusted_proxies
    forwarded = ",".join(connection.headers.getlist("x-forwarded-for"))
    hops = forwarded.split(",") if forwarded else []
    try:
        address = parse_address(connection.client.host if connection.client else "")
        while hops and any(address in network for network in trusted_proxies):
            address = parse_address(hops.pop())
    except ValueError:
        raise ApiError(
            400, "invalid_client_address", "X-Forwarded-For must list IP addresses."
        ) from None
    return address


ClientAddressDep = Annotated[IpAddress, Depends(get_client_address)]
