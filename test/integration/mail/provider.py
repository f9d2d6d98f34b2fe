"""The rest of the mail world: one host that sends and receives for several domains."""

import base64
import smtplib
import socket

import dkim
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa

from testbed.host import Host
from testbed.waiting import wait_until
from tests.mail.delivery import Delivery

SMTP_PORT = 25
DKIM_SELECTOR = "duskway"
DMARC_POLICIES = {
    "inbox.example": "reject",
    "sender.example": "reject",
    "cautious.example": "quarantine",
    "sampling.example": "reject; pct=1",
    "operator.example": "none",
}
# The provider answers 550 to every address that starts with this.
CLOSED_PREFIX = "closed"


def serialize_private_key(key: rsa.RSAPrivateKey) -> bytes:
    return key.private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.TraditionalOpenSSL,
        serialization.NoEncryption(),
    )


class DkimKey:
    def __init__(self) -> None:
        key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.pem = serialize_private_key(key)
        public_key = key.public_key().public_bytes(
            serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo
        )
        self.dns_record = "v=DKIM1; k=rsa; p=" + base64.b64encode(public_key).decode()

    def sign_message(self, content: bytes, domain: str) -> bytes:
        signature: bytes = dkim.sign(content, DKIM_SELECTOR.encode(), domain.encode(), self.pem)
        return signature + content


class LongLineSmtp(SMTP):
    line_length_limit = 100_000


class LongLineController(Controller):
    def factory(self) -> SMTP:
        return LongLineSmtp(self.handler, hostname="mx.inbox.example", enable_SMTPUTF8=True)


class Provider:
    """Its address passes SPF for every domain in DMARC_POLICIES, and `dkim_key` signs for them."""

    def __init__(self, host: Host) -> None:
        self.host = host
        self.dkim_key = DkimKey()
        self.deliveries: list[Delivery] = []

    def start_receiving(self) -> None:
        self._controller = LongLineController(
            self, self.host.ipv4_address, SMTP_PORT, ready_timeout=60
        )
        # The controller's thread inherits the network namespace.
        with self.host.enter_network():
            self._controller.start()

    def stop_receiving(self) -> None:
        self._controller.stop()

    async def handle_RCPT(
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address.startswith(CLOSED_PREFIX):
            return f"550 5.1.1 <{address}>: no such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        assert envelope.mail_from
        assert envelope.original_content
        for recipient in envelope.rcpt_tos:
            self.deliveries.append(
                Delivery(envelope.mail_from, recipient, envelope.original_content)
            )
        return "250 OK"

    def get_deliveries(self, recipient: str) -> list[Delivery]:
        return [delivery for delivery in self.deliveries if delivery.recipient == recipient]

    def wait_for_delivery(self, recipient: str, text: bytes = b"") -> Delivery:
        """Return the first delivery to `recipient` that contains `text`."""
        return wait_until(
            lambda: next((d for d in self.get_deliveries(recipient) if text in d.content), None),
            f"{recipient} receives a message that contains {text!r}",
        )


def connect_smtp(source: Host, address: str, port: int = SMTP_PORT) -> smtplib.SMTP:
    with source.enter_network():
        client = smtplib.SMTP(address, port, local_hostname="mx.inbox.example", timeout=120)
    assert client.sock
    client.sock.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return client
