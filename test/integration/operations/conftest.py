from contextlib import closing

import pytest

from operations.actions import purchase_subscription
from operations.api_host import ApiHost, PublicNetwork
from testbed.deployment import FRANKFURT, TORONTO, Deployment


@pytest.fixture(scope="package")
def network():
    with PublicNetwork() as network:
        yield network


@pytest.fixture(scope="package")
def api(network):
    with closing(ApiHost(network)) as api:
        api.configure()
        api.follow_section("Start")
        yield api


@pytest.fixture(scope="package")
def deployment(network, api):
    deployment = Deployment(network, api)
    for location in (TORONTO, FRANKFURT):
        deployment.add_gateway(location)
    return deployment


@pytest.fixture
def gateway(deployment):
    return deployment.gateways[0]


@pytest.fixture
def device(deployment):
    return deployment.register_device()


@pytest.fixture
def subscriber(api, device):
    purchase_subscription(api, device)
    return device


@pytest.fixture(scope="package")
def shared_client(deployment):
    return deployment.add_client()


@pytest.fixture
def client(shared_client):
    yield shared_client
    shared_client.disconnect()
