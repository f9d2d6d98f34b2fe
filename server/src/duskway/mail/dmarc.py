"""Reads OpenDMARC's verdict. Postfix first deletes the results that a sender wrote."""

import re

from duskway.mail.message import Message

# Postfix adds this header to mail from the internet. Its own bounces have no DMARC result.
DMARC_REQUIRED_KEY = "x-dmarc-required"
DMARC_RESULT = re.compile(r"(\S+);\s+dmarc=(\w+)\s+(?:\([^()]*\)\s+)?header\.from=(\S+)")


def get_dmarc_result(message: Message, author_domain: str, alias_domain: str) -> str | None:
    """Return the result for `author_domain`, such as "pass", or None if it was not checked."""
    for value in message.get_values("authentication-results"):
        match = DMARC_RESULT.fullmatch(value.lower())
        if match and (match[1], match[3]) == (alias_domain, author_domain):
            return match[2]
    return None


def has_bypassed_dmarc(message: Message, author_domain: str, alias_domain: str) -> bool:
    """OpenDMARC finds another domain, or none, in some malformed From headers."""
    is_required = bool(message.get_values(DMARC_REQUIRED_KEY))
    return is_required and get_dmarc_result(message, author_domain, alias_domain) is None
