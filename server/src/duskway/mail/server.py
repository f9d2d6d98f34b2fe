import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager, closing
from dataclasses import dataclass
from functools import partial

from duskway.aliases.keyring import Keyring
from duskway.mail.directory import Directory, create_pool
from duskway.mail.forwarder import Forwarder
from duskway.mail.handlers import SmtpHandler, answer_policy_requests
from duskway.mail.relay import Relay
from duskway.mail.settings import ForwarderSettings
from duskway.mail.smtp_protocol import MAX_MESSAGE_SIZE, BlockReadingSmtp

# Not a setting: the forwarder trusts Authentication-Results, so only Postfix may reach it.
LISTEN_ADDRESS = "127.0.0.1"


@dataclass(frozen=True)
class ForwarderPorts:
    smtp: int
    policy: int


@asynccontextmanager
async def run_forwarder(settings: ForwarderSettings) -> AsyncIterator[ForwarderPorts]:
    """Serve SMTP and the policy protocol until the block exits."""
    async with AsyncExitStack() as stack:
        pool = await stack.enter_async_context(create_pool(settings.database_url))
        keyring = Keyring(settings.encryption_keys, settings.hash_secret)
        directory = Directory(pool, keyring, settings.alias_domain)
        relay = stack.enter_context(closing(Relay(settings)))
        forwarder = Forwarder(settings, keyring, directory, relay)

        def create_protocol() -> BlockReadingSmtp:
            return BlockReadingSmtp(
                SmtpHandler(forwarder),
                hostname=settings.alias_domain,
                ident="Duskway",
                data_size_limit=MAX_MESSAGE_SIZE,
                enable_SMTPUTF8=True,
                loop=loop,
            )

        loop = asyncio.get_running_loop()
        try:
            smtp = await loop.create_server(create_protocol, LISTEN_ADDRESS, settings.smtp_port)
            stack.callback(smtp.close)
            policy = await asyncio.start_server(
                partial(answer_policy_requests, forwarder),
                LISTEN_ADDRESS,
                settings.mail_policy_port,
            )
            stack.callback(policy.close)
        except OSError as error:
            raise SystemExit(f"Cannot listen on SMTP_PORT or MAIL_POLICY_PORT: {error}") from None
        yield ForwarderPorts(get_port(smtp), get_port(policy))


def get_port(server: asyncio.Server) -> int:
    port: int = server.sockets[0].getsockname()[1]
    return port
