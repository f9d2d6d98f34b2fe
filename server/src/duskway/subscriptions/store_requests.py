"""HTTP requests to the stores, with every failure mapped to StoreUnavailableError."""

import asyncio
from functools import cache
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from duskway.subscriptions.errors import StoreUnavailableError

# Below the app's 10 s request timeout, so that the app receives the 503 response.
TIMEOUT_SECONDS = 8

ModelT = TypeVar("ModelT", bound=BaseModel)

# Loading the trust store blocks the event loop for about 20 ms.
get_ssl_context = cache(httpx.create_ssl_context)


async def send_request(request: httpx.Request) -> httpx.Response:
    # A client per request: the worker runs each job in a new event loop.
    try:
        async with (
            asyncio.timeout(TIMEOUT_SECONDS),
            httpx.AsyncClient(verify=get_ssl_context(), timeout=None) as client,
        ):
            return await client.send(request)
    except (httpx.HTTPError, TimeoutError) as error:
        raise StoreUnavailableError(
            f"The request to {request.url.host} failed ({type(error).__name__})."
        ) from error


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    host = response.url.host
    if response.status_code != httpx.codes.OK:
        raise StoreUnavailableError(f"{host} answered with status {response.status_code}.")
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"{host} answered with an invalid {model.__name__}.") from error
