"""The testbed's tunnels use user-space ESP, so the production ruleset is only loaded."""

from testbed.gateway import render_configuration


def test_kernel_esp_ruleset_loads(network):
    host = network.add_host("kernel-esp")
    render_configuration(host, "vpn.example", esp_backend="kernel")

    host.run("nft", "--file", "/etc/nftables.conf")

    assert "meta ipsec exists" in host.run("nft", "list", "ruleset").stdout
