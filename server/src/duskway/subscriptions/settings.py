"""Store credentials. The Apple root certificate is pinned in the package, not a setting."""

from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, BaseModel, SecretStr
from pydantic_settings import SettingsConfigDict

from duskway.settings import BaseUrl, EnvironmentSettings

APPLICATION_ID = "app.duskway.vpn"


class ServiceAccount(BaseModel):
    """The JSON key file of a Google Cloud service account."""

    client_email: str
    private_key_id: str
    private_key: SecretStr
    token_uri: str


def load_service_account(path: Path) -> ServiceAccount:
    return ServiceAccount.model_validate_json(path.read_bytes())


def check_service_account_file(path: Path) -> Path:
    try:
        pem = load_service_account(path).private_key.get_secret_value().encode()
        if isinstance(load_pem_private_key(pem, None), RSAPrivateKey):
            return path
    except (OSError, TypeError, ValueError):
        pass
    raise ValueError("must be a readable JSON key file of a Google Cloud service account")


def check_purchase_key_file(path: Path) -> Path:
    try:
        if isinstance(load_pem_private_key(path.read_bytes(), None), EllipticCurvePrivateKey):
            return path
    except (OSError, TypeError, ValueError):
        pass
    raise ValueError("must be a readable In-App Purchase key (.p8) from App Store Connect")


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    key_id: str
    key_path: Annotated[Path, AfterValidator(check_purchase_key_file)]
    bundle_id: str = APPLICATION_ID
    api_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_api_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class PlayStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PLAY_STORE_")

    key_path: Annotated[Path, AfterValidator(check_service_account_file)]
    # The identity and audience of the Pub/Sub push subscription.
    push_email: str
    push_audience: str
    package_name: str = APPLICATION_ID
    api_url: BaseUrl = "https://androidpublisher.googleapis.com"
    jwks_url: BaseUrl = "https://www.googleapis.com/oauth2/v3/certs"
