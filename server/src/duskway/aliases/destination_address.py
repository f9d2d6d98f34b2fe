"""Turns a destination as people type or paste it into the address that mail is sent to."""

import re
import unicodedata
from urllib.parse import unquote

from email_validator import EmailNotValidError, validate_email

from duskway.errors import ApiError

# A separator after an "@" in the name means a list of addresses, which is left to fail validation.
# Outlook writes `Name [mailto:address]` above a quoted message.
BRACKETED_ADDRESS = re.compile(r"[^<>@]*(?:@[^<>@,;]*)?[<\[]([^<>]*)[>\]]")
# An apostrophe can start a valid address, so it is removed only as part of a pair.
SINGLE_QUOTED_ADDRESS = re.compile("['\u2018](.*)['\u2019]")
MAILTO_LINK = re.compile(r"mailto:([^?]*)(?:\?.*)?", re.IGNORECASE)
SURROUNDING_PUNCTUATION = '.,;"“”«»()。、「」'


def parse_destination(text: str, alias_domain: str) -> str:
    """Return the address with a lower-case ASCII domain, or raise a 422 error."""
    try:
        email = validate_email(
            extract_address(text), allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError as error:
        raise ApiError(422, "invalid_destination", f"destination: {error}") from None
    if f".{email.ascii_domain}".endswith(f".{alias_domain}"):
        raise ApiError(422, "own_domain_destination", f"destination must not be on {alias_domain}.")
    return f"{email.local_part}@{email.ascii_domain}"


def extract_address(text: str) -> str:
    # NFKC maps the full-width characters of East Asian keyboards to ASCII. Category Cf holds the
    # direction marks and zero-width characters that copied text carries.
    characters = unicodedata.normalize("NFKC", text)
    address = "".join(char for char in characters if unicodedata.category(char) != "Cf")
    address = address.strip().strip(SURROUNDING_PUNCTUATION)
    for pattern in (BRACKETED_ADDRESS, SINGLE_QUOTED_ADDRESS):
        if match := pattern.fullmatch(address):
            address = match[1].strip()
    if match := MAILTO_LINK.fullmatch(address):
        address = unquote(match[1])
    # Phone keyboards add a space after a suggested word.
    return re.sub(r"\s*@\s*", "@", address).strip()
