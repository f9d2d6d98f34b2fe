"""Error responses. Every body is `{code, message}`, and `code` is stable."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection

from duskway.database import DatabaseUnavailableError
from duskway.schemas import ApiModel

logger = logging.getLogger(__name__)

RETRY_AFTER_OUTAGE_SECONDS = 5
FRAMEWORK_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal for the caller. `message` is for developers and holds no request value."""

    def __init__(
        self, status: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorBody(code=self.code, message=self.message)
        return JSONResponse(body.model_dump(), self.status, self.headers)


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which documents `statuses` in the OpenAPI file."""
    return {
        status: {"model": ErrorBody, "description": HTTPStatus(status).name.replace("_", " ")}
        for status in statuses
    }


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: HTTPConnection, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: HTTPConnection, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, "invalid_request")
        return ApiError(error.status_code, code, error.detail, error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _: HTTPConnection, error: RequestValidationError
    ) -> JSONResponse:
        problem = error.errors()[0]
        message = f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}"
        # A JSON key can hold a lone surrogate, which UTF-8 cannot encode.
        encodable_message = message.encode(errors="replace").decode()
        return ApiError(422, "invalid_request", encodable_message).to_response()

    @app.exception_handler(DatabaseUnavailableError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(StorageError)
    async def handle_outage(_: HTTPConnection, error: Exception) -> JSONResponse:
        # Only the broker's message is unsafe to log: it can quote a counter's key.
        cause = "Cannot use the broker at BROKER_URL" if isinstance(error, StorageError) else error
        logger.warning("Answered 503: %s", cause)
        return ApiError(
            503,
            "service_unavailable",
            "The service is temporarily unavailable.",
            {"Retry-After": str(RETRY_AFTER_OUTAGE_SECONDS)},
        ).to_response()

    # Starlette raises the error again after this response, and the server logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: HTTPConnection, __: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "The server failed to answer.").to_response()
