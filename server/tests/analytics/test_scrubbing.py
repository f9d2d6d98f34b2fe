import pytest

from duskway.analytics.scrubbing import scrub_report


@pytest.mark.parametrize(
    ("value", "placeholder"),
    [
        ("198.51.100.23", "<address>"),
        ("2001:db8:1:2:3:4:5:6", "<address>"),
        ("2001:db8::5", "<address>"),
        ("2001:DB8:1::", "<address>"),
        ("fe80::1c2b:3aff:fe4d:5e6f", "<address>"),
        ("a4:83:e7:12:34:56", "<address>"),
        ("first.last+shop@inbox.example.org", "<email>"),
        ("zoë@bücher.example", "<email>"),
        ("me%40inbox.example", "<email>"),
        ("3F2504E0-4F89-41D3-9A0C-0305E82C3301", "<id>"),
        ("0f3a9c1be47d2a6b8c5e9f01", "<id>"),
        ("2000000123456789", "<id>"),
        ("eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.c2lnbmF0dXJl", "<id>"),
        ("https://site.example:8443/path?query=1", "<url>"),
        ('"Home Wi-Fi"', "<text>"),
    ],
)
def test_scrub_report_replaces_the_value(value, placeholder):
    assert scrub_report(f"Failed for {value} twice") == f"Failed for {placeholder} twice"


@pytest.mark.parametrize(
    "line",
    [
        "TypeError: Cannot read property 'id' of undefined",
        "    at renderRow (address at index.android.bundle:1:234567)",
        "renderRow@main.jsbundle:1:234567",
        "\tat app.duskway.vpn.Ikev2Module.connect(Ikev2Module.kt:42)",
        "facebook::react::Scheduler::add",
    ],
)
def test_scrub_report_keeps_the_stack_trace(line):
    assert scrub_report(line) == line


def test_scrub_report_keeps_the_position_after_a_bundle_url():
    line = "at render (http://192.0.2.1:8081/index.bundle?platform=ios:120:7)"

    assert scrub_report(line) == "at render (<url>:120:7)"


def test_scrub_report_removes_control_characters():
    assert scrub_report("a\0b\x1b[2J\r\nc") == "ab[2J\nc"
