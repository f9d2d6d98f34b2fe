import pytest

from duskway.aliases.destination_address import parse_destination
from duskway.errors import ApiError

ALIAS_DOMAIN = "alias.example"
FULL_WIDTH_OFFSET = 0xFEE0


@pytest.mark.parametrize(
    "text",
    [
        " me@inbox.example\r\n",
        "me@INBOX.Example",
        "me @ inbox.example",
        "me@inbox.example.",
        "me@inbox.example, ",
        "<me@inbox.example>",
        "me@inbox.example <mailto:me@inbox.example>",
        '"Doe, Jane" <me@inbox.example>',
        "“me@inbox.example”",
        "'me@inbox.example'",
        "\u2018me@inbox.example\u2019",
        "「me@inbox.example」。",
        "Jane Doe [mailto:me@inbox.example]",
        "MAILTO:me%40inbox.example?subject=Hi",
        "\u202ame@inbox.example\u202c",
        "\ufeffme@\u200binbox.example\u00a0",
        "me@inbox\u3002example",
        "".join(chr(ord(char) + FULL_WIDTH_OFFSET) for char in "me@inbox.example"),
    ],
)
def test_typed_or_pasted_form_gives_the_plain_address(text):
    assert parse_destination(text, ALIAS_DOMAIN) == "me@inbox.example"


@pytest.mark.parametrize("address", ["O'Brien+shop@inbox.example", "me@notalias.example"])
def test_valid_address_is_unchanged(address):
    assert parse_destination(address, ALIAS_DOMAIN) == address


def test_international_domain_becomes_ascii():
    assert parse_destination("me@Bücher.example", ALIAS_DOMAIN) == "me@xn--bcher-kva.example"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "me",
        "me@",
        "me@inbox",
        "jane doe@inbox.example",
        "zoë@inbox.example",
        "me@[192.0.2.1]",
        "a@inbox.example, b@inbox.example",
        "a@inbox.example, B <b@inbox.example>",
        "me@inbox.example\r\nBcc: other@inbox.example",
    ],
)
def test_malformed_address_is_refused(text):
    with pytest.raises(ApiError) as refusal:
        parse_destination(text, ALIAS_DOMAIN)
    assert refusal.value.code == "invalid_destination"


@pytest.mark.parametrize("text", ["me@ALIAS.example.", "me@mail.alias.example"])
def test_own_domain_is_refused(text):
    with pytest.raises(ApiError) as refusal:
        parse_destination(text, ALIAS_DOMAIN)
    assert refusal.value.code == "own_domain_destination"
