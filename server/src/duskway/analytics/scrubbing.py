"""Removes addresses and identifiers from a crash report before it is stored."""

import re

# In order: an earlier pattern can contain a later one. Repetitions are bounded or anchored to the
# start of their run, which keeps matching linear in the length of the report.
REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        # NUL cannot be stored, and escape sequences would reach the operator's terminal.
        (r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]", ""),
        # The line and column that follow a bundle URL are kept.
        (r"\b[A-Za-z]{2,16}://[^\s)]*?(?=(?::\d{1,9}){2}|[\s)]|$)", "<url>"),
        # A frame such as render@main.jsbundle:1:2 is not an e-mail address.
        (r"(?<![\w.%+'=-])[\w.%+'=-]+(?:@|%40)[\w-]+\.[\w.-]++(?!:\d+:\d)", "<email>"),
        # Error messages quote the values that they refused, such as a Wi-Fi name or a label.
        (r'"[^"\n]*"|“[^“”\n]*”', "<text>"),
        (r"(?<![\w-])eyJ[\w-]+\.[\w-]+\.[\w-]*", "<id>"),
        (r"(?i)[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}", "<id>"),
        (r"(?<!\d)(?:\d{1,3}\.){3}\d{1,3}(?!\d)", "<address>"),
        # Six or more groups are an IPv6 or a MAC address; fewer need the "::" abbreviation.
        (r"(?i)(?<![0-9a-f])(?:[0-9a-f]{1,4}:){5,7}[0-9a-f]{1,4}(?:::[0-9a-f]{0,4})?", "<address>"),
        (r"(?i)(?<!\w)(?:[0-9a-f]{1,4}:){1,6}:(?:[0-9a-f]{1,4}:?){0,6}(?!\w)", "<address>"),
        # VPN usernames and passwords, store tokens and transaction ids.
        (r"(?i)[0-9a-f]{24,}|\d{12,}|(?<![\w-])(?=[\w-]*\d)[\w-]{32,}", "<id>"),
    ]
]


def scrub_report(report: str) -> str:
    for pattern, replacement in REPLACEMENTS:
        report = pattern.sub(replacement, report)
    return report
