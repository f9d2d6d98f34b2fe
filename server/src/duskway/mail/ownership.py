"""Decides whether a message was written by an alias's owner."""

import re

from duskway.mail.mailboxes import get_domain, get_mailboxes
from duskway.mail.message import Message

# The form that OpenDMARC writes. Postfix deletes these headers from incoming mail before that.
DMARC_PASS = re.compile(r"(\S+);\s+dmarc=pass\s+(?:\([^()]*\)\s+)?header\.from=(\S+)")


def get_owner_addresses(destination: str) -> set[str]:
    """An inbox that receives as `me+tag@host` sends as `me@host`."""
    address = destination.lower()
    return {address, re.sub(r"(?<=.)\+[^@]*@", "@", address)}


def is_from_owner(message: Message, destination: str, authentication_service: str) -> bool:
    authors = get_mailboxes(message, "from")
    if len(authors) != 1 or authors[0].address.lower() not in get_owner_addresses(destination):
        return False
    expected = (authentication_service, get_domain(destination))
    results = (value.lower() for value in message.get_values("authentication-results"))
    return any(match and match.groups() == expected for match in map(DMARC_PASS.fullmatch, results))


def is_automatic(message: Message) -> bool:
    return any(value.lower() != "no" for value in message.get_values("auto-submitted"))
