"""Authentication in both directions between this server and Google."""

import asyncio
from datetime import UTC, datetime, timedelta
from json import JSONDecodeError

import httpx
import jwt
from pydantic import BaseModel

from duskway.subscriptions.errors import InvalidNotificationError, StoreUnavailableError
from duskway.subscriptions.settings import PlayStoreSettings, ServiceAccount
from duskway.subscriptions.store_requests import TIMEOUT_SECONDS, parse_response, send_request

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
ALLOWED_CLOCK_SKEW = timedelta(minutes=1)
TOKEN_ISSUERS = ("https://accounts.google.com", "accounts.google.com")


class TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccessTokenCache:
    """Obtains OAuth access tokens for a service account through the JWT bearer grant."""

    def __init__(self, account: ServiceAccount) -> None:
        self._account = account
        self._private_key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
        self._token = ""
        self._renew_at = datetime.now(UTC)

    async def get_token(self) -> str:
        now = datetime.now(UTC)
        if now >= self._renew_at:
            form = {
                "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                "assertion": self._create_assertion(now),
            }
            response = await send_request(httpx.Request("POST", self._account.token_uri, data=form))
            grant = parse_response(response, TokenResponse)
            self._token = grant.access_token
            self._renew_at = now + grant.expires_in - ALLOWED_CLOCK_SKEW
        return self._token

    def discard_token(self) -> None:
        self._renew_at = datetime.now(UTC)

    def _create_assertion(self, now: datetime) -> str:
        claims = {
            "iss": self._account.client_email,
            "scope": API_SCOPE,
            "aud": self._account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._account.private_key_id})


class PushAuthenticator:
    """Checks the OpenID Connect token that Pub/Sub attaches to a push request."""

    def __init__(self, settings: PlayStoreSettings) -> None:
        self._settings = settings
        self._jwks_client = jwt.PyJWKClient(settings.jwks_url, timeout=TIMEOUT_SECONDS)

    async def verify_token(self, token: str | None) -> None:
        if token is None:
            raise InvalidNotificationError("The request has no bearer token.")
        try:
            key = await asyncio.to_thread(self._jwks_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                algorithms=["RS256"],
                audience=self._settings.push_audience,
                issuer=TOKEN_ISSUERS,
                leeway=ALLOWED_CLOCK_SKEW,
                options={"require": ["exp"]},
            )
        except (jwt.PyJWKClientConnectionError, JSONDecodeError) as error:
            raise StoreUnavailableError("Cannot fetch Google's signing keys.") from error
        except jwt.PyJWTError as error:
            raise InvalidNotificationError("The bearer token is not valid.") from error
        # Any Google Cloud customer can obtain a token with our audience, but not with this email.
        if claims.get("email") != self._settings.push_email or not claims.get("email_verified"):
            raise InvalidNotificationError("The bearer token belongs to another account.")
