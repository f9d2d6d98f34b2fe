"""The API with the dev store, whose receipts and notifications a test can write."""

from dev.server.store_verifier import create_dev_store_verifiers
from duskway.app import create_app
from duskway.http_server import run_server
from duskway.logs import configure_logging
from duskway.settings import ApiSettings, load_settings

if __name__ == "__main__":
    configure_logging()
    settings = load_settings(ApiSettings)
    app = create_app(settings, create_dev_store_verifiers())
    run_server(app, settings.api_host, settings.api_port)
