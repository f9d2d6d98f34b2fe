import pytest

from duskway.main import ProductionSettings, create_store_verifiers
from duskway.settings import load_settings
from duskway.subscriptions.errors import InvalidReceiptError
from duskway.subscriptions.verifier import Store

pytestmark = pytest.mark.usefixtures("store_verifiers")


@pytest.mark.parametrize(
    "variable",
    [
        "APP_STORE_ISSUER_ID",
        "APP_STORE_KEY_ID",
        "APP_STORE_KEY_PATH",
        "PLAY_STORE_KEY_PATH",
        "PLAY_STORE_PUSH_EMAIL",
        "PLAY_STORE_PUSH_AUDIENCE",
    ],
)
def test_missing_store_setting_stops_startup(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(SystemExit, match=f"{variable}: not set"):
        create_store_verifiers()


@pytest.mark.parametrize("variable", ["APP_STORE_KEY_PATH", "PLAY_STORE_KEY_PATH"])
@pytest.mark.parametrize("path", [__file__, "/missing"], ids=["no key", "no file"])
def test_invalid_key_file_stops_startup(monkeypatch, variable, path):
    monkeypatch.setenv(variable, path)

    with pytest.raises(SystemExit, match=f"{variable}: must be a readable"):
        create_store_verifiers()


def test_in_memory_broker_stops_startup(monkeypatch):
    monkeypatch.setenv("BROKER_URL", "memory://")

    with pytest.raises(SystemExit, match="BROKER_URL"):
        load_settings(ProductionSettings)


def test_receipt_of_configured_mock_store_is_refused(app_store):
    receipt = app_store.sign_receipt(app_store.add_subscription())

    with pytest.raises(InvalidReceiptError, match="not signed by the App Store"):
        create_store_verifiers()[Store.APP_STORE].verify_receipt(receipt)


@pytest.mark.parametrize("store", Store)
def test_dev_receipt_is_refused(store):
    with pytest.raises(InvalidReceiptError):
        create_store_verifiers()[store].verify_receipt("dev:subscription")
