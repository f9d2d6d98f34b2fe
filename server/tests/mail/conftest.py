import aiosmtplib
import pytest

from duskway.mail.server import run_forwarder
from duskway.mail.settings import ForwarderSettings
from tests.aliases.helpers import create_alias
from tests.mail.fixtures import mail_environment, relay, subscriber
from tests.mail.samples import AUTHOR, build_message

__all__ = ["mail_environment", "relay", "subscriber"]


@pytest.fixture
async def ports(mail_environment):
    settings = ForwarderSettings(mail_forwards_per_hour=5, mail_replies_per_hour=4)
    async with run_forwarder(settings) as ports:
        yield ports


@pytest.fixture
async def smtp(ports):
    async with aiosmtplib.SMTP(
        hostname="127.0.0.1", port=ports.smtp, local_hostname="postfix"
    ) as client:
        yield client


@pytest.fixture
async def alias(subscriber):
    return await create_alias(subscriber)


@pytest.fixture
def forward_message(smtp, alias, relay):
    async def forward_message(headers, body=b"Hello\r\n", sender=AUTHOR):
        """Send a message to the alias, and return what the relay received for it, if anything."""
        relay.deliveries.clear()
        content = build_message({"To": alias["alias"]} | headers, body)
        await smtp.sendmail(sender, [alias["alias"]], content)
        return relay.deliveries.pop() if relay.deliveries else None

    return forward_message
