import asyncio
import re
from uuid import uuid4

import pytest

from tests.aliases.helpers import (
    DESTINATION,
    create_alias,
    list_aliases,
    open_subscriber_client,
    post_alias,
    set_enabled,
)
from tests.subscriptions.helpers import get_error


@pytest.fixture
async def other_subscriber(app, client):
    async with open_subscriber_client(app, client) as device:
        yield device


async def expire_subscription(client):
    response = await client.post("/webhooks/app-store", json={"signedPayload": "expire dev:first"})
    response.raise_for_status()


async def test_create_alias_returns_an_enabled_alias(subscriber):
    response = await post_alias(subscriber)
    alias = response.json()
    assert response.status_code == 201
    assert re.fullmatch(r"[a-z]+\.[a-z]+\d{6}@alias\.example\.com", alias["alias"])
    assert (alias["destination"], alias["label"], alias["enabled"]) == (DESTINATION, "Shops", True)


async def test_list_returns_aliases_oldest_first(subscriber):
    created = [await create_alias(subscriber, label=label) for label in "CAB"]
    assert await list_aliases(subscriber) == created


async def test_list_is_empty_for_a_free_device(subscriber, device_client):
    await create_alias(subscriber)
    assert await list_aliases(device_client) == []


async def test_create_alias_returns_402_for_a_free_device(device_client):
    assert get_error(await post_alias(device_client)) == (402, "subscription_required")


async def test_create_alias_returns_402_after_a_lapse(client, subscriber):
    await expire_subscription(client)
    assert get_error(await post_alias(subscriber)) == (402, "subscription_required")


async def test_aliases_stay_manageable_after_a_lapse(client, subscriber):
    alias = await create_alias(subscriber)
    await expire_subscription(client)
    assert (await set_enabled(subscriber, alias, False)).status_code == 200
    assert (await subscriber.delete(f"/aliases/{alias['id']}")).status_code == 204


async def test_create_alias_returns_409_at_limit(subscriber):
    for _ in range(10):
        await create_alias(subscriber)
    assert get_error(await post_alias(subscriber)) == (409, "alias_limit_reached")


async def test_limit_holds_for_concurrent_requests_of_several_devices(app, client, subscriber):
    async with (
        open_subscriber_client(app, client, "dev:first") as second,
        open_subscriber_client(app, client, "dev:first") as third,
    ):
        responses = await asyncio.gather(*map(post_alias, [subscriber, second, third] * 6))
    assert sorted(response.status_code for response in responses) == [201] * 10 + [409] * 8


async def test_aliases_return_after_restore(app, client, subscriber):
    alias = await create_alias(subscriber)
    async with open_subscriber_client(app, client, "dev:first") as reinstalled:
        assert await list_aliases(reinstalled) == [alias]


async def test_concurrent_repeats_of_an_id_create_one_alias(subscriber):
    alias_id = str(uuid4())
    results = await asyncio.gather(*(create_alias(subscriber, id=alias_id) for _ in range(5)))
    assert results == await list_aliases(subscriber) * 5


async def test_repeated_id_returns_the_alias_at_limit(subscriber):
    aliases = [await create_alias(subscriber) for _ in range(10)]
    assert await create_alias(subscriber, id=aliases[-1]["id"]) == aliases[-1]


async def test_another_owners_id_creates_a_separate_alias(subscriber, other_subscriber):
    alias = await create_alias(subscriber)
    assert (await create_alias(other_subscriber, id=alias["id"]))["alias"] != alias["alias"]


async def test_post_that_arrives_after_its_delete_creates_nothing(subscriber):
    alias_id = str(uuid4())
    assert (await subscriber.delete(f"/aliases/{alias_id}")).status_code == 404
    assert get_error(await post_alias(subscriber, id=alias_id)) == (410, "alias_deleted")
    assert await list_aliases(subscriber) == []


async def test_post_that_races_its_delete_leaves_no_alias(subscriber):
    for alias_id in (str(uuid4()) for _ in range(5)):
        await asyncio.gather(
            post_alias(subscriber, id=alias_id), subscriber.delete(f"/aliases/{alias_id}")
        )
    assert await list_aliases(subscriber) == []


async def test_delete_removes_the_alias(subscriber):
    deleted, kept = await create_alias(subscriber), await create_alias(subscriber)
    assert (await subscriber.delete(f"/aliases/{deleted['id']}")).status_code == 204
    assert await list_aliases(subscriber) == [kept]


@pytest.mark.parametrize("change", [{"enabled": False}, {"label": ""}])
async def test_patch_changes_only_the_given_field(subscriber, change):
    alias = await create_alias(subscriber)
    await subscriber.patch(f"/aliases/{alias['id']}", json=change)
    assert await list_aliases(subscriber) == [alias | change]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_another_owners_alias_returns_404(subscriber, other_subscriber, method):
    alias = await create_alias(subscriber)
    response = await other_subscriber.request(
        method, f"/aliases/{alias['id']}", json={"enabled": False}
    )
    assert get_error(response) == (404, "alias_not_found")
    assert await list_aliases(subscriber) == [alias]


@pytest.mark.parametrize("label", ["", "🛒" * 40, "<b>'; DROP\0", " קניות\n"])
async def test_label_is_stored_as_given(subscriber, label):
    await create_alias(subscriber, label=label)
    assert (await list_aliases(subscriber))[0]["label"] == label


async def test_label_of_41_characters_returns_422(subscriber):
    assert (await post_alias(subscriber, label="x" * 41)).status_code == 422


async def test_pasted_destination_is_stored_clean(subscriber):
    alias = await create_alias(subscriber, destination=" Jane <jane.doe@INBOX.example>\n")
    assert alias["destination"] == DESTINATION


async def test_destination_without_at_sign_returns_422(subscriber):
    response = await post_alias(subscriber, destination="inbox.example")
    assert get_error(response) == (422, "invalid_destination")
