"""The WebSocket through which dev/testbed/control-client.ts reaches a VpnSystem."""

import json
import socket
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from threading import Thread

from websockets.exceptions import ConnectionClosed
from websockets.sync.server import ServerConnection, serve

from testbed.host import Host
from testbed.vpn_system import JsonObject, VpnSystem

CONTROL_PORT = 7000


@contextmanager
def serve_control(
    host: Host, system: VpnSystem, extra_methods: Mapping[str, Callable[..., object]] | None = None
) -> Iterator[None]:
    """Answer `{id, method, args}` messages in order, on the loopback interface of `host`."""
    methods: dict[str, Callable[..., object]] = {
        "install": system.install,
        "uninstall": system.uninstall,
        "connect": system.connect,
        "disconnect": system.disconnect,
        "getStatus": lambda: system.status,
        "getNetwork": lambda: system.network,
        **(extra_methods or {}),
    }

    def answer_request(request: JsonObject) -> JsonObject:
        try:
            return {"id": request["id"], "result": methods[request["method"]](*request["args"])}
        except ValueError as error:
            return {"id": request["id"], "error": str(error)}

    def handle_connection(connection: ServerConnection) -> None:
        def send_event(event: str, value: JsonObject) -> None:
            with suppress(ConnectionClosed):
                connection.send(json.dumps({"event": event, "value": value}))

        system.listeners.append(send_event)
        with suppress(ConnectionClosed):
            for message in connection:
                connection.send(json.dumps(answer_request(json.loads(message))))
        system.listeners.remove(send_event)

    with host.enter_network():
        listener = socket.create_server(("127.0.0.1", CONTROL_PORT))
    with serve(handle_connection, sock=listener) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield
