"""Imports every package's models, so that `metadata` describes the whole schema."""

from duskway.aliases import models as aliases
from duskway.analytics import models as analytics
from duskway.credentials import models as credentials
from duskway.database import Base
from duskway.devices import models as devices
from duskway.gateway import models as gateway
from duskway.locations import models as locations
from duskway.subscriptions import models as subscriptions

__all__ = [
    "aliases",
    "analytics",
    "credentials",
    "devices",
    "gateway",
    "locations",
    "metadata",
    "subscriptions",
]

metadata = Base.metadata
