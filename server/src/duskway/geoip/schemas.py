from datetime import datetime

from pydantic import Field

from duskway.schemas import ApiModel

UNKNOWN_COUNTRY_CODE = "ZZ"


class GeoIpResult(ApiModel):
    ip: str
    country_code: str = Field(description=f"{UNKNOWN_COUNTRY_CODE} for an unknown address.")
    city: str | None
    isp: str | None
    fetched_at: datetime
    server_id: str | None = Field(description="Set when `ip` is the exit address of a location.")
