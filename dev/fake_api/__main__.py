"""The routes that the app calls, served from memory with no database."""

import asyncio

from dev.fake_api.app import create_fake_app
from dev.server.environment import apply_dev_environment
from dev.server.serving import serve_with_cors


def main() -> None:
    with apply_dev_environment() as settings:
        asyncio.run(serve_with_cors(create_fake_app(settings), settings, "Duskway fake API"))


if __name__ == "__main__":
    main()
