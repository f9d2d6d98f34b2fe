from typing import Annotated

import pycountry
from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from duskway.dependencies import IpAddress, parse_address
from duskway.locations.models import Region
from duskway.schemas import ApiModel
from duskway.settings import DomainName

LocationId = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=63,
        pattern=r"^[A-Za-z0-9]+(-[A-Za-z0-9]+)*$",
    ),
]
ExitAddress = Annotated[IpAddress, AfterValidator(lambda address: parse_address(str(address)))]


def validate_country_code(country_code: str) -> str:
    if pycountry.countries.get(alpha_2=country_code) is None:
        raise ValueError(f"{country_code} is not an assigned ISO 3166-1 alpha-2 code")
    return country_code


class ServerLocation(ApiModel):
    id: str
    country_code: str
    city: str
    region: Region
    hostname: str
    remote_id: str
    premium: bool
    load: int = Field(ge=0, le=100)
    suggested_rank: int | None


class LocationDetails(BaseModel):
    """What the operator states about a location."""

    id: LocationId
    country_code: Annotated[
        str,
        StringConstraints(strip_whitespace=True, to_upper=True),
        AfterValidator(validate_country_code),
    ]
    city: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=60, pattern=r"^\P{Cc}+$")
    ]
    region: Region
    hostname: DomainName
    premium: bool
    suggested_rank: Annotated[int, Field(ge=1, le=10_000)] | None = None
    exit_addresses: list[ExitAddress] = Field(min_length=1)
