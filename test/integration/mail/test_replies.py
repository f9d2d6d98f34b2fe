from mail.provider import CLOSED_PREFIX
from testbed.api import ALIAS_DOMAIN
from tests.mail.samples import AUTHOR, build_message, encode_base64_body


def build_reply(owner, forwarded, headers=None, body=b"Thanks\r\n"):
    reply_headers = {"From": f"Jane Doe <{owner.destination}>", "To": forwarded.message["From"]}
    return build_message(reply_headers | (headers or {}), body)


def test_reply_arrives_signed_and_without_the_destination(
    mail_host, provider, owner, forward_message
):
    forwarded = forward_message({})
    reply = build_reply(owner, forwarded, {"Message-ID": "<1@inbox.example>"})
    mail_host.send_mail(owner.destination, forwarded.get_addresses("From"), reply)
    delivery = provider.wait_for_delivery(AUTHOR)
    assert mail_host.verify_dkim(delivery.content)
    assert (delivery.sender, delivery.message["From"]) == (owner.alias, owner.alias)
    assert b"inbox.example" not in delivery.content
    assert b"Jane" not in delivery.content


def test_reply_all_reaches_each_external_recipient(mail_host, provider, owner, forward_message):
    external_recipients = ["bob@sender.example", "list+a=b@sender.example"]
    forwarded = forward_message({"Cc": ", ".join(external_recipients)})
    recipients = forwarded.get_addresses("From", "To", "Cc")
    reply = build_reply(owner, forwarded, {"Cc": ", ".join(recipients[1:])})
    mail_host.send_mail(owner.destination, recipients, reply)
    for address in (AUTHOR, *external_recipients):
        assert provider.wait_for_delivery(address).sender == owner.alias


def test_owner_is_told_why_a_revealing_reply_was_refused(
    mail_host, provider, owner, forward_message
):
    forwarded = forward_message({})
    body = encode_base64_body(f"> To: {owner.destination}".encode())
    reply = build_reply(owner, forwarded, {"Content-Transfer-Encoding": "base64"}, body)
    mail_host.send_mail(owner.destination, forwarded.get_addresses("From"), reply)
    bounce = provider.wait_for_delivery(owner.destination, b"Undelivered")
    assert b"contains your real address" in b" ".join(bounce.body.split())
    assert mail_host.verify_dkim(bounce.content)
    assert provider.get_deliveries(AUTHOR) == []


def test_forged_authentication_result_does_not_authorize_a_reply(
    mail_host, provider, external_host
):
    # This domain's p=none lets a forgery through to the forwarder.
    destination = "jane@operator.example"
    alias = mail_host.create_alias(mail_host.register_subscriber(), destination)["alias"]
    mail_host.send_mail(AUTHOR, [alias], build_message({}))
    recipients = provider.wait_for_delivery(destination).get_addresses("From")
    result = f"{ALIAS_DOMAIN}; dmarc=pass (p=none dis=none) header.from=operator.example"
    forgery = build_message({"Authentication-Results": result, "From": destination})
    with mail_host.expect_outcome("not_owner"):
        mail_host.send_mail(destination, recipients, forgery, external_host)
    assert provider.get_deliveries(AUTHOR) == []


def test_bounce_of_a_reply_reaches_the_owner(mail_host, provider, owner, forward_message):
    forwarded = forward_message({"Reply-To": f"{CLOSED_PREFIX}@sender.example"})
    recipients = forwarded.get_addresses("Reply-To")
    mail_host.send_mail(owner.destination, recipients, build_reply(owner, forwarded))
    assert b"no such user" in provider.wait_for_delivery(owner.destination, b"Undelivered").body
