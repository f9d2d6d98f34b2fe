"""The production worker and beat, on Redis."""

from datetime import UTC, datetime, timedelta

from operations.actions import (
    create_alias,
    enqueue_job,
    is_entitled,
    purchase_subscription,
    wait_for_notice,
)
from testbed.waiting import wait_until


def test_scheduled_job_sends_the_alias_notice(api, subscriber):
    wait_for_notice(api, create_alias(api, subscriber))


def test_recheck_job_ends_a_subscription_that_lapsed_without_notification(api, device):
    token = purchase_subscription(api, device, expires_at=datetime.now(UTC) - timedelta(hours=1))
    assert is_entitled(api, device)
    api.play_store.set_purchase(token, "EXPIRED")

    enqueue_job(api, "recheck_expiring_subscriptions")

    wait_until(lambda: not is_entitled(api, device), "the entitlement ends")


def test_purge_job_deletes_an_expired_credential(api, device):
    condition = f"WHERE device_id = '{device.id}'"
    api.execute_sql(f"UPDATE credentials SET expires_on = '2020-01-01' {condition}")

    enqueue_job(api, "purge_expired_credentials")

    wait_until(
        lambda: not api.execute_sql(f"SELECT 1 FROM credentials {condition}"),
        "the credential is deleted",
    )
