"""Decides what happens to a message for one recipient, and relays it."""

import asyncio

from duskway.aliases.keyring import Keyring
from duskway.mail import forward_headers
from duskway.mail.directory import AliasRoute, BounceRoute, Directory, ReplyRoute, Route
from duskway.mail.leak_detection import contains_address, has_content_id_on_domain
from duskway.mail.mailboxes import get_domain, get_mailboxes
from duskway.mail.message import Message, serialize_message
from duskway.mail.outcomes import Outcome
from duskway.mail.ownership import get_owner_addresses, is_automatic, is_from_owner
from duskway.mail.quota import HourlyQuota
from duskway.mail.relay import Relay
from duskway.mail.reply_headers import build_reply_headers
from duskway.mail.return_path import build_return_path
from duskway.mail.settings import ForwarderSettings

NULL_SENDER = "<>"


class Forwarder:
    def __init__(
        self, settings: ForwarderSettings, keyring: Keyring, directory: Directory, relay: Relay
    ) -> None:
        self._domain = settings.alias_domain
        self._keyring = keyring
        self._directory = directory
        self._relay = relay
        self._forward_quota = HourlyQuota(settings.mail_forwards_per_hour)
        self._reply_quota = HourlyQuota(settings.mail_replies_per_hour)

    async def check_recipient(self, address: str) -> Route | Outcome:
        """Return the route of `address`, or the outcome that refuses or defers it."""
        route = await self._directory.find_route(address)
        if route is None:
            return Outcome.UNKNOWN_RECIPIENT
        if isinstance(route, AliasRoute) and self._forward_quota.is_exhausted(route.name):
            return Outcome.RATE_LIMITED
        if isinstance(route, ReplyRoute) and self._reply_quota.is_exhausted(route.alias.name):
            return Outcome.RATE_LIMITED
        return route

    async def deliver(self, route: Route, sender: str, message: Message) -> Outcome:
        match route:
            case AliasRoute():
                return await self._forward_message(route, sender, message)
            case ReplyRoute():
                return await self._relay_reply(route, sender, message)
            case BounceRoute():
                return Outcome.DROPPED_BOUNCE

    async def _forward_message(self, alias: AliasRoute, sender: str, message: Message) -> Outcome:
        if not alias.enabled:
            return Outcome.DROPPED_DISABLED
        if forward_headers.has_passed_alias(message, alias.address):
            return Outcome.LOOP

        author = forward_headers.get_author(message, sender, self._domain)
        recipients = forward_headers.get_recipients(message)
        own_addresses = (alias.address, alias.destination.lower())
        correspondents = [
            mailbox.address
            for mailboxes in recipients.values()
            for mailbox in mailboxes
            if mailbox.address.lower() not in own_addresses
        ]
        # Reply All addresses the alias too, as if it were another person.
        is_reply = any(map(self._directory.get_reverse_token, correspondents))
        if is_reply and is_from_owner(message, alias.destination, self._domain):
            return Outcome.DROPPED_OWN_COPY

        reverse_addresses = await self._directory.assign_reverse_addresses(
            alias, [author.address, *correspondents] if author else correspondents
        )
        headers = forward_headers.build_forward_headers(
            message.headers,
            author=author,
            recipients=recipients,
            alias_address=alias.address,
            destination=alias.destination,
            reverse_addresses=reverse_addresses,
        )
        await self._relay.send(
            build_return_path(self._keyring, alias.name, self._domain),
            alias.destination,
            serialize_message(headers, message.body),
        )
        self._forward_quota.count_message(alias.name)
        return Outcome.FORWARDED

    async def _relay_reply(self, route: ReplyRoute, sender: str, message: Message) -> Outcome:
        alias = route.alias
        # Bounces and absence notes name the destination, and two auto-responders never stop.
        if sender == NULL_SENDER or is_automatic(message):
            return Outcome.DROPPED_AUTO_REPLY
        if not is_from_owner(message, alias.destination, self._domain):
            return Outcome.NOT_OWNER
        if not alias.enabled:
            return Outcome.REPLY_DISABLED

        correspondents = await self._directory.find_correspondents(
            alias, (mailbox.address for mailbox in get_mailboxes(message, "to", "cc"))
        )
        headers = build_reply_headers(
            message,
            alias_address=alias.address,
            destination=alias.destination,
            correspondents=correspondents,
            keyring=self._keyring,
        )
        # Decoding a large attachment would block the other SMTP sessions.
        if await asyncio.to_thread(
            contains_address,
            Message(headers, message.body),
            get_owner_addresses(alias.destination),
            [route.correspondent, *correspondents.values()],
        ):
            return Outcome.REPLY_REVEALS_DESTINATION
        if await asyncio.to_thread(
            has_content_id_on_domain, message, get_domain(alias.destination)
        ):
            return Outcome.REPLY_REVEALS_DOMAIN

        # With the alias as return path, a bounce reaches the owner like any other mail.
        content = serialize_message(headers, message.body)
        await self._relay.send(alias.address, route.correspondent, content)
        self._reply_quota.count_message(alias.name)
        return Outcome.REPLIED
