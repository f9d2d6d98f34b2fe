from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from duskway.errors import ApiError

MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Answers 413 to a body above MAX_BODY_BYTES.

    Starlette's middleware counts streamed bodies. It answers an excessive Content-Length in
    plain text, so that case is refused here with the API's error body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        length = Headers(scope=scope).get("content-length", "") if scope["type"] == "http" else ""
        if length.isdecimal() and int(length) > MAX_BODY_BYTES:
            error = ApiError(413, "body_too_large", f"The body exceeds {MAX_BODY_BYTES} bytes.")
            await error.to_response()(scope, receive, send)
        else:
            await self._app(scope, receive, send)
