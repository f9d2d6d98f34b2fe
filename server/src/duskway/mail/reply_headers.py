"""Headers of a reply on its way from the destination to a correspondent.

Mail programs and providers put the account in many headers, so only listed ones are kept.
"""

import re
from collections.abc import Mapping

from duskway.aliases.keyring import Keyring
from duskway.mail.mailboxes import build_address_header, get_domain, get_mailboxes
from duskway.mail.message import Header, Message, build_header

KEPT_KEYS = {
    "content-description",
    "content-disposition",
    "content-id",
    "content-language",
    "content-transfer-encoding",
    "content-type",
    "date",
    "importance",
    "mime-version",
    "subject",
    "thread-index",
    "thread-topic",
    "x-priority",
}
THREAD_HEADERS = ("In-Reply-To", "References")
MESSAGE_ID = re.compile(r"<[^<>\s]+>")
# Correspondents' message ids use these hosts too, and masking those would break their threads.
SHARED_MESSAGE_ID_HOSTS = ("mail.gmail.com", ".prod.outlook.com")


def build_reply_headers(
    message: Message,
    *,
    alias_address: str,
    destination: str,
    correspondents: Mapping[str, str],
    keyring: Keyring,
) -> list[Header]:
    """Rewrite the headers with `correspondents`, which maps reverse aliases to real addresses."""
    headers = [build_header("From", alias_address)]
    for name in ("To", "Cc"):
        addresses = (mailbox.address.lower() for mailbox in get_mailboxes(message, name.lower()))
        if entries := [correspondents[entry] for entry in addresses if entry in correspondents]:
            headers.append(build_address_header(name, entries))
        elif name == "To":
            headers.append(build_header(name, "undisclosed-recipients:;"))
    return [
        *headers,
        *build_thread_headers(message, alias_address, destination, keyring),
        *(header for header in message.headers if header.key in KEPT_KEYS),
    ]


def build_thread_headers(
    message: Message, alias_address: str, destination: str, keyring: Keyring
) -> list[Header]:
    """Mask the owner's message ids, which name the destination's domain or the owner's computer.

    The mask is deterministic, so a follow-up refers to the id that the correspondent received.
    """
    own_ids = get_message_ids(message, "message-id")[:1]
    own_hosts = {get_domain(destination), *map(get_message_id_host, own_ids)}
    own_suffixes = tuple(f".{host}" for host in own_hosts)

    def mask_message_id(message_id: str) -> str:
        token = keyring.build_token("message-id", alias_address, message_id)
        return f"<{token}@{get_domain(alias_address)}>"

    def mask_reference(message_id: str) -> str:
        host = get_message_id_host(message_id)
        is_own = f".{host}".endswith(own_suffixes) and not host.endswith(SHARED_MESSAGE_ID_HOSTS)
        return mask_message_id(message_id) if is_own else message_id

    headers = [build_header("Message-ID", mask_message_id(own_id)) for own_id in own_ids]
    for name in THREAD_HEADERS:
        if references := get_message_ids(message, name.lower()):
            headers.append(build_header(name, "\r\n ".join(map(mask_reference, references))))
    return headers


def get_message_ids(message: Message, key: str) -> list[str]:
    return MESSAGE_ID.findall(" ".join(message.get_values(key)))


def get_message_id_host(message_id: str) -> str:
    return get_domain(message_id.strip("<>")).lower()
