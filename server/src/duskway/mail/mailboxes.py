"""Address headers, read leniently and written strictly.

`email.utils.getaddresses` discards a whole header for one defect and `email.headerregistry`
raises on some, while real senders produce both. Display names are never decoded, so they survive
in any charset.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from duskway.mail.message import Header, Message, build_header

MAX_ADDRESS_SIZE = 254
# These two keep every line of a display name within SMTP's 998 bytes.
MAX_NAME_TEXT_LENGTH = 150
MAX_NAME_SEGMENT_COUNT = 8

ENCODED_WORD = r"=\?[A-Za-z0-9_*-]{1,40}\?[BbQq]\?[ !#->@-~]{0,250}\?="
QUOTED_STRING = r'"(?:[^"\\]|\\.)*+"'
TOKEN = re.compile(
    rf"""(?P<separator>[,;:])
    | <(?P<angle_address>(?:{QUOTED_STRING}|[^<>"])*+)>
    | \((?P<comment>(?:[^()\\]|\\.|\([^()]*\)){{0,200}}+)\)
    | (?P<word>{ENCODED_WORD}|(?:"(?:[^"\\]|\\.)*+"?|[^ \t,;:<>()"])++)""",
    re.VERBOSE | re.DOTALL,
)
ATOM = r'[^\s\x00-\x1f\x7f\ud800-\udfff"(),:;<>@\[\\\]]+'
ADDRESS = re.compile(rf'(?P<local_part>{ATOM}|"[ !#-;=?-\[\]-~]+")@(?P<domain>{ATOM})')


@dataclass(frozen=True, slots=True)
class Mailbox:
    name: str
    address: str


def parse_address(text: str) -> str | None:
    """Return `text` with its domain in lower case, or None if mail cannot be sent to it."""
    match = ADDRESS.fullmatch(text.strip())
    if match is None or len(match[0].encode()) > MAX_ADDRESS_SIZE:
        return None
    return f"{match['local_part']}@{match['domain'].lower()}"


def get_domain(address: str) -> str:
    return address.rpartition("@")[2]


def get_mailboxes(message: Message, *keys: str) -> list[Mailbox]:
    return parse_mailboxes(", ".join(message.get_values(*keys)))


def parse_mailboxes(value: str) -> list[Mailbox]:
    """Return the usable mailboxes of an address header. Groups are flattened."""
    entries: list[list[re.Match[str]]] = [[]]
    for token in TOKEN.finditer(value):
        if token.lastgroup == "separator":
            entries.append([])
        else:
            entries[-1].append(token)
    return [mailbox for mailbox in map(build_mailbox, entries) if mailbox]


def build_mailbox(tokens: list[re.Match[str]]) -> Mailbox | None:
    words, comments, angle_addresses = (
        [token[kind] for token in tokens if token.lastgroup == kind]
        for kind in ("word", "comment", "angle_address")
    )
    # Without angle brackets the form is `address (name)`.
    candidates, name_parts = (angle_addresses, words) if angle_addresses else (words, comments)
    address = parse_address(candidates[-1]) if candidates else None
    if address is None:
        return None
    name = re.sub(r'\\(.)|"', r"\1", " ".join(name_parts), flags=re.DOTALL)
    return Mailbox(name.strip(), address)


def describe_mailbox(mailbox: Mailbox) -> str:
    """Return a display name that shows who is behind a reverse alias."""
    # Spam filters penalise a display name that contains another address.
    address_text = mailbox.address.replace("@", " at ")
    if mailbox.name.lower() in ("", mailbox.address.lower()):
        return quote_text(address_text)

    # Splitting on a group puts the encoded words at the odd indexes.
    *segments, last_text = re.split(f"({ENCODED_WORD})", mailbox.name)
    phrase = [
        escape_encoded_word(segment) if index % 2 else quote_text(shorten_text(segment))
        for index, segment in enumerate(segments)
        if segment.strip()
    ]
    ending = quote_text(f"{shorten_text(last_text)} ({address_text})".lstrip())
    return "\r\n ".join([*phrase[:MAX_NAME_SEGMENT_COUNT], ending])


def shorten_text(text: str) -> str:
    return text.strip()[:MAX_NAME_TEXT_LENGTH]


def quote_text(text: str) -> str:
    printable_text = re.sub(r"[\x00-\x1f\x7f]", " ", text)
    return '"' + re.sub(r'["\\]', r"\\\g<0>", printable_text) + '"'


def escape_encoded_word(word: str) -> str:
    # An encoded word cannot be quoted, so a comma or bracket in it would be address syntax.
    return re.sub(r"[^A-Za-z0-9!*+/=_?-]", lambda match: f"={ord(match[0]):02X}", word)


def build_address_header(name: str, entries: Iterable[str]) -> Header:
    return build_header(name, ",\r\n ".join(entries))
