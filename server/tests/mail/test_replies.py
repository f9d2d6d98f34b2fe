from datetime import UTC, datetime

import pytest
import time_machine
from aiosmtplib import SMTPDataError, SMTPRecipientsRefused

from tests.aliases.helpers import DESTINATION, create_alias, set_enabled
from tests.mail.samples import AUTHOR, build_message, encode_base64_body

DMARC_PASS = "alias.example.com; dmarc=pass (p=reject dis=none) header.from=inbox.example"
RELATED = {"Content-Type": 'multipart/related; boundary="b"'}


@pytest.fixture
def send_reply(smtp, relay):
    async def send_reply(recipients, headers, body=b"Thanks\r\n", sender=DESTINATION):
        defaults = {
            "Authentication-Results": DMARC_PASS,
            "From": f"Jane Doe <{DESTINATION}>",
            "To": ", ".join(recipients),
        }
        await smtp.sendmail(sender, recipients, build_message(defaults | headers, body))
        return relay.deliveries

    return send_reply


@pytest.fixture
async def reverse_aliases(forward_message):
    return (await forward_message({})).get_addresses("From")


async def test_reply_comes_from_the_alias(send_reply, reverse_aliases, alias):
    [reply] = await send_reply(reverse_aliases, {})
    assert (reply.sender, reply.message["From"]) == (alias["alias"], alias["alias"])
    assert (reply.recipient, reply.message["To"]) == (AUTHOR, AUTHOR)


@pytest.mark.parametrize(
    "address",
    ["list+a=b@sender.example", "CaseKept@sender.example", '"a b"@sender.example', "zoë@é.example"],
)
async def test_reply_reaches_exactly_the_reply_to_address(forward_message, send_reply, address):
    recipients = (await forward_message({"Reply-To": address})).get_addresses("Reply-To")
    [reply] = await send_reply(recipients, {})
    assert reply.recipient == address


async def test_reply_all_reaches_each_external_recipient_and_not_the_owner(
    forward_message, send_reply
):
    external_recipients = ["bob@sender.example", "carol@other.example"]
    forwarded = await forward_message({"Cc": ", ".join(external_recipients)})
    replies = await send_reply(forwarded.get_addresses("From", "To", "Cc"), {})
    assert sorted(reply.recipient for reply in replies) == [AUTHOR, *external_recipients]


async def test_reply_all_lists_the_real_addresses(forward_message, send_reply):
    forwarded = await forward_message({"Cc": "bob@sender.example"})
    replies = await send_reply(forwarded.get_addresses("From", "To", "Cc"), {})
    assert replies[0].get_addresses("To") == [AUTHOR, "bob@sender.example"]


async def test_blind_copy_stays_hidden(forward_message, send_reply):
    recipients = (await forward_message({"Cc": "bob@sender.example"})).get_addresses("From", "Cc")
    replies = await send_reply(recipients, {"To": recipients[0]})
    assert [b"bob@" in reply.content for reply in replies] == [False, False]


async def test_no_header_reveals_the_owner(send_reply, reverse_aliases):
    headers = {
        "Received": f"from janes-laptop by mx.inbox.example for <{DESTINATION}>",
        "DKIM-Signature": "v=1; d=inbox.example",
        "Autocrypt": f"addr={DESTINATION}; keydata=AAAA",
        "Cc": "Jane at work <jane@work.example>",
        "Reply-To": DESTINATION,
        "Message-ID": "<2@janes-laptop>",
        "References": "<0@mail.inbox.example> <1@janes-laptop>",
    }
    [reply] = await send_reply(reverse_aliases, headers)
    assert b"inbox.example" not in reply.content
    assert b"jane" not in reply.content.lower()


@pytest.mark.parametrize("message_id", ["<1@sender.example>", "<1@mail.gmail.com>"])
async def test_reply_stays_in_the_authors_thread(send_reply, reverse_aliases, message_id):
    headers = {"Message-ID": "<2@mail.gmail.com>", "In-Reply-To": message_id}
    [reply] = await send_reply(reverse_aliases, headers)
    assert reply.message["In-Reply-To"] == message_id


async def test_follow_up_refers_to_the_masked_message_id(send_reply, reverse_aliases):
    await send_reply(reverse_aliases, {"Message-ID": "<1@inbox.example>"})
    first, second = await send_reply(reverse_aliases, {"In-Reply-To": "<1@inbox.example>"})
    assert second.message["In-Reply-To"] == first.message["Message-ID"]


async def test_inbox_with_a_plus_tag_replies_without_it(subscriber, smtp, relay, send_reply):
    alias = await create_alias(subscriber, destination="Jane.Doe+shops@inbox.example")
    await smtp.sendmail(AUTHOR, [alias["alias"]], build_message({}))
    [reply] = await send_reply(relay.deliveries.pop().get_addresses("From"), {})
    assert reply.recipient == AUTHOR


async def test_owner_can_test_the_alias_from_the_destination(send_reply, alias):
    [delivery] = await send_reply([alias["alias"]], {})
    assert delivery.recipient == DESTINATION


@pytest.mark.parametrize(
    "headers",
    [
        {"From": "neighbour@inbox.example"},
        {"From": f"{DESTINATION}, neighbour@inbox.example"},
        {"From": f'"{DESTINATION}" <neighbour@inbox.example>'},
        {"Authentication-Results": None},
        {"Authentication-Results": DMARC_PASS.replace("pass", "fail")},
        {"Authentication-Results": DMARC_PASS.replace("alias.example.com", "other.example")},
        {"Authentication-Results": DMARC_PASS.replace("=inbox", "=other")},
        {"Authentication-Results": f"alias.example.com; dkim=fail ({DMARC_PASS} )"},
    ],
)
async def test_reply_not_proven_to_be_the_owners_is_refused(send_reply, reverse_aliases, headers):
    with pytest.raises(SMTPDataError, match=r"550.*DMARC"):
        await send_reply(reverse_aliases, headers)


async def test_reply_that_quotes_the_destination_is_refused(send_reply, reverse_aliases):
    body = encode_base64_body(f"> To: {DESTINATION}".encode())
    with pytest.raises(SMTPDataError, match=r"550.*contains your real address"):
        await send_reply(reverse_aliases, {"Content-Transfer-Encoding": "base64"}, body)


def build_inline_image_body(content_id):
    return b"--b\r\nContent-ID: <%b>\r\n\r\nimage\r\n--b--\r\n" % content_id


@pytest.mark.parametrize("content_id", [b"part1.x@Inbox.Example", b"part1.x@mail.inbox.example"])
async def test_reply_with_the_destination_domain_in_a_content_id_is_refused(
    send_reply, reverse_aliases, content_id
):
    with pytest.raises(SMTPDataError, match=r"550.*embedded picture"):
        await send_reply(reverse_aliases, RELATED, build_inline_image_body(content_id))


async def test_reply_with_a_neutral_content_id_is_relayed(send_reply, reverse_aliases):
    body = build_inline_image_body(b"image001.png@01DA")

    assert len(await send_reply(reverse_aliases, RELATED, body)) == 1


@pytest.mark.parametrize("charset", ["utf-8", "koi8-r"])
async def test_reply_that_spells_the_destination_in_unicode_is_refused(
    subscriber, smtp, relay, send_reply, charset
):
    destination = "jane@почта.example"
    alias = await create_alias(subscriber, destination=destination)
    await smtp.sendmail(AUTHOR, [alias["alias"]], build_message({}))
    ascii_domain = alias["destination"].partition("@")[2]
    headers = {
        "Authentication-Results": DMARC_PASS.replace("inbox.example", ascii_domain),
        "From": alias["destination"],
    }
    recipients = relay.deliveries.pop().get_addresses("From")
    with pytest.raises(SMTPDataError, match=r"550.*contains your real address"):
        await send_reply(recipients, headers, destination.encode(charset))


async def test_reply_from_a_disabled_alias_is_refused(
    subscriber, alias, send_reply, reverse_aliases
):
    await set_enabled(subscriber, alias, False)
    with pytest.raises(SMTPDataError, match=r"550.*turned off"):
        await send_reply(reverse_aliases, {})


async def test_absence_note_is_dropped(send_reply, reverse_aliases):
    assert await send_reply(reverse_aliases, {"Auto-Submitted": "auto-replied"}) == []


async def test_bounce_to_a_reverse_alias_is_dropped(send_reply, reverse_aliases):
    assert await send_reply(reverse_aliases, {}, sender="") == []


async def test_reply_rate_limit_defers(send_reply, reverse_aliases):
    with time_machine.travel(datetime.now(UTC).replace(minute=0)):
        for _ in range(4):
            await send_reply(reverse_aliases, {})
        with pytest.raises(SMTPRecipientsRefused, match="451"):
            await send_reply(reverse_aliases, {})
