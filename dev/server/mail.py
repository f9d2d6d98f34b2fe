"""The forwarder with a sink that prints each delivery, and a command that sends a test mail.

python -m dev.server.mail ALIAS
"""

import asyncio
import email
import email.policy
import os
import smtplib
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Annotated

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

from duskway.mail.outcomes import ACCEPTED_REPLY
from duskway.mail.server import LISTEN_ADDRESS, ForwarderPorts, get_port, run_forwarder
from duskway.mail.settings import ForwarderSettings
from duskway.mail.smtp_protocol import BlockReadingSmtp
from duskway.settings import load_settings

MAX_PRINTED_LENGTH = 2000
DEFAULT_SMTP_PORT = ForwarderSettings.model_fields["smtp_port"].default


class PrintingSink:
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        assert envelope.original_content is not None
        print(format_delivery(envelope.rcpt_tos, envelope.original_content), flush=True)
        return ACCEPTED_REPLY


def format_delivery(recipients: list[str], content: bytes) -> str:
    message = email.message_from_bytes(content, policy=email.policy.default)
    headers = [f"{name}: {message[name]}" for name in ("From", "To", "Subject") if name in message]
    body = message.get_body(("plain", "html"))
    payload = body.get_payload(decode=True) if body else None
    text = payload.decode(errors="replace") if isinstance(payload, bytes) else ""
    details = [*headers, "", *text[:MAX_PRINTED_LENGTH].splitlines()]
    return "\n  ".join([f"Mail delivered to {', '.join(recipients)}", *details])


@asynccontextmanager
async def run_mail_services() -> AsyncIterator[ForwarderPorts]:
    """Run the forwarder. Without SMTP_RELAY_URL, also run the sink and set the variable to it."""
    async with AsyncExitStack() as stack:
        if not os.environ.get("SMTP_RELAY_URL"):
            sink = await asyncio.get_running_loop().create_server(
                lambda: BlockReadingSmtp(PrintingSink(), hostname="sink", enable_SMTPUTF8=True),
                LISTEN_ADDRESS,
                port=0,
            )
            stack.callback(sink.close)
            os.environ["SMTP_RELAY_URL"] = f"smtp://{LISTEN_ADDRESS}:{get_port(sink)}"
        # Only Postfix uses the policy port, and a fixed one would block a second dev server.
        os.environ.setdefault("MAIL_POLICY_PORT", "0")
        yield await stack.enter_async_context(run_forwarder(load_settings(ForwarderSettings)))


def send_test_mail(
    alias: str,
    subject: str = "Your order has shipped",
    port: Annotated[int, typer.Option(envvar="SMTP_PORT")] = DEFAULT_SMTP_PORT,
) -> None:
    """Send a mail to ALIAS through the running dev server."""
    message = EmailMessage()
    message["From"] = "Example Shop <orders@shop.example>"
    message["To"] = alias
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain="shop.example")
    message.set_content("This is a test of your Hidden Email alias.")
    try:
        with smtplib.SMTP(LISTEN_ADDRESS, port, local_hostname="shop.example") as client:
            client.send_message(message)
    except ConnectionRefusedError:
        raise SystemExit(f"Nothing listens on SMTP_PORT {port}. Start `npm run dev`.") from None
    except smtplib.SMTPException as error:
        raise SystemExit(f"The forwarder refused the mail: {error}") from None
    typer.echo("Accepted. The dev server prints the delivery unless the alias is turned off.")


if __name__ == "__main__":
    typer.run(send_test_mail)
