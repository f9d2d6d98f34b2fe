import asyncio
import os
import signal
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest

from dev.server.databases import create_temporary_database, drop_database
from duskway.settings import SERVER_DIRECTORY
from tests.support.outages import reserve_closed_port

REQUEST_TIMEOUT_SECONDS = 60


@contextmanager
def start_process(module, database_url):
    variables = {"DATABASE_URL": database_url, "API_PORT": "0", "SMTP_PORT": "0"}
    with subprocess.Popen(
        [sys.executable, "-m", module],
        cwd=SERVER_DIRECTORY.parent,
        env=os.environ | variables | {"API_HOST": "127.0.0.1"},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def connect_client(process):
    line = next(line for line in process.stdout if "API listening on" in line)
    return httpx.Client(base_url=line.split()[-1], timeout=REQUEST_TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def missing_database_url():
    with create_temporary_database() as database_url:
        asyncio.run(drop_database(database_url))
        yield database_url


@pytest.fixture(scope="module")
def dev_client(missing_database_url):
    with (
        start_process("dev.server", missing_database_url) as process,
        connect_client(process) as client,
    ):
        yield client


def test_first_start_seeds_one_free_location_per_region(dev_client):
    servers = dev_client.get("/servers").json()

    assert sorted(server["region"] for server in servers if not server["premium"]) == [
        "EU",
        "NA",
        "OTHER",
    ]


def test_geoip_follows_the_simulated_exit_address(dev_client):
    result = dev_client.get("/geoip", headers={"X-Forwarded-For": "203.0.113.10"}).json()

    assert result["serverId"] == "ca-toronto"


def test_browser_preview_may_send_device_headers(dev_client):
    headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization,x-device-id",
    }

    assert dev_client.options("/devices/me", headers=headers).status_code == 200


@pytest.mark.parametrize("module", ["dev.server", "dev.fake_api"])
def test_interrupt_stops_the_server_with_status_0(missing_database_url, module):
    with start_process(module, missing_database_url) as process, connect_client(process) as client:
        client.get("/health").raise_for_status()

        process.send_signal(signal.SIGINT)

        assert process.wait() == 0


def test_server_writes_no_access_log(missing_database_url):
    with (
        start_process("dev.server", missing_database_url) as process,
        connect_client(process) as client,
    ):
        client.get("/health").raise_for_status()
        process.terminate()

        assert process.stdout.read() == ""


def test_unreachable_database_prints_one_line_that_names_the_variable():
    with (
        reserve_closed_port() as port,
        start_process("dev.server", f"postgresql://127.0.0.1:{port}/absent") as process,
    ):
        lines = process.stdout.readlines()

    assert len(lines) == 1
    assert "DATABASE_URL" in lines[0]
