from enum import Enum

ACCEPTED_REPLY = "250 2.0.0 OK"


class Outcome(Enum):
    """What happened to a message, as a metric label and an SMTP reply.

    The replies are constants because Postfix copies them into bounces to the sender.
    """

    FORWARDED = "forwarded", ACCEPTED_REPLY
    REPLIED = "replied", ACCEPTED_REPLY
    DROPPED_DISABLED = "dropped_disabled", ACCEPTED_REPLY
    DROPPED_BOUNCE = "dropped_bounce", ACCEPTED_REPLY
    DROPPED_AUTO_REPLY = "dropped_auto_reply", ACCEPTED_REPLY
    DROPPED_OWN_COPY = "dropped_own_copy", ACCEPTED_REPLY
    RATE_LIMITED = "rate_limited", "451 4.7.1 Too much mail for this address. Try again later."
    UNAVAILABLE = "unavailable", "451 4.3.0 Temporary failure. Try again later."
    UNKNOWN_RECIPIENT = "unknown_recipient", "550 5.1.1 This address does not exist."
    TOO_LARGE = "too_large", "552 5.3.4 The message is larger than 25 MB."
    UNREADABLE = (
        "unreadable",
        "554 5.6.0 The message is malformed or has too many headers or parts.",
    )
    LOOP = "loop", "554 5.4.6 The message has already passed through this alias."
    NOT_OWNER = (
        "not_owner",
        "550 5.7.1 Only the inbox that the alias forwards to can write to this address, "
        "and its mail must pass DMARC.",
    )
    REPLY_DISABLED = (
        "reply_disabled",
        "550 5.7.1 Your reply was not sent because the alias is turned off. "
        "Turn it on in the Duskway app and send again.",
    )
    REPLY_REVEALS_DESTINATION = (
        "reply_reveals_destination",
        "550 5.7.1 Your reply was not sent because it contains your real address. "
        "Remove the address from the subject, text, quotes, signature and attachments, "
        "and send again.",
    )
    REPLY_REVEALS_DOMAIN = (
        "reply_reveals_domain",
        "550 5.7.1 Your reply was not sent because your mail program put the domain of your real "
        "address into an embedded picture. Remove the picture, or add it as an attachment, "
        "and send again.",
    )

    def __init__(self, label: str, reply: str) -> None:
        self.label = label
        self.reply = reply
