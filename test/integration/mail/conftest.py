from dataclasses import dataclass
from uuid import uuid4

import pytest

from mail.mail_host import MailHost
from testbed.api import DEV_STORE_COMMAND, Api
from tests.mail.samples import AUTHOR, build_message


@dataclass(frozen=True)
class Owner:
    headers: dict[str, str]
    alias_id: str
    alias: str
    destination: str


@pytest.fixture(scope="module")
def mail_host(network):
    api = Api(network, command=DEV_STORE_COMMAND)
    mail_host = MailHost(network, api, {"MAIL_FORWARDS_PER_HOUR": "100000"})
    mail_host.provider.start_receiving()
    yield mail_host
    mail_host.provider.stop_receiving()


@pytest.fixture
def provider(mail_host):
    mail_host.drain_queue()
    mail_host.provider.deliveries.clear()
    return mail_host.provider


@pytest.fixture
def create_owner(mail_host):
    def create_owner(prefix="owner"):
        headers = mail_host.register_subscriber()
        alias = mail_host.create_alias(headers, f"{prefix}.{uuid4().hex[:8]}@inbox.example")
        return Owner(headers, alias["id"], alias["alias"], alias["destination"])

    return create_owner


@pytest.fixture
def owner(create_owner):
    return create_owner()


@pytest.fixture(scope="module")
def external_host(network):
    """A host that no domain's SPF record lists."""
    return network.add_host("external", has_ipv6=False)


@pytest.fixture
def forward_message(mail_host, provider, owner):
    def forward_message(headers, body=b"Hello\r\n"):
        content = build_message({"To": owner.alias} | headers, body)
        mail_host.send_mail(AUTHOR, [owner.alias], content)
        return provider.wait_for_delivery(owner.destination)

    return forward_message
