"""Decides whether a message was written by an alias's owner."""

import re

from email_validator import validate_email

from duskway.mail.dmarc import get_dmarc_result
from duskway.mail.mailboxes import get_domain, get_mailboxes
from duskway.mail.message import Message


def get_owner_addresses(destination: str) -> set[str]:
    """Return `destination` with and without its `+tag`, with its domain in ASCII and Unicode."""
    unicode_form = validate_email(destination, check_deliverability=False).normalized
    addresses = {destination.lower(), unicode_form.lower()}
    return addresses | {re.sub(r"(?<=.)\+[^@]*@", "@", address) for address in addresses}


def is_from_owner(message: Message, destination: str, alias_domain: str) -> bool:
    authors = get_mailboxes(message, "from")
    if len(authors) != 1 or authors[0].address.lower() not in get_owner_addresses(destination):
        return False
    return get_dmarc_result(message, get_domain(destination), alias_domain) == "pass"


def is_automatic(message: Message) -> bool:
    return any(value.lower() != "no" for value in message.get_values("auto-submitted"))
