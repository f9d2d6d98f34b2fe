"""No log of the API host holds a client's address or a value of a request."""

import re
from uuid import uuid4

import pytest

from operations.actions import create_alias, purchase_subscription

NGINX_CONFIGURATION = "/etc/nginx/nginx.conf"


def read_logs(api):
    """Return the output of the services, and the files in /var/log."""
    paths = [*api.host.directory.glob("output/*"), *api.host.get_path("/var/log").rglob("*")]
    paths.remove(api.mail_sink.output_path)
    return "".join(path.read_text(errors="replace") for path in paths if path.is_file())


def send_oversized_request(api, host):
    """Cause an error that nginx reports with the client's address."""
    host.run("curl", "--silent", "--data-binary", "@-", api.url, input_text=" " * 70_000)


def test_requests_and_errors_leave_no_value_in_the_logs(api, device):
    token = purchase_subscription(api, device)
    destination = create_alias(api, device)
    api.play_store.set_purchase(token, "UNSPECIFIED")
    api.request("POST", "/webhooks/play-store", **api.play_store.build_notification(token))
    send_oversized_request(api, api.phone)

    logs = read_logs(api)

    assert "Cannot read a play_store subscription" in logs
    for value in (device.id, device.credential.username, token, destination):
        assert value not in logs
    assert not re.search(rf"{re.escape(api.phone.ipv4_address)}\b", logs)


def test_control_nginx_error_log_would_hold_the_address(network, api):
    visitor = network.add_host("visitor")
    original = api.host.get_path(NGINX_CONFIGURATION).read_text()
    api.host.write_file(NGINX_CONFIGURATION, original.replace("/dev/null emerg", "stderr"))
    try:
        api.services.run_systemctl("restart", "nginx")
        send_oversized_request(api, visitor)
    finally:
        api.host.write_file(NGINX_CONFIGURATION, original)
        api.services.run_systemctl("restart", "nginx")

    assert f"client: {visitor.ipv4_address}" in read_logs(api)


@pytest.mark.parametrize(
    ("session_setting", "is_logged"),
    [("", False), ("SET log_min_messages = warning;", True)],
    ids=["deployed", "control"],
)
def test_failed_statement_leaves_no_value_in_the_postgresql_log(api, session_setting, is_logged):
    value = f"not-a-uuid-{uuid4()}"

    with pytest.raises(RuntimeError, match="invalid input syntax"):
        api.execute_sql(f"{session_setting} SELECT '{value}'::uuid")

    assert (value in read_logs(api)) is is_logged


def test_redis_keeps_no_command_history(api):
    # A script that runs far longer than the default slow log threshold of 10 ms.
    api.run("redis-cli", "EVAL", "for i = 1, 3e7 do end", "0", "argument")

    assert api.run("redis-cli", "SLOWLOG", "LEN").strip() == "0"
