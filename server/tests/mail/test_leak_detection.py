import base64
import tracemalloc

import pytest

from duskway.mail.leak_detection import WINDOW_SIZE, contains_address
from duskway.mail.message import UnreadableMessageError, parse_message
from tests.mail.samples import build_message, encode_base64_body

ADDRESS = "ann+x@inbox.example"
BASE64 = {"Content-Transfer-Encoding": "BASE64"}
MULTIPART = {"Content-Type": 'multipart/mixed; boundary="b"'}


def build_multipart(*parts):
    return build_message(MULTIPART, b"".join(b"--b\r\n%b\r\n" % part for part in parts) + b"--b--")


def build_attachment(text):
    return build_message(BASE64, encode_base64_body(text.upper().encode()))


def build_forms(address):
    local_part, domain = address.split("@")
    return {
        "upper case": build_message({}, address.upper().encode()),
        "base64": build_attachment(address),
        "unpadded base64": build_attachment(address).replace(b"=", b""),
        "UTF-16": build_message(BASE64, encode_base64_body(address.encode("utf-16"))),
        "ISO-2022-JP": build_message({}, f"宛先{address}".encode("iso-2022-jp")),
        "quoted-printable": build_message(
            {"Content-Transfer-Encoding": "quoted-printable"},
            f"{local_part}=\r\n=40{domain}".encode(),
        ),
        "HTML entity": build_message({}, f"{local_part}&#64;{domain}".encode()),
        "HTML tag": build_message({}, f"<b>{local_part}</b>@<wbr>{domain}".encode()),
        "link": build_message({}, f'<a href="?to={local_part}%40{domain}">'.encode()),
        "wrapped line": build_message({}, f"{local_part}@\r\n{domain}".encode()),
        "encoded subject": build_message(
            {"Subject": f"=?utf-8?q?{local_part}=40?=\r\n =?utf-8?q?{domain}?="}
        ),
        "file name": build_multipart(f"Content-Type: a/b; name={address}\r\n\r\n".encode()),
        "attachment": build_multipart(b"\r\nHello", build_attachment(address)),
        "attached message": build_multipart(
            b"Content-Type: message/rfc822\r\n\r\n" + build_attachment(address)
        ),
        "window edge": build_message({}, b" " * (WINDOW_SIZE - 5) + address.encode()),
        **{
            f"inline base64 at offset {offset}": build_message(
                {}, base64.b64encode(b"\xff" * offset + address.encode() + b"\xff\xff")
            )
            for offset in range(3)
        },
    }


REVEALING_FORMS = build_forms(ADDRESS)
HARMLESS_FORMS = build_forms("bob+x@inbox.example")


def is_revealing(content, correspondents=()):
    return contains_address(parse_message(content), [ADDRESS], correspondents)


@pytest.mark.parametrize("form", REVEALING_FORMS)
def test_address_is_found(form):
    assert is_revealing(REVEALING_FORMS[form])


@pytest.mark.parametrize("form", HARMLESS_FORMS)
def test_other_address_is_not_reported(form):
    assert not is_revealing(HARMLESS_FORMS[form])


def test_address_inside_a_correspondents_longer_one_is_not_reported():
    assert not is_revealing(build_message({"To": f"Jo{ADDRESS}"}), [f"Jo{ADDRESS}"])


def test_correspondents_shorter_address_hides_nothing():
    assert is_revealing(build_message({}, ADDRESS.encode()), ["x@inbox.example"])


@pytest.mark.parametrize("content", [build_multipart(*[b""] * 500), build_message(BASE64, b"A")])
def test_message_that_cannot_be_searched_is_refused(content):
    with pytest.raises(UnreadableMessageError):
        is_revealing(content)


def test_search_needs_less_than_three_times_the_message_size():
    content = build_multipart(build_attachment("x" * 8_000_000))
    tracemalloc.start()
    is_revealing(content)
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_size < 3 * len(content)
