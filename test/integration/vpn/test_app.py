"""The app's UI against the real API, gateways and IKEv2 client."""

from contextlib import contextmanager

import pytest

from testbed.app import build_app, launch_app
from testbed.gateway import BLOCKED_HOSTNAME
from testbed.ike_client import Credential
from testbed.latency import add_latency
from testbed.leaks import PacketCounts
from testbed.traffic import fetch_exit_address, is_resolvable
from testbed.waiting import wait_until
from testbed.website import WEBSITE_HOSTNAME

# Keeps the tunnel down for hundreds of probes during each handshake.
ROUND_TRIP_SECONDS = 0.1
TUNNEL_ENDING_DISRUPTIONS = ["drop_link_and_tunnel", "end_tunnel_at_gateway", "switch_location"]


@pytest.fixture(scope="module")
def build_directory(network):
    return build_app(network.directory / "app")


@pytest.fixture
def app(network, api, phone, build_directory, gateway, ipv4_only_gateway):
    earlier_usernames = list_usernames(api)
    with (
        add_latency(network.isp, phone.host, ROUND_TRIP_SECONDS),
        launch_app(phone, build_directory, api.url) as app,
    ):
        app.complete_onboarding()
        (username,) = wait_until(
            lambda: list_usernames(api) - earlier_usernames, "the app has a credential"
        )
        # The agents may still be reconnecting after a test that stopped the API.
        credential = Credential(username, password="")
        gateway.wait_for_credential(credential)
        ipv4_only_gateway.wait_for_credential(credential)
        yield app


@pytest.fixture
def drop_link(app, phone, leak_monitor):
    def drop_link():
        with enter_airplane_mode(app, phone):
            leak_monitor.wait_for_probes()

    return drop_link


@pytest.fixture
def drop_link_and_tunnel(app, phone):
    """A link drop that exceeds the client's dead peer detection timeout."""

    def drop_link_and_tunnel():
        with enter_airplane_mode(app, phone):
            phone.client.disconnect()
            wait_until(lambda: phone.system.status["tunnel"] == "disconnected", "the tunnel ends")

    return drop_link_and_tunnel


@pytest.fixture
def end_tunnel_at_gateway(app, gateway):
    def end_tunnel_at_gateway():
        gateway.charon.terminate_tunnels()
        app.wait_for_status_sequence("Reconnecting", "Connected")

    return end_tunnel_at_gateway


@pytest.fixture
def switch_location(app, phone):
    def switch_location():
        with expect_new_tunnel(app, phone):
            app.choose_location("Frankfurt")

    return switch_location


def list_usernames(api):
    return set(api.postgres.execute("SELECT username FROM credentials"))


@contextmanager
def enter_airplane_mode(app, phone):
    phone.set_link_up(False)
    app.wait_for_status("Reconnecting")
    yield
    phone.set_link_up(True)
    app.wait_for_status_sequence("Reconnecting", "Connected")


@contextmanager
def expect_new_tunnel(app, phone):
    old_start_time = phone.system.status["connectedAt"]
    yield
    wait_until(
        lambda: phone.system.status["connectedAt"] not in (None, old_start_time),
        "a new tunnel is up",
    )
    app.wait_for_status("Connected")


def test_tap_goes_through_connecting_to_connected(app):
    app.connect_button.click()

    app.wait_for_status_sequence("Disconnected", "Connecting", "Connected")


def test_geo_ip_shows_the_gateway_as_protected(app, gateway):
    app.connect()

    app.open_geo_ip()

    for text in (gateway.host.ipv4_address, "Canada", "Protected", "Exit verified"):
        app.wait_for_text(text)


def test_geo_ip_shows_the_phone_as_exposed_after_disconnect(app, phone):
    app.connect()
    app.disconnect()

    app.open_geo_ip()

    for text in (phone.host.ipv4_address, "Exposed"):
        app.wait_for_text(text)


def test_geo_ip_follows_a_location_switch(app, ipv4_only_gateway, switch_location):
    app.connect()

    switch_location()

    app.open_geo_ip()
    for text in (ipv4_only_gateway.host.ipv4_address, "Germany", "Protected"):
        app.wait_for_text(text)


def test_app_connects_while_api_is_stopped(app, phone, gateway, stop_api):
    app.connect()
    app.disconnect()
    stop_api()

    app.connect()

    assert fetch_exit_address(phone.host) == gateway.host.ipv4_address


@pytest.mark.parametrize("disruption", ["drop_link", *TUNNEL_ENDING_DISRUPTIONS])
def test_kill_switch_leaks_no_packet(request, app, phone, leak_monitor, website, disruption):
    disrupt = request.getfixturevalue(disruption)
    app.connect()

    with leak_monitor.send_probes(website):
        disrupt()
        fetch_exit_address(phone.host)

    assert leak_monitor.count_cleartext_packets() == PacketCounts(dns=0, ipv4=0, ipv6=0)


@pytest.mark.parametrize("disruption", TUNNEL_ENDING_DISRUPTIONS)
def test_packets_leak_without_kill_switch(request, app, leak_monitor, website, disruption):
    disrupt = request.getfixturevalue(disruption)
    app.toggle_setting("Kill switch")
    app.connect()

    with leak_monitor.send_probes(website):
        disrupt()

    counts = leak_monitor.count_cleartext_packets()
    assert min(counts.dns, counts.ipv4, counts.ipv6) > 0


def test_tracker_setting_applies_to_a_live_tunnel(app, phone):
    app.connect()
    assert is_resolvable(phone.host, BLOCKED_HOSTNAME)

    with expect_new_tunnel(app, phone):
        app.toggle_setting("Block ads and trackers")

    assert is_resolvable(phone.host, WEBSITE_HOSTNAME)
    assert not is_resolvable(phone.host, BLOCKED_HOSTNAME)
