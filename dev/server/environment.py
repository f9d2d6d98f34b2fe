"""Development defaults for the server's settings. A variable that is already set wins."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.server.databases import DEFAULT_DATABASE_URL
from dev.server.geoip import write_asn_database, write_city_database
from duskway.settings import ApiSettings, load_settings

DEFAULTS = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    # Every interface, so that a phone on the same network reaches the server.
    "API_HOST": "0.0.0.0",
    "API_PORT": "8000",
    "BROKER_URL": "memory://",
    "TOKEN_SECRET": "development-only-token-secret-0123456789",
    "ENCRYPTION_KEYS": "development-only-encryption-key-0123456789",
    "HASH_SECRET": "development-only-hash-secret-0123456789",
    "ALIAS_DOMAIN": "alias.duskway.example",
    # The dev app simulates its public address with X-Forwarded-For.
    "TRUSTED_PROXIES": "127.0.0.0/8,10.0.0.0/8,172.16.0.0/12,192.168.0.0/16,::1,fc00::/7",
}


def set_default(variable: str, value: str) -> None:
    os.environ[variable] = os.environ.get(variable) or value


@contextmanager
def apply_dev_environment() -> Iterator[ApiSettings]:
    """Put the defaults in `os.environ`, with Geo IP databases that exist until exit."""
    with TemporaryDirectory(prefix="duskway-geoip-") as directory:
        city_path, asn_path = Path(directory, "city.mmdb"), Path(directory, "asn.mmdb")
        write_city_database(city_path)
        write_asn_database(asn_path)
        for variable, value in DEFAULTS.items():
            set_default(variable, value)
        set_default("GEOIP_CITY_PATH", str(city_path))
        set_default("GEOIP_ASN_PATH", str(asn_path))
        set_default("PUBLIC_URL", f"http://localhost:{os.environ['API_PORT']}")
        yield load_settings(ApiSettings)
