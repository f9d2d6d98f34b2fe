import socket

import pytest

from testbed.network import INTERFACE, run_ip_commands
from testbed.traffic import fetch_exit_address, open_udp_socket, send_datagram

SSH_PORT = 22


def receive_first_datagram(client, gateway, receiver, address):
    """Send from `client` and then, as a control, from `gateway`. Return what arrives first."""
    with open_udp_socket(receiver) as inbox:
        port = inbox.getsockname()[1]
        send_datagram(client.host, b"client", address, port)
        # A complete request through the tunnel shows that the gateway has handled the datagram.
        fetch_exit_address(client.host)
        send_datagram(gateway.host, b"gateway", address, port)
        return inbox.recv(100)


def test_client_reaches_a_public_address(connected_client, gateway, website):
    first = receive_first_datagram(connected_client, gateway, website, website.ipv4_address)

    assert first == b"client"


@pytest.mark.parametrize("address", ["10.1.2.3", "172.16.2.3", "192.168.2.3", "fd12:3456::3"])
def test_client_cannot_reach_a_private_address(
    network, connected_client, gateway, website, address
):
    run_ip_commands(website, f"address add {address} dev {INTERFACE}")
    run_ip_commands(network.isp, f"route add {address} dev {website.name}")

    assert receive_first_datagram(connected_client, gateway, website, address) == b"gateway"


@pytest.mark.parametrize("address_index", [0, 1], ids=["ipv4", "ipv6"])
def test_client_cannot_reach_another_client(
    connected_client, add_client, gateway, device, address_index
):
    other_client = add_client()
    assert other_client.connect(gateway.hostname, device.credential) is None
    address = other_client.get_tunnel()["local-vips"][address_index].decode()

    assert (
        receive_first_datagram(connected_client, gateway, other_client.host, address) == b"gateway"
    )


def test_client_cannot_reach_the_gateway_ssh_port(connected_client, gateway, website):
    address = gateway.host.ipv4_address
    with gateway.host.enter_network(), socket.create_server((address, SSH_PORT)):
        website.connect(address, SSH_PORT).close()

        with pytest.raises(TimeoutError):
            connected_client.host.connect(address, SSH_PORT, timeout=1)
