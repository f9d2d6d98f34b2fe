from datetime import timedelta

import pytest

from duskway.jobs import JOBS


@pytest.mark.parametrize(
    "name",
    [
        "prune_credential_changes",
        "purge_crash_reports",
        "purge_deleted_alias_ids",
        "purge_expired_credentials",
        "purge_unclaimed_subscriptions",
    ],
)
def test_retention_job_is_scheduled_at_least_daily(name):
    intervals = {job.name: job.interval for job in JOBS}

    assert intervals[name] <= timedelta(days=1)
