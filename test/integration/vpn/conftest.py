import pytest

from testbed.api import DEV_STORE_COMMAND, Api
from testbed.deployment import FRANKFURT, TOKYO, TORONTO, Deployment
from testbed.leaks import LeakMonitor
from testbed.network import Network
from testbed.phone import Phone


@pytest.fixture(scope="package")
def network():
    with Network() as network:
        yield network


@pytest.fixture(scope="package")
def api(network):
    return Api(network, command=DEV_STORE_COMMAND)


@pytest.fixture(scope="package")
def deployment(network, api):
    deployment = Deployment(network, api)
    for location in (TORONTO, FRANKFURT, TOKYO):
        deployment.add_gateway(location)
    return deployment


@pytest.fixture
def gateway(deployment):
    return deployment.gateways[0]


@pytest.fixture
def ipv4_only_gateway(deployment):
    return deployment.gateways[1]


@pytest.fixture
def website(deployment):
    return deployment.website.host


@pytest.fixture
def device(deployment, gateway, ipv4_only_gateway):
    device = deployment.register_device()
    gateway.wait_for_credential(device.credential)
    ipv4_only_gateway.wait_for_credential(device.credential)
    return device


@pytest.fixture
def add_client(deployment):
    clients = []

    def add_client():
        clients.append(deployment.add_client())
        return clients[-1]

    yield add_client
    for client in clients:
        client.disconnect()
        deployment.network.remove_host(client.host)


@pytest.fixture
def client(add_client):
    return add_client()


@pytest.fixture
def connected_client(client, gateway, device):
    assert client.connect(gateway.hostname, device.credential) is None
    return client


@pytest.fixture
def phone(network, client):
    phone = Phone(network, client)
    yield phone
    phone.system.close()


@pytest.fixture
def leak_monitor(network, client):
    return LeakMonitor(network.isp, client.host)


@pytest.fixture
def stop_api(api):
    """Return a function that stops the API until the end of the test."""
    yield api.process.stop
    if not api.process.is_running:
        api.process.start()
        api.wait_until_ready()
