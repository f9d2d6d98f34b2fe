import secrets

import pytest

from duskway.settings import ApiSettings, load_settings

SECRET_VARIABLES = ["TOKEN_SECRET", "ENCRYPTION_KEYS", "HASH_SECRET"]


@pytest.fixture(autouse=True)
def _set_valid_environment(monkeypatch):
    for variable in SECRET_VARIABLES:
        monkeypatch.setenv(variable, secrets.token_urlsafe(32))
    monkeypatch.setenv("DATABASE_URL", "postgresql:///duskway")
    monkeypatch.setenv("BROKER_URL", "redis://broker.example")
    monkeypatch.setenv("ALIAS_DOMAIN", "alias.example")
    monkeypatch.setenv("PUBLIC_URL", "https://api.example")


def read_startup_error():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(ApiSettings)
    return str(exit_info.value)


@pytest.mark.parametrize("variable", SECRET_VARIABLES)
def test_missing_secret_names_the_variable(monkeypatch, variable):
    monkeypatch.delenv(variable)

    assert read_startup_error() == f"{variable}: not set"


@pytest.mark.parametrize("variable", [*SECRET_VARIABLES, "METRICS_TOKEN"])
@pytest.mark.parametrize("value", ["correct-horse", "changeme" * 8])
def test_weak_secret_names_the_variable_without_its_value(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    message = read_startup_error()

    assert message.startswith(f"{variable}: must be a random value")
    assert value not in message


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/duskway"),
        ("BROKER_URL", "amqp://localhost"),
        ("API_PORT", "70000"),
        ("TRUSTED_PROXIES", "proxy.example"),
        ("ALIAS_DOMAIN", "@alias.example"),
        ("PUBLIC_URL", "api.example"),
        ("TOKEN_SECRET", ","),
    ],
)
def test_invalid_value_names_the_variable(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    assert read_startup_error().startswith(f"{variable}: ")


def test_list_ignores_spaces_and_a_trailing_comma(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", " 127.0.0.1 , fc00::/7,")

    networks = load_settings(ApiSettings).trusted_proxies

    assert [str(network) for network in networks] == ["127.0.0.1/32", "fc00::/7"]
