"""The parts of strongSwan's VICI interface that the agent uses."""

import socket
from collections.abc import Generator, Iterator, Mapping
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import vici
from vici.exception import CommandException

from duskway.gateway.tunnels import Tunnel

FILTER_SUFFIX = "+filter"
COMMAND_TIMEOUT_SECONDS = 10
# A half-open SA has only a claimed identity, and a REKEYED one duplicates its successor.
LIVE_STATES = (b"ESTABLISHED", b"REKEYING")


@dataclass(frozen=True)
class TunnelUp:
    tunnel: Tunnel


@dataclass(frozen=True)
class TunnelDown:
    ike_id: int


@dataclass(frozen=True)
class TunnelRekeyed:
    old_ike_id: int
    tunnel: Tunnel


TunnelEvent = TunnelUp | TunnelDown | TunnelRekeyed


@contextmanager
def open_session(socket_path: Path) -> Iterator[vici.Session]:
    with socket.socket(socket.AF_UNIX) as connection:
        connection.settimeout(COMMAND_TIMEOUT_SECONDS)
        connection.connect(str(socket_path))
        yield vici.Session(connection)


def list_tunnels(session: vici.Session) -> list[Tunnel]:
    """Return the authenticated tunnels, oldest first."""
    tunnels_with_age = [
        (_parse_tunnel(ike_sa), int(ike_sa.get("established", 0)))
        for message in session.list_sas()
        for ike_sa in message.values()
        if ike_sa["state"] in LIVE_STATES
    ]
    tunnels_with_age.sort(key=lambda entry: (-entry[1], entry[0].ike_id))
    return [tunnel for tunnel, _ in tunnels_with_age]


def terminate_tunnel(session: vici.Session, ike_id: int) -> None:
    """Delete the SA at once, without waiting for a client that may never answer."""
    # The command fails if the tunnel has already ended.
    with suppress(CommandException):
        session.request("terminate", {"ike-id": ike_id, "force": "yes", "timeout": -1})


def stream_events(session: vici.Session, timeout: float) -> Generator[TunnelEvent | None]:
    """Yield tunnel events, and None whenever `timeout` seconds pass without one."""
    with closing(session.listen(["ike-updown", "ike-rekey"], timeout)) as events:
        for event_type, message in events:
            yield _parse_event(event_type, message) if event_type else None


def _parse_event(event_type: bytes, message: dict[str, Any]) -> TunnelEvent:
    is_up = message.pop("up", None) == b"yes"
    # The remaining key is the name of the connection.
    (section,) = message.values()
    if event_type == b"ike-rekey":
        return TunnelRekeyed(int(section["old"]["uniqueid"]), _parse_tunnel(section["new"]))
    return TunnelUp(_parse_tunnel(section)) if is_up else TunnelDown(int(section["uniqueid"]))


def _parse_tunnel(ike_sa: Mapping[str, bytes]) -> Tunnel:
    # The client chooses remote-id freely. charon omits remote-eap-id only when the two are equal.
    identity = ike_sa.get("remote-eap-id", ike_sa["remote-id"]).decode(errors="replace")
    return Tunnel(int(ike_sa["uniqueid"]), identity.removesuffix(FILTER_SUFFIX))
