import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from duskway.schemas import ApiModel

Label = Annotated[str, Field(max_length=40)]


class EmailAlias(ApiModel):
    id: uuid.UUID
    alias: str
    destination: str
    label: Label
    enabled: bool
    created_at: datetime


class AliasCreate(ApiModel):
    id: uuid.UUID | None = Field(
        default=None, description="Repeating an id returns the alias that it first created."
    )
    destination: str = Field(max_length=512, examples=["me@inbox.example"])
    label: Label


class AliasUpdate(ApiModel):
    enabled: StrictBool | None = None
    label: Label | None = None
