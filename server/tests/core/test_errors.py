import json

import pytest

# deploy/api/etc/nginx/nginx.conf has the same limit.
MAX_BODY_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
COUNTS = json.dumps({"counts": [{"event": "app_opened", "count": 1}]}).encode()


def upload_counts(client, content):
    return client.post("/analytics/counts", content=content, headers=JSON_HEADERS)


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_body_at_the_limit_is_accepted(client):
    assert (await upload_counts(client, COUNTS.ljust(MAX_BODY_BYTES))).status_code == 204


async def test_body_above_the_limit_returns_413(client):
    response = await upload_counts(client, COUNTS.ljust(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_endless_chunked_body_returns_413(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert get_error(await upload_counts(client, generate_chunks())) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b"[" * 20_000, id="deeply nested"),
        pytest.param(b'{"counts": [{"event": "\\ud800", "count": NaN}]}', id="unencodable values"),
    ],
)
async def test_malformed_json_returns_invalid_request(client, content):
    response = await upload_counts(client, content)

    assert get_error(response) in {(400, "invalid_request"), (422, "invalid_request")}


async def test_validation_error_names_the_field(client):
    response = await client.post("/analytics/counts", json={"counts": [{"event": "app_opened"}]})

    assert response.json()["message"] == "body.counts.0.count: Field required"


async def test_unknown_path_returns_404(client):
    assert get_error(await client.get("/absent")) == (404, "not_found")


async def test_unknown_method_returns_405(client):
    assert get_error(await client.put("/servers")) == (405, "method_not_allowed")


async def test_trailing_slash_is_not_redirected(client):
    assert get_error(await client.get("/servers/")) == (404, "not_found")
