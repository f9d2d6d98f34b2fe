import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any

import vici
from vici.exception import CommandException

from testbed.host import Host

TERMINATE_TIMEOUT_MS = 500


class Charon:
    """The VICI interface of the strongSwan daemon on `host`."""

    def __init__(self, host: Host) -> None:
        self._socket_path = host.directory / "run" / "charon.vici"

    @contextmanager
    def open_session(self) -> Iterator[vici.Session]:
        with socket.socket(socket.AF_UNIX) as connection:
            connection.connect(str(self._socket_path))
            yield vici.Session(connection)

    def request(self, command: str, message: dict[str, Any] | None = None) -> dict[str, Any]:
        with self.open_session() as session:
            return dict(session.request(command, message))

    def list_ike_sas(self) -> list[dict[str, Any]]:
        with self.open_session() as session:
            return [ike_sa for message in session.list_sas() for ike_sa in message.values()]

    def list_tunnels(self) -> list[dict[str, Any]]:
        """Return the authenticated IKE_SAs."""
        return [sa for sa in self.list_ike_sas() if sa["state"] in (b"ESTABLISHED", b"REKEYING")]

    def terminate_tunnels(self) -> None:
        """Delete every IKE_SA, and notify the peers that are reachable."""
        for ike_sa in self.list_ike_sas():
            request = {"ike-id": ike_sa["uniqueid"], "force": "yes"}
            # The command fails if the SA has already ended or the peer does not answer.
            with suppress(CommandException):
                self.request("terminate", {**request, "timeout": TERMINATE_TIMEOUT_MS})
