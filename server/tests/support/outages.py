import socket
from contextlib import asynccontextmanager, contextmanager

from dev.server.databases import execute_on_server, get_database_name


@asynccontextmanager
async def block_database(database_url):
    """Drop every connection to the database, and refuse new ones until exit."""
    name = get_database_name(database_url)
    await execute_on_server(database_url, f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        await execute_on_server(
            database_url,
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
            f"WHERE datname = '{name}' AND backend_type = 'client backend'",
        )
        yield
    finally:
        await execute_on_server(database_url, f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        yield unused_socket.getsockname()[1]
