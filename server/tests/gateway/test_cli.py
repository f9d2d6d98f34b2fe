import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.gateway.database_rows import GATEWAY_TOKEN
from tests.support.waiting import wait_until

AGENT_COMMAND = [Path(sys.executable).with_name("duskway"), "gateway", "agent"]


@pytest.fixture
def start_process(unreachable_url, replica_path, charon):
    variables = {
        "API_URL": unreachable_url,
        "GATEWAY_TOKEN": GATEWAY_TOKEN,
        "REPLICA_PATH": str(replica_path),
        "VICI_SOCKET": str(charon.socket_path),
    }
    return lambda: subprocess.Popen(
        AGENT_COMMAND, env=os.environ | variables, stderr=subprocess.PIPE, text=True
    )


async def test_agent_exits_cleanly_on_sigterm(start_process, charon):
    with start_process() as process:
        try:
            await wait_until(lambda: charon.listing_count, timeout_seconds=120)
        finally:
            process.terminate()

    assert process.returncode == 0


def test_corrupt_replica_stops_the_agent_with_the_variable_name(start_process, replica_path):
    replica_path.write_text("not a database")

    with start_process() as process:
        _, error_output = process.communicate()

    assert error_output.startswith("Cannot open REPLICA_PATH")
