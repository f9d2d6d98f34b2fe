import json
from contextlib import suppress
from dataclasses import dataclass
from typing import Any, Literal

from vici.exception import CommandException

from testbed.certificates import CertificateAuthority
from testbed.charon import Charon
from testbed.host import REPOSITORY_ROOT, Host
from testbed.waiting import wait_until

CONNECTION_NAME = "duskway"
TUNNEL_INTERFACE = "ipsec0"
# The default of the iOS client.
TUNNEL_MTU = 1280
# Marks IKE and ESP packets, so that they bypass the tunnel's routes.
IKE_PACKET_MARK = "0x42"
DH_GROUP_NAMES = {14: "modp2048", 19: "ecp256", 20: "ecp384", 31: "x25519"}
STRONGSWAN_CONFIGURATION = f"""
charon {{
    load = random nonce openssl kdf pem pkcs1 x509 pubkey constraints kernel-libipsec \
kernel-netlink socket-default vici eap-identity eap-mschapv2 resolve
    retransmit_timeout = 1
    retransmit_base = 1.3
    retransmit_tries = 7
    filelog {{
        stderr {{
            default = 1
        }}
    }}
    plugins {{
        socket-default {{
            fwmark = {IKE_PACKET_MARK}
        }}
        kernel-netlink {{
            fwmark = !{IKE_PACKET_MARK}
        }}
        kernel-libipsec {{
            allow_peer_ts = yes
        }}
    }}
}}
"""

Failure = Literal["authentication", "unreachable"]


@dataclass(frozen=True)
class Credential:
    username: str
    password: str


@dataclass(frozen=True)
class Proposals:
    ike: str
    esp: str


def read_ios_proposals() -> Proposals:
    """Translate the parameters that the app gives to iOS into strongSwan's notation."""
    parameters = json.loads((REPOSITORY_ROOT / "modules/ikev2-vpn/ios-proposals.json").read_text())
    ike, child = parameters["ike"], parameters["child"]
    pfs_group = f"-{DH_GROUP_NAMES[child['dhGroup']]}" if parameters["enablePfs"] else ""
    return Proposals(
        ike=f"{ike['encryption']}-prf{ike['integrity']}-{DH_GROUP_NAMES[ike['dhGroup']]}",
        esp=child["encryption"] + pfs_group,
    )


class IkeClient:
    """A strongSwan client that sends all IPv4, IPv6 and DNS traffic of `host` into its tunnel.

    `settings` is strongswan.conf text that overrides the defaults.
    """

    def __init__(self, host: Host, authority: CertificateAuthority, settings: str = "") -> None:
        self.host = host
        self.charon = Charon(host)
        # Of the last call to `connect`.
        self.round_trip_count = 0
        host.write_file("/etc/strongswan.conf", STRONGSWAN_CONFIGURATION + settings)
        host.start("charon", "/usr/lib/ipsec/charon")
        root = {"type": "x509", "flag": "CA", "data": authority.root.certificate_pem}
        wait_until(
            lambda: self.charon.request("load-cert", root),
            f"charon is running on {host.name}",
            ignored_errors=(OSError,),
        )
        host.run("ip", "link", "set", TUNNEL_INTERFACE, "mtu", TUNNEL_MTU)

    @property
    def is_connected(self) -> bool:
        return bool(self.charon.list_tunnels())

    def connect(
        self, hostname: str, credential: Credential, proposals: Proposals | None = None
    ) -> Failure | None:
        """Start a tunnel, by default with the iOS proposals. Return why it failed, or None."""
        self.load_connection(CONNECTION_NAME, hostname, credential, proposals)
        messages: list[bytes] = []
        failure: Failure | None = "unreachable"
        with self.charon.open_session() as session, suppress(CommandException):
            for event in session.initiate({"ike": CONNECTION_NAME, "child": CONNECTION_NAME}):
                messages.append(event["msg"])
            failure = None
        if any(
            b"EAP_FAILURE" in text or b"EAP_MSCHAPV2 method failed" in text for text in messages
        ):
            failure = "authentication"
        # A fragmented request is logged once as a whole, and once per fragment with "EF(".
        requests = [text for text in messages if text.startswith(b"generating IKE_")]
        self.round_trip_count = sum(b"EF(" not in text for text in requests)
        return failure

    def disconnect(self) -> None:
        while self.charon.list_ike_sas():
            self.charon.terminate_tunnels()

    def load_connection(
        self,
        name: str,
        hostname: str,
        credential: Credential,
        proposals: Proposals | None = None,
        local_address: str = "%any",
    ) -> None:
        proposals = proposals or read_ios_proposals()
        username = credential.username
        secret = {"id": name, "type": "EAP", "data": credential.password, "owners": [username]}
        self.charon.request("load-shared", secret)
        child = {"remote_ts": ["0.0.0.0/0", "::/0"], "esp_proposals": [proposals.esp]}
        connection = {
            "version": 2,
            "local_addrs": [local_address],
            "remote_addrs": [hostname],
            "vips": ["0.0.0.0", "::"],
            "proposals": [proposals.ike],
            "local": {"auth": "eap-mschapv2", "id": username, "eap_id": username},
            "remote": {"auth": "pubkey", "id": hostname},
            "children": {name: child},
        }
        self.charon.request("load-conn", {name: connection})

    def get_tunnel(self) -> dict[str, Any]:
        """Return the one established IKE_SA as VICI describes it."""
        (tunnel,) = self.charon.list_tunnels()
        return tunnel

    def rekey_child(self) -> None:
        """Rekey the CHILD_SA, and wait until its successor is the only one installed."""

        def list_installed_ids() -> list[bytes]:
            children = self.get_tunnel()["child-sas"].values()
            return [child["uniqueid"] for child in children if child["state"] == b"INSTALLED"]

        (old_id,) = list_installed_ids()
        self.charon.request("rekey", {"child-id": old_id})
        wait_until(
            lambda: len(ids := list_installed_ids()) == 1 and ids != [old_id],
            "the CHILD_SA is rekeyed",
        )

    def rekey_ike(self) -> None:
        """Rekey the IKE_SA, and wait until its successor is the only one."""
        old_id = self.get_tunnel()["uniqueid"]
        self.charon.request("rekey", {"ike-id": old_id})
        wait_until(
            lambda: len(sas := self.charon.list_ike_sas()) == 1 and sas[0]["uniqueid"] != old_id,
            "the IKE_SA is rekeyed",
        )
