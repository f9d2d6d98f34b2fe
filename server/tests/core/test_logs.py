import logging

import httpx
import pytest

from duskway.logs import RedactingFormatter
from tests.support.waiting import wait_until

MARKER = "marker-value"


@pytest.fixture(autouse=True)
def _format_captured_records(caplog):
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingFormatter())
    yield
    caplog.handler.setFormatter(default_formatter)


@pytest.fixture
async def failed_response(app, live_server_url, caplog):
    @app.get("/failing")
    async def raise_chained_error(value: str):
        try:
            int(value)
        except ValueError as error:
            raise ExceptionGroup(value, [KeyError(value)]) from error

    async with httpx.AsyncClient() as client:
        response = await client.get(f"{live_server_url}/failing", params={"value": MARKER})
    await wait_until(lambda: caplog.text)
    return response, caplog.text, list(caplog.records)


async def test_unhandled_error_returns_500_with_a_code(failed_response):
    response, _, _ = failed_response

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


@pytest.mark.parametrize(
    "expected", ["ExceptionGroup", "KeyError", "ValueError", "in raise_chained_error"]
)
async def test_unhandled_error_logs_types_and_frames(failed_response, expected):
    _, log_text, _ = failed_response

    assert expected in log_text


async def test_unhandled_error_logs_no_request_value(failed_response):
    _, log_text, records = failed_response
    default_text = "".join(logging.Formatter().format(record) for record in records)

    assert MARKER in default_text
    assert MARKER not in log_text


@pytest.mark.parametrize("arguments", [("Refused %s", MARKER), (f"Refused {MARKER}",)])
def test_library_message_is_logged_without_values(caplog, arguments):
    logging.getLogger("library").warning(*arguments)

    assert "WARNING library" in caplog.text
    assert MARKER not in caplog.text


def test_own_message_is_logged_in_full(caplog):
    logging.getLogger("duskway.test").warning("Purged %d rows", 3)

    assert caplog.text == "WARNING duskway.test: Purged 3 rows\n"
