"""The header rewriter, with the `email` package as an independent reader."""

import asyncio
import email.header
import email.utils
import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pydantic import SecretStr

from duskway.aliases.keyring import Keyring
from duskway.mail.forward_headers import build_forward_headers, get_author, get_recipients
from duskway.mail.mailboxes import Mailbox, parse_mailboxes
from duskway.mail.message import parse_message, serialize_message
from duskway.mail.reply_headers import build_reply_headers
from duskway.mail.smtp_protocol import read_data
from tests.mail.delivery import Delivery
from tests.mail.samples import AUTHOR, build_message

ALIAS = "calm.otter123456@alias.example"
DESTINATION = "jane.doe@inbox.example"
REVERSE_ALIAS = "r-token@alias.example"
KEYRING = Keyring([], SecretStr("hash secret"))

check_property = settings(deadline=None, derandomize=True, database=None, max_examples=200)

SYNTAX_FRAGMENTS = [
    *b'" < > ( ) , ; : @ \\ = ? . Alice =?utf-8?q? =?koi8-r?B? ?= \xc3\xa9 \xe9 \0'.split(b" "),
    *(b" ", b"\t", b"\r", b"\r\n ", b"\n\t", b"x" * 400, AUTHOR.encode(), b"<bob@sender.example>"),
]
raw_values = st.lists(st.sampled_from(SYNTAX_FRAGMENTS), max_size=25).map(b"".join)
names = st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=1, max_size=30)
addresses = st.from_regex(r"[A-Za-z0-9+=_'-]{1,20}@[a-z]{1,10}\.example", fullmatch=True)


def rewrite_forward(content):
    message = parse_message(content)
    headers = build_forward_headers(
        message.headers,
        author=get_author(message, AUTHOR, "alias.example"),
        recipients=get_recipients(message),
        alias_address=ALIAS,
        destination=DESTINATION,
        reverse_addresses={AUTHOR: REVERSE_ALIAS},
    )
    return Delivery("", DESTINATION, serialize_message(headers, message.body))


def get_display_name(delivery):
    raw_value = dict(delivery.message.raw_items())["From"]
    [(name, _)] = email.utils.getaddresses([raw_value.replace("\r\n", "")])
    return str(email.header.make_header(email.header.decode_header(name)))


@check_property
@given(st.binary())
def test_body_is_never_changed(body):
    assert rewrite_forward(build_message({}, body)).body == body


@check_property
@given(st.binary())
def test_any_bytes_give_one_from_header(content):
    assert len(rewrite_forward(content).message.get_all("From")) == 1


@check_property
@given(raw_values.map(lambda value: re.sub(rb"\r(?!\n)|(?<!\r)\n", b"", value)))
def test_other_headers_keep_their_bytes(value):
    field = b"subJECT:%b\r\n" % value
    assert rewrite_forward(field + b"\r\n").content.startswith(field)


@check_property
@given(st.sampled_from(["From", "Reply-To", "To", "Cc"]), raw_values)
def test_no_address_header_lets_an_answer_bypass_the_forwarder(name, value):
    delivery = rewrite_forward(b"%b:%b\r\n\r\n" % (name.encode(), value))
    values = [value for key, value in delivery.message.raw_items() if key == name]
    for _, address in email.utils.getaddresses([value.replace("\r\n", "") for value in values]):
        assert address in (REVERSE_ALIAS, "no-reply@alias.example")


@check_property
@given(raw_values)
def test_rewritten_header_has_valid_lines(value):
    header_section = rewrite_forward(b"From:%b\r\n\r\n" % value).content.removesuffix(b"\r\n\r\n")
    for line in header_section.split(b"\r\n"):
        assert re.fullmatch(rb"[^\r\n\0]{2,998}", line)


@check_property
@given(raw_values)
def test_lone_carriage_return_cannot_start_a_header(value):
    content = rewrite_forward(b"Subject:%b\rReply-To: x@y.example\r\n\r\n" % value).content
    assert not re.search(rb"\r(?!\n)", content)


@check_property
@given(st.lists(st.tuples(names, addresses), max_size=5))
def test_well_formed_addresses_are_all_found(mailboxes):
    value = ", ".join(map(email.utils.formataddr, mailboxes))
    assert [mailbox.address for mailbox in parse_mailboxes(value)] == [a for _, a in mailboxes]


@check_property
@given(names, st.sampled_from(["utf-8", "gb18030"]))
def test_encoded_display_name_survives(name, charset):
    encoded_name = email.header.Header(name, charset).encode(linesep="\r\n")
    delivery = rewrite_forward(build_message({"From": f"{encoded_name} <{AUTHOR}>"}))
    assert get_display_name(delivery) == f"{name} (alice at sender.example)"


@check_property
@given(st.from_regex(r"X-[A-Za-z-]{1,20}|From|To|Cc|Sender|Message-ID|References", fullmatch=True))
def test_reply_header_never_shows_the_destination(name):
    content = build_message({name: f"{REVERSE_ALIAS}, <{DESTINATION}>"})
    headers = build_reply_headers(
        parse_message(content),
        alias_address=ALIAS,
        destination=DESTINATION,
        correspondents={REVERSE_ALIAS: AUTHOR},
        keyring=KEYRING,
    )
    assert not any("inbox.example" in header.value for header in headers)


@check_property
@given(st.lists(st.text(".a\r\n", max_size=6).filter(lambda line: "\r\n" not in line)))
async def test_data_reader_undoes_dot_stuffing(lines):
    reader = asyncio.StreamReader(limit=4)
    stuffed = "".join(f".{line}\r\n" if line.startswith(".") else f"{line}\r\n" for line in lines)
    reader.feed_data(f"{stuffed}.\r\nQUIT\r\n".encode())
    assert await read_data(reader) == "".join(f"{line}\r\n" for line in lines).encode()


@pytest.mark.parametrize(
    ("value", "name"),
    [
        (f"{AUTHOR} (Alice)", "Alice"),
        (f'"Doe, \\"Al\\"" <{AUTHOR}>,', 'Doe, "Al"'),
        (f"{AUTHOR} <{AUTHOR}>", AUTHOR),
        (f"Alice< {AUTHOR} >", "Alice"),
        (f"Team: Alice <{AUTHOR}>;", "Alice"),
        (f"undisclosed-recipients:;, {AUTHOR}", ""),
        (f"=?utf-8?Q?Doe,_Al?= <{AUTHOR}>", "=?utf-8?Q?Doe,_Al?="),
        (f"Alice (Sales (EU)) <{AUTHOR}>", "Alice"),
    ],
)
def test_address_forms_of_real_senders_are_read(value, name):
    assert parse_mailboxes(value) == [Mailbox(name, AUTHOR)]


@pytest.mark.parametrize(
    "name",
    ["Disposition-Notification-To", "Return-Receipt-To", "Sender", "Mail-Followup-To", "List-Post"],
)
def test_header_that_invites_a_direct_answer_is_removed(name):
    assert name not in rewrite_forward(build_message({name: f"<mailto:{AUTHOR}>"})).message


def test_unsubscribe_header_keeps_only_its_web_link():
    value = f"<mailto:{AUTHOR}>,\r\n <https://sender.example/u?a=1,2>"
    message = rewrite_forward(build_message({"List-Unsubscribe": value})).message
    assert message["List-Unsubscribe"] == "<https://sender.example/u?a=1,2>"
