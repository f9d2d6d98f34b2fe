import socket
from dataclasses import replace

import pytest

from testbed.ike_client import Proposals, read_ios_proposals
from testbed.leaks import PacketCounts
from testbed.network import INTERFACE, run_ip_commands
from testbed.traffic import fetch_exit_address
from testbed.website import DOWNLOAD_SIZE, WEBSITE_HOSTNAME

IOS_PROPOSALS = read_ios_proposals()
REKEY_COUNT = 3
CHUNK = bytes(range(256)) * 64


@pytest.fixture
def open_stream(client, website):
    """Return a function that opens a TCP connection to the website host and returns both ends."""
    with website.enter_network():
        listener = socket.create_server((website.ipv4_address, 0))
    sockets = [listener]

    def open_stream():
        sockets.append(client.host.connect(*listener.getsockname(), timeout=30))
        sockets.append(listener.accept()[0])
        sockets[-1].settimeout(30)
        return sockets[-2:]

    yield open_stream
    for open_socket in sockets:
        open_socket.close()


def receive_chunk(receiver):
    return receiver.makefile("rb").read(len(CHUNK))


def transfer_chunk(sender, receiver):
    sender.sendall(CHUNK)
    return receive_chunk(receiver)


def test_ipv4_traffic_exits_from_the_gateway(connected_client, gateway):
    assert fetch_exit_address(connected_client.host, 4) == gateway.host.ipv4_address


def test_ipv6_traffic_exits_from_the_gateway(connected_client, gateway):
    assert fetch_exit_address(connected_client.host, 6) == gateway.host.ipv6_address


@pytest.mark.parametrize(
    "proposals",
    [
        IOS_PROPOSALS,
        replace(IOS_PROPOSALS, esp="aes256gcm16"),
        Proposals(ike="aes256-sha256-modp4096-modp2048", esp="aes256-sha256"),
    ],
    ids=["ios", "without_pfs", "cbc_with_first_group_refused"],
)
def test_transfer_continues_across_rekeys(client, gateway, device, open_stream, proposals):
    assert client.connect(gateway.hostname, device.credential, proposals) is None
    client_end, website_end = open_stream()

    for _ in range(REKEY_COUNT):
        website_end.sendall(CHUNK)
        client.rekey_child()
        client.rekey_ike()
        assert receive_chunk(client_end) == CHUNK
        assert transfer_chunk(client_end, website_end) == CHUNK


def test_transfer_continues_after_client_address_changes(network, connected_client, open_stream):
    client_end, website_end = open_stream()
    host, new_address = connected_client.host, "198.51.100.77"
    run_ip_commands(network.isp, f"route add {new_address} dev {host.name}")

    run_ip_commands(
        host,
        f"address add {new_address} dev {INTERFACE}",
        f"address delete {host.ipv4_address}/32 dev {INTERFACE}",
    )

    assert transfer_chunk(website_end, client_end) == CHUNK


@pytest.mark.parametrize("ip_version", [4, 6])
def test_download_completes_at_path_mtu_1280(network, client, gateway, device, ip_version):
    host = client.host
    run_ip_commands(host, f"link set {INTERFACE} mtu 1280")
    run_ip_commands(network.isp, f"link set {host.name} mtu 1280")
    assert client.connect(gateway.hostname, device.credential) is None

    path = host.directory / "download"
    host.run("curl", f"-{ip_version}", "--output", path, f"http://{WEBSITE_HOSTNAME}/download")

    assert path.stat().st_size == DOWNLOAD_SIZE


def test_gateway_without_ipv6_uplink_keeps_ipv6_in_the_tunnel(
    client, ipv4_only_gateway, device, leak_monitor, website
):
    assert client.connect(ipv4_only_gateway.hostname, device.credential) is None

    with leak_monitor.send_probes(website):
        assert fetch_exit_address(client.host) == ipv4_only_gateway.host.ipv4_address

    assert leak_monitor.count_cleartext_packets() == PacketCounts()


def test_client_without_tunnel_sends_ipv6_in_cleartext(leak_monitor, website):
    with leak_monitor.send_probes(website):
        assert leak_monitor.count_cleartext_packets().ipv6 > 0


def test_gateway_without_ipv6_uplink_refuses_ipv6_at_once(
    client, ipv4_only_gateway, device, website
):
    assert client.connect(ipv4_only_gateway.hostname, device.credential) is None

    with pytest.raises(OSError, match="unreachable"):
        client.host.connect(website.ipv6_address, 80)


def test_certificate_renewal_keeps_tunnels(connected_client, gateway, open_stream):
    client_end, website_end = open_stream()

    gateway.install_certificate()
    connected_client.rekey_child()
    connected_client.rekey_ike()

    assert transfer_chunk(website_end, client_end) == CHUNK


def test_new_tunnel_gets_the_renewed_certificate(client, gateway, device):
    renewed_certificate = gateway.install_certificate()

    assert client.connect(gateway.hostname, device.credential) is None

    received = client.host.run("swanctl", "--list-certs", "--pem").stdout
    assert renewed_certificate.read_text() in received
