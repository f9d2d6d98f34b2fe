import asyncio

import pytest

from dev.server.mail import run_mail_services, send_test_mail
from tests.aliases.helpers import DESTINATION
from tests.support.outages import reserve_closed_port


async def test_sink_prints_the_delivery(alias, mail_environment, monkeypatch, capsys):
    monkeypatch.delenv("SMTP_RELAY_URL")
    async with run_mail_services() as ports:
        await asyncio.to_thread(send_test_mail, alias["alias"], "Hello there", ports.smtp)
    output = capsys.readouterr().out
    assert f"Mail delivered to {DESTINATION}" in output
    assert "Subject: Hello there" in output


def test_sending_without_a_server_names_the_command_to_run():
    with reserve_closed_port() as port, pytest.raises(SystemExit, match="npm run dev"):
        send_test_mail("calm.otter123456@alias.example", port=port)
