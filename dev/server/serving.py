import signal

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from duskway.http_server import bind_socket, create_server
from duskway.settings import ApiSettings


async def serve_with_cors(app: FastAPI, settings: ApiSettings, name: str) -> None:
    """Serve `app` to phones and to the browser preview until SIGINT or SIGTERM."""
    # Outside the app, so that a 500 response has CORS headers too.
    server = create_server(
        CORSMiddleware(
            app,
            allow_origin_regex=".*",
            allow_credentials=True,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["ETag", "Retry-After", "X-Renewed-Token"],
        )
    )
    # Uvicorn repeats the signal after its shutdown. The default handlers would skip the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, server.handle_exit)
    listener = bind_socket(settings.api_host, settings.api_port)
    print(f"{name} listening on http://localhost:{listener.getsockname()[1]}", flush=True)
    await server.serve([listener])
    if not server.started:
        raise SystemExit(f"{name} failed to start")
