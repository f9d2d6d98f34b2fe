"""The two interfaces through which Postfix reaches the forwarder."""

import asyncio
import logging
from contextlib import closing, suppress

from aiosmtpd.smtp import SMTP, Envelope, Session
from prometheus_client import Counter

from duskway.mail.directory import Route
from duskway.mail.forwarder import Forwarder
from duskway.mail.message import UnreadableMessageError, parse_message
from duskway.mail.outcomes import ACCEPTED_REPLY, Outcome

logger = logging.getLogger(__name__)

OUTCOME_COUNTER = Counter("duskway_mail_messages", "Messages by outcome", ["outcome"])


def report_outcome(outcome: Outcome) -> str:
    OUTCOME_COUNTER.labels(outcome.label).inc()
    return outcome.reply


def report_failure(error: Exception) -> str:
    # An error's text can quote the destination, and a permanent reply would lose the message.
    logger.error("Deferring a message", exc_info=error)
    return report_outcome(Outcome.UNAVAILABLE)


class SmtpHandler:
    """The aiosmtpd hooks of one connection. A message is accepted only once the relay has it."""

    def __init__(self, forwarder: Forwarder) -> None:
        self._forwarder = forwarder
        self._routes: set[Route] = set()

    async def handle_RCPT(
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        result = await self._forwarder.check_recipient(address)
        if isinstance(result, Outcome):
            return report_outcome(result)
        if not envelope.rcpt_tos:
            self._routes = set()
        self._routes.add(result)
        envelope.rcpt_tos.append(address)
        return ACCEPTED_REPLY

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        assert envelope.original_content is not None
        assert envelope.mail_from is not None
        try:
            message = parse_message(envelope.original_content)
            replies = [
                report_outcome(await self._forwarder.deliver(route, envelope.mail_from, message))
                for route in self._routes
            ]
        except UnreadableMessageError:
            return report_outcome(Outcome.UNREADABLE)
        # SMTP has one reply for all recipients, which is why Postfix sends one at a time.
        return next((reply for reply in replies if reply != ACCEPTED_REPLY), ACCEPTED_REPLY)

    async def handle_exception(self, error: Exception) -> str:
        return report_failure(error)


async def answer_policy_requests(
    forwarder: Forwarder, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
) -> None:
    """Serve Postfix's policy protocol, so that it refuses or defers at RCPT and never bounces."""
    with closing(writer), suppress(asyncio.IncompleteReadError, ConnectionError):
        while True:
            request = (await reader.readuntil(b"\n\n")).decode(errors="replace")
            attributes = dict(line.partition("=")[::2] for line in request.split("\n"))
            action = await get_policy_action(forwarder, attributes["recipient"])
            writer.write(f"action={action}\n\n".encode())


async def get_policy_action(forwarder: Forwarder, recipient: str) -> str:
    try:
        result = await forwarder.check_recipient(recipient)
    except Exception as error:
        return report_failure(error)
    return report_outcome(result) if isinstance(result, Outcome) else "DUNNO"
