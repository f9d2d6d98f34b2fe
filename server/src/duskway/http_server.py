"""Runs an ASGI application under Uvicorn with no access log."""

import os
import socket

import uvicorn
from starlette.types import ASGIApp

from duskway.body_limit import MAX_BODY_BYTES
from duskway.logs import configure_logging

SHUTDOWN_TIMEOUT_SECONDS = 10
BACKLOG = 2048


def bind_socket(host: str, port: int) -> socket.socket:
    is_ipv6 = ":" in host
    try:
        listener = socket.create_server(
            (host, port),
            family=socket.AF_INET6 if is_ipv6 else socket.AF_INET,
            backlog=BACKLOG,
            dualstack_ipv6=is_ipv6,
        )
    except OSError as error:
        reason = os.strerror(error.errno) if error.errno else error
        raise SystemExit(f"Cannot listen on API_HOST {host}, API_PORT {port}: {reason}") from None
    # Accepted sockets inherit this. Under asyncio's own loop, a response otherwise stalls 40 ms.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def create_server(app: ASGIApp) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            app,
            lifespan="on",
            log_config=None,
            access_log=False,
            proxy_headers=False,
            server_header=False,
            ws_max_size=MAX_BODY_BYTES,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    )


def run_server(app: ASGIApp, host: str, port: int) -> None:
    """Serve `app` in this process until SIGINT or SIGTERM."""
    configure_logging()
    server = create_server(app)
    server.run([bind_socket(host, port)])
    if not server.started:
        raise SystemExit("The API failed to start")
