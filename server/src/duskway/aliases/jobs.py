import logging
from contextlib import closing
from datetime import UTC, datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from duskway.aliases.keyring import Keyring
from duskway.aliases.models import Alias, AliasDestination, DeletedAliasId
from duskway.aliases.templating import templates
from duskway.mail.forward_headers import NO_REPLY_NAME
from duskway.mail.relay import Relay
from duskway.mail.return_path import build_return_path
from duskway.mail.settings import NoticeSettings
from duskway.settings import load_settings

logger = logging.getLogger(__name__)

NOTICE_BATCH_SIZE = 1000


async def send_destination_notices(session: AsyncSession) -> None:
    """Send the notices that are due. One that the relay does not accept stays due.

    The database holds what is due, so a lost job only delays a notice until the next run.
    """
    rows = await session.execute(
        select(AliasDestination, Alias)
        .join(Alias)
        .where(~AliasDestination.is_notified)
        .order_by(Alias.created_at)
        .limit(NOTICE_BATCH_SIZE)
        .with_for_update(of=AliasDestination, key_share=True, skip_locked=True)
    )
    settings = load_settings(NoticeSettings)
    keyring = Keyring(settings.encryption_keys, settings.hash_secret)
    with closing(Relay(settings)) as relay:
        for destination, alias in rows:
            if destination.is_notified:
                continue
            recipient = keyring.decrypt_text(alias.encrypted_destination)
            return_path = build_return_path(keyring, alias.name, settings.alias_domain)
            try:
                await relay.send(return_path, recipient, build_notice(settings, alias, recipient))
                destination.is_notified = True
            except SMTPRecipientsRefused:
                logger.warning("The relay refused the recipient of a destination notice")
            except SMTPException as error:
                # Raising would roll back the notices already sent, and they would repeat.
                logger.warning("The relay at SMTP_RELAY_URL failed (%s)", type(error).__name__)
                return


def build_notice(settings: NoticeSettings, alias: Alias, recipient: str) -> bytes:
    stop_url = f"{settings.public_url}/stop/{alias.destination_id.hex}"
    # The default line length would fold the link into encoded words.
    notice = EmailMessage(SMTP.clone(max_line_length=998))
    notice["From"] = f"Duskway <{NO_REPLY_NAME}@{settings.alias_domain}>"
    notice["To"] = recipient
    notice["Subject"] = "Duskway will forward mail to this inbox"
    notice["Date"] = format_datetime(datetime.now(UTC))
    notice["Message-ID"] = make_msgid(domain=settings.alias_domain)
    notice["Auto-Submitted"] = "auto-generated"
    notice.set_content(
        templates.get_template("notice.txt").render(
            alias_address=f"{alias.name}@{settings.alias_domain}", stop_url=stop_url
        )
    )
    return notice.as_bytes()


async def purge_deleted_alias_ids(session: AsyncSession) -> None:
    today = datetime.now(UTC).date()
    await session.execute(delete(DeletedAliasId).where(DeletedAliasId.expires_on <= today))
