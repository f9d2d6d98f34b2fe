import asyncio
from contextlib import closing
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from aiosmtplib import SMTPDataError, SMTPRecipientsRefused
from sqlalchemy import func, select

from duskway.aliases.models import ReverseAlias
from tests.aliases.helpers import DESTINATION, create_alias, set_enabled
from tests.mail.samples import (
    AUTHOR,
    CALENDAR_BODY,
    CALENDAR_HEADERS,
    build_message,
    build_smime_message,
    verify_smime_message,
)
from tests.support.outages import block_database

DOMAIN = "alias.example.com"
NO_REPLY = f"no-reply@{DOMAIN}"


async def get_policy_action(ports, recipient):
    reader, writer = await asyncio.open_connection("127.0.0.1", ports.policy)
    with closing(writer):
        writer.write(f"request=smtpd_access_policy\nrecipient={recipient}\n\n".encode())
        return (await reader.readuntil(b"\n\n")).decode().strip().removeprefix("action=")


async def test_mail_reaches_the_destination(forward_message):
    assert (await forward_message({})).recipient == DESTINATION


async def test_from_shows_the_author_behind_a_reverse_alias(forward_message):
    [author] = (await forward_message({})).message["From"].addresses
    assert (author.display_name, author.domain) == ("Alice (alice at sender.example)", DOMAIN)


async def test_author_keeps_one_reverse_alias(forward_message):
    first, second = (
        await forward_message({}),
        await forward_message({"From": "alice@SENDER.example"}),
    )
    assert first.get_addresses("From") == second.get_addresses("From")


@pytest.mark.parametrize("headers", [{"From": None}, {"FROM": "second@sender.example"}])
async def test_author_is_marked_unverified_without_a_single_from(forward_message, headers):
    [author] = (await forward_message(headers)).message["From"].addresses
    assert author.display_name == "Unverified sender (alice at sender.example)"


async def test_message_without_any_author_is_forwarded(forward_message):
    delivery = await forward_message({"From": "MAILER-DAEMON"}, sender="")
    assert delivery.get_addresses("From") == [NO_REPLY]


async def test_another_alias_in_cc_gets_a_reverse_alias(forward_message):
    [address] = (await forward_message({"Cc": f"calm.otter123456@{DOMAIN}"})).get_addresses("Cc")
    assert address.startswith("r-")


async def test_calendar_invitation_keeps_its_body(forward_message):
    assert (await forward_message(CALENDAR_HEADERS, CALENDAR_BODY)).body == CALENDAR_BODY


async def test_smime_signature_still_verifies(smtp, alias, relay, tmp_path):
    await smtp.sendmail(AUTHOR, [alias["alias"]], build_smime_message(tmp_path, alias["alias"]))
    content = relay.deliveries[0].content
    assert verify_smime_message(tmp_path, content)
    assert not verify_smime_message(tmp_path, content.replace(b"space \r\n", b"space\r\n"))


async def test_alias_matches_in_any_case(smtp, alias, relay):
    await smtp.sendmail(AUTHOR, [alias["alias"].upper()], build_message({}))
    assert relay.deliveries[0].recipient == DESTINATION


async def test_disabled_alias_accepts_and_drops(subscriber, alias, forward_message):
    await set_enabled(subscriber, alias, False)
    assert await forward_message({}) is None


async def test_deleted_alias_is_refused_at_rcpt(subscriber, alias, forward_message):
    await subscriber.delete(f"/aliases/{alias['id']}")
    with pytest.raises(SMTPRecipientsRefused, match="550"):
        await forward_message({})


async def test_reverse_aliases_are_deleted_with_their_alias(
    subscriber, alias, forward_message, session
):
    await forward_message({})
    await subscriber.delete(f"/aliases/{alias['id']}")
    assert await session.scalar(select(func.count(ReverseAlias.token))) == 0


@pytest.mark.parametrize(
    "recipient",
    [
        f"nobody@{DOMAIN}",
        f"zoë@{DOMAIN}",
        f"r-x@{DOMAIN}",
        f"b-x-y@{DOMAIN}",
        NO_REPLY,
        DESTINATION,
    ],
)
async def test_unknown_recipient_is_refused_at_rcpt(smtp, recipient):
    with pytest.raises(SMTPRecipientsRefused, match="550"):
        await smtp.sendmail(AUTHOR, [recipient], build_message({}), mail_options=["SMTPUTF8"])


async def test_relay_refusal_defers_without_naming_the_destination(forward_message, relay):
    relay.refused_recipients.add(DESTINATION)
    with pytest.raises(SMTPDataError) as deferral:
        await forward_message({})
    assert deferral.value.code == 451
    assert "inbox.example" not in deferral.value.message


async def test_database_outage_defers(forward_message, database_url):
    async with block_database(database_url):
        with pytest.raises(SMTPRecipientsRefused, match="451"):
            await forward_message({})


async def test_bounce_from_the_destination_is_not_relayed(forward_message, smtp, relay):
    return_path = (await forward_message({})).sender
    await smtp.sendmail("", [return_path], build_message({}, f"{DESTINATION} is full".encode()))
    assert relay.deliveries == []


async def test_loop_through_two_aliases_stops(subscriber, alias, forward_message, smtp, relay):
    second_alias = await create_alias(subscriber, destination="second@inbox.example")
    await smtp.sendmail(DESTINATION, [second_alias["alias"]], (await forward_message({})).content)
    with pytest.raises(SMTPDataError, match=r"5\.4\.6"):
        await smtp.sendmail("second@inbox.example", [alias["alias"]], relay.deliveries[0].content)


async def test_rate_limit_defers_until_the_next_hour(forward_message):
    hour_start = datetime.now(UTC).replace(minute=0)
    with time_machine.travel(hour_start) as clock:
        for _ in range(5):
            await forward_message({})
        with pytest.raises(SMTPRecipientsRefused, match="451"):
            await forward_message({})
        clock.shift(timedelta(hours=1))
        assert await forward_message({})


async def test_mail_past_the_reverse_alias_limit_arrives_without_one(forward_message, monkeypatch):
    monkeypatch.setattr("duskway.mail.directory.MAX_REVERSE_ALIAS_COUNT", 1)
    author, copied = (await forward_message({"Cc": "bob@sender.example"})).get_addresses(
        "From", "Cc"
    )
    assert author.startswith("r-")
    assert copied == NO_REPLY


async def test_message_over_the_size_limit_is_refused(smtp, alias):
    # Separate commands, because `sendmail` would announce the size and be refused earlier.
    await smtp.mail(AUTHOR)
    await smtp.rcpt(alias["alias"])
    with pytest.raises(SMTPDataError, match="552"):
        await smtp.data(b"x" * 36_000_000)


async def test_oversized_header_section_is_refused(forward_message):
    with pytest.raises(SMTPDataError, match="554"):
        await forward_message({"X-Filler": "x" * 300_000})


async def test_policy_lets_an_alias_through(ports, alias):
    assert await get_policy_action(ports, alias["alias"]) == "DUNNO"


async def test_policy_refuses_an_unknown_recipient(ports):
    assert (await get_policy_action(ports, f"nobody@{DOMAIN}")).startswith("550 ")


async def test_policy_defers_during_a_database_outage(ports, alias, database_url):
    async with block_database(database_url):
        assert (await get_policy_action(ports, alias["alias"])).startswith("451 ")
