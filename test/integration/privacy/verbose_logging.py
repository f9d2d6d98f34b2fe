"""Turns on the logging that deploy/ turns off, for the control. The services must be stopped."""

from pathlib import Path

import duskway.logs
from privacy.production import Production
from testbed.host import Host

NGINX_LOGGING = """
    log_format verbose '$remote_addr $http_x_device_id $request_body';
    access_log /var/log/nginx/access.log verbose;
    access_log /tmp/access.log verbose;
    access_log syslog:server=unix:/dev/log verbose;
"""
PYTHON_LOGGING = """
def configure_logging():
    from websockets.frames import Frame

    Frame.MAX_LOG_SIZE = 10_000
    logging.basicConfig(level=logging.DEBUG, force=True)
"""


def enable_logging(production: Production) -> None:
    for host in production.hosts:
        enable_python_logging(host)
    enable_api_host_logging(production)
    enable_postfix_logging(production.mail.host)
    for gateway in production.gateways:
        enable_gateway_logging(gateway.host)


def enable_python_logging(host: Host) -> None:
    # The server has no setting that logs values, so this host gets its own copy of the module.
    module_path = Path(duskway.logs.__file__)
    host.write_file("/run/logs.py", module_path.read_text() + PYTHON_LOGGING)
    host.run("mount", "--bind", "/run/logs.py", module_path)


def enable_api_host_logging(production: Production) -> None:
    api = production.api
    replace_text(api.host, "/etc/nginx/nginx.conf", "access_log off;", NGINX_LOGGING)
    replace_text(api.host, "/etc/nginx/nginx.conf", "/dev/null emerg", "stderr")
    replace_text(api.host, "/etc/redis/redis.conf", "appendonly no", "appendonly yes")
    api.host.write_file("/etc/postgresql-common/duskway.conf", "log_statement = all\n")
    api.services.run_systemctl("restart", "postgresql")


def enable_postfix_logging(host: Host) -> None:
    host.run("postconf", "maillog_file =", "header_checks = regexp:{{/^Subject:/ INFO}}")


def enable_gateway_logging(host: Host) -> None:
    replace_text(host, "/etc/strongswan.conf", "default = -1", "default = 1")
    replace_text(
        host,
        "/etc/freeradius/3.0/duskway.conf",
        "destination = null",
        "destination = files\nfile = ${logdir}/radius.log\nauth = yes",
    )
    replace_text(
        host,
        "/etc/unbound/unbound.conf.d/duskway.conf",
        'logfile: "/dev/null"',
        'logfile: ""\nlog-queries: yes',
    )


def replace_text(host: Host, path: str, old_text: str, new_text: str) -> None:
    target = host.get_path(path)
    content = target.read_text()
    assert old_text in content, f"{path} on {host.name} does not contain {old_text!r}"
    target.write_text(content.replace(old_text, new_text))
