import re

import pytest

PATHS = ["/privacy", "/terms"]


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [("/privacy", "for 180 days at most"), ("/terms", "up to 10 Hidden Email aliases")],
)
async def test_page_states_the_enforced_limit(client, path, expected_text):
    assert expected_text in (await client.get(path)).text


@pytest.mark.parametrize("path", PATHS)
async def test_page_refers_only_to_the_two_pages(client, path):
    html = (await client.get(path)).text

    assert set(re.findall(r'(?:href|src)="([^"]*)"', html)) == {"privacy", "terms"}
