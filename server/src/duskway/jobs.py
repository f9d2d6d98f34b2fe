"""The periodic jobs. Each is idempotent and takes no argument from the broker."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.jobs import purge_deleted_alias_ids, send_destination_notices
from duskway.analytics.jobs import purge_crash_reports
from duskway.credentials.jobs import purge_expired_credentials
from duskway.database import SessionFactory
from duskway.gateway.jobs import prune_credential_changes
from duskway.subscriptions.jobs import (
    end_expired_grace_periods,
    purge_unclaimed_subscriptions,
    recheck_expiring_subscriptions,
    recheck_open_subscriptions,
)
from duskway.subscriptions.verifier import StoreVerifiers

# A purge can delete a whole day's rows in one statement.
JOB_QUERY_TIMEOUT_SECONDS = 600

JobFunction = Callable[[SessionFactory, StoreVerifiers], Awaitable[None]]


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: JobFunction


def define_store_job(function: JobFunction, interval: timedelta) -> Job:
    """Define a job that calls the stores and opens its own transactions."""
    return Job(function.__name__, interval, function)


def define_database_job(
    function: Callable[[AsyncSession], Awaitable[None]], interval: timedelta
) -> Job:
    """Define a job that runs in one transaction."""

    async def run_in_transaction(session_factory: SessionFactory, _: StoreVerifiers) -> None:
        async with session_factory.begin() as session:
            await function(session)

    return Job(function.__name__, interval, run_in_transaction)


JOBS = (
    define_database_job(send_destination_notices, timedelta(seconds=10)),
    define_database_job(end_expired_grace_periods, timedelta(minutes=1)),
    define_store_job(recheck_expiring_subscriptions, timedelta(minutes=10)),
    define_database_job(purge_expired_credentials, timedelta(hours=1)),
    define_database_job(purge_crash_reports, timedelta(hours=1)),
    define_database_job(prune_credential_changes, timedelta(hours=1)),
    define_store_job(recheck_open_subscriptions, timedelta(days=1)),
    define_database_job(purge_unclaimed_subscriptions, timedelta(days=1)),
    define_database_job(purge_deleted_alias_ids, timedelta(days=1)),
)
