"""Parts that the App Store and Google Play mocks share."""

import json

from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Response


def create_json_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
