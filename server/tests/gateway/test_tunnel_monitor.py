"""The agent's enforcement, with the API unreachable throughout."""

import time

import pytest

from duskway.gateway.agent import calculate_load
from tests.gateway.replica_rows import store_snapshot
from tests.support.waiting import wait_until


@pytest.fixture
async def running_agent(replica, charon, start_agent):
    store_snapshot(replica, "alice", "bob")
    start_agent()
    await wait_until(lambda: charon.listing_count == 1)


async def wait_until_ended(charon, ike_id):
    await wait_until(lambda: ike_id not in charon.get_ike_ids())


async def wait_for_credential_check(charon):
    await wait_until_ended(charon, charon.add_tunnel("unknown"))


@pytest.mark.parametrize(
    ("eap_id", "remote_id"),
    [("alice", "198.51.100.23"), ("alice+filter", "phone"), ("alice", "bob"), ("alice", "alice")],
)
async def test_removal_ends_only_that_users_tunnel(
    running_agent, replica, charon, eap_id, remote_id
):
    other_id = charon.add_tunnel("bob+filter", remote_id="alice")
    ike_id = charon.add_tunnel(eap_id, remote_id)

    store_snapshot(replica, "bob")

    await wait_until_ended(charon, ike_id)
    assert charon.get_ike_ids() == {other_id}


async def test_tunnel_ends_when_its_credential_expires(running_agent, replica, charon):
    expires_at = int(time.time()) + 2
    store_snapshot(replica, alice=expires_at)

    await wait_until_ended(charon, charon.add_tunnel("alice"))

    assert time.time() >= expires_at


async def test_removal_ends_a_rekeyed_tunnel(running_agent, replica, charon):
    ike_id = charon.rekey_tunnel(charon.add_tunnel("alice"))

    store_snapshot(replica, "bob")

    await wait_until_ended(charon, ike_id)


async def test_fourth_tunnel_ends_the_oldest_whatever_the_suffix(running_agent, charon):
    oldest_id, *newer_ids = [charon.add_tunnel(name) for name in ["alice", "alice+filter"] * 2]

    await wait_until_ended(charon, oldest_id)

    assert charon.get_ike_ids() == set(newer_ids)


async def test_rekey_does_not_count_as_another_tunnel(running_agent, charon):
    first_id, second_id, third_id = [charon.add_tunnel("alice") for _ in range(3)]

    rekeyed_id = charon.rekey_tunnel(third_id)

    await wait_for_credential_check(charon)
    assert charon.get_ike_ids() == {first_id, second_id, rekeyed_id}


async def test_rekeyed_tunnel_stays_the_oldest(running_agent, charon):
    oldest_id, *newer_ids = [charon.add_tunnel("alice") for _ in range(3)]
    rekeyed_id = charon.rekey_tunnel(oldest_id)

    newer_ids.append(charon.add_tunnel("alice"))

    await wait_until_ended(charon, rekeyed_id)
    assert charon.get_ike_ids() == set(newer_ids)


async def test_closed_tunnel_frees_its_slot(running_agent, charon):
    first_id, second_id, third_id = [charon.add_tunnel("alice") for _ in range(3)]
    charon.remove_tunnel(third_id)

    fourth_id = charon.add_tunnel("alice")

    await wait_for_credential_check(charon)
    assert charon.get_ike_ids() == {first_id, second_id, fourth_id}


async def test_limit_applies_to_tunnels_that_predate_the_agent(replica, charon, start_agent):
    store_snapshot(replica, "alice")
    ids_by_age = {age: charon.add_tunnel("alice", age_seconds=age) for age in (20, 90, 10, 30)}

    start_agent()

    await wait_until_ended(charon, ids_by_age.pop(90))
    assert charon.get_ike_ids() == set(ids_by_age.values())


@pytest.mark.parametrize("state", ["CONNECTING", "REKEYED"])
async def test_half_open_or_replaced_sa_does_not_count(replica, charon, start_agent, state):
    store_snapshot(replica, "alice")
    ike_ids = {charon.add_tunnel("alice", age_seconds=60) for _ in range(3)}
    ike_ids.add(charon.add_tunnel("alice", state=state))

    start_agent()

    await wait_for_credential_check(charon)
    assert charon.get_ike_ids() == ike_ids


async def test_lost_replica_ends_no_tunnel_before_the_first_sync(charon, start_agent):
    ike_id = charon.add_tunnel("alice")
    start_agent()
    await wait_until(lambda: charon.listing_count == 1)

    # The limit needs no replica, and its effect shows that the first check has run.
    await wait_until_ended(charon, min(charon.add_tunnel("bob") for _ in range(4)))

    assert ike_id in charon.get_ike_ids()


async def test_enforcement_resumes_after_charon_restarts(running_agent, charon):
    charon.stop()
    charon.start()
    valid_id = charon.add_tunnel("alice")

    await wait_for_credential_check(charon)

    assert charon.get_ike_ids() == {valid_id}


async def test_checks_do_not_list_the_tunnels_again(running_agent, charon):
    await wait_for_credential_check(charon)
    await wait_for_credential_check(charon)

    assert charon.listing_count == 1


@pytest.mark.parametrize(("tunnel_count", "load"), [(0, 0), (1, 1), (500, 50), (1500, 100)])
def test_load_is_the_percentage_of_capacity_in_use(tunnel_count, load):
    assert calculate_load(tunnel_count, capacity=1000) == load
