import socket

from duskway.http_server import bind_socket


def test_accepted_connection_sends_without_delay():
    with (
        bind_socket("127.0.0.1", 0) as listener,
        socket.create_connection(listener.getsockname()),
        listener.accept()[0] as connection,
    ):
        assert connection.getsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY)
