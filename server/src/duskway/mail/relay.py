from aiosmtplib import SMTP

from duskway.mail.settings import MailSettings

DEFAULT_SMTP_PORT = 25


class Relay:
    """Submits mail to SMTP_RELAY_URL and keeps the connections open for later messages."""

    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings
        self._idle_clients: list[SMTP] = []

    async def send(self, sender: str, recipient: str, content: bytes) -> None:
        """Return once the relay has accepted `content`, or raise `SMTPException`."""
        options = []
        if not content.isascii():
            options.append("BODY=8BITMIME")
        if not recipient.isascii():
            options.append("SMTPUTF8")

        client = self._idle_clients.pop() if self._idle_clients else self._create_client()
        try:
            if not client.is_connected:
                await client.connect()
            await client.sendmail(sender, [recipient], content, mail_options=options)
        except BaseException:
            client.close()
            raise
        self._idle_clients.append(client)

    def close(self) -> None:
        for client in self._idle_clients:
            client.close()

    def _create_client(self) -> SMTP:
        url = self._settings.smtp_relay_url
        return SMTP(
            hostname=url.host,
            port=url.port or DEFAULT_SMTP_PORT,
            local_hostname=self._settings.alias_domain,
        )
