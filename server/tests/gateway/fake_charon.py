"""A VICI server that speaks the wire protocol and keeps a table of IKE SAs."""

import itertools
import socket
import socketserver
import threading
from contextlib import suppress

from vici.protocol import FiniteStream, Message, Packet, Transport

CONNECTION_NAME = "duskway"


class FakeCharon:
    def __init__(self, socket_path):
        self.socket_path = socket_path
        self.listing_count = 0
        self._ike_ids = itertools.count(1)
        self._ike_sas = {}
        self._events_by_client = {}
        self._lock = threading.RLock()
        self._server = None

    def start(self):
        self._server = socketserver.ThreadingUnixStreamServer(
            str(self.socket_path), lambda connection, *_: self._serve_client(connection)
        )
        self._server.daemon_threads = True
        threading.Thread(target=self._server.serve_forever, args=(0.01,), daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()
        self.socket_path.unlink(missing_ok=True)
        with self._lock:
            self._ike_sas.clear()
            for client in self._events_by_client:
                with suppress(OSError):
                    client.socket.shutdown(socket.SHUT_RDWR)

    def get_ike_ids(self):
        with self._lock:
            return set(self._ike_sas)

    def add_tunnel(self, eap_id, remote_id="198.51.100.23", age_seconds=0, state="ESTABLISHED"):
        with self._lock:
            ike_id = next(self._ike_ids)
            ike_sa = {"uniqueid": ike_id, "state": state, "remote-id": remote_id}
            ike_sa["established"] = age_seconds
            if eap_id != remote_id:
                ike_sa["remote-eap-id"] = eap_id
            self._ike_sas[ike_id] = ike_sa
            if state == "ESTABLISHED":
                self._broadcast("ike-updown", {"up": "yes", CONNECTION_NAME: ike_sa})
            return ike_id

    def rekey_tunnel(self, ike_id):
        with self._lock:
            old = self._ike_sas.pop(ike_id)
            new = {**old, "uniqueid": next(self._ike_ids), "established": 0}
            self._ike_sas[new["uniqueid"]] = new
            self._broadcast("ike-rekey", {CONNECTION_NAME: {"old": old, "new": new}})
            return new["uniqueid"]

    def remove_tunnel(self, ike_id):
        with self._lock:
            self._broadcast("ike-updown", {CONNECTION_NAME: self._ike_sas.pop(ike_id)})

    def _serve_client(self, connection):
        client = Transport(connection)
        with self._lock:
            self._events_by_client[client] = set()
        with suppress(OSError):
            while True:
                packet = FiniteStream(client.receive())
                packet_type, name_length = packet.read(2)
                name = packet.read(name_length).decode()
                with self._lock:
                    self._handle_packet(client, packet_type, name, Message.deserialize(packet))
        with self._lock:
            del self._events_by_client[client]

    def _handle_packet(self, client, packet_type, name, arguments):
        if packet_type == Packet.CMD_REQUEST:
            response = self._run_command(client, name, arguments)
            client.send(bytes([Packet.CMD_RESPONSE]) + Message.serialize(response))
            return
        if packet_type == Packet.EVENT_REGISTER:
            self._events_by_client[client].add(name)
        else:
            self._events_by_client[client].discard(name)
        client.send(bytes([Packet.EVENT_CONFIRM]))

    def _run_command(self, client, name, arguments):
        if name == "list-sas":
            self.listing_count += 1
            for ike_sa in self._ike_sas.values():
                send_event(client, "list-sa", {CONNECTION_NAME: ike_sa})
        elif name == "terminate":
            ike_id = int(arguments["ike-id"])
            if ike_id not in self._ike_sas:
                return {"success": "no", "errmsg": "no matching SAs to terminate found"}
            self.remove_tunnel(ike_id)
        return {}

    def _broadcast(self, name, message):
        for client, events in self._events_by_client.items():
            if name in events:
                with suppress(OSError):
                    send_event(client, name, message)


def send_event(client, name, message):
    client.send(bytes([Packet.EVENT, len(name)]) + name.encode() + Message.serialize(message))
