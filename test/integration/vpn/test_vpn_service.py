import json
from dataclasses import asdict

from testbed.control_server import serve_control


def test_testbed_vpn_service_meets_the_contract(phone, gateway, ipv4_only_gateway, device):
    endpoints = [
        {"hostname": hostname, "remoteId": hostname, **asdict(device.credential)}
        for hostname in (gateway.hostname, ipv4_only_gateway.hostname)
    ]
    harness_methods = {
        "endTunnelAtGateway": gateway.charon.terminate_tunnels,
        "setLinkUp": phone.set_link_up,
    }

    with serve_control(phone.host, phone.system, harness_methods):
        result = phone.host.run(
            *("node", "--import=tsx", "test/integration/vpn/run-vpn-service-contract.ts"),
            environment={"ENDPOINTS": json.dumps(endpoints)},
            check=False,
        )

    assert result.returncode == 0, result.stdout + result.stderr
