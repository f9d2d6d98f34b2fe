"""Kills one part at a time under write load, and starts it again as its unit would."""

from contextlib import contextmanager

import pytest

from operations.actions import create_alias, wait_for_notice
from operations.load import WriteLoad
from testbed.gateway import REPLICA_PATH
from testbed.traffic import fetch_exit_address
from testbed.waiting import wait_until

API_UNITS = ["duskway-api@8000", "duskway-api@8001"]


@pytest.fixture(scope="module")
def unaffected_client(deployment):
    """A client of the second gateway, which no test touches."""
    client, device = deployment.add_client(), deployment.register_device()
    deployment.gateways[1].wait_for_credential(device.credential)
    assert client.connect(deployment.gateways[1].hostname, device.credential) is None
    return client


@pytest.fixture
def run_under_load(api, deployment, unaffected_client):
    """Run a block under load, then assert what must hold after any fault."""

    @contextmanager
    def run_under_load():
        tunnel_id = unaffected_client.get_tunnel()["uniqueid"]
        with WriteLoad(api) as load:
            load.wait_for_successes()
            yield load
            load.wait_for_successes()

        assert {status for status in load.statuses if status >= 300} <= {503}
        assert load.device_ids <= set(api.execute_sql("SELECT id FROM devices"))
        usernames = set(load.usernames.values())
        assert usernames <= set(api.execute_sql("SELECT username FROM credentials"))
        for gateway in deployment.gateways:
            wait_for_usernames(gateway, usernames)
        wait_until(lambda: len(deployment.list_location_ids()) == 2, "both locations are listed")
        assert unaffected_client.get_tunnel()["uniqueid"] == tunnel_id

    return run_under_load


@pytest.fixture
def kill_services(api, deployment, unaffected_client):
    """Keep services of the API host dead during a block, in which tunnels must still work."""

    @contextmanager
    def kill_services(*names):
        for name in names:
            api.services.processes[name].kill()
        try:
            yield
            assert (
                fetch_exit_address(unaffected_client.host)
                == deployment.gateways[1].host.ipv4_address
            )
        finally:
            api.services.run_systemctl("start", *names)

    return kill_services


def wait_for_usernames(gateway, usernames):
    command = ("sqlite3", "-readonly", REPLICA_PATH, "SELECT username FROM credentials")
    wait_until(
        lambda: usernames <= set(gateway.host.run(*command).stdout.split()),
        f"{gateway.hostname} has every acknowledged credential",
    )


def test_second_api_process_serves_while_one_is_down(run_under_load, kill_services):
    with run_under_load() as load, kill_services(API_UNITS[0]):
        load.wait_for_successes()


def test_api_answers_503_while_all_its_processes_are_down(run_under_load, kill_services):
    with run_under_load() as load, kill_services(*API_UNITS):
        load.wait_for_refusals()


@pytest.mark.parametrize("service", ["postgresql", "redis-server"])
def test_api_and_jobs_recover_from_an_outage(
    api, run_under_load, kill_services, subscriber, service
):
    with run_under_load() as load, kill_services(service):
        load.wait_for_refusals()

    wait_for_notice(api, create_alias(api, subscriber))


def test_tunnel_continues_while_its_agent_is_down(run_under_load, gateway, client, device):
    gateway.wait_for_credential(device.credential)
    assert client.connect(gateway.hostname, device.credential) is None

    with run_under_load() as load:
        gateway.agent.kill()
        load.wait_for_successes()
        exit_address = fetch_exit_address(client.host)
        gateway.agent.start()

    assert exit_address == gateway.host.ipv4_address


def test_restarted_gateway_accepts_a_credential_issued_while_it_was_down(
    run_under_load, deployment, gateway, client, unaffected_client
):
    processes = [gateway.unbound, gateway.freeradius, gateway.strongswan, gateway.agent]

    with run_under_load():
        for process in processes:
            process.kill()
        device = deployment.register_device()
        unaffected_client_exit_address = fetch_exit_address(unaffected_client.host)
        for process in processes:
            process.start()
        gateway.wait_until_ready()

    assert unaffected_client_exit_address == deployment.gateways[1].host.ipv4_address
    gateway.wait_for_credential(device.credential)
    assert client.connect(gateway.hostname, device.credential) is None
    assert fetch_exit_address(client.host) == gateway.host.ipv4_address
