"""Headers of a message on its way from a correspondent to the destination.

Every address that the owner's mail program could answer is replaced or removed, because an answer
that bypasses the forwarder shows the destination.
"""

import re
from collections.abc import Mapping

from duskway.mail.dmarc import DMARC_REQUIRED_KEY, has_bypassed_dmarc
from duskway.mail.mailboxes import (
    Mailbox,
    build_address_header,
    describe_mailbox,
    get_domain,
    get_mailboxes,
    parse_address,
    parse_mailboxes,
)
from duskway.mail.message import Header, Message, build_header

NO_REPLY_NAME = "no-reply"
UNVERIFIED_NAME = "Unverified sender"
LOOP_HEADER = "X-Loop"
# Per header. It keeps a rewritten header under Postfix's header_size_limit.
MAX_MAILBOX_COUNT = 100

RECIPIENT_HEADERS = ("Reply-To", "To", "Cc")
REMOVED_KEYS = {
    "from",
    *(name.lower() for name in RECIPIENT_HEADERS),
    # Addresses that a mail program or server answers.
    "apparently-to",
    "bcc",
    "errors-to",
    "mail-followup-to",
    "mail-reply-to",
    "read-receipt-to",
    "registered-mail-reply-requested-by",
    "return-path",
    "sender",
    "x-confirm-reading-to",
    # Statements about the original From header and envelope.
    "authentication-results",
    "dkim-signature",
    "domainkey-signature",
    "received-spf",
    DMARC_REQUIRED_KEY,
    # A destination that finds its own address here reports a loop.
    "delivered-to",
}
REMOVED_PREFIXES = ("arc-", "autocrypt", "disposition-notification-", "resent-", "return-receipt-")
LIST_LINK_KEYS = {
    "list-archive",
    "list-help",
    "list-owner",
    "list-post",
    "list-subscribe",
    "list-unsubscribe",
}
WEB_LINK = re.compile(rb"<\s*https?:[^<>]*>", re.IGNORECASE)


def get_author(message: Message, envelope_sender: str, alias_domain: str) -> Mailbox | None:
    """Return the author, marked as unverified unless it is the From address that DMARC checked."""
    values = message.get_values("from")
    if len(values) == 1 and (authors := parse_mailboxes(values[0])):
        author = authors[0]
        is_unverified = has_bypassed_dmarc(message, get_domain(author.address), alias_domain)
        return Mailbox(UNVERIFIED_NAME, author.address) if is_unverified else author
    address = parse_address(envelope_sender)
    return Mailbox(UNVERIFIED_NAME, address) if address else None


def get_recipients(message: Message) -> dict[str, list[Mailbox]]:
    return {
        name: get_mailboxes(message, name.lower())[:MAX_MAILBOX_COUNT] for name in RECIPIENT_HEADERS
    }


def has_passed_alias(message: Message, alias_address: str) -> bool:
    return alias_address in message.get_values(LOOP_HEADER.lower())


def build_forward_headers(
    headers: list[Header],
    *,
    author: Mailbox | None,
    recipients: Mapping[str, list[Mailbox]],
    alias_address: str,
    destination: str,
    reverse_addresses: Mapping[str, str],
) -> list[Header]:
    """Rewrite `headers` with `reverse_addresses`, which maps correspondents to reverse aliases.

    A correspondent without a reverse alias is shown with an address that refuses mail.
    """
    no_reply_address = f"{NO_REPLY_NAME}@{get_domain(alias_address)}"

    def format_correspondent(mailbox: Mailbox) -> str:
        address = reverse_addresses.get(mailbox.address, no_reply_address)
        return f"{describe_mailbox(mailbox)}\r\n <{address}>"

    def format_recipient(mailbox: Mailbox) -> str:
        is_own = mailbox.address.lower() in (alias_address, destination.lower())
        return mailbox.address if is_own else format_correspondent(mailbox)

    kept_headers = (filter_header(header) for header in headers)
    return [
        *(header for header in kept_headers if header),
        build_header("From", format_correspondent(author) if author else no_reply_address),
        *(
            build_address_header(name, map(format_recipient, mailboxes))
            for name, mailboxes in recipients.items()
            if mailboxes
        ),
        build_header(LOOP_HEADER, alias_address),
    ]


def filter_header(header: Header) -> Header | None:
    key = header.key
    if key in REMOVED_KEYS or key.startswith(REMOVED_PREFIXES):
        return None
    if key in LIST_LINK_KEYS:
        links = WEB_LINK.findall(header.raw_value)
        return Header(header.name, b" " + b",\r\n ".join(links)) if links else None
    return header
