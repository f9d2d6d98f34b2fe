"""A message as raw header fields and body bytes.

Serialising through the `email` package refolds headers and re-encodes bodies, which breaks
S/MIME and PGP signatures. Everything that is not rewritten therefore keeps its original bytes.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass

MAX_HEADER_SIZE = 256_000

HEADER_FIELD = re.compile(rb"([!-9;-~]+)[ \t]*:([^\n]*(?:\n[ \t][^\n]*)*+)(?:\n|\Z)")
LINE_END = re.compile(rb"\r?\n")


class UnreadableMessageError(ValueError):
    """The message breaks a structural limit. The text names the limit and quotes nothing."""


@dataclass(frozen=True, slots=True)
class Header:
    name: str
    # Everything after the colon, with its folding and without the final line end.
    raw_value: bytes

    @property
    def key(self) -> str:
        return self.name.lower()

    @property
    def value(self) -> str:
        """The unfolded value. Bytes that are not UTF-8 become surrogate escapes."""
        return self.raw_value.replace(b"\r\n", b"").strip().decode(errors="surrogateescape")


@dataclass(frozen=True, slots=True)
class Message:
    headers: list[Header]
    body: memoryview

    def get_values(self, *keys: str) -> list[str]:
        return [header.value for header in self.headers if header.key in keys]


def build_header(name: str, value: str) -> Header:
    return Header(name, b" " + value.encode(errors="surrogateescape"))


def parse_message(content: bytes | memoryview) -> Message:
    """Split `content` at the first line that is not a header field, without copying the body."""
    headers = []
    offset = 0
    while field := HEADER_FIELD.match(content, offset):
        offset = field.end()
        if offset > MAX_HEADER_SIZE:
            raise UnreadableMessageError(f"header section exceeds {MAX_HEADER_SIZE} bytes")
        headers.append(Header(field[1].decode(), normalize_line_ends(field[2])))
    if separator := LINE_END.match(content, offset):
        offset = separator.end()
    return Message(headers, memoryview(content)[offset:])


def normalize_line_ends(raw_value: bytes) -> bytes:
    # The SMTP client turns a lone CR into a line end, which would start a new header field.
    lines = (line.removesuffix(b"\r").replace(b"\r", b" ") for line in raw_value.split(b"\n"))
    return b"\r\n".join(lines)


def serialize_message(headers: Iterable[Header], body: memoryview) -> bytes:
    fields = (b"%b:%b\r\n" % (header.name.encode(), header.raw_value) for header in headers)
    return b"".join([*fields, b"\r\n", body])
