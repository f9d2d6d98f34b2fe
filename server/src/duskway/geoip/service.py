from datetime import UTC, datetime

from duskway.dependencies import IpAddress
from duskway.geoip.databases import GeoIpDatabases
from duskway.geoip.schemas import UNKNOWN_COUNTRY_CODE, GeoIpResult
from duskway.locations.models import Location


def locate_address(
    databases: GeoIpDatabases, address: IpAddress, exit_location: Location | None
) -> GeoIpResult:
    """Locate `address`. `exit_location` is the location whose gateway owns it, if any."""
    country_code: str | None = None
    city: str | None = None
    if exit_location is not None:
        country_code, city = exit_location.country_code, exit_location.city
    elif city_record := databases.city.find_record(address):
        country_code, city = city_record.country.iso_code, city_record.city.name
    asn_record = databases.asn.find_record(address)
    return GeoIpResult(
        ip=str(address),
        country_code=country_code or UNKNOWN_COUNTRY_CODE,
        city=city,
        isp=asn_record.autonomous_system_organization if asn_record else None,
        fetched_at=datetime.now(UTC),
        server_id=exit_location.id if exit_location else None,
    )
