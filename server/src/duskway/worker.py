"""Runs the periodic jobs on Celery: beat enqueues them and a worker executes them."""

import asyncio
import logging

from celery import Celery
from celery.signals import setup_logging

from duskway.database import open_session_factory
from duskway.jobs import JOB_QUERY_TIMEOUT_SECONDS, JOBS, Job
from duskway.logs import configure_logging
from duskway.subscriptions.verifier import StoreVerifiers

logger = logging.getLogger(__name__)


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging()


def create_celery_app(broker_url: str) -> Celery:
    app = Celery("duskway", broker=broker_url)
    app.conf.update(
        # Reconnect to the broker for as long as it takes.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A job of a few seconds must not wait in a process that is busy with the daily recheck.
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        beat_schedule={
            job.name: {
                "task": job.name,
                "schedule": job.interval,
                # While no worker runs, each message makes the previous one redundant.
                "options": {"expires": job.interval.total_seconds()},
            }
            for job in JOBS
        },
    )
    return app


def register_jobs(app: Celery, database_url: str, verifiers: StoreVerifiers) -> None:
    async def run_job(job: Job) -> None:
        async with open_session_factory(database_url, JOB_QUERY_TIMEOUT_SECONDS) as session_factory:
            await job.run(session_factory, verifiers)

    def register_job(job: Job) -> None:
        @app.task(name=job.name, shared=False)
        def run_task() -> None:
            try:
                asyncio.run(run_job(job))
            except Exception:
                # The next interval is the retry. Celery's own report would lose the job's name.
                logger.exception("Job %s failed", job.name)

    for job in JOBS:
        register_job(job)
