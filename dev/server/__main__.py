"""The dev server: API, jobs, forwarder and mail sink in one process, with no broker."""

import asyncio
import logging

from dev.server.databases import create_database_if_missing
from dev.server.environment import apply_dev_environment
from dev.server.mail import run_mail_services
from dev.server.seed import seed_locations
from dev.server.serving import serve_with_cors
from dev.server.store_verifier import create_dev_store_verifiers
from duskway.app import create_app
from duskway.commands import exit_on_database_outage
from duskway.database import SessionFactory, open_session_factory
from duskway.jobs import JOB_QUERY_TIMEOUT_SECONDS, JOBS, Job
from duskway.logs import configure_logging
from duskway.migrations import migrate_database
from duskway.settings import ApiSettings
from duskway.subscriptions.verifier import StoreVerifiers

logger = logging.getLogger("duskway.dev")


async def repeat_job(job: Job, session_factory: SessionFactory, verifiers: StoreVerifiers) -> None:
    while True:
        try:
            await job.run(session_factory, verifiers)
        except Exception:
            logger.exception("Job %s failed", job.name)
        await asyncio.sleep(job.interval.total_seconds())


async def run_services(settings: ApiSettings) -> None:
    verifiers = create_dev_store_verifiers()
    app = create_app(settings, verifiers)
    async with (
        open_session_factory(settings.database_url, JOB_QUERY_TIMEOUT_SECONDS) as session_factory,
        run_mail_services(),
    ):
        async with session_factory.begin() as session:
            await seed_locations(session)
        jobs = [asyncio.create_task(repeat_job(job, session_factory, verifiers)) for job in JOBS]
        try:
            await serve_with_cors(app, settings, "Duskway API")
        finally:
            for job in jobs:
                job.cancel()
            await asyncio.wait(jobs)


def main() -> None:
    configure_logging()
    with apply_dev_environment() as settings, exit_on_database_outage():
        asyncio.run(create_database_if_missing(settings.database_url))
        migrate_database(settings.database_url)
        asyncio.run(run_services(settings))


if __name__ == "__main__":
    main()
