"""Runs the dev server on a temporary database, which is dropped when the server exits."""

import os

from dev.server.__main__ import main
from dev.server.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        main()
