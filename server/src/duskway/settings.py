"""Settings read from the environment. `.env.example` lists every variable."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
SERVER_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = SERVER_DIRECTORY / "data"

ItemT = TypeVar("ItemT")
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be a random value of at least {MIN_SECRET_LENGTH} characters; "
            "generate one with `openssl rand -base64 32`"
        )
    return secret


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def check_database_url(url: str) -> str:
    if not url.startswith(("postgresql://", "postgres://")):
        raise ValueError("must start with postgresql://")
    return url


StrongSecret = Annotated[SecretStr, AfterValidator(check_secret_strength)]
CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_comma_separated)]
# The first secret signs or encrypts; the others are only accepted, which allows rotation.
RotatingSecrets = Annotated[CommaSeparated[StrongSecret], Field(min_length=1)]
Port = Annotated[int, Field(ge=0, le=65535)]
DomainName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=253,
        pattern=r"^([A-Za-z0-9]([A-Za-z0-9-]*[A-Za-z0-9])?\.)+[A-Za-z0-9]([A-Za-z0-9-]*[A-Za-z0-9])?$",
    ),
]
BaseUrl = Annotated[
    str, StringConstraints(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(check_database_url), Field(repr=False)]


class GeoIpSettings(EnvironmentSettings):
    geoip_city_path: Path = DATA_DIRECTORY / "city.mmdb"
    geoip_asn_path: Path = DATA_DIRECTORY / "asn.mmdb"
    geoip_download_url: BaseUrl = "https://download.db-ip.com/free"


class ApiSettings(DatabaseSettings, GeoIpSettings):
    api_host: str = "127.0.0.1"
    api_port: Port = 8000
    broker_url: Annotated[str, Field(pattern=r"^(rediss?|redis\+unix|memory)://", repr=False)]
    token_secret: RotatingSecrets
    encryption_keys: RotatingSecrets
    hash_secret: StrongSecret
    metrics_token: StrongSecret | None = None
    alias_domain: DomainName
    public_url: BaseUrl
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = []


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = []
        for problem in error.errors():
            reason = "not set" if problem["type"] == "missing" else problem["msg"]
            variable = f"{prefix}{problem['loc'][0]}".upper() if problem["loc"] else "Settings"
            lines.append(f"{variable}: {reason.removeprefix('Value error, ')}")
        raise SystemExit("\n".join(lines)) from None
