import smtplib

import pytest

from mail.pgp import PGP_HEADERS, build_pgp_body, verify_pgp_body
from mail.provider import CLOSED_PREFIX, connect_smtp
from testbed.api import ALIAS_DOMAIN
from testbed.waiting import wait_until
from tests.mail.samples import (
    AUTHOR,
    CALENDAR_BODY,
    CALENDAR_HEADERS,
    build_message,
    build_smime_message,
    verify_smime_message,
)

SIZE_LIMIT = 25 * 1024 * 1024
NOTICE_WORKER = """
import os
from duskway.worker import create_celery_app, register_jobs

app = create_celery_app(os.environ["BROKER_URL"])
register_jobs(app, os.environ["DATABASE_URL"], {})
app.send_task("send_destination_notices")
app.start(["worker", "--concurrency=1"])
"""


def get_rcpt_code(mail_host, recipient):
    with connect_smtp(mail_host.provider.host, mail_host.host.ipv4_address) as client:
        client.ehlo()
        client.mail(AUTHOR, ["SMTPUTF8"])
        return client.rcpt(recipient)[0]


def test_forwarded_mail_has_a_valid_dkim_signature(mail_host, forward_message):
    assert mail_host.verify_dkim(forward_message({}).content)


def test_dkim_verifier_rejects_a_changed_subject(mail_host, forward_message):
    assert not mail_host.verify_dkim(
        forward_message({}).content.replace(b"Your order", b"My order")
    )


def test_forwarded_mail_aligns_with_the_alias_domain(forward_message):
    delivery = forward_message({})
    assert delivery.message["From"].addresses[0].domain == ALIAS_DOMAIN
    assert delivery.sender.endswith(f"@{ALIAS_DOMAIN}")


def test_calendar_invitation_keeps_its_body(mail_host, forward_message):
    delivery = forward_message(CALENDAR_HEADERS, CALENDAR_BODY)
    assert delivery.body == CALENDAR_BODY
    assert mail_host.verify_dkim(delivery.content)


def test_raw_8bit_headers_arrive_signed(mail_host, forward_message):
    name = "Иван".encode("koi8-r").decode(errors="surrogateescape")
    delivery = forward_message({"From": f"{name} <{AUTHOR}>", "Subject": "Café\r\n\tfolded"})
    assert "Subject: Café\r\n\tfolded\r\n".encode() in delivery.content
    assert "Иван".encode("koi8-r") in delivery.content
    assert mail_host.verify_dkim(delivery.content)


def test_smime_signature_still_verifies(mail_host, provider, owner, tmp_path):
    mail_host.send_mail(AUTHOR, [owner.alias], build_smime_message(tmp_path, owner.alias))
    assert verify_smime_message(tmp_path, provider.wait_for_delivery(owner.destination).content)


def test_pgp_signature_still_verifies(provider, forward_message):
    delivery = forward_message(PGP_HEADERS, build_pgp_body(provider.host))
    assert verify_pgp_body(provider.host, delivery.body)


def test_pgp_verifier_rejects_a_trimmed_line(provider):
    body = build_pgp_body(provider.host).replace(b"space \r\n", b"space\r\n")
    assert not verify_pgp_body(provider.host, body)


def test_message_just_under_25_mb_arrives(forward_message):
    body = (b"x" * 998 + b"\r\n") * (SIZE_LIMIT // 1000 - 2)
    assert forward_message({}, body).body == body


def test_message_over_25_mb_is_refused(mail_host, owner):
    content = build_message({}, (b"x" * 998 + b"\r\n") * (SIZE_LIMIT // 1000 + 1))
    with pytest.raises(smtplib.SMTPResponseException, match="552"):
        mail_host.send_mail(AUTHOR, [owner.alias], content)


def test_alias_in_upper_case_is_accepted(mail_host, provider, owner):
    mail_host.send_mail(AUTHOR, [owner.alias.upper()], build_message({}))
    assert provider.wait_for_delivery(owner.destination).body == b"Hello\r\n"


def test_destination_that_starts_with_a_hyphen_receives_mail(mail_host, provider, create_owner):
    owner = create_owner("-owner")
    mail_host.send_mail(AUTHOR, [owner.alias], build_message({}))
    assert provider.wait_for_delivery(owner.destination).body == b"Hello\r\n"


@pytest.mark.parametrize(
    "recipient", [f"nobody@{ALIAS_DOMAIN}", f"zoë@{ALIAS_DOMAIN}", "someone@inbox.example"]
)
def test_recipient_that_is_not_an_alias_is_refused_at_rcpt(mail_host, recipient):
    assert get_rcpt_code(mail_host, recipient) in (550, 554)


def test_deleted_alias_is_refused_at_rcpt(mail_host, owner):
    assert get_rcpt_code(mail_host, owner.alias) == 250
    mail_host.api.request("DELETE", f"/aliases/{owner.alias_id}", headers=owner.headers)
    assert get_rcpt_code(mail_host, owner.alias) == 550


def test_disabled_alias_accepts_and_drops(mail_host, provider, owner):
    path = f"/aliases/{owner.alias_id}"
    mail_host.api.request("PATCH", path, headers=owner.headers, json={"enabled": False})
    with mail_host.expect_outcome("dropped_disabled"):
        mail_host.send_mail(AUTHOR, [owner.alias], build_message({}))
    assert provider.deliveries == []


def test_postmaster_reaches_the_operator(mail_host, provider):
    mail_host.send_mail(AUTHOR, [f"postmaster@{ALIAS_DOMAIN}"], build_message({}))
    assert provider.wait_for_delivery("postmaster@operator.example").body == b"Hello\r\n"


def test_relay_port_refuses_other_hosts(mail_host, external_host):
    client = connect_smtp(external_host, mail_host.host.ipv4_address, 10025)
    with client, pytest.raises(smtplib.SMTPRecipientsRefused):
        client.sendmail(AUTHOR, ["someone@inbox.example"], build_message({}))


@pytest.mark.parametrize(
    "domain", ["sender.example", "cautious.example", "sampling.example", ALIAS_DOMAIN]
)
def test_forged_author_is_refused_before_signing(mail_host, owner, external_host, domain):
    content = build_message({"From": f"alice@{domain}"})
    with pytest.raises(smtplib.SMTPDataError, match=r"550.*DMARC"):
        mail_host.send_mail(f"alice@{domain}", [owner.alias], content, external_host)


@pytest.mark.parametrize(
    "author",
    [
        f"<other@nowhere.example> <{AUTHOR}>",
        f"Alice ( <{AUTHOR}>",
        f", {AUTHOR}",
        f"{'x' * 3000} <{AUTHOR}>",
    ],
    ids=["two addresses", "open comment", "leading comma", "long name"],
)
def test_author_that_opendmarc_misreads_is_marked(
    mail_host, provider, owner, external_host, author
):
    mail_host.send_mail(AUTHOR, [owner.alias], build_message({"From": author}), external_host)
    [shown_author] = provider.wait_for_delivery(owner.destination).message["From"].addresses
    assert shown_author.display_name == "Unverified sender (alice at sender.example)"


@pytest.mark.parametrize("domain", ["Sender.example", "no-dmarc.example"])
def test_author_that_opendmarc_checked_keeps_the_name(forward_message, domain):
    [author] = forward_message({"From": f"Alice <alice@{domain}>"}).message["From"].addresses
    assert author.display_name == f"Alice (alice at {domain.lower()})"


def test_signed_mail_passes_from_a_host_outside_spf(mail_host, provider, owner, external_host):
    content = provider.dkim_key.sign_message(build_message({}), "sender.example")
    mail_host.send_mail(AUTHOR, [owner.alias], content, external_host)
    assert provider.wait_for_delivery(owner.destination).body == b"Hello\r\n"


def test_sender_gets_no_bounce_when_the_destination_answers_550(mail_host, provider, create_owner):
    owner = create_owner(CLOSED_PREFIX)
    with mail_host.expect_outcome("dropped_bounce"):
        mail_host.send_mail(AUTHOR, [owner.alias], build_message({}))
    assert provider.deliveries == []


def test_destination_that_forwards_to_its_alias_does_not_loop(
    mail_host, provider, owner, forward_message
):
    with mail_host.expect_outcome("loop"):
        mail_host.send_mail(owner.destination, [owner.alias], forward_message({}).content)
    assert sum(delivery.sender != "<>" for delivery in provider.deliveries) == 1


def test_notice_from_a_celery_worker_is_signed(mail_host, provider, owner, request):
    environment = mail_host.api.environment | {"SMTP_RELAY_URL": mail_host.relay_url}
    command = ["python", "-c", NOTICE_WORKER]
    request.addfinalizer(mail_host.api.host.start("worker", *command, environment=environment).kill)
    notice = provider.wait_for_delivery(owner.destination, b"/stop/")
    assert mail_host.verify_dkim(notice.content)


def test_mail_host_keeps_no_address_or_subject(mail_host, owner, forward_message):
    forward_message({"Subject": "Secret subject"})
    mail_host.drain_queue()
    traces = [AUTHOR, owner.alias, owner.destination, "Secret subject"]
    assert mail_host.find_files_containing(traces) == []


def test_trace_search_finds_a_queued_message(mail_host, provider, owner):
    provider.stop_receiving()
    mail_host.send_mail(AUTHOR, [owner.alias], build_message({"Subject": "Queued subject"}))
    try:
        assert wait_until(lambda: mail_host.find_files_containing(["Queued subject"]), "a match")
    finally:
        provider.start_receiving()
