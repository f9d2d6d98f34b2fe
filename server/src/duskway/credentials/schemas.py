from datetime import datetime
from uuid import UUID

from pydantic import Field

from duskway.schemas import ApiModel


class CredentialRequest(ApiModel):
    device_id: UUID
    current_username: str | None = Field(
        default=None,
        pattern=r"^[a-z0-9]{1,64}$",
        description="The credential in use, which stays valid beside the new one.",
    )


class VpnCredential(ApiModel):
    device_id: UUID
    username: str
    password: str = Field(repr=False)
    issued_at: datetime
    expires_at: datetime
