"""Fixtures that the alias and mail tests share."""

import asyncio
from contextlib import closing

import pytest

from duskway.mail.server import get_port
from duskway.mail.smtp_protocol import BlockReadingSmtp
from tests.aliases.helpers import open_subscriber_client
from tests.mail.delivery import Delivery


class RecordingRelay:
    def __init__(self):
        self.url = ""
        self.deliveries = []
        self.refused_recipients = set()

    async def handle_RCPT(self, server, session, envelope, address, options):
        if address in self.refused_recipients:
            return f"550 5.1.1 <{address}>: no such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):
        [recipient] = envelope.rcpt_tos
        self.deliveries.append(Delivery(envelope.mail_from, recipient, envelope.original_content))
        return "250 OK"


@pytest.fixture
async def relay():
    relay = RecordingRelay()
    server = await asyncio.get_running_loop().create_server(
        lambda: BlockReadingSmtp(relay, hostname="relay", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    relay.url = f"smtp://127.0.0.1:{get_port(server)}"
    with closing(server):
        yield relay


@pytest.fixture
def mail_environment(settings, relay, monkeypatch):
    variables = {
        "DATABASE_URL": settings.database_url,
        "ENCRYPTION_KEYS": settings.encryption_keys[0].get_secret_value(),
        "HASH_SECRET": settings.hash_secret.get_secret_value(),
        "ALIAS_DOMAIN": settings.alias_domain,
        "PUBLIC_URL": settings.public_url,
        "SMTP_RELAY_URL": relay.url,
        "SMTP_PORT": "0",
        "MAIL_POLICY_PORT": "0",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
async def subscriber(app, client):
    async with open_subscriber_client(app, client, "dev:first") as device:
        yield device
