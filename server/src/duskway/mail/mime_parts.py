"""Decodes the parts of a message one at a time.

`email.message_from_bytes` would hold several times the message size in memory.
"""

import binascii
import email.message
import re
from collections.abc import Iterator

from duskway.mail.message import Message, UnreadableMessageError, parse_message

MAX_PART_COUNT = 500

ENCODED_WORD = re.compile(rb"=\?[^?\s]+\?([BbQq])\?([^?]*)\?=(?:\s+(?==\?))?")


def decode_parts(message: Message) -> Iterator[bytes | memoryview]:
    """Yield the decoded headers and content of `message` and of every part nested in it."""
    for part, content in walk_parts(message):
        yield b"\n".join(decode_header_value(header.raw_value) for header in part.headers)
        yield content


def walk_parts(message: Message) -> Iterator[tuple[Message, bytes | memoryview]]:
    """Yield `message` and each nested part with its decoded content, which a container lacks."""
    parts = [message]
    # The list grows while it is being iterated.
    for part in parts:
        structure = email.message.Message()
        for value in part.get_values("content-type"):
            structure["Content-Type"] = value
        content = decode_content(part)
        boundary = structure.get_boundary()
        if structure.get_content_maintype() == "multipart" and boundary:
            children = split_multipart(content, boundary)
        elif structure.get_content_maintype() == "message":
            children = iter([content])
        else:
            yield part, content
            continue
        yield part, b""
        for child in children:
            parts.append(parse_message(child))
            if len(parts) > MAX_PART_COUNT:
                raise UnreadableMessageError(f"message has more than {MAX_PART_COUNT} parts")


def split_multipart(content: memoryview, boundary: str) -> Iterator[memoryview]:
    """Yield the preamble, the parts and the epilogue."""
    delimiter = b"--" + re.escape(boundary.encode(errors="surrogateescape"))
    offset = 0
    for match in re.finditer(delimiter + rb"(?:--)?[ \t]*\r?\n", content):
        yield content[offset : match.start()]
        offset = match.end()
    yield content[offset:]


def decode_content(part: Message) -> memoryview:
    encoding = "".join(part.get_values("content-transfer-encoding")).lower()
    if encoding.startswith("base64"):
        return memoryview(decode_base64(part.body))
    if encoding.startswith("quoted-printable"):
        return memoryview(binascii.a2b_qp(part.body))
    return part.body


def decode_header_value(raw_value: bytes) -> bytes:
    def decode_word(word: re.Match[bytes]) -> bytes:
        is_base64 = word[1] in b"Bb"
        return decode_base64(word[2]) if is_base64 else binascii.a2b_qp(word[2], header=True)

    return ENCODED_WORD.sub(decode_word, raw_value)


def decode_base64(data: bytes | memoryview) -> bytes:
    try:
        # Some mail programs omit the padding, and excess padding is ignored.
        return binascii.a2b_base64(b"".join([data, b"=="]))
    except binascii.Error:
        raise UnreadableMessageError("base64 data has an invalid length") from None
