from contextlib import closing
from dataclasses import dataclass

import pytest

from operations.actions import enqueue_job
from operations.api_host import ApiHost
from privacy.journey import Journey
from privacy.production import PrivateTmpNetwork, Production
from privacy.search import Findings, find_markers
from privacy.verbose_logging import enable_logging


@dataclass(frozen=True)
class JourneyFindings:
    during_use: Findings
    after_deletion: Findings


@pytest.fixture(scope="module")
def network():
    with PrivateTmpNetwork() as network:
        yield network


@pytest.fixture(scope="module")
def production(network):
    with closing(ApiHost(network)) as api:
        production = Production(network, api)
        production.mail.provider.start_receiving()
        yield production
        production.mail.provider.stop_receiving()


@pytest.fixture(scope="module")
def findings(production):
    journey = Journey(production)
    journey.use_service()
    during_use = find_markers(production, journey.get_marker_values())
    journey.delete_data()
    production.stop_services()
    return JourneyFindings(during_use, find_markers(production, journey.get_marker_values()))


@pytest.fixture(scope="module")
def control_findings(production, findings):
    """A second journey with logging on. It follows `findings`, whose search must not see it."""
    enable_logging(production)
    production.start_services()
    journey = Journey(production)
    journey.use_service()
    # No real job has an argument.
    enqueue_job(production.api, "purge_expired_credentials", journey.device.id)
    journey.delete_data()
    production.stop_services()
    return find_markers(production, journey.get_marker_values())
