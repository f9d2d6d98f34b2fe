"""Finds the owner's address in a reply, in any form in which a mail program writes it."""

import base64
import html
import re
from collections.abc import Collection, Iterator

from duskway.mail.message import Message
from duskway.mail.mime_parts import decode_parts, walk_parts

# Searching in windows bounds the copies that decoding makes.
WINDOW_SIZE = 1_000_000
WINDOW_OVERLAP = 10_000

HTML_TAG = re.compile(r"<[^<>]*>")
NON_ASCII_RUN = r"[^\x00-\x7f]+"
PERCENT_ESCAPE = re.compile(r"%([0-9A-Fa-f]{2})")


def contains_address(
    message: Message, addresses: Collection[str], correspondents: Collection[str]
) -> bool:
    """Return whether `message` contains one of the lower-case `addresses`.

    An occurrence inside a longer address of `correspondents`, such as ann@host inside
    joann@host, does not count.
    """
    longer_addresses = [
        correspondent
        for correspondent in map(str.lower, correspondents)
        if correspondent not in addresses and any(entry in correspondent for entry in addresses)
    ]
    patterns = [build_address_pattern(address) for address in addresses]
    base64_forms = [form for address in addresses for form in build_base64_forms(address)]
    for window in split_into_windows(message):
        if any(form in window for form in base64_forms):
            return True
        for text in build_readings(window):
            for longer_address in longer_addresses:
                text = text.replace(longer_address, " ")
            if any(pattern.search(text) for pattern in patterns):
                return True
    return False


def has_content_id_on_domain(message: Message, domain: str) -> bool:
    """Return whether a Content-ID ends in `domain`, as some mail programs' inline images do."""
    suffixes = (f"@{domain}", f".{domain}")
    return any(
        content_id.strip("<> ").lower().endswith(suffixes)
        for part, _ in walk_parts(message)
        for content_id in part.get_values("content-id")
    )


def build_address_pattern(address: str) -> re.Pattern[str]:
    """Let any non-ASCII characters match those of `address`, whose bytes depend on the charset."""
    return re.compile(NON_ASCII_RUN.join(map(re.escape, re.split(NON_ASCII_RUN, address))))


def split_into_windows(message: Message) -> Iterator[str]:
    for part in decode_parts(message):
        for offset in range(0, len(part), WINDOW_SIZE):
            window = bytes(part[offset : offset + WINDOW_SIZE + WINDOW_OVERLAP])
            # Mail charsets encode ASCII as itself, or with NUL bytes in UTF-16 and UTF-32.
            yield window.translate(None, b"\0\r\n").decode("latin-1")


def build_readings(window: str) -> Iterator[str]:
    """Yield `window` with its escapes resolved, with and without HTML tags."""
    unquoted = PERCENT_ESCAPE.sub(lambda match: chr(int(match[1], 16)), window)
    yield html.unescape(unquoted).lower()
    yield html.unescape(HTML_TAG.sub("", window)).lower()


def build_base64_forms(address: str) -> Iterator[str]:
    """Yield `address` as it appears in inline base64, such as a PGP key, at each alignment."""
    for padding_size, first_index in enumerate((0, 2, 3)):
        data = bytes(padding_size) + address.encode()
        # The characters at both ends also depend on the neighbouring bytes.
        yield base64.b64encode(data).decode()[first_index : len(data) * 4 // 3]
