from uuid import uuid4

import pytest
from prometheus_client.parser import text_string_to_metric_families


@pytest.fixture
def scrape_metrics(client, settings):
    headers = {"Authorization": f"Bearer {settings.metrics_token.get_secret_value()}"}
    return lambda: client.get("/metrics", headers=headers)


def count_requests(response, **labels):
    return sum(
        sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == "duskway_http_request_duration_seconds_count" and sample.labels == labels
    )


async def test_metrics_count_requests_by_route_and_status(client, scrape_metrics):
    labels = {"method": "POST", "route": "/analytics/counts", "status": "422"}
    previous_count = count_requests(await scrape_metrics(), **labels)

    await client.post("/analytics/counts")

    assert count_requests(await scrape_metrics(), **labels) == previous_count + 1


async def test_metrics_hold_no_request_value(client, scrape_metrics):
    marker = uuid4().hex
    await client.delete(f"/aliases/{marker}")
    await client.request(marker, f"/{marker}")

    text = (await scrape_metrics()).text

    assert 'route="/aliases/{' in text
    assert marker not in text.lower()


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
async def test_metrics_return_404_without_the_token(client, headers):
    assert (await client.get("/metrics", headers=headers)).status_code == 404


async def test_metrics_return_404_when_no_token_is_set(scrape_metrics, settings):
    settings.metrics_token = None

    assert (await scrape_metrics()).status_code == 404
