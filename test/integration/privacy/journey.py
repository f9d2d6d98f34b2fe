"""One user's journey, failures included. Each step asserts that it took effect."""

import json
import secrets
import smtplib
from dataclasses import replace

import pytest
from websockets.sync.client import connect

from mail.provider import CLOSED_PREFIX
from operations.actions import enqueue_job, purchase_subscription
from operations.api_host import API_HOSTNAME
from privacy.markers import Marker
from privacy.production import Production
from testbed.gateway import BLOCKED_HOSTNAME
from testbed.network import INTERFACE
from testbed.traffic import is_resolvable
from testbed.waiting import wait_until
from testbed.website import WEBSITE_HOSTNAME
from tests.mail.samples import build_message

# Outside the ranges of the other hosts, so that neither is part of another address.
CLIENT_IPV4_ADDRESS = "198.51.100.177"
CLIENT_IPV6_ADDRESS = "2001:db8:7c3e:91d5:4b6a:e2f8:a17d:5c39"
DESTINATION_DOMAIN = "inbox.example"
CORRESPONDENT_DOMAIN = "sender.example"
DEFERRED_BODY = b"Deferred\r\n"


class Journey:
    def __init__(self, production: Production) -> None:
        self.api = production.api
        self.mail = production.mail
        self.gateways = production.gateways
        self.deployment = production.deployment
        self.host_label, self.subject, inbox_name, correspondent_name = (
            secrets.token_hex(8) for _ in range(4)
        )
        self.destination = f"{inbox_name}@{DESTINATION_DOMAIN}"
        self.correspondent = f"{correspondent_name}@{CORRESPONDENT_DOMAIN}"

    def get_marker_values(self) -> dict[Marker, list[str]]:
        """Return whole values and their parts, since a domain alone is already a record."""
        return {
            Marker.CLIENT_ADDRESS: [CLIENT_IPV4_ADDRESS, CLIENT_IPV6_ADDRESS],
            Marker.DEVICE_ID: [self.device.id],
            Marker.USERNAME: [self.device.credential.username],
            Marker.HOSTNAME: [self.host_label, WEBSITE_HOSTNAME],
            Marker.PURCHASE_TOKEN: [self.purchase_token],
            Marker.DESTINATION: [self.destination, *self.destination.split("@")],
            Marker.CORRESPONDENT: [self.correspondent, *self.correspondent.split("@")],
            Marker.SUBJECT: [self.subject],
        }

    def use_service(self) -> None:
        """Run every step before the deletion. One message stays in the mail queue."""
        self._add_client()
        self._subscribe()
        self._use_anonymous_routes()
        self._listen_for_events()
        self._browse_through_tunnels()
        self._connect_with_wrong_password()
        self._send_invalid_requests()
        self._cause_unhandled_exception()
        self._cause_store_failure()
        self._exchange_mail()
        self._send_refused_mail()
        self._cause_bounce()
        self._cause_database_outage()
        self._defer_message()

    def delete_data(self) -> None:
        self.mail.provider.start_receiving()
        self.mail.host.run("postqueue", "-f")
        self.mail.provider.wait_for_delivery(self.destination, DEFERRED_BODY)
        self.mail.drain_queue()
        assert self._request("DELETE", "/devices/me") == 204
        credential = self.device.credential
        wait_until(
            lambda: not any(gateway.read_expiry(credential) for gateway in self.gateways),
            "the gateways delete the credential",
        )

    def _add_client(self) -> None:
        self.client = self.deployment.add_client()
        host = self.api.phone = self.client.host
        host.ipv4_address, host.ipv6_address = CLIENT_IPV4_ADDRESS, CLIENT_IPV6_ADDRESS
        host.run("ip", "address", "flush", "dev", INTERFACE, "scope", "global")
        self.deployment.network.configure_link(host)

    def _subscribe(self) -> None:
        self.device = self.deployment.register_device()
        self.purchase_token = purchase_subscription(self.api, self.device)
        self.alias, self.bouncing_alias = (
            self.mail.create_alias(self.device.headers, destination)["alias"]
            for destination in (self.destination, f"{CLOSED_PREFIX}.{self.destination}")
        )

    def _use_anonymous_routes(self) -> None:
        assert CLIENT_IPV4_ADDRESS in self.api.request("GET", "/geoip").text
        ipv6_route = f"{API_HOSTNAME}:443:[{self.api.host.ipv6_address}]"
        lookup = self.client.host.run("curl", "--resolve", ipv6_route, f"{self.api.url}/geoip")
        assert CLIENT_IPV6_ADDRESS in lookup.stdout
        counts = {"counts": [{"event": "app_opened", "count": 1}]}
        self.api.request("POST", "/analytics/counts", json=counts).raise_for_status()
        report = (
            f"Error: {self.device.id} {self.device.credential.username} {self.destination} "
            f"{CLIENT_IPV4_ADDRESS} {CLIENT_IPV6_ADDRESS} https://{WEBSITE_HOSTNAME}/"
        )
        fields = {"platform": "ios", "appVersion": "1.0.0", "report": report}
        parts = {name: (None, value) for name, value in fields.items()}
        self.api.request("POST", "/analytics/crashes", files=parts).raise_for_status()

    def _listen_for_events(self) -> None:
        token = self.device.headers["Authorization"].removeprefix("Bearer ")
        connection = self.client.host.connect(self.api.address, 443)
        with connect(
            f"wss://{API_HOSTNAME}/events", sock=connection, ssl=self.api.ssl_context
        ) as events:
            events.send(json.dumps({"deviceId": self.device.id, "token": token}))
            assert events.recv(60)

    def _browse_through_tunnels(self) -> None:
        credential = self.device.credential
        filtered_credential = replace(credential, username=f"{credential.username}+filter")
        url = f"http://{self.host_label}.{WEBSITE_HOSTNAME}/address"
        tracker_hostname = f"{self.host_label}.{BLOCKED_HOSTNAME}"
        for gateway, login in zip(self.gateways, (credential, filtered_credential), strict=True):
            gateway.wait_for_credential(credential)
            assert self.client.connect(gateway.hostname, login) is None
            assert self.client.host.run("curl", "-4", url).stdout == gateway.host.ipv4_address
            assert not is_resolvable(self.client.host, f"{self.host_label}.missing.example")
            assert is_resolvable(self.client.host, tracker_hostname) == (login is credential)
            self.client.disconnect()

    def _connect_with_wrong_password(self) -> None:
        credential = replace(self.device.credential, password="wrong")
        assert self.client.connect(self.gateways[0].hostname, credential) == "authentication"

    def _send_invalid_requests(self) -> None:
        wrong_token = self.device.headers | {"Authorization": "Bearer wrong"}
        assert self.api.request("GET", "/entitlement", headers=wrong_token).status_code == 401
        assert self._request("POST", "/devices") == 409
        assert self._request("GET", f"/{self.device.id}?to={self.destination}") == 404
        for body in ({"destination": f"{self.destination}@", "label": ""}, [self.destination]):
            assert self._request("POST", "/aliases", json=body) == 422
        assert self._request("POST", "/aliases", content=self.destination * 3000) == 413
        plain_http = self.client.host.run("curl", f"http://{self.api.address}:443/{self.device.id}")
        assert "400 Bad Request" in plain_http.stdout

    def _cause_unhandled_exception(self) -> None:
        # PostgreSQL's error, and so the exception's message, quotes the row with its deviceId.
        self.api.execute_sql("ALTER TABLE credentials ADD CONSTRAINT fault CHECK (false) NOT VALID")
        assert self._request("POST", "/credential", json={"deviceId": self.device.id}) == 500
        self.api.execute_sql("ALTER TABLE credentials DROP CONSTRAINT fault")

    def _cause_store_failure(self) -> None:
        self.api.play_store.set_purchase(self.purchase_token, "UNSPECIFIED")
        notification = self.api.play_store.build_notification(self.purchase_token)
        assert self.api.request("POST", "/webhooks/play-store", **notification).status_code == 503

    def _exchange_mail(self) -> None:
        provider = self.mail.provider
        self._send_mail(self.correspondent, self.alias)
        forwarded = provider.wait_for_delivery(self.destination, self.subject.encode())
        self._send_mail(self.destination, *forwarded.get_addresses("From"))
        provider.wait_for_delivery(self.correspondent)
        # Beat and the worker send the notice.
        provider.wait_for_delivery(self.destination, b"/stop/")

    def _send_refused_mail(self) -> None:
        with pytest.raises(smtplib.SMTPRecipientsRefused, match="550"):
            self._send_mail(self.correspondent, f"unknown.{self.alias}")
        content = build_message({"From": self.correspondent, "Subject": self.subject})
        with pytest.raises(smtplib.SMTPDataError, match="DMARC"):
            self.mail.send_mail(self.correspondent, [self.alias], content, self.client.host)

    def _cause_bounce(self) -> None:
        # The notice bounces too, and must not be mistaken for this message.
        pending_notices = "SELECT 1 FROM alias_destinations WHERE NOT is_notified"
        wait_until(lambda: not self.api.execute_sql(pending_notices), "every notice is sent")
        self.mail.drain_queue()
        with self.mail.expect_outcome("dropped_bounce"):
            self._send_mail(self.correspondent, self.bouncing_alias)

    def _cause_database_outage(self) -> None:
        worker = self.api.services.processes["duskway-worker"]
        failure_message = "Job purge_expired_credentials failed"
        failure_count = worker.read_output().count(failure_message)
        self.api.services.stop("postgresql")
        assert self._request("GET", "/aliases") == 503
        with pytest.raises(smtplib.SMTPRecipientsRefused, match="451"):
            self._send_mail(self.correspondent, self.alias)
        enqueue_job(self.api, "purge_expired_credentials")
        wait_until(
            lambda: worker.read_output().count(failure_message) > failure_count, "the job fails"
        )
        self.api.services.start("postgresql")
        wait_until(lambda: self._request("GET", "/aliases") == 200, "the API recovers")

    def _defer_message(self) -> None:
        self.mail.provider.stop_receiving()
        self._send_mail(self.correspondent, self.alias, DEFERRED_BODY)
        wait_until(
            lambda: '"deferred"' in self.mail.host.run("postqueue", "-j").stdout,
            "Postfix defers the message",
        )

    def _request(self, method: str, path: str, **options: object) -> int:
        return self.api.request(method, path, headers=self.device.headers, **options).status_code

    def _send_mail(self, sender: str, recipient: str, body: bytes = b"Hello\r\n") -> None:
        content = build_message({"From": sender, "To": recipient, "Subject": self.subject}, body)
        self.mail.send_mail(sender, [recipient], content)
